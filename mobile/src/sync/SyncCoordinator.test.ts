import type { LiveUpdateOptions } from '@aftermark/api-client';
import { MINUTE_MS } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment, submitAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  countRequests,
  holdNextRequest,
  LICENSE_ROUTE,
  PULL_ROUTE,
  PUSH_ROUTE,
  reconnectPhone,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { createResponse, dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { updatePreferences } from '../store/preferencesSlice';
import { TRANSFER_TIMEOUT_MS } from './CycleContext';

const PHOTO_ROUTE = 'POST /photos';

const TRIGGERS: Record<string, (phone: TestPhone) => unknown> = {
  foreground: phone => phone.lifecycle.setForeground(true),
  reconnect: phone => phone.network.setConnection({ isConnected: true }),
  '15 minutes': phone => phone.clock.advanceTime(15 * MINUTE_MS),
  'the background task': phone => phone.lifecycle.backgroundTask!.runTask(),
  'a new upload setting': phone =>
    phone.runtime.store.dispatch(updatePreferences({ photoUpload: 'wifi_only' })),
};

/** Starts the triggers, and returns the function that delivers a notification of the server. */
async function startWithoutSocket(phone: TestPhone): Promise<() => void> {
  let socketOptions: LiveUpdateOptions;
  phone.network.connectLiveUpdates = options => {
    socketOptions = options;
    return () => undefined;
  };
  await phone.restartApp({ shouldRestoreSession: false });
  phone.network.sentRoutes = [];
  await phone.runtime.start();
  await phone.context.sync.waitUntilIdle();
  return () => socketOptions.onChanges();
}

test.for(Object.keys(TRIGGERS))(
  'a cycle runs at launch and after %s',
  async (trigger, { phone }) => {
    await startWithoutSocket(phone);
    expect(countRequests(phone, LICENSE_ROUTE)).toBe(1);
    expect(phone.lifecycle.backgroundTask?.intervalMinutes).toBe(15);

    await TRIGGERS[trigger]!(phone);
    await phone.context.sync.waitUntilIdle();

    expect(countRequests(phone, LICENSE_ROUTE)).toBe(2);
  },
);

test("a submission reaches a reviewer's phone through the socket", async ({
  createPhone,
  organization,
}) => {
  const phone = await createPhone({ member: organization.reviewer });
  phone.network.sentRoutes = [];
  await phone.runtime.start();
  // The second pull follows the socket's connection.
  await expect.poll(() => countRequests(phone, LICENSE_ROUTE), { timeout: 30_000 }).toBe(2);
  await phone.context.sync.waitUntilIdle();

  const { id } = await submitAssessment(organization);

  const findAfterInterval = () => {
    phone.clock.advanceTime(1_000);
    return phone.findAssessment(id);
  };
  await expect.poll(findAfterInterval, { timeout: 30_000 }).not.toBeNull();
});

test('a burst of notifications causes one pull at once and one after the interval', async ({
  phone,
}) => {
  const notifyChanges = await startWithoutSocket(phone);
  phone.network.sentRoutes = [];

  for (let index = 0; index < 50; index++) {
    notifyChanges();
    await phone.context.sync.waitUntilIdle();
  }
  expect(countRequests(phone, LICENSE_ROUTE)).toBe(1);

  phone.clock.advanceTime(60_000);
  await phone.context.sync.waitUntilIdle();
  expect(countRequests(phone, LICENSE_ROUTE)).toBe(2);
});

test('sustained notifications cost one request every 8 s, and the other requests once a minute', async ({
  phone,
}) => {
  const notifyChanges = await startWithoutSocket(phone);
  async function notifyEachSecond(durationSeconds: number) {
    for (let index = 0; index < durationSeconds; index++) {
      notifyChanges();
      phone.clock.advanceTime(1_000);
      await phone.context.sync.waitUntilIdle();
    }
  }
  await notifyEachSecond(150);
  phone.network.sentRoutes = [];

  await notifyEachSecond(120);

  expect(countRequests(phone, LICENSE_ROUTE)).toBe(2);
  expect(countRequests(phone, PULL_ROUTE)).toBeGreaterThanOrEqual(120 / 8);
  expect(countRequests(phone, PULL_ROUTE)).toBeLessThanOrEqual(120 / 8 + 4);
});

test('coinciding triggers run one cycle', async ({ phone }) => {
  const { sync } = phone.context;
  phone.network.sentRoutes = [];

  sync.requestSync();
  sync.requestPull();
  await Promise.all([sync.syncRecords(), phone.runSync()]);

  expect(countRequests(phone, LICENSE_ROUTE)).toBe(1);
});

test('the next cycle starts after a timeout when a call never settles', async ({
  phone,
  organization,
}) => {
  const heldRequest = holdNextRequest(phone, PUSH_ROUTE);
  const id = await phone.submitAssessment(createFields(organization));
  await heldRequest;
  const nextCycle = phone.runSync();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });
  expect(phone.network.sentRoutes.at(-1)).toBe(PUSH_ROUTE);

  phone.clock.advanceTime(TRANSFER_TIMEOUT_MS);

  expect(await nextCycle).toBeNull();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
});

test.for([0, 1, 2])(
  'the next cycle starts after a timeout when connection check %i of a cycle never settles',
  async (pendingCallIndex, { phone }) => {
    const { getConnectionState } = phone.network;
    let callIndex = 0;
    phone.network.getConnectionState = () =>
      callIndex++ === pendingCallIndex
        ? new Promise(() => phone.clock.advanceTime(60_000))
        : getConnectionState();
    await phone.restartApp();

    expect(await phone.runSync()).toBe('offline');
    expect(await phone.runSync()).toBeNull();
  },
);

test.for([200, 302, 401, 403])(
  "a captive portal's HTML with status %i is treated as offline",
  async (statusCode, { phone, organization }) => {
    phone.network.interceptor = async request =>
      createResponse(request, statusCode, '<h1>Accept the terms to connect</h1>');

    const { id } = await submitAndSync(phone, organization);

    expect(phone.runtime.store.getState()).toMatchObject({
      session: { phase: 'signed_in' },
      sync: { isOnline: false, failure: 'offline', licenseState: 'active' },
    });
    expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });
    expect(await reconnectPhone(phone)).toBeNull();
    expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
  },
);

test('a cycle completes over a connection that drops every other request', async ({
  phone,
  organization,
}) => {
  phone.network.interceptor = ({ forwardRequest }) =>
    phone.network.sentRoutes.length % 2 === 0 ? dropConnection() : forwardRequest();

  const id = await phone.submitAssessment(createFields(organization));

  expect(await phone.runSync()).toBeNull();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
});

test('background sync after process death opens the database and loads the session itself', async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization);
  phone.network.setConnection({ isConnected: false });
  const id = await phone.saveDraft(fields);
  await attachPhoto(phone, id);
  await phone.submitAssessment(fields, id);
  await phone.restartApp({ shouldRestoreSession: false });
  phone.network.setConnection({ isConnected: true });

  await phone.runtime.runBackgroundSync();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    photos: [{ remoteKey: expect.any(String) }],
  });
});

test('with timers stopped, as in the background on Android, the next task retries a failed one', async ({
  phone,
  organization,
}) => {
  phone.network.interceptor = dropConnection;
  const id = await phone.submitAssessment(createFields(organization));
  await phone.runtime.runBackgroundSync();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });

  phone.network.interceptor = null;
  await phone.runtime.runBackgroundSync();

  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
});

test('a record submitted during a photo backlog is sent next', async ({ phone, organization }) => {
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  for (let index = 0; index < 3; index++) await attachPhoto(phone, id);
  const heldRequest = holdNextRequest(phone, PHOTO_ROUTE);
  await phone.submitAssessment(fields, id);
  const sendHeldRequest = await heldRequest;

  await phone.submitAssessment(createFields(organization));
  expect(await countUnsentItems(phone.context.database)).toMatchObject({
    pendingCount: 1,
    waitingCount: 2,
    unsentPhotoCount: 3,
  });
  sendHeldRequest();
  await phone.context.sync.waitUntilIdle();

  const uploadRoutes = phone.network.sentRoutes.flatMap(route =>
    [PUSH_ROUTE, PHOTO_ROUTE].filter(prefix => route.startsWith(prefix)),
  );
  expect(uploadRoutes).toEqual([PUSH_ROUTE, PHOTO_ROUTE, PUSH_ROUTE, PHOTO_ROUTE, PHOTO_ROUTE]);
});
