import { expect, test } from 'vitest';
import { createStreetRows, importRows } from '../../../test/support/api/addressFiles';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { getPointIdsByAddress, pullOutcomes } from '../../../test/support/api/coverage';
import {
  attachPhoto,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
  submitWithPhotos,
} from '../../../test/support/phone/phoneScenarios';
import {
  startWithFakeApi,
  startWithServer,
  syncPhones,
} from '../../../test/support/phone/restoreScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listLostReferences } from '../repositories/lostReferenceRepository';
import { getSignOutWarning } from '../sync/syncSummary';
import { recordOutcomes } from './recordOutcomes';
import { replaceLostReferences } from './replaceLostReferences';
import { withdrawAssessment } from './withdrawAssessment';

test('after pg_restore, one step moves the 60 records, draft, outcome and photos of a lost incident', async () => {
  const { organization, createBackup, phone } = await startWithServer();
  const { admin } = organization;
  const { database } = phone.context;
  const createIncident = () =>
    admin.client.createIncident({ body: { ...organization.incident, name: 'August Flood' } });
  await importRows(organization, createStreetRows(1));
  const restoreServer = await createBackup();
  const incident = await createIncident();
  const county = { ...organization, incident };
  const record = await submitWithPhotos(phone, county, 1);
  const { submittedAt } = await fetchAssessment(admin, record);
  phone.network.setConnection({ isConnected: false });
  await attachPhoto(phone, record.id);
  for (let index = 1; index < 60; index++) await phone.submitAssessment(createFields(county));
  const draftId = await phone.saveDraft(createFields(county));
  const [outcomeId] = await recordOutcomes(phone.context, {
    incidentId: incident.id,
    addressPointIds: [...(await getPointIdsByAddress(admin)).values()],
    outcome: 'no_damage',
  });
  await reconnectPhone(phone);

  await restoreServer();
  const replacement = await createIncident();
  await syncPhones(phone);
  const lostReference = { id: incident.id, fieldName: 'incidentId' } as const;
  expect(await listLostReferences(database)).toEqual([
    {
      ...lostReference,
      name: 'August Flood',
      submissionCount: 60,
      draftCount: 1,
      outcomeCount: 1,
      attachmentCount: 1,
    },
  ]);

  phone.clock.advanceTime(1_000);
  await replaceLostReferences(phone.context, [{ ...lostReference, replacementId: replacement.id }]);
  await syncPhones(phone);

  const received = [{ remoteKey: expect.any(String) }];
  expect(await admin.client.getIncidentSummary({ params: { id: replacement.id } })).toMatchObject({
    countedTotal: 60,
  });
  expect(await fetchAssessment(admin, record)).toMatchObject({
    submittedAt,
    photos: received,
    attachments: received,
  });
  expect(await pullOutcomes(admin, replacement)).toMatchObject({ outcomes: [{ id: outcomeId }] });
  expect(await phone.findAssessment(draftId)).toMatchObject({
    status: 'draft',
    incidentId: replacement.id,
  });
  expect(await listLostReferences(database)).toEqual([]);
  expect(await countUnsentItems(database)).toMatchObject({
    waitingCount: 0,
    attentionCount: 0,
    draftCount: 1,
  });
});

/** A backup, and after it a new incident and municipality, with the replacements for both. */
async function startWithLostReferences() {
  const scenario = await startWithFakeApi();
  const { admin, incident, municipality } = scenario.organization;
  const restoreBackup = scenario.api.createBackup();
  const { id: incidentId } = await admin.client.createIncident({
    body: { ...incident, name: 'August Flood' },
  });
  const { id: municipalityId } = await admin.client.createMunicipality({
    body: { ...municipality, name: 'Cabot town' },
  });
  const replacements = [
    { id: incidentId, fieldName: 'incidentId', replacementId: incident.id },
    { id: municipalityId, fieldName: 'municipalityId', replacementId: municipality.id },
  ] as const;
  const lostIds = { incidentId, municipalityId };
  const expectedIds = { incidentId: incident.id, municipalityId: municipality.id };
  return { ...scenario, restoreBackup, lostIds, expectedIds, replacements };
}

test('a move sends no withdrawn record, and none that was edited after its refusal', async () => {
  const { organization, phone, restoreBackup, lostIds, expectedIds, replacements } =
    await startWithLostReferences();
  const submitted = await submitAndSync(phone, organization, lostIds);
  const edited = await submitAndSync(phone, organization, lostIds);
  const withdrawn = await submitAndSync(phone, organization, lostIds);
  await withdrawAssessment(phone.context, withdrawn.id);
  await syncPhones(phone);
  restoreBackup();
  await syncPhones(phone);
  await phone.saveDraft({ ...edited.fields, designation: null }, edited.id);
  expect(await listLostReferences(phone.context.database)).toMatchObject([
    { name: 'August Flood', submissionCount: 1, draftCount: 2 },
    { name: 'Cabot town', submissionCount: 1, draftCount: 2 },
  ]);

  await replaceLostReferences(phone.context, replacements);
  await syncPhones(phone);

  expect(await fetchAssessment(organization.reviewer, submitted)).toMatchObject(expectedIds);
  for (const { id } of [edited, withdrawn]) {
    expect(await phone.findAssessment(id)).toMatchObject({
      ...expectedIds,
      status: 'draft',
      refusal: null,
    });
  }
});

test('a draft of a lost incident needs attention, because Home cannot list it', async () => {
  const { organization, phone, restoreBackup, lostIds } = await startWithLostReferences();
  await syncPhones(phone);
  await phone.saveDraft(createFields(organization, lostIds));
  restoreBackup();

  await syncPhones(phone);

  const counts = await countUnsentItems(phone.context.database);
  expect(counts).toMatchObject({ attentionCount: 1, draftCount: 1 });
  expect(getSignOutWarning(counts)).toContain('1 unsynced item, including 1 draft');
});

test.for(['pulls', 'repeats'])(
  "the user's second phone %s the move without a conflict",
  async action => {
    const { organization, phone, startPhone, restoreBackup, lostIds, expectedIds, replacements } =
      await startWithLostReferences();
    const secondPhone = await startPhone();
    const { id } = await submitAndSync(phone, organization, lostIds);
    await syncPhones(secondPhone);
    restoreBackup();
    await syncPhones(phone, secondPhone);
    await replaceLostReferences(phone.context, replacements);
    await syncPhones(phone);
    await reviewRecord(organization, id, 'approve');

    if (action === 'repeats') await replaceLostReferences(secondPhone.context, replacements);
    await syncPhones(secondPhone);

    expect(await secondPhone.findAssessment(id)).toMatchObject({
      ...expectedIds,
      status: 'approved',
      syncState: 'synced',
    });
  },
);
