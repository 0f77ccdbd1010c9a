import { expect, it } from 'vitest';
import { createVisit } from '../../../test/support/data/visits';
import { findLatestRevision } from '../properties/selectPrimaryVisit';
import { canCorrectAssessment, listCorrectedVisits, listCurrentVisits } from './corrections';

it.each([
  ['admin', false, {}, true],
  ['assessor', true, {}, true],
  ['assessor', false, {}, false],
  ['reviewer', true, {}, false],
  ['admin', false, { exclusionReason: 'no_damage' }, true],
  ['admin', false, { exclusionReason: 'practice' }, false],
  ['admin', true, { status: 'draft' }, false],
  ['admin', false, { supersededById: createVisit(2).id }, false],
] as const)('%s, isCreator %s, record %o: %s', (role, isCreator, overrides, expected) => {
  const record = createVisit(1, overrides);
  const id = isCreator ? record.assessorId : 'another user';
  expect(canCorrectAssessment(record, { id, role })).toBe(expected);
});

it('starts from a pending correction, which is not a visit of its own', () => {
  const original = createVisit(1, { status: 'approved' });
  const firstCorrection = createVisit(2, {
    supersedesId: original.id,
    supersededById: createVisit(3).id,
  });
  const secondCorrection = createVisit(3, {
    supersedesId: firstCorrection.id,
    status: 'submitted',
  });
  const otherVisit = createVisit(4);
  const visits = [otherVisit, original, firstCorrection, secondCorrection];

  expect(visits.map(visit => findLatestRevision(visit, visits))).toEqual([
    otherVisit,
    secondCorrection,
    secondCorrection,
    secondCorrection,
  ]);
  expect(listCorrectedVisits(secondCorrection, visits)).toEqual([firstCorrection, original]);
  expect(listCurrentVisits(visits)).toEqual([otherVisit, original]);
});
