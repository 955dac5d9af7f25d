import { normalizeLineEndings } from '../../utils/text';

const FORBIDDEN_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;
const NON_TEXT_MARKUP = /<!\[CDATA\[([^]*?)]]>|<!--[^]*?-->|<\?[^]*?\?>/;

/** Decodes character references in one pass. A stray `&` and a custom entity stay as text. */
function decodeReferences(source: string): string {
  if (!source.includes('&')) {
    return source;
  }
  // `replaceAll` is native, so it is several times faster than a decoder written in JavaScript.
  // Replacing these four first is safe, because their results cannot be part of a reference.
  const text = source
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
  return text.replace(FORBIDDEN_CHARACTERS, '');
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

/** XML 1.0, section 3.3.3: line breaks and tabs in an attribute value are spaces. */
export function decodeXmlAttribute(source: string): string {
  return /[\0-\x1f&]/.test(source)
    ? dropControlCharacters(decodeXmlContent(source.replace(/\r\n|[\t\n\r]/g, ' ')))
    : source;
}
