import { AppError } from '../../types/errors';
import type { OutputDirectory, OutputFile } from '../../types/exporter';
import type { FileSystem } from '../../types/fileSystem';
import type { OutputState } from '../../types/job';
import type { Task } from '../../types/task';
import { getParentPath } from '../../utils/paths';
import { BufferedFile, WRITE_BUFFER_BYTES } from './bufferedFile';
import { copyBytes } from './copyBytes';

/** Bounds the cache of created directories; attachments create one per item. */
const MAX_CACHED_DIRECTORIES = 256;

const UNSAFE_SEGMENT_PATTERN = /^\.{0,2}$|\//;

interface StagedFile {
  file: BufferedFile;
  relativePath: string;
  stagingNumber: number;
  /** The length on disk at the resume, which includes bytes written after the checkpoint. */
  resumedSize: number;
}

/** Returns the directory that holds a job's unfinished files. */
export function getStagingDirectory(outputDirectory: string): string {
  return `${outputDirectory}/.incomplete`;
}

/** Returns the path of the file that names the job's item in progress. */
export function getItemMarkerPath(outputDirectory: string): string {
  return `${getStagingDirectory(outputDirectory)}/current-item`;
}

/** Writes each file under a number in the staging directory, and moves it when it is committed. */
export class StagedOutput implements OutputDirectory {
  private readonly openFiles = new Map<string, StagedFile>();
  /** Committed files that still have bytes of an earlier run past their end. */
  private readonly oversizedFiles: StagedFile[] = [];
  private readonly freeBuffers: Uint8Array[] = [];
  private readonly createdDirectories = new Set<string>();
  private readonly stagingDirectory: string;
  private nextStagingNumber = 0;
  private fileCount = 0;
  private outputBytes = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly outputDirectory: string,
  ) {
    this.stagingDirectory = getStagingDirectory(outputDirectory);
  }

  /** Prepares the staging directory and continues the files that were open in `state`. */
  async open(state?: OutputState): Promise<void> {
    const { fileSystem, stagingDirectory } = this;
    fileSystem.createDirectory(stagingDirectory);
    const openFiles = state?.openFiles ?? [];
    for (const name of await fileSystem.listDirectory(stagingDirectory)) {
      if (!openFiles.some(({ stagingNumber }) => String(stagingNumber) === name)) {
        fileSystem.deleteFile(`${stagingDirectory}/${name}`);
      }
    }
    for (const { relativePath, stagingNumber, length } of openFiles) {
      const resumedSize = this.restoreStagingFile(relativePath, stagingNumber, length);
      this.openStagedFile(relativePath, stagingNumber, length).resumedSize = resumedSize;
      this.nextStagingNumber = Math.max(this.nextStagingNumber, stagingNumber + 1);
    }
    this.fileCount = state?.fileCount ?? 0;
    this.outputBytes = state?.outputBytes ?? 0;
  }

  openFile(segments: readonly string[]): OutputFile {
    if (segments.some((segment) => UNSAFE_SEGMENT_PATTERN.test(segment))) {
      throw new AppError('unexpected', `segments ${JSON.stringify(segments)} is not a safe path`);
    }
    const relativePath = segments.join('/');
    const staged =
      this.openFiles.get(relativePath) ??
      this.openStagedFile(relativePath, this.nextStagingNumber++, 0);
    return staged.file;
  }

  /** Writes everything that is pending, and returns the state that `open` continues from. */
  async flush(task: Task): Promise<OutputState> {
    for (const staged of this.oversizedFiles.splice(0)) {
      await this.publishTruncatedCopy(staged, task);
    }
    const openFiles = [...this.openFiles.values()].map(({ file, relativePath, stagingNumber }) => {
      file.flush();
      return { relativePath, stagingNumber, length: file.getLength() };
    });
    return { openFiles, fileCount: this.fileCount, outputBytes: this.outputBytes };
  }

  /** Releases the open files and leaves them in the staging directory. */
  close(): void {
    for (const [relativePath, { file }] of this.openFiles) {
      this.openFiles.delete(relativePath);
      file.handle.close();
    }
  }

  private getStagingPath(stagingNumber: number): string {
    return `${this.stagingDirectory}/${stagingNumber}`;
  }

  /** Moves back a file that was committed after the checkpoint. Returns its length on disk. */
  private restoreStagingFile(relativePath: string, stagingNumber: number, length: number): number {
    const stagingPath = this.getStagingPath(stagingNumber);
    const finalPath = `${this.outputDirectory}/${relativePath}`;
    if (!this.fileSystem.getInfo(stagingPath) && this.fileSystem.getInfo(finalPath)) {
      this.fileSystem.movePath(finalPath, stagingPath);
    }
    const size = this.fileSystem.getInfo(stagingPath)?.size ?? 0;
    if (size < length) {
      throw new AppError('outputMissing', `${relativePath} has ${size} of ${length} bytes`);
    }
    return size;
  }

  private openStagedFile(relativePath: string, stagingNumber: number, length: number): StagedFile {
    const handle = this.fileSystem.openFile(this.getStagingPath(stagingNumber), 'write');
    const buffer = this.freeBuffers.pop() ?? new Uint8Array(WRITE_BUFFER_BYTES);
    const file = new BufferedFile(handle, buffer, length, () => this.commitFile(staged));
    const staged: StagedFile = { file, relativePath, stagingNumber, resumedSize: 0 };
    this.openFiles.set(relativePath, staged);
    return staged;
  }

  private commitFile(staged: StagedFile): void {
    const { file, relativePath, stagingNumber } = staged;
    this.openFiles.delete(relativePath);
    this.freeBuffers.push(file.buffer);
    file.handle.close();
    if (staged.resumedSize > file.getLength()) {
      this.oversizedFiles.push(staged);
    } else {
      this.publishFile(stagingNumber, relativePath, file.getLength());
    }
  }

  /** A file cannot be truncated. It is too long when the resumed run skipped more than the first. */
  private async publishTruncatedCopy(staged: StagedFile, task: Task): Promise<void> {
    const sourcePath = this.getStagingPath(staged.stagingNumber);
    const length = staged.file.getLength();
    const copy = this.openFile(staged.relativePath.split('/'));
    await copyBytes(this.fileSystem, sourcePath, length, copy, task);
    copy.commit();
    this.fileSystem.deleteFile(sourcePath);
  }

  private publishFile(stagingNumber: number, relativePath: string, length: number): void {
    const finalPath = `${this.outputDirectory}/${relativePath}`;
    const parentPath = getParentPath(finalPath);
    if (!this.createdDirectories.has(parentPath)) {
      if (this.createdDirectories.size >= MAX_CACHED_DIRECTORIES) {
        this.createdDirectories.clear();
      }
      this.fileSystem.createDirectory(parentPath);
      this.createdDirectories.add(parentPath);
    }
    this.fileSystem.movePath(this.getStagingPath(stagingNumber), finalPath);
    this.fileCount++;
    this.outputBytes += length;
  }
}
