import { getFolder } from '../../database/folderRepository';
import { renderViewerBody, type ViewerBody } from '../../formats/html/viewerDocument';
import type { EventRecord } from '../../types/eventRecords';
import type { RecordAttachment, Body } from '../../types/recordParts';
import type { ArchiveItem, ItemRecord } from '../../types/records';
import type { ServiceContext } from '../serviceContext';
import { runWithItem } from './itemReading';

/** A longer description is laid out faster by a web view than by a native text view. */
const MAX_NATIVE_TEXT_LENGTH = 4000;
const ELEMENT_WITHOUT_TEXT_FORM = /<(?:a|img|table|li)[\s>]/i;

export interface OpenedItem<Content extends ItemRecord = ItemRecord> extends ArchiveItem<Content> {
  folderName: string;
  /** Null when the item has no body, or when native text shows all of it. */
  body: ViewerBody | null;
}

function needsHtmlView({ description, descriptionText }: EventRecord): boolean {
  return (
    descriptionText.length > MAX_NATIVE_TEXT_LENGTH ||
    (description.format === 'html' && ELEMENT_WITHOUT_TEXT_FORM.test(description.content))
  );
}

function getHtmlViewContent(record: ItemRecord): [Body, RecordAttachment[]] | null {
  switch (record.kind) {
    case 'mail':
      return [record.body, record.attachments];
    case 'note':
      return [record.body, []];
    case 'event':
      return needsHtmlView(record) ? [record.description, record.attachments] : null;
    default:
      return null;
  }
}

/** Reads an item and sanitizes its body for the viewer. */
export function openItem(context: ServiceContext, itemId: number): Promise<OpenedItem> {
  return runWithItem(context, itemId, async ({ item, record }, renderContext) => {
    const content = getHtmlViewContent(record);
    const body = content && (await renderViewerBody(...content, renderContext));
    return {
      item,
      record,
      folderName: getFolder(context.database, item.folderId)?.name ?? '',
      body: body && (!body.isEmpty || body.blockedImageCount > 0) ? body : null,
    };
  });
}
