import type { AttachmentResolver, Body, ItemWarning, RecordAttachment } from '../types/recordParts';
import { decodeAsciiEscapes } from '../utils/text';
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

/** Returns the IDs of the `cid:` URLs, both as written and with their escapes decoded (RFC 2392). */
function listReferencedIds(html: string): Set<string> {
  const ids = new Set<string>();
  const sections = html.replaceAll('CID:', 'cid:').split('cid:').slice(1);
  for (const section of sections) {
    // An ID can contain spaces inside quotes, and ends at the first space without them.
    const quotedId = /^[^"'<>]*/.exec(section)![0].replaceAll('&amp;', '&');
    for (const id of [quotedId, /^[^\s)&]*/.exec(quotedId)![0]]) {
      ids.add(id).add(decodeAsciiEscapes(id));
    }
  }
  return ids;
}

/**
 * Returns the test of whether a content ID is inline. Outlook stores no disposition, and gives IDs
 * to parts that no body shows.
 */
export function createInlineTest(body: Body): (contentId: string | null) => boolean {
  let ids: Set<string> | undefined;
  return (contentId) =>
    contentId !== null &&
    body.format === 'html' &&
    (ids ??= listReferencedIds(body.content)).has(contentId);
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
  const isInline = createInlineTest(body);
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
      isInline: isInline(contentId),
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
