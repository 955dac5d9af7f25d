import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Layout is rounded to pixels, so equal heights can differ by this much. */
const ROUNDING_TOLERANCE = 1;

interface ScrollOverflow {
  isOverflowing: boolean;
  /** The props that the scroll view must receive. */
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the content of a vertical scroll view is taller than the view. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + ROUNDING_TOLERANCE,
    measurementProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
