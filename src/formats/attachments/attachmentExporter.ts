import type { ExporterDefinition } from '../../types/exporter';
import type { ExportOptions } from '../../types/job';
import type { RecordAttachment } from '../../types/recordParts';
import { buildItemFileName, UniqueNameAllocator } from '../fileNames';
import { KIND_DIRECTORIES, OUTPUT_DIRECTORIES } from '../outputDirectories';
import { writeAttachmentFile } from './attachmentFile';

type AttachmentFilter = (itemId: number, attachment: RecordAttachment, index: number) => boolean;

/** An attachment that the user selected is written even when it is an inline image. */
function createAttachmentFilter(options: ExportOptions): AttachmentFilter {
  if (options.selectedAttachments === null) {
    return (_itemId, { isInline, mimeType }) =>
      options.includesInlineImages || !(isInline && mimeType.startsWith('image/'));
  }
  const selectedKeys = new Set(
    options.selectedAttachments.map(
      ({ itemId, attachmentIndex }) => `${itemId}/${attachmentIndex}`,
    ),
  );
  return (itemId, _attachment, index) => selectedKeys.has(`${itemId}/${index}`);
}

/** Writes the attachments' exact bytes, in one directory per item below its folder's. */
export const attachmentExporter: ExporterDefinition = {
  kinds: ['mail', 'event'],
  estimateBytes: (size) => size.attachmentBytes,
  createExporter(context) {
    const isIncluded = createAttachmentFilter(context.options);
    return {
      async writeItem({ item, record }, folder) {
        if (
          (record.kind !== 'mail' && record.kind !== 'event') ||
          record.attachments.length === 0
        ) {
          return;
        }
        const directory = [
          OUTPUT_DIRECTORIES.attachments,
          KIND_DIRECTORIES[folder.folder.kind],
          ...folder.pathSegments,
          buildItemFileName(item, ''),
        ];
        const names = new UniqueNameAllocator();
        for (const [index, attachment] of record.attachments.entries()) {
          if (attachment.content.type !== 'missing' && isIncluded(item.id, attachment, index)) {
            const path = [...directory, names.allocateFileName(attachment.fileName)];
            await writeAttachmentFile(context, path, attachment.content);
          }
        }
      },
    };
  },
};
