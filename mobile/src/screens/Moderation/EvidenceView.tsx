import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { ImageViewer } from '../../components/ImageViewer';
import { MediaImage } from '../../components/MediaImage';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { radii, spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { MessageBubble } from '../Conversation/MessageBubble';

type Evidence = Schema<'Evidence'>;

export function getAuthorName(evidence: Evidence): string {
  return evidence.firstName ?? getText('conversation.deletedUser');
}

interface EvidenceViewProps {
  evidence: Evidence;
  target: Pick<Schema<'ReportCase'>, 'targetType' | 'targetId'>;
}

/** The copy that a report stored. */
export function EvidenceView({ evidence, target }: EvidenceViewProps): ReactElement {
  const { listing, profile, messages, avatarKey } = evidence;
  const avatarKeys = target.targetType === 'user' && avatarKey ? [avatarKey] : [];
  const photoKeys = [...avatarKeys, ...(listing?.photoKeys ?? profile?.photoKeys ?? [])];
  return (
    <View style={styles.copy}>
      {photoKeys.length > 0 && <EvidencePhotos mediaKeys={photoKeys} />}
      {listing && <ListingText listing={listing} />}
      {profile?.bio ? <Text selectable>{profile.bio}</Text> : null}
      {!listing && !profile?.bio && messages.length === 0 && (
        <Text variant="secondary" color="foregroundMuted">
          {getText('reportReview.nothingElse')}
        </Text>
      )}
      <View>
        {messages.map((message) => (
          <CopiedMessage
            key={message.id}
            message={message}
            authorName={getAuthorName(evidence)}
            isReported={message.id === target.targetId}
          />
        ))}
      </View>
    </View>
  );
}

function EvidencePhotos({ mediaKeys }: { mediaKeys: string[] }): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View style={styles.photos}>
      {mediaKeys.map((key, index) => (
        <Touchable
          key={key}
          aria-label={getText('photos.photoLabel', {
            position: index + 1,
            total: mediaKeys.length,
          })}
          onPress={() => setOpenIndex(index)}
        >
          <MediaImage mediaKey={key} size="thumbnail" cachePolicy="memory" style={styles.photo} />
        </Touchable>
      ))}
      <ImageViewer
        mediaKeys={mediaKeys}
        openIndex={openIndex}
        isConfidential
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

function ListingText({ listing }: { listing: Schema<'ListingEvidence'> }): ReactElement {
  const amounts = getText('reportReview.amounts', {
    price: formatMoney(listing.priceMonthly, listing.currency),
    deposit: formatMoney(listing.deposit, listing.currency),
  });
  return (
    <>
      <View style={styles.facts}>
        <Text variant="bodyStrong">{listing.title}</Text>
        <Text variant="secondary" color="foregroundMuted">
          {amounts}
        </Text>
        <Text variant="secondary" color="foregroundMuted">
          {joinFacts([listing.street, listing.cityName])}
        </Text>
      </View>
      {listing.description !== null && <Text selectable>{listing.description}</Text>}
    </>
  );
}

interface CopiedMessageProps {
  message: Schema<'MessageEvidence'>;
  authorName: string;
  isReported: boolean;
}

function CopiedMessage({ message, authorName, isReported }: CopiedMessageProps): ReactElement {
  const sentAt = new Date(message.sentAt);
  const sender = message.isFromReporter ? getText('reportReview.reporter') : authorName;
  return (
    <MessageBubble
      isOwn={message.isFromReporter}
      variant={isReported ? 'failed' : 'received'}
      text={message.body}
      image={message.imageKey && <EvidencePhotos mediaKeys={[message.imageKey]} />}
      caption={joinFacts([
        isReported ? getText('reportReview.reportedMessage') : sender,
        formatDate(sentAt, 'short'),
        formatTime(sentAt),
      ])}
    />
  );
}

const styles = StyleSheet.create({
  copy: { gap: spacing.sm },
  facts: { gap: 2 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  photo: { width: 84, height: 84, borderRadius: radii.photo },
});
