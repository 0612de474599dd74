import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { useSetShortlistVote } from '../../api/shortlists';
import type { Schema } from '../../api/types';
import { UserAvatar } from '../../components/UserAvatar';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Tag } from '../../components/ui/Tag';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { getMemberName } from '../../utils/chatText';
import { formatDistance } from '../../utils/listingText';
import { joinFacts } from '../../utils/text';

const VOTES = ['no', 'yes'] as const;
const VOTE_ICONS = { yes: ThumbsUp, no: ThumbsDown };
const AVATAR_DIAMETER = 36;

/** Pressing the chosen vote again withdraws it. */
export function OwnVoteRow({ entry }: { entry: Schema<'ShortlistEntry'> }): ReactElement {
  const { displayName, avatarKey } = useCurrentUser();
  const { system } = useServices();
  const voteChange = useSetShortlistVote();
  const shownVote = voteChange.isPending ? voteChange.variables.vote : entry.own.vote;

  function toggleVote(vote: Schema<'ShortlistVote'>): void {
    system.playHaptic('selection');
    voteChange.mutate({ entryId: entry.id, vote: vote === shownVote ? null : vote });
  }

  return (
    <Row
      label={getText('shortlist.you')}
      description={formatDistance(entry.own.distance) ?? undefined}
      leading={<UserAvatar name={displayName} avatarKey={avatarKey} diameter={AVATAR_DIAMETER} />}
      hasSeparator={false}
      trailing={
        <View style={styles.buttons}>
          {VOTES.map((vote) => (
            <IconButton
              key={vote}
              role="checkbox"
              aria-checked={vote === shownVote}
              icon={VOTE_ICONS[vote]}
              label={joinFacts([getText(`shortlist.vote.${vote}`), entry.listing.title])}
              fill={vote === shownVote ? 'brand' : 'inputBackground'}
              onPress={() => toggleVote(vote)}
            />
          ))}
        </View>
      }
    />
  );
}

interface PartnerVoteRowProps {
  position: Schema<'MemberPosition'>;
  partner: Schema<'PublicUser'>;
}

export function PartnerVoteRow({ position, partner }: PartnerVoteRowProps): ReactElement {
  const { vote, distance } = position;
  const name = getMemberName(partner);
  return (
    <Row
      label={name}
      description={formatDistance(distance) ?? undefined}
      leading={<UserAvatar name={name} avatarKey={partner.avatarKey} diameter={AVATAR_DIAMETER} />}
      hasSeparator={false}
      trailing={
        <Tag
          icon={vote ? VOTE_ICONS[vote] : undefined}
          label={getText(`shortlist.partnerVote.${vote ?? 'none'}`)}
          tone={vote === 'yes' ? 'brand' : 'neutral'}
          style={styles.vote}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
  vote: { alignSelf: 'center', maxWidth: '45%' },
});
