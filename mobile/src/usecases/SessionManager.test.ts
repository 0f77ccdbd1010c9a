import { readdirSync } from 'node:fs';
import { HOUR_MS } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment, submitAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { signIn, submitAndSync } from '../../../test/support/phone/phoneScenarios';
import {
  createResponse,
  dropConnection,
  type RequestInterceptor,
} from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { updatePreferences } from '../store/preferencesSlice';

function getPhase(phone: TestPhone): string {
  return phone.runtime.store.getState().session.phase;
}

function failOperation(phone: TestPhone, prefix: string): void {
  phone.storageInterceptor = operation => {
    if (operation.startsWith(prefix)) throw new Error(`${prefix} failed`);
  };
}

test('sign-in starts the first pull', async ({ createPhone, organization }) => {
  const { id } = await submitAssessment(organization);
  const phone = await createPhone();
  expect(getPhase(phone)).toBe('signed_out');

  await signIn(phone, organization.assessor);

  expect(phone.runtime.store.getState().session).toMatchObject({
    phase: 'signed_in',
    user: organization.assessor.user,
  });
  await phone.context.sync.waitUntilIdle();
  expect(await phone.findAssessment(id)).toMatchObject({ isOwn: true });
});

test('a closed browser and a redirect with another state both leave the user signed out', async ({
  createPhone,
}) => {
  const phone = await createPhone();
  const { signInBrowser } = phone.services;
  await phone.runtime.sessions.signIn();

  signInBrowser.openSignInPage = async () => `${signInBrowser.redirectUri}?code=1&state=other`;
  await expect(phone.runtime.sessions.signIn()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(getPhase(phone)).toBe('signed_out');
  expect(phone.network.sentRoutes).not.toContain('POST /auth/token');
});

test('a cold start with no network restores the session, last sync and preferences', async ({
  phone,
}) => {
  phone.runtime.store.dispatch(updatePreferences({ theme: 'dark' }));
  const { session, preferences, sync } = phone.runtime.store.getState();
  phone.network.setConnection({ isConnected: false });

  await phone.restartApp();

  expect(sync.lastSyncAt).not.toBeNull();
  expect(phone.runtime.store.getState()).toMatchObject({ session, preferences, sync });
});

test('a failed keychain write of the key creates no database, and a retry succeeds', async ({
  createPhone,
  organization,
}) => {
  const phone = await createPhone();
  let writeCount = 0;
  phone.storageInterceptor = operation => {
    if (operation === 'keychain.setItem' && ++writeCount === 2) throw new Error('Keychain locked');
  };

  await signIn(phone, organization.assessor);
  expect(getPhase(phone)).toBe('storage_error');
  expect(phone.reportedErrors.splice(0)).toHaveLength(1);
  expect(readdirSync(phone.directory)).toEqual([]);

  await phone.runtime.sessions.restoreSession();
  expect(getPhase(phone)).toBe('signed_in');
});

test.for(['keychain.getItem', 'sql.openDatabase', 'PRAGMA user_version'])(
  'a failure of %s is recoverable, and replaces neither key nor file',
  async (operation, { phone, organization }) => {
    const id = await phone.saveDraft(createFields(organization));
    await phone.restartApp({ shouldRestoreSession: false });
    failOperation(phone, operation);

    await phone.runtime.restoreState();
    expect(getPhase(phone)).toBe('storage_error');
    expect(phone.reportedErrors.splice(0)).toHaveLength(1);

    phone.storageInterceptor = null;
    await phone.runtime.sessions.restoreSession();
    expect(await phone.findAssessment(id)).not.toBeNull();
  },
);

test('no new key is created when the keychain reports none for an existing database', async ({
  phone,
  organization,
}) => {
  const id = await phone.saveDraft(createFields(organization));
  const { keychain } = phone.services;
  const { getItem } = keychain;
  keychain.getItem = async key => (key.startsWith('key.') ? null : getItem(key));

  await phone.restartApp();
  expect(getPhase(phone)).toBe('storage_error');
  expect(phone.reportedErrors.splice(0)).toHaveLength(1);

  keychain.getItem = getItem;
  await phone.runtime.sessions.restoreSession();
  expect(await phone.findAssessment(id)).not.toBeNull();
});

test('a second user neither sees nor uploads unsent work, which resumes when its owner returns', async ({
  phone,
  organization,
}) => {
  const { admin, assessor } = organization;
  phone.network.setConnection({ isConnected: false });
  const id = await phone.submitAssessment(createFields(organization));
  await phone.runtime.sessions.signOut();
  phone.network.setConnection({ isConnected: true });

  await signIn(phone, admin);
  await phone.runSync();
  expect(await phone.findAssessment(id)).toBeNull();
  await expect(fetchAssessment(admin, { id })).rejects.toMatchObject({ code: 'not_found' });

  await phone.runtime.sessions.signOut();
  await signIn(phone, assessor);
  expect(await fetchAssessment(admin, { id })).toMatchObject({ assessorId: assessor.user.id });
});

test("sign-out ends the server's session and remembers the organization", async ({
  phone,
  organization,
}) => {
  await phone.runtime.sessions.signOut();
  const readSession = () =>
    organization.assessor.client.getSession().catch((error: unknown) => error);
  await expect.poll(readSession, { timeout: 30_000 }).toMatchObject({ code: 'unauthenticated' });

  await phone.restartApp();

  expect(phone.runtime.store.getState()).toMatchObject({
    session: { phase: 'signed_out' },
    preferences: { lastOrganization: { id: organization.id } },
  });
});

const FAILING_NETWORKS: Record<string, (phone: TestPhone) => RequestInterceptor> = {
  'fails offline': () => dropConnection,
  'times out': phone => () => new Promise(() => phone.clock.advanceTime(HOUR_MS)),
  'gets a 5xx': () => async request =>
    createResponse(request, 503, { error: { code: 'unavailable', message: 'Try again.' } }),
};

test.for(Object.keys(FAILING_NETWORKS))(
  'the user stays signed in when a request %s',
  async (name, { phone, organization }) => {
    phone.network.interceptor = FAILING_NETWORKS[name]!(phone);

    const { id } = await submitAndSync(phone, organization);
    await phone.restartApp();

    expect(getPhase(phone)).toBe('signed_in');
    expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });
  },
);

test("the admin sees a deactivated member's unsent work, and it uploads after reactivation", async ({
  phone,
  organization,
}) => {
  const { admin, assessor } = organization;
  const params = { id: assessor.user.id };
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  await phone.runSync();

  const member = await admin.client.updateUser({ params, body: { active: false } });
  expect(member.devices).toMatchObject([{ model: 'Test phone', draftCount: 1 }]);

  await phone.submitAssessment(fields, id);
  await expect
    .poll(() => phone.runtime.store.getState().session, { timeout: 30_000 })
    .toEqual({ phase: 'signed_out', wasRevoked: true });

  await admin.client.updateUser({ params, body: { active: true } });
  await signIn(phone, assessor);
  expect(await fetchAssessment(admin, { id })).toMatchObject({ status: 'submitted' });
});
