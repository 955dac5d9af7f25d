import type { Body } from '../../types/recordParts';
import { encodeUtf8 } from '../../utils/bytes';
import { hasLongLine } from './lines';
import { BOUNDARY_MARKER, createTextSegment, type Segment } from './segments';

const DECLARATION_TAG = /<(?:meta|\?xml)\s[^<>]*>/gi;
const DECLARED_CHARSET = /((?:charset|encoding)\s{0,9}=\s{0,9}["']?)[\w.:-]+/gi;

/** Outlook converted the body to Unicode, but left the declaration of its former charset. */
function declareUtf8(html: string): string {
  return html.replace(DECLARATION_TAG, (tag) => tag.replace(DECLARED_CHARSET, '$1utf-8'));
}

export function canEmbedUnencoded(text: string): boolean {
  return !hasLongLine(text) && !text.includes(BOUNDARY_MARKER);
}

/**
 * Writes the text as it is where MIME allows that, and otherwise as base64, which is native code.
 * Quoted-printable would need a JavaScript loop over every byte.
 */
export function createBodyPart({ format, content }: Body): Segment[] {
  const text = format === 'html' ? declareUtf8(content) : content;
  const typeField = `Content-Type: text/${format === 'html' ? 'html' : 'plain'}; charset=UTF-8\n`;
  if (canEmbedUnencoded(text)) {
    return [
      createTextSegment(`${typeField}Content-Transfer-Encoding: 8bit\n\n`),
      createTextSegment(text),
    ];
  }
  // RFC 2045, section 6.8: text is converted to CRLF before it is encoded.
  const bytes = encodeUtf8(text.replaceAll('\n', '\r\n'));
  return [
    createTextSegment(`${typeField}Content-Transfer-Encoding: base64\n\n`),
    { type: 'base64', content: { type: 'bytes', bytes } },
  ];
}
