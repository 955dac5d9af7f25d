import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';
import { formatNumber, formatPercent } from '../../utils/format';

const MIN_SIZE = 168;
const WINDOW_HEIGHT_FRACTION = 0.24;
const STROKE_WIDTH_FRACTION = 0.06;

export function ProgressRing({
  processed,
  total,
}: {
  processed: number;
  total: number;
}): ReactElement {
  const theme = useTheme();
  const size = Math.max(MIN_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const strokeWidth = size * STROKE_WIDTH_FRACTION;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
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
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.border} />
          <Circle
            {...circle}
            stroke={theme.accent}

            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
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
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
