import { LIMITS, toTeamAssessment } from '@aftermark/domain';
import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createWrite,
  fetchAssessment as fetchServerRecord,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { createFakeApi } from '../../../test/fake-api/createFakeApi';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  interceptIncidentPull,
  interceptRoute,
  PULL_ROUTE,
  PUSH_ROUTE,
  reconnectPhone,
  signIn,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { createResponse, dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { listReviewQueue } from '../repositories/assessmentListRepository';
import { findAssessments, findTeamAssessment } from '../repositories/assessmentRepository';
import { MAX_OPENED_RECORDS } from '../repositories/recordCacheRepository';
import { findIncidentPull } from '../repositories/stateRepository';
import { updatePreferences } from '../store/preferencesSlice';
import { fetchAssessment } from '../usecases/fetchAssessment';
import { QUEUE_HEAD_SIZE } from './recordCache';

type Organization = ReturnType<typeof createFakeApi>['organization'];

function submitTeamRecords(organization: Organization, length: number) {
  return sendWrites(
    organization.admin,
    Array.from({ length }, () => createWrite(organization)),
  );
}

async function createClosedIncidentId({ admin }: Organization) {
  const body = {
    name: 'March Wind',
    hazardType: 'wind',
    startDate: '2026-03-01',
    open: false,
  } as const;
  return (await admin.client.createIncident({ body })).id;
}

function findSummary(phone: TestPhone, { id }: { id: string }) {
  return findTeamAssessment(phone.context.database, id);
}

async function chooseIncident(phone: TestPhone, activeIncidentId: string) {
  phone.runtime.store.dispatch(updatePreferences({ activeIncidentId }));
  await phone.context.sync.waitUntilIdle();
}

async function expectPhotoDelivery(phone: TestPhone, organization: Organization) {
  const { id } = await submitAndSync(phone, organization);
  await attachPhoto(phone, id);
  await phone.runSync();
  expect(await fetchServerRecord(organization.reviewer, { id })).toMatchObject({
    attachments: [{ remoteKey: expect.any(String) }],
  });
}

test("sign-in ends with own unfinished work, before the team's records", async ({
  createPhone,
  organization,
}) => {
  const incidentId = await createClosedIncidentId(organization);
  const oldRecord = await submitAssessment(organization, { incidentId });
  const returned = await sendReview(
    organization.reviewer,
    await submitAssessment(organization, { incidentId }),
    'return',
  );
  const phone = await createPhone();
  interceptIncidentPull(phone, () => new Promise(() => undefined));

  await signIn(phone, organization.assessor);

  expect(await phone.findAssessment(returned.id)).toMatchObject({ status: 'returned' });
  expect(await phone.findAssessment(oldRecord.id)).toBeNull();
});

test('a closed incident downloads when it is chosen', async ({ phone, organization }) => {
  const incidentId = await createClosedIncidentId(organization);
  const record = await sendWrite(
    organization.admin,
    createWrite(organization, { incidentId, unit: '2}' }),
  );
  await phone.runSync();
  expect(await findSummary(phone, record)).toBeNull();

  await chooseIncident(phone, incidentId);

  const position = { lat: expect.closeTo(record.lat!, 9), lng: expect.closeTo(record.lng!, 9) };
  expect(await findSummary(phone, record)).toEqual({ ...toTeamAssessment(record), ...position });
});

test('a record that leaves an incident stays in its new one', async ({ phone, organization }) => {
  const { admin, incident } = organization;
  const incidentId = await createClosedIncidentId(organization);
  const record = await sendWrite(admin, createWrite(organization));
  await phone.runSync();
  const draft = await sendWrite(admin, createRevision(record, { status: 'draft' }));
  await sendWrite(admin, createRevision(draft, { status: 'submitted', incidentId }));

  await chooseIncident(phone, incidentId);
  await chooseIncident(phone, incident.id);

  expect(await findSummary(phone, record)).toMatchObject({ incidentId });
});

test('a submission precedes the next page of a download, and its photos alternate with pages', async ({
  createPhone,
}) => {
  const { organization, url: serverUrl, httpAdapter } = createFakeApi({ changesPerPull: 2 });
  const phone = await createPhone({ serverUrl, httpAdapter, member: organization.assessor });
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  await attachPhoto(phone, id);
  await attachPhoto(phone, id);
  await phone.context.sync.waitUntilIdle();
  await submitTeamRecords(organization, 8);
  const transfers: string[] = [];
  phone.network.interceptor = async ({ route, config, forwardRequest }) => {
    if (route === PUSH_ROUTE) transfers.push('record');
    if (route.startsWith('POST /photos')) transfers.push('photo');
    if (config.params?.scope === 'summaries' && transfers.push('page') === 1)
      await phone.submitAssessment(fields, id);
    return forwardRequest();
  };

  expect(await phone.runSync()).toBeNull();

  expect(transfers.slice(0, 6)).toEqual(['page', 'record', 'page', 'photo', 'page', 'photo']);
});

test.for(['admin', 'assessor'] as const)(
  'the phone of an %s pulls long records over a link that fails above 250 KB',
  async (role, { createPhone, organization }) => {
    const phone = await createPhone({ member: organization[role] });
    const createLongWrite = () =>
      createWrite(organization, {
        damageDescription: randomBytes(LIMITS.noteLength / 2).toString('hex'),
        photos: Array.from({ length: 10 }, () => createPhotoEntry()),
      });
    await sendWrites(organization.assessor, Array.from({ length: 70 }, createLongWrite));
    interceptRoute(phone, PULL_ROUTE, async ({ forwardRequest }) => {
      const response = await forwardRequest();
      return response.data.length > 250_000 ? dropConnection() : response;
    });

    expect(await phone.runSync()).toBeNull();

    expect(await phone.context.database.queryRows('SELECT id FROM known_assessments')).toHaveLength(
      70,
    );
  },
);

test('a pull that never arrives does not hold back photos', async ({ phone, organization }) => {
  interceptRoute(phone, PULL_ROUTE, dropConnection);
  await expectPhotoDelivery(phone, organization);
});

test('a pull that gets 503 does not hold back photos', async ({ phone, organization }) => {
  const error = { code: 'unavailable', message: 'Try again.' };
  interceptRoute(phone, PULL_ROUTE, async request => createResponse(request, 503, { error }));
  await expectPhotoDelivery(phone, organization);
  expect(phone.context.sync.getStatus().failure).toBe('server_error');
});

test('with 53 MB free, own work is sent and downloads wait for space', async ({
  phone,
  organization,
}) => {
  const [record] = await submitTeamRecords(organization, 1);
  let freeBytes = 53e6;
  phone.services.files.getFreeSpaceBytes = async () => freeBytes;
  await phone.restartApp();

  await expectPhotoDelivery(phone, organization);
  expect(await findSummary(phone, record!)).toBeNull();
  expect(phone.context.sync.getStatus()).toMatchObject({ failure: null, isStorageLow: true });

  freeBytes = 1e9;
  await phone.runSync();
  expect(await findSummary(phone, record!)).not.toBeNull();
  expect(phone.context.sync.getStatus().isStorageLow).toBe(false);
});

test('after a restore, summaries stay until their replacement is complete', async ({
  createPhone,
}) => {
  const api = createFakeApi({ changesPerPull: 2 });
  const { organization, url: serverUrl, httpAdapter } = api;
  const keptRecord = (await submitTeamRecords(organization, 5)).at(-1)!;
  const restoreBackup = api.createBackup();
  const [lostRecord] = await submitTeamRecords(organization, 1);
  const phone = await createPhone({ serverUrl, httpAdapter, member: organization.assessor });
  restoreBackup();
  let pageCount = 0;
  interceptIncidentPull(phone, ({ forwardRequest }) =>
    pageCount++ ? dropConnection() : forwardRequest(),
  );

  await phone.runSync();
  expect(await findIncidentPull(phone.context.database, organization.incident.id)).toMatchObject({
    progress: { loadedCount: 2, totalCount: 5 },
  });
  expect(await findSummary(phone, keptRecord)).not.toBeNull();

  await reconnectPhone(phone);
  expect(await findSummary(phone, keptRecord)).not.toBeNull();
  expect(await findSummary(phone, lostRecord!)).toBeNull();
});

test("a restore that only the incident's pull meets still sends the lost record", async ({
  createPhone,
}) => {
  const api = createFakeApi();
  const { organization, url: serverUrl, httpAdapter } = api;
  const phone = await createPhone({ serverUrl, httpAdapter, member: organization.assessor });
  const restoreBackup = api.createBackup();
  const { id } = await submitAndSync(phone, organization);

  for (let index = 0; index <= 20; index++) {
    if (index === 20) restoreBackup();
    phone.context.sync.requestPull();
    await phone.context.sync.waitUntilIdle();
  }

  expect(api.state.records.has(id)).toBe(true);
});

test("a reviewer's phone searches all records, and holds only the newest and the opened ones whole", async ({
  createPhone,
  organization,
}) => {
  const oldest = await submitAssessment(organization, { contactName: 'Rosa Peña' });
  const ids = (await submitTeamRecords(organization, MAX_OPENED_RECORDS + 1)).map(({ id }) => id);
  const phone = await createPhone({ member: organization.reviewer });
  const { database } = phone.context;

  const filter = { incidentId: organization.incident.id, search: 'rosa' };
  expect((await listReviewQueue(database, filter, null)).items).toMatchObject([{ id: oldest.id }]);
  expect(await findAssessments(database, [oldest.id, ...ids])).toHaveLength(QUEUE_HEAD_SIZE);
  phone.network.sentRoutes = [];
  await phone.runSync();
  expect(phone.network.sentRoutes.join()).not.toContain('GET /assessments');
  expect(await fetchAssessment(phone.context, oldest.id)).toMatchObject({
    contactName: 'Rosa Peña',
  });

  for (const id of ids) await fetchAssessment(phone.context, id);
  expect(await phone.findAssessment(oldest.id)).toBeNull();
  expect(await findAssessments(database, ids)).toHaveLength(MAX_OPENED_RECORDS);
});
