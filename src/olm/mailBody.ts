import type { Body } from '../types/recordParts';
import { containsHtmlTag, convertHtmlToText, SNIPPET_LENGTH } from '../utils/htmlToText';
import { parseBoolean } from './values';
import type { XmlElement } from './xml/xmlElement';
import { decodeXmlText } from './xml/xmlText';

/** The length of escaped text that the first attempt at a snippet decodes. */
const INITIAL_EXCERPT_LENGTH = 1024;
/** The margin covers a character reference that the end of an excerpt cuts. */
const SUFFICIENT_TEXT_LENGTH = SNIPPET_LENGTH + 16;

/** A stricter test than `containsHtmlTag`, which `<ann@example.com>` in plain text would pass. */
export function hasHtmlMarkup(text: string): boolean {
  return /<(?:!doctype|html|head|body|div|p|br|span|table|img|font|a|b|i|ul|ol|h[1-6])[\s/>]/i.test(
    text,
  );
}

export function createTextBody(text: string): Body {
  return { format: 'text', content: text.replaceAll('\u2028', '\n').replaceAll('\u2029', '\n') };
}

/** Returns null when the record does not state the body's type. */
function readHtmlFlag(message: XmlElement): boolean | null {
  const flag = message.findChild('OPFMessageGetHasHTML');
  return flag && parseBoolean(flag.getText());
}

/** Outlook writes the same body to both elements, so one is enough. */
function findBodyElement(message: XmlElement): XmlElement | null {
  const htmlElement = message.findChild('OPFMessageCopyHTMLBody');
  return htmlElement?.rawText ? htmlElement : message.findChild('OPFMessageCopyBody');
}

export function readMailBody(message: XmlElement): Body {
  const content = findBodyElement(message)?.getText() ?? '';
  if (!(readHtmlFlag(message) ?? hasHtmlMarkup(content))) {
    return createTextBody(content);
  }
  return {
    format: 'html',
    content: containsHtmlTag(content) ? content : content.replaceAll('\n', '<br>\n'),
  };
}

/** Returns the other body element when it differs from the one in `readMailBody` and is plain. */
export function readAlternativeText(message: XmlElement): string | null {
  const textElement = message.findChild('OPFMessageCopyBody');
  if (!textElement?.rawText || textElement.rawText === findBodyElement(message)?.rawText) {
    return null;
  }
  const text = textElement.getText();
  return hasHtmlMarkup(text) ? null : createTextBody(text).content;
}

/** Word puts many kilobytes of styles before the text. Returns 0 when text precedes the head. */
function findHeadEnd(source: string): number {
  const headStart = source.indexOf('&lt;head');
  const isFirst =
    headStart >= 0 && convertHtmlToText(decodeXmlText(source.slice(0, headStart)), 1) === '';
  return isFirst ? Math.max(source.indexOf('&lt;/head&gt;', headStart), 0) : 0;
}

/** Returns enough of the body for a snippet, without decoding the rest. */
export function readMailBodyStart(message: XmlElement): Body {
  const source = findBodyElement(message)?.rawText ?? '';
  const isHtml = readHtmlFlag(message);
  // Guessing the type needs the whole body, and a CDATA section cannot be cut.
  if (isHtml === null || source.includes('<')) {
    return readMailBody(message);
  }
  const start = isHtml ? findHeadEnd(source) : 0;
  for (let length = INITIAL_EXCERPT_LENGTH; start + length < source.length; length *= 4) {
    const excerpt = decodeXmlText(source.slice(start, start + length));
    const text = isHtml ? convertHtmlToText(excerpt, SUFFICIENT_TEXT_LENGTH) : excerpt;
    if (text.trimStart().length >= SUFFICIENT_TEXT_LENGTH) {
      return createTextBody(text);
    }
  }
  return readMailBody(message);
}
