import type { FileSystem } from '../types/fileSystem';

/**
 * A small file that names the item in progress. It persists across a process kill, like a database
 * row, and is much faster to write.
 */
export interface ItemMarker {
  /** Null means that no item is in progress. */
  setItemId(itemId: number | null): void;
  close(): void;
}

const MARKER_BYTES = Float64Array.BYTES_PER_ELEMENT;

export function openItemMarker(fileSystem: FileSystem, path: string): ItemMarker {
  const handle = fileSystem.openFile(path, 'write');
  const values = new Float64Array(1);
  const bytes = new Uint8Array(values.buffer);
  return {
    setItemId(itemId) {
      values[0] = itemId ?? 0;
      handle.writeBytes(0, bytes);
    },
    close: () => handle.close(),
  };
}

/** Returns the item that was in progress when the process ended, if any. */
export function readItemMarker(fileSystem: FileSystem, path: string): number | null {
  if (fileSystem.getInfo(path)?.size !== MARKER_BYTES) {
    return null;
  }
  const handle = fileSystem.openFile(path, 'read');
  try {
    return new Float64Array(Uint8Array.from(handle.readBytes(0, MARKER_BYTES)).buffer)[0] || null;
  } finally {
    handle.close();
  }
}
