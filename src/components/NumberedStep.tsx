import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';

export function NumberedStep({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  return (
    <View accessible style={styles.step}>
      <View style={[styles.circle, { backgroundColor: theme.controlFill }]}>
        <AppText variant="badge" maxFontSizeMultiplier={1.3}>
          {number}
        </AppText>
      </View>
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  circle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
