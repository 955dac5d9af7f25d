// The native half of expo-file-system over Node, with the behaviour and messages of its iOS source.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const FOUNDATION_MESSAGES = {
  ENOENT: (name) => `The file “${name}” doesn’t exist.`,
  EACCES: (name) => `You don’t have permission to save the file “${name}”.`,
  ENOSPC: (name) => `You can’t save the file “${name}” because the volume “Data” is out of space.`,
};

function callFoundation(operation) {
  try {
    return operation();
  } catch (error) {
    const name = path.basename(error.path ?? '');
    const message =
      FOUNDATION_MESSAGES[error.code]?.(name) ?? 'The operation couldn’t be completed.';
    throw new Error(message);
  }
}

/** Records what would end the process on a device, which no `catch` could hide. */
export const nativeCrashes = [];

function crash(reason) {
  nativeCrashes.push(reason);
  throw new Error(reason);
}

const getStats = (filePath) => (fs.existsSync(filePath) ? fs.statSync(filePath) : null);

class NativeHandle {
  position = 0;
  isClosed = false;

  constructor(filePath, mode) {
    this.descriptor = callFoundation(() => fs.openSync(filePath, mode === 'r' ? 'r' : 'r+'));
  }

  set offset(value) {
    if (this.isClosed || !(value >= 0)) {
      crash(`seek to ${value} with isClosed=${this.isClosed}`);
    }
    this.position = value;
  }

  get size() {
    return this.isClosed ? null : fs.fstatSync(this.descriptor).size;
  }

  readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = callFoundation(() =>
      fs.readSync(this.descriptor, bytes, 0, length, this.position),
    );
    this.position += count;
    return bytes.slice(0, count);
  }

  writeBytes(bytes) {
    this.position += callFoundation(() =>
      fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.position),
    );
  }

  close() {
    if (!this.isClosed) {
      fs.closeSync(this.descriptor);
    }
    this.isClosed = true;
  }
}

class NativePath {
  constructor(uri) {
    this.path = path.resolve(fileURLToPath(uri));
  }

  validatePath() {}

  delete() {
    callFoundation(() => fs.rmSync(this.path, { recursive: true }));
  }

  /** Like Expo, it removes an overwritten destination before it looks at the source. */
  prepareDestination(destination, options) {
    const isContainer =
      destination instanceof NativeDirectory && (destination.exists || this instanceof NativeFile);
    const target = isContainer
      ? path.join(destination.path, path.basename(this.path))
      : destination.path;
    if (options?.overwrite) {
      fs.rmSync(target, { recursive: true, force: true });
    }
    if (fs.existsSync(target)) {
      throw new Error('An item with the same name already exists.');
    }
    return target;
  }

  moveSync(destination, options) {
    const target = this.prepareDestination(destination, options);
    callFoundation(() => fs.renameSync(this.path, target));
    this.path = target;
  }

  async copy(destination, options) {
    const target = this.prepareDestination(destination, options);
    callFoundation(() => fs.cpSync(this.path, target, { recursive: true }));
  }
}

class NativeFile extends NativePath {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return getStats(this.path)?.isFile() ?? false;
  }

  get size() {
    return getStats(this.path)?.size ?? null;
  }

  /** Expo ignores the result of `createFile`, so a missing parent raises no error here. */
  create() {
    if (this.exists) {
      throw new Error('The file already exists');
    }
    if (fs.existsSync(path.dirname(this.path)) && !fs.existsSync(this.path)) {
      fs.writeFileSync(this.path, '');
    }
  }

  open(mode) {
    return new NativeHandle(this.path, mode);
  }
}

class NativeDirectory extends NativePath {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  get exists() {
    return getStats(this.path)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error('The directory already exists');
    }
    if (!this.exists) {
      callFoundation(() => fs.mkdirSync(this.path, { recursive: intermediates }));
    }
  }

  createDirectory(name) {
    const directory = new NativeDirectory(pathToFileURL(path.join(this.path, name)).href);
    directory.create();
    return directory;
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(path.join(this.path, entry.name)).href,
    }));
  }
}

export const nativeFileSystem = {
  FileSystemFile: NativeFile,
  FileSystemDirectory: NativeDirectory,
  documentDirectory: '',
  cacheDirectory: '',
  availableDiskSpace: 64e9,
  pickDirectoryAsync: jest.fn(),
};

export const legacyFileSystem = {
  readDirectoryAsync: async (uri) => callFoundation(() => fs.readdirSync(fileURLToPath(uri))),
  async deleteAsync(uri) {
    if (!fs.existsSync(fileURLToPath(uri))) {
      throw new Error(`File '${uri}/..' is not writable`);
    }
    fs.rmSync(fileURLToPath(uri), { recursive: true });
  },
};
