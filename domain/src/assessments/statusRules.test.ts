import { expect, it } from 'vitest';
import { ASSESSMENT_STATUSES, REVIEW_ACTIONS, ROLES } from '../enumValues';
import {
  canDeleteAssessment,
  canEditAssessment,
  canReviewAssessment,
  canWithdrawAssessment,
  getVisibility,
} from './statusRules';

const CREATOR = { id: 'creator', role: 'assessor' } as const;

it.each([
  ['edit', canEditAssessment, ['draft', 'returned']],
  ['withdraw', canWithdrawAssessment, ['submitted']],
  ['delete', canDeleteAssessment, ['draft']],
])(
  'lets only the creator %s, and only while they have an author role',
  (_name, isAllowed, expectedStatuses) => {
    const listStatuses = (user: Parameters<typeof canEditAssessment>[1]) =>
      ASSESSMENT_STATUSES.filter(status =>
        isAllowed({ status, assessorId: CREATOR.id, reviewerId: null }, user),
      );

    expect(listStatuses(CREATOR)).toEqual(expectedStatuses);
    expect(listStatuses({ ...CREATOR, role: 'reviewer' })).toEqual([]);
    expect(listStatuses({ id: 'other', role: 'admin' })).toEqual([]);
  },
);

it('allows no withdrawal after a review', () => {
  expect(
    canWithdrawAssessment(
      { status: 'submitted', assessorId: CREATOR.id, reviewerId: 'reviewer' },
      CREATOR,
    ),
  ).toBe(false);
});

it('allows three review transitions', () => {
  const allowed = ROLES.flatMap(role =>
    ASSESSMENT_STATUSES.flatMap(status =>
      REVIEW_ACTIONS.filter(action =>
        canReviewAssessment({ status, assessorId: 'author' }, { role, id: 'other' }, action),
      ).map(action => `${role} ${action} ${status}`),
    ),
  );

  expect(allowed).toEqual([
    'reviewer approve submitted',
    'reviewer return submitted',
    'admin reopen approved',
  ]);
});

it("shows another user's record in full, as a summary or not at all", () => {
  const listVisibilities = (status: 'draft' | 'submitted') =>
    ROLES.map(role => getVisibility({ status, assessorId: CREATOR.id }, { id: 'other', role }));

  expect(listVisibilities('submitted')).toEqual(['summary', 'full', 'full']);
  expect(listVisibilities('draft')).toEqual(['none', 'none', 'none']);
});
