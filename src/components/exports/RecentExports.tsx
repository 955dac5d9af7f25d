import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { KIND_STYLES, type IconName } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { showSuccessToast } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/routes';
import { deleteJob } from '../../services/export/deleteJobs';
import { OUTPUT_NAMES } from '../../services/export/jobMessages';
import { listRecentJobs } from '../../services/export/jobQueries';
import type { Job } from '../../types/job';
import { ITEM_KINDS } from '../../types/model';
import { formatBytes, formatCount, formatDate, formatTime } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Section } from '../Section';
import { ShareOutputSheet } from '../sharing/ShareOutputSheet';
import { DeleteExportSheet, getDeleteExportLabel } from './DeleteExportSheet';

const COLLAPSED_COUNT = 3;
const MAX_NAMED_OUTPUTS = 3;

function getJobTile(job: Job): { icon: IconName; tone: Tone } {
  if (job.state === 'running') {
    return { icon: 'swap-horizontal', tone: 'blue' };
  }
  if (job.state !== 'done') {
    return { icon: job.state === 'failed' ? 'alert-circle' : 'pause', tone: 'amber' };
  }
  const [kind, ...otherKinds] = ITEM_KINDS.filter((other) => job.writtenCounts[other] > 0);
  return kind && otherKinds.length === 0 ? KIND_STYLES[kind] : { icon: 'documents', tone: 'blue' };
}

function describeJob({ outputs, state, outputBytes, startedAt }: Job): string {
  const formats =
    outputs.length > MAX_NAMED_OUTPUTS
      ? formatCount(outputs.length, 'format')
      : outputs.map((output) => OUTPUT_NAMES[output]).join(', ');
  if (state === 'running') {
    return `${formats} · Converting`;
  }
  const day = isYesterday(startedAt) ? 'Yesterday' : formatDate(startedAt);
  const status = state === 'done' ? formatBytes(outputBytes) : 'Not finished';
  return `${formats} · ${status} · ${isToday(startedAt) ? formatTime(startedAt) : day}`;
}

/** The exports of every archive, newest first. It renders nothing while there are none. */
export function RecentExports(): ReactElement | null {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const jobs = useServiceQuery(listRecentJobs, [], ['jobs']);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sharedJobId, setSharedJobId] = useState<number | null>(null);
  const [jobToDelete, setJobToDelete] = useState<Job | null>(null);

  async function deleteChosenJob(): Promise<void> {
    await deleteJob(context, jobToDelete!.id);
    showSuccessToast(jobToDelete!.outputLocation ? 'Export removed' : 'Export deleted');
  }

  function renderJob(job: Job): ReactElement {
    const { icon, tone } = getJobTile(job);
    return (
      <View key={job.id} style={styles.row}>
        <View style={styles.main}>
          <Row
            tileIcon={icon}
            tone={tone}
            title={job.archiveName}
            titleLineCount={1}
            caption={describeJob(job)}
            trailing={job.state === 'done' ? null : undefined}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
            onLongPress={() => setJobToDelete(job)}
            accessibilityActions={[{ name: 'delete', label: getDeleteExportLabel(job) }]}
            onAccessibilityAction={() => setJobToDelete(job)}
          />
        </View>
        {job.state === 'done' && (
          <IconButton
            icon="share-outline"
            label={`Share the export of ${job.archiveName}`}
            onPress={() => setSharedJobId(job.id)}
            style={styles.shareButton}
          />
        )}
      </View>
    );
  }

  if (jobs.length === 0) {
    return null;
  }
  return (
    <Section title="Recent exports">
      <Card>{(isExpanded ? jobs : jobs.slice(0, COLLAPSED_COUNT)).map(renderJob)}</Card>
      {jobs.length > COLLAPSED_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${formatCount(jobs.length, 'export')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <ShareOutputSheet jobId={sharedJobId} onClose={() => setSharedJobId(null)} />
      <DeleteExportSheet
        job={jobToDelete}
        onConfirm={deleteChosenJob}
        onClose={() => setJobToDelete(null)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  shareButton: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});
