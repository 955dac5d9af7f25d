import { createStore } from 'zustand/vanilla';
import { prepareDatabase } from '../database/prepareDatabase';
import type { ServiceAdapters } from '../types/adapters';
import { loadEntitlement } from './entitlement/entitlementStorage';
import type { ServiceState, ServiceStore } from './serviceState';
import { loadSettings } from './settings/settingsStorage';
import { TaskRegistry } from './taskRegistry';

/** The first argument of every service function. */
export interface ServiceContext extends ServiceAdapters {
  store: ServiceStore;
  tasks: TaskRegistry;
}

/** Opens the stored data. It starts no background work; `startServices` does. */
export async function createServiceContext(adapters: ServiceAdapters): Promise<ServiceContext> {
  prepareDatabase(adapters.database);
  const [entitlement, settings] = await Promise.all([
    loadEntitlement(adapters.secureStore),
    loadSettings(adapters.settingsStore),
  ]);
  const store = createStore<ServiceState>(() => ({
    entitlement,
    settings,
    importProgress: null,
    jobProgress: {},
    revisions: { archives: 0, jobs: 0, index: 0 },
  }));
  return { ...adapters, store, tasks: new TaskRegistry() };
}
