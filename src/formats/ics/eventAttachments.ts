import type { EventRecord } from '../../types/eventRecords';
import type { Item } from '../../types/model';
import type { AttachmentContent } from '../../types/recordParts';
import { buildItemFileName, UniqueNameAllocator } from '../fileNames';

export interface EventAttachmentFile {
  event: EventRecord;
  /** Relative to the directory of the .ics file. */
  pathSegments: string[];
  content: AttachmentContent;
}

/** Gives the attachments of a series' records unique paths in one directory named after `item`. */
export function listAttachmentFiles(events: EventRecord[], item: Item): EventAttachmentFile[] {
  if (events.every((event) => event.attachments.length === 0)) {
    return [];
  }
  const directory = ['Attachments', buildItemFileName(item, '')];
  const names = new UniqueNameAllocator();
  return events.flatMap((event) =>
    event.attachments.map(({ fileName, content }) => ({
      event,
      pathSegments: [...directory, names.allocateFileName(fileName)],
      content,
    })),
  );
}

export function describeAttachmentFile({ pathSegments, content }: EventAttachmentFile): string {
  return content.type === 'missing'
    ? `${pathSegments.at(-1)} (not in the archive)`
    : pathSegments.join('/');
}
