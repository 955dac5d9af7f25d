import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  height?: number;
}

export function ProgressBar({ fraction, label, height = 6 }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const percent = Math.min(100, Math.floor(fraction * 100) || 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: theme.border }]}
    >
      <View
        style={[styles.track, { height, width: `${percent}%`, backgroundColor: theme.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 3, overflow: 'hidden' },
});
