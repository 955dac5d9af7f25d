import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/layout';
import type { IndexProgress } from '../../types/query';
import { formatPercent } from '../../utils/format';

export function describeIndexState({ isComplete, isRunning }: IndexProgress): string {
  if (isComplete) {
    return 'Ready to search';
  }
  return isRunning ? 'Preparing search' : 'Search is paused: check free space';
}

export function IndexStatus({ progress }: { progress: IndexProgress }): ReactElement {
  const label = describeIndexState(progress);
  const fraction = progress.indexedCount / Math.max(1, progress.totalCount);
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        {progress.isComplete && <Icon name="checkmark-circle" tone="green" size={15} />}
        <AppText variant="caption" color="secondary" style={styles.label}>
          {label}
        </AppText>
        {!progress.isComplete && (
          <AppText variant="caption" color="secondary">
            {formatPercent(fraction)}
          </AppText>
        )}
      </View>
      {!progress.isComplete && <ProgressBar fraction={fraction} label={label} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
});
