import type { Assessment } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
  type TestWrite,
} from '../support/api/assessmentWrites';
import {
  decideVisits,
  fetchProperty,
  sendDecision,
  sendExclusion,
  sendUndo,
} from '../support/api/properties';
import { pullAllChanges } from '../support/api/pullChanges';
import { describeContract, type ContractOrganization } from './contractTargets';

const HOUSE = { street: '70 Orchard Ave', lat: 44.1, lng: -72.6 };
const DISTANT_HOUSE = { street: '9 Quarry Rd', lat: 44.145, lng: -72.6 };

describeContract(createOrganization => {
  let organization: ContractOrganization;
  let assessor: ContractOrganization['assessor'];
  let reviewer: ContractOrganization['reviewer'];
  let admin: ContractOrganization['admin'];
  let visitCount = 0;

  beforeEach(async () => {
    organization = await createOrganization();
    ({ assessor, reviewer, admin } = organization);
  });

  /** Each visit is a minute later than the one before it. */
  function submitVisit(overrides: Partial<TestWrite> = {}): Promise<Assessment> {
    const visitedAt = new Date(Date.UTC(2024, 6, 11, 0, ++visitCount)).toISOString();
    return submitAssessment(organization, { ...HOUSE, visitedAt, ...overrides });
  }

  function resubmitVisit(visit: Assessment, overrides: Partial<TestWrite>): Promise<Assessment> {
    const statusEvents = createTransitions('submitted', 'draft', 'submitted');
    return sendWrite(assessor, createRevision(visit, { statusEvents, ...overrides }));
  }

  async function listCountedIds(): Promise<string[]> {
    const { assessments } = await pullAllChanges(reviewer);
    return assessments
      .filter(({ isCounted }) => isCounted)
      .sort((left, right) => left.visitedAt!.localeCompare(right.visitedAt!))
      .map(({ id }) => id);
  }

  describe('a group decision', () => {
    it('settles three visits at once, and Undo restores the decision before it', async () => {
      const [visitA, visitB, visitC] = [
        await submitVisit(),
        await submitVisit(),
        await submitVisit(),
      ];
      expect(await fetchProperty(reviewer, visitA)).toMatchObject({
        id: visitC.id,
        needsDecision: true,
        decision: null,
      });

      const joined = await decideVisits(reviewer, [visitB, visitA, visitC]);
      const decision = { decidedByName: reviewer.user.displayName };
      expect(joined.group).toMatchObject({ id: visitB.id, needsDecision: false, decision });

      const split = await sendDecision(admin, joined.group, [visitA, visitB], [visitC]);
      expect(await listCountedIds()).toEqual([visitA.id, visitC.id]);
      expect(split.assessments).toHaveLength(3);
      expect(split.group.relatedVisits).toMatchObject([
        { assessment: { id: visitC.id }, isSeparated: true },
      ]);

      const restored = await sendUndo(admin, split.group);
      expect(restored.group).toMatchObject({ id: visitB.id, relatedVisits: [], decision });
      const { group } = await sendUndo(admin, restored.group);
      expect(group).toMatchObject({ id: visitC.id, needsDecision: true, decision: null });
      await expect(sendUndo(admin, group)).rejects.toMatchObject({ statusCode: 422 });
    });

    it('tells the second reviewer who acted first, also at Undo', async () => {
      const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];
      const seenGroup = await fetchProperty(reviewer, firstVisit);
      const expectConflict = (request: Promise<unknown>, { user }: typeof admin) =>
        expect(request).rejects.toMatchObject({
          statusCode: 409,
          message: expect.stringContaining(user.displayName),
        });

      await sleep(2);
      const { group } = await sendDecision(reviewer, seenGroup, [firstVisit, secondVisit]);
      await expectConflict(sendDecision(admin, seenGroup, [firstVisit], [secondVisit]), reviewer);
      expect(await listCountedIds()).toEqual([firstVisit.id]);

      await sleep(2);
      await sendDecision(admin, group, [firstVisit], [secondVisit]);
      await expectConflict(sendUndo(reviewer, group), admin);
      expect(await listCountedIds()).toEqual([firstVisit.id, secondVisit.id]);
    });

    it('is stale after a new or withdrawn visit, but not after an approval', async () => {
      const visits = [await submitVisit(), await submitVisit()];
      const groupOfTwo = await fetchProperty(reviewer, visits[0]!);
      const thirdVisit = await submitVisit();
      await expect(sendDecision(reviewer, groupOfTwo, visits)).rejects.toMatchObject({
        statusCode: 409,
      });

      const groupOfThree = { ...(await fetchProperty(reviewer, thirdVisit)), id: visits[0]!.id };
      await sendWrite(assessor, createRevision(thirdVisit, { status: 'draft' }));
      await expect(sendDecision(reviewer, groupOfThree, visits)).rejects.toMatchObject({
        statusCode: 409,
      });

      const { group } = await decideVisits(reviewer, visits);
      await sendReview(reviewer, visits[0]!, 'approve');
      expect((await sendUndo(reviewer, group)).group.decision).toBeNull();
    });

    it('changes nothing when it or its Undo is sent again', async () => {
      const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];
      const { group } = await decideVisits(reviewer, [firstVisit, secondVisit]);

      const result = await sendDecision(reviewer, group, [firstVisit], [secondVisit]);
      expect(await sendDecision(reviewer, group, [firstVisit], [secondVisit])).toEqual(result);

      const undoResult = await sendUndo(reviewer, result.group);
      expect(await sendUndo(reviewer, result.group)).toEqual(undoResult);
      expect(await listCountedIds()).toEqual([firstVisit.id]);
    });

    it('lapses when a visit is resubmitted at an address 5 km away', async () => {
      const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];
      await decideVisits(reviewer, [firstVisit, secondVisit]);

      await resubmitVisit(secondVisit, DISTANT_HOUSE);

      expect(await listCountedIds()).toEqual([firstVisit.id, secondVisit.id]);
      expect(await fetchProperty(reviewer, firstVisit)).toMatchObject({
        decision: null,
        relatedVisits: [],
      });
    });

    it('is refused for one visit, a repeated or unknown one, or none of the group', async () => {
      const [visit, ...distantVisits] = [
        await submitVisit(),
        await submitVisit(DISTANT_HOUSE),
        await submitVisit(DISTANT_HOUSE),
      ];
      const group = await fetchProperty(reviewer, visit);
      const getStatusCode = (...visitLists: { id: string }[][]) =>
        sendDecision(reviewer, group, ...visitLists).catch(error => error.statusCode);

      expect(await getStatusCode([visit])).toBe(422);
      expect(await getStatusCode([visit], [visit])).toBe(422);
      expect(await getStatusCode(distantVisits)).toBe(422);
      expect(await getStatusCode([visit, { id: randomUUID() }])).toBe(404);
    });

    it('must precede an approval that has requiresDecision', async () => {
      const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];
      const approveDecided = () =>
        reviewer.client.reviewAssessment({
          params: { id: firstVisit.id },
          body: { action: 'approve', version: 1, requiresDecision: true },
        });

      await expect(approveDecided()).rejects.toMatchObject({
        statusCode: 409,
        currentAssessment: { needsDecision: true },
      });
      expect(await sendReview(reviewer, secondVisit, 'approve')).toMatchObject({
        status: 'approved',
      });
      await decideVisits(reviewer, [firstVisit, secondVisit]);
      expect(await approveDecided()).toMatchObject({ status: 'approved', isCounted: true });
    });
  });

  describe('"No damage"', () => {
    it('on the chosen visit takes the property out, until a later visit', async () => {
      const [chosenVisit, rejectedVisit] = [
        await submitVisit(),
        await submitVisit({ designation: 'major' }),
      ];
      await decideVisits(reviewer, [chosenVisit, rejectedVisit]);

      await sendExclusion(reviewer, chosenVisit, 'no_damage');
      await submitVisit({ visitedAt: '2024-07-10T12:00:00Z' });
      expect(await listCountedIds()).toEqual([]);
      expect(await fetchProperty(reviewer, rejectedVisit)).toMatchObject({
        id: chosenVisit.id,
        isCounted: false,
      });

      const laterVisit = await submitVisit();
      expect(await listCountedIds()).toEqual([laterVisit.id]);
    });

    it('on an undecided primary outlasts the approval of another visit, and is reversible', async () => {
      const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];

      await sendExclusion(reviewer, secondVisit, 'no_damage');
      await sendReview(reviewer, firstVisit, 'approve');
      expect(await listCountedIds()).toEqual([]);

      await sendExclusion(reviewer, secondVisit, null);
      expect(await fetchProperty(reviewer, secondVisit)).toMatchObject({
        id: firstVisit.id,
        isCounted: true,
        needsDecision: true,
      });
    });

    it('on the only visit outlasts the approval of an earlier visit that arrives later', async () => {
      await sendExclusion(reviewer, await submitVisit(), 'no_damage');

      await sendReview(
        reviewer,
        await submitVisit({ visitedAt: '2024-07-10T12:00:00Z' }),
        'approve',
      );

      expect(await listCountedIds()).toEqual([]);
    });
  });

  describe('confirmedSameId', () => {
    it.each([
      ['minor', false],
      ['major', true],
    ] as const)(
      'joins a %s visit with another street to a minor one',
      async (designation, needsDecision) => {
        const firstVisit = await submitVisit();

        const secondVisit = await submitVisit({
          ...DISTANT_HOUSE,
          designation,
          confirmedSameId: firstVisit.id,
        });

        expect(secondVisit).toMatchObject({
          duplicateOfId: firstVisit.id,
          visitCount: 2,
          needsDecision,
        });
        expect(await listCountedIds()).toEqual([secondVisit.id]);
      },
    );

    it('yields to a separation by a reviewer', async () => {
      const firstVisit = await submitVisit();
      const secondVisit = await submitVisit({
        street: '70 Orchard St',
        confirmedSameId: firstVisit.id,
      });

      await decideVisits(reviewer, [firstVisit], [secondVisit]);

      expect(await listCountedIds()).toEqual([firstVisit.id, secondVisit.id]);
    });

    it.each<Partial<TestWrite>>([
      { unit: 'Apt 2' },
      { dwellingType: 'outbuilding' },
      { structureType: 'business' },
    ])('does not join %o to a house', async fields => {
      const house = await submitVisit();

      const otherStructure = await submitVisit({ ...fields, confirmedSameId: house.id });

      expect(await listCountedIds()).toEqual([house.id, otherStructure.id]);
    });

    it('applies while its target is submitted, also in a cycle', async () => {
      const targetId = randomUUID();
      const firstVisit = await submitVisit({ confirmedSameId: targetId });
      expect(firstVisit).toMatchObject({ isCounted: true, visitCount: 1 });

      const target = await submitVisit({ ...DISTANT_HOUSE, id: targetId });
      expect(await listCountedIds()).toEqual([targetId]);

      const draft = await sendWrite(assessor, createRevision(target, { status: 'draft' }));
      expect(await fetchAssessment(assessor, firstVisit)).toEqual(firstVisit);

      await sendWrite(
        assessor,
        createRevision(draft, { status: 'submitted', confirmedSameId: firstVisit.id }),
      );
      expect(await listCountedIds()).toEqual([targetId]);
    });

    it('may name the record itself', async () => {
      const id = randomUUID();
      expect(await submitVisit({ id, confirmedSameId: id })).toMatchObject({
        isCounted: true,
        visitCount: 1,
      });
    });
  });

  describe('a correction', () => {
    function correctVisit({ id }: Assessment, overrides: Partial<TestWrite> = {}) {
      const createdAt = new Date(Date.UTC(2024, 7, 1, 0, ++visitCount)).toISOString();
      return sendWrite(
        admin,
        createWrite(organization, { ...HOUSE, supersedesId: id, createdAt, ...overrides }),
      );
    }

    it('replaces its original, which leaves matching, and yields to a later correction', async () => {
      const original = await submitVisit();
      const correction = await correctVisit(original, DISTANT_HOUSE);
      expect(correction).toMatchObject({
        visitCount: 1,
        needsDecision: false,
        duplicateOfId: null,
      });
      expect(await fetchAssessment(assessor, original)).toEqual({
        ...original,
        isCounted: false,
        propertyId: correction.id,
        supersededById: correction.id,
      });

      const laterVisit = await submitVisit();
      expect(await listCountedIds()).toEqual([correction.id, laterVisit.id]);

      const secondCorrection = await correctVisit(original, { street: '3 Mill Ln', lat: 44.3 });
      expect(await listCountedIds()).toEqual([secondCorrection.id, laterVisit.id]);
    });

    it('replaces an approved original only when it is approved', async () => {
      const original = await sendReview(
        reviewer,
        await submitVisit({ designation: 'major' }),
        'approve',
      );
      const correction = await correctVisit(original, DISTANT_HOUSE);
      expect(await listCountedIds()).toEqual([original.id]);
      expect(await fetchProperty(reviewer, correction)).toMatchObject({
        designation: 'major',
        needsDecision: false,
        hasDisagreement: false,
      });

      await sendReview(reviewer, correction, 'approve');

      expect(await listCountedIds()).toEqual([correction.id]);
      expect(await fetchProperty(reviewer, original)).toMatchObject({
        ...DISTANT_HOUSE,
        designation: 'minor',
      });
    });

    it('restores its original when it is withdrawn, and never shows its fields to the assessor', async () => {
      const original = await submitVisit();
      const correction = await correctVisit(original, { contactName: 'Maria Holt' });
      expect(JSON.stringify(await pullAllChanges(assessor))).not.toContain('Maria Holt');

      await sendWrite(admin, createRevision(correction, { status: 'draft' }));

      expect(await fetchAssessment(assessor, original)).toEqual(original);
      expect(JSON.stringify(await fetchProperty(reviewer, original))).not.toContain('Maria Holt');
    });
  });
});
