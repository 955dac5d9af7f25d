import type { StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '../types/billing';
import type { ImportProgress } from '../types/importProgress';
import type { JobProgress } from '../types/job';
import type { Settings } from '../types/settings';

/** A group of tables whose change makes the UI read again. */
export type DataTopic = 'archives' | 'jobs' | 'index';

/** The in-memory state that services write and the UI observes. */
export interface ServiceState {
  entitlement: Entitlement;
  settings: Settings;
  importProgress: ImportProgress | null;
  /** The running jobs, by job ID. */
  jobProgress: Record<number, JobProgress>;
  revisions: Record<DataTopic, number>;
}

export type ServiceStore = StoreApi<ServiceState>;

export function notifyChange(store: ServiceStore, topic: DataTopic): void {
  store.setState(({ revisions }) => ({
    revisions: { ...revisions, [topic]: revisions[topic] + 1 },
  }));
}
