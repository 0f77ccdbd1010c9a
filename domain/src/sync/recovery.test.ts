import { expect, it } from 'vitest';
import { createTransitions } from '../../../test/support/api/assessmentWrites';
import { isRevisionMissing } from './recovery';
import { createStatusEvent } from './storedAssessment';

const EVENTS = createTransitions('draft', 'submitted', 'returned', 'submitted', 'approved').map(
  transition => createStatusEvent('assessment', transition, { id: 'user', displayName: 'Dana' }),
);

it.each([
  ['the record', null, true],
  ['a resubmission', { statusEvents: EVENTS.slice(0, 2) }, true],
  ['only a review', { statusEvents: EVENTS.slice(0, 3) }, false],
  ['nothing', { statusEvents: EVENTS }, false],
])(
  "decides whether to send the phone's revision when the server lost %s",
  (_name, remote, expected) => {
    expect(isRevisionMissing({ statusEvents: EVENTS }, remote)).toBe(expected);
  },
);
