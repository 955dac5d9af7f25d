export interface ByteRange {
  offset: number;
  length: number;
}

/** A random-access file. It cannot be truncated. */
export interface FileHandle {
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  writeBytes(offset: number, bytes: Uint8Array): void;
  getSize(): number;
  close(): void;
}

export interface PathInfo {
  isDirectory: boolean;
  /** The length in bytes; 0 for a directory. */
  size: number;
}

export interface AppDirectories {
  /** Archives and the database. Hidden from the user. */
  data: string;
  /** The default parent of export output. Visible in Files. */
  exports: string;
  /** Share, drag and print files. Emptied at launch. */
  temporary: string;
}

/**
 * Paths are absolute, separated by `/` and not percent-encoded. Every failure is an `AppError` with
 * the code `accessDenied`, `diskFull`, `fileNotFound` or `ioError`.
 */
export interface FileSystem {
  readonly directories: AppDirectories;
  /** `write` creates a missing file in an existing directory, keeps existing bytes and can read. */
  openFile(path: string, mode: 'read' | 'write'): FileHandle;
  /** Returns null when `path` does not exist. */
  getInfo(path: string): PathInfo | null;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): void;
  /** Returns the names of the direct children, in no particular order. */
  listDirectory(path: string): Promise<string[]>;
  /** Moves a file or directory, replacing a file at `destinationPath`. */
  movePath(sourcePath: string, destinationPath: string): void;
  /** A missing file is not an error. */
  deleteFile(path: string): void;
  /** Deletes recursively, off the JS thread. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  /** Copies a file that has no path, such as an Android `content://` URI, off the JS thread. */
  copyFromUri(uri: string, destinationPath: string): Promise<void>;
  /** Returns a URI that an image view can load. */
  getFileUri(path: string): string;
  /** Returns the free bytes on the volume that holds `path`. */
  getAvailableBytes(path: string): number;
}
