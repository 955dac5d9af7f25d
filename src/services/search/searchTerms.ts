import type { SearchTerm } from '../../types/query';
import { BOUNDARY_TOKEN, hasUnspacedCharacter, splitIntoTokens } from './tokens';

/** Bounds the cost of a pasted page of text. Later terms are ignored. */
const MAX_TERM_COUNT = 32;

/** Phone keyboards replace straight quotes with the typographic ones of their language. */
const QUOTE = /["“”„«»＂]/;

/**
 * Parses any text. Each word is a prefix, and a quoted phrase is exact once its quote is closed.
 * Nothing else has a meaning: punctuation only separates tokens.
 */
export function parseSearchTerms(text: string): SearchTerm[] {
  const sections = text.split(QUOTE);
  return sections
    .flatMap((section, index) => {
      const isQuoted = index % 2 === 1;
      const isLastSection = index === sections.length - 1;
      return isQuoted
        ? createTerms([section], isLastSection)
        : createTerms(section.split(/[^\S\uFEFF]+/), true);
    })
    .slice(0, MAX_TERM_COUNT);
}

function createTerms(phrases: string[], isPrefix: boolean): SearchTerm[] {
  return phrases.flatMap((phrase) => {
    const allTokens = splitIntoTokens(phrase);
    // The matching text may continue where the typed text ends.
    const tokens = allTokens.at(-1) === BOUNDARY_TOKEN ? allTokens.slice(0, -1) : allTokens;
    const lastToken = tokens.at(-1);
    return lastToken === undefined
      ? []
      : [{ tokens, isPrefix: isPrefix && !hasUnspacedCharacter(lastToken) }];
  });
}
