import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { UserAvatar } from '../../components/UserAvatar';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { EvidenceView, getAuthorName } from './EvidenceView';

type Report = Schema<'Report'>;
type ReportCase = Schema<'ReportCaseDetail'>;

interface ReportGroup {
  evidence: Schema<'Evidence'>;
  reports: Report[];
}

/** Copies differ after an edit, and when reporters had different chats with the author. */
function groupReportsByCopy(reports: Report[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of reports) {
    const key = JSON.stringify(report.evidence);
    const group = groups.get(key) ?? { evidence: report.evidence, reports: [] };
    group.reports.push(report);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function ReportCaseContent({ reportCase }: { reportCase: ReportCase }): ReactElement {
  return (
    <>
      <AuthorRow reportCase={reportCase} />
      {groupReportsByCopy(reportCase.reports).map(({ evidence, reports }) => (
        <View key={reports[0]?.id} style={styles.group}>
          <View style={styles.reports}>
            {reports.map((report) => (
              <ReportNotice key={report.id} report={report} />
            ))}
          </View>
          <Section title={getText('reportReview.copyTitle')}>
            <EvidenceView evidence={evidence} target={reportCase} />
          </Section>
        </View>
      ))}
    </>
  );
}

function AuthorRow({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { evidence, authorViolationCount: count, isAuthorDeleted, isAuthorSuspended } = reportCase;
  const status = getText(
    isAuthorDeleted ? 'reportReview.authorDeleted' : 'reportReview.authorSuspended',
  );
  return (
    <Row
      leading={<UserAvatar name={evidence.firstName} avatarKey={evidence.avatarKey} />}
      label={getAuthorName(evidence)}
      description={
        count > 0
          ? getText('reportReview.violationCount', { count })
          : getText('reportReview.noViolations')
      }
      value={isAuthorDeleted || isAuthorSuspended ? status : undefined}
    />
  );
}

function ReportNotice({ report }: { report: Report }): ReactElement {
  const byline = joinFacts([
    report.reporterName ?? getText('conversation.deletedUser'),
    formatDate(new Date(report.createdAt), 'short'),
  ]);
  return (
    <Notice icon={Flag} tone="warning" title={getText(`report.reason.${report.reason}`)}>
      {report.details !== null && <Text variant="secondary">{report.details}</Text>}
      <Text variant="caption" color="foregroundMuted">
        {byline}
      </Text>
    </Notice>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  reports: { gap: spacing.xs },
});
