import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const fill = { backgroundColor: useTheme().controlFill };
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  tile: { width: 40, height: 40, borderRadius: RADIUS.field },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: 6 },
  shortLine: { width: '45%' },
});
