import { describe, expect, it } from 'vitest';
import {
  createCorrection,
  createSequentialId,
  createVisit,
} from '../../../test/support/data/visits';
import type { Assessment } from '../assessments/assessmentSchemas';
import { findReplacements, selectPrimaryVisit } from './selectPrimaryVisit';

const APPROVED = { status: 'approved' } as const;
const NO_DAMAGE = { exclusionReason: 'no_damage' } as const;

function createChoice(primaryDay: number, seenDays: number[]) {
  return { primaryId: createSequentialId(primaryDay), seenIds: seenDays.map(createSequentialId) };
}

describe('selectPrimaryVisit', () => {
  it.each<[string, Partial<Assessment>[], ReturnType<typeof createChoice> | null, number]>([
    ['the latest visit', [{}, {}, {}], null, 3],
    ['the latest approved visit', [APPROVED, APPROVED, {}], null, 2],
    ['the greater id of equal times', [{ visitedAt: createVisit(2).visitedAt }, {}], null, 2],
    ['no practice record', [{}, { ...APPROVED, exclusionReason: 'practice' }], null, 1],
    ['the choice over an approved visit that was seen', [{}, APPROVED], createChoice(1, [1, 2]), 1],
    ['the choice over a new unapproved visit', [{}, {}, {}], createChoice(1, [1, 2]), 1],
    ['the choice over a new earlier visit', [APPROVED, {}, {}], createChoice(2, [2, 3]), 2],
    [
      'a new, later and approved visit over the choice',
      [{}, {}, APPROVED],
      createChoice(1, [1, 2]),
      3,
    ],
    ['the latest visit when the chosen one has left', [{}, {}], createChoice(9, [1, 2, 9]), 2],
    ['a no-damage visit over an earlier one', [{}, NO_DAMAGE], null, 2],
    [
      'a no-damage choice over the rejected visit',
      [NO_DAMAGE, APPROVED],
      createChoice(1, [1, 2]),
      1,
    ],
    ['a new visit after a no-damage choice', [NO_DAMAGE, APPROVED, {}], createChoice(1, [1, 2]), 3],
    ['an unapproved visit after no damage', [APPROVED, { ...APPROVED, ...NO_DAMAGE }, {}], null, 3],
  ])('selects %s', (_name, overridesByDay, choice, expectedDay) => {
    const visits = overridesByDay.map((overrides, index) => createVisit(index + 1, overrides));
    expect(selectPrimaryVisit(visits, choice).id).toBe(createSequentialId(expectedDay));
  });

  it('applies a choice to the corrections of the visits that were seen', () => {
    const [chosenVisit, rejectedVisit] = [createVisit(1), createVisit(2)];
    const correction = createCorrection(chosenVisit, 3);
    const visits = [
      chosenVisit,
      rejectedVisit,
      correction,
      createCorrection(rejectedVisit, 4, APPROVED),
    ];
    expect(selectPrimaryVisit(visits, createChoice(1, [1, 2]))).toBe(correction);
  });
});

describe('findReplacements', () => {
  it.each<[Partial<Assessment>, Partial<Assessment>, boolean]>([
    [{}, {}, true],
    [{ status: 'returned' }, {}, true],
    [APPROVED, {}, false],
    [APPROVED, APPROVED, true],
    [{}, { status: 'draft' }, false],
    [{}, { exclusionReason: 'practice' }, false],
  ])(
    'replaces the original %j by the correction %j: %s',
    (originalState, correctionState, isReplaced) => {
      const original = createVisit(1, originalState);
      const visits = [original, createCorrection(original, 2, correctionState)];
      expect([...findReplacements(visits).keys()]).toEqual(isReplaced ? [original.id] : []);
    },
  );

  it('replaces the earlier of two corrections, unless only that one is approved', () => {
    const original = createVisit(1);
    const [earlierCorrection, laterCorrection] = [
      createCorrection(original, 2),
      createCorrection(original, 3),
    ];
    expect(
      Object.fromEntries(findReplacements([laterCorrection, original, earlierCorrection])),
    ).toEqual({
      [original.id]: laterCorrection.id,
      [earlierCorrection.id]: laterCorrection.id,
    });
    expect([
      ...findReplacements([original, { ...earlierCorrection, ...APPROVED }, laterCorrection]),
    ]).toEqual([[original.id, earlierCorrection.id]]);
  });

  it('follows a chain of corrections whose clocks run backward', () => {
    const original = createVisit(3);
    const firstCorrection = createCorrection(original, 2);
    const lastCorrection = createCorrection(firstCorrection, 1);
    expect(selectPrimaryVisit([original, firstCorrection, lastCorrection])).toBe(lastCorrection);
  });

  it('leaves a visit of a cycle', () => {
    const visits = [1, 2].map(day =>
      createVisit(day, { supersedesId: createSequentialId(3 - day) }),
    );
    expect(findReplacements(visits).size).toBeLessThan(visits.length);
  });
});
