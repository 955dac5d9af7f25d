import { normalizeLineEndings } from '../../utils/text';

const FORBIDDEN_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;
const FORBIDDEN_CHARACTERS = String.fromCharCode(...Array(0x20).keys()).match(FORBIDDEN_PATTERN)!;
/** From this length, one native search per character is faster than an interpreted pattern. */
const LONG_TEXT_LENGTH = 1000;

const NON_TEXT_MARKUP = /<(?:!\[CDATA\[([^]*?)]]>|!--[^]*?-->|\?[^]*?\?>)/;

/** Decodes character references in one pass. A stray `&` and a custom entity stay as text. */
function decodeReferences(source: string): string {
  if (!source.includes('&')) {
    return source;
  }
  // `replaceAll` is native, so it is several times faster than a decoder written in JavaScript.
  // Replacing these first is safe, because their results cannot be part of a reference. The pair
  // between adjacent tags is replaced as one, since the cost is per match.
  const text = source
    .replaceAll('&gt;&lt;', '><')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&apos;', "'");
  return text.includes('&#')
    ? text.replace(/&(?:amp|#(\d{1,7})|#x([\da-fA-F]{1,6}));/g, decodeReference)
    : text.replaceAll('&amp;', '&');
}

/** Surrogate code points are kept, because Cocoa can write an emoji as two references. */
function decodeReference(reference: string, decimal?: string, hexadecimal?: string): string {
  if (reference === '&amp;') {
    return '&';
  }
  const codePoint = Number(decimal ?? `0x${hexadecimal}`);
  return codePoint <= 0x10ffff ? String.fromCodePoint(codePoint) : '\ufffd';
}

export function dropControlCharacters(text: string): string {
  const isClean =
    text.length >= LONG_TEXT_LENGTH &&
    !FORBIDDEN_CHARACTERS.some((character) => text.includes(character));
  return isClean ? text : text.replace(FORBIDDEN_PATTERN, '');
}

/** `source` is the content of an element without child elements. Line endings become LF. */
export function decodeXmlContent(source: string): string {
  if (!source.includes('<')) {
    return normalizeLineEndings(decodeReferences(source));
  }
  // `split` puts character data at even indices and the content of CDATA sections at odd ones.
  const parts: (string | undefined)[] = source.split(NON_TEXT_MARKUP);
  return normalizeLineEndings(
    parts.map((part = '', index) => (index % 2 === 0 ? decodeReferences(part) : part)).join(''),
  );
}

/** Like `decodeXmlContent`, and drops the control characters that XML forbids. */
export function decodeXmlText(source: string): string {
  const isLiteral = source.length < LONG_TEXT_LENGTH && !/[\0-\x1f&<]/.test(source);
  return isLiteral ? source : dropControlCharacters(decodeXmlContent(source));
}

/** XML 1.0, section 3.3.3: line breaks and tabs in an attribute value are spaces. */
export function decodeXmlAttribute(source: string): string {
  return /[\0-\x1f&]/.test(source) ? decodeXmlText(source.replace(/\r\n|[\t\n\r]/g, ' ')) : source;
}
