import { AppError } from '../../src/types/errors';
import type { FileHandle, FileSystem } from '../../src/types/fileSystem';
import { getParentPath } from '../../src/utils/paths';
import { assertOffset } from '../phoneLimits';

export interface MemoryFile {
  /** May be longer than `size`, so that appending takes amortized constant time. */
  buffer: Uint8Array;
  size: number;
  writeCount: number;
}

/** Maps each absolute path to its file, or to `directory`. */
export type MemoryEntries = Map<string, MemoryFile | 'directory'>;

const CAPACITY_BYTES = 4e9;
const DIRECTORIES = { data: '/data', exports: '/exports', temporary: '/temporary' };

function createHandle(file: MemoryFile, mode: 'read' | 'write', onChange: () => void): FileHandle {
  let isOpen = true;
  function assertOpen(): void {
    if (!isOpen) {
      throw new AppError('ioError', 'The file handle is closed');
    }
  }
  return {
    readBytes(offset, length) {
      assertOpen();
      assertOffset(offset);
      return file.buffer.slice(offset, Math.min(offset + length, file.size));
    },
    writeBytes(offset, bytes) {
      assertOpen();
      assertOffset(offset);
      if (mode === 'read') {
        throw new AppError('ioError', 'The file handle has mode "read"');
      }
      const endOffset = offset + bytes.length;
      if (endOffset > file.buffer.length) {
        const buffer = new Uint8Array(Math.max(endOffset, Math.ceil(file.buffer.length * 1.5)));
        buffer.set(file.buffer);
        file.buffer = buffer;
      }
      file.buffer.set(bytes, offset);
      file.size = Math.max(file.size, endOffset);
      file.writeCount += 1;
      onChange();
    },
    getSize() {
      assertOpen();
      return file.size;
    },
    close: () => void (isOpen = false),
  };
}

/** A file system over `entries` that calls `onChange` after every modification. */
export function createMemoryFileSystem(entries: MemoryEntries, onChange: () => void): FileSystem {
  const objectUrls = new Map<string, string>();

  function getEntry(path: string): MemoryFile | 'directory' {
    const entry = path === '' ? 'directory' : entries.get(path);
    if (!entry) {
      throw new AppError('fileNotFound', `path does not exist: ${path}`);
    }
    return entry;
  }

  function assertNotDirectory(path: string): void {
    if (entries.get(path) === 'directory') {
      throw new AppError('ioError', `path is a directory: ${path}`);
    }
  }

  function getFile(path: string): MemoryFile {
    assertNotDirectory(path);
    return getEntry(path) as MemoryFile;
  }

  function assertDirectory(path: string): void {
    if (getEntry(path) !== 'directory') {
      throw new AppError('ioError', `path is not a directory: ${path}`);
    }
  }

  function setEntry(path: string, entry: MemoryFile | 'directory'): void {
    assertDirectory(getParentPath(path));
    assertNotDirectory(path);
    entries.set(path, entry);
    onChange();
  }

  function listDescendants(path: string): string[] {
    return entries.get(path) === 'directory'
      ? [...entries.keys()].filter((candidate) => candidate.startsWith(`${path}/`))
      : [];
  }

  function deleteTree(path: string): void {
    for (const deletedPath of [path, ...listDescendants(path)]) {
      entries.delete(deletedPath);
      URL.revokeObjectURL(objectUrls.get(deletedPath) ?? '');
      objectUrls.delete(deletedPath);
    }
    onChange();
  }

  function createDirectory(path: string): void {
    if (path !== '' && !entries.has(path)) {
      createDirectory(getParentPath(path));
      setEntry(path, 'directory');
    }
    assertDirectory(path);
  }

  Object.values(DIRECTORIES).forEach(createDirectory);
  return {
    directories: DIRECTORIES,
    createDirectory,
    openFile(path, mode) {
      if (mode === 'write' && !entries.has(path)) {
        setEntry(path, { buffer: new Uint8Array(), size: 0, writeCount: 0 });
      }
      return createHandle(getFile(path), mode, onChange);
    },
    getInfo(path) {
      const entry = entries.get(path);
      if (entry === 'directory') {
        return { isDirectory: true, size: 0 };
      }
      return entry ? { isDirectory: false, size: entry.size } : null;
    },
    async listDirectory(path) {
      assertDirectory(path);
      return listDescendants(path)
        .filter((descendant) => getParentPath(descendant) === path)
        .map((child) => child.slice(path.length + 1));
    },
    movePath(sourcePath, destinationPath) {
      setEntry(destinationPath, getEntry(sourcePath));
      for (const descendant of listDescendants(sourcePath)) {
        entries.set(destinationPath + descendant.slice(sourcePath.length), getEntry(descendant));
      }
      deleteTree(sourcePath);
    },
    deleteFile(path) {
      assertNotDirectory(path);
      deleteTree(path);
    },
    deleteDirectory: async (path) => deleteTree(path),
    async copyFromUri(uri, destinationPath) {
      const response = await fetch(uri).catch((cause: unknown) => {
        throw new AppError('fileNotFound', `uri cannot be read: ${uri}`, { cause });
      });
      const buffer = new Uint8Array(await response.arrayBuffer());
      setEntry(destinationPath, { buffer, size: buffer.length, writeCount: 0 });
    },
    getFileUri(path) {
      const { buffer, size } = getFile(path);
      const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([buffer.slice(0, size)]));
      objectUrls.set(path, url);
      return url;
    },
    getAvailableBytes: () =>
      [...entries.values()].reduce(
        (availableBytes, entry) => availableBytes - (entry === 'directory' ? 0 : entry.size),
        CAPACITY_BYTES,
      ),
  };
}
