import { getArchiveOverview } from '../../database/archiveRepository';
import { AppError } from '../../types/errors';
import { ITEM_KINDS, type Archive } from '../../types/model';
import { listArchives } from '../archives/archiveQueries';
import { isUnlocked } from '../entitlement/gate';
import { estimateJob, type ScopeSizes } from '../export/estimateJob';
import type { ServiceContext } from '../serviceContext';
import { DEFAULT_SETTINGS } from '../settings/settingsStorage';

/** Indexing always leaves this much for the database's log, temporary files and other apps. */
export const MIN_FREE_BYTES = 200 * 1024 * 1024;

function estimateConversionBytes({ database }: ServiceContext, { id, counts }: Archive): number {
  const { recordBytes, attachmentBytes } = getArchiveOverview(database, id)!;
  const sizes: ScopeSizes = {};
  for (const kind of ITEM_KINDS) {
    sizes[kind] = {
      itemCount: counts[kind],
      recordBytes: recordBytes[kind],
      attachmentBytes: kind === 'mail' ? attachmentBytes : 0,
    };
  }
  return estimateJob(sizes, DEFAULT_SETTINGS.convertChoices.outputs).outputBytes;
}

/** A free user cannot search, so the index must not take the space that the conversions need. */
export function assertIndexSpace(context: ServiceContext): void {
  const { fileSystem } = context;
  const reservedBytes = (isUnlocked(context) ? [] : listArchives(context)).reduce(
    (sum, archive) => sum + estimateConversionBytes(context, archive),
    MIN_FREE_BYTES,
  );
  const availableBytes = fileSystem.getAvailableBytes(fileSystem.directories.data);
  if (availableBytes < reservedBytes) {
    throw new AppError(
      'insufficientSpace',
      `Indexing leaves ${reservedBytes} bytes free; ${availableBytes} are free`,
    );
  }
}
