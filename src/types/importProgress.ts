import type { ItemCounts } from './model';

/** The live state of the running import. */
export interface ImportProgress {
  fileName: string;
  processedBytes: number;
  totalBytes: number;
  counts: ItemCounts;
}
