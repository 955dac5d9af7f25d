import type { Body } from '../../types/recordParts';
import { encodeUtf8 } from '../../utils/bytes';
import { hasLongLine } from './lines';
import { BOUNDARY_MARKER, createTextSegment, type Segment } from './segments';

/** A native search per spelling is several times faster than one case-insensitive pattern. */
const DECLARATION_STARTS = ['<meta', '<META', '<Meta', '<?xml'];
const DECLARED_CHARSET = /((?:charset|encoding)\s{0,9}=\s{0,9}["']?)[\w.:-]+/gi;

function declareUtf8InTags(html: string, tagStart: string): string {
  // `<` is frequent in HTML, so the name alone is quicker to rule out.
  if (!html.includes(tagStart.slice(1))) {
    return html;
  }
  const [head, ...sections] = html.split(tagStart);
  let result = head!;
  for (const section of sections) {
    const tagEnd = section.indexOf('>') + 1;
    const attributes = section.slice(0, tagEnd).replace(DECLARED_CHARSET, '$1utf-8');
    result += tagStart + attributes + section.slice(tagEnd);
  }
  return result;
}

/** Outlook converted the body to Unicode, but left the declaration of its former charset. */
function declareUtf8(html: string): string {
  return DECLARATION_STARTS.reduce(declareUtf8InTags, html);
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
