import { decodeHTML, decodeHTMLAttribute, escapeText } from 'entities';
import { Parser } from 'htmlparser2';
import type { Task } from '../../types/task';
import { sanitizeStylesheet } from './cssStylesheet';
import {
  ALLOWED_ELEMENTS,
  GENERIC_BLOCK_ELEMENTS,
  HIDDEN_ELEMENTS,
  VOID_ELEMENTS,
} from './htmlAllowlist';
import { buildStartTag, type AttributeContext, type Attributes } from './htmlAttributes';
import { neutralizeUnclosedMarkup } from './unclosedMarkup';

/** Deeper elements lose their tags and keep their text. Browsers stop nesting at 512. */
export const MAX_ELEMENT_DEPTH = 200;

/** A few milliseconds of parsing without a JIT. */
const CHUNK_LENGTH = 16_384;

/** `<ada@example.com>` and `<https://example.com>` are text that the sender did not escape. */
const UNESCAPED_TEXT_TAG = /@|^(?:https?|mailto):/;

const LONG_WORD_LENGTH = 32;
const LONG_WORD_PART = new RegExp(`([!-~]{${LONG_WORD_LENGTH}})`);
/** Tries each word once, where `LONG_WORD_PART` would try it from each of its characters. */
const LONG_WORD_START = new RegExp(`(?:^|[^!-~])[!-~]{${LONG_WORD_LENGTH}}`);

/** The longest named character reference has 33 characters. */
const MAX_REFERENCE_LENGTH = 40;

interface SanitizerOptions extends AttributeContext {
  /** The selector of the element that will contain the markup. Style rules are limited to it. */
  scope: string;
}

interface SanitizedHtml {
  markup: string;
  stylesheet: string;
  /** True when `markup` has neither text nor an image. */
  isEmpty: boolean;
}

/** An unbroken run of characters would widen its table past the edge of the screen or paper. */
function escapeBreakableText(text: string): string {
  if (text.length < LONG_WORD_LENGTH || !LONG_WORD_START.test(text)) {
    return escapeText(text);
  }
  return text
    .split(LONG_WORD_PART)
    .map((part, index) => escapeText(part) + (index % 2 === 1 ? '<wbr>' : ''))
    .join('');
}

function decodeAttributes(attributes: Attributes): Attributes {
  for (const name in attributes) {
    if (attributes[name]!.includes('&')) {
      attributes[name] = decodeHTMLAttribute(attributes[name]!);
    }
  }
  return attributes;
}

/** Returns the chunk of `source` at `start`. It does not end inside a character reference. */
function sliceChunk(source: string, start: number): string {
  const chunk = source.slice(start, start + CHUNK_LENGTH);
  const referenceIndex = chunk.lastIndexOf('&');
  return referenceIndex > CHUNK_LENGTH - MAX_REFERENCE_LENGTH
    ? chunk.slice(0, referenceIndex)
    : chunk;
}

function getOutputName(elementName: string): string | null {
  if (ALLOWED_ELEMENTS.has(elementName)) {
    return elementName;
  }
  return GENERIC_BLOCK_ELEMENTS.has(elementName) ? 'div' : null;
}

/**
 * Parses `html` and writes back only allowed elements and attributes, with all text escaped. The
 * result references nothing outside itself, and its tags are balanced.
 */
export async function sanitizeHtml(
  html: string,
  options: SanitizerOptions,
  task: Task,
): Promise<SanitizedHtml> {
  const source = neutralizeUnclosedMarkup(html);
  const markupParts: string[] = [];
  const cssParts: string[] = [];
  /** One entry per element that is open in the parser; empty when it was not written. */
  const endTags: string[] = [];
  const startTagCache = new Map<string, string>();
  let outputDepth = 0;
  let isEmpty = true;
  let hiddenElement: { name: string; depth: number } | null = null;

  function getTagSource(): string {
    return source.slice(parser.startIndex, parser.endIndex + 1);
  }

  /** Word repeats a few tags throughout a body. Each image must be resolved, and counted. */
  function getStartTag(outputName: string, attributes: Attributes): string {
    const tagSource = getTagSource();
    const cachedTag = outputName === 'img' ? undefined : startTagCache.get(tagSource);
    const startTag = cachedTag ?? buildStartTag(outputName, decodeAttributes(attributes), options);
    startTagCache.set(tagSource, startTag);
    return startTag;
  }

  function writeText(text: string): void {
    markupParts.push(escapeBreakableText(text));
    isEmpty &&= text.trim() === '';
  }

  function openElement(elementName: string, attributes: Attributes): string {
    if (hiddenElement) {
      return '';
    }
    const outputName = getOutputName(elementName);
    if (outputName === null) {
      if (HIDDEN_ELEMENTS.has(elementName)) {
        hiddenElement = { name: elementName, depth: endTags.length };
      } else if (UNESCAPED_TEXT_TAG.test(elementName)) {
        writeText(getTagSource());
      }
      return '';
    }
    const isVoid = VOID_ELEMENTS.has(outputName);
    if (!isVoid && outputDepth >= MAX_ELEMENT_DEPTH) {
      markupParts.push(outputName === 'div' || outputName === 'p' ? '<br>' : ' ');
      return '';
    }
    const startTag = getStartTag(outputName, attributes);
    markupParts.push(startTag);
    isEmpty &&= outputName !== 'img' || startTag === '';
    if (isVoid) {
      return '';
    }
    outputDepth++;
    return `</${outputName}>`;
  }

  const parser: Parser = new Parser(
    {
      onopentag(elementName, attributes) {
        endTags.push(openElement(elementName, attributes));
      },
      onclosetag() {
        const endTag = endTags.pop();
        if (endTag) {
          markupParts.push(endTag);
          outputDepth--;
        }
        if (hiddenElement?.depth === endTags.length) {
          hiddenElement = null;
        }
      },
      ontext(text) {
        if (!hiddenElement) {
          writeText(text.includes('&') ? decodeHTML(text) : text);
        } else if (hiddenElement.name === 'style') {
          cssParts.push(text);
        }
      },
    },
    {
      // XHTML mail writes `<title/>`, which would otherwise hide what follows.
      recognizeSelfClosing: true,
      // The parser then skips text with `indexOf`, and not character by character.
      decodeEntities: false,
    },
  );

  for (let offset = 0; offset < source.length;) {
    const chunk = sliceChunk(source, offset);
    parser.write(chunk);
    offset += chunk.length;
    await task.yieldIfDue();
  }
  parser.end();

  return {
    markup: markupParts.join(''),
    stylesheet: sanitizeStylesheet(cssParts.join(''), options.scope, options),
    isEmpty,
  };
}
