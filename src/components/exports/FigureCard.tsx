import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, type TextColor } from '../AppText';
import { Card } from '../Card';

interface Figure {
  label: string;
  value: string;
  color?: TextColor;
}

/** A few figures side by side, each above its label. */
export function FigureCard({ figures }: { figures: Figure[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View style={[styles.figures, !hasLargeText && styles.sideBySide]}>
        {figures.map(({ label, value, color }) => (
          <View key={label} accessible style={!hasLargeText && styles.column}>
            <AppText variant="figure" color={color} align="center">
              {value}
            </AppText>
            <AppText variant="caption" color="secondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.sm, padding: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
