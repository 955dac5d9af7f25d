import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServiceContext } from '../../contexts/AppContext';
import { getLocationFreeBytes } from '../../services/export/jobOutput';
import type { OutputLocation } from '../../types/platform';

/**
 * Returns the free space at `location` (null while it is unavailable) and a function that reads it
 * again. It is also read when the user returns from freeing space or reconnecting a drive.
 */
export function useFreeBytes(location: OutputLocation | null): [number | null, () => void] {
  const context = useServiceContext();
  const [, refreshFreeBytes] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', refreshFreeBytes);
    return () => subscription.remove();
  }, []);
  return [getLocationFreeBytes(context, location), refreshFreeBytes];
}
