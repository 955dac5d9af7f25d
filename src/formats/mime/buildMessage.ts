import type { AttachmentReader } from '../../types/exporter';
import type { MailRecord } from '../../types/mailRecords';
import { createAttachmentPart, createInvitationPart } from './attachmentParts';
import { createBodyPart } from './bodyParts';
import { formatMessageFields, formatStateFields } from './messageHeaders';
import { combineParts, createTextSegment, type Segment } from './segments';

/**
 * Nests the parts as `mixed(alternative(text, related(html, images), invitation), files)`. iOS Mail
 * hides a file inside `related`, and shows an image outside it as a file.
 */
function buildContent(record: MailRecord, readAttachment: AttachmentReader): Segment[] {
  const related = [createBodyPart(record.body)];
  const invitations: Segment[][] = [];
  const files: Segment[][] = [];
  for (const attachment of record.attachments) {
    if (attachment.content.type === 'missing') {
      continue;
    }
    const invitation = attachment.isMeetingData && createInvitationPart(attachment, readAttachment);
    if (invitation) {
      invitations.push(invitation);
    } else {
      (attachment.isInline ? related : files).push(
        createAttachmentPart(attachment, readAttachment),
      );
    }
  }
  const texts = record.alternativeText
    ? [createBodyPart({ format: 'text', content: record.alternativeText })]
    : [];
  const alternatives = [...texts, combineParts('related', related), ...invitations];
  return combineParts('mixed', [combineParts('alternative', alternatives), ...files]);
}

/**
 * Returns the RFC 5322 message for `record`. An original source only gains the state fields, so its
 * signature stays valid. `ordinal` is the item's index in its archive.
 */
export function buildMessage(
  record: MailRecord,
  ordinal: number,
  readAttachment: AttachmentReader,
): Segment[] {
  if (record.rawSource !== null) {
    return [createTextSegment(formatStateFields(record)), createTextSegment(record.rawSource)];
  }
  return [
    createTextSegment(formatMessageFields(record, ordinal)),
    ...buildContent(record, readAttachment),
  ];
}
