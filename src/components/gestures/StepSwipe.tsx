import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 32;
const SWIPE_VERTICAL_TOLERANCE = 16;

/** Leaves the screen's edge to the back gesture. */
const BACK_GESTURE_WIDTH = 32;

interface StepSwipeProps {
  /** Receives 1 for a swipe to the left and -1 for one to the right. */
  onStep: (step: number) => void;
  children: ReactNode;
}

export function StepSwipe({ onStep, children }: StepSwipeProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_VERTICAL_TOLERANCE, SWIPE_VERTICAL_TOLERANCE])
    .onEnd(({ translationX }, isCompleted) => isCompleted && onStep(translationX < 0 ? 1 : -1));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="step-swipe" collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
