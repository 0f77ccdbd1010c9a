import { expect, it } from 'vitest';
import { listHistoryEntries } from './historyEntries';

function createEvent(day: number) {
  const at = new Date(Date.UTC(2026, 6, day)).toISOString();
  return { id: at, at, assessmentId: '', userId: '', userName: 'Sam Ortiz', comment: null };
}

it.each([
  ['a correct clock', 1],
  ['a clock that is ahead', 20],
])('orders exclusions among the status changes of a phone with %s', (_name, submissionDay) => {
  const entries = listHistoryEntries({
    statusEvents: [
      { ...createEvent(submissionDay), fromStatus: 'draft', toStatus: 'submitted' },
      { ...createEvent(3), fromStatus: 'submitted', toStatus: 'approved' },
    ],
    exclusionEvents: [
      { ...createEvent(2), reason: 'no_damage' },
      { ...createEvent(4), reason: null },
    ],
  });
  expect(entries.map(entry => entry.label)).toEqual([
    'Submitted',
    'Excluded: No damage',
    'Approved',
    'Included again',
  ]);
});
