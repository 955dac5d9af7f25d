import type { Body } from '../types/recordParts';
import { containsHtmlTag, convertHtmlToText, SNIPPET_LENGTH } from '../utils/htmlToText';
import { parseBoolean } from './values';
import type { XmlElement } from './xml/xmlElement';
import { decodeXmlText } from './xml/xmlText';

/** The length of escaped text that the first attempt at a snippet decodes. */
const INITIAL_EXCERPT_LENGTH = 1024;

/** A stricter test than `containsHtmlTag`, which `<ann@example.com>` in plain text would pass. */
export function looksLikeHtml(text: string): boolean {
  return /<(?:!doctype|html|head|body|div|p|br|span|table|img|font|a|b|i|ul|ol|h[1-6])[\s/>]/i.test(
    text,
  );
}

export function createTextBody(text: string): Body {
  return { format: 'text', content: text.replaceAll('\u2028', '\n').replaceAll('\u2029', '\n') };
}

function createBody(message: XmlElement, content: string): Body {
  const flag = message.findChild('OPFMessageGetHasHTML');
  if (!(flag === null ? looksLikeHtml(content) : parseBoolean(flag.rawText))) {
    return createTextBody(content);
  }
  return {
    format: 'html',
    content: containsHtmlTag(content) ? content : content.replaceAll('\n', '<br>\n'),
  };
}

/** Outlook writes the same body to both elements, so one is enough. */
function findBodyElement(message: XmlElement): XmlElement | null {
  const htmlElement = message.findChild('OPFMessageCopyHTMLBody');
  return htmlElement?.rawText ? htmlElement : message.findChild('OPFMessageCopyBody');
}

export function readMailBody(message: XmlElement): Body {
  return createBody(message, findBodyElement(message)?.getText() ?? '');
}

/** Returns the other body element when it differs from the one in `readMailBody` and is plain. */
export function readAlternativeText(message: XmlElement): string | null {
  const textElement = message.findChild('OPFMessageCopyBody');
  if (!textElement?.rawText || textElement.rawText === findBodyElement(message)?.rawText) {
    return null;
  }
  const text = textElement.getText();
  return looksLikeHtml(text) ? null : createTextBody(text).content;
}

/** Returns enough of the body for a snippet, without decoding the rest. */
export function readMailBodyStart(message: XmlElement): Body {
  const source = findBodyElement(message)?.rawText ?? '';
  if (source.includes('<')) {
    return readMailBody(message);
  }
  // Word puts many kilobytes of styles before the text.
  const headEnd = Math.max(source.indexOf('&lt;/head&gt;'), 0);
  const start = createBody(message, '<html>').format === 'html' ? headEnd : 0;
  for (let length = INITIAL_EXCERPT_LENGTH; start + length < source.length; length *= 4) {
    const excerpt = decodeXmlText(source.slice(start, start + length));
    const body = createBody(message, excerpt);
    const text = body.format === 'html' ? convertHtmlToText(excerpt, SNIPPET_LENGTH + 16) : excerpt;
    // The margin covers a character reference that the excerpt cuts.
    if (text.trimStart().length >= SNIPPET_LENGTH + 16) {
      return createTextBody(text);
    }
  }
  return readMailBody(message);
}
