import type { EventRecord } from '../../types/eventRecords';
import type { ExportContext, ExportFolder } from '../../types/exporter';
import type { Item } from '../../types/model';
import type { AttachmentContent, RecordAttachment } from '../../types/recordParts';
import { getContentLength } from '../../utils/attachmentContent';
import { writeAttachmentFile } from '../attachments/attachmentFile';
import { quoteParameter } from '../contentLines';
import { buildItemFileName, sanitizeFileName, UniqueNameAllocator } from '../fileNames';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';

/** iCloud's limit for the attachments of one event. */
const MAX_EMBEDDED_BYTES = 20_000_000;

/** An event's reference to one of its attachments. */
export interface AttachmentEntry {
  descriptionLine: string;
  /** The ATTACH property, when the bytes are inside the .ics file. */
  property?: string;
}

/** Stores one attachment that has content. */
export type AttachmentStore = (attachment: RecordAttachment) => Promise<AttachmentEntry>;

/** Returns the store for the series that is written at `item`. */
export type AttachmentStoreFactory = (
  context: ExportContext,
  item: Item,
  folder: ExportFolder,
) => AttachmentStore;

/** Writes files into a directory beside the .ics file, which keeps that file small. */
export function createDirectoryStore(
  context: ExportContext,
  item: Item,
  folder: ExportFolder,
): AttachmentStore {
  const names = new UniqueNameAllocator();
  return async ({ fileName, content }) => {
    const relativePath = [
      'Attachments',
      buildItemFileName(item, ''),
      names.allocateFileName(fileName),
    ];
    const calendarDirectory = [OUTPUT_DIRECTORIES.ics, ...folder.pathSegments.slice(0, -1)];
    await writeAttachmentFile(context, [...calendarDirectory, ...relativePath], content);
    return { descriptionLine: relativePath.join('/') };
  };
}

async function readBase64(context: ExportContext, content: AttachmentContent): Promise<string> {
  const { encodeBase64Lines, decodeUtf8 } = context.codecs;
  let base64 = '';
  for (const chunk of context.readAttachment(content)) {
    base64 += decodeUtf8(encodeBase64Lines(chunk, '\n')).replaceAll('\n', '');
    await context.task.yieldIfDue();
  }
  return base64;
}

export function createEmbeddingStore(context: ExportContext): AttachmentStore {
  let remainingBytes = MAX_EMBEDDED_BYTES;
  return async ({ fileName, mimeType, content }) => {
    const size = getContentLength(content);
    if (size > remainingBytes) {
      return { descriptionLine: `${fileName} (too large to include)` };
    }
    remainingBytes -= size;
    const name = quoteParameter(sanitizeFileName(fileName));
    const parameters = `FMTTYPE=${mimeType};ENCODING=BASE64;VALUE=BINARY;X-FILENAME=${name};X-APPLE-FILENAME=${name}`;
    return {
      descriptionLine: fileName,
      property: `ATTACH;${parameters}:${await readBase64(context, content)}`,
    };
  };
}

/** An event without attachments has no entry in the result. */
export async function storeAttachments(
  events: EventRecord[],
  storeAttachment: AttachmentStore,
): Promise<Map<EventRecord, AttachmentEntry[]>> {
  const entriesByEvent = new Map<EventRecord, AttachmentEntry[]>();
  for (const event of events.filter(({ attachments }) => attachments.length > 0)) {
    const entries: AttachmentEntry[] = [];
    for (const attachment of event.attachments) {
      entries.push(
        attachment.content.type === 'missing'
          ? { descriptionLine: `${attachment.fileName} (not in the archive)` }
          : await storeAttachment(attachment),
      );
    }
    entriesByEvent.set(event, entries);
  }
  return entriesByEvent;
}
