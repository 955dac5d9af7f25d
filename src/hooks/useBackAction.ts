import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button run `action` in place of leaving the screen, unless it is null. */
export function useBackAction(action: (() => void) | null): void {
  useEffect(() => {
    if (!action || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      action();
      return true;
    });
    return () => subscription.remove();
  }, [action]);
}
