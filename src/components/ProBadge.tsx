import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ProBadge(): ReactElement {
  const { blue } = useTheme().tones;
  return (
    <View style={[styles.badge, { backgroundColor: blue.fill }]}>
      <Icon name="lock-closed" size={11} color={blue.text} />
      <AppText variant="badge" color="blue" maxFontSizeMultiplier={1.3}>
        PRO
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
