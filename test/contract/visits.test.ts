import type { Assessment } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
  type TestWrite,
} from '../support/api/assessmentWrites';
import { describeContract, type ContractOrganization } from './contractTargets';

const VISITED_AT = '2026-07-10T14:00:00.000Z';
const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

const createSubmissionEvents = (at: string) =>
  createTransitions('draft', 'submitted').map(event => ({ ...event, at }));

describeContract(createOrganization => {
  let organization: ContractOrganization;

  async function resubmitAssessment(assessment: Assessment, overrides: Partial<TestWrite>) {
    const returnedRecord = await sendReview(organization.reviewer, assessment, 'return');
    const write = createRevision(returnedRecord, { status: 'submitted', ...overrides });
    return sendWrite(organization.assessor, write);
  }

  beforeAll(async () => {
    organization = await createOrganization();
  });

  describe('visitedAt', () => {
    it.each([
      ['the sent value, in UTC', { visitedAt: '2026-07-10T10:00:00-04:00' }],
      ['the first submission without one', { statusEvents: createSubmissionEvents(VISITED_AT) }],
    ])('is the time of %s', async (_name, overrides) => {
      expect((await submitAssessment(organization, overrides)).visitedAt).toBe(VISITED_AT);
    });

    it.each([
      { visitedAt: FUTURE_TIME },
      { statusEvents: createSubmissionEvents(FUTURE_TIME) },
      {},
    ])('is never later than the first receipt', async overrides => {
      const { visitedAt, receivedAt } = await submitAssessment(organization, overrides);
      expect(visitedAt).toBe(receivedAt);
    });

    it('is null in a draft that has never been submitted', async () => {
      expect((await submitAssessment(organization, { status: 'draft' })).visitedAt).toBeNull();
    });

    it('does not move with a resubmission or an added photo', async () => {
      const assessment = await submitAssessment(organization, { visitedAt: VISITED_AT });
      const changes = { visitedAt: '2026-07-12T00:00:00Z', photos: [createPhotoEntry()] };
      expect((await resubmitAssessment(assessment, changes)).visitedAt).toBe(VISITED_AT);
    });
  });

  describe('answers to the duplicate warning', () => {
    const answers = { confirmedSameId: randomUUID(), confirmedSeparateIds: [randomUUID()] };
    const newAnswers = { confirmedSameId: randomUUID(), confirmedSeparateIds: [randomUUID()] };
    const noAnswers = { confirmedSameId: null, confirmedSeparateIds: [] };

    it.each([
      ['are cleared by another street', { street: '14 Main St' }, noAnswers],
      ['are cleared by another unit', { unit: 'Apt 3' }, noAnswers],
      ['stay with another spelling', { street: '12 main street #2', unit: null }, answers],
      ['stay when they are new', { street: '14 Main St', ...newAnswers }, newAnswers],
      ['stay when given again', { street: '14 Main St', hasCurrentAnswers: true }, answers],
    ])('%s', async (_name, changes, expectedAnswers) => {
      const address = { street: '12 Main St', unit: 'Apt 2' };
      const assessment = await submitAssessment(organization, { ...address, ...answers });
      expect(await resubmitAssessment(assessment, changes)).toMatchObject(expectedAnswers);
    });
  });

  describe('source', () => {
    const source = { kind: 'paper', observerName: 'Grace "G" Okafor' } as const;

    it('is fixed by the first submission, and inherited by a correction', async () => {
      const original = await submitAssessment(organization, { source });
      const resubmission = await resubmitAssessment(original, { source: undefined });
      const write = createWrite(organization, { supersedesId: original.id });

      expect(resubmission.source).toEqual(source);
      expect((await sendWrite(organization.admin, write)).source).toEqual(source);
    });

    it('is in every read of a record that has one, and absent from the others', async () => {
      const county = await createOrganization();
      const { client } = county.assessor;
      const records = [await submitAssessment(county), await submitAssessment(county, { source })];

      for (const assessments of [
        records,
        await Promise.all(records.map(record => fetchAssessment(county.admin, record))),
        (await client.pullChanges({ query: {} })).assessments,
      ]) {
        expect(assessments[0]).not.toHaveProperty('source');
        expect(assessments[1]!.source).toEqual(source);
      }
    });
  });

  describe('a correction', () => {
    it.each(['assessor', 'admin'] as const)(
      'by the %s inherits visitedAt, and leaves the photos with the original',
      async role => {
        const photos = [createPhotoEntry()];
        const original = await submitAssessment(organization, { visitedAt: VISITED_AT, photos });
        const write = createWrite(organization, { supersedesId: original.id, photos });

        expect(await sendWrite(organization[role], write)).toMatchObject({
          supersedesId: original.id,
          visitedAt: VISITED_AT,
          photos: [],
        });
        expect(await fetchAssessment(organization.admin, original)).toMatchObject({
          version: original.version,
          photos,
        });
      },
    );

    it('can follow its original in one batch, and keeps it when resubmitted', async () => {
      const originalWrite = createWrite(organization);
      const write = createWrite(organization, { supersedesId: originalWrite.id });
      const [, correction] = await sendWrites(organization.assessor, [originalWrite, write]);

      const { supersedesId } = await resubmitAssessment(correction!, { supersedesId: write.id });

      expect(supersedesId).toBe(originalWrite.id);
    });

    it('is refused unless its author may read a submitted original', async () => {
      const otherUserRecord = await sendWrite(organization.admin, createWrite(organization));
      const draft = await submitAssessment(organization, { status: 'draft' });
      const foreignRecord = await submitAssessment(await createOrganization());
      const assessments = [otherUserRecord.id, draft.id, foreignRecord.id, randomUUID()].map(
        supersedesId => createWrite(organization, { supersedesId }),
      );

      const { results } = await organization.assessor.client.saveAssessments({
        body: { assessments },
      });

      expect(results.map(result => result.statusCode)).toEqual([403, 422, 404, 404]);
    });
  });
});
