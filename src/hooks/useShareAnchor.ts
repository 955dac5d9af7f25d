import { useWindowDimensions } from 'react-native';
import type { ShareAnchor } from '../types/platform';

/** Returns the bottom centre of the window, where sheets and primary actions are. */
export function useShareAnchor(): ShareAnchor {
  const { width, height } = useWindowDimensions();
  return { x: width / 2, y: height - 80, width: 1, height: 1 };
}
