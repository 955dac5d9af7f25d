import { useWindowDimensions } from 'react-native';

const MIN_LARGE_WINDOW_SIZE = 700;

/** True on an iPad, in either orientation, unless it shares the screen with another app. */
export function useIsLargeWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_LARGE_WINDOW_SIZE;
}
