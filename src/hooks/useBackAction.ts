import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Makes Android's back button run `action` in place of leaving the screen, unless it is null or the
 * screen is covered. Of several actions, the one that became active last runs.
 */
export function useBackAction(action: (() => void) | null): void {
  const isActive = useIsFocused() && action !== null && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => {
    action?.();
    return true;
  });
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
