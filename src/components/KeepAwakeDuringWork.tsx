import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useServiceState } from '../stores/serviceStore';

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A locked screen suspends the app, and with it the import or job. */
export function KeepAwakeDuringWork(): ReactElement | null {
  const isWorking = useServiceState(
    ({ importProgress, jobProgress }) =>
      importProgress !== null || Object.keys(jobProgress).length > 0,
  );
  return isWorking ? <KeepAwake /> : null;
}
