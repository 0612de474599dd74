import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeleteSavedSearch, useSetAlertEnabled } from '../../api/savedSearches';
import type { Schema } from '../../api/types';
import { IconButton } from '../../components/ui/IconButton';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { formatSearchFilters, formatSearchTitle } from '../../utils/savedSearches';

interface SavedSearchCardProps {
  search: Schema<'SavedSearch'>;
  onOpen: () => void;
}

export function SavedSearchCard({ search, onOpen }: SavedSearchCardProps): ReactElement {
  const styles = useStyles();
  const alertChange = useSetAlertEnabled();
  const deletion = useDeleteSavedSearch();
  const [title, filterText] = [formatSearchTitle(search), formatSearchFilters(search)];
  const count = search.newListingIds.length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('savedSearches.deletion.title'),
      message: `${title}\n${filterText}`,
      confirmLabel: getText('savedSearches.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(search.id);
    }
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={() => onOpen()} style={styles.summary}>
          <View style={styles.titleLine}>
            <Text variant="price">{title}</Text>
            {count > 0 && <Tag tone="brand" label={getText('savedSearches.newCount', { count })} />}
          </View>
          <Text variant="secondary" color="foregroundMuted">
            {filterText}
          </Text>
        </Touchable>
        <IconButton
          icon={Trash}
          label={getText('savedSearches.deletion.label', { title })}
          color="foregroundMuted"
          disabled={deletion.isPending}
          onPress={confirmDeletion}
        />
      </View>
      <SwitchRow
        label={getText('savedSearches.alert')}
        hasSeparator={false}
        value={search.isAlertEnabled}
        onChange={(isAlertEnabled) => alertChange.mutate({ id: search.id, isAlertEnabled })}
      />
    </View>
  );
}

export function SavedSearchCardsSkeleton(): ReactElement {
  return (
    <Skeleton style={useStyles().skeleton}>
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} height={140} borderRadius={radii.photo} />
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  summary: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  skeleton: { paddingHorizontal: sizes.sideInset },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
}));
