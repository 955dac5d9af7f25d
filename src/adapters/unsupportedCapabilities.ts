import type { Adapters } from '../contexts/viewAdapters';
import { AppError } from '../types/errors';

type IosCapability =
  'billing' | 'systemSearch' | 'outputLocations' | 'backgroundTime' | 'DragSource';

function noop(): void {}

async function rejectStoreRequest(): Promise<never> {
  throw new AppError('storeUnavailable', 'billing.isSupported is false');
}

/** What a platform without the iOS modules reports. The UI hides or explains each of these. */
export const UNSUPPORTED_CAPABILITIES: Pick<Adapters, IosCapability> = {
  billing: {
    isSupported: false,
    getProduct: rejectStoreRequest,
    buy: rejectStoreRequest,
    restore: rejectStoreRequest,
    getOwnership: async () => 'notOwned',
    finishTransactions: async () => {},
    addOwnershipListener: () => noop,
  },
  systemSearch: {
    isSupported: false,
    addEntries: async () => {},
    removeArchiveEntries: async () => {},
    addResultListener: () => noop,
  },
  outputLocations: {
    isSupported: false,
    pickLocation: async () => null,
    resolveLocation: () => null,
  },
  backgroundTime: { beginRequest: () => noop },
  DragSource: null,
};
