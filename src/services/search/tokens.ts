/**
 * The one definition of a token, shared by the index, queries and highlighting. Text is folded
 * here and not by SQLite, whose `unicode61` tokenizer strips only Latin accents, ignores character
 * width and takes a whole Japanese sentence for one word.
 */

/** Stops a phrase from matching across fields, or across punctuation in an unspaced script. */
export const BOUNDARY_TOKEN = '\uE000';

/** Starts the token of a person. Folding removes private-use characters, so no text yields it. */
const PERSON_TOKEN_PREFIX = '\uE001';

/**
 * The scripts whose words are not delimited by spaces, as the body of a character class: Thai,
 * Lao, Myanmar, Khmer, Hangul, kana and Han. Each character is a token, and a word is a phrase.
 */
export const UNSPACED_CHARACTERS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1100-\\u11FF\\u1780-\\u17FF\\u3005-\\u3007\\u3041-\\u30FA' +
  '\\u30FC-\\u31FF\\u3400-\\u9FFF\\uAC00-\\uD7FF\\uF900-\\uFAFF\\uFF66-\\uFFDC\\u{20000}-\\u{3FFFF}';

const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_CHARACTERS}]`, 'u');
const UNSPACED_RUN = new RegExp(`[${UNSPACED_CHARACTERS}](?:\\n?[${UNSPACED_CHARACTERS}])*`, 'gu');

/** Starts at NUL or a non-ASCII character and ends before the next visible ASCII character. */
const NON_ASCII_RUN = /[^\x01-\x7F][^!-~]*/g;

/** Accents, Hebrew and Arabic vowel points, invisible characters and variation selectors. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u064B-\u065F\u0670\uFE00-\uFE0F]|[\u00AD\u0640\u200B-\u200D\u2060\uFEFF]|\uDB40[\uDD00-\uDDEF]/g;

/** Symbols are removed before decomposition, which would turn ™ into letters of the word before. */
const SEPARATORS = /[^\p{L}\p{N}\p{M}\n\u00AD\u200B-\u200D\u2060\uFEFF]+/gu;

/** Letters that Unicode does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/**
 * Anything but the commonest characters that folding leaves unchanged: kana, Han, Hangul and
 * lower-case Cyrillic. Without a JIT, `SEPARATORS` takes ten times longer per character than this.
 */
const FOLDABLE_RUN =
  /[^\n \u0430-\u0438\u043A-\u044F\u3041-\u3096\u30A1-\u30FA\u4E00-\u9FFF\uAC00-\uD7A3]+/g;

const TOKEN = /[a-z\d\u0080-\uFFFF]+/g;

const MAX_CACHED_RUN_LENGTH = 2;
const MAX_CACHED_RUN_COUNT = 4096;

/** Nearly every run is one of a few accented letters and punctuation marks. */
function cacheShortRuns(fold: (run: string) => string): (run: string) => string {
  const foldedRuns = new Map<string, string>();
  return (run) => {
    if (run.length > MAX_CACHED_RUN_LENGTH) {
      return fold(run);
    }
    if (foldedRuns.size >= MAX_CACHED_RUN_COUNT) {
      foldedRuns.clear();
    }
    const folded = foldedRuns.get(run) ?? fold(run);
    foldedRuns.set(run, folded);
    return folded;
  };
}

const foldCharacters = cacheShortRuns((run) =>
  run
    .replace(SEPARATORS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter),
);

const foldNonAsciiRun = cacheShortRuns((run) =>
  run
    .replace(FOLDABLE_RUN, foldCharacters)
    .normalize('NFC')
    .replace(UNSPACED_RUN, splitUnspacedRun),
);

/**
 * Removes accents and character width and puts spaces around the characters of unspaced scripts.
 * ASCII is left as it is, because the index's tokenizer folds its case and splits it.
 */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_RUN, foldNonAsciiRun);
}

/** A run continues over one line break, because plain-text mail is wrapped inside words. */
function splitUnspacedRun(run: string): string {
  return ` ${Array.from(run).join(' ')} ${BOUNDARY_TOKEN} `;
}

/** Returns the tokens that the index holds for `text`. */
export function splitIntoTokens(text: string): string[] {
  return foldText(text).toLowerCase().match(TOKEN) ?? [];
}

/** Returns the tokens of `text` without boundaries, for matching that may be lenient. */
export function splitIntoWords(text: string): string[] {
  return splitIntoTokens(text).filter((token) => token !== BOUNDARY_TOKEN);
}

export function hasUnspacedCharacter(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

export function getPersonToken(personId: number): string {
  return `${PERSON_TOKEN_PREFIX}${personId}`;
}
