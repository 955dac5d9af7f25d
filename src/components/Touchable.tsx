import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  'aria-label': string;
  /** May return a promise; see `useAsyncPress`. */
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** A function receives whether the promise from `onPress` is pending. */
  children: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of everything that can be tapped: it has a label and shows that it is pressed. */
export function Touchable({
  onPress,
  style,
  children,
  role = 'button',
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const { handlePress, isPending } = useAsyncPress(onPress);
  return (
    <Pressable
      aria-busy={isPending}
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => void handlePress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
