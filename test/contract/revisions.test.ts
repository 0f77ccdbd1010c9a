import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
  type TestWrite,
} from '../support/api/assessmentWrites';
import { describeContract, type ContractOrganization } from './contractTargets';

describeContract(createOrganization => {
  let organization: ContractOrganization;
  const saveWrite = (write: TestWrite) => sendWrite(organization.assessor, write);
  const deleteRecord = ({ id }: { id: string }) =>
    organization.assessor.client.deleteAssessment({ params: { id } });

  beforeAll(async () => {
    organization = await createOrganization();
  });

  it('refuses an edit of a submitted or approved record', async () => {
    const submitted = await submitAssessment(organization);
    await expect(saveWrite(createRevision(submitted))).rejects.toMatchObject({ statusCode: 422 });

    const approved = await sendReview(organization.reviewer, submitted, 'approve');
    await expect(
      saveWrite(createRevision(approved, { status: 'submitted' })),
    ).rejects.toMatchObject({ statusCode: 422 });
  });

  it('reports a conflict when a review arrives before a withdrawal, also after a lost response', async () => {
    const write = createWrite(organization);
    const approved = await sendReview(organization.reviewer, await saveWrite(write), 'approve');

    const withdrawal = saveWrite({
      ...write,
      status: 'draft',
      mutationId: randomUUID(),
      previousMutationIds: [write.mutationId],
    });

    await expect(withdrawal).rejects.toMatchObject({
      code: 'version_conflict',
      currentAssessment: approved,
    });
  });

  it('refuses the withdrawal of a record that has been reviewed before', async () => {
    const returned = await sendReview(
      organization.reviewer,
      await submitAssessment(organization),
      'return',
    );
    const resubmitted = await saveWrite(createRevision(returned, { status: 'submitted' }));

    await expect(saveWrite(createRevision(resubmitted, { status: 'draft' }))).rejects.toMatchObject(
      { statusCode: 422 },
    );
  });

  it("lets the assessor resolve a conflict by replacing their other phone's submission", async () => {
    const returned = await sendReview(
      organization.reviewer,
      await submitAssessment(organization),
      'return',
    );
    const current = await saveWrite(
      createRevision(returned, { status: 'submitted', designation: 'major' }),
    );
    const conflictingWrite = createRevision(returned, {
      status: 'submitted',
      designation: 'destroyed',
    });
    await expect(saveWrite(conflictingWrite)).rejects.toMatchObject({
      statusCode: 409,
      currentAssessment: current,
    });

    const statusEvents = createTransitions('submitted', 'submitted');
    const savedRecord = await saveWrite({
      ...conflictingWrite,
      version: current.version,
      statusEvents,
    });

    expect(savedRecord).toMatchObject({
      designation: 'destroyed',
      status: 'submitted',
      version: 4,
    });
  });

  it('deletes only a draft, and only for its creator', async () => {
    const submitted = await submitAssessment(organization);
    await expect(deleteRecord(submitted)).rejects.toMatchObject({ statusCode: 422 });
    const params = { id: submitted.id };
    await expect(organization.admin.client.deleteAssessment({ params })).rejects.toMatchObject({
      statusCode: 403,
    });

    await saveWrite(createRevision(submitted, { status: 'draft' }));

    expect([await deleteRecord(submitted), await deleteRecord(submitted)]).toEqual([
      params,
      params,
    ]);
    await expect(deleteRecord({ id: randomUUID() })).rejects.toMatchObject({ statusCode: 404 });
  });

  it('returns 200 for a replay after deletion, and recreates the record only for a new mutation', async () => {
    const write = createWrite(organization, { contactName: 'Rosa Peña' });
    const draft = await saveWrite(createRevision(await saveWrite(write), { status: 'draft' }));
    await deleteRecord(draft);

    const { results } = await organization.assessor.client.saveAssessments({
      body: { assessments: [write] },
    });
    expect(results).toMatchObject([
      { statusCode: 200, isDeleted: true, assessment: { contactName: null } },
    ]);
    await expect(fetchAssessment(organization.assessor, write)).rejects.toMatchObject({
      statusCode: 404,
    });

    await saveWrite(createRevision(draft, { status: 'submitted' }));
    expect(await fetchAssessment(organization.reviewer, write)).toMatchObject({
      contactName: 'Rosa Peña',
      isCounted: true,
    });
  });

  it('accepts a reviewed record that a restore lost, and asks for a new review', async () => {
    const statusEvents = createTransitions(
      'draft',
      'submitted',
      'returned',
      'submitted',
      'approved',
    );

    const savedRecord = await submitAssessment(organization, {
      version: 4,
      status: 'approved',
      statusEvents,
      photos: [createPhotoEntry()],
    });

    expect(savedRecord).toMatchObject({
      status: 'submitted',
      version: 5,
      photos: [{ remoteKey: null }],
      statusEvents: [{ id: statusEvents[2]!.id, fromStatus: 'draft', toStatus: 'submitted' }],
    });
  });

  it('accepts a revision that is ahead of the stored one, unless that is approved', async () => {
    const submitted = await submitAssessment(organization);
    const createWriteAtVersion = (version: number) =>
      createRevision(submitted, {
        version,
        designation: 'major',
        statusEvents: createTransitions('returned', 'submitted'),
      });

    const recoveredRecord = await saveWrite(createWriteAtVersion(3));
    expect(recoveredRecord).toMatchObject({ designation: 'major', version: 4 });

    await sendReview(organization.reviewer, recoveredRecord, 'approve');
    await expect(saveWrite(createWriteAtVersion(9))).rejects.toMatchObject({ statusCode: 409 });
  });
});
