import { listItemAttachments } from '../../database/attachmentRepository';
import { parseLongRecord, parseRecord } from '../../olm/parseRecord';
import { removeRepeatedBody } from '../../olm/repeatedBody';
import { decodeXmlBytes } from '../../olm/xml/decodeXmlBytes';
import { TEXT_STEP_LENGTH } from '../../olm/xml/xmlElement';
import { AppError } from '../../types/errors';
import type { EventRecord } from '../../types/eventRecords';
import type { AttachmentReader } from '../../types/exporter';
import type { Attachment, Item } from '../../types/model';
import type { AttachmentContent, AttachmentResolver } from '../../types/recordParts';
import type { ArchiveItem, ItemRecord } from '../../types/records';
import type { Task } from '../../types/task';
import type { ServiceContext } from '../serviceContext';
import { readRange, readRangeChunks } from './archiveFile';
import { resolveStoragePath } from './archivePaths';
import { getArchive } from './archiveQueries';
import { SeriesReader } from './seriesReader';

/** A multiple of 57 bytes, so that every chunk encodes to whole base64 lines. */
const ATTACHMENT_CHUNK_LENGTH = 57 * 1024;

export interface ArchiveReader {
  /**
   * Rejects with the item's `errorCode` when it is unreadable. An item that only fails its CRC-32
   * is returned with a warning. The records of a series are shared, so do not change them.
   */
  readItem(item: Item): Promise<ArchiveItem>;
  readAttachment: AttachmentReader;
  close(): void;
}

function createAttachmentResolver(context: ServiceContext, item: Item): AttachmentResolver {
  let attachments: Attachment[] | undefined;
  return (_entryName, attachmentIndex) => {
    attachments ??= listItemAttachments(context.database, item.id);
    return attachments[attachmentIndex]?.content ?? { type: 'missing' };
  };
}

/** The only way from an archive's bytes to a record. It does not check the entitlement. */
export function openArchiveReader(
  context: ServiceContext,
  archiveId: number,
  task: Task,
): ArchiveReader {
  const { storagePath } = getArchive(context, archiveId);
  const file = context.fileSystem.openFile(resolveStoragePath(context, storagePath), 'read');

  async function parseItem(item: Item): Promise<ItemRecord> {
    const bytes = removeRepeatedBody(readRange(file, item.sourceRange), item.repeatedBodyRange);
    await task.yieldIfDue();
    const xml = decodeXmlBytes(bytes, context.codecs);
    await task.yieldIfDue();
    const options = {
      resolveAttachment: createAttachmentResolver(context, item),
      fallbackDate: item.dateUtc ?? 0,
    };
    const record =
      xml.length > TEXT_STEP_LENGTH
        ? await parseLongRecord(item.kind, xml, options, task)
        : parseRecord(item.kind, xml, options);
    if (item.errorCode === 'checksumMismatch') {
      record.warnings.push({ code: 'checksumMismatch', detail: '' });
    }
    return record;
  }

  const seriesReader = new SeriesReader(
    context.database,
    (item) => parseItem(item) as Promise<EventRecord>,
  );

  async function readItem(item: Item): Promise<ArchiveItem> {
    if (item.errorCode !== null && item.errorCode !== 'checksumMismatch') {
      throw new AppError(item.errorCode, `The import could not read itemId ${item.id}`);
    }
    const record = await (item.kind === 'event' ? seriesReader.readEvent(item) : parseItem(item));
    return { item, record };
  }

  function* readAttachment(content: AttachmentContent): Iterable<Uint8Array> {
    if (content.type === 'missing') {
      throw new AppError('attachmentMissing', 'The attachment content has the type missing');
    }
    if (content.type === 'range') {
      yield* readRangeChunks(file, content, ATTACHMENT_CHUNK_LENGTH);
      return;
    }
    for (let start = 0; start < content.bytes.length; start += ATTACHMENT_CHUNK_LENGTH) {
      yield content.bytes.subarray(start, start + ATTACHMENT_CHUNK_LENGTH);
    }
  }

  return { readItem, readAttachment, close: () => file.close() };
}
