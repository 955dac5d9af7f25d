/**
 * Returns the first index below `length` that satisfies `isReached`, or `length`. `isReached` must
 * be false for a prefix of the indexes and true for the rest.
 */
export function findFirstIndex(length: number, isReached: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
