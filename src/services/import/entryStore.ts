import { decodeEntry, type EntryCondition } from '../../olm/zip/entryData';
import { findDataOffset } from '../../olm/zip/localHeaders';
import type { ZipSource } from '../../olm/zip/zipStructure';
import type { ByteRange, FileHandle } from '../../types/fileSystem';
import type { Task } from '../../types/task';
import type { ZipEntry } from '../../types/zipEntry';
import { readRange, readRangeChunks } from '../archives/archiveFile';

/** The decoded data of one entry in the archive file. */
export interface StoredEntry {
  range: ByteRange;
  condition: EntryCondition;
  /** The data, when it came as one chunk and so needs no second read. */
  bytes: Uint8Array | null;
}

/**
 * Checks entries and puts their data into the archive file. Without `extractedFile`, the source is
 * the archive file, so its entries must be uncompressed and nothing is written.
 */
export class EntryStore {
  private extractedLength = 0;
  private readonly archiveFile: Pick<FileHandle, 'readBytes'>;

  constructor(
    private readonly source: ZipSource,
    private readonly extractedFile: FileHandle | null,
    private readonly task: Task,
  ) {
    this.archiveFile = extractedFile ?? source.file;
  }

  /** `onChunk` receives the length of each decoded chunk. */
  async storeEntry(entry: ZipEntry, onChunk: (byteCount: number) => void): Promise<StoredEntry> {
    const dataOffset = findDataOffset(this.source, entry.headerOffset);
    if (dataOffset === null) {
      return { range: { offset: 0, length: 0 }, condition: 'damaged', bytes: null };
    }
    const range = { offset: this.extractedFile ? this.extractedLength : dataOffset, length: 0 };
    const chunks = decodeEntry(this.source, entry, dataOffset);
    let bytes: Uint8Array | null = null;
    for (let next = chunks.next(); ; next = chunks.next()) {
      if (next.done) {
        this.extractedLength += range.length;
        return { range, condition: next.value, bytes };
      }
      this.extractedFile?.writeBytes(range.offset + range.length, next.value);
      bytes = range.length === 0 ? next.value : null;
      range.length += next.value.length;
      onChunk(next.value.length);
      await this.task.yieldIfDue();
    }
  }

  readEntry(entry: StoredEntry): Uint8Array {
    return entry.bytes ?? this.readRange(entry.range);
  }

  readRange(range: ByteRange): Uint8Array {
    return readRange(this.archiveFile, range);
  }

  readChunks(range: ByteRange, chunkLength: number): Iterable<Uint8Array> {
    return readRangeChunks(this.archiveFile, range, chunkLength);
  }
}
