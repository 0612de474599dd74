import FileX from 'lucide-react-native/icons/file-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { ListingFacts } from '../../components/listings/ListingFacts';
import { ListingGallery } from '../../components/listings/ListingGallery';
import { ListingPrice } from '../../components/listings/ListingPrice';
import { Row } from '../../components/ui/Row';
import { getText } from '../../locales';
import { radii, spacing } from '../../theme';
import { joinFacts } from '../../utils/text';
import { ListingChanges } from './ListingChanges';
import { ProofRow } from './ProofRow';
import { RiskSignals } from './RiskSignals';

/** The listing as seekers will see it, with the exact address and the proof under its title. */
export function ListingReviewContent({ item }: { item: Schema<'VerificationItem'> }): ReactElement {
  const { listing } = item;
  return (
    <View style={styles.content}>
      <RiskSignals item={item} />
      <ListingChanges item={item} />
      <ListingGallery photoKeys={listing.photoKeys} style={styles.gallery} />
      <ListingFacts listing={listing}>
        <ListingPrice listing={listing} />
        <View style={styles.evidence}>
          <Row
            icon={MapPin}
            label={joinFacts([listing.exactAddress ?? listing.street, listing.city?.name])}
            description={getText('moderation.exactAddress')}
          />
          {listing.proofKey ? (
            <ProofRow
              label={getText('moderation.proof.label')}
              proofKey={listing.proofKey}
              isPdf={item.isProofPdf}
            />
          ) : (
            <Row icon={FileX} color="foregroundMuted" label={getText('moderation.proof.none')} />
          )}
        </View>
      </ListingFacts>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  gallery: { borderRadius: radii.photo },
  evidence: { marginVertical: -spacing.xs },
});
