import { expect, it } from 'vitest';
import { describeUnsentWork, getMemberStatus } from './memberStatus';

const NOW_MS = Date.parse('2027-07-10T12:00:00Z');

it.each([
  [true, null, 'active'],
  [false, null, 'deactivated'],
  [true, '2027-07-10T12:00:01Z', 'invited'],
  [true, '2027-07-10T12:00:00Z', 'invitation_expired'],
])('maps active=%s and invitationExpiresAt=%s to %s', (active, invitationExpiresAt, expected) => {
  expect(getMemberStatus({ active, invitationExpiresAt }, NOW_MS)).toBe(expected);
});

it('sums unsent work over devices and omits zero counts', () => {
  const idleDevice = { unsentAssessmentCount: 0, unsentPhotoCount: 0, draftCount: 0 };
  const busyDevice = { ...idleDevice, unsentAssessmentCount: 1 };
  expect(describeUnsentWork([idleDevice])).toBeNull();
  expect(describeUnsentWork([busyDevice, { ...busyDevice, draftCount: 1 }])).toBe(
    '2 assessments, 1 draft',
  );
});
