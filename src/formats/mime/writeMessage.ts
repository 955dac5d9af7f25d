import type { LineEnding } from '../../types/byteCodecs';
import type { ExportContext, OutputFile, ScopeSize } from '../../types/exporter';
import { getContentLength } from '../../utils/attachmentContent';
import { getBase64LinesLength } from '../../utils/base64Lines';
import { fromBinaryString } from '../../utils/bytes';
import type { Segment } from './segments';

/** A generous allowance for the header fields and part headers of one message. */
const HEADER_BYTES = 2048;

/** How a file format stores the lines of a message. */
export interface LineFormat {
  lineEnding: LineEnding;
  /** `text` has LF line endings and starts at the start of a line. */
  convertText(text: string): string;
}

/** Writes the message and ends its last line. */
export async function writeMessage(
  segments: Segment[],
  file: OutputFile,
  format: LineFormat,
  context: Pick<ExportContext, 'codecs' | 'readAttachment' | 'task'>,
): Promise<void> {
  for (const segment of segments) {
    if (segment.type === 'text') {
      file.writeText(format.convertText(segment.text));
    } else if (segment.type === 'binary') {
      file.writeBytes(fromBinaryString(format.convertText(segment.text)));
    } else {
      for (const chunk of context.readAttachment(segment.content)) {
        file.writeBytes(context.codecs.encodeBase64Lines(chunk, format.lineEnding));
        await context.task.yieldIfDue();
      }
    }
  }
  const lastSegment = segments.at(-1);
  if (lastSegment?.type === 'text' && lastSegment.text !== '' && !lastSegment.text.endsWith('\n')) {
    file.writeText(format.lineEnding);
  }
}

/** Returns an upper bound of the bytes that `writeMessage` writes. */
export function getMaxMessageLength(segments: Segment[]): number {
  return segments.reduce(
    (length, segment) =>
      length +
      (segment.type === 'base64'
        ? getBase64LinesLength(getContentLength(segment.content), '\r\n')
        : segment.text.length * 3),
    0,
  );
}

/** A record's XML holds its body twice, which more than covers the body's encoding. */
export function estimateMessageBytes(size: ScopeSize): number {
  return (
    size.recordBytes +
    getBase64LinesLength(size.attachmentBytes, '\r\n') +
    size.itemCount * HEADER_BYTES
  );
}
