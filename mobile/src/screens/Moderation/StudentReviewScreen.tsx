import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { Decision } from '../../api/moderation';
import {
  useNextStudentItem,
  useStudentDecision,
  useStudentItem,
} from '../../api/studentModeration';
import type { Schema } from '../../api/types';
import { MediaImage } from '../../components/MediaImage';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import { radii, spacing } from '../../theme';
import { DecisionBar } from './DecisionBar';
import { OutdatedItemView } from './OutdatedItemView';
import { ProofRow } from './ProofRow';

const COMMON_REASONS = ['unreadable', 'name', 'university', 'outdated', 'notAdmission'] as const;

export function StudentReviewScreen({
  route,
  navigation,
}: ScreenProps<'StudentReview'>): ReactElement {
  const { verificationId } = route.params;
  return (
    <StudentReview
      key={verificationId}
      id={verificationId}
      onDone={(id) => (id ? navigation.setParams({ verificationId: id }) : navigation.goBack())}
    />
  );
}

interface StudentReviewProps {
  id: string;
  /** Receives the id of the next item, or null when the queue is empty. */
  onDone: (nextId: string | null) => void;
}

function StudentReview({ id, onDone }: StudentReviewProps): ReactElement {
  const item = useStudentItem(id);
  const decision = useStudentDecision(id);
  const nextItem = useNextStudentItem();
  const header = <NavigationBar title={getText('studentReview.title')} />;

  function submitDecision(choice: Decision): void {
    decision.mutate(choice, {
      onSuccess: (nextId) => {
        showToast({ message: getText(`moderation.done.${choice.verdict}`) });
        onDone(nextId);
      },
    });
  }

  if ([item.error, decision.error].some((error) => hasErrorCode(error, 'verification_outdated'))) {
    return (
      <Screen header={header}>
        <OutdatedItemView
          title={getText('moderation.outdated.title')}
          message={getText('studentReview.outdatedMessage')}
          nextItem={nextItem}
          onDone={onDone}
        />
      </Screen>
    );
  }
  if (!item.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={item} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <DecisionBar
          commonReasons={COMMON_REASONS.map((name) => getText(`studentReview.reasons.${name}`))}
          decision={decision}
          onDecide={submitDecision}
        />
      }
    >
      <LetterDetails item={item.data} />
    </ScrollScreen>
  );
}

function LetterDetails({ item }: { item: Schema<'StudentVerificationItem'> }): ReactElement {
  const label = getText('studentReview.title');
  return (
    <View>
      <Text variant="secondary" color="foregroundMuted">
        {getText('studentReview.instruction')}
      </Text>
      <Row label={getText('studentReview.name')} value={item.displayName ?? ''} />
      <Row label={getText('catalogue.university.label')} value={item.university.name} />
      <ProofRow label={label} proofKey={item.documentKey} isPdf={item.isDocumentPdf} />
      {!item.isDocumentPdf && (
        <MediaImage
          mediaKey={item.documentKey}
          size="card"
          cachePolicy="memory"
          contentFit="contain"
          style={styles.letter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { aspectRatio: 3 / 4, marginTop: spacing.md, borderRadius: radii.photo },
});
