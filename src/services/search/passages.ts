/** Folding, indexing or searching this many characters takes about the time budget of a task. */
export const PASSAGE_LENGTH = 100_000;

/** A phrase that is shorter than this lies wholly in one passage. */
const OVERLAP_LENGTH = 2000;
const MAX_WORD_LENGTH = 200;

/** Returns the first index from `index` that is not inside a word or a surrogate pair. */
function findWordBoundary(text: string, index: number): number {
  const following = text.slice(index, index + MAX_WORD_LENGTH);
  const spaceIndex = following.search(/\s/);
  return index + (spaceIndex >= 0 ? spaceIndex : Math.max(0, following.search(/[^\uDC00-\uDFFF]/)));
}

/** Returns `text` in overlapping parts, so that work on a long text can yield between them. */
export function splitIntoPassages(text: string): string[] {
  return Array.from({ length: Math.ceil(text.length / PASSAGE_LENGTH) }, (_value, index) => {
    const start = index * PASSAGE_LENGTH;
    return text.slice(
      index === 0 ? 0 : findWordBoundary(text, start),
      findWordBoundary(text, start + PASSAGE_LENGTH + OVERLAP_LENGTH),
    );
  });
}
