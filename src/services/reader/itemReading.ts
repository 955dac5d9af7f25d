import { getItem } from '../../database/itemRepository';
import type { RenderContext } from '../../formats/html/inlineImages';
import { AppError } from '../../types/errors';
import type { ArchiveItem } from '../../types/records';
import { openArchiveReader } from '../archives/archiveReader';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';

/** Runs `work` on the item's record, in a task that deleting the archive cancels. */
export async function runWithItem<Result>(
  context: ServiceContext,
  itemId: number,
  work: (archiveItem: ArchiveItem, renderContext: RenderContext) => Promise<Result>,
): Promise<Result> {
  assertUnlocked(context);
  const item = getItem(context.database, itemId);
  if (!item) {
    throw new AppError('itemNotFound', `itemId ${itemId} does not exist`);
  }
  return context.tasks.runTask({ kind: 'read', archiveId: item.archiveId }, async (task) => {
    const reader = openArchiveReader(context, item.archiveId, task);
    try {
      const renderContext = { readAttachment: reader.readAttachment, codecs: context.codecs, task };
      return await work(await reader.readItem(item), renderContext);
    } finally {
      reader.close();
    }
  });
}
