import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BRAND_GRADIENT } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

/** The large gradient tile at the top of a welcome or purchase screen. */
export function BrandTile({ icon, size = 88 }: { icon: IconName; size?: number }): ReactElement {
  const theme = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={BRAND_GRADIENT[0]} />
            <Stop offset="1" stopColor={BRAND_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} rx={size / 4} fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Icon name={icon} size={size / 2} color={theme.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
