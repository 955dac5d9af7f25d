import type { ExporterDefinition, ScopeSize } from '../../types/exporter';
import { RECORD_KINDS } from '../../types/model';
import type { RecordAttachment } from '../../types/recordParts';
import { writeAttachmentFile } from '../attachments/attachmentFile';
import { UniqueNameAllocator } from '../fileNames';
import { buildRelativeUrl, getFolderSegments, HtmlIndex, type IndexedFolder } from './htmlIndex';
import { buildItemPage, renderItemSection } from './itemSection';
import { buildPageFileName } from './pageFileName';

/** The styles, the headers, an index row and the unused part of the last disk block. */
const PAGE_OVERHEAD_BYTES = 8000;
/** Base64 with line breaks. */
const EMBEDDING_RATIO = 1.4;

export function estimatePageBytes({ itemCount, recordBytes, attachmentBytes }: ScopeSize): number {
  return itemCount * PAGE_OVERHEAD_BYTES + recordBytes + attachmentBytes * EMBEDDING_RATIO;
}

/** A page per item, with its attachments in a directory beside it, and an index per folder. */
export const htmlExporter: ExporterDefinition<IndexedFolder[]> = {
  kinds: RECORD_KINDS,
  estimateBytes: estimatePageBytes,
  createExporter(context, state) {
    const index = new HtmlIndex(context, state ?? []);
    return {
      async writeItem(archiveItem, folder) {
        const folderSegments = getFolderSegments(folder);
        const fileName = buildPageFileName(archiveItem, '.html');
        const attachmentDirectory = buildPageFileName(archiveItem, '_files');
        const nameAllocator = new UniqueNameAllocator();
        const attachmentFiles: { segments: string[]; attachment: RecordAttachment }[] = [];
        const section = await renderItemSection(archiveItem.record, folder, context, {
          createAttachmentUrl(attachment) {
            const name = nameAllocator.allocateFileName(attachment.fileName);
            attachmentFiles.push({
              segments: [...folderSegments, attachmentDirectory, name],
              attachment,
            });
            return buildRelativeUrl([attachmentDirectory, name]);
          },
        });

        for (const { segments, attachment } of attachmentFiles) {
          await writeAttachmentFile(context, segments, attachment.content);
        }
        const page = context.output.openFile([...folderSegments, fileName]);
        page.writeText(buildItemPage(section.title, index.renderBreadcrumb(folder) + section.html));
        page.commit();
        index.addItem(archiveItem, folder, section.title, fileName);
      },
      closeFolder: (folder) => index.closeFolder(folder),
      finish: async () => index.writeRootPage(),
      getState: () => index.folders,
    };
  },
};
