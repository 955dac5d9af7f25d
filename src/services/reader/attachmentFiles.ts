import { sanitizeFileName } from '../../formats/fileNames';
import { AppError } from '../../types/errors';
import type { FileSystem } from '../../types/fileSystem';
import type { ShareAnchor } from '../../types/platform';
import type { Task } from '../../types/task';
import type { ServiceContext } from '../serviceContext';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { runWithItem } from './itemReading';

interface AttachmentFile {
  path: string;
  mimeType: string;
}

async function writeChunks(
  fileSystem: FileSystem,
  path: string,
  chunks: Iterable<Uint8Array>,
  task: Task,
): Promise<void> {
  const file = fileSystem.openFile(path, 'write');
  try {
    let offset = 0;
    for (const chunk of chunks) {
      file.writeBytes(offset, chunk);
      offset += chunk.length;
      await task.yieldIfDue();
    }
  } finally {
    file.close();
  }
}

/** Each call gets its own directory, because another app may still be reading an earlier file. */
export function writeAttachmentToTemporaryFile(
  context: ServiceContext,
  itemId: number,
  attachmentIndex: number,
): Promise<AttachmentFile> {
  const { fileSystem } = context;
  return runWithItem(context, itemId, async ({ item, record }, { readAttachment, task }) => {
    const attachment = 'attachments' in record ? record.attachments[attachmentIndex] : undefined;
    if (!attachment) {
      throw new AppError(
        'attachmentMissing',
        `itemId ${itemId} has no attachmentIndex ${attachmentIndex}`,
      );
    }
    const directory = createTemporaryDirectory(context, item.archiveId);
    const path = `${directory}/${sanitizeFileName(attachment.fileName)}`;
    try {
      await writeChunks(fileSystem, path, readAttachment(attachment.content), task);
    } catch (error) {
      await fileSystem.deleteDirectory(directory);
      throw error;
    }
    return { path, mimeType: attachment.mimeType };
  });
}

/** Passes the attachment to the system's share sheet, which previews it and offers other apps. */
export async function openAttachment(
  context: ServiceContext,
  itemId: number,
  attachmentIndex: number,
  anchor?: ShareAnchor,
): Promise<void> {
  const { path, mimeType } = await writeAttachmentToTemporaryFile(context, itemId, attachmentIndex);
  await context.sharing.sharePath(path, { mimeType, anchor });
}
