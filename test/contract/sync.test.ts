import { toReviewSummary, toTeamAssessment } from '@aftermark/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createWrite,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { pullAllChanges } from '../support/api/pullChanges';
import { createTestJpeg, uploadPhoto } from '../support/api/testPhotos';
import { describeContract, type ContractOrganization } from './contractTargets';

describeContract(createOrganization => {
  let organization: ContractOrganization;

  beforeEach(async () => {
    organization = await createOrganization();
  });

  async function createIncidentId() {
    const body = { name: 'August Wind', hazardType: 'wind', startDate: '2026-08-01' } as const;
    return (await organization.admin.client.createIncident({ body })).id;
  }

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
    const firstAssessment = await submitAssessment(organization);
    const { cursor } = await pullAllChanges(organization.reviewer);

    await submitAssessment(organization, { street: firstAssessment.street });

    const { assessments } = await pullAllChanges(organization.reviewer, cursor);
    expect(assessments).toContainEqual(
      expect.objectContaining({ id: firstAssessment.id, version: 1, isCounted: false }),
    );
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

  it("limits other users' records to `incidentId`, and deletes one that leaves it", async () => {
    const { assessor, reviewer } = organization;
    const query = { incidentId: organization.incident.id };
    const incidentId = await createIncidentId();
    const inside = await submitAssessment(organization);
    const outside = await submitAssessment(organization, { incidentId });
    const page = await pullAllChanges(reviewer, undefined, query);
    expect(page).toMatchObject({ assessments: [inside], deletedAssessmentIds: [] });
    expect((await pullAllChanges(assessor, undefined, query)).assessments).toEqual([
      inside,
      outside,
    ]);

    const draft = await sendWrite(assessor, createRevision(inside, { status: 'draft' }));
    await sendWrite(assessor, createRevision(draft, { status: 'submitted', incidentId }));

    expect(await pullAllChanges(reviewer, page.cursor, query)).toMatchObject({
      assessments: [],
      deletedAssessmentIds: [inside.id],
    });
  });

  it('starts from the beginning with the cursor of another incident or scope', async () => {
    const { reviewer, incident } = organization;
    const saved = await submitAssessment(organization);

    for (const query of [{ incidentId: await createIncidentId() }, { scope: 'own' as const }]) {
      const { cursor } = await pullAllChanges(reviewer, undefined, query);
      for (const nextQuery of [{ incidentId: incident.id }, {}])
        expect((await pullAllChanges(reviewer, cursor, nextQuery)).assessments).toEqual([saved]);
    }
  });

  it('gives review details with `scope=summaries` only to a reviewer or admin', async () => {
    const query = { incidentId: organization.incident.id, scope: 'summaries' } as const;
    const fields = { contactName: 'Rosa "R" Peña', photos: [createPhotoEntry()] };
    const saved = await submitAssessment(organization, fields);

    expect(await pullAllChanges(organization.reviewer, undefined, query)).toMatchObject({
      assessments: [],
      reviewSummaries: [toReviewSummary(saved)],
    });
    const teammate = await organization.createMember('assessor');
    expect(await pullAllChanges(teammate, undefined, query)).toMatchObject({
      teamAssessments: [toTeamAssessment(saved)],
      reviewSummaries: [],
    });
  });

  it('starts `scope=unfinished` with own returned records, and then sends each own change', async () => {
    const { assessor, reviewer, admin } = organization;
    const submitted = await submitAssessment(organization);
    const returned = await sendReview(reviewer, await submitAssessment(organization), 'return');
    const page = await pullAllChanges(assessor, undefined, { scope: 'unfinished' });
    expect(page).toMatchObject({ incidents: [organization.incident], assessments: [returned] });

    const approved = await sendReview(reviewer, submitted, 'approve');
    await submitAssessment({ ...organization, assessor: admin });

    expect(await pullAllChanges(assessor, page.cursor, { scope: 'own' })).toMatchObject({
      assessments: [approved],
      teamAssessments: [],
    });
  });

  it('omits own records of held sequences, until they change again', async () => {
    const { assessor, reviewer, admin, incident } = organization;
    const { cursor } = await pullAllChanges(assessor, undefined, { scope: 'own' });
    const body = { assessments: [createWrite(organization), createWrite(organization)] };
    const [first, second] = (await assessor.client.saveAssessments({ body })).results;
    const teamRecord = await sendWrite(admin, createWrite(organization));
    const approved = await sendReview(reviewer, second!.assessment!, 'approve');
    const heldSequences = `${first!.changeSequence}-${second!.changeSequence}`;

    const ownPage = await pullAllChanges(assessor, cursor, { scope: 'own', heldSequences });
    const incidentPage = await pullAllChanges(assessor, cursor, {
      scope: 'summaries',
      incidentId: incident.id,
      heldSequences: ownPage.heldSequences!.join('-'),
    });
    const firstPage = await pullAllChanges(assessor, undefined, { scope: 'own', heldSequences });

    expect(ownPage.assessments).toEqual([approved]);
    expect(incidentPage).toMatchObject({
      assessments: [],
      teamAssessments: [{ id: teamRecord.id }],
    });
    expect(firstPage.assessments).toEqual([first!.assessment, approved]);
  });

  it.each(['3', '5-3', '1-2,', Array(51).fill('1-1').join()])(
    'refuses malformed held sequences %#',
    async heldSequences => {
      await expect(
        pullAllChanges(organization.assessor, undefined, { scope: 'own', heldSequences }),
      ).rejects.toMatchObject({ fieldErrors: { heldSequences: expect.any(String) } });
    },
  );

  it('refuses `scope=summaries` without an incident', async () => {
    await expect(
      pullAllChanges(organization.reviewer, undefined, { scope: 'summaries' }),
    ).rejects.toMatchObject({ fieldErrors: { incidentId: expect.any(String) } });
  });

  it('refuses a malformed cursor', async () => {
    await expect(pullAllChanges(organization.assessor, 'yesterday')).rejects.toMatchObject({
      fieldErrors: { since: expect.any(String) },
    });
  });
});
