import { expect, it } from 'vitest';
import { DAY_MS } from '../durations';
import { describeLicense, getLicenseRenewalNotice } from './license';

const EXPIRY = new Date(2028, 5, 30, 12);
const EXPIRY_MS = EXPIRY.getTime();
const NOTICE_START_MS = EXPIRY_MS - 30 * DAY_MS;
const license = { licenseStatus: 'active', licenseExpiresAt: EXPIRY.toISOString() } as const;

it('gives a renewal notice only in the last 30 days of a license', () => {
  expect(getLicenseRenewalNotice(license, NOTICE_START_MS - 1)).toBeNull();
  expect(getLicenseRenewalNotice(license, NOTICE_START_MS)).toContain('in 30 days.');
  expect(getLicenseRenewalNotice(license, EXPIRY_MS - 1)).toContain('in 1 day.');
  expect(getLicenseRenewalNotice(license, EXPIRY_MS)).toBeNull();
});

it.each([
  ['active', NOTICE_START_MS, 'License active until Jun 30, 2028'],
  ['active', EXPIRY_MS, 'License expired on Jun 30, 2028'],
  ['expired', NOTICE_START_MS, 'License expired'],
  ['suspended', NOTICE_START_MS, 'License suspended'],
] as const)('describes status %s at time %d as %j', (licenseStatus, nowMs, expected) => {
  expect(describeLicense({ ...license, licenseStatus }, nowMs)).toBe(expected);
});
