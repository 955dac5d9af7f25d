import type { ExportContext, Exporter } from '../../types/exporter';
import type { Timestamp } from '../../types/time';
import { buildFileName } from '../fileNames';
import { buildItemPage, renderItemSection } from '../html/itemSection';

/** The printer holds a whole document in memory, so longer content continues in another PDF. */
export const MAX_PART_LENGTH = 24_000_000;

interface PendingSection {
  date: Timestamp;
  title: string;
  html: string;
}

export interface CombinedPdfState {
  printedPartCount: number;
  /** Items arrive folder by folder, so they are sorted only when a part is printed. */
  pendingSections: PendingSection[];
}

/** Prints the items, usually one conversation, into one PDF named after the earliest. */
export function createCombinedPdfExporter(
  context: ExportContext,
  state: CombinedPdfState | null,
): Exporter<CombinedPdfState> {
  let printedPartCount = state?.printedPartCount ?? 0;
  let pendingSections = state?.pendingSections ?? [];

  async function printPart(isLastPart: boolean): Promise<void> {
    const sections = [...pendingSections].sort((left, right) => left.date - right.date);
    const [firstSection] = sections;
    if (!firstSection) {
      return;
    }
    const isOnlyPart = isLastPart && printedPartCount === 0;
    const suffix = isOnlyPart ? '.pdf' : ` (part ${printedPartCount + 1}).pdf`;
    const page = buildItemPage(firstSection.title, sections.map(({ html }) => html).join(''));
    await context.writePdf(page, [buildFileName(firstSection.title, suffix)]);
    printedPartCount++;
    pendingSections = [];
  }

  return {
    async writeItem({ item, record }, folder) {
      const { title, html } = await renderItemSection(record, folder, context, {
        bodyId: item.ordinal,
      });
      const pendingLength = pendingSections.reduce((sum, section) => sum + section.html.length, 0);
      if (pendingLength + html.length > MAX_PART_LENGTH) {
        await printPart(false);
      }
      pendingSections.push({ date: item.dateUtc ?? 0, title, html });
    },
    finish: () => printPart(true),
    getState: () => ({ printedPartCount, pendingSections }),
  };
}
