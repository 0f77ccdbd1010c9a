import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createProfile, type RecordOverrides } from '../../../test/support/matchRecords';
import type { DuplicateDecision } from './countingRule';
import { createMatchFinder } from './findMatches';
import { groupDuplicates } from './groupDuplicates';
import { hasConflict, matchProfiles } from './matchRecords';

function createDecision(
  resolution: DuplicateDecision['resolution'],
  primaryAssessmentId: string,
  otherAssessmentId: string,
): DuplicateDecision {
  return { resolution, primaryAssessmentId, otherAssessmentId };
}

function groupRecords(records: Record<string, RecordOverrides>, ...decisions: DuplicateDecision[]) {
  const profiles = Object.entries(records).map(([id, overrides]) => createProfile(id, overrides));
  const outcomes = Object.fromEntries(groupDuplicates(profiles, decisions));
  return {
    outcomes,
    countedIds: Object.keys(records).filter(id => outcomes[id]!.countStatus === 'counted'),
  };
}

describe('flags', () => {
  it('points the later record to its best earlier match', () => {
    const { outcomes } = groupRecords({
      neighbor: { street: '14 Main St' },
      first: { eastM: 40 },
      second: {},
    });
    expect(outcomes.neighbor).toMatchObject({ duplicateOfId: null, countStatus: 'counted' });
    expect(outcomes.first).toMatchObject({
      duplicateOfId: null,
      countStatus: 'likely_duplicate',
      countedAsId: 'second',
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
  it('counts the last submitted record, whichever arrived last', () => {
    expect(
      groupRecords({ a: { submittedAtMs: 2, status: 'returned' }, b: { submittedAtMs: 1 } })
        .countedIds,
    ).toEqual(['a']);
  });

  it('prefers the last approved record', () => {
    const records = {
      a: { status: 'approved', approvedAtMs: 2 },
      b: { status: 'approved', approvedAtMs: 1 },
      c: { submittedAtMs: 3 },
    } as const;
    expect(groupRecords(records).countedIds).toEqual(['a']);
  });

  it('prefers the chosen primary, and reports confirmed and likely duplicates apart', () => {
    const { outcomes } = groupRecords(
      { a: {}, b: { status: 'approved' }, c: {} },
      createDecision('duplicate', 'a', 'b'),
    );
    expect(Object.values(outcomes).map(outcome => outcome.countStatus)).toEqual([
      'counted',
      'confirmed_duplicate',
      'likely_duplicate',
    ]);
  });

  it('lets no draft or excluded record displace another', () => {
    const { outcomes } = groupRecords({
      a: {},
      b: { status: 'draft' },
      c: { exclusionReason: 'practice' },
    });
    expect(outcomes).toMatchObject({
      a: { countStatus: 'counted' },
      b: { countStatus: 'draft' },
      c: { countStatus: 'excluded' },
    });
  });

  it('counts both records of a separate pair, and a third visit once', () => {
    const { countedIds, outcomes } = groupRecords(
      { a: {}, b: {}, c: {} },
      createDecision('separate', 'a', 'b'),
    );
    expect(countedIds).toEqual(['b', 'c']);
    expect(outcomes.b).toMatchObject({ duplicateOfId: 'a', duplicateResolution: 'separate' });
  });

  it('adds a confirmed duplicate with another address to a group without splitting it', () => {
    const { countedIds, outcomes } = groupRecords(
      { a: {}, b: {}, c: { street: '9 Elm St', eastM: 900 } },
      createDecision('duplicate', 'c', 'a'),
    );
    expect(countedIds).toEqual(['c']);
    expect(outcomes.c).toMatchObject({ duplicateOfId: 'a', duplicateReason: 'reviewer_decision' });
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
        const groupIds = profiles.map(
          ({ record }) => outcomes.get(record.id)!.countedAsId ?? record.id,
        );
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

  it('gives the same outcomes from one seed as from the whole incident', () => {
    fc.assert(
      fc.property(surveys, fc.constantFrom('duplicate', 'separate'), (profiles, resolution) => {
        const decisions = [createDecision(resolution, '0', '1')];
        const seedId = String(profiles.length - 1);
        const outcomes = groupDuplicates(profiles, decisions, new Set([seedId]));
        expect(outcomes.has(seedId)).toBe(true);
        expect(Object.fromEntries(groupDuplicates(profiles, decisions))).toMatchObject(
          Object.fromEntries(outcomes),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
