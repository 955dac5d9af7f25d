import type { ItemCounts } from './model';

/** The live state of the running import. */
export interface ImportProgress {
  fileName: string;
  processedBytes: number;
  totalBytes: number;
  /** Null until the scan has run long enough for an estimate. */
  remainingMs: number | null;
  counts: ItemCounts;
}
