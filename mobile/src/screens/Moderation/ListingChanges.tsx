import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';

type ReviewedField = Schema<'ReviewedField'>;
type Content = Schema<'ListingContent'> | Schema<'Listing'>;

/** Returns nothing for a field that has no value, or none that text can show. */
function formatField(field: ReviewedField, content: Content): string | null | undefined {
  switch (field) {
    case 'type':
      return content.type && getText(`listing.type.${content.type}`);
    case 'address':
      return content.exactAddress ?? content.street;
    case 'title':
    case 'description':
      return content[field] ?? getText('moderation.changes.empty');
    case 'priceMonthly':
    case 'deposit':
      return content.currency && formatMoney(content[field] ?? 0, content.currency);
    case 'city':
    case 'photos':
    case 'proof':
      return null;
  }
}

/** Describes a change that has no text before and after. */
function summarizeChange(
  field: ReviewedField,
  approved: Schema<'ListingContent'>,
  listing: Schema<'Listing'>,
): string | undefined {
  if (field === 'photos') {
    const added = listing.photoKeys.filter((key) => !approved.photoKeys.includes(key)).length;
    const removed = approved.photoKeys.length + added - listing.photoKeys.length;
    return added + removed > 0
      ? getText('moderation.changes.photos', { added, removed })
      : getText('moderation.changes.photoOrder');
  }
  if (field === 'city') {
    return listing.city?.name;
  }
  return getText(field === 'proof' ? 'moderation.changes.proof' : 'moderation.changes.pin');
}

/** What differs from the last approval. Renders nothing for a listing that never had one. */
export function ListingChanges({
  item,
}: {
  item: Schema<'VerificationItem'>;
}): ReactElement | null {
  const styles = useStyles();
  const { approvedContent, changedFields, listing } = item;
  if (!approvedContent) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <Text role="heading" variant="secondaryStrong">
        {getText(`moderation.changes.${changedFields.length > 0 ? 'title' : 'none'}`)}
      </Text>
      {changedFields.map((field) => {
        const before = formatField(field, approvedContent);
        const after = formatField(field, listing);
        const hasTextChange = before && after && before !== after;
        return (
          <View key={field} accessible style={styles.change}>
            <Text variant="captionStrong" color="warning">
              {getText(`moderation.changes.field.${field}`)}
            </Text>
            {hasTextChange && (
              <Text variant="secondary" color="foregroundMuted">
                {getText('moderation.changes.before', { value: before })}
              </Text>
            )}
            <Text variant="secondary">
              {hasTextChange
                ? getText('moderation.changes.after', { value: after })
                : summarizeChange(field, approvedContent, listing)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.warningContainer,
  },
  change: { gap: 2 },
}));
