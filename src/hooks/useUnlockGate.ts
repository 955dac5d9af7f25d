import { useCallback } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import { useAppNavigation } from '../navigation/routes';
import { isUnlocked } from '../services/entitlement/gate';
import { setPendingAction } from '../stores/pendingActionStore';

/** Returns a function that runs `action` now, or opens Upgrade and runs it after the purchase. */
export function useUnlockGate(): (action: () => void) => void {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  return useCallback(
    (action) => {
      if (isUnlocked(context)) {
        action();
      } else {
        setPendingAction(action);
        navigation.navigate('Upgrade');
      }
    },
    [context, navigation],
  );
}
