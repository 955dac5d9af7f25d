import type { AttachmentReader } from '../../types/exporter';
import type { RecordAttachment } from '../../types/recordParts';
import { getContentLength } from '../../utils/attachmentContent';
import { concatenateBytes, toBinaryString } from '../../utils/bytes';
import { normalizeLineEndings } from '../../utils/text';
import { canEmbedUnencoded } from './bodyParts';
import {
  formatField,
  formatFileNameParameter,
  formatId,
  formatNameParameter,
} from './headerEncoding';
import { createTextSegment, type Segment } from './segments';

/** A larger attached message is streamed as a file, because embedding it needs it in memory. */
const MAX_INSPECTED_BYTES = 2 * 1024 * 1024;

function formatPartFields(
  attachment: RecordAttachment,
  mimeType: string,
  transferEncoding: '8bit' | 'base64',
): string {
  const { fileName, contentId, isInline } = attachment;
  const disposition = isInline ? 'inline' : 'attachment';
  return (
    formatField('Content-Type', `${mimeType}; ${formatNameParameter(fileName)}`) +
    formatField('Content-Disposition', `${disposition}; ${formatFileNameParameter(fileName)}`) +
    (contentId === null ? '' : formatField('Content-ID', formatId(contentId))) +
    `Content-Transfer-Encoding: ${transferEncoding}\n\n`
  );
}

function createBase64Part(attachment: RecordAttachment, mimeType: string): Segment[] {
  return [
    createTextSegment(formatPartFields(attachment, mimeType, 'base64')),
    { type: 'base64', content: attachment.content },
  ];
}

/** Returns null when the content is too large to inspect. */
function readBinaryString(
  { content }: RecordAttachment,
  readAttachment: AttachmentReader,
): string | null {
  return getContentLength(content) > MAX_INSPECTED_BYTES
    ? null
    : toBinaryString(concatenateBytes([...readAttachment(content)]));
}

/** RFC 2046, section 5.2.1, forbids base64 for a message, so one that needs it becomes a file. */
function createMessagePart(
  attachment: RecordAttachment,
  readAttachment: AttachmentReader,
): Segment[] {
  const text = normalizeLineEndings(readBinaryString(attachment, readAttachment) ?? '');
  const startsWithField = /^[!-9;-~]+:/.test(text);
  if (startsWithField && !text.includes('\0') && canEmbedUnencoded(text)) {
    return [
      createTextSegment(formatPartFields(attachment, attachment.mimeType, '8bit')),
      { type: 'binary', text },
    ];
  }
  const needsExtension =
    attachment.mimeType === 'message/rfc822' && !/\.eml$/i.test(attachment.fileName);
  const fileName = attachment.fileName + (needsExtension ? '.eml' : '');
  return createBase64Part({ ...attachment, fileName }, 'application/octet-stream');
}

export function createAttachmentPart(
  attachment: RecordAttachment,
  readAttachment: AttachmentReader,
): Segment[] {
  const { mimeType } = attachment;
  if (mimeType.startsWith('message/')) {
    return createMessagePart(attachment, readAttachment);
  }
  // A multipart type would need the boundary, which Outlook does not keep.
  return createBase64Part(
    attachment,
    mimeType.startsWith('multipart/') ? 'application/octet-stream' : mimeType,
  );
}

/** RFC 6047, section 2.4. Returns null for calendar data without a METHOD, which is only a file. */
export function createInvitationPart(
  attachment: RecordAttachment,
  readAttachment: AttachmentReader,
): Segment[] | null {
  const calendar = readBinaryString(attachment, readAttachment) ?? '';
  const method = /^METHOD:([A-Z-]{1,40})/im.exec(calendar)?.[1];
  if (method === undefined) {
    return null;
  }
  const type = `text/calendar; method=${method}; charset=UTF-8`;
  return [
    createTextSegment(
      formatField('Content-Type', `${type}; ${formatNameParameter(attachment.fileName)}`) +
        'Content-Transfer-Encoding: base64\n\n',
    ),
    { type: 'base64', content: attachment.content },
  ];
}
