import { useStore } from 'zustand';
import { useServiceContext } from '../contexts/AppContext';
import type { ServiceState } from '../services/serviceState';
import type { ImportProgress } from '../types/importProgress';
import type { JobProgress } from '../types/job';
import type { Settings } from '../types/settings';

export function useServiceState<Value>(select: (state: ServiceState) => Value): Value {
  return useStore(useServiceContext().store, select);
}

export function useIsUnlocked(): boolean {
  return useServiceState((state) => state.entitlement.unlocked);
}

export function useSettings(): Settings {
  return useServiceState((state) => state.settings);
}

export function useImportProgress(): ImportProgress | null {
  return useServiceState((state) => state.importProgress);
}

/** Returns null unless the job is running. */
export function useJobProgress(jobId: number): JobProgress | null {
  return useServiceState((state) => state.jobProgress[jobId] ?? null);
}
