import { guessCollectionKind, salvageTitle } from '../../olm/entries/damagedRecords';
import { parseRecordSummary } from '../../olm/parseRecord';
import { decodeXmlBytes } from '../../olm/xml/decodeXmlBytes';
import { MAX_RECORD_BYTES } from '../../olm/xml/limits';
import { parseXml } from '../../olm/xml/parseXml';
import { RECORD_ELEMENT_NAMES } from '../../olm/xml/recordElements';
import { RecordSplitter, type SplitRecord } from '../../olm/xml/recordSplitter';
import type { XmlElement } from '../../olm/xml/xmlElement';
import type { ByteCodecs } from '../../types/byteCodecs';
import { AppError, getErrorCode, type ErrorCode } from '../../types/errors';
import type { ByteRange } from '../../types/fileSystem';
import type { RecordKind } from '../../types/model';
import type { AttachmentResolver } from '../../types/recordParts';
import type { ItemRecord } from '../../types/records';
import type { Task } from '../../types/task';
import type { ZipEntry } from '../../types/zipEntry';
import type { EntryStore, StoredEntry } from './entryStore';
import { getItemFields, getRecordAttachments, getUnreadableItemFields } from './itemFields';
import type { ItemWriter } from './itemWriter';
import type { PayloadResolver } from './payloadResolver';

const SPLIT_CHUNK_LENGTH = 64 * 1024;

/** Parsing is synchronous and storing a payload is not, so payloads are resolved afterwards. */
const deferAttachment: AttachmentResolver = () => ({ type: 'missing' });

export interface ScanDependencies {
  codecs: ByteCodecs;
  entryStore: EntryStore;
  payloads: PayloadResolver;
  items: ItemWriter;
  task: Task;
  /** Receives the number of bytes that were just split into records. */
  onSplit(byteCount: number): void;
}

/** Returns the record in `root`, or null when `root` is a message entry with several or none. */
function findOnlyRecord(kind: RecordKind, root: XmlElement): XmlElement | null {
  const recordName = RECORD_ELEMENT_NAMES[kind];
  if (root.name === recordName) {
    return root;
  }
  if (root.name !== `${recordName}s`) {
    throw new AppError('malformedRecord', `The root element is not ${recordName}s`);
  }
  return root.children.length === 1 ? root.children[0]! : null;
}

/** Turns one XML entry into items. An unreadable record becomes an item with an error code. */
export class RecordScanner {
  constructor(
    private readonly dependencies: ScanDependencies,
    private readonly entry: ZipEntry,
    private readonly stored: StoredEntry,
  ) {}

  /** A message entry normally holds one mail, which needs no splitting. */
  async scanMessage(): Promise<void> {
    const { range } = this.stored;
    const isWithinLimit = range.length <= MAX_RECORD_BYTES;
    const bytes = isWithinLimit ? this.dependencies.entryStore.readEntry(this.stored) : null;
    if (!(await this.scanRecord('mail', range, bytes))) {
      await this.scanCollection();
    }
  }

  /** Returns false when the entry is no part of an Outlook archive. */
  async scanCollection(): Promise<boolean> {
    const { entryStore, onSplit } = this.dependencies;
    const splitter = new RecordSplitter();
    let errorCode: ErrorCode = 'malformedRecord';
    try {
      for (const chunk of entryStore.readChunks(this.stored.range, SPLIT_CHUNK_LENGTH)) {
        await this.scanSplitRecords(splitter, splitter.push(chunk));
        onSplit(chunk.length);
      }
      await this.scanSplitRecords(splitter, splitter.finish());
    } catch (error) {
      errorCode = getErrorCode(error);
      if (errorCode !== 'unsupportedEncoding') {
        throw error;
      }
    }
    if (splitter.kind !== null || splitter.rootName === 'categories') {
      return true;
    }
    const expectedKind = guessCollectionKind(this.entry.name);
    if (expectedKind !== null) {
      this.addUnreadableRecord(expectedKind, this.stored.range, errorCode, '');
    }
    return expectedKind !== null;
  }

  private async scanSplitRecords(splitter: RecordSplitter, records: SplitRecord[]): Promise<void> {
    for (const { offset, length, bytes } of records) {
      await this.scanRecord(
        splitter.kind!,
        { offset: this.stored.range.offset + offset, length },
        bytes,
      );
      await this.dependencies.task.yieldIfDue();
    }
    await this.dependencies.task.yieldIfDue();
  }

  /** `bytes` is null for an oversized record. Returns false when they hold several records or none. */
  private async scanRecord(
    kind: RecordKind,
    range: ByteRange,
    bytes: Uint8Array | null,
  ): Promise<boolean> {
    if (bytes === null) {
      this.addUnreadableRecord(kind, range, 'recordSizeLimit', '');
      return true;
    }
    let xml = '';
    let record: ItemRecord;
    try {
      xml = decodeXmlBytes(bytes, this.dependencies.codecs);
      const element = findOnlyRecord(kind, parseXml(xml));
      if (element === null) {
        return false;
      }
      const options = { resolveAttachment: deferAttachment, fallbackDate: this.entry.modifiedAt };
      record = parseRecordSummary(kind, element, options);
    } catch (error) {
      const errorCode = error instanceof AppError ? error.code : 'malformedRecord';
      this.addUnreadableRecord(kind, range, errorCode, salvageTitle(xml));
      return true;
    }
    for (const attachment of getRecordAttachments(record)) {
      if (attachment.entryName !== '') {
        const { payloads } = this.dependencies;
        attachment.content = await payloads.resolvePayload(attachment.entryName, this.entry);
      }
    }
    this.dependencies.items.addRecord({
      kind,
      entryName: this.entry.name,
      range,
      record,
      fields: getItemFields(record),
      errorCode: this.stored.condition === 'damaged' ? 'checksumMismatch' : null,
    });
    return true;
  }

  private addUnreadableRecord(
    kind: RecordKind,
    range: ByteRange,
    errorCode: ErrorCode,
    title: string,
  ): void {
    const { condition, range: entryRange } = this.stored;
    // What a truncation cut off is reported for the archive as a whole, which is incomplete.
    if (
      condition === 'truncated' &&
      range.offset + range.length === entryRange.offset + entryRange.length
    ) {
      return;
    }
    this.dependencies.items.addRecord({
      kind,
      entryName: this.entry.name,
      range,
      record: null,
      fields: getUnreadableItemFields(title),
      errorCode,
    });
  }
}
