import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import type { PressHandler } from '../hooks/useAsyncPress';
import { AppText, getTextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  /** The button shows a spinner while a returned promise is pending. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantStyle(theme: Theme, variant: ButtonVariant): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: theme.primary };
    case 'destructive':
      return { backgroundColor: theme.destructive };
    case 'secondary':
      return { borderWidth: 1, borderColor: theme.accent };
    case 'text':
      return { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const textColor = variant === 'primary' || variant === 'destructive' ? 'onPrimary' : 'blue';
  const color = getTextColor(theme, textColor);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => (isLoading ? undefined : onPress())}
      style={[styles.button, getVariantStyle(theme, variant), style]}
    >
      {(isPending) => (
        <>
          {isPending || isLoading ? (
            <ActivityIndicator aria-label="Working" color={color} />
          ) : (
            icon && <Icon name={icon} color={color} />
          )}
          <AppText variant="strong" color={textColor} align="center" style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
