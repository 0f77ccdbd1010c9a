import {
  groupDuplicates,
  offsetPosition,
  type Assessment,
  type DuplicateDecision,
} from '@aftermark/domain';
import { expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  sendReview,
  sendWrites,
  type TestWrite,
} from '../../../test/support/assessmentWrites';
import { pullAllChanges } from '../../../test/support/pullChanges';
import { createRandomGenerator } from '../../../test/support/random';
import { useTestServer } from '../../../test/support/useTestServer';
import { createCandidate } from './candidate';

const STEP_COUNT = 80;
const MAX_RECORD_COUNT = 18;
const CENTER = { lat: 44.1, lng: -72.6 };
const STREETS = [
  '12 Main St',
  '12 Main',
  '12 N Main St',
  '12 S Main St',
  '12 Mian St',
  '10-14 Main St',
  '14 Main St',
  'Main St',
  'Route 2',
  '12 Oak Ct',
];

const server = await useTestServer();

function assertFlagsMatchFullRecomputation(
  assessments: Assessment[],
  decisions: DuplicateDecision[],
): void {
  for (const incidentId of new Set(assessments.map(assessment => assessment.incidentId))) {
    const records = assessments.filter(assessment => assessment.incidentId === incidentId);
    const outcomes = groupDuplicates(records.map(createCandidate), decisions);
    for (const record of records) {
      const { countStatus, countedAsId, ...expectedFlags } = outcomes.get(record.id)!;
      expect(record).toMatchObject({ ...expectedFlags, isCounted: countStatus === 'counted' });
    }
  }
}

it.each([1, 2, 3, 4, 5, 6])(
  'equals a recomputation of the whole incident after each random change (seed %i)',
  async seed => {
    const { getFraction, getInteger, pickItem } = createRandomGenerator(seed);
    const organization = await server.createOrganization();
    const { assessor, reviewer, admin, incident } = organization;
    const otherIncident = await admin.client.createIncident({
      body: { ...incident, name: 'August Flood' },
    });
    const recordsById = new Map<string, Assessment>();
    const decisionsByPair = new Map<string, DuplicateDecision>();

    function createRandomFields(): Partial<TestWrite> {
      const rangeM = pickItem([15, 30, 90]);
      return {
        ...offsetPosition(CENTER, getFraction() * rangeM, getFraction() * rangeM),
        incidentId: getFraction() < 0.1 ? otherIncident.id : incident.id,
        street: pickItem(STREETS),
        unit: pickItem([null, null, null, 'Apt 1']),
        addressPointId: getFraction() < 0.15 ? '7' : null,
        locationSource: getFraction() < 0.1 ? 'municipality_center' : 'gps',
        structureType: getFraction() < 0.1 ? 'business' : 'residential',
        confirmedSeparateIds: [...recordsById.keys()].filter(() => getFraction() < 0.05),
        photos: getFraction() < 0.2 ? [createPhotoEntry(Uint8Array.of(getInteger(0, 1)))] : [],
      };
    }

    function createRandomRevision(record: Assessment): TestWrite {
      if (record.status === 'submitted' && record.reviewerId === null && getFraction() < 0.4) {
        return createRevision(record, { status: 'draft' });
      }
      const statusEvents = createTransitions(record.status, 'submitted');
      return createRevision(record, { ...createRandomFields(), status: 'submitted', statusEvents });
    }

    async function sendRandomBatch(): Promise<void> {
      const newCount = Math.min(getInteger(1, 3), MAX_RECORD_COUNT - recordsById.size);
      const writes = [
        ...Array.from({ length: newCount }, () => createWrite(organization, createRandomFields())),
        ...[...recordsById.values()]
          .filter(({ status }) => status !== 'approved' && getFraction() < 0.1)
          .map(createRandomRevision),
      ];
      for (const saved of await sendWrites(assessor, writes)) recordsById.set(saved.id, saved);
    }

    async function resolvePair(
      primaryAssessmentId: string,
      otherAssessmentId: string,
    ): Promise<void> {
      const pair = { primaryAssessmentId, otherAssessmentId };
      const resolution = pickItem(['duplicate', 'separate', 'unresolved'] as const);
      await reviewer.client.resolveDuplicate({ body: { ...pair, resolution } });
      const pairKey = Object.values(pair).sort().join();
      decisionsByPair.delete(pairKey);
      if (resolution !== 'unresolved') decisionsByPair.set(pairKey, { ...pair, resolution });
    }

    function applyRandomChange(): Promise<unknown> {
      const record = pickItem<Assessment | undefined>([...recordsById.values()]);
      const operation = pickItem(['write', 'write', 'write', 'review', 'exclude', 'resolve']);
      if (!record || record.status === 'draft' || operation === 'write') return sendRandomBatch();
      if (operation === 'resolve' && record.duplicateOfId)
        return resolvePair(record.id, record.duplicateOfId);
      if (operation === 'exclude' || record.exclusionReason) {
        return reviewer.client.setExclusion({
          params: { id: record.id },
          body: { reason: record.exclusionReason ? null : 'practice' },
        });
      }
      return record.status === 'approved'
        ? sendReview(admin, record, 'reopen')
        : record.status === 'submitted'
          ? sendReview(reviewer, record, 'approve')
          : sendRandomBatch();
    }

    let cursor: string | undefined;
    for (let step = 0; step < STEP_COUNT; step++) {
      await applyRandomChange();
      const page = await pullAllChanges(assessor, cursor);
      cursor = page.cursor;
      for (const assessment of page.assessments) recordsById.set(assessment.id, assessment);
      assertFlagsMatchFullRecomputation([...recordsById.values()], [...decisionsByPair.values()]);
    }
  },
);
