// Each change of a record gives it a new change sequence. A client that holds every own record of
// some sequences names them in its pulls, which then skip those records but no later change.
import { z } from 'zod';

/** Keeps the query string below 1 KB for sequences of 7 digits. */
const MAX_RANGE_COUNT = 50;

/** Both bounds are included. */
export const sequenceRangeSchema = z.tuple([z.int().min(0), z.int().min(0)]);
export type SequenceRange = z.output<typeof sequenceRangeSchema>;

/** Reads the output of `formatSequenceRanges`. */
export const sequenceRangeListSchema = z
  .string()
  .regex(/^\d{1,15}-\d{1,15}(,\d{1,15}-\d{1,15})*$/, 'Expected ranges such as 3-502,510-510.')
  .transform(text => text.split(',').map(range => range.split('-').map(Number) as SequenceRange))
  .refine(
    ranges => ranges.length <= MAX_RANGE_COUNT && ranges.every(([first, last]) => first <= last),
    `Expected at most ${MAX_RANGE_COUNT} ranges, each with its lower bound first.`,
  );

export function formatSequenceRanges(ranges: readonly SequenceRange[]): string | undefined {
  return ranges.map(range => range.join('-')).join() || undefined;
}

/** Joins ranges that overlap or touch, and drops the last ones beyond `MAX_RANGE_COUNT`. */
export function mergeSequenceRanges(ranges: readonly SequenceRange[]): SequenceRange[] {
  const mergedRanges: SequenceRange[] = [];
  for (const [first, last] of [...ranges].sort((left, right) => left[0] - right[0])) {
    const previous = mergedRanges.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else mergedRanges.push([first, last]);
  }
  return mergedRanges.slice(0, MAX_RANGE_COUNT);
}
