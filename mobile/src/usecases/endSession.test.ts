import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { createTestJpeg } from '../../../test/support/api/testPhotos';
import { test } from '../../../test/support/phone/phoneFixtures';
import { countFiles, readPhotos, setPickedFiles } from '../../../test/support/phone/phonePhotos';
import {
  attachPhoto,
  holdNextRequest,
  PULL_ROUTE,
  PUSH_ROUTE,
  signIn,
} from '../../../test/support/phone/phoneScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { readEndedTokens } from '../repositories/credentialRepository';
import { addCapturedPhoto } from './addCapturedPhoto';
import { addPickedPhotos } from './addPickedPhotos';
import { pickPhotos } from './pickPhotos';

test('photos that are being processed when a 401 arrives are stored in their order', async ({
  phone,
  organization,
}) => {
  const { assessor } = organization;
  const assessmentId = await phone.saveDraft(createFields(organization));
  const widthsPx = [900, 32, 48];
  setPickedFiles(phone, await Promise.all(widthsPx.map(widthPx => createTestJpeg({ widthPx }))));
  const { sources } = await pickPhotos(phone.context, widthsPx.length);
  const { imageResizer } = phone.services;
  const { resizeImage } = imageResizer;
  const { store } = phone.runtime;
  const signOut = new Promise<void>(resolve =>
    store.subscribe(() => store.getState().session.phase === 'signed_out' && resolve()),
  );
  imageResizer.resizeImage = (uri, options) => signOut.then(() => resizeImage(uri, options));
  await assessor.client.endSession();

  await Promise.all([
    ...sources.map(source => addCapturedPhoto(phone.context, { assessmentId, source })),
    phone.runSync(),
  ]);

  await signIn(phone, assessor);
  expect((await readPhotos(phone, assessmentId)).map(photo => photo.widthPx)).toEqual(widthsPx);
});

test('autosaves that are queued at sign-out are committed', async ({ phone, organization }) => {
  const id = randomUUID();
  const fields = createFields(organization);

  await Promise.all([
    phone.saveDraft({ ...fields, unit: 'Gar' }, id),
    phone.saveDraft({ ...fields, unit: 'Garage' }, id),
    phone.runtime.sessions.signOut(),
  ]);

  await signIn(phone, organization.assessor);
  expect(await phone.findAssessment(id)).toMatchObject({ unit: 'Garage' });
});

test('a picker that returns after sign-out asks to sign in, and leaves no file', async ({
  phone,
  organization,
}) => {
  const id = await phone.saveDraft(createFields(organization));
  setPickedFiles(phone, [await createTestJpeg()]);
  const { photoPicker } = phone.services;
  const pickedPhotos = await photoPicker.pickPhotos(1);
  photoPicker.pickPhotos = () => phone.runtime.sessions.signOut().then(() => pickedPhotos);

  await expect(addPickedPhotos(phone.context, id)).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  await signIn(phone, organization.assessor);
  expect(await countFiles(phone)).toEqual({ storedCount: 0, temporaryCount: 0 });
});

test.for([PUSH_ROUTE, PULL_ROUTE, 'POST /photos'])(
  'a change of user during %s leaves the work with its owner',
  async (route, { phone, organization }) => {
    const { admin, assessor } = organization;
    const fields = createFields(organization);
    const id = await phone.saveDraft(fields);
    await attachPhoto(phone, id);
    const heldRequest = holdNextRequest(phone, route);
    await phone.submitAssessment(fields, id);
    const sendHeldRequest = await heldRequest;

    await phone.runtime.sessions.signOut();
    await signIn(phone, admin);
    sendHeldRequest();
    expect(await phone.runSync()).toBeNull();
    expect(await countUnsentItems(phone.context.database)).toMatchObject({ waitingCount: 0 });

    await phone.runtime.sessions.signOut();
    await signIn(phone, assessor);
    await phone.context.sync.waitUntilIdle();
    expect(await fetchAssessment(admin, { id })).toMatchObject({
      assessorId: assessor.user.id,
      version: 1,
      photos: [{ remoteKey: expect.any(String) }],
    });
  },
);

test('a held session stores an edit that follows the 401', async ({ phone, organization }) => {
  const { sessions, store } = phone.runtime;
  const releaseSession = sessions.holdSession();
  await organization.assessor.client.endSession();
  await phone.runSync();
  await expect.poll(() => store.getState().session.phase).toBe('signed_out');

  const id = await phone.saveDraft(createFields(organization, { unit: 'Garage' }));
  releaseSession();

  await expect.poll(sessions.getContext).toBeNull();
  await signIn(phone, organization.assessor);
  expect(await phone.findAssessment(id)).toMatchObject({ unit: 'Garage' });
});

test.for(['the connection returns', 'the app restarts', 'the server is reachable again'])(
  "an offline sign-out ends the server's session when %s",
  async (trigger, { phone, organization: { assessor } }) => {
    const { network, runtime, services } = phone;
    network.interceptor = dropConnection;
    network.setConnection({ isConnected: trigger !== 'the connection returns' });
    await runtime.sessions.signOut();
    expect(await assessor.client.getSession()).toMatchObject({ user: assessor.user });

    network.interceptor = null;
    if (trigger === 'the connection returns') network.setConnection({ isConnected: true });
    else if (trigger === 'the app restarts') await phone.restartApp();
    else phone.clock.advanceTime(MINUTE_MS);

    await expect.poll(() => readEndedTokens(services.keychain), { timeout: 30_000 }).toEqual([]);
    await expect(assessor.client.getSession()).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);
