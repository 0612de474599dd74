import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirmAvailability } from '../../api/ownListings';
import type { Schema } from '../../api/types';
import { Notice } from '../../components/ui/Notice';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { showToast } from '../../stores/toast';
import { formatDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';

interface ListingActivityProps {
  listingId: string;
  title: string;
  activity: Schema<'ListingActivity'>;
}

/** The link to the listing's enquiries, and the open "Still available?" question. */
export function ListingActivity({
  listingId,
  title,
  activity,
}: ListingActivityProps): ReactElement {
  const navigation = useNavigation();
  const confirmation = useConfirmAvailability(listingId, () =>
    showToast({ message: getText('availability.done') }),
  );
  const { enquiryCount, unansweredEnquiryCount: unansweredCount, pausesAt } = activity;
  const counts = joinFacts([
    getText('enquiries.count', { count: enquiryCount }),
    unansweredCount > 0 && getText('enquiries.unansweredCount', { count: unansweredCount }),
  ]);
  return (
    <>
      {enquiryCount > 0 && (
        <Touchable
          aria-label={joinFacts([counts, title])}
          onPress={() => navigation.navigate('Enquiries', { listingId, title })}
        >
          <Notice
            icon={MessagesSquare}
            tone={unansweredCount > 0 ? 'brand' : 'neutral'}
            title={counts}
            hasChevron
          />
        </Touchable>
      )}
      {pausesAt && (
        <Notice
          icon={Hourglass}
          tone="warning"
          title={getText('availability.title')}
          message={getText('availability.message', { date: formatDate(new Date(pausesAt)) })}
        >
          <TextButton
            label={getText('availability.confirm')}
            color="warning"
            isDisabled={confirmation.isPending}
            onPress={() => confirmation.mutate()}
            style={styles.confirm}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ confirm: { marginTop: -6, marginBottom: -10 } });
