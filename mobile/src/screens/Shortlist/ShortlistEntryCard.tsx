import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeleteShortlistEntry } from '../../api/shortlists';
import type { Schema } from '../../api/types';
import { MediaImage } from '../../components/MediaImage';
import { IconButton } from '../../components/ui/IconButton';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';
import { createStylesHook, radii, spacing } from '../../theme';
import { getMemberName } from '../../utils/chatText';
import { formatRentPeriod } from '../../utils/listingText';
import { formatMoney } from '../../utils/money';
import { OwnVoteRow, PartnerVoteRow } from './voteRows';

type ShortlistEntry = Schema<'ShortlistEntry'>;

interface ShortlistEntryCardProps {
  entry: ShortlistEntry;
  partner: Schema<'PublicUser'>;
}

export function ShortlistEntryCard({ entry, partner }: ShortlistEntryCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const deletion = useDeleteShortlistEntry();
  const { id: listingId, title, currency, photoKeys, priceMonthly, billsIncluded } = entry.listing;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('shortlist.removal.title'),
      message: getText('shortlist.removal.message', { name: getMemberName(partner) }),
      confirmLabel: getText('shortlist.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(entry.id);
    }
  }

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ListingDetail', { listingId })}
        style={styles.summary}
      >
        <MediaImage mediaKey={photoKeys[0] ?? ''} size="card" style={styles.photo} />
        <Text variant="secondary" color="foregroundMuted">
          <Text variant="price">{formatMoney(entry.rentPerPerson, currency)}</Text>
          {`  ${getText('shortlist.perPerson')}`}
        </Text>
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="caption" color="foregroundMuted">
          {`${formatMoney(priceMonthly, currency)} ${formatRentPeriod(billsIncluded)}`}
        </Text>
        <View style={styles.tag}>
          <EntryTag entry={entry} />
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label={getText('shortlist.removal.label', { title })}
        fill="background"
        disabled={deletion.isPending}
        onPress={confirmDeletion}
        style={styles.removeButton}
      />
      <OwnVoteRow entry={entry} />
      <PartnerVoteRow position={entry.partner} partner={partner} />
    </View>
  );
}

function EntryTag({ entry }: { entry: ShortlistEntry }): ReactElement | null {
  const { status } = entry.listing;
  if (status === 'rented' || status === 'paused') {
    return <Tag tone="warning" label={getText(`listing.unavailable.${status}.tag`)} />;
  }
  if (entry.own.vote === 'yes' && entry.partner.vote === 'yes') {
    return <Tag icon={CheckCheck} label={getText('shortlist.agreed')} />;
  }
  return null;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    marginBottom: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  summary: { gap: 2, paddingBottom: spacing.xxs },
  photo: { width: '100%', aspectRatio: 2, marginBottom: spacing.xs, borderRadius: radii.photo },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: 60 },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
