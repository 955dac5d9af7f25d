import type { SearchTerm } from '../../types/query';
import { BOUNDARY_TOKEN, splitIntoWords, UNSPACED_CHARACTERS } from './tokens';

/** A half-open range of UTF-16 indexes. */
export interface TextRange {
  start: number;
  end: number;
}

interface LocatedToken extends TextRange {
  token: string;
}

/** One character of an unspaced script with its voicing mark, or a word of any other script. */
const WORD = new RegExp(
  `[${UNSPACED_CHARACTERS}][\\u1160-\\u11FF\\u3099\\u309A\\uFF9E\\uFF9F]*` +
    `|(?:(?![${UNSPACED_CHARACTERS}])[\\p{L}\\p{N}\\p{M}\\u00AD])+`,
  'gu',
);

/** Returns the ranges of `text` that match a term, in order and without overlap. */
export function findHighlights(text: string, terms: SearchTerm[]): TextRange[] {
  if (terms.length === 0) {
    return [];
  }
  const tokens = locateTokens(text);
  return mergeRanges(terms.flatMap((term) => findTermRanges(tokens, term)));
}

function locateTokens(text: string): LocatedToken[] {
  return Array.from(text.matchAll(WORD)).flatMap(({ 0: word, index }) =>
    splitIntoWords(word).map((token) => ({ token, start: index, end: index + word.length })),
  );
}

function findTermRanges(tokens: LocatedToken[], term: SearchTerm): TextRange[] {
  const expectedTokens = term.tokens.filter((token) => token !== BOUNDARY_TOKEN);
  const lastOffset = expectedTokens.length - 1;
  return tokens.flatMap(({ start }, index) => {
    const last = tokens[index + lastOffset];
    const isMatch = expectedTokens.every((expected, offset) => {
      const actual = tokens[index + offset]?.token;
      return term.isPrefix && offset === lastOffset
        ? actual?.startsWith(expected)
        : actual === expected;
    });
    return isMatch && last ? [{ start, end: last.end }] : [];
  });
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}
