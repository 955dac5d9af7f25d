import { useEffect, useState } from 'react';
import { playSuccessHaptic, showSuccessToast } from '../../hooks/feedback';
import { useAppNavigation } from '../../navigation/routes';
import { takePendingAction } from '../../stores/pendingActionStore';
import { useIsUnlocked } from '../../stores/serviceStore';

/**
 * Closes the screen and runs the action that opened it when the app becomes unlocked, by any
 * means. Returns true when the app was already unlocked as the screen opened, and still is.
 */
export function useContinueAfterUnlock(): boolean {
  const navigation = useAppNavigation();
  const isUnlocked = useIsUnlocked();
  const [wasUnlocked] = useState(isUnlocked);

  // Closing the screen abandons the action, so that a later purchase does not run it.
  useEffect(() => navigation.addListener('beforeRemove', takePendingAction), [navigation]);

  useEffect(() => {
    if (isUnlocked && !wasUnlocked) {
      const pendingAction = takePendingAction();
      playSuccessHaptic();
      showSuccessToast('Mailtrunk Pro is unlocked');
      navigation.goBack();
      pendingAction?.();
    }
  }, [isUnlocked, wasUnlocked, navigation]);

  return isUnlocked && wasUnlocked;
}
