import type { ByteRange } from '../../types/fileSystem';
import type { RecordKind } from '../../types/model';
import { concatenateBytes, toBinaryString } from '../../utils/bytes';
import { assertUtf8Document } from './decodeXmlBytes';
import { MAX_RECORD_BYTES } from './limits';
import { findRecordKind, RECORD_ELEMENT_NAMES } from './recordElements';

/** Every token is shorter than this, so an unmatched tail of this length awaits the next chunk. */
const MAX_TOKEN_LENGTH = 256;

const SECTION_TERMINATORS: Record<string, string> = {
  '<!--': '-->',
  '<![CDATA[': ']]>',
  '<?': '?>',
};

/** Hermes skips ahead to the first character only when it is outside the alternatives. */
function createTokenPattern(...tagPatterns: string[]): RegExp {
  return new RegExp(`<(?:${['!--', '!\\[CDATA\\[', '\\?', ...tagPatterns].join('|')})`, 'g');
}

/** `offset` is relative to the start of the file. */
export interface SplitRecord extends ByteRange {
  /** The record's XML; null when it is longer than `MAX_RECORD_BYTES`. */
  bytes: Uint8Array | null;
}

/**
 * Cuts a collection file, pushed in chunks of any size, into its records. It does not parse them:
 * a record without an end tag ends where the next one starts, and fails later in `parseXml`.
 */
export class RecordSplitter {
  /** Null until the root's start tag has been scanned, which `finish` guarantees if one exists. */
  rootName: string | null = null;
  /** Null while the root is unknown, and for a root that holds no records. */
  kind: RecordKind | null = null;

  private tokenPattern = createTokenPattern('([A-Za-z][\\w:.-]{0,99})[\\s/>]');
  private sectionTerminator: string | null = null;
  /** The bytes that are not scanned yet, as a binary string, and the offset of the first. */
  private pendingText = '';
  private pendingOffset = 0;
  private recordOffset: number | null = null;
  /** The chunks that can still be part of a record, and the offset of the first. */
  private readonly chunks: Uint8Array[] = [];
  private chunksOffset = 0;

  /** Returns the records that are now complete. `chunk` is retained, so do not overwrite it. */
  push(chunk: Uint8Array): SplitRecord[] {
    this.chunks.push(chunk);
    this.pendingText += toBinaryString(chunk);
    return this.pendingText.length > MAX_TOKEN_LENGTH ? this.scanPendingText() : [];
  }

  /** Returns the remaining records, including one that the end of the file cuts short. */
  finish(): SplitRecord[] {
    const records = this.scanPendingText();
    this.closeRecord(this.pendingOffset + this.pendingText.length, records);
    return records;
  }

  private scanPendingText(): SplitRecord[] {
    const text = this.pendingText;
    if (this.pendingOffset === 0) {
      assertUtf8Document(text);
    }
    const records: SplitRecord[] = [];
    let position = 0;
    for (let end; (end = this.scanToken(position, records)) !== null;) {
      position = end;
    }
    position = Math.max(position, text.length - MAX_TOKEN_LENGTH);
    this.pendingText = text.slice(position);
    this.pendingOffset += position;
    const isRecordRetained =
      this.recordOffset !== null && this.pendingOffset - this.recordOffset <= MAX_RECORD_BYTES;
    this.releaseChunksBefore(isRecordRetained ? this.recordOffset! : this.pendingOffset);
    return records;
  }

  /** Handles the next token and returns the index after it, or null when there is none. */
  private scanToken(position: number, records: SplitRecord[]): number | null {
    if (this.sectionTerminator !== null) {
      const index = this.pendingText.indexOf(this.sectionTerminator, position);
      if (index < 0) {
        return null;
      }
      const end = index + this.sectionTerminator.length;
      this.sectionTerminator = null;
      return end;
    }
    this.tokenPattern.lastIndex = position;
    const match = this.tokenPattern.exec(this.pendingText);
    if (match === null) {
      return null;
    }
    const [token, rootName] = match;
    const tokenOffset = this.pendingOffset + match.index;
    if (token in SECTION_TERMINATORS) {
      this.sectionTerminator = SECTION_TERMINATORS[token]!;
    } else if (rootName !== undefined) {
      this.setRoot(rootName);
    } else if (token.startsWith('</')) {
      this.closeRecord(tokenOffset + token.length, records);
    } else {
      this.closeRecord(tokenOffset, records);
      this.recordOffset = tokenOffset;
    }
    return match.index + token.length;
  }

  private setRoot(rootName: string): void {
    this.rootName = rootName;
    this.kind = findRecordKind(rootName);
    const name = this.kind && RECORD_ELEMENT_NAMES[this.kind];
    const recordTags = name ? [`${name}[\\s/>]`, `/${name}\\s{0,200}>`] : [];
    this.tokenPattern = createTokenPattern(...recordTags);
  }

  private closeRecord(endOffset: number, records: SplitRecord[]): void {
    if (this.recordOffset === null) {
      return;
    }
    const offset = this.recordOffset;
    const length = endOffset - offset;
    const bytes = length > MAX_RECORD_BYTES ? null : this.readRetainedBytes(offset, endOffset);
    records.push({ offset, length, bytes });
    this.recordOffset = null;
  }

  private readRetainedBytes(startOffset: number, endOffset: number): Uint8Array {
    this.releaseChunksBefore(startOffset);
    const slices: Uint8Array[] = [];
    for (let index = 0, offset = this.chunksOffset; offset < endOffset; index++) {
      const chunk = this.chunks[index]!;
      slices.push(chunk.subarray(Math.max(startOffset - offset, 0), endOffset - offset));
      offset += chunk.length;
    }
    return concatenateBytes(slices);
  }

  private releaseChunksBefore(offset: number): void {
    let releasedCount = 0;
    for (const chunk of this.chunks) {
      if (this.chunksOffset + chunk.length > offset) {
        break;
      }
      this.chunksOffset += chunk.length;
      releasedCount++;
    }
    this.chunks.splice(0, releasedCount);
  }
}
