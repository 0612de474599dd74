import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { MediaImage } from '../../components/MediaImage';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';

export function RiskSignals({ item }: { item: Schema<'VerificationItem'> }): ReactElement | null {
  if (item.riskSignals.length === 0) {
    return null;
  }
  return (
    <Section title={getText('riskSignals.title')} footnote={getText('riskSignals.footnote')}>
      <View style={styles.signals}>
        {item.riskSignals.map((signal, index) => (
          <SignalNotice key={index} signal={signal} listing={item.listing} />
        ))}
      </View>
    </Section>
  );
}

interface SignalNoticeProps {
  signal: Schema<'RiskSignal'>;
  listing: Schema<'Listing'>;
}

function SignalNotice({
  signal,
  listing: { priceMonthly, currency },
}: SignalNoticeProps): ReactElement | null {
  switch (signal.type) {
    case 'reused_photo':
      return <ReusedPhotoNotice photo={signal} />;
    case 'low_rent':
      return priceMonthly === null || currency === null ? null : (
        <Notice
          tone="warning"
          icon={TrendingDown}
          title={getText('riskSignals.lowRent.title')}
          message={getText('riskSignals.lowRent.description', {
            price: formatMoney(priceMonthly, currency),
            median: formatMoney(signal.medianPrice, currency),
          })}
          style={styles.notice}
        />
      );
    case 'wording':
      return (
        <Notice
          tone="warning"
          icon={MessageSquareWarning}
          title={getText(`riskSignals.wording.${signal.category}`)}
          message={getText('riskSignals.quote', { sentence: signal.sentence })}
          style={styles.notice}
        />
      );
  }
}

function ReusedPhotoNotice({ photo }: { photo: Schema<'ReusedPhoto'> }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon={Images}
      title={getText('riskSignals.reusedPhoto.title')}
      message={getText('riskSignals.reusedPhoto.description', { title: photo.otherListingTitle })}
      style={styles.notice}
    >
      <View style={styles.photos}>
        <CaptionedPhoto
          mediaKey={photo.photoKey}
          caption={getText('riskSignals.reusedPhoto.thisPhoto')}
        />
        <CaptionedPhoto
          mediaKey={photo.otherPhotoKey}
          caption={getText('riskSignals.reusedPhoto.otherPhoto')}
        />
      </View>
      <TextButton
        color="warning"
        label={getText('riskSignals.reusedPhoto.open')}
        onPress={() => navigation.navigate('ListingDetail', { listingId: photo.otherListingId })}
        style={styles.button}
      />
    </Notice>
  );
}

function CaptionedPhoto({
  mediaKey,
  caption,
}: {
  mediaKey: string;
  caption: string;
}): ReactElement {
  return (
    <View style={styles.figure}>
      <MediaImage mediaKey={mediaKey} size="thumbnail" style={styles.photo} />
      <Text variant="caption" color="foregroundMuted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  signals: { gap: spacing.xs },
  notice: { alignItems: 'flex-start' },
  photos: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  figure: { flex: 1, gap: spacing.xxs },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.field },
  button: { marginBottom: -spacing.xs },
});
