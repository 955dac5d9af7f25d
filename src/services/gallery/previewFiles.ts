import type { AttachmentKey } from '../../types/gallery';
import { getParentPath } from '../../utils/paths';
import { writeAttachmentToTemporaryFile } from '../reader/attachmentFiles';
import type { ServiceContext } from '../serviceContext';

/** Previews are written one at a time, so that cells scrolled out of view cost nothing. */
let queueEnd: Promise<unknown> = Promise.resolve();

/**
 * Writes an image to a temporary file and passes its URI to `onReady`, which a failure never calls.
 * Returns the function that withdraws the request and deletes the file.
 */
export function requestPreview(
  context: ServiceContext,
  { itemId, attachmentIndex }: AttachmentKey,
  onReady: (uri: string) => void,
): () => Promise<void> {
  let isReleased = false;

  async function writePreview(): Promise<string | null> {
    if (isReleased) {
      return null;
    }
    const { path } = await writeAttachmentToTemporaryFile(context, itemId, attachmentIndex);
    if (!isReleased) {
      onReady(context.fileSystem.getFileUri(path));
    }
    return path;
  }

  const previewPath = queueEnd.then(writePreview).catch(() => null);
  queueEnd = previewPath.then(() => new Promise((resolve) => setTimeout(resolve, 0)));

  return async () => {
    isReleased = true;
    const path = await previewPath;
    if (path !== null) {
      // The next launch removes a file that cannot be deleted now.
      await Promise.allSettled([context.fileSystem.deleteDirectory(getParentPath(path))]);
    }
  };
}
