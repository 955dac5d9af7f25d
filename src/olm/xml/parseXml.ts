import { AppError } from '../../types/errors';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH } from './limits';
import { XmlElement } from './xmlElement';

const SLASH = 0x2f;
const EXCLAMATION_MARK = 0x21;
const QUESTION_MARK = 0x3f;

/** The only attribute of most elements that Outlook writes. */
const PRESERVE_ATTRIBUTE = ' xml:space="preserve"';

/** Quoted values can contain `>`. Excluding `<` keeps a failed match from scanning past the tag. */
const START_TAG_PATTERN = /<([^\s<>/"']+)((?:\s[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*)?\/?)>/y;

interface StartTag {
  element: XmlElement;
  isSelfClosing: boolean;
  /** The index after the tag. */
  end: number;
}

function createSyntaxError(reason: string, index: number): AppError {
  return new AppError('malformedRecord', `${reason} at XML index ${index}`);
}

/** Returns the index after the next `terminator`. */
function findIndexAfter(xml: string, terminator: string, start: number): number {
  const index = xml.indexOf(terminator, start);
  if (index < 0) {
    throw createSyntaxError(`Missing "${terminator}"`, start);
  }
  return index + terminator.length;
}

/** Returns the index after a comment, CDATA section, processing instruction or DOCTYPE. */
function skipNonElementMarkup(xml: string, start: number, isProlog: boolean): number {
  if (xml.startsWith('<!--', start)) {
    return findIndexAfter(xml, '-->', start + 4);
  }
  if (xml.startsWith('<![CDATA[', start)) {
    return findIndexAfter(xml, ']]>', start);
  }
  if (xml.startsWith('<?', start)) {
    return findIndexAfter(xml, '?>', start + 2);
  }
  if (!isProlog) {
    throw createSyntaxError('Declaration inside an element', start);
  }
  return findIndexAfter(xml, '>', start);
}

/**
 * Adds Outlook's usual leaf, `<Name xml:space="preserve">text</Name>`, to `parent` with native string
 * searches, which are faster than a pattern. Returns the index after it, or -1 for any other element.
 */
function readUsualLeaf(xml: string, start: number, parent: XmlElement): number {
  const tagEnd = xml.indexOf('>', start);
  const nameEnd = tagEnd - PRESERVE_ATTRIBUTE.length;
  const contentEnd = xml.indexOf('<', tagEnd);
  const name = xml.slice(start + 1, nameEnd);
  const end = contentEnd + name.length + '</>'.length;
  const isUsual =
    nameEnd > start + 1 &&
    xml.slice(nameEnd, tagEnd) === PRESERVE_ATTRIBUTE &&
    xml.slice(contentEnd, end) === `</${name}>`;
  if (!isUsual) {
    return -1;
  }
  const element = new XmlElement(name, PRESERVE_ATTRIBUTE);
  element.rawText = xml.slice(tagEnd + 1, contentEnd);
  parent.children.push(element);
  return end;
}

function readStartTag(xml: string, start: number): StartTag {
  START_TAG_PATTERN.lastIndex = start;
  const match = START_TAG_PATTERN.exec(xml);
  if (match === null) {
    throw createSyntaxError('Invalid start tag', start);
  }
  return {
    element: new XmlElement(match[1]!, match[2]!),
    isSelfClosing: match[2]!.endsWith('/'),
    end: START_TAG_PATTERN.lastIndex,
  };
}

/** Returns the index after the end tag of `element`. */
function skipEndTag(xml: string, start: number, element: XmlElement): number {
  const end = xml.indexOf('>', start);
  if (end < 0 || xml.slice(start + 2, end).trimEnd() !== element.name) {
    throw createSyntaxError(`Missing end tag of ${element.name}`, start);
  }
  return end + 1;
}

function assertWithinLimits(depth: number, elementCount: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new AppError('nestingLimit', `XML depth exceeds ${MAX_NESTING_DEPTH}`);
  }
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw new AppError('recordSizeLimit', `XML element count exceeds ${MAX_ELEMENT_COUNT}`);
  }
}

/**
 * Returns the first element of `xml` with its descendants. It jumps from tag to tag, so its cost
 * barely depends on the length of the text. Custom entities are never expanded.
 */
export function parseXml(xml: string): XmlElement {
  const documentNode = new XmlElement('', '');
  const ancestors: XmlElement[] = [];
  let current = documentNode;
  let contentStart = 0;
  let position = 0;
  let elementCount = 0;
  while (current !== documentNode || elementCount === 0) {
    const tagStart = xml.indexOf('<', position);
    if (tagStart < 0) {
      throw createSyntaxError('Unexpected end of input', xml.length);
    }
    const marker = xml.charCodeAt(tagStart + 1);
    if (marker === SLASH && current !== documentNode) {
      position = skipEndTag(xml, tagStart, current);
      if (current.children.length === 0) {
        current.rawText = xml.slice(contentStart, tagStart);
      }
      current = ancestors.pop()!;
    } else if (marker === EXCLAMATION_MARK || marker === QUESTION_MARK) {
      position = skipNonElementMarkup(xml, tagStart, current === documentNode);
    } else {
      assertWithinLimits(ancestors.length + 1, ++elementCount);
      position = readUsualLeaf(xml, tagStart, current);
      if (position >= 0) {
        continue;
      }
      const { element, isSelfClosing, end } = readStartTag(xml, tagStart);
      current.children.push(element);
      position = contentStart = end;
      if (!isSelfClosing) {
        ancestors.push(current);
        current = element;
      }
    }
  }
  return documentNode.children[0]!;
}
