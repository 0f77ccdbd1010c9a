import type { License } from './sessionRoutes';

export function isLicenseActive(
  { licenseStatus, licenseExpiresAt }: License,
  nowMs: number,
): boolean {
  return licenseStatus === 'active' && Date.parse(licenseExpiresAt) > nowMs;
}
