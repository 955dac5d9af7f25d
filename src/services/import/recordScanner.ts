import {
  inferCollectionKind,
  readStatedRecordCount,
  recoverTitle,
} from '../../olm/entries/damagedRecords';
import { parseRecordSummary } from '../../olm/parseRecord';
import { findRepeatedBody } from '../../olm/repeatedBody';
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
import {
  getItemFields,
  getRecordAttachments,
  getUnreadableItemFields,
  type ItemFields,
} from './itemFields';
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
  private splitCount = 0;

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
    await this.dependencies.task.yieldIfDue();
    if (!(await this.scanRecord('mail', range, bytes))) {
      await this.scanCollection();
    }
  }

  /** Returns false when the entry is no part of an Outlook archive. */
  async scanCollection(): Promise<boolean> {
    const { entryStore, onSplit } = this.dependencies;
    const splitter = new RecordSplitter();
    let statedCount: number | undefined;
    try {
      for (const chunk of entryStore.readChunks(this.stored.range, SPLIT_CHUNK_LENGTH)) {
        statedCount ??= readStatedRecordCount(chunk);
        await this.scanSplitRecords(splitter, splitter.push(chunk));
        onSplit(chunk.length);
      }
      await this.scanSplitRecords(splitter, splitter.finish());
    } catch (error) {
      if (getErrorCode(error) !== 'unsupportedEncoding') {
        throw error;
      }
      return this.addUnreadableCollection(null, 'unsupportedEncoding');
    }
    if (splitter.kind === null) {
      return (
        splitter.rootName === 'categories' || this.addUnreadableCollection(null, 'malformedRecord')
      );
    }
    const lacksRecords =
      this.splitCount < (statedCount ?? 0) || this.stored.range.length < this.entry.size;
    if (lacksRecords && this.splitCount === 0) {
      this.addUnreadableCollection(splitter.kind, 'malformedRecord');
    } else if (lacksRecords) {
      this.dependencies.items.totals.hasLostRecords = true;
    }
    return true;
  }

  /** Adds one item that stands for the entry. Returns false when its kind cannot be told. */
  private addUnreadableCollection(rootKind: RecordKind | null, errorCode: ErrorCode): boolean {
    const kind = rootKind ?? inferCollectionKind(this.entry.name);
    if (kind !== null) {
      this.addUnreadableRecord(kind, this.stored.range, errorCode, '');
    }
    return kind !== null;
  }

  private async scanSplitRecords(splitter: RecordSplitter, records: SplitRecord[]): Promise<void> {
    this.splitCount += records.length;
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
    let fields: ItemFields;
    let repeatedBodyRange: ByteRange | null;
    try {
      xml = decodeXmlBytes(bytes, this.dependencies.codecs);
      const element = findOnlyRecord(kind, parseXml(xml));
      if (element === null) {
        return false;
      }
      const options = { resolveAttachment: deferAttachment, fallbackDate: this.entry.modifiedAt };
      record = parseRecordSummary(kind, element, options);
      fields = getItemFields(record);
      repeatedBodyRange = findRepeatedBody(bytes, xml, element);
    } catch (error) {
      const errorCode = error instanceof AppError ? error.code : 'malformedRecord';
      this.addUnreadableRecord(kind, range, errorCode, recoverTitle(xml));
      return true;
    }
    await this.resolveAttachments(record);
    this.dependencies.items.addRecord({
      kind,
      entryName: this.entry.name,
      range,
      repeatedBodyRange,
      record,
      fields,
      errorCode: this.stored.condition === 'damaged' ? 'checksumMismatch' : null,
    });
    return true;
  }

  private async resolveAttachments(record: ItemRecord): Promise<void> {
    const { payloads, task } = this.dependencies;
    for (const attachment of getRecordAttachments(record)) {
      if (attachment.entryName !== '') {
        attachment.content = await payloads.resolvePayload(attachment.entryName, this.entry);
        await task.yieldIfDue();
      }
    }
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
      repeatedBodyRange: null,
      record: null,
      fields: getUnreadableItemFields(title),
      errorCode,
    });
  }
}
