import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { KIND_STYLES, type IconName } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/routes';
import { OUTPUT_NAMES } from '../../services/export/jobMessages';
import type { Job } from '../../types/job';
import { ITEM_KINDS } from '../../types/model';
import { formatBytes, formatCount, formatDate, formatTime } from '../../utils/format';
import { joinPhrases } from '../../utils/phrases';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { getDeleteExportLabel } from './DeleteExportSheet';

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
  return `${formats} · ${joinPhrases([status, isToday(startedAt) ? formatTime(startedAt) : day])}`;
}

interface RecentExportRowProps {
  job: Job;
  onShare: () => void;
  onDelete: () => void;
}

export function RecentExportRow({ job, onShare, onDelete }: RecentExportRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tone } = getJobTile(job);
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <Row
          tileIcon={icon}
          tone={tone}
          title={job.archiveName}
          titleLineCount={1}
          caption={describeJob(job)}
          trailing={job.state === 'done' ? null : undefined}
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
          onLongPress={onDelete}
          accessibilityActions={[{ name: 'delete', label: getDeleteExportLabel(job) }]}
          onAccessibilityAction={onDelete}
        />
      </View>
      {job.state === 'done' && (
        <IconButton
          icon="share-outline"
          label={`Share the export of ${job.archiveName}`}
          onPress={onShare}
          style={styles.shareButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  shareButton: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});
