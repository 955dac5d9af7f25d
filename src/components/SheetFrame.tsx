import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useBackAction } from '../hooks/useBackAction';
import { useIsLargeWindow } from '../hooks/useIsLargeWindow';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';

const MAX_SHEET_WIDTH = 560;
const MAX_SHEET_HEIGHT = 760;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetFrameProps {
  label: string;
  onClose: () => void;
  isFullHeight: boolean;
  /** Dragging it down closes the sheet. */
  heading: ReactNode;
  children: ReactNode;
}

/** The scrim, motion and ways to dismiss of a bottom sheet, which a large window centres. */
export function SheetFrame({
  label,
  onClose,
  isFullHeight,
  heading,
  children,
}: SheetFrameProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isCard = useIsLargeWindow();
  const sheetRef = useScreenReaderFocus(label, SLIDE_TIMING.duration);
  const offset = useSharedValue(windowHeight / 2);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - (2 * offset.get()) / windowHeight }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useBackAction(onClose);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  /** The first tap outside only closes the keyboard, so that typed text is not lost. */
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        isCard && styles.centered,
        { paddingTop: insets.top + SPACING.xl },
      ]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, scrimStyle]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        ref={sheetRef}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: theme.background, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          isCard && [styles.card, { borderColor: theme.border }],
          sheetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {!isCard && <View style={[styles.handle, { backgroundColor: theme.controlBorder }]} />}
            {heading}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  card: {
    marginBottom: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  fullHeight: { flexGrow: 1, maxHeight: MAX_SHEET_HEIGHT },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: 2,
    opacity: 0.5,
  },
});
