import { escapeText } from 'entities';
import type { MailRecord } from '../../types/mailRecords';
import type { Body, Mailbox, RecordAttachment } from '../../types/recordParts';
import { isAscii } from '../../utils/bytes';
import {
  createInlineTest,
  getDefaultAttachmentName,
  MEETING_FILE_NAME,
  normalizeId,
} from '../attachmentList';
import { decodeEncodedWords } from './encodedWords';
import { getParameter, parseAddressField, parseDateField, parseMessageIds } from './headerFields';
import { type LeafPart, listLeafParts, MimePart } from './mimeParts';

/** A source that came from an mbox file can still start with its separator, quoted or not. */
const LEADING_SEPARATORS = /^\s*(?:>*From [^\n]*\n){0,10}/;

function getFileName(part: MimePart): string {
  const fileName =
    getParameter(part.getField('content-disposition'), 'filename') ||
    getParameter(part.getField('content-type'), 'name');
  return decodeEncodedWords(fileName).trim();
}

/** A multipart is a leaf only when its boundary is broken, and is then shown as text. */
function isBodyPart({ part }: LeafPart): boolean {
  return (
    /^(?:text\/(?:plain|html)$|multipart\/)/.test(part.mimeType) &&
    !/^attachment/i.test(part.getField('content-disposition')) &&
    getFileName(part) === ''
  );
}

/** Joins the body parts, of which Apple Mail writes several around attachments. */
function readBody(leaves: LeafPart[]): Body {
  if (!leaves.some(({ part }) => part.mimeType === 'text/html')) {
    return { format: 'text', content: leaves.map(({ part }) => part.decodeText()).join('\n') };
  }
  const fragments = leaves.flatMap(({ part, isAlternative }) => {
    if (part.mimeType === 'text/html') {
      return [part.decodeText()];
    }
    return isAlternative ? [] : [`<pre>${escapeText(part.decodeText())}</pre>`];
  });
  return { format: 'html', content: fragments.join('\n') };
}

function readAttachment(
  part: MimePart,
  attachmentIndex: number,
  isInline: (contentId: string | null) => boolean,
): RecordAttachment {
  const contentId = normalizeId(part.getField('content-id'));
  const isMeetingData = part.mimeType === 'text/calendar' && getFileName(part) === '';
  let bytes: Uint8Array | null = null;
  return {
    fileName:
      getFileName(part) ||
      (isMeetingData
        ? MEETING_FILE_NAME
        : getDefaultAttachmentName(attachmentIndex, part.mimeType)),
    mimeType: part.mimeType,
    contentId,
    isInline: isInline(contentId),
    isMeetingData,
    entryName: '',
    content: {
      type: 'bytes',
      // Decoded on demand, because MBOX and EML copy the source without reading its parts.
      get bytes() {
        return (bytes ??= part.decodeBytes());
      },
    },
  };
}

/**
 * Returns `record` with the content of the MIME message `source`, which has LF line endings. Fields
 * that the source lacks keep the record's values.
 */
export function applyRawSource(record: MailRecord, source: string): MailRecord {
  const rawSource = source.replace(LEADING_SEPARATORS, '');
  const root = new MimePart(rawSource);
  const hasRecordContent = record.attachments.length > 0 || record.body.content !== '';
  if (root.encodedBody.trim() === '' && hasRecordContent) {
    return record;
  }

  function readAddresses(name: string, recordMailboxes: Mailbox[]): Mailbox[] {
    const mailboxes = root.getFields(name).flatMap(parseAddressField);
    return mailboxes.length > 0 ? mailboxes : recordMailboxes;
  }

  function readIds(name: string, recordIds: string[]): string[] {
    const ids = parseMessageIds(root.getField(name));
    return ids.length > 0 ? ids : recordIds;
  }

  const leaves = listLeafParts(root);
  const body = readBody(leaves.filter(isBodyPart));
  const isInline = createInlineTest(body);
  return {
    ...record,
    subject: decodeEncodedWords(root.getField('subject')) || record.subject,
    from: readAddresses('from', record.from),
    sender: parseAddressField(root.getField('sender'))[0] ?? record.sender,
    replyTo: readAddresses('reply-to', record.replyTo),
    to: readAddresses('to', record.to),
    cc: readAddresses('cc', record.cc),
    bcc: readAddresses('bcc', record.bcc),
    date: parseDateField(root.getField('date')) ?? record.date,
    messageId: normalizeId(root.getField('message-id')) ?? record.messageId,
    inReplyTo: readIds('in-reply-to', record.inReplyTo),
    references: readIds('references', record.references),
    body,
    alternativeText: null,
    attachments: leaves
      .filter((leaf) => !isBodyPart(leaf))
      .map(({ part }, attachmentIndex) => readAttachment(part, attachmentIndex, isInline)),
    rawSource,
    warnings: isAscii(rawSource) ? [] : [{ code: 'nonAsciiSource', detail: '' }],
  };
}
