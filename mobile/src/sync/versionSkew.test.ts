import { ASSESSMENT_FIELD_NAMES, DAY_MS, getRequiredFields, MINUTE_MS } from '@aftermark/domain';
import { expect } from 'vitest';
import manifest from '../../../test/fixtures/releases/1.0.0/manifest.json';
import { downgradePhone } from '../../../test/simulation/downgradePhone';
import {
  fetchAssessment,
  resubmitAsDestroyed,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  countRequests,
  PULL_ROUTE,
  PUSH_ROUTE,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
  submitWithPhotos,
} from '../../../test/support/phone/phoneScenarios';
import { createResponse } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { findTeamAssessment } from '../repositories/assessmentRepository';
import { resolveConflict } from '../usecases/resolveConflict';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

/** Replaces `knownValue` in each response with a value of a later release. */
function simulateNewerServer(phone: TestPhone, knownValue: string) {
  phone.network.interceptor = async ({ forwardRequest }) => {
    const response = await forwardRequest();
    return { ...response, data: response.data.replaceAll(`:"${knownValue}"`, ':"future_value"') };
  };
}

/** Release 1.0.0 refuses unknown query parameters, drops unknown properties, and sends no header. */
function simulateFirstRelease(phone: TestPhone) {
  const knownNames = [
    ...Object.keys(manifest.serverContents.assessments[0]!),
    'photoCount',
    'coverPhotoId',
  ];
  const dropNewProperties = (key: string, value: unknown) => {
    if (key === 'deletedReferenceIds') return undefined;
    if (!(value instanceof Object && 'assessorName' in value)) return value;
    const isKnown = (name: string) =>
      knownNames.includes(name) && !(name === 'isCounted' && 'photoCount' in value);
    return Object.fromEntries(Object.entries(value).filter(([name]) => isKnown(name)));
  };
  phone.network.interceptor = async request => {
    const unknownKey = ['requiredFields', 'scope'].find(key => request.config.params?.[key]);
    if (unknownKey) {
      const message = `Unrecognized key: "${unknownKey}"`;
      const error = { code: 'validation_failed', message, fieldErrors: { [unknownKey]: message } };
      return createResponse(request, 422, { error });
    }
    const { status, data } = await request.forwardRequest();
    return createResponse(request, status, JSON.parse(data, dropNewProperties));
  };
}

test('an unreadable pull requires an update, and own records and photos are still sent', async ({
  phone,
  organization,
}) => {
  const teamRecord = await submitAssessment(
    { ...organization, assessor: organization.admin },
    { designation: 'destroyed' },
  );
  simulateNewerServer(phone, 'destroyed');

  const { id } = await submitAndSync(phone, organization, { designation: 'minor' });
  await attachPhoto(phone, id);

  expect(await phone.runSync()).toBe('update_required');
  expect(phone.context.sync.getStatus().isOnline).toBe(true);
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ remoteKey: expect.any(String) }],
  });

  expect(await reconnectPhone(phone)).toBeNull();
  expect(await findTeamAssessment(phone.context.database, teamRecord.id)).not.toBeNull();
});

test('an unreadable page is not downloaded again by the retry timer', async ({
  phone,
  organization,
}) => {
  await submitAssessment(organization, { designation: 'destroyed' });
  simulateNewerServer(phone, 'destroyed');
  await phone.runSync();
  const pullCount = countRequests(phone, PULL_ROUTE);

  phone.clock.advanceTime(5 * MINUTE_MS);
  await phone.context.sync.waitUntilIdle();

  expect(countRequests(phone, PULL_ROUTE)).toBe(pullCount);
});

test('a write with an unreadable result is sent once, with its photo, and can be withdrawn', async ({
  phone,
  organization,
}) => {
  phone.network.setConnection({ isConnected: false });
  const id = await phone.submitAssessment(createFields(organization, { designation: 'destroyed' }));
  const readableId = await phone.submitAssessment(
    createFields(organization, { designation: 'minor' }),
  );
  await attachPhoto(phone, id);
  await phone.context.sync.waitUntilIdle();
  simulateNewerServer(phone, 'destroyed');
  phone.network.setConnection({ isConnected: true });

  expect(await phone.runSync()).toBe('update_required');
  await phone.runSync();

  expect(countRequests(phone, PUSH_ROUTE)).toBe(1);
  expect(await countUnsentItems(phone.context.database)).toMatchObject({ waitingCount: 0 });
  expect(await phone.findAssessment(readableId)).toMatchObject({ version: 1 });
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ remoteKey: expect.any(String) }],
  });

  await withdrawAssessment(phone.context, id);
  await phone.runSync();
  expect(await fetchAssessment(organization.assessor, { id })).toMatchObject({ status: 'draft' });

  expect(await reconnectPhone(phone)).toBeNull();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced', version: 2 });
});

test('an unreadable conflict stays queued, and is shown after the update', async ({
  phone,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'approve');
  simulateNewerServer(phone, 'approved');

  await withdrawAssessment(phone.context, id);

  expect(await phone.runSync()).toBe('update_required');
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });
  await reconnectPhone(phone);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'conflict' });
});

test('an unreadable license response does not stop sending, also after the cache has expired', async ({
  phone,
  organization,
}) => {
  simulateNewerServer(phone, 'active');
  phone.clock.advanceTime(8 * DAY_MS);

  const { id } = await submitAndSync(phone, organization);

  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
});

test('release 1.0.0 gets the records that it can store whole, and the others after its upgrade', async ({
  phone,
  organization,
}) => {
  const teamRecord = await submitAssessment({ ...organization, assessor: organization.admin });
  const confirmedSameId = teamRecord.id;
  phone.network.setConnection({ isConnected: false });
  const heldId = await phone.submitAssessment(createFields(organization, { confirmedSameId }));
  const sentId = await phone.submitAssessment(createFields(organization));
  await phone.context.sync.waitUntilIdle();
  simulateFirstRelease(phone);
  phone.network.setConnection({ isConnected: true });

  expect(await phone.runSync()).toBe('server_outdated');

  expect(await phone.findAssessment(sentId)).toMatchObject({ syncState: 'synced' });
  expect(await phone.findAssessment(heldId)).toMatchObject({
    syncState: 'pending',
    confirmedSameId,
  });

  expect(await reconnectPhone(phone)).toBeNull();
  expect(await findTeamAssessment(phone.context.database, teamRecord.id)).not.toBeNull();
  expect(await fetchAssessment(organization.reviewer, { id: heldId })).toMatchObject({
    confirmedSameId,
  });
});

test('release 1.0.0 refuses the pull, and still gets records and photos', async ({
  phone,
  organization,
}) => {
  simulateFirstRelease(phone);
  const { id } = await submitWithPhotos(phone, organization, 1);

  expect(await phone.runSync()).toBe('server_outdated');

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    photos: [{ remoteKey: expect.any(String) }],
  });
});

test('each field that release 1.0.0 lacks is required when it has a value', () => {
  const write = Object.fromEntries(ASSESSMENT_FIELD_NAMES.map(name => [name, 'value']));
  const newerNames = ASSESSMENT_FIELD_NAMES.filter(
    name => !(name in manifest.serverContents.assessments[0]!),
  );

  expect(
    getRequiredFields([{ ...write, photos: [{ takenAt: null }] } as never])!.split(','),
  ).toEqual(expect.arrayContaining([...newerNames, 'photos']));
});

test.for([false, true])(
  'an unsent edit from release 1.0.0 keeps the newer fields after the upgrade (conflict: %s)',
  async (hasConflict, { phone, organization }) => {
    const newerFields = {
      basementWaterDepthInches: 40,
      secondContactName: 'Lee Tran',
      secondContactPhone: '8025550177',
      confirmedSameId: (await submitAssessment(organization)).id,
    };
    const { id, fields } = await submitAndSync(phone, organization, newerFields);
    phone.network.setConnection({ isConnected: false });
    await withdrawAssessment(phone.context, id);
    await phone.submitAssessment({ ...fields, designation: 'major' }, id);
    if (hasConflict)
      await resubmitAsDestroyed(organization, await fetchAssessment(organization.assessor, { id }));
    await downgradePhone(phone);
    await phone.restartApp();
    expect(await phone.findAssessment(id)).toMatchObject({ secondContactName: null });

    await reconnectPhone(phone);
    if (hasConflict) await resolveConflict(phone.context, { id, choice: 'local' });
    await phone.runSync();

    expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
      ...newerFields,
      designation: 'major',
    });

    await withdrawAssessment(phone.context, id);
    await phone.submitAssessment({ ...fields, basementWaterDepthInches: null }, id);
    await phone.runSync();
    expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
      basementWaterDepthInches: null,
    });
  },
);

test("a second contact entered before the first pull after an upgrade gets no stored contact's number", async ({
  phone,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization, {
    secondContactName: 'Lee Tran',
    secondContactPhone: '8025550177',
    occupantsDisplaced: true,
  });
  phone.network.setConnection({ isConnected: false });
  await downgradePhone(phone);
  await phone.restartApp();
  await withdrawAssessment(phone.context, id);
  await phone.submitAssessment(
    { ...(await phone.findAssessment(id))!, secondContactName: 'Rosa Peña' },
    id,
  );

  await reconnectPhone(phone);

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    secondContactName: 'Rosa Peña',
    secondContactPhone: null,
    occupantsDisplaced: true,
  });
});
