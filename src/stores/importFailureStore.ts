import { create } from 'zustand';

export interface ImportFailure {
  error: unknown;
  /** Null when the failure came before a file was known. */
  fileName: string | null;
}

/** The failed import that is being explained. Any screen, or another app, can have started it. */
export const useImportFailureStore = create<{ failure: ImportFailure | null }>(() => ({
  failure: null,
}));

export function setImportFailure(failure: ImportFailure | null): void {
  useImportFailureStore.setState({ failure });
}
