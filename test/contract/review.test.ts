import { beforeAll, expect, it } from 'vitest';
import {
  createRevision,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../support/assessmentWrites';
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

    expect(excluded).toEqual({ ...submitted, exclusionReason: 'practice', isCounted: false });
    expect(await client.setExclusion({ params, body: { reason: null } })).toEqual(submitted);
  });

  it('counts one house once, and twice after a reviewer decides that the records are separate', async () => {
    const { reviewer } = organization;
    const first = await submitAssessment(organization, { street: '31 Onward Street' });
    const second = await submitAssessment(organization, { street: '31 onward st.' });
    expect(second).toMatchObject({
      duplicateOfId: first.id,
      duplicateLevel: 'likely',
      isCounted: true,
    });
    expect(await fetchAssessment(reviewer, first)).toEqual({ ...first, isCounted: false });

    const { assessments } = await reviewer.client.resolveDuplicate({
      body: { primaryAssessmentId: first.id, otherAssessmentId: second.id, resolution: 'separate' },
    });

    expect(assessments).toEqual([first, { ...second, duplicateResolution: 'separate' }]);
  });
});
