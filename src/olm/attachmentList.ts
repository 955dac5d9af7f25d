import type { AttachmentResolver, Body, ItemWarning, RecordAttachment } from '../types/recordParts';
import type { XmlElement } from './xml/xmlElement';

export const MEETING_FILE_NAME = 'invite.ics';

const MIME_TYPE_PATTERN = /^[a-z\d][\w!#$&^.+-]{0,126}\/[a-z\d][\w!#$&^.+-]{0,126}(?=\s*(?:;|$))/;

/** Returns the lower-case type without parameters, or the generic binary type if it is invalid. */
export function normalizeMimeType(text: string): string {
  return MIME_TYPE_PATTERN.exec(text.trim().toLowerCase())?.[0] ?? 'application/octet-stream';
}

/** Returns the ID without angle brackets, or null when it is empty. */
export function normalizeId(text: string): string | null {
  return text.trim().replace(/^<|>$/g, '') || null;
}

/** Outlook stores no disposition, and gives content IDs to parts that no body shows. */
export function isReferencedByBody(contentId: string | null, body: Body): boolean {
  if (contentId === null || body.format !== 'html') {
    return false;
  }
  // RFC 2392: a `cid:` URL can percent-encode the ID.
  return [contentId, contentId.replaceAll('@', '%40').replaceAll(' ', '%20')].some(
    (id) => body.content.includes(`cid:${id}`) || body.content.includes(`CID:${id}`),
  );
}

export function getDefaultAttachmentName(attachmentIndex: number, mimeType: string): string {
  return `Attachment ${attachmentIndex + 1}${mimeType === 'message/rfc822' ? '.eml' : ''}`;
}

/** Reads the children of the child `listName`. `body` decides which of them are inline. */
export function readAttachments(
  record: XmlElement,
  listName: string,
  body: Body,
  resolveAttachment: AttachmentResolver,
): RecordAttachment[] {
  return record.getListItems(listName).map((element, attachmentIndex) => {
    const entryName = element.getAttribute('OPFAttachmentURL');
    const mimeType = normalizeMimeType(element.getAttribute('OPFAttachmentContentType'));
    const contentId = normalizeId(element.getAttribute('OPFAttachmentContentID'));
    return {
      fileName:
        element.getAttribute('OPFAttachmentName').trim() ||
        getDefaultAttachmentName(attachmentIndex, mimeType),
      mimeType,
      contentId,
      isInline: isReferencedByBody(contentId, body),
      isMeetingData: false,
      entryName,
      content: resolveAttachment(entryName, attachmentIndex),
    };
  });
}

/** Returns one warning for each missing or damaged attachment. */
export function listAttachmentWarnings(attachments: RecordAttachment[]): ItemWarning[] {
  return attachments.flatMap(({ content, fileName }): ItemWarning[] => {
    if (content.type === 'missing') {
      return [{ code: 'attachmentMissing', detail: fileName }];
    }
    return content.type === 'range' && content.isDamaged
      ? [{ code: 'attachmentDamaged', detail: fileName }]
      : [];
  });
}
