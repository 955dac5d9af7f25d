import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/itemKinds';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { playSelectionHaptic } from '../hooks/feedback';
import { AppText, getTextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `chevron-down` for a pill that opens a sheet, `close` for one that removes itself. */
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  isSelected,
  onPress,
  trailingIcon,
  accessibilityLabel = label,
}: PillProps): ReactElement {
  const theme = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      role={trailingIcon ? 'button' : 'radio'}
      aria-checked={trailingIcon ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.target}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? theme.primary : theme.controlFill }]}
      >
        <AppText variant="label" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={getTextColor(theme, textColor)} />
        )}
      </View>
    </Touchable>
  );
}

/** A line of pills that scrolls sideways. It brings its own screen-edge padding. */
export function PillBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
