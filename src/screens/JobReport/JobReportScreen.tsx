import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Card } from '../../components/Card';
import { FigureCard } from '../../components/exports/FigureCard';
import { canRetrySkipped, RetrySkippedButton } from '../../components/exports/RetrySkippedButton';
import { CardList } from '../../components/layout/CardList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { REPEATED_MESSAGE_ID_NOTE } from '../../services/export/jobMessages';
import {
  getJob,
  listReportFolders,
  listUnconvertedEntries,
} from '../../services/export/jobQueries';
import { hasReportFile, REPORT_FILE_NAME } from '../../services/export/reportFile';
import type { Job, JobFolder } from '../../types/job';
import { formatCount, formatNumber } from '../../utils/format';
import { LogExcerpt } from './LogExcerpt';
import { ReportFolderRow } from './ReportFolderRow';

function ReportHeader({ job, folders }: { job: Job; folders: JobFolder[] }): ReactElement {
  const duplicateCount = folders.reduce((sum, folder) => sum + folder.repeatedMessageIdCount, 0);
  const isLossless = job.skipped === 0 && job.warningCount === 0 && !job.isArchiveIncomplete;
  return (
    <View style={styles.header}>
      <FigureCard
        figures={[
          { label: 'Chosen', value: formatNumber(job.total) },
          { label: 'Converted', value: formatNumber(job.processed - job.skipped) },
          {
            label: 'Skipped',
            value: formatNumber(job.skipped),
            color: job.skipped > 0 ? 'red' : 'primary',
          },
        ]}
      />
      {isLossless && (
        <Notice severity="success" title="Every item was converted, with no warnings" />
      )}
      {job.isArchiveIncomplete && <IncompleteNotice />}
      {duplicateCount > 0 && (
        <Notice
          severity="info"
          title={`${formatCount(duplicateCount, 'email is a duplicate', 'emails are duplicates')}`}
          detail={REPEATED_MESSAGE_ID_NOTE}
        />
      )}
      <LogExcerpt jobId={job.id} severity="skipped" title="Skipped" />
      <LogExcerpt jobId={job.id} severity="warning" title="Converted with a warning" />
      <Section title="Folders" detail={formatCount(folders.length, 'folder')} />
    </View>
  );
}

function ReportFooter({ job }: { job: Job }): ReactElement {
  const entryNames = useServiceQuery(listUnconvertedEntries, [job]);
  return (
    <View style={styles.footer}>
      {job.writtenCounts.group > 0 && (
        <AppText variant="caption" color="secondary">
          {`The contact counts include ${formatCount(job.writtenCounts.group, KIND_STYLES.group.noun)}.`}
        </AppText>
      )}
      {entryNames.length > 0 && (
        <Section
          title="Other files in the archive"
          footnote="These belong to no item and were not converted."
        >
          <Card isPadded>
            <AppText variant="caption">{entryNames.join('\n')}</AppText>
          </Card>
        </Section>
      )}
      {hasReportFile(job) && (
        <AppText variant="caption" color="secondary">
          {`This report is saved with your files as “${REPORT_FILE_NAME}”.`}
        </AppText>
      )}
    </View>
  );
}

export function JobReportScreen({ route }: ScreenProps<'JobReport'>): ReactElement {
  const { jobId } = route.params;
  const job = useServiceQuery(getJob, [jobId], ['jobs']);
  const folders = useServiceQuery(listReportFolders, [jobId], ['jobs']);
  const hasFooter = canRetrySkipped(job);
  return (
    <Screen
      title="Conversion report"
      subtitle={job.archiveName}
      isScrollable={false}
      footer={hasFooter && <RetrySkippedButton jobId={jobId} />}
    >
      <CardList
        rows={folders}
        getKey={(folder) => folder.folderId}
        renderRow={(folder) => <ReportFolderRow folder={folder} />}
        header={<ReportHeader job={job} folders={folders} />}
        footer={<ReportFooter job={job} />}
        hasBottomInset={!hasFooter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
