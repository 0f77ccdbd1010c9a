import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCoverage, formatVisitedPercent } from './coverageCounts';
import { decodeOutcomes, encodeOutcomes } from './outcomePage';
import { OUTCOME_KINDS } from './outcomeSchemas';
import { decodePointRuns, encodePointRuns } from './pointRuns';

/** An import numbers points from its time in microseconds. */
const FIRST_POINT_ID = 1_800_000_000_000_000;

const pointIdArbitrary = fc.nat(60).map(offset => String(FIRST_POINT_ID + offset));

test('point runs keep a set of ids', () => {
  fc.assert(
    fc.property(fc.array(pointIdArbitrary, { maxLength: 80, size: 'max' }), pointIds => {
      expect(decodePointRuns(encodePointRuns(pointIds))).toEqual([...new Set(pointIds)].sort());
    }),
  );
});

test('consecutive points take one run', () => {
  const pointIds = Array.from({ length: 5_000 }, (_, index) => FIRST_POINT_ID + index);
  expect(encodePointRuns(pointIds)).toEqual([FIRST_POINT_ID, 5_000]);
});

test('a page keeps each outcome that is not retracted', () => {
  const outcomeArbitrary = fc
    .record({
      id: fc.uuid(),
      addressPointId: pointIdArbitrary,
      outcome: fc.constantFrom(...OUTCOME_KINDS),
      recordedAt: fc.nat().map(offsetMs => new Date(Date.UTC(2024, 6) + offsetMs).toISOString()),
      note: fc.option(fc.string()),
      seenRequestIds: fc.array(fc.uuid()),
      isRetracted: fc.boolean(),
      userId: fc.constantFrom('a', 'b', 'c'),
    })
    .map(outcome => ({ ...outcome, userName: outcome.userId.toUpperCase() }));
  fc.assert(
    fc.property(fc.array(outcomeArbitrary), outcomes => {
      expect(decodeOutcomes(encodeOutcomes(outcomes))).toEqual(
        outcomes.filter(outcome => !outcome.isRetracted),
      );
    }),
  );
});

test.each([
  [0, '0%'],
  [1, '<1%'],
  [999, '99%'],
  [1_000, '100%'],
])('%i of 1,000 addresses is %s', (visitedCount, expected) => {
  const counts = countCoverage([
    { status: 'no_damage', addressCount: visitedCount },
    { status: 'unvisited', addressCount: 1_000 - visitedCount },
  ]);
  expect(formatVisitedPercent(counts)).toBe(expected);
});
