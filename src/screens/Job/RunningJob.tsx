import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureCard } from '../../components/exports/FigureCard';
import { Icon } from '../../components/Icon';
import { CenteredContent } from '../../components/layout/CenteredContent';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { useProgressAnnouncements } from '../../hooks/useProgressAnnouncements';
import { getStoredProgress } from '../../services/export/jobProgress';
import { cancelJob } from '../../services/export/startJob';
import { useJobProgress } from '../../stores/serviceStore';
import type { Job } from '../../types/job';
import { formatNumber } from '../../utils/format';
import { KindTotalsCard } from './KindTotalsCard';
import { ProgressRing } from './ProgressRing';
import { describeRemainingTime, formatElapsedTime } from './progressTimes';

export function RunningJob({ job }: { job: Job }): ReactElement {
  const context = useServiceContext();
  const progress = useJobProgress(job.id) ?? getStoredProgress(job);
  const { processed, total, skipped, elapsedMs, folderPath } = progress;
  useProgressAnnouncements(total > 0 ? processed / total : 0);
  return (
    <Screen
      title="Converting"
      subtitle={job.archiveName}
      footer={
        <Button variant="secondary" label="Cancel" onPress={() => cancelJob(context, job.id)} />
      }
    >
      <CenteredContent>
        <View style={styles.progress}>
          <ProgressRing processed={processed} total={total} />
          <View style={styles.folder}>
            <Icon name="folder" tone="blue" size={16} />
            <AppText color="secondary" numberOfLines={1} ellipsizeMode="head" style={styles.path}>
              {folderPath || 'Getting ready'}
            </AppText>
          </View>
        </View>
        <FigureCard
          figures={[
            { label: 'Elapsed', value: formatElapsedTime(elapsedMs) },
            { label: 'Left', value: describeRemainingTime(progress) },
            {
              label: 'Skipped',
              value: formatNumber(skipped),
              color: skipped > 0 ? 'amber' : 'primary',
            },
          ]}
        />
        <KindTotalsCard job={job} processed={processed} />
        <AppText variant="caption" color="secondary" align="center">
          If you leave the app, it continues when you come back.
        </AppText>
      </CenteredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  folder: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  path: { flexShrink: 1 },
});
