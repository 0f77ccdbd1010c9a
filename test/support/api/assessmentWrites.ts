import {
  LIMITS,
  normalizeFields,
  offsetPosition,
  type Assessment,
  type AssessmentStatus,
  type AssessmentWriteInput,
  type PhotoEntry,
  type ReviewAction,
  type Transition,
} from '@aftermark/domain';
import type { AftermarkClient } from '@aftermark/api-client';
import { randomBytes, randomUUID } from 'node:crypto';
import { computeSha256 } from '../data/computeSha256';

export type TestWrite = AssessmentWriteInput & { id: string };

interface WriteTarget {
  incident: { id: string };
  municipality: { id: string };
}

interface ApiUser {
  client: AftermarkClient;
}

const GRID_ORIGIN = { lat: 44.2, lng: -72.5 };
const GRID_SPACING_M = 100;
const GRID_COLUMN_COUNT = 100;

let writeCount = 0;

/** A new submission. Unless overridden, its address and position match no other. */
export function createWrite(
  { incident, municipality }: WriteTarget,
  overrides: Partial<TestWrite> = {},
): TestWrite {
  const index = ++writeCount;
  const eastM = (index % GRID_COLUMN_COUNT) * GRID_SPACING_M;
  const northM = Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_M;
  return {
    id: randomUUID(),
    mutationId: randomUUID(),
    version: 0,
    status: 'submitted',
    incidentId: incident.id,
    municipalityId: municipality.id,
    street: `${index} Orchard Ave`,
    ...offsetPosition(GRID_ORIGIN, eastM, northM),
    structureType: 'residential',
    designation: 'minor',
    ...overrides,
  };
}

/** The next revision of a stored record. */
export function createRevision(
  assessment: Assessment,
  overrides: Partial<TestWrite> = {},
): TestWrite {
  const { id, version, status, photos } = assessment;
  return {
    ...normalizeFields(assessment),
    id,
    version,
    status,
    photos,
    mutationId: randomUUID(),
    ...overrides,
  };
}

/** The status events that lead through `statuses`. */
export function createTransitions(...statuses: AssessmentStatus[]): Transition[] {
  const at = new Date().toISOString();
  return statuses
    .slice(1)
    .map((toStatus, index) => ({ id: randomUUID(), fromStatus: statuses[index]!, toStatus, at }));
}

export function createPhotoEntry(
  bytes: Uint8Array = randomBytes(16),
): PhotoEntry & { takenAt: string } {
  return {
    id: randomUUID(),
    sha256: computeSha256(bytes),
    takenAt: new Date().toISOString(),
    widthPx: 1600,
    heightPx: 1200,
    caption: null,
    lat: null,
    lng: null,
  };
}

export function sendWrite({ client }: ApiUser, { id, ...body }: TestWrite): Promise<Assessment> {
  return client.saveAssessment({ params: { id }, body });
}

/** Submits a new record as the organization's assessor. */
export function submitAssessment(
  organization: WriteTarget & { assessor: ApiUser },
  overrides?: Partial<TestWrite>,
): Promise<Assessment> {
  return sendWrite(organization.assessor, createWrite(organization, overrides));
}

/** Sends any number of writes in batches, and throws when one is refused. */
export async function sendWrites({ client }: ApiUser, writes: TestWrite[]): Promise<Assessment[]> {
  const assessments: Assessment[] = [];
  for (let offset = 0; offset < writes.length; offset += LIMITS.assessmentsPerBatch) {
    const body = { assessments: writes.slice(offset, offset + LIMITS.assessmentsPerBatch) };
    for (const { id, assessment, error } of (await client.saveAssessments({ body })).results) {
      if (!assessment) throw new Error(`Write of ${id} was refused: ${JSON.stringify(error)}`);
      assessments.push(assessment);
    }
  }
  return assessments;
}

export function sendReview(
  { client }: ApiUser,
  { id, version }: Assessment,
  action: ReviewAction,
): Promise<Assessment> {
  const comment = action === 'return' ? 'Add a photo of the water line.' : null;
  return client.reviewAssessment({ params: { id }, body: { action, version, comment } });
}

export function fetchAssessment({ client }: ApiUser, { id }: { id: string }): Promise<Assessment> {
  return client.getAssessment({ params: { id } });
}

export function resubmitAsDestroyed(
  { assessor }: { assessor: ApiUser },
  record: Assessment,
): Promise<Assessment> {
  const statusEvents = createTransitions('submitted', 'draft', 'submitted');
  return sendWrite(assessor, createRevision(record, { designation: 'destroyed', statusEvents }));
}
