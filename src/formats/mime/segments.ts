import type { AttachmentContent } from '../../types/recordParts';

/** A piece of a serialized message. Text has LF line endings and starts at the start of a line. */
export type Segment =
  | { type: 'text'; text: string }
  /** Bytes that are not necessarily UTF-8, as a binary string. */
  | { type: 'binary'; text: string }
  /** Read and encoded while it is written, so that it is never in memory at once. */
  | { type: 'base64'; content: AttachmentContent };

/** Every boundary contains this, and text that does too is base64-encoded, so none can collide. */
export const BOUNDARY_MARKER = '_Mailtrunk_';

export function createTextSegment(text: string): Segment {
  return { type: 'text', text };
}

/** Wraps `parts` in a multipart. A single part needs none and is returned as it is. */
export function combineParts(
  subtype: 'mixed' | 'alternative' | 'related',
  parts: Segment[][],
): Segment[] {
  if (parts.length === 1) {
    return parts[0]!;
  }
  const boundary = `=${BOUNDARY_MARKER}${subtype}`;
  // RFC 2387, section 3.1.
  const rootType = subtype === 'related' ? '; type="text/html"' : '';
  return [
    createTextSegment(`Content-Type: multipart/${subtype}${rootType};\n boundary="${boundary}"\n`),
    // The line break before a delimiter belongs to it. The first one ends the header.
    ...parts.flatMap((part) => [createTextSegment(`\n--${boundary}\n`), ...part]),
    createTextSegment(`\n--${boundary}--\n`),
  ];
}
