import { decodeXmlAttribute, decodeXmlContent, dropControlCharacters } from './xmlText';

const ATTRIBUTE_PATTERN = /\s*([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;

/** An element whose text and attributes are decoded only when they are read. */
export class XmlElement {
  readonly children: XmlElement[] = [];
  /** The content as written, still escaped. Empty when the element has child elements. */
  rawText = '';
  private childrenByName: Map<string, XmlElement> | null = null;
  private rawAttributes: Map<string, string> | null = null;

  constructor(
    readonly name: string,
    private readonly attributeSource: string,
  ) {}

  /** Returns the decoded content with LF line endings and no control characters. Not cached. */
  getText(): string {
    return dropControlCharacters(decodeXmlContent(this.rawText));
  }

  /** Returns an empty string when the attribute is absent. */
  getAttribute(name: string): string {
    this.rawAttributes ??= splitAttributes(this.attributeSource);
    const source = this.rawAttributes.get(name);
    return source === undefined ? '' : decodeXmlAttribute(source);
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

function splitAttributes(source: string): Map<string, string> {
  const attributes = new Map<string, string>();
  ATTRIBUTE_PATTERN.lastIndex = 0;
  for (let match; (match = ATTRIBUTE_PATTERN.exec(source));) {
    attributes.set(match[1]!, match[2] ?? match[3]!);
  }
  return attributes;
}
