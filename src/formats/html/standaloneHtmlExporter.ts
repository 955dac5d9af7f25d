import { escapeAttribute, escapeText } from 'entities';
import type { ExportContext, ExporterDefinition, OutputFile } from '../../types/exporter';
import { RECORD_KINDS } from '../../types/model';
import type { RecordAttachment } from '../../types/recordParts';
import { buildItemFileName, sanitizeFileName } from '../fileNames';
import { buildDocumentStart, DOCUMENT_END } from './htmlDocument';
import { estimatePageBytes } from './htmlExporter';
import { renderItemSection } from './itemSection';
import { PAGE_STYLES } from './pageStyles';

/** The generic type makes a browser save the attachment, never display it. */
async function writeDownloadLink(
  context: ExportContext,
  file: OutputFile,
  { fileName, content }: RecordAttachment,
): Promise<void> {
  const downloadName = escapeAttribute(sanitizeFileName(fileName));
  file.writeText(`<nav><a download="${downloadName}" href="data:application/octet-stream;base64,`);
  for (const chunk of context.readAttachment(content)) {
    file.writeBytes(context.codecs.encodeBase64Lines(chunk, '\n'));
    await context.task.yieldIfDue();
  }
  file.writeText(`">Save <bdi>${escapeText(fileName)}</bdi></a></nav>\n`);
}

/** Exactly one file per item, with its attachments inside, for sharing a single item. */
export const standaloneHtmlExporter: ExporterDefinition = {
  kinds: RECORD_KINDS,
  estimateBytes: estimatePageBytes,
  createExporter: (context) => ({
    async writeItem({ item, record }, folder) {
      const { title, html, separateAttachments } = await renderItemSection(record, folder, context);
      const file = context.output.openFile([buildItemFileName(item, '.html')]);
      file.writeText(`${buildDocumentStart(title, PAGE_STYLES)}<main>${html}`);
      for (const attachment of separateAttachments) {
        await writeDownloadLink(context, file, attachment);
      }
      file.writeText(`</main>${DOCUMENT_END}`);
      file.commit();
    },
  }),
};
