/** The first index below `length` for which `isMatch` holds, or `length`. It must hold for every later index too. */
export function findFirstIndex(
  length: number,
  isMatch: (index: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
