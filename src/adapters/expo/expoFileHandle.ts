import { File, FileMode, type FileHandle as NativeHandle } from 'expo-file-system';
import { AppError } from '../../types/errors';
import type { FileHandle } from '../../types/fileSystem';
import { translateErrors } from '../nativeErrors';
import { convertPathToUri } from './fileUri';

/** A negative or non-finite number traps in Swift's integer conversion and ends the process. */
function assertByteCount(name: string, value: number): void {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new AppError('ioError', `${name} must be a non-negative integer, received ${value}`);
  }
}

function openNativeHandle(path: string, mode: 'read' | 'write'): NativeHandle {
  const file = new File(convertPathToUri(path));
  if (mode === 'read') {
    return file.open(FileMode.ReadOnly);
  }
  // iOS opens only an existing file.
  if (!file.exists) {
    file.create();
  }
  return file.open(FileMode.ReadWrite);
}

export function openExpoFile(path: string, mode: 'read' | 'write'): FileHandle {
  const handle = translateErrors(() => openNativeHandle(path, mode));
  let isClosed = false;

  function seek(offset: number): void {
    // Seeking a closed handle raises an Objective-C exception.
    if (isClosed) {
      throw new AppError('ioError', `The handle of ${path} is closed`);
    }
    assertByteCount('offset', offset);
    handle.offset = offset;
  }

  return {
    readBytes: (offset, length) =>
      translateErrors(() => {
        assertByteCount('length', length);
        seek(offset);
        return handle.readBytes(length);
      }),
    writeBytes: (offset, bytes) =>
      translateErrors(() => {
        seek(offset);
        handle.writeBytes(bytes);
      }),
    getSize() {
      const { size } = handle;
      if (size === null) {
        throw new AppError('ioError', `The size of ${path} is unavailable`);
      }
      return size;
    },
    close() {
      isClosed = true;
      translateErrors(() => handle.close());
    },
  };
}
