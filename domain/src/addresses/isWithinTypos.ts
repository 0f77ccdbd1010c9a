import measureEditDistance from 'damerau-levenshtein';

/** A typo adds, omits or replaces a letter, or transposes two. */
export function isWithinTypos(left: string, right: string, typoLimit: number): boolean {
  if (left === right || typoLimit === 0) return left === right;
  return (
    Math.abs(left.length - right.length) <= typoLimit &&
    measureEditDistance(left, right).steps <= typoLimit
  );
}
