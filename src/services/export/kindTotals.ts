import type { JobFolder, OutputFormat } from '../../types/job';
import { FOLDER_KINDS, type FolderKind } from '../../types/model';
import { getExporterDefinition } from './exporterRegistry';

export interface KindTotal {
  kind: FolderKind;
  total: number;
  processed: number;
  /** As of the last checkpoint. */
  skipped: number;
}

/** Sums `folders` by kind. A job takes them in order, so its `processed` count fills them in turn. */
export function sumFoldersByKind(folders: readonly JobFolder[], processed: number): KindTotal[] {
  const totals = new Map<FolderKind, KindTotal>();
  let remainingCount = processed;
  for (const { kind, selectedCount, skipped } of folders) {
    const kindTotal = totals.get(kind) ?? { kind, total: 0, processed: 0, skipped: 0 };
    const folderProcessed = Math.min(selectedCount, remainingCount);
    remainingCount -= folderProcessed;
    kindTotal.total += selectedCount;
    kindTotal.processed += folderProcessed;
    kindTotal.skipped += skipped;
    totals.set(kind, kindTotal);
  }
  return [...totals.values()].filter(({ total }) => total > 0);
}

/** Returns those of `outputs` that write the items of folders of `kind`. */
export function filterOutputsByKind(
  outputs: readonly OutputFormat[],
  kind: FolderKind,
): OutputFormat[] {
  return outputs.filter((output) =>
    getExporterDefinition(output).kinds.some((recordKind) => FOLDER_KINDS[recordKind] === kind),
  );
}
