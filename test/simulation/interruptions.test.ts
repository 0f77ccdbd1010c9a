import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countUnsentItems } from '../../mobile/src/repositories/assessmentCountRepository';
import { addPickedPhotos } from '../../mobile/src/usecases/addPickedPhotos';
import { deleteDraft } from '../../mobile/src/usecases/deleteDraft';
import { freePhotoSpace } from '../../mobile/src/usecases/freePhotoSpace';
import { movePhotos } from '../../mobile/src/usecases/movePhotos';
import { removePhotos } from '../../mobile/src/usecases/removePhotos';
import { withdrawAssessment } from '../../mobile/src/usecases/withdrawAssessment';
import { createFakeApi, type FakeApi } from '../fake-api/createFakeApi';
import { createTestJpeg } from '../support/api/testPhotos';
import { ProcessDeathError } from '../support/phone/appProcess';
import { countFiles, readPhotos, setPickedFiles } from '../support/phone/phonePhotos';
import { listStatuses } from '../support/phone/phoneScenarios';
import { createFields, type TestPhone } from '../support/phone/testPhone';
import { createPhoneWithoutFsync } from './simulationState';

const REMOVED_PHOTO_WIDTH_PX = 16;
const MOVED_PHOTO_WIDTH_PX = 24;

interface Fault {
  /** Called before each write, from the selected one until the recovery. */
  interceptWrite(phone: TestPhone, operation: string): void;
  recoverPhone?(phone: TestPhone, api: FakeApi): Promise<void>;
}

const FAULTS: Record<string, Fault> = {
  'a full disk': {
    interceptWrite(_phone, operation) {
      if (operation !== 'files.deleteFile') throw new Error('database or disk is full');
    },
  },
  'process death': {
    interceptWrite: phone => phone.process.kill(),
    recoverPhone: phone => phone.restartApp(),
  },
  'a sign-out': {
    interceptWrite: phone => void phone.runtime.sessions.signOut(),
    recoverPhone({ services: { signInBrowser }, runtime }, api) {
      const code = api.createToken(api.organization.assessor.user.id);
      signInBrowser.openSignInPage = async url =>
        `${signInBrowser.redirectUri}?code=${code}&state=${new URL(url).searchParams.get('state')}`;
      return runtime.sessions.signIn();
    },
  },
};

/** Runs a workflow whose user repeats an action that fails. Returns whether the fault occurred. */
async function checkWorkflow(api: FakeApi, phone: TestPhone, fault: Fault, faultIndex: number) {
  const { organization } = api;
  const [retainedId, deletedId] = [randomUUID(), randomUUID()];
  const fields = createFields(organization);
  const listPhotoIds = async (id: string) => (await readPhotos(phone, id)).map(photo => photo.id);
  async function addPhoto(id: string, widthPx: number): Promise<unknown> {
    setPickedFiles(phone, [await createTestJpeg({ widthPx })]);
    return addPickedPhotos(phone.context, id);
  }
  const actions = [
    () => phone.saveDraft(fields, retainedId),
    () => addPhoto(retainedId, REMOVED_PHOTO_WIDTH_PX),
    () => phone.submitAssessment(fields, retainedId),
    () => phone.submitAssessment(createFields(organization), deletedId),
    () => addPhoto(deletedId, MOVED_PHOTO_WIDTH_PX),
    async () =>
      movePhotos(phone.context, {
        photoIds: await listPhotoIds(deletedId),
        assessmentId: retainedId,
      }),
    async () => removePhotos(phone.context, (await listPhotoIds(retainedId)).slice(0, 1)),
    () => withdrawAssessment(phone.context, deletedId),
    () => deleteDraft(phone.context, deletedId),
    () => freePhotoSpace(phone.context),
  ];

  let writeCount = 0;
  let hasRecovered = false;
  phone.storageInterceptor = operation => {
    const isWrite = operation === 'COMMIT' || operation.startsWith('files.');
    if (isWrite && writeCount++ >= faultIndex) fault.interceptWrite(phone, operation);
  };
  for (const runAction of actions) {
    const { sync } = phone.context;
    const [result] = await Promise.allSettled([runAction()]);
    await sync.waitUntilIdle();
    if (writeCount > faultIndex && !hasRecovered) {
      phone.storageInterceptor = null;
      await fault.recoverPhone?.(phone, api);
      hasRecovered = true;
    }
    if (result.status === 'rejected') await runAction();
  }

  phone.storageInterceptor = null;
  const message = `Fault at write ${faultIndex}`;
  expect(await phone.runSync(), message).toBeNull();
  const assessments = [...api.state.records.values()]
    .filter(record => !record.isDeleted)
    .map(record => record.assessment);
  expect(
    {
      assessments,
      statuses: listStatuses(assessments[0]!),
      ...(await countUnsentItems(phone.context.database)),
      ...(await countFiles(phone)),
      errors: phone.reportedErrors.filter(error => !(error instanceof ProcessDeathError)),
    },
    message,
  ).toMatchObject({
    assessments: [
      {
        id: retainedId,
        photos: [],
        attachments: [{ widthPx: MOVED_PHOTO_WIDTH_PX, remoteKey: expect.any(String) }],
      },
    ],
    statuses: ['submitted', 'draft', 'submitted'],
    waitingCount: 0,
    conflictCount: 0,
    draftCount: 0,
    storedCount: 0,
    errors: [],
  });
  return hasRecovered;
}

test.for(Object.keys(FAULTS))(
  'nothing is lost or repeated after %s at any write',
  { timeout: 600_000 },
  async faultName => {
    let faultIndex = 0;
    for (let hasFaultOccurred = true; hasFaultOccurred; faultIndex++) {
      const api = createFakeApi();
      const phone = await createPhoneWithoutFsync(
        { ...api, serverUrl: api.url },
        api.organization.assessor,
      );
      hasFaultOccurred = await checkWorkflow(api, phone, FAULTS[faultName]!, faultIndex).finally(
        phone.close,
      );
    }
    expect(faultIndex).toBeGreaterThan(50);
  },
);
