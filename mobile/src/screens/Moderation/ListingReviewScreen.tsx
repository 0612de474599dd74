import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/errors';
import {
  useListingDecision,
  useSkipOutdatedItem,
  useVerification,
} from '../../api/listingModeration';
import { useModerationCounts, type Decision } from '../../api/moderation';
import { ListingCardsSkeleton } from '../../components/listings/ListingCard';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Tag } from '../../components/ui/Tag';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import { DecisionBar } from './DecisionBar';
import { ListingReviewContent } from './ListingReviewContent';
import { OutdatedItemView } from './OutdatedItemView';

const COMMON_REASONS = ['photos', 'address', 'proof', 'contact', 'price', 'notHousing'] as const;

export function ListingReviewScreen({
  route,
  navigation,
}: ScreenProps<'ListingReview'>): ReactElement {
  const { verificationId } = route.params;

  function openItem(nextId: string | null): void {
    if (nextId) {
      navigation.setParams({ verificationId: nextId });
    } else {
      navigation.goBack();
    }
  }

  return <ListingReview key={verificationId} id={verificationId} onDone={openItem} />;
}

interface ListingReviewProps {
  id: string;
  /** Receives the id of the next item, or null when the queue is empty. */
  onDone: (nextId: string | null) => void;
}

function ListingReview({ id, onDone }: ListingReviewProps): ReactElement {
  const item = useVerification(id);
  const decision = useListingDecision(id);

  function submitDecision(choice: Decision): void {
    decision.mutate(choice, {
      onSuccess: (nextId) => {
        showToast({ message: getText(`moderation.done.${choice.verdict}`) });
        onDone(nextId);
      },
    });
  }

  if ([item.error, decision.error].some((error) => hasErrorCode(error, 'verification_outdated'))) {
    return <OutdatedItem id={id} onDone={onDone} />;
  }
  if (!item.data) {
    return (
      <Screen header={<ReviewHeader />}>
        <QueryFallback query={item} skeleton={<ListingCardsSkeleton />} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={<ReviewHeader />}
      footer={
        <DecisionBar
          commonReasons={COMMON_REASONS.map((name) => getText(`moderation.reasons.${name}`))}
          decision={decision}
          onDecide={submitDecision}
        />
      }
    >
      <ListingReviewContent item={item.data} />
    </ScrollScreen>
  );
}

function ReviewHeader(): ReactElement {
  const count = useModerationCounts().data?.listings;
  return (
    <NavigationBar title={getText('moderation.reviewTitle')}>
      {count ? (
        <Tag
          tone="neutral"
          label={getText('moderation.remaining', { count })}
          style={{ alignSelf: 'center' }}
        />
      ) : null}
    </NavigationBar>
  );
}

function OutdatedItem({ id, onDone }: ListingReviewProps): ReactElement {
  const nextItem = useSkipOutdatedItem(id);
  return (
    <Screen header={<ReviewHeader />}>
      <OutdatedItemView
        title={getText('moderation.outdated.title')}
        message={getText('moderation.outdated.message')}
        nextItem={nextItem}
        onDone={onDone}
      />
    </Screen>
  );
}
