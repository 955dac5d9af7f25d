import { Directory, File, Paths } from 'expo-file-system';
// Only the legacy API lists and deletes off the JS thread.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { AppError } from '../../types/errors';
import type { FileSystem, PathInfo } from '../../types/fileSystem';
import { translateAsyncErrors, translateErrors } from '../nativeErrors';
import { openExpoFile } from './expoFileHandle';
import { convertPathToUri, convertUriToPath } from './fileUri';

/** Returns the file or directory at `path`, or null when there is none. */
function findEntry(path: string): File | Directory | null {
  const uri = convertPathToUri(path);
  const file = new File(uri);
  if (file.exists) {
    return file;
  }
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

export function getEntry(path: string): File | Directory {
  const entry = findEntry(path);
  if (entry === null) {
    throw new AppError('fileNotFound', `${path} does not exist`);
  }
  return entry;
}

function getInfo(path: string): PathInfo | null {
  const entry = findEntry(path);
  if (entry instanceof File) {
    return { isDirectory: false, size: entry.size };
  }
  return entry && { isDirectory: true, size: 0 };
}

function createDirectory(path: string): void {
  new Directory(convertPathToUri(path)).create({ intermediates: true, idempotent: true });
}

function movePath(sourcePath: string, destinationPath: string): void {
  // Expo removes the destination before it looks for the source, so the source is checked first.
  const source = getEntry(sourcePath);
  const destinationUri = convertPathToUri(destinationPath);
  const destinationDirectory = new Directory(destinationUri);
  // Expo would move a directory into it, or replace it with a file.
  if (destinationDirectory.exists) {
    throw new AppError('ioError', `destinationPath ${destinationPath} is an existing directory`);
  }
  const destination = source instanceof File ? new File(destinationUri) : destinationDirectory;
  source.moveSync(destination, { overwrite: true });
}

function deleteFile(path: string): void {
  const file = new File(convertPathToUri(path));
  if (file.exists) {
    file.delete();
  }
}

async function deleteDirectory(path: string): Promise<void> {
  // Outside the app's container, iOS reports a missing directory as not writable.
  if (findEntry(path) !== null) {
    await deleteAsync(convertPathToUri(path), { idempotent: true });
  }
}

export function getDocumentDirectory(): string {
  return convertUriToPath(Paths.document.uri);
}

export function createExpoFileSystem(): FileSystem {
  const directories = {
    // Files and Finder show the document directory, except for names that start with a period.
    data: `${getDocumentDirectory()}/.data`,
    exports: `${getDocumentDirectory()}/Exports`,
    temporary: `${convertUriToPath(Paths.cache.uri)}/Temporary`,
  };
  Object.values(directories).forEach(createDirectory);
  return {
    directories,
    openFile: openExpoFile,
    getInfo: (path) => translateErrors(() => getInfo(path)),
    createDirectory: (path) => translateErrors(() => createDirectory(path)),
    listDirectory: (path) => translateAsyncErrors(() => readDirectoryAsync(getEntry(path).uri)),
    movePath: (sourcePath, destinationPath) =>
      translateErrors(() => movePath(sourcePath, destinationPath)),
    deleteFile: (path) => translateErrors(() => deleteFile(path)),
    deleteDirectory: (path) => translateAsyncErrors(() => deleteDirectory(path)),
    copyFromUri: (uri, destinationPath) =>
      translateAsyncErrors(() =>
        new File(uri).copy(new File(convertPathToUri(destinationPath)), { overwrite: true }),
      ),
    getFileUri: convertPathToUri,
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
