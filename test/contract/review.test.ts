import { buildExclusion } from '@aftermark/domain';
import { beforeAll, expect, it } from 'vitest';
import {
  createRevision,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { describeContract, type ContractOrganization } from './contractTargets';

describeContract(createOrganization => {
  let organization: ContractOrganization;

  beforeAll(async () => {
    organization = await createOrganization();
  });

  it('writes three events for submit, return and resubmit', async () => {
    const { assessor, reviewer } = organization;
    const returned = await sendReview(reviewer, await submitAssessment(organization), 'return');
    expect(returned).toMatchObject({
      status: 'returned',
      reviewerId: reviewer.user.id,
      version: 2,
    });

    const { statusEvents } = await sendWrite(
      assessor,
      createRevision(returned, { status: 'submitted' }),
    );

    expect(statusEvents).toMatchObject([
      { fromStatus: 'draft', toStatus: 'submitted' },
      {
        fromStatus: 'submitted',
        toStatus: 'returned',
        userName: reviewer.user.displayName,
        comment: expect.any(String),
      },
      { fromStatus: 'returned', toStatus: 'submitted' },
    ]);
  });

  it.each(['approve', 'return'] as const)(
    'accepts a repeated %s without a second event',
    async action => {
      const submitted = await submitAssessment(organization);
      const reviewed = await sendReview(organization.reviewer, submitted, action);
      expect(await sendReview(organization.reviewer, submitted, action)).toEqual(reviewed);
    },
  );

  it('refuses a stale exclusion with the name of who acted first, and accepts a retry', async () => {
    const { admin, reviewer } = organization;
    const submitted = await submitAssessment(organization);
    const params = { id: submitted.id };
    const request = { params, body: buildExclusion(submitted, 'practice') };
    const excluded = await admin.client.setExclusion(request);
    expect(await admin.client.setExclusion(request)).toEqual(excluded);
    await expect(
      reviewer.client.setExclusion({ params, body: buildExclusion(submitted, 'no_damage') }),
    ).rejects.toThrow(`${admin.user.displayName} has already excluded`);

    const included = await reviewer.client.setExclusion({
      params,
      body: buildExclusion(excluded, null),
    });
    await expect(admin.client.setExclusion(request)).rejects.toThrow(
      `${reviewer.user.displayName} has already included`,
    );
    await sendReview(reviewer, included, 'approve');
    await expect(
      admin.client.setExclusion({ params, body: buildExclusion(included, 'practice') }),
    ).rejects.toThrow('has already approved');
  });

  it('requires a comment to return a record', async () => {
    const { id, version } = await submitAssessment(organization);

    const review = organization.reviewer.client.reviewAssessment({
      params: { id },
      body: { action: 'return', comment: ' ', version },
    });

    await expect(review).rejects.toMatchObject({ fieldErrors: { comment: expect.any(String) } });
  });

  it('lets only a reviewer approve, and only an admin reopen', async () => {
    const { assessor, reviewer, admin } = organization;
    const submitted = await submitAssessment(organization);
    await expect(sendReview(assessor, submitted, 'approve')).rejects.toMatchObject({
      statusCode: 403,
    });
    await expect(sendReview(admin, submitted, 'approve')).rejects.toMatchObject({
      statusCode: 403,
    });
    await expect(sendReview(admin, submitted, 'reopen')).rejects.toMatchObject({ statusCode: 422 });

    const approved = await sendReview(reviewer, submitted, 'approve');

    await expect(sendReview(reviewer, approved, 'return')).rejects.toMatchObject({
      statusCode: 422,
    });
    await expect(sendReview(reviewer, approved, 'reopen')).rejects.toMatchObject({
      statusCode: 403,
    });
    expect(await sendReview(admin, approved, 'reopen')).toMatchObject({ status: 'returned' });
  });

  it('accepts one of two concurrent reviews and tells the other reviewer what happened', async () => {
    const reviewers = [organization.reviewer, await organization.createMember('reviewer')];
    const submitted = await submitAssessment(organization);

    const results = await Promise.allSettled(
      reviewers.map(reviewer => sendReview(reviewer, submitted, 'approve')),
    );

    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      {
        reason: {
          statusCode: 409,
          message: expect.stringContaining('has already approved'),
          currentAssessment: { version: 2 },
        },
      },
    ]);
  });

  it("hides a record's fields from teammates, and a withdrawn record from everyone else", async () => {
    const submitted = await submitAssessment(organization);
    const teammate = await organization.createMember('assessor');
    await expect(fetchAssessment(teammate, submitted)).rejects.toMatchObject({ statusCode: 403 });

    const draft = await sendWrite(
      organization.assessor,
      createRevision(submitted, { status: 'draft' }),
    );

    expect(await fetchAssessment(organization.assessor, draft)).toMatchObject({
      status: 'draft',
      isCounted: false,
    });
    await expect(fetchAssessment(organization.admin, draft)).rejects.toMatchObject({
      statusCode: 404,
    });
    await expect(sendReview(organization.reviewer, submitted, 'approve')).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('excludes a record from the totals reversibly, without a new version', async () => {
    const submitted = await submitAssessment(organization);
    const { client } = organization.reviewer;
    const params = { id: submitted.id };

    const excluded = await client.setExclusion({ params, body: { reason: 'practice' } });

    const userName = organization.reviewer.user.displayName;
    const [exclusion, inclusion] = ['practice', null].map(reason =>
      expect.objectContaining({ reason, userName }),
    );
    expect(excluded).toEqual({
      ...submitted,
      exclusionReason: 'practice',
      exclusionEvents: [exclusion],
      isCounted: false,
      propertyId: null,
      visitCount: 0,
    });
    expect(await client.setExclusion({ params, body: { reason: 'practice' } })).toEqual(excluded);
    expect(await client.setExclusion({ params, body: { reason: null } })).toEqual({
      ...submitted,
      exclusionEvents: [exclusion, inclusion],
    });
  });

  it('counts one house once, and twice after a reviewer decides that the records are separate', async () => {
    const { reviewer } = organization;
    const firstAssessment = await submitAssessment(organization, { street: '31 Onward Street' });
    const secondAssessment = await submitAssessment(organization, { street: '31 onward st.' });
    expect(secondAssessment).toMatchObject({
      duplicateOfId: firstAssessment.id,
      duplicateLevel: 'likely',
      isCounted: true,
    });
    expect(await fetchAssessment(reviewer, firstAssessment)).toEqual({
      ...firstAssessment,
      isCounted: false,
      propertyId: secondAssessment.id,
      visitCount: 2,
      needsDecision: true,
    });

    const { assessments } = await reviewer.client.resolveDuplicate({
      body: {
        primaryAssessmentId: firstAssessment.id,
        otherAssessmentId: secondAssessment.id,
        resolution: 'separate',
      },
    });

    expect(assessments).toEqual([
      firstAssessment,
      { ...secondAssessment, duplicateResolution: 'separate', visitCount: 1, needsDecision: false },
    ]);
  });
});
