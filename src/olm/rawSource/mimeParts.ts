import { AppError } from '../../types/errors';
import { encodeUtf8, isAscii } from '../../utils/bytes';
import { normalizeLineEndings } from '../../utils/text';
import { normalizeMimeType } from '../attachmentList';
import { MAX_NESTING_DEPTH } from '../xml/limits';
import { decodeCharset } from './charsets';
import { getParameter } from './headerFields';
import { decodeBase64, decodeQuotedPrintable } from './transferEncodings';

const MAX_PART_COUNT = 10_000;

/** One entity of a MIME message (RFC 2045) whose line endings are LF. */
export class MimePart {
  readonly mimeType: string;
  /** Still in its transfer encoding. */
  readonly encodedBody: string;
  private readonly fields = new Map<string, string[]>();

  constructor(source: string) {
    const blankLineIndex = source.startsWith('\n') ? -1 : `${source}\n\n`.indexOf('\n\n');
    const headerLines = source.slice(0, blankLineIndex + 1).replace(/\n(?=[ \t])/g, '');
    for (const line of headerLines.split('\n')) {
      const colonIndex = line.indexOf(':');
      if (colonIndex > 0) {
        const name = line.slice(0, colonIndex).trim().toLowerCase();
        const values = this.getFields(name);
        values.push(line.slice(colonIndex + 1).trim());
        this.fields.set(name, values);
      }
    }
    this.encodedBody = source.slice(blankLineIndex + 2);
    this.mimeType = normalizeMimeType(this.getField('content-type') || 'text/plain');
  }

  /** Returns the unfolded values of every field with the lower-case `name`. */
  getFields(name: string): string[] {
    return this.fields.get(name) ?? [];
  }

  /** Returns the first value, or an empty string. */
  getField(name: string): string {
    return this.getFields(name)[0] ?? '';
  }

  decodeBytes(): Uint8Array {
    const transferEncoding = this.getTransferEncoding();
    if (transferEncoding === 'base64') {
      return decodeBase64(this.encodedBody);
    }
    return transferEncoding === 'quoted-printable'
      ? decodeQuotedPrintable(this.encodedBody)
      : encodeUtf8(this.encodedBody);
  }

  decodeText(): string {
    const isEncoded = /^(?:base64|quoted-printable)$/.test(this.getTransferEncoding());
    if (!isEncoded && !isAscii(this.encodedBody)) {
      // Outlook converted these bytes to Unicode, so the declared charset no longer applies.
      return this.encodedBody;
    }
    const charset = getParameter(this.getField('content-type'), 'charset');
    return normalizeLineEndings(decodeCharset(this.decodeBytes(), charset));
  }

  private getTransferEncoding(): string {
    return this.getField('content-transfer-encoding').toLowerCase();
  }
}

/** RFC 2046, section 5.1.1. The last part may lack its closing delimiter. */
function splitMultipartBody(body: string, boundary: string): string[] {
  const text = `\n${body}`;
  const delimiter = `\n--${boundary}`;
  const delimiterEnd = /(--)?[ \t]*(?=\n|$)/y;
  const sources: string[] = [];
  let partStart: number | null = null;
  for (
    let index = text.indexOf(delimiter);
    index >= 0;
    index = text.indexOf(delimiter, index + 1)
  ) {
    delimiterEnd.lastIndex = index + delimiter.length;
    const match = delimiterEnd.exec(text);
    if (match === null) {
      continue;
    }
    if (partStart !== null) {
      sources.push(text.slice(partStart, index));
    }
    if (match[1]) {
      return sources;
    }
    partStart = delimiterEnd.lastIndex + 1;
  }
  return partStart === null ? sources : [...sources, text.slice(partStart)];
}

export interface LeafPart {
  part: MimePart;
  /** True below `multipart/alternative`, where siblings repeat the same content. */
  isAlternative: boolean;
}

/** Returns the parts that are not multiparts, in order. An attached message stays one part. */
export function listLeafParts(root: MimePart): LeafPart[] {
  const leaves: LeafPart[] = [];

  function visitPart(part: MimePart, isAlternative: boolean, depth: number): void {
    if (depth > MAX_NESTING_DEPTH) {
      throw new AppError('nestingLimit', `MIME depth exceeds ${MAX_NESTING_DEPTH}`);
    }
    if (leaves.length >= MAX_PART_COUNT) {
      throw new AppError('recordSizeLimit', `MIME part count exceeds ${MAX_PART_COUNT}`);
    }
    const boundary =
      part.mimeType.startsWith('multipart/') &&
      getParameter(part.getField('content-type'), 'boundary');
    const sources = boundary ? splitMultipartBody(part.encodedBody, boundary) : [];
    if (sources.length === 0) {
      leaves.push({ part, isAlternative });
    }
    const hasAlternatives = isAlternative || part.mimeType === 'multipart/alternative';
    sources.forEach((source) => visitPart(new MimePart(source), hasAlternatives, depth + 1));
  }

  visitPart(root, false, 1);
  return leaves;
}
