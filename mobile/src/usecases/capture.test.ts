import { createEmptyFields } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  countRequests,
  listStatuses,
  PUSH_ROUTE,
} from '../../../test/support/phone/phoneScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import { assessmentApi } from '../store/assessmentEndpoints';
import { saveDraft } from './saveDraft';

test('every change is already saved when the process is killed mid-form', async ({
  phone,
  organization,
}) => {
  const id = randomUUID();
  const fields = { ...createEmptyFields(organization.incident.id), street: '12 Ma' };
  const invalidInputs = { structureValue: '200.000', contactPhone: '(802) 55' };
  void saveDraft(phone.context, { id, fields: { ...fields, street: '12 M' }, invalidInputs: {} });
  await saveDraft(phone.context, { id, fields, invalidInputs });

  await phone.restartApp();

  expect(await phone.findAssessment(id)).toMatchObject({
    ...fields,
    invalidInputs,
    status: 'draft',
    statusEvents: [],
  });
});

test('a draft stays on the phone', async ({ phone, organization }) => {
  const id = await phone.saveDraft(createFields(organization));
  await phone.runSync();

  expect(countRequests(phone, PUSH_ROUTE)).toBe(0);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'local' });
});

test('a save, a double-tapped Submit and a late autosave give one submission with the newest values', async ({
  phone,
  organization,
}) => {
  const id = randomUUID();
  const olderFields = createFields(organization, { damagePercent: 2 });
  const newestFields = { ...olderFields, damagePercent: 25 };

  const results = await Promise.allSettled([
    phone.saveDraft(olderFields, id),
    phone.submitAssessment(newestFields, id),
    phone.submitAssessment(newestFields, id),
    phone.saveDraft(olderFields, id),
  ]);
  await phone.runSync();

  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'fulfilled',
    'fulfilled',
    'rejected',
  ]);
  for (const record of [
    await phone.findAssessment(id),
    await fetchAssessment(organization.reviewer, { id }),
  ]) {
    expect(record).toMatchObject({ status: 'submitted', damagePercent: 25, version: 1 });
    expect(listStatuses(record)).toEqual(['submitted']);
  }
});

test('record, event and pending mark commit together or not at all', async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization);
  phone.network.setConnection({ isConnected: false });
  const outcomes = new Set<string>();

  for (let fatalStatementIndex = 0; fatalStatementIndex < 6; fatalStatementIndex++) {
    const id = await phone.saveDraft(fields);
    let statementIndex = 0;
    phone.storageInterceptor = () => {
      if (statementIndex++ === fatalStatementIndex) phone.process.kill();
    };
    await Promise.allSettled([phone.submitAssessment({ ...fields, damagePercent: 30 }, id)]);
    await phone.restartApp();
    const { status, syncState, statusEvents, damagePercent } = (await phone.findAssessment(id))!;
    outcomes.add(`${status} ${syncState} ${statusEvents.length} ${damagePercent}`);
  }

  expect([...outcomes]).toEqual(['draft local 0 null', 'submitted pending 1 30']);
});

test('an invalid submission names its fields and keeps the draft', async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization, { designation: null, specialNeeds: true });
  const id = await phone.saveDraft(fields);

  await expect(phone.submitAssessment(fields, id)).rejects.toMatchObject({
    code: 'validation_failed',
    fieldErrors: {
      designation: 'Choose a damage designation.',
      specialNeedsCategories: 'Choose at least one category.',
    },
  });
  expect(await phone.findAssessment(id)).toMatchObject({ ...fields, status: 'draft' });
});

test('a full disk gives a storage message, and the earlier save stays intact', async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  const longText = 'x'.repeat(10_000);
  const saveLongDraft = () =>
    phone.runtime.store.dispatch(
      assessmentApi.endpoints.saveDraft.initiate({
        id,
        fields: { ...fields, damageDescription: longText, environmentalNote: longText },
        invalidInputs: {},
      }),
    );

  // SQLite raises the limit to the current size, and then fails as it does on a full disk.
  await phone.context.database.queryRows('PRAGMA max_page_count = 1');
  expect((await saveLongDraft()).error).toEqual({
    code: 'storage_full',
    message: expect.stringContaining('out of storage'),
  });
  expect(await phone.findAssessment(id)).toMatchObject(fields);

  await phone.context.database.queryRows('PRAGMA max_page_count = 100000');
  expect((await saveLongDraft()).error).toBeUndefined();
  expect(await phone.findAssessment(id)).toMatchObject({ damageDescription: longText });
});
