import { toTeamAssessment } from '@aftermark/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  sendWrite,
  submitAssessment,
} from '../support/assessmentWrites';
import { pullAllChanges } from '../support/pullChanges';
import { createTestJpeg, uploadPhoto } from '../support/testPhotos';
import { describeContract, type ContractOrganization } from './contractTargets';

describeContract(createOrganization => {
  let organization: ContractOrganization;

  beforeEach(async () => {
    organization = await createOrganization();
  });

  it('gives the creator and reviewers whole records, and teammates summaries', async () => {
    const { assessor, reviewer, admin, incident, municipality } = organization;
    const submitted = await submitAssessment(organization);

    for (const member of [assessor, reviewer, admin]) {
      expect(await pullAllChanges(member)).toMatchObject({
        incidents: [incident],
        municipalities: [municipality],
        assessments: [submitted],
        teamAssessments: [],
      });
    }
    expect(await pullAllChanges(await organization.createMember('assessor'))).toMatchObject({
      assessments: [],
      teamAssessments: [toTeamAssessment(submitted)],
    });
  });

  it('returns only what changed after the cursor', async () => {
    const { assessor, admin, municipality } = organization;
    await submitAssessment(organization);
    const { cursor } = await pullAllChanges(assessor);
    await admin.client.updateMunicipality({
      params: { id: municipality.id },
      body: { active: false },
    });
    const later = await submitAssessment(organization);

    expect(await pullAllChanges(assessor, cursor)).toMatchObject({
      incidents: [],
      municipalities: [{ id: municipality.id, active: false }],
      assessments: [later],
      restartReason: null,
    });
  });

  it('reports a withdrawal as a deletion to others, and a deletion to the creator too', async () => {
    const { assessor, reviewer } = organization;
    const draft = await sendWrite(
      assessor,
      createRevision(await submitAssessment(organization), { status: 'draft' }),
    );
    const deletion = { assessments: [], deletedAssessmentIds: [draft.id] };
    expect(await pullAllChanges(reviewer)).toMatchObject(deletion);
    const { cursor, assessments } = await pullAllChanges(assessor);
    expect(assessments).toEqual([draft]);

    await assessor.client.deleteAssessment({ params: { id: draft.id } });

    expect(await pullAllChanges(assessor, cursor)).toMatchObject(deletion);
  });

  it('delivers a changed duplicate flag with the same version', async () => {
    const first = await submitAssessment(organization);
    const { cursor } = await pullAllChanges(organization.reviewer);

    await submitAssessment(organization, { street: first.street });

    const { assessments } = await pullAllChanges(organization.reviewer, cursor);
    expect(assessments).toContainEqual({ ...first, isCounted: false });
  });

  it('verifies an upload, delivers its receipt with the same version, and keeps it through an edit', async () => {
    const { assessor, reviewer } = organization;
    const bytes = await createTestJpeg();
    const photo = createPhotoEntry(bytes);
    const params = { id: photo.id };
    const uploadBytes = (content: Uint8Array) => uploadPhoto(assessor, photo.id, content);
    await expect(uploadBytes(bytes)).rejects.toMatchObject({ statusCode: 404 });
    const submitted = await submitAssessment(organization, { photos: [photo] });
    const { cursor } = await pullAllChanges(reviewer);
    await expect(uploadBytes(bytes.subarray(0, -1))).rejects.toMatchObject({ statusCode: 422 });

    const receipt = await uploadBytes(bytes);

    expect(await uploadBytes(bytes)).toEqual(receipt);
    expect(await reviewer.client.downloadPhoto({ params })).toEqual(new Uint8Array(bytes));
    expect((await pullAllChanges(reviewer, cursor)).assessments).toMatchObject([
      { version: 1, photos: [receipt] },
    ]);
    const draft = await sendWrite(
      assessor,
      createRevision(submitted, { status: 'draft', photos: [createPhotoEntry(), photo] }),
    );
    expect(draft.photos).toMatchObject([{ remoteKey: null }, receipt]);
  });

  it('restarts the pull after a role change', async () => {
    const { reviewer, admin } = organization;
    const { id } = await submitAssessment(organization);
    const { cursor } = await pullAllChanges(reviewer);

    await admin.client.updateUser({ params: { id: reviewer.user.id }, body: { role: 'assessor' } });

    expect(await pullAllChanges(reviewer, cursor)).toMatchObject({
      restartReason: 'role',
      assessments: [],
      teamAssessments: [{ id }],
    });
  });

  it('refuses a malformed cursor', async () => {
    await expect(pullAllChanges(organization.assessor, 'yesterday')).rejects.toMatchObject({
      fieldErrors: { since: expect.any(String) },
    });
  });
});
