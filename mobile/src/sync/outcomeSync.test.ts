import { DAY_MS, REMOVED_POINT_MESSAGE } from '@aftermark/domain';
import { expect } from 'vitest';
import { updateLicense } from '../../../server/src/organizations/organizationQueries';
import { importRows } from '../../../test/support/api/addressFiles';
import { createOutcome, pullOutcomes, sendOutcomes } from '../../../test/support/api/coverage';
import {
  holdNextRequest,
  interceptRoute,
  reconnectPhone,
  signIn,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { STREET_ROWS, test } from '../../../test/support/phone/streetFixtures';
import { createResponse, dropConnection } from '../../../test/support/phone/testNetwork';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listRefusedOutcomes } from '../repositories/outcomeRepository';
import { retractOutcomes } from '../usecases/retractOutcomes';
import { getSignOutWarning } from './syncSummary';

const PUSH_ROUTE = 'POST /incidents/';
const ADDRESSES = ['1 Canal St', '2 Canal St'];

test('outcomes made offline outlive a sign-out and a lost response, and arrive once', async ({
  organization: { admin, assessor, incident },
  createPhone,
  streets: { phone, markAddresses, readStatuses },
}) => {
  phone.network.setConnection({ isConnected: false });
  expect(await markAddresses(ADDRESSES)).toHaveLength(2);
  expect(await markAddresses(ADDRESSES)).toEqual([]);
  const warning = getSignOutWarning(await countUnsentItems(phone.context.database));
  expect(warning).toContain('2 unsynced items');
  await phone.runtime.sessions.signOut();

  phone.network.setConnection({ isConnected: true });
  interceptRoute(phone, PUSH_ROUTE, dropConnection);
  await signIn(phone, assessor);
  await phone.runSync();
  const { users } = await admin.client.listUsers();
  expect(users.flatMap(user => user.devices)).toMatchObject([{ unsentOutcomeCount: 2 }]);

  interceptRoute(phone, PUSH_ROUTE, ({ forwardRequest }) => forwardRequest().then(dropConnection));
  expect(await phone.runSync()).toBe('offline');
  expect(await reconnectPhone(phone)).toBeNull();
  expect(await countUnsentItems(phone.context.database)).toMatchObject({ waitingCount: 0 });
  expect((await pullOutcomes(admin, incident)).outcomes).toHaveLength(2);
  const teammatePhone = await createPhone({ member: admin });
  expect(await readStatuses(ADDRESSES, teammatePhone)).toEqual(['no_damage', 'no_damage']);
});

test('Undo during the push is sent too, and restores a teammate’s earlier outcome', async ({
  organization: { admin, incident },
  streets: { phone, getPointIds, markAddresses, readStatuses },
}) => {
  const earlier = createOutcome(getPointIds('1 Canal St')[0]!, { outcome: 'inaccessible' });
  await sendOutcomes(admin, incident, [earlier]);
  await phone.runSync();
  phone.clock.shiftWallClock(-DAY_MS);

  const heldRequest = holdNextRequest(phone, PUSH_ROUTE);
  const outcomeIds = await markAddresses(['1 Canal St']);
  const sendRequest = await heldRequest;
  expect(await readStatuses(['1 Canal St'])).toEqual(['no_damage']);
  await retractOutcomes(phone.context, [...outcomeIds, earlier.id]);
  sendRequest();
  await reconnectPhone(phone);

  expect(await readStatuses(['1 Canal St'])).toEqual(['inaccessible']);
  expect(await pullOutcomes(admin, incident)).toMatchObject({
    outcomes: [{ id: earlier.id }],
    retractedIds: outcomeIds,
  });
});

test('two outcomes at one address keep their order from a clock that is ahead', async ({
  organization,
  createPhone,
  streets: { phone, markAddresses, readStatuses },
}) => {
  const addresses = [...ADDRESSES, '3 Canal St', '10 Canal St', '5 N Main St', '5 S Main St'];
  phone.network.setConnection({ isConnected: false });
  phone.clock.shiftWallClock(DAY_MS);
  await markAddresses(addresses, { outcome: 'inaccessible' });
  await markAddresses(addresses);
  await reconnectPhone(phone);
  const teammatePhone = await createPhone({ member: organization.admin });
  expect(await readStatuses(addresses, teammatePhone)).toEqual(addresses.map(() => 'no_damage'));
});

test('an outcome for a removed point is reported to its author, and blocks nothing', async ({
  organization,
  streets: { phone, markAddresses },
}) => {
  phone.network.setConnection({ isConnected: false });
  await markAddresses(ADDRESSES);
  await importRows(organization, STREET_ROWS.slice(1), { mode: 'replace' });

  expect(await reconnectPhone(phone)).toBeNull();
  const { database } = phone.context;
  expect(await listRefusedOutcomes(database)).toMatchObject([
    { address: '1 Canal St', outcome: 'no_damage', message: REMOVED_POINT_MESSAGE },
  ]);
  expect(await countUnsentItems(database)).toMatchObject({ attentionCount: 1, waitingCount: 0 });
  expect((await pullOutcomes(organization.admin, organization.incident)).outcomes).toHaveLength(1);
});

test('a closed incident or an expired license blocks new outcomes, but not earlier ones', async ({
  server,
  organization: { id, admin, incident },
  streets: { phone, markAddresses },
}) => {
  phone.network.setConnection({ isConnected: false });
  await markAddresses(['1 Canal St']);
  await admin.client.updateIncident({ params: { id: incident.id }, body: { open: false } });
  await reconnectPhone(phone);
  expect((await pullOutcomes(admin, incident)).outcomes).toHaveLength(1);
  await expect(markAddresses(['2 Canal St'])).rejects.toThrow('This incident is closed.');

  await admin.client.updateIncident({ params: { id: incident.id }, body: { open: true } });
  await phone.runSync();
  await updateLicense(server.pool, id, { licenseStatus: 'expired' });
  await phone.runSync();
  await expect(markAddresses(['2 Canal St'])).rejects.toMatchObject({ code: 'license_expired' });
});

test('outcomes wait for a server of release 1.0.0 to be upgraded, while records are sent', async ({
  organization,
  streets: { phone, markAddresses },
}) => {
  phone.network.interceptor = async request =>
    request.route.endsWith('/address-outcomes')
      ? createResponse(request, 404, { error: { code: 'not_found', message: 'Not found.' } })
      : request.forwardRequest();
  expect(await phone.runSync()).toBeNull();
  await markAddresses(ADDRESSES);
  const { id } = await submitAndSync(phone, organization);
  expect(await phone.runSync()).toBe('server_outdated');
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });

  expect(await reconnectPhone(phone)).toBeNull();
  expect((await pullOutcomes(organization.admin, organization.incident)).outcomes).toHaveLength(2);
});
