const NO_BREAK_SPACE = '\u00a0';

/** Joins short `phrases` so that a line breaks only between them, never inside "2.3 MB". */
export function joinPhrases(phrases: readonly string[], separator = ' · '): string {
  return phrases.map((phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE)).join(separator);
}
