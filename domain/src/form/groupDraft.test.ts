import { expect, it } from 'vitest';
import { createSequentialId as getId, createVisit } from '../../../test/support/data/visits';
import type { Assessment } from '../assessments/assessmentSchemas';
import { mergeVisits, type PropertyGroup, type RelatedVisit } from '../properties';
import {
  choosePrimary,
  createGroupDraft,
  isDraftDecided,
  joinAllVisits,
  moveVisit,
  separateAllVisits,
  toDecisionRequest,
} from './groupDraft';
import { describeDraft } from './groupMessages';

const DECIDED = {
  needsDecision: false,
  decision: {
    decidedById: null,
    decidedByName: 'Sam Ortiz',
    decidedAt: '2026-07-09T00:00:00.000Z',
  },
};
const VISITS = [createVisit(1, { designation: 'minor' }), createVisit(2), createVisit(3)];

function createGroup(
  visits: Assessment[],
  primaryDay: number,
  overrides: Partial<PropertyGroup> = {},
): PropertyGroup {
  const primaryId = getId(primaryDay);
  return {
    ...mergeVisits(
      visits.map(visit => ({ ...visit, propertyId: primaryId })),
      { primaryId, seenIds: visits.map(({ id }) => id) },
    ),
    groupVersion: 'v1',
    needsDecision: true,
    hasDisagreement: false,
    decision: null,
    relatedVisits: [],
    ...overrides,
  };
}

function createRelatedVisit(day: number, reason: RelatedVisit['reason']): RelatedVisit {
  const assessment = createVisit(day, { propertyId: getId(day) });
  return { assessment, level: 'possible', reason, distanceM: 5, isSeparated: false };
}

it('starts as the totals count the group, with possible matches but without neighbors', () => {
  const relatedVisits = [
    createRelatedVisit(4, 'other_structure'),
    createRelatedVisit(5, 'neighbor'),
  ];
  expect(toDecisionRequest(createGroupDraft(createGroup(VISITS, 3, { relatedVisits })))).toEqual({
    params: { id: getId(3) },
    body: {
      groupVersion: 'v1',
      properties: [
        { primaryId: getId(3), visitIds: [1, 2, 3].map(getId) },
        { primaryId: getId(4), visitIds: [getId(4)] },
      ],
    },
  });
});

it('gives a property its latest remaining visit when the primary moves out', () => {
  const draft = moveVisit(createGroupDraft(createGroup(VISITS, 3)), getId(3), null);
  expect(describeDraft(draft)).toBe('Counts as 2 properties: Major (visit 2), Major (visit 3).');
  expect(describeDraft(moveVisit(draft, getId(2), getId(3)))).toBe(
    'Counts as 2 properties: Minor (visit 1), Major (visit 3).',
  );
});

it('keeps the chosen primary when the visits are separated and joined again', () => {
  const draft = choosePrimary(createGroupDraft(createGroup(VISITS, 3)), getId(1));
  expect(describeDraft(joinAllVisits(separateAllVisits(draft)))).toBe(
    'Counts as one property: Minor (visit 1).',
  );
});

it('says that an excluded primary takes its property out of the totals', () => {
  const group = createGroup([createVisit(1, { exclusionReason: 'no_damage' }), createVisit(2)], 2);
  expect(describeDraft(choosePrimary(createGroupDraft(group), getId(1)))).toBe(
    'Visit 1 is excluded, so its property is not counted.',
  );
});

it('leaves out a superseded visit and keeps the numbers of the others', () => {
  const group = createGroup(
    [createVisit(1, { supersededById: getId(2) }), createVisit(2), createVisit(3)],
    3,
  );
  expect(createGroupDraft(group).visits.map(visit => visit.visitNumber)).toEqual([2, 3]);
});

it('is decided only while it equals the stored decision and has no open match', () => {
  const draft = createGroupDraft(createGroup(VISITS, 1, DECIDED));
  const relatedVisits = [createRelatedVisit(4, 'same_photo')];
  expect(isDraftDecided(draft)).toBe(true);
  expect(isDraftDecided(choosePrimary(draft, getId(2)))).toBe(false);
  expect(isDraftDecided(moveVisit(draft, getId(2), null))).toBe(false);
  expect(isDraftDecided(createGroupDraft({ ...draft.group, relatedVisits }))).toBe(false);
});
