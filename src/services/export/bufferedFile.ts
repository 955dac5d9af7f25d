import type { OutputFile } from '../../types/exporter';
import type { FileHandle } from '../../types/fileSystem';

export const WRITE_BUFFER_BYTES = 256 * 1024;

/** The most UTF-8 bytes that one UTF-16 code unit needs. */
const MAX_BYTES_PER_CODE_UNIT = 3;

const encoder = new TextEncoder();

/** Collects small writes, because each call into the file system has a fixed cost. */
export class BufferedFile implements OutputFile {
  private bufferedLength = 0;

  constructor(
    readonly handle: FileHandle,
    readonly buffer: Uint8Array,
    private flushedLength: number,
    private readonly onCommit: () => void,
  ) {}

  getLength(): number {
    return this.flushedLength + this.bufferedLength;
  }

  writeBytes(bytes: Uint8Array): void {
    if (this.reserveBytes(bytes.length)) {
      this.buffer.set(bytes, this.bufferedLength);
      this.bufferedLength += bytes.length;
    } else {
      this.writeUnbuffered(bytes);
    }
  }

  writeText(text: string): void {
    if (this.reserveBytes(text.length * MAX_BYTES_PER_CODE_UNIT)) {
      const freeSpace = this.buffer.subarray(this.bufferedLength);
      this.bufferedLength += encoder.encodeInto(text, freeSpace).written;
    } else {
      this.writeUnbuffered(encoder.encode(text));
    }
  }

  flush(): void {
    if (this.bufferedLength > 0) {
      this.writeUnbuffered(this.buffer.subarray(0, this.bufferedLength));
      this.bufferedLength = 0;
    }
  }

  commit(): void {
    this.flush();
    this.onCommit();
  }

  /** Flushes when `length` bytes do not fit. Returns false when they exceed the whole buffer. */
  private reserveBytes(length: number): boolean {
    if (this.bufferedLength + length > this.buffer.length) {
      this.flush();
    }
    return length <= this.buffer.length;
  }

  private writeUnbuffered(bytes: Uint8Array): void {
    this.handle.writeBytes(this.flushedLength, bytes);
    this.flushedLength += bytes.length;
  }
}
