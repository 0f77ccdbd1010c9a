import { assessmentWriteSchema, normalizeFields } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  sendWrite,
  submitAssessment,
  type TestWrite,
} from '../support/api/assessmentWrites';
import { createCompleteFields, HOUSEHOLD_DETAILS } from '../support/data/completeFields';
import { describeContract, type ContractOrganization } from './contractTargets';

describeContract(createOrganization => {
  let organization: ContractOrganization;
  const saveWrite = (write: TestWrite) => sendWrite(organization.assessor, write);
  const saveBatch = async (assessments: unknown[]) =>
    (await organization.assessor.client.saveAssessments({ body: { assessments } })).results;

  beforeAll(async () => {
    organization = await createOrganization();
  });

  it('stores nothing of a batch that requires an unknown field', async () => {
    const write = createWrite(organization);
    const query = { requiredFields: 'confirmedSameId,futureField' };

    await expect(
      organization.assessor.client.saveAssessments({ query, body: { assessments: [write] } }),
    ).rejects.toMatchObject({ fieldErrors: { requiredFields: expect.any(String) } });
    await expect(fetchAssessment(organization.assessor, write)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('stores every field, and reads back what the write returned', async () => {
    const { incident, municipality, assessor, reviewer } = organization;
    const fields = createCompleteFields({
      ...HOUSEHOLD_DETAILS,
      incidentId: incident.id,
      municipalityId: municipality.id,
      structureValue: 10_000_000_000,
      damageDescription: 'Tab\t, line\r\nbreak, \\N, \\., "quote", {brace}, NULL and 🌊',
    });
    const photos = [
      { ...createPhotoEntry(), caption: 'Front "door"\\', lat: 44.25951, lng: -72.57402 },
      createPhotoEntry(),
    ];

    const savedRecord = await submitAssessment(organization, {
      ...fields,
      photos,
      createdAt: '2024-07-11T08:30:00-04:00',
    });

    expect(savedRecord).toMatchObject({
      ...fields,
      photos,
      version: 1,
      assessorId: assessor.user.id,
      assessorName: assessor.user.displayName,
      createdAt: '2024-07-11T12:30:00.000Z',
      isCounted: true,
      statusEvents: [{ fromStatus: 'draft', toStatus: 'submitted', userId: assessor.user.id }],
    });
    expect(await fetchAssessment(reviewer, savedRecord)).toEqual(savedRecord);
  });

  it('normalizes input, computes a blank loss and clears fields that do not apply', async () => {
    const savedRecord = await submitAssessment(organization, {
      structureType: 'business',
      dwellingType: 'single_family',
      damagePercent: 50,
      structureValue: 20_000_000,
      contactName: ' Rosa\u0000 \ud800',
      contactPhone: '+1 (802) 555-0142',
      specialNeedsNote: 'Left over',
    });

    expect(await fetchAssessment(organization.assessor, savedRecord)).toMatchObject({
      dwellingType: null,
      estimatedLoss: 10_000_000,
      lossSource: 'computed',
      contactName: 'Rosa',
      contactPhone: '8025550142',
      specialNeedsNote: null,
    });
  });

  it('treats null like an absent value in every optional property', async () => {
    const { id, ...minimalWrite } = createWrite(organization);
    const defaults = assessmentWriteSchema.parse(minimalWrite);
    const nulls = Object.fromEntries(
      Object.keys(assessmentWriteSchema.in.unwrap().shape).map(name => [name, null]),
    );

    const savedRecord = await saveWrite({ ...nulls, ...minimalWrite, id });

    expect(savedRecord).toMatchObject({
      ...normalizeFields(defaults),
      photos: [],
      statusEvents: [{}],
    });
  });

  it.each([
    [undefined, { specialNeeds: true, specialNeedsCategories: ['oxygen'] }],
    [false, { specialNeeds: false, specialNeedsCategories: [] }],
  ])('stores categories sent with specialNeeds %s as %j', async (specialNeeds, expected) => {
    expect(
      await submitAssessment(organization, { specialNeeds, specialNeedsCategories: ['oxygen'] }),
    ).toMatchObject(expected);
  });

  it('keeps a newer field that a revision omits, as that of a 1.0.0 phone does', async () => {
    const contact = { contactName: 'Rosa Peña', contactPhone: '8025550142' };
    const releasedWrite = createWrite(organization, { status: 'draft', ...contact });
    const saveRevision = (version: number, overrides?: Partial<TestWrite>) =>
      saveWrite({ ...releasedWrite, version, mutationId: randomUUID(), ...overrides });
    const newerFields = { contactRole: 'owner', occupantsDisplaced: false } as const;
    await saveRevision(0, { ...newerFields, contactPhone: '(802) 555-0142 ext. 204' });

    expect(await saveRevision(1)).toMatchObject({
      ...contact,
      ...newerFields,
      contactPhoneExtension: '204',
    });
    expect(
      await saveRevision(2, {
        contactName: 'Lee',
        contactPhone: '8025550177',
        occupantsDisplaced: null,
      }),
    ).toMatchObject({ contactRole: null, contactPhoneExtension: null, occupantsDisplaced: null });
  });

  it('ignores the fields that only the server sets', async () => {
    const forgedFields = {
      orgId: randomUUID(),
      reviewerId: randomUUID(),
      duplicateOfId: randomUUID(),
      isCounted: false,
    };

    const savedRecord = await saveWrite({ ...createWrite(organization), ...forgedFields });

    expect(savedRecord).toMatchObject({
      orgId: organization.id,
      reviewerId: null,
      duplicateOfId: null,
      isCounted: true,
    });
  });

  const repeatedPhoto = createPhotoEntry();
  it.each<[string, Partial<TestWrite>]>([
    ['designation', { designation: null }],
    ['damagePercent', { damagePercent: 101 }],
    ['specialNeedsCategories', { specialNeeds: true }],
    ['photos', { photos: [repeatedPhoto, repeatedPhoto] }],
    ['status', { status: 'approved' }],
    ['status', { statusEvents: createTransitions('returned', 'submitted') }],
    ['status', { statusEvents: createTransitions('draft', 'submitted', 'draft') }],
  ])(
    'refuses an invalid %s with a field error and stores nothing',
    async (fieldName, overrides) => {
      const write = createWrite(organization, overrides);

      await expect(saveWrite(write)).rejects.toMatchObject({
        statusCode: 422,
        fieldErrors: { [fieldName]: expect.any(String) },
      });
      await expect(fetchAssessment(organization.assessor, write)).rejects.toMatchObject({
        statusCode: 404,
      });
    },
  );

  it.each(['incidentId', 'municipalityId'])('returns 404 for an unknown %s', async fieldName => {
    await expect(
      submitAssessment(organization, { [fieldName]: randomUUID() }),
    ).rejects.toMatchObject({
      code: 'not_found',
      fieldErrors: { [fieldName]: expect.any(String) },
    });
  });

  it("refuses a photo id from another record's list", async () => {
    const { photos } = await submitAssessment(organization, { photos: [createPhotoEntry()] });

    await expect(submitAssessment(organization, { photos })).rejects.toMatchObject({
      statusCode: 422,
    });
  });

  it('keeps one record, one event and no conflict when the response is lost', async () => {
    const write = createWrite(organization);
    const savedRecord = await saveWrite(write);

    expect(await saveWrite(write)).toEqual(savedRecord);
  });

  it('sees no conflict when the record is edited before the retry of a lost response', async () => {
    const statusEvents = createTransitions('draft', 'submitted', 'draft', 'submitted');
    const firstWrite = createWrite(organization, { statusEvents: statusEvents.slice(0, 1) });
    await saveWrite(firstWrite);

    const edit = {
      mutationId: randomUUID(),
      previousMutationIds: [firstWrite.mutationId],
      statusEvents,
    };
    const savedRecord = await saveWrite({ ...firstWrite, ...edit, designation: 'major' });

    expect(savedRecord).toMatchObject({ designation: 'major', version: 2, statusEvents });
  });

  it('treats a superseded write that arrives late as a replay', async () => {
    const delayedWrite = createWrite(organization);
    const edit = { mutationId: randomUUID(), previousMutationIds: [delayedWrite.mutationId] };
    const savedRecord = await saveWrite({ ...delayedWrite, ...edit, designation: 'major' });

    expect(await saveWrite(delayedWrite)).toEqual(savedRecord);
  });

  it('returns 200 to eight identical concurrent writes and stores one row', async () => {
    const write = createWrite(organization, { photos: [createPhotoEntry()] });

    const responses = await Promise.all(Array.from({ length: 8 }, () => saveWrite(write)));

    const stored = await fetchAssessment(organization.assessor, write);
    expect(stored).toMatchObject({ version: 1, statusEvents: [{}], photos: [{}] });
    expect(responses).toEqual(Array(8).fill(stored));
  });

  it('saves the rest of a batch when some records are refused', async () => {
    const existing = await submitAssessment(organization);
    const [firstWrite, lastWrite] = [createWrite(organization), createWrite(organization)];
    const invalid = createWrite(organization, { street: '' });

    const results = await saveBatch([
      firstWrite,
      invalid,
      null,
      createRevision(existing, { version: 0 }),
      lastWrite,
      firstWrite,
    ]);

    expect(results).toMatchObject([
      { id: firstWrite.id, statusCode: 200, assessment: { version: 1 } },
      { id: invalid.id, statusCode: 422, error: { message: 'Enter the street address.' } },
      { id: '', statusCode: 422 },
      { id: existing.id, statusCode: 409, currentAssessment: existing },
      { id: lastWrite.id, statusCode: 200, assessment: { version: 1 } },
      { id: firstWrite.id, statusCode: 200, assessment: { version: 1 } },
    ]);
  });

  it("stores its own receipt time when the phone's clock is wrong", async () => {
    const phoneTime = '2001-01-01T00:00:00.000Z';
    const startTimeMs = Date.now();
    const statusEvents = createTransitions('draft', 'submitted').map(event => ({
      ...event,
      at: phoneTime,
    }));

    const savedRecord = await submitAssessment(organization, { statusEvents });

    expect(savedRecord.submittedAt).toBe(phoneTime);
    expect(Date.parse(savedRecord.receivedAt)).toBeGreaterThanOrEqual(startTimeMs);
  });

  it('checks ownership before replay', async () => {
    const write = createWrite(organization);
    await saveWrite(write);

    await expect(sendWrite(organization.admin, write)).rejects.toMatchObject({
      statusCode: 403,
      currentAssessment: undefined,
    });
  });
});
