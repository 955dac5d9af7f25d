import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { StorageUsage } from '../../services/archives/storageUsage';
import { formatBytes } from '../../utils/format';

const BAR_HEIGHT = 10;

const PARTS: { key: keyof StorageUsage; label: string; tone: Tone }[] = [
  { key: 'archiveBytes', label: 'Archives', tone: 'blue' },
  { key: 'exportBytes', label: 'Converted files', tone: 'green' },
  { key: 'databaseBytes', label: 'Index and app data', tone: 'purple' },
];

export function StorageChart({ usage }: { usage: StorageUsage }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.chart}>
      <AppText variant="figure">
        {formatBytes(usage.totalBytes)} <AppText color="secondary">in use</AppText>
      </AppText>
      <View aria-hidden style={styles.bar}>
        {PARTS.filter(({ key }) => usage[key] > 0).map(({ key, tone }) => (
          <View
            key={key}
            style={[
              styles.segment,
              {
                flexGrow: (100 * usage[key]) / usage.totalBytes,
                backgroundColor: tones[tone].icon,
              },
            ]}
          />
        ))}
      </View>
      {PARTS.map(({ key, label, tone }) => (
        <View key={key} accessible style={styles.legendRow}>
          <View style={[styles.dot, { backgroundColor: tones[tone].icon }]} />
          <AppText style={styles.legendLabel}>{label}</AppText>
          <AppText color="secondary">{formatBytes(usage[key])}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SPACING.lg, gap: SPACING.sm },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    marginBottom: SPACING.xs,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  segment: { minWidth: SPACING.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legendLabel: { flex: 1 },
});
