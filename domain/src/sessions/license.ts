import { DAY_MS } from '../durations';
import { formatCount, formatDate } from '../presentation/format';
import type { License } from './sessionSchemas';

const RENEWAL_NOTICE_DAYS = 30;

export function describeLicense(license: License, nowMs: number): string {
  const expiryDate = formatDate(license.licenseExpiresAt);
  if (isLicenseActive(license, nowMs)) return `License active until ${expiryDate}`;
  if (license.licenseStatus === 'suspended') return 'License suspended';
  return Date.parse(license.licenseExpiresAt) > nowMs
    ? 'License expired'
    : `License expired on ${expiryDate}`;
}

/** Returns `null` unless `license` is active and expires within 30 days. */
export function getLicenseRenewalNotice(license: License, nowMs: number): string | null {
  const remainingDays = Math.ceil((Date.parse(license.licenseExpiresAt) - nowMs) / DAY_MS);
  if (!isLicenseActive(license, nowMs) || remainingDays > RENEWAL_NOTICE_DAYS) return null;
  return `The license expires in ${formatCount(remainingDays, 'day')}. After that, new assessments and sync stop until it is renewed.`;
}

export function isLicenseActive(
  { licenseStatus, licenseExpiresAt }: License,
  nowMs: number,
): boolean {
  return licenseStatus === 'active' && Date.parse(licenseExpiresAt) > nowMs;
}
