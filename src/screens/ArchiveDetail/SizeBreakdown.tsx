import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Tone } from '../../constants/colors';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ITEM_KINDS, type ArchiveOverview } from '../../types/model';
import { formatBytes } from '../../utils/format';

function listSizes(overview: ArchiveOverview): { label: string; tone: Tone; bytes: number }[] {
  return [
    ...ITEM_KINDS.map((kind) => ({
      label: KIND_STYLES[kind].countLabel,
      tone: KIND_STYLES[kind].tone,
      bytes: overview.recordBytes[kind],
    })),
    { label: 'Attachments', tone: 'neutral' as const, bytes: overview.attachmentBytes },
  ].filter(({ bytes }) => bytes > 0);
}

export function SizeBreakdown({ overview }: { overview: ArchiveOverview }): ReactElement {
  const { tones } = useTheme();
  const sizes = listSizes(overview);
  return (
    <Card isPadded>
      <AppText variant="strong">Size by type</AppText>
      <View aria-hidden style={styles.bar}>
        {sizes.map(({ label, tone, bytes }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: bytes, backgroundColor: tones[tone].icon }]}
          />
        ))}
      </View>
      {sizes.map(({ label, tone, bytes }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: tones[tone].icon }]} />
          <AppText style={styles.legendLabel}>{label}</AppText>
          <AppText color="secondary">{formatBytes(bytes)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginVertical: SPACING.xs,
    borderRadius: 6,
    overflow: 'hidden',
  },
  segment: { flexBasis: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  legendLabel: { flex: 1 },
});
