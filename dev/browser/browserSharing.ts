import { AppError } from '../../src/types/errors';
import type { FileSystem } from '../../src/types/fileSystem';
import type { Sharing } from '../../src/types/platform';
import { getBaseName } from '../../src/utils/paths';

/** The File System Access API, which Chromium has and TypeScript's DOM types lack. */
declare function showDirectoryPicker(options: {
  mode: 'readwrite';
}): Promise<FileSystemDirectoryHandle>;

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function returnNullOnCancel(error: Error): null {
  if (error.name !== 'AbortError') {
    throw new AppError('accessDenied', error.message, { cause: error });
  }
  return null;
}

/** Shares one file as a download, so that a directory has to be zipped first, as on Android. */
export function createBrowserSharing(fileSystem: FileSystem): Sharing {
  function readBlob(path: string, type = 'application/octet-stream'): Blob {
    const file = fileSystem.openFile(path, 'read');
    const bytes = file.readBytes(0, file.getSize()) as Uint8Array<ArrayBuffer>;
    file.close();
    return new Blob([bytes], { type });
  }

  async function copyPath(path: string, parent: FileSystemDirectoryHandle): Promise<void> {
    if (fileSystem.getInfo(path)?.isDirectory) {
      const directory = await parent.getDirectoryHandle(getBaseName(path), { create: true });
      for (const name of await fileSystem.listDirectory(path)) {
        await copyPath(`${path}/${name}`, directory);
      }
    } else {
      const file = await parent.getFileHandle(getBaseName(path), { create: true });
      await readBlob(path)
        .stream()
        .pipeTo(await file.createWritable());
    }
  }

  return {
    canShareDirectory: false,
    async sharePath(path, { mimeType }) {
      const href = URL.createObjectURL(readBlob(path, mimeType));
      Object.assign(document.createElement('a'), { href, download: getBaseName(path) }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
    },
    async copyToPickedDirectory(path) {
      const directory = await showDirectoryPicker({ mode: 'readwrite' }).catch(returnNullOnCancel);
      if (directory) {
        await copyPath(path, directory);
      }
      return directory !== null;
    },
  };
}
