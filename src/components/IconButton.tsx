import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../constants/itemKinds';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import type { PressHandler } from '../hooks/useAsyncPress';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  /** A theme colour; the accent by default. */
  color?: string;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { accent } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      {(isPending) =>
        isPending ? (
          <ActivityIndicator aria-label="Working" color={accent} />
        ) : (
          <Icon name={icon} size={size} color={color ?? accent} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
