import type { Task } from '../../types/task';
import { decodeXmlAttribute, decodeXmlText } from './xmlText';

const SPACE = 0x20;

/** A few milliseconds of decoding without a JIT. */
export const TEXT_STEP_LENGTH = 256 * 1024;

/** An element whose text and attributes are decoded only when they are read. */
export class XmlElement {
  readonly children: XmlElement[] = [];
  /** The content as written, still escaped. Empty when the element has child elements. */
  rawText = '';
  private decodedText: string | null = null;
  private childrenByName: Map<string, XmlElement> | null = null;
  private rawAttributes: Map<string, string> | null = null;

  constructor(
    readonly name: string,
    private readonly attributeSource: string,
  ) {}

  /** Returns the decoded content with LF line endings and no control characters. */
  getText(): string {
    return this.decodedText ?? decodeXmlText(this.rawText);
  }

  /** Decodes the content in steps between which the UI can run, and keeps it for `getText`. */
  async preloadText(task: Task): Promise<void> {
    const source = this.rawText;
    // A CDATA section or a comment could span two steps.
    if (source.includes('<')) {
      return;
    }
    const parts: string[] = [];
    for (let start = 0; start < source.length;) {
      // Neither a character reference nor a CRLF contains a space.
      const spaceIndex = source.indexOf(' ', start + TEXT_STEP_LENGTH);
      const end = spaceIndex < 0 ? source.length : spaceIndex;
      parts.push(decodeXmlText(source.slice(start, end)));
      start = end;
      await task.yieldIfDue();
    }
    this.decodedText = parts.join('');
  }

  /** Returns an empty string when the attribute is absent. */
  getAttribute(name: string): string {
    this.rawAttributes ??= splitAttributes(this.attributeSource);
    return decodeXmlAttribute(this.rawAttributes.get(name) ?? '');
  }

  /** Returns the first child called `name`. */
  findChild(name: string): XmlElement | null {
    this.childrenByName ??= indexByName(this.children);
    return this.childrenByName.get(name) ?? null;
  }

  /** Returns an empty string when the child is absent. */
  getChildText(name: string): string {
    const child = this.findChild(name);
    return child === null ? '' : child.getText();
  }

  /** Returns the children of the child called `listName`; none when that child is absent. */
  getListItems(listName: string): XmlElement[] {
    return this.findChild(listName)?.children ?? [];
  }
}

function indexByName(elements: XmlElement[]): Map<string, XmlElement> {
  const elementsByName = new Map<string, XmlElement>();
  for (let index = elements.length - 1; index >= 0; index--) {
    const element = elements[index]!;
    elementsByName.set(element.name, element);
  }
  return elementsByName;
}

/** Stops at the first attribute whose value is not quoted. */
function splitAttributes(source: string): Map<string, string> {
  const attributes = new Map<string, string>();
  for (let start = 0, equalsIndex; (equalsIndex = source.indexOf('=', start)) >= 0;) {
    let quoteIndex = equalsIndex + 1;
    while (source.charCodeAt(quoteIndex) <= SPACE) {
      quoteIndex++;
    }
    const quote = source[quoteIndex];
    const valueEnd = quote === '"' || quote === "'" ? source.indexOf(quote, quoteIndex + 1) : -1;
    if (valueEnd < 0) {
      break;
    }
    attributes.set(source.slice(start, equalsIndex).trim(), source.slice(quoteIndex + 1, valueEnd));
    start = valueEnd + 1;
  }
  return attributes;
}
