import { DAY_MS, LICENSE_STATUSES } from '@aftermark/domain';
import { expect } from 'vitest';
import { updateLicense } from '../../../server/src/organizations/organizationQueries';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  holdNextRequest,
  interceptRoute,
  LICENSE_ROUTE,
  reconnectPhone,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';

function getLicenseState(phone: TestPhone): string {
  return phone.runtime.store.getState().sync.licenseState;
}

test('a license check that takes 15 s falls back to the cached license', async ({
  phone,
  organization,
}) => {
  const heldRequest = holdNextRequest(phone, LICENSE_ROUTE);
  const id = await phone.submitAssessment(createFields(organization));
  await heldRequest;

  phone.clock.advanceTime(14_999);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });
  expect(phone.network.sentRoutes.at(-1)).toBe(LICENSE_ROUTE);

  phone.clock.advanceTime(1);
  await phone.context.sync.waitUntilIdle();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
});

test('after 7 days without a check, capture continues and sync waits for one', async ({
  phone,
  organization,
}) => {
  interceptRoute(phone, LICENSE_ROUTE, dropConnection);
  phone.clock.advanceTime(7 * DAY_MS);
  await phone.restartApp();
  expect(getLicenseState(phone)).toBe('active');

  phone.clock.advanceTime(1);
  await phone.restartApp();
  const { id } = await submitAndSync(phone, organization);
  expect(getLicenseState(phone)).toBe('check_overdue');
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });

  await reconnectPhone(phone);
  expect(getLicenseState(phone)).toBe('active');
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
});

test('setting the clock back while the app is closed does not extend the cache', async ({
  phone,
}) => {
  phone.network.setConnection({ isConnected: false });
  phone.clock.advanceTime(6 * DAY_MS);
  await phone.runSync();

  phone.clock.advanceTime(2 * DAY_MS);
  phone.clock.shiftWallClock(-7 * DAY_MS);
  await phone.restartApp();

  expect(getLicenseState(phone)).toBe('check_overdue');
});

test('setting the clock back while the app runs does not extend the cache', async ({ phone }) => {
  phone.network.setConnection({ isConnected: false });
  for (let dayIndex = 0; dayIndex < 8; dayIndex++) {
    phone.clock.shiftWallClock(-DAY_MS);
    phone.clock.advanceTime(DAY_MS);
    await phone.runSync();
  }
  await phone.restartApp();

  expect(getLicenseState(phone)).toBe('check_overdue');
});

test.for(LICENSE_STATUSES.filter(status => status !== 'active'))(
  'license status %s blocks new assessments, and unsent work uploads after renewal',
  async (licenseStatus, { server, phone, organization }) => {
    const draftFields = createFields(organization);
    const draftId = await phone.saveDraft(draftFields);
    await updateLicense(server.pool, organization.id, { licenseStatus });
    const id = await phone.submitAssessment(createFields(organization));
    expect(await phone.runSync()).toBe('license_expired');

    phone.network.setConnection({ isConnected: false });
    await phone.restartApp();
    expect(getLicenseState(phone)).toBe('expired');
    expect(phone.runtime.store.getState().session).toMatchObject({
      phase: 'signed_in',
      organization: { licenseStatus },
    });
    await expect(phone.saveDraft(createFields(organization))).rejects.toMatchObject({
      code: 'license_expired',
    });
    await phone.saveDraft({ ...draftFields, unit: 'Garage' }, draftId);

    await updateLicense(server.pool, organization.id, { licenseStatus: 'active' });
    await reconnectPhone(phone);
    expect(getLicenseState(phone)).toBe('active');
    expect(phone.context.getSession().organization.licenseStatus).toBe('active');
    expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
  },
);
