import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

/** Returns the ref of a container that a screen reader enters `delayMs` after it has mounted. */
export function useScreenReaderFocus(label: string, delayMs: number): RefObject<View | null> {
  const containerRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (Platform.OS === 'ios' && containerRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(containerRef.current, 'focus');
      } else {
        // TalkBack cannot be sent to a container.
        AccessibilityInfo.announceForAccessibility(label);
      }
    }, delayMs);
    return () => clearTimeout(timer);
  }, [label, delayMs]);
  return containerRef;
}
