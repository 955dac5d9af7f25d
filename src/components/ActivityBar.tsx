import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useAppNavigation, type RouteParams } from '../navigation/routes';
import { setImportSheetMinimized, useImportSheetStore } from '../stores/importSheetStore';
import { useImportProgress, useServiceState } from '../stores/serviceStore';
import { formatCount, formatPercent } from '../utils/format';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ActivityRowProps {
  title: string;
  processed: number;
  total: number;
  onPress: () => void;
}

function ActivityRow({ title, processed, total, onPress }: ActivityRowProps): ReactElement {
  const theme = useTheme();
  const fraction = total > 0 ? processed / total : 0;
  return (
    <Touchable
      aria-label={`${title}, ${formatPercent(fraction)}`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: theme.tones.blue.fill }]}
    >
      <AppText variant="label" color="blue" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="blue">
        {formatPercent(fraction)}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="blue" />
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: theme.accent }]}
        />
      </View>
    </Touchable>
  );
}

/** Shows the running import and jobs on every screen but their own; a tap returns to them. */
export function ActivityBar(): ReactElement {
  const navigation = useAppNavigation();
  const route = useRoute<RouteProp<RouteParams>>();
  const importProgress = useImportProgress();
  const isImportMinimized = useImportSheetStore((state) => state.isMinimized);
  const jobProgress = useServiceState((state) => state.jobProgress);
  const shownJobId = route.params && 'jobId' in route.params ? route.params.jobId : null;
  return (
    <>
      {importProgress && isImportMinimized && (
        <ActivityRow
          title={`Reading ${importProgress.fileName}`}
          processed={importProgress.processedBytes}
          total={importProgress.totalBytes}
          onPress={() => setImportSheetMinimized(false)}
        />
      )}
      {Object.values(jobProgress)
        .filter(({ jobId }) => jobId !== shownJobId)
        .map(({ jobId, processed, total }) => (
          <ActivityRow
            key={jobId}
            title={total > 0 ? `Converting ${formatCount(total, 'item')}` : 'Converting'}
            processed={processed}
            total={total}
            onPress={() => navigation.navigate('Job', { jobId })}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  title: { flex: 1 },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fill: { height: 3 },
});
