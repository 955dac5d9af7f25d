import { escapeText } from 'entities';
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

export interface SanitizerOptions extends AttributeContext {
  /** The selector of the element that will contain the markup. Style rules are limited to it. */
  scope: string;
}

export interface SanitizedHtml {
  markup: string;
  stylesheet: string;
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
  let outputDepth = 0;
  let hiddenElement: { name: string; depth: number } | null = null;

  function openElement(elementName: string, attributes: Attributes): string {
    if (hiddenElement) {
      return '';
    }
    const outputName = getOutputName(elementName);
    if (outputName === null) {
      if (HIDDEN_ELEMENTS.has(elementName)) {
        hiddenElement = { name: elementName, depth: endTags.length };
      } else if (UNESCAPED_TEXT_TAG.test(elementName)) {
        markupParts.push(escapeText(source.slice(parser.startIndex, parser.endIndex + 1)));
      }
      return '';
    }
    const isVoid = VOID_ELEMENTS.has(outputName);
    if (!isVoid && outputDepth >= MAX_ELEMENT_DEPTH) {
      markupParts.push(outputName === 'div' || outputName === 'p' ? '<br>' : ' ');
      return '';
    }
    markupParts.push(buildStartTag(outputName, attributes, options));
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
          markupParts.push(escapeText(text));
        } else if (hiddenElement.name === 'style') {
          cssParts.push(text);
        }
      },
    },
    // XHTML mail writes `<title/>`, which would otherwise hide what follows.
    { recognizeSelfClosing: true },
  );

  for (let offset = 0; offset < source.length; offset += CHUNK_LENGTH) {
    parser.write(source.slice(offset, offset + CHUNK_LENGTH));
    await task.yieldIfDue();
  }
  parser.end();

  return {
    markup: markupParts.join(''),
    stylesheet: sanitizeStylesheet(cssParts.join(''), options.scope, options),
  };
}
