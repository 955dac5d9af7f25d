import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Card } from '../../components/Card';
import { CardList } from '../../components/exports/CardList';
import { FigureCard } from '../../components/exports/FigureCard';
import { canRetrySkipped, RetrySkippedButton } from '../../components/exports/RetrySkippedButton';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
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

const NO_BREAK_SPACE = '\u00a0';

function describeFolderCounts(folder: JobFolder): string {
  const { archiveCount, selectedCount, processed, skipped, repeatedMessageIdCount } = folder;
  return [
    `${formatNumber(archiveCount)} in the archive`,
    selectedCount !== archiveCount && `${formatNumber(selectedCount)} chosen`,
    `${formatNumber(processed - skipped)} written`,
    skipped > 0 && `${formatNumber(skipped)} skipped`,
    repeatedMessageIdCount > 0 && formatCount(repeatedMessageIdCount, 'repeat'),
  ]
    .filter((part) => part !== false)
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

function FolderRow({ folder }: { folder: JobFolder }): ReactElement {
  const { icon, itemKind } = FOLDER_STYLES[folder.kind];
  const isComplete = folder.processed - folder.skipped === folder.selectedCount;
  return (
    <Row
      icon={icon}
      tone={KIND_STYLES[itemKind].tone}
      title={folder.displayPath}
      caption={describeFolderCounts(folder)}
      trailing={
        <Icon
          name={isComplete ? 'checkmark-circle' : 'warning'}
          tone={isComplete ? 'green' : 'amber'}
        />
      }
    />
  );
}

function ReportHeader({ job, folders }: { job: Job; folders: JobFolder[] }): ReactElement {
  const repeatCount = folders.reduce((sum, folder) => sum + folder.repeatedMessageIdCount, 0);
  const isFlawless = job.skipped === 0 && job.warningCount === 0 && !job.isArchiveIncomplete;
  return (
    <View style={styles.header}>
      <FigureCard
        figures={[
          { label: 'Chosen', value: formatNumber(job.total) },
          { label: 'Written', value: formatNumber(job.processed - job.skipped) },
          {
            label: 'Skipped',
            value: formatNumber(job.skipped),
            color: job.skipped > 0 ? 'red' : 'primary',
          },
        ]}
      />
      {isFlawless && <Notice severity="success" title="Every item was written, with no warnings" />}
      {job.isArchiveIncomplete && <IncompleteNotice />}
      {repeatCount > 0 && (
        <Notice
          severity="info"
          title={`${formatCount(repeatCount, 'email is a repeat', 'emails are repeats')}`}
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
        <AppText variant="caption" color="secondary" align="center">
          {`Saved with your files as “${REPORT_FILE_NAME}”.`}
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
        renderRow={(folder) => <FolderRow folder={folder} />}
        header={<ReportHeader job={job} folders={folders} />}
        footer={<ReportFooter job={job} />}
        hasBottomInset={!hasFooter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
