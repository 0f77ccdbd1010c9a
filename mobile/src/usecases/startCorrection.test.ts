import { normalizeFields } from '@aftermark/domain';
import { expect } from 'vitest';
import { getStreetPosition } from '../../../test/support/api/addressFiles';
import * as api from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import { findAssessment } from '../repositories/assessmentRepository';
import { fetchAssessment } from './fetchAssessment';
import { findDuplicateWarning } from './findDuplicateWarning';
import { startCorrection } from './startCorrection';
import { submitAssessment } from './submitAssessment';
import { withdrawAssessment } from './withdrawAssessment';

const HOUSE = { street: '52 Canal St', ...getStreetPosition(0) };
const OTHER_HOUSE = { street: '90 Canal St', ...getStreetPosition(400) };

/** Submits the stored record as a newly opened form does, and returns it after a sync. */
async function submitStoredRecord(phone: TestPhone, { id }: { id: string }, changes = {}) {
  const initialAssessment = await phone.findAssessment(id);
  const fields = normalizeFields({ ...initialAssessment, ...changes });
  await submitAssessment(phone.context, { id, fields, initialAssessment });
  expect(await phone.runSync()).toBeNull();
  return (await phone.findAssessment(id))!;
}

test('a correction is one copy of the original, and replaces it once it is approved', async ({
  organization,
  phone: { context, runSync },
}) => {
  const { reviewer } = organization;
  const original = await api.submitAssessment(organization, { ...HOUSE, contactName: 'Ray Lund' });
  await api.sendReview(reviewer, original, 'approve');
  await runSync();

  const draft = await startCorrection(context, original.id);
  expect((await startCorrection(context, original.id)).id).toBe(draft.id);
  const fields = normalizeFields({ ...draft, designation: 'major' });
  await submitAssessment(context, { id: draft.id, fields });
  await runSync();
  const correction = await api.fetchAssessment(reviewer, draft);
  expect(correction).toMatchObject({
    ...fields,
    supersedesId: original.id,
    visitedAt: original.visitedAt,
    isCounted: false,
  });

  await api.sendReview(reviewer, correction, 'approve');
  await runSync();
  expect((await findAssessment(context.database, original.id))?.supersededById).toBe(draft.id);
  await expect(startCorrection(context, original.id)).rejects.toThrow('can’t correct');
});

test('a correction is warned about the address that it moves to, and never about its original', async ({
  organization,
  phone: { context, runSync },
}) => {
  const original = await api.submitAssessment(organization, HOUSE);
  await api.submitAssessment(organization, HOUSE);
  const otherRecord = await api.submitAssessment(organization, OTHER_HOUSE);
  await runSync();
  const draft = await startCorrection(context, original.id);
  async function listMatchIds(changes: object) {
    const warning = await findDuplicateWarning(context, { ...draft, ...changes });
    return [...warning.blockingMatches, ...warning.nearbyMatches].map(match => match.record.id);
  }

  expect(await listMatchIds({})).toEqual([]);
  expect(await listMatchIds({ street: '25 Canal St' })).toEqual([]);
  expect(await listMatchIds(OTHER_HOUSE)).toEqual([otherRecord.id]);
});

test('a correction of a resubmitted original is accepted only from a form that showed the change', async ({
  organization,
  createPhone,
}) => {
  const { admin, assessor } = organization;
  const original = await api.submitAssessment(organization, HOUSE);
  const phone = await createPhone({ member: admin });
  await fetchAssessment(phone.context, original.id);
  const draft = await startCorrection(phone.context, original.id);
  await api.resubmitAsDestroyed(organization, original);

  const refused = await submitStoredRecord(phone, draft, { contactName: 'Ray Lund' });
  expect(refused).toMatchObject({
    status: 'draft',
    contactName: 'Ray Lund',
    refusal: {
      message: expect.stringContaining(`${assessor.user.displayName} has resubmitted`),
      latestRevision: { designation: 'destroyed' },
    },
  });
  await submitAssessment(phone.context, { id: draft.id, fields: normalizeFields(refused) });
  await phone.runSync();
  expect(await api.fetchAssessment(admin, original)).toMatchObject({ isCounted: true });

  expect(await submitStoredRecord(phone, draft)).toMatchObject({
    syncState: 'synced',
    contactName: 'Ray Lund',
    isCounted: true,
  });
});

test('a correction that a later one overtook replaces that one once its author has seen it', async ({
  organization,
  phone,
}) => {
  const original = await api.submitAssessment(organization, HOUSE);
  await phone.runSync();
  const draft = await startCorrection(phone.context, original.id);
  const createdAt = new Date(Date.parse(draft.createdAt) + 60_000).toISOString();
  const other = await api.submitAssessment(organization, {
    ...HOUSE,
    supersedesId: original.id,
    createdAt,
  });

  expect((await submitStoredRecord(phone, draft)).refusal?.latestRevision?.id).toBe(other.id);

  expect(await submitStoredRecord(phone, draft)).toMatchObject({
    supersedesId: other.id,
    isCounted: true,
  });
});

test("an assessor neither reads nor replaces an admin's correction", async ({
  organization,
  phone,
}) => {
  const { admin } = organization;
  const original = await api.submitAssessment(organization, HOUSE);
  await phone.runSync();
  const draft = await startCorrection(phone.context, original.id);
  await api.sendWrite(admin, api.createWrite(organization, { supersedesId: original.id }));

  await submitStoredRecord(phone, draft, { designation: 'major' });
  const { designation, refusal } = await submitStoredRecord(phone, draft);

  expect(designation).toBe('major');
  expect(refusal).toEqual({
    message: expect.stringContaining(`${admin.user.displayName} has already corrected`),
    fieldErrors: {},
  });
});

test('a withdrawn correction is refused only when its original was resubmitted meanwhile', async ({
  organization,
  phone,
}) => {
  const original = await api.submitAssessment(organization, HOUSE);
  await phone.runSync();
  const draft = await startCorrection(phone.context, original.id);
  await submitStoredRecord(phone, draft);
  await withdrawAssessment(phone.context, draft.id);
  await phone.runSync();
  expect(await submitStoredRecord(phone, draft)).toMatchObject({ isCounted: true });

  await withdrawAssessment(phone.context, draft.id);
  await phone.runSync();
  await api.resubmitAsDestroyed(organization, original);

  expect((await submitStoredRecord(phone, draft)).refusal?.latestRevision?.id).toBe(original.id);
  expect(await submitStoredRecord(phone, draft)).toMatchObject({ isCounted: true });
});

test('a review of the original does not stop its correction', async ({ organization, phone }) => {
  const original = await api.submitAssessment(organization, HOUSE);
  await phone.runSync();
  const draft = await startCorrection(phone.context, original.id);
  await api.sendReview(organization.reviewer, original, 'approve');

  expect(await submitStoredRecord(phone, draft)).toMatchObject({
    status: 'submitted',
    syncState: 'synced',
  });
});
