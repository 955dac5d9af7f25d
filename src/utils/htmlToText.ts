import { decodeHTML } from 'entities';
import type { Body } from '../types/recordParts';
import type { Task } from '../types/task';
import { collapseWhitespace, truncateText } from './text';

export const SNIPPET_LENGTH = 160;

/** A few milliseconds of work without a JIT. */
const STEP_LENGTH = 64 * 1024;

/** What the text from `<` to the next `>` does. A pattern finds the end of hidden content. */
type TagEffect =
  | 'none'
  | 'comment'
  | 'block'
  | 'lineBreak'
  | 'cell'
  | 'preformattedStart'
  | 'preformattedEnd'
  | RegExp;

const MARKUP_START_CHARACTERS = new Set('abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ/!?');

const BLOCK_NAME =
  /^(?:p|div|tr|li|h[1-6]|table|blockquote|hr|dt|dd|section|article|header|footer)$/;

const HIDDEN_ELEMENT_ENDS = new Map(
  ['style', 'script', 'title', 'xml'].map((name) => [name, new RegExp(`</${name}`, 'gi')]),
);

export function containsHtmlTag(text: string): boolean {
  return /<[a-z!]/i.test(text);
}

/** Native replacements handle the usual cases, which the decoder and the pattern are slow at. */
function decodeLine(source: string): string {
  const text = source.replaceAll('&nbsp;', ' ');
  const line = (text.includes('&') ? decodeHTML(text) : text)
    .replaceAll('\n', ' ')
    .replaceAll('\t', ' ')
    .replaceAll('\u00a0', ' ')
    .trim();
  return line.includes('  ') ? line.replace(/ {2,}/g, ' ') : line;
}

/** Collects displayed text into lines. */
class LineCollector {
  readonly lines: string[] = [];
  length = 0;
  /** The current line, with character references still encoded. */
  source = '';

  /** Ends the line, even an empty one, but never adds a second blank line in a row. */
  breakLine(): void {
    const line = decodeLine(this.source);
    if (line !== '' || this.lines.at(-1)) {
      this.lines.push(line);
      this.length += line.length;
    }
    this.source = '';
  }

  endBlock(): void {
    if (this.source.trim() !== '') {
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

/** Returns the index of the next `<` that starts markup, or the end of `html`. */
function findMarkup(html: string, start: number): number {
  let index = html.indexOf('<', start);
  while (index >= 0 && !MARKUP_START_CHARACTERS.has(html[index + 1]!)) {
    index = html.indexOf('<', index + 1);
  }
  return index < 0 ? html.length : index;
}

/** Returns the index after `terminator`, or the end of `html` when it is absent. */
function findIndexAfter(html: string, terminator: string, start: number): number {
  const index = html.indexOf(terminator, start);
  return index < 0 ? html.length : index + terminator.length;
}

/** `tag` is the text between `<` and `>`. */
function getTagEffect(tag: string): TagEffect {
  if (tag.startsWith('!--')) {
    return 'comment';
  }
  const isEndTag = tag.startsWith('/');
  const name = /^\/?([a-z][^\s/]*)/i.exec(tag)?.[1]!.toLowerCase() ?? '';
  switch (name) {
    case 'br':
      return 'lineBreak';
    case 'td':
    case 'th':
      return 'cell';
    case 'pre':
      return isEndTag ? 'preformattedEnd' : 'preformattedStart';
  }
  const hiddenContentEnd = isEndTag || tag.endsWith('/') ? null : HIDDEN_ELEMENT_ENDS.get(name);
  return hiddenContentEnd ?? (BLOCK_NAME.test(name) ? 'block' : 'none');
}

/** Yields after each `STEP_LENGTH` characters of `html`, and returns the text. */
function* convertInSteps(html: string, sufficientLength: number): Generator<void, string> {
  const collector = new LineCollector();
  // Editors repeat a few tags many times.
  const effectsByTag = new Map<string, TagEffect>();
  let isPreformatted = false;
  let position = 0;
  let stepEnd = STEP_LENGTH;
  while (position < html.length && collector.length < sufficientLength) {
    if (position > stepEnd) {
      stepEnd = position + STEP_LENGTH;
      yield;
    }
    const tagStart = findMarkup(html, position);
    if (isPreformatted) {
      collector.addPreformattedText(html.slice(position, tagStart));
    } else if (tagStart > position) {
      collector.source += html.slice(position, tagStart);
    }
    position = html.indexOf('>', tagStart) + 1;
    if (position === 0) {
      break;
    }
    const tag = html.slice(tagStart + 1, position - 1);
    let effect = effectsByTag.get(tag);
    if (effect === undefined) {
      effectsByTag.set(tag, (effect = getTagEffect(tag)));
    }
    switch (effect) {
      case 'none':
        break;
      case 'block':
        collector.endBlock();
        break;
      case 'lineBreak':
        collector.breakLine();
        break;
      case 'cell':
        collector.source += ' ';
        break;
      case 'preformattedStart':
      case 'preformattedEnd':
        collector.endBlock();
        isPreformatted = effect === 'preformattedStart';
        break;
      case 'comment':
        position = findIndexAfter(html, '-->', tagStart + 2);
        break;
      default:
        effect.lastIndex = position;
        position = effect.exec(html)?.index ?? html.length;
    }
  }
  collector.endBlock();
  return collector.lines.join('\n').trimEnd();
}

/**
 * Returns the displayed text with one line per block, for search, snippets and plain-text fields.
 * It takes linear time, and stops at the first line that ends past `sufficientLength` characters.
 */
export function convertHtmlToText(html: string, sufficientLength = Infinity): string {
  const steps = convertInSteps(html, sufficientLength);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Like `getBodyText`, and lets the UI run during a long body. */
export async function readBodyText(body: Body, task: Task): Promise<string> {
  if (body.format !== 'html') {
    return body.content;
  }
  const steps = convertInSteps(body.content, Infinity);
  let step = steps.next();
  while (!step.done) {
    await task.yieldIfDue();
    step = steps.next();
  }
  return step.value;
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
