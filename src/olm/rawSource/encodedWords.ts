import { concatenateBytes } from '../../utils/bytes';
import { decodeCharset, findEncoding } from './charsets';
import { decodeBase64, decodeQuotedPrintable } from './transferEncodings';

/** RFC 2047. The charset can be followed by `*` and a language (RFC 2231, section 5). */
const WORD_SOURCE = String.raw`=\?([\w.:-]+)(?:\*[\w-]*)?\?([bq])\?([^?\s]*)\?=`;
const WORD_PATTERN = new RegExp(WORD_SOURCE, 'gi');
/** Whitespace between encoded words is not part of the text. */
const WORD_RUN_PATTERN = new RegExp(`${WORD_SOURCE}(?:\\s*${WORD_SOURCE}){0,200}`, 'gi');

interface WordGroup {
  encoding: string;
  chunks: Uint8Array[];
}

/** Returns null when a word has an unknown charset. */
function decodeWordRun(run: string): string | null {
  const groups: WordGroup[] = [];
  for (const [, label, method, payload] of run.matchAll(WORD_PATTERN)) {
    const encoding = findEncoding(label!);
    if (encoding === null) {
      return null;
    }
    const bytes =
      method!.toLowerCase() === 'b'
        ? decodeBase64(payload!)
        : decodeQuotedPrintable(payload!.replaceAll('_', ' '));
    // Some programs split a character between two words, so the bytes are joined first.
    // ISO-2022-JP is the exception: its decoder rejects two escape sequences in a row.
    const lastGroup = groups.at(-1);
    if (lastGroup?.encoding === encoding && encoding !== 'iso-2022-jp') {
      lastGroup.chunks.push(bytes);
    } else {
      groups.push({ encoding, chunks: [bytes] });
    }
  }
  return groups
    .map((group) => decodeCharset(concatenateBytes(group.chunks), group.encoding))
    .join('');
}

/** Replaces each run of well-formed encoded words with `formatText` of its decoded text. */
export function decodeEncodedWords(
  value: string,
  formatText = (text: string): string => text,
): string {
  if (!value.includes('=?')) {
    return value;
  }
  return value.replace(WORD_RUN_PATTERN, (run) => {
    const text = decodeWordRun(run);
    return text === null ? run : formatText(text);
  });
}
