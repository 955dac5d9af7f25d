import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { AppError, type ErrorCode } from '../../src/types/errors';
import type { FileHandle, FileSystem } from '../../src/types/fileSystem';
import { assertOffset } from '../phoneLimits';

const ERROR_CODES: Record<string, ErrorCode> = {
  EACCES: 'accessDenied',
  EPERM: 'accessDenied',
  ENOSPC: 'diskFull',
  ENOENT: 'fileNotFound',
};

function throwAppError(cause: unknown): never {
  const { code = '', message } = cause as NodeJS.ErrnoException;
  throw new AppError(ERROR_CODES[code] ?? 'ioError', message, { cause });
}

function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throwAppError(cause);
  }
}

function openFile(path: string, mode: 'read' | 'write'): FileHandle {
  const flags = mode === 'read' ? 'r' : fs.constants.O_RDWR | fs.constants.O_CREAT;
  const descriptor = translateErrors(() => fs.openSync(path, flags));
  return {
    readBytes: (offset, length) =>
      translateErrors(() => {
        assertOffset(offset);
        const buffer = Buffer.allocUnsafeSlow(length);
        return new Uint8Array(buffer.buffer, 0, fs.readSync(descriptor, buffer, 0, length, offset));
      }),
    writeBytes: (offset, bytes) =>
      translateErrors(() => {
        assertOffset(offset);
        for (let written = 0; written < bytes.length;) {
          written += fs.writeSync(
            descriptor,
            bytes,
            written,
            bytes.length - written,
            offset + written,
          );
        }
      }),
    getSize: () => translateErrors(() => fs.fstatSync(descriptor).size),
    close: () => translateErrors(() => fs.closeSync(descriptor)),
  };
}

function movePath(sourcePath: string, destinationPath: string): void {
  translateErrors(() => {
    // rename(2) would replace an empty directory, which the phone does not.
    if (fs.statSync(destinationPath, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error(`destinationPath is an existing directory: ${destinationPath}`);
    }
    fs.renameSync(sourcePath, destinationPath);
  });
}

/** A recursive `rm` alone starts every deletion at once, which blocks the thread on a large tree. */
async function deleteRecursively(path: string): Promise<void> {
  if (fs.lstatSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    const names = await fs.promises.readdir(path).catch(() => []);
    for (const name of names) {
      await deleteRecursively(`${path}/${name}`);
    }
  }
  await fs.promises.rm(path, { recursive: true, force: true });
}

/** Creates the app's directories below `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const directories = {
    data: `${rootDirectory}/data`,
    exports: `${rootDirectory}/exports`,
    temporary: `${rootDirectory}/temporary`,
  };
  Object.values(directories).forEach((path) => fs.mkdirSync(path, { recursive: true }));
  return {
    directories,
    openFile,
    getInfo(path) {
      const stats = translateErrors(() => fs.statSync(path, { throwIfNoEntry: false }));
      return stats
        ? { isDirectory: stats.isDirectory(), size: stats.isFile() ? stats.size : 0 }
        : null;
    },
    createDirectory: (path) => void translateErrors(() => fs.mkdirSync(path, { recursive: true })),
    listDirectory: (path) => fs.promises.readdir(path).catch(throwAppError),
    movePath,
    deleteFile: (path) => translateErrors(() => fs.rmSync(path, { force: true })),
    deleteDirectory: (path) => deleteRecursively(path).catch(throwAppError),
    copyFromUri: (uri, destinationPath) =>
      fs.promises.copyFile(fileURLToPath(uri), destinationPath).catch(throwAppError),
    getFileUri: (path) => pathToFileURL(path).href,
    getAvailableBytes(path) {
      const { bavail, bsize } = translateErrors(() => fs.statfsSync(path));
      return bavail * bsize;
    },
  };
}
