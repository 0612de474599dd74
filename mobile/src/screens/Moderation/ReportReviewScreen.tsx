import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useNextCase, useReportCase, useResolveCase } from '../../api/reportModeration';
import type { Schema } from '../../api/types';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Tag } from '../../components/ui/Tag';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import { OutdatedItemView } from './OutdatedItemView';
import { ReportCaseContent } from './ReportCaseContent';
import { ResolutionBar } from './ResolutionBar';

export function ReportReviewScreen({
  route,
  navigation,
}: ScreenProps<'ReportReview'>): ReactElement {
  const { caseId } = route.params;
  return (
    <ReportReview
      key={caseId}
      id={caseId}
      onDone={(id) => (id ? navigation.setParams({ caseId: id }) : navigation.goBack())}
    />
  );
}

interface ReportReviewProps {
  id: string;
  /** Receives the id of the next case, or null when the queue is empty. */
  onDone: (nextId: string | null) => void;
}

function ReportReview({ id, onDone }: ReportReviewProps): ReactElement {
  const query = useReportCase(id);
  const resolution = useResolveCase(id);

  function resolveCase(request: Schema<'ResolveReportRequest'>): void {
    resolution.mutate(request, {
      onSuccess: (nextId) => {
        showToast({ message: getText(`reportReview.done.${request.action}`) });
        onDone(nextId);
      },
      // The reload shows the new report, or that the case has been decided.
      onError: (error) => hasErrorCode(error, 'report_outdated') && void query.refetch(),
    });
  }

  if (hasErrorCode(query.error, 'report_outdated')) {
    return <DecidedCase onDone={onDone} />;
  }
  if (!query.data) {
    return (
      <Screen header={<NavigationBar />}>
        <QueryFallback query={query} skeleton={<RowsSkeleton leading="avatar" />} />
      </Screen>
    );
  }
  const { targetType, reportCount: count } = query.data;
  return (
    <ScrollScreen
      header={
        <NavigationBar title={getText(`reportReview.title.${targetType}`)}>
          <Tag
            tone="neutral"
            label={getText('reportReview.reportCount', { count })}
            style={{ alignSelf: 'center' }}
          />
        </NavigationBar>
      }
      footer={
        <ResolutionBar reportCase={query.data} resolution={resolution} onResolve={resolveCase} />
      }
    >
      <ReportCaseContent reportCase={query.data} />
    </ScrollScreen>
  );
}

function DecidedCase({ onDone }: Pick<ReportReviewProps, 'onDone'>): ReactElement {
  const nextCase = useNextCase();
  return (
    <Screen header={<NavigationBar />}>
      <OutdatedItemView
        title={getText('reportReview.decided.title')}
        message={getText('reportReview.decided.message')}
        nextItem={nextCase}
        onDone={onDone}
      />
    </Screen>
  );
}
