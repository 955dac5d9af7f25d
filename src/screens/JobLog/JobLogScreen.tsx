import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { getEndTitle } from '../../components/exports/jobTitles';
import { canRetrySkipped, RetrySkippedButton } from '../../components/exports/RetrySkippedButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { getCodeMessage } from '../../services/errorMessages';
import { OUTPUT_NAMES } from '../../services/export/jobMessages';
import { getJob } from '../../services/export/jobQueries';
import type { Job, JobLogEntry } from '../../types/job';
import { formatCount, formatDateTime, formatNumber } from '../../utils/format';
import { LogList } from './LogList';

function describeEnd({ state, errorCode, fileCount, processed, skipped }: Job): string {
  return state === 'failed' && errorCode
    ? getCodeMessage(errorCode).title
    : `${formatCount(processed - skipped, 'item')} in ${formatCount(fileCount, 'file')}`;
}

function Timeline({ job }: { job: Job }): ReactElement {
  const formats = job.outputs.map((output) => OUTPUT_NAMES[output]).join(', ');
  const isDone = job.state === 'done';
  return (
    <Card>
      <Row
        icon="play-circle-outline"
        title="Started"
        caption={`${formatDateTime(job.startedAt)}\n${formatCount(job.total, 'item')} to ${formats}`}
      />
      {job.finishedAt !== null && (
        <Row
          icon={isDone ? 'checkmark-circle-outline' : 'stop-circle-outline'}
          tone={isDone ? 'green' : 'amber'}
          title={getEndTitle(job)}
          caption={`${formatDateTime(job.finishedAt)}\n${describeEnd(job)}`}
        />
      )}
    </Card>
  );
}

export function JobLogScreen({ route }: ScreenProps<'JobLog'>): ReactElement {
  const { jobId } = route.params;
  const job = useServiceQuery(getJob, [jobId], ['jobs']);
  const [severity, setSeverity] = useState<JobLogEntry['severity']>(
    route.params.severity ?? (job.skipped === 0 && job.warningCount > 0 ? 'warning' : 'skipped'),
  );
  const hasFooter = canRetrySkipped(job);
  return (
    <Screen
      title="Log"
      subtitle={job.archiveName}
      isScrollable={false}
      footer={hasFooter && <RetrySkippedButton jobId={jobId} />}
    >
      <LogList
        jobId={jobId}
        severity={severity}
        hasBottomInset={!hasFooter}
        header={
          <View style={styles.header}>
            <Timeline job={job} />
            <SegmentedControl
              label="Log entries"
              options={[
                { value: 'skipped', label: `Skipped (${formatNumber(job.skipped)})` },
                { value: 'warning', label: `Warnings (${formatNumber(job.warningCount)})` },
              ]}
              value={severity}
              onChange={setSeverity}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
