import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';
import { formatNumber, formatPercent } from '../../utils/format';

const SIZE = 196;
const STROKE_WIDTH = 12;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({
  processed,
  total,
}: {
  processed: number;
  total: number;
}): ReactElement {
  const theme = useTheme();
  const fraction = total > 0 ? processed / total : 0;
  const countText = `${formatNumber(processed)} of ${formatNumber(total)}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Conversion progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      aria-valuetext={`${formatPercent(fraction)}, ${countText} items`}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={theme.border} strokeWidth={STROKE_WIDTH} />
          <Circle
            {...RING}
            stroke={theme.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="hero" maxFontSizeMultiplier={1.3}>
        {formatPercent(fraction)}
      </AppText>
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
