import type { CombinedFile, ExportContext, Exporter } from '../../types/exporter';
import type { Timestamp } from '../../types/time';
import { buildFileName } from '../fileNames';
import { buildItemPage, renderItemSection, type ItemSection } from '../html/itemSection';

/** The printer holds a whole document in memory, so longer content continues in another PDF. */
export const MAX_PART_LENGTH = 24_000_000;

interface PendingItem {
  itemId: number;
  date: Timestamp;
  htmlLength: number;
}

export interface CombinedPdfState {
  partCount: number;
  /** The title of the earliest item, which names every part. */
  title: string | null;
  /** Items arrive folder by folder, so none can be printed before the last has arrived. */
  pendingItems: PendingItem[];
}

/** Returns the number of leading `items` that fit one part, which is at least one. */
function countFittingItems(items: readonly PendingItem[]): number {
  let totalLength = 0;
  const overflowIndex = items.findIndex(
    ({ htmlLength }) => (totalLength += htmlLength) > MAX_PART_LENGTH,
  );
  return overflowIndex < 0 ? items.length : Math.max(overflowIndex, 1);
}

/** Prints the items, usually one conversation, in date order into a PDF named after the earliest. */
export function createCombinedPdfExporter(
  context: ExportContext,
  resumedState: CombinedPdfState | null,
): Exporter<CombinedPdfState> {
  const state = resumedState ?? { partCount: 0, title: null, pendingItems: [] };

  function takeNextPart(): CombinedFile | null {
    const { pendingItems } = state;
    if (pendingItems.length === 0) {
      return null;
    }
    pendingItems.sort((left, right) => left.date - right.date);
    const partItems = pendingItems.splice(0, countFittingItems(pendingItems));
    state.partCount++;
    const isOnlyPart = state.partCount === 1 && pendingItems.length === 0;
    const suffix = isOnlyPart ? '.pdf' : ` (part ${state.partCount}).pdf`;
    return {
      itemIds: partItems.map(({ itemId }) => itemId),
      async write(entries) {
        const sections: ItemSection[] = [];
        for (const { archiveItem, folder } of entries) {
          const bodyId = archiveItem.item.ordinal;
          sections.push(await renderItemSection(archiveItem.record, folder, context, { bodyId }));
        }
        state.title ??= sections[0]!.title;
        const page = buildItemPage(state.title, sections.map(({ html }) => html).join(''));
        await context.writePdf(page, [buildFileName(state.title, suffix)]);
      },
    };
  }

  return {
    // Only the length is kept, so that neither memory nor the checkpoint holds the bodies.
    async writeItem({ item, record }, folder) {
      const { html } = await renderItemSection(record, folder, context);
      state.pendingItems.push({
        itemId: item.id,
        date: item.dateUtc ?? 0,
        htmlLength: html.length,
      });
    },
    takeCombinedFile: takeNextPart,
    getState: () => state,
  };
}
