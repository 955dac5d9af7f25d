import { useEffect } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import { useAppNavigation } from '../navigation/routes';
import { assertResultExists } from '../services/systemSearch/systemSearchResults';
import { showErrorToast } from './feedback';
import { useUnlockGate } from './useUnlockGate';

/** Opens the item of a tapped Spotlight result. Mount it once, when the navigator is ready. */
export function useSystemSearchResults(): void {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const runUnlocked = useUnlockGate();

  useEffect(
    () =>
      context.systemSearch.addResultListener((itemId) => {
        try {
          assertResultExists(context, itemId);
          runUnlocked(() => navigation.navigate('ItemViewer', { itemId }));
        } catch (error) {
          showErrorToast(error);
        }
      }),
    [context, navigation, runUnlocked],
  );
}
