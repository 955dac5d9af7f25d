import type { SearchTerm } from '../../types/query';
import { collapseWhitespace } from '../../utils/text';
import { findHighlights } from './highlights';
import { BOUNDARY_TOKEN, foldText, hasUnspacedCharacter } from './tokens';

const SNIPPET_LENGTH = 160;

/** The text kept before the match: little enough that the match is on the first line of a row. */
const LEAD_LENGTH = 24;

/** About 200 characters that end at a space where there is one. */
const CHUNK = /[\s\S]{1,200}\S{0,60}/gu;

const TOKEN_SEPARATOR = `[^a-z\\d\\u0080-\\uDFFF\\uE001-\\uFFFF]`;

/** Returns one line of `text` around its first match, or null when no term matches. */
export function buildSnippet(text: string, terms: SearchTerm[]): string | null {
  if (terms.length === 0) {
    return null;
  }
  // Locating tokens is slow, so tests on the folded text first find the chunk of the match.
  const mayMatch = createFoldedTextTest(terms);
  let previous = { chunk: '', folded: '' };
  for (const { 0: chunk, index } of text.matchAll(CHUNK)) {
    const folded = foldText(chunk).toLowerCase();
    const [match] = mayMatch(previous.folded + folded)
      ? findHighlights(previous.chunk + chunk, terms)
      : [];
    if (match) {
      return cutSnippet(text, index - previous.chunk.length + match.start);
    }
    previous = { chunk, folded };
  }
  return null;
}

function createFoldedTextTest(terms: SearchTerm[]): (folded: string) => boolean {
  const tests = terms.map(({ tokens, isPrefix }) => {
    const words = tokens.filter((token) => token !== BOUNDARY_TOKEN);
    const ending = isPrefix ? '' : `(?:${TOKEN_SEPARATOR}|$)`;
    const source = `(?:^|${TOKEN_SEPARATOR})${words.join(`${TOKEN_SEPARATOR}+`)}${ending}`;
    return { words, pattern: new RegExp(source) };
  });
  return (folded) =>
    tests.some(
      ({ words, pattern }) => words.every((word) => folded.includes(word)) && pattern.test(folded),
    );
}

function cutSnippet(text: string, matchStart: number): string {
  const fullLead = text.slice(Math.max(0, matchStart - LEAD_LENGTH), matchStart);
  // Characters of unspaced scripts are twice as wide.
  const lead = hasUnspacedCharacter(fullLead) ? fullLead.slice(-LEAD_LENGTH / 2) : fullLead;
  const start =
    lead.length < matchStart ? `…${lead.replace(/^\S*\s+|^[\uDC00-\uDFFF]/, '')}` : lead;
  const rest = text.slice(matchStart, matchStart + SNIPPET_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  return collapseWhitespace(start + rest);
}
