import {
  DESIGNATIONS,
  EXCLUSION_REASONS,
  offsetPosition,
  type Assessment,
} from '@aftermark/domain';
import { expect, it } from 'vitest';
import { importRows } from '../../../test/support/api/addressFiles';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  sendReview,
  sendWrites,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import { pullAllChanges } from '../../../test/support/api/pullChanges';
import { createRandomGenerator } from '../../../test/support/data/random';
import { useTestServer } from '../../../test/support/server/useTestServer';
import type { Queryable } from '../database/pool';
import { rebuildIncident } from './rebuildDerivedData';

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
  '12-A Main St',
  '12 Oak Ct',
];

const server = await useTestServer();

async function readDerivedData(database: Queryable, organizationId: string) {
  const { rows } = await database.query(
    `SELECT to_jsonb(assessments) - 'change_sequence' AS assessment,
       to_jsonb(properties) - 'change_sequence' AS property
     FROM assessments FULL JOIN properties USING (id, org_id) WHERE org_id = $1 ORDER BY id`,
    [organizationId],
  );
  return rows;
}

async function recomputeDerivedData(organizationId: string) {
  const transaction = await server.pool.connect();
  try {
    await transaction.query('BEGIN');
    await transaction.query('DELETE FROM merged_properties WHERE org_id = $1', [organizationId]);
    const { rows } = await transaction.query('SELECT id FROM incidents WHERE org_id = $1', [
      organizationId,
    ]);
    for (const { id } of rows) await rebuildIncident(transaction, id, 0);
    return await readDerivedData(transaction, organizationId);
  } finally {
    await transaction.query('ROLLBACK');
    transaction.release();
  }
}

it.each([1, 2, 3, 4, 5, 6])(
  'stores what a recomputation of the whole incident gives, after each random change (seed %i)',
  async seed => {
    const { getFraction, getInteger, pickItem } = createRandomGenerator(seed);
    const organization = await server.createOrganization();
    const { assessor, reviewer, admin, incident } = organization;
    const otherIncident = await admin.client.createIncident({
      body: { ...incident, name: 'August Flood' },
    });
    const recordsById = new Map<string, Assessment>();
    // The ids break ties, and an answer may name a record before it arrives.
    const recordIds = Array.from(
      { length: MAX_RECORD_COUNT },
      () => `${getInteger(10_000_000, 99_999_999)}-0000-4000-8000-000000000000`,
    );
    const unsentIds = [...recordIds];

    function createRandomFields(): Partial<TestWrite> {
      const rangeM = pickItem([15, 30, 90]);
      return {
        ...offsetPosition(CENTER, getFraction() * rangeM, getFraction() * rangeM),
        incidentId: getFraction() < 0.1 ? otherIncident.id : incident.id,
        street: pickItem(STREETS),
        unit: pickItem([null, null, null, 'Apt A']),
        addressPointId: getFraction() < 0.15 ? '7' : null,
        locationSource: getFraction() < 0.1 ? 'municipality_center' : 'gps',
        structureType: getFraction() < 0.1 ? 'business' : 'residential',
        designation: pickItem(DESIGNATIONS.slice(1, 3)),
        estimatedLoss: pickItem([null, getInteger(0, 9_000_000)]),
        contactName: pickItem([null, 'Maria Holt', 'Ray Lund']),
        confirmedSameId: getFraction() < 0.15 ? pickItem(recordIds) : null,
        confirmedSeparateIds: [...recordsById.keys()].filter(() => getFraction() < 0.05),
        photos: getFraction() < 0.2 ? [createPhotoEntry(Uint8Array.of(getInteger(0, 1)))] : [],
      };
    }

    function createRandomRevision(record: Assessment): TestWrite {
      if (record.status === 'submitted' && record.reviewerId === null && getFraction() < 0.4) {
        return createRevision(record, { status: 'draft' });
      }
      const statusEvents = createTransitions(record.status, 'submitted');
      return createRevision(record, {
        ...(!record.supersededById && createRandomFields()),
        ...(record.supersedesId && { incidentId: record.incidentId }),
        status: 'submitted',
        statusEvents,
      });
    }

    async function sendRandomBatch(): Promise<void> {
      const writes = [
        ...unsentIds
          .splice(0, getInteger(1, 3))
          .map(id => createWrite(organization, { ...createRandomFields(), id })),
        ...[...recordsById.values()]
          .filter(({ status }) => status !== 'approved' && getFraction() < 0.1)
          .map(createRandomRevision),
      ];
      for (const saved of await sendWrites(assessor, writes)) recordsById.set(saved.id, saved);
    }

    function listSubmittedRecords(incidentId: string): Assessment[] {
      return [...recordsById.values()].filter(
        record => record.status !== 'draft' && record.incidentId === incidentId,
      );
    }

    async function decideRandomly({ id, incidentId }: Assessment): Promise<unknown> {
      const params = { id };
      const { groupVersion, decision } = await reviewer.client.getProperty({ params });
      if (decision && getFraction() < 0.4)
        return reviewer.client.undoPropertyDecision({ params, body: { groupVersion } });
      const pickId = () => pickItem(listSubmittedRecords(incidentId)).id;
      const ids = [...new Set([pickId(), id, pickId()])];
      const splitIndex = getInteger(1, ids.length);
      const properties = [ids.slice(0, splitIndex), ids.slice(splitIndex)]
        .filter(visitIds => visitIds.length > 0)
        .map(visitIds => ({ primaryId: visitIds[0]!, visitIds }));
      return (
        ids.length > 1 &&
        reviewer.client.decideProperty({ params, body: { groupVersion, properties } })
      );
    }

    function applyRandomChange(): Promise<unknown> {
      const record = pickItem<Assessment | undefined>([...recordsById.values()]);
      const operation = pickItem([
        'write',
        'write',
        'write',
        'review',
        'exclude',
        'resolve',
        'decide',
        'correct',
        'import',
      ]);
      if (operation === 'import') {
        const streets = Array.from({ length: 5 }, () => pickItem(STREETS)).concat('1 Elm St');
        return importRows(
          organization,
          streets.map(street => ({ street, eastM: getInteger(0, 90) })),
        );
      }
      if (!record || record.status === 'draft' || operation === 'write') return sendRandomBatch();
      if (operation === 'decide') return decideRandomly(record);
      if (operation === 'correct') {
        const fields = {
          ...createRandomFields(),
          incidentId: record.incidentId,
          supersedesId: record.id,
        };
        return sendWrites(assessor, [createWrite(organization, fields)]);
      }
      if (operation === 'resolve' && record.duplicateOfId) {
        const pair = { primaryAssessmentId: record.id, otherAssessmentId: record.duplicateOfId };
        const resolution = pickItem(['duplicate', 'separate', 'unresolved'] as const);
        return reviewer.client.resolveDuplicate({ body: { ...pair, resolution } });
      }
      if (operation === 'exclude' || record.exclusionReason) {
        return reviewer.client.setExclusion({
          params: { id: record.id },
          body: { reason: record.exclusionReason ? null : pickItem(EXCLUSION_REASONS) },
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
      expect(await readDerivedData(server.pool, organization.id)).toEqual(
        await recomputeDerivedData(organization.id),
      );
    }
    const { assessments } = await pullAllChanges(assessor);
    expect(recordsById).toEqual(new Map(assessments.map(record => [record.id, record])));
  },
);
