import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatBytes } from '../../utils/format';
import { AppText } from '../AppText';

const BAR_HEIGHT = 10;

export interface SizeSegment {
  label: string;
  tone: Tone;
  byteCount: number;
}

/** A stacked bar and its legend. An empty segment is only in the legend. */
export function SizeChart({ segments }: { segments: SizeSegment[] }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, tone, byteCount }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: byteCount, backgroundColor: tones[tone].icon }]}
            />
          ))}
      </View>
      {segments.map(({ label, tone, byteCount }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: tones[tone].icon }]} />
          <AppText style={styles.legendLabel}>{label}</AppText>
          <AppText color="secondary">{formatBytes(byteCount)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    marginVertical: SPACING.xs,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  segment: { flexBasis: SPACING.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legendLabel: { flex: 1 },
});
