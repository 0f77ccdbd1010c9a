import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createProfile, type RecordOverrides } from '../../../test/support/data/matchRecords';
import { createMatchFinder } from '../duplicates/findMatches';
import { hasConflict, matchProfiles } from '../duplicates/matchRecords';
import { groupDuplicates } from './groupDuplicates';

/** The visit ids of each property, the primary first. */
type DecidedIds = string[][];

function getVisitTime(day: number): string {
  return new Date(Date.UTC(2027, 0, day)).toISOString();
}

function createDecision(profiles: ReturnType<typeof createProfile>[], properties: DecidedIds) {
  const visits = properties.flatMap((ids, propertyIndex) =>
    ids.map((id, index) => {
      const address = profiles.find(({ record }) => record.id === id)!.record;
      return { id, propertyIndex, isPrimary: index === 0, address };
    }),
  );
  return { visits, choosesPrimary: true };
}

function createProfiles(records: Record<string, RecordOverrides>) {
  return Object.entries(records).map(([id, overrides], index) =>
    createProfile(id, {
      visitedAt: getVisitTime(10 + index),
      createdAt: getVisitTime(10 + index),
      ...overrides,
    }),
  );
}

/** Groups `records` with `edits`, which are made after the decisions. */
function groupEditedRecords(
  records: Record<string, RecordOverrides>,
  decidedIds: DecidedIds[],
  edits: Record<string, RecordOverrides>,
) {
  const decisions = decidedIds.map(ids => createDecision(createProfiles(records), ids));
  const editedRecords = { ...records, ...edits };
  const outcomes = Object.fromEntries(groupDuplicates(createProfiles(editedRecords), decisions));
  return { outcomes, countedIds: Object.keys(editedRecords).filter(id => outcomes[id]!.isCounted) };
}

function groupRecords(records: Record<string, RecordOverrides>, ...decidedIds: DecidedIds[]) {
  return groupEditedRecords(records, decidedIds, {});
}

describe('flags', () => {
  it('points the later record to its best earlier match', () => {
    const { outcomes } = groupRecords({
      neighbor: { street: '14 Main St' },
      first: { eastM: 40 },
      second: {},
    });
    expect(outcomes.neighbor).toMatchObject({ duplicateOfId: null, isCounted: true });
    expect(outcomes.first).toMatchObject({
      duplicateOfId: null,
      isLikelyDuplicate: true,
      propertyId: 'second',
    });
    expect(outcomes.second).toMatchObject({
      duplicateOfId: 'first',
      duplicateLevel: 'likely',
      duplicateResolution: 'unresolved',
    });
  });

  it.each(['ans', 'asn', 'nas', 'nsa', 'san', 'sna'])(
    'never joins two addresses through an ambiguous one, in order %s',
    order => {
      const streets: Record<string, string> = { a: '12 Main', n: '12 N Main', s: '12 S Main' };
      const { countedIds, outcomes } = groupRecords(
        Object.fromEntries([...order].map(id => [id, { street: streets[id] }])),
      );
      expect(countedIds).toHaveLength(2);
      expect(
        Object.values(outcomes).filter(outcome => outcome.duplicateLevel === 'likely'),
      ).toHaveLength(1);
    },
  );

  it('does not chain unnumbered records along a road', () => {
    const [a, b, c] = [0, 12, 24].map(eastM => ({ street: 'Route 2', eastM }));
    expect(groupRecords({ a: a!, b: b!, c: c! }).countedIds).toEqual(['b', 'c']);
  });

  it('keeps a record out of a group when it is confirmed separate from one member', () => {
    expect(groupRecords({ a: {}, b: {}, c: { confirmedSeparateIds: ['a'] } }).countedIds).toEqual([
      'b',
      'c',
    ]);
  });
});

describe('counting rule', () => {
  it('counts the latest visit, whichever arrived last', () => {
    const records = { a: { visitedAt: getVisitTime(20), status: 'returned' }, b: {} } as const;
    expect(groupRecords(records).countedIds).toEqual(['a']);
  });

  it('prefers the latest approved visit', () => {
    const records = { a: { status: 'approved' }, b: { status: 'approved' }, c: {} } as const;
    expect(groupRecords(records).countedIds).toEqual(['b']);
  });

  it('prefers the chosen primary, and reports confirmed and likely duplicates apart', () => {
    const { outcomes } = groupRecords({ a: {}, b: { status: 'approved' }, c: {} }, [['a', 'b']]);
    expect(outcomes).toMatchObject({
      a: { isCounted: true, isLikelyDuplicate: false, needsDecision: true, visitCount: 3 },
      b: { isCounted: false, isLikelyDuplicate: false },
      c: { isCounted: false, isLikelyDuplicate: true },
    });
  });

  it('ends a choice when a later visit that the reviewer had not seen is approved', () => {
    const { countedIds, outcomes } = groupRecords({ a: {}, b: {}, c: { status: 'approved' } }, [
      ['a', 'b'],
    ]);
    expect(countedIds).toEqual(['c']);
    expect([outcomes.a!.isLikelyDuplicate, outcomes.b!.isLikelyDuplicate]).toEqual([true, false]);
  });

  it('lets a later decision override an earlier one, and keeps the rest of it', () => {
    const { countedIds, outcomes } = groupRecords(
      { a: {}, b: {}, c: {} },
      [['a', 'b', 'c']],
      [['a'], ['c']],
    );
    expect(countedIds).toEqual(['a', 'c']);
    expect(outcomes.b).toMatchObject({ propertyId: 'a', needsDecision: false });
    expect(groupRecords({ a: {}, b: {} }, [['a'], ['b']], [['a', 'b']]).countedIds).toEqual(['a']);
  });

  it('lets no draft or practice record displace another', () => {
    const { outcomes } = groupRecords({
      a: {},
      b: { status: 'draft' },
      c: { exclusionReason: 'practice' },
    });
    expect(outcomes).toMatchObject({
      a: { isCounted: true, visitCount: 1 },
      b: { isCounted: false, propertyId: null },
      c: { isCounted: false, propertyId: null },
    });
  });

  it('counts both records of a separate pair, and a third visit once', () => {
    const { countedIds, outcomes } = groupRecords({ a: {}, b: {}, c: {} }, [['a'], ['b']]);
    expect(countedIds).toEqual(['b', 'c']);
    expect(outcomes.b).toMatchObject({ duplicateOfId: 'a', duplicateResolution: 'separate' });
  });

  it('adds a confirmed duplicate with another address to a group without splitting it', () => {
    const { countedIds, outcomes } = groupRecords(
      { a: {}, b: {}, c: { street: '9 Elm St', eastM: 900 } },
      [['c', 'a']],
    );
    expect(countedIds).toEqual(['c']);
    expect(outcomes.c).toMatchObject({ duplicateOfId: 'a', duplicateReason: 'reviewer_decision' });
  });
});

describe('a decision after an edit', () => {
  const DISTANT = { street: '9 Elm St', eastM: 5_000 };

  it.each([
    ['lapses at a distant address', DISTANT, ['a', 'b']],
    ["lapses at the neighbor's address", { street: '14 Main St', eastM: 10 }, ['a', 'b']],
    ['lapses in another unit', { unit: 'Apt 2' }, ['a', 'b']],
    ['holds for a respelling and a moved pin', { street: '12 Main Street', eastM: 300 }, ['a']],
  ])('%s', (_name, edit, expectedIds) => {
    expect(groupEditedRecords({ a: {}, b: {} }, [[['a', 'b']]], { b: edit }).countedIds).toEqual(
      expectedIds,
    );
  });

  it('holds for addresses that never matched when a typo is fixed', () => {
    const records = { a: {}, b: { ...DISTANT, street: '9 Prospct St' } };
    const edits = { b: { ...DISTANT, street: '9 Prospect St' } };
    expect(groupEditedRecords(records, [[['a', 'b']]], edits).countedIds).toEqual(['a']);
  });

  it('holds for the visits that stay', () => {
    const { outcomes } = groupEditedRecords({ a: {}, b: {}, c: {} }, [[['a', 'b', 'c']]], {
      c: DISTANT,
    });
    expect(outcomes.b).toMatchObject({ propertyId: 'a', needsDecision: false });
  });

  it('lapses for two visits that move away together, and holds when all do', () => {
    const edits = { b: DISTANT, c: DISTANT };
    const listCountedIds = (allEdits: Record<string, RecordOverrides>) =>
      groupEditedRecords({ a: {}, b: {}, c: {} }, [[['a', 'b', 'c']]], allEdits).countedIds;
    expect(listCountedIds(edits)).toEqual(['a', 'c']);
    expect(listCountedIds({ ...edits, a: DISTANT })).toEqual(['a']);
  });

  it('passes to a correction, unless that has another address', () => {
    const listCountedIds = (decidedIds: DecidedIds, correction: RecordOverrides = {}) =>
      groupEditedRecords({ a: {}, b: {} }, [decidedIds], {
        correction: { supersedesId: 'a', visitedAt: getVisitTime(10), ...correction },
      }).countedIds;
    expect(listCountedIds([['a', 'b']])).toEqual(['correction']);
    expect(listCountedIds([['a'], ['b']])).toEqual(['b', 'correction']);
    expect(listCountedIds([['a', 'b']], DISTANT)).toEqual(['b', 'correction']);
  });
});

describe('an answer about a corrected visit', () => {
  const correction = { supersedesId: 'a', visitedAt: getVisitTime(10) };

  it('applies to the correction', () => {
    expect(
      groupRecords({ a: {}, b: { confirmedSeparateIds: ['a'] }, correction }).countedIds,
    ).toEqual(['b', 'correction']);
    expect(
      groupRecords({ a: {}, b: { street: '12 Main Ave', confirmedSameId: 'a' }, correction })
        .countedIds,
    ).toEqual(['b']);
  });

  it('is inherited by a correction at the same address', () => {
    expect(
      groupRecords({ a: { confirmedSeparateIds: ['b'] }, b: {}, correction }).countedIds,
    ).toEqual(['b', 'correction']);
  });
});

describe('properties', () => {
  const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
  const surveys = fc
    .array(
      fc.record({
        street: fc.constantFrom(
          '12 Main St',
          '12 N Main St',
          '12 S Main',
          '12 Mian',
          '12-14 Main St',
          '14 Main St',
          'Main St',
        ),
        unit: fc.constantFrom(null, null, '2'),
        municipalityId: fc.constantFrom('millbrook', 'east-alder'),
        eastM: fc.oneof(fc.nat(30), fc.nat(700)),
      }),
      { minLength: 2, maxLength: 14 },
    )
    .map(records => records.map((record, index) => createProfile(String(index), record)));

  it('finds through the keys every match that comparing all pairs finds', () => {
    fc.assert(
      fc.property(surveys, ([profile, ...others]) => {
        const expectedRecords = others
          .filter(other => matchProfiles(profile!, other))
          .map(other => other.record);
        expect(new Set(createMatchFinder(others)(profile!).map(match => match.record))).toEqual(
          new Set(expectedRecords),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never groups two records that conflict, in any order of arrival', () => {
    fc.assert(
      fc.property(surveys, profiles => {
        const outcomes = groupDuplicates(profiles, []);
        const groupIds = profiles.map(({ record }) => outcomes.get(record.id)!.propertyId);
        const conflictingProfiles = profiles.filter((profile, index) =>
          profiles
            .slice(0, index)
            .some(
              (other, otherIndex) =>
                groupIds[otherIndex] === groupIds[index] && hasConflict(profile, other),
            ),
        );
        expect(conflictingProfiles).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same properties in any order of arrival', () => {
    const ids = [...'abcde'];
    const visit = fc.record({
      street: fc.constantFrom('12 Main St', '12 N Main St', '12 S Main St', '12 Main', 'Main St'),
      eastM: fc.nat(20),
      visitedAt: fc.nat(3).map(getVisitTime),
      status: fc.constantFrom('submitted', 'approved'),
      exclusionReason: fc.constantFrom(null, null, 'no_damage'),
      confirmedSameId: fc.constantFrom(null, null, null, ...ids),
      confirmedSeparateIds: fc.subarray(ids, { maxLength: 1 }),
    });
    const listProperties = (profiles: ReturnType<typeof createProfile>[]) => {
      const outcomes = groupDuplicates(profiles, []);
      return ids
        .map(id => outcomes.get(id)!)
        .map(({ propertyId, isCounted, needsDecision }) => [propertyId, isCounted, needsDecision]);
    };
    fc.assert(
      fc.property(
        fc.tuple(...ids.map(() => visit)),
        fc.shuffledSubarray(ids, { minLength: ids.length }),
        (visits, order) => {
          const toProfile = (id: string) => createProfile(id, visits[ids.indexOf(id)]);
          expect(listProperties(order.map(toProfile))).toEqual(listProperties(ids.map(toProfile)));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same outcomes from one seed as from the whole incident', () => {
    fc.assert(
      fc.property(
        surveys,
        fc.constantFrom([['0', '1']], [['0'], ['1']]),
        (profiles, decidedIds) => {
          const decisions = [createDecision(profiles, decidedIds)];
          const seedId = String(profiles.length - 1);
          const outcomes = groupDuplicates(profiles, decisions, new Set([seedId]));
          expect(outcomes.has(seedId)).toBe(true);
          expect(Object.fromEntries(groupDuplicates(profiles, decisions))).toMatchObject(
            Object.fromEntries(outcomes),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
