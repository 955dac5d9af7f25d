import type { ExportContext, Exporter, ExporterDefinition } from '../../types/exporter';
import { RECORD_KINDS } from '../../types/model';
import { buildItemPage, renderItemSection } from '../html/itemSection';
import { buildPageFileName } from '../html/pageFileName';
import { KIND_DIRECTORIES, OUTPUT_DIRECTORIES } from '../outputDirectories';
import { createCombinedPdfExporter, type CombinedPdfState } from './combinedPdfExporter';

/** Mostly embedded fonts. */
const PDF_OVERHEAD_BYTES = 120_000;

function createItemPdfExporter(context: ExportContext): Exporter<CombinedPdfState> {
  return {
    async writeItem(archiveItem, folder) {
      const { title, html } = await renderItemSection(archiveItem.record, folder, context);
      await context.writePdf(buildItemPage(title, html), [
        OUTPUT_DIRECTORIES.pdf,
        KIND_DIRECTORIES[folder.folder.kind],
        ...folder.pathSegments,
        buildPageFileName(archiveItem, '.pdf'),
      ]);
    },
  };
}

/** Prints the same page as the HTML export: one PDF per item, or one for all with `combinesPdf`. */
export const pdfExporter: ExporterDefinition<CombinedPdfState> = {
  kinds: RECORD_KINDS,
  estimateBytes: ({ itemCount, recordBytes, attachmentBytes }) =>
    itemCount * PDF_OVERHEAD_BYTES + recordBytes + attachmentBytes,
  createExporter: (context, state) =>
    context.options.combinesPdf
      ? createCombinedPdfExporter(context, state)
      : createItemPdfExporter(context),
};
