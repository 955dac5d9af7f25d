import { decodeHTML } from 'entities';
import type { Body } from '../types/recordParts';
import { collapseWhitespace, truncateText } from './text';

export const SNIPPET_LENGTH = 160;

const MARKUP_START = /[a-z/!?]/iy;

/** The tags that affect the text. Any other tag is dropped. */
const SIGNIFICANT_TAG =
  /(\/?)(p|div|br|td|th|tr|li|h[1-6]|table|blockquote|hr|pre|dt|dd|section|article|header|footer|style|script|title|xml)[\s/>]/iy;

/** The end tags of the elements whose content is not displayed. */
const HIDDEN_ELEMENT_ENDS: Record<string, RegExp> = {
  style: /<\/style/gi,
  script: /<\/script/gi,
  title: /<\/title/gi,
  xml: /<\/xml/gi,
};

export function containsHtmlTag(text: string): boolean {
  return /<[a-z!]/i.test(text);
}

/** Collects displayed text into lines. */
class LineCollector {
  readonly lines: string[] = [];
  length = 0;
  /** The current line, with character references still encoded. */
  source = '';

  /** Ends the line, even an empty one, but never adds a second blank line in a row. */
  breakLine(): void {
    const { source } = this;
    const line = collapseWhitespace(source.includes('&') ? decodeHTML(source) : source);
    if (line !== '' || this.lines.at(-1)) {
      this.lines.push(line);
      this.length += line.length;
    }
    this.source = '';
  }

  endBlock(): void {
    if (/\S/.test(this.source)) {
      this.breakLine();
    }
    this.source = '';
  }

  addPreformattedText(text: string): void {
    text.split('\n').forEach((line, index) => {
      if (index > 0) {
        this.breakLine();
      }
      this.source += line;
    });
  }
}

/** Returns the index after `terminator`, or the end of `html` when it is absent. */
function skipPast(html: string, terminator: string, start: number): number {
  const index = html.indexOf(terminator, start);
  return index < 0 ? html.length : index + terminator.length;
}

function matchAt(pattern: RegExp, html: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(html);
}

/**
 * Returns the displayed text with one line per block, for search, snippets and plain-text fields.
 * It takes linear time, and stops at the first line that ends past `sufficientLength` characters.
 */
export function convertHtmlToText(html: string, sufficientLength = Infinity): string {
  const collector = new LineCollector();
  let isPreformatted = false;
  let position = 0;
  while (position < html.length && collector.length < sufficientLength) {
    const tagStart = html.indexOf('<', position);
    const text = html.slice(position, tagStart < 0 ? html.length : tagStart);
    if (isPreformatted) {
      collector.addPreformattedText(text);
    } else {
      collector.source += text;
    }
    if (tagStart < 0) {
      break;
    }
    if (matchAt(MARKUP_START, html, tagStart + 1) === null) {
      collector.source += '<';
      position = tagStart + 1;
      continue;
    }
    position = skipPast(html, html.startsWith('<!--', tagStart) ? '-->' : '>', tagStart + 2);
    const tag = matchAt(SIGNIFICANT_TAG, html, tagStart + 1);
    if (tag === null) {
      continue;
    }
    const isStartTag = tag[1] === '';
    const name = tag[2]!.toLowerCase();
    const hiddenElementEnd = HIDDEN_ELEMENT_ENDS[name];
    if (hiddenElementEnd) {
      if (isStartTag && html[position - 2] !== '/') {
        position = matchAt(hiddenElementEnd, html, position)?.index ?? html.length;
      }
    } else if (name === 'br') {
      collector.breakLine();
    } else if (name === 'td' || name === 'th') {
      collector.source += ' ';
    } else {
      collector.endBlock();
      isPreformatted = name === 'pre' ? isStartTag : isPreformatted;
    }
  }
  collector.endBlock();
  return collector.lines.join('\n').trimEnd();
}

export function getBodyText(body: Body, sufficientLength = Infinity): string {
  return body.format === 'html' ? convertHtmlToText(body.content, sufficientLength) : body.content;
}

/** Returns the start of the body's text as one line, for list rows. */
export function getBodySnippet(body: Body): string {
  const start = getBodyText(body, SNIPPET_LENGTH)
    .trimStart()
    .slice(0, SNIPPET_LENGTH * 2);
  return truncateText(collapseWhitespace(start), SNIPPET_LENGTH);
}
