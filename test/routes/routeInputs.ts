import type { Role } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { createStreetRows, importRows } from '../support/api/addressFiles';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  sendWrite,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { getPointIdsByAddress } from '../support/api/coverage';
import { importFeatures, ROAD } from '../support/api/baseMapFiles';
import { attachPhoto, createTestJpeg } from '../support/api/testPhotos';
import type { TestOrganization } from '../support/server/testServer';

/** The organization whose data a request addresses. Its `assessor` authors the records. */
export interface RouteFixture extends TestOrganization {
  serverUrl: string;
  pool: Pool;
  callerRole: Role;
}

export function createEmptyInput() {
  return {};
}

export function toIdParams({ id }: { id: string }) {
  return { params: { id } };
}

export function getIncidentParams({ incident }: RouteFixture) {
  return toIdParams(incident);
}

export function createSpreadsheetInput({ incident, municipality }: RouteFixture) {
  const text = `Address,Town,Structure type,Damage\n7 Mill St,${municipality.name},Business,Minor\n`;
  return { ...toIdParams(incident), body: new Blob([text]) };
}

export async function createAssessmentParams(fixture: RouteFixture) {
  return toIdParams(await submitAssessment(fixture));
}

export async function createBaseMapFileParams(fixture: RouteFixture) {
  return toIdParams((await importFeatures(fixture, 'roads.geojson', [ROAD])).file);
}

/** The restore precedes the incident, so that its reports need no `lastSentNumber`. */
export async function createRestoreParams({ pool, id }: RouteFixture) {
  const { rows } = await pool.query(
    `INSERT INTO restores (org_id, complete_until, detected_at, incident_ids)
     VALUES ($1, '2020-01-01', '2020-01-02', '{}') RETURNING id`,
    [id],
  );
  return toIdParams(rows[0]);
}

export async function createInvitationParams({ admin }: RouteFixture) {
  return toIdParams(await admin.client.inviteUser(createInvitationInput()));
}

export function createInvitationInput() {
  return { body: { email: `${randomUUID()}@example.org`, role: 'assessor' as const } };
}

export async function createWithdrawnDraft(fixture: RouteFixture) {
  return sendWrite(
    fixture.assessor,
    createRevision(await submitAssessment(fixture), { status: 'draft' }),
  );
}

export async function createResubmission(fixture: RouteFixture) {
  return createRevision(await createWithdrawnDraft(fixture), {
    status: 'submitted',
    photos: [createPhotoEntry()],
    statusEvents: createTransitions('draft', 'submitted'),
  });
}

export async function submitPhotoEntry(fixture: RouteFixture) {
  const bytes = new Uint8Array(await createTestJpeg());
  const photo = createPhotoEntry(bytes);
  await submitAssessment(fixture, { photos: [photo] });
  return { photo, bytes };
}

export async function createAttachmentParams(fixture: RouteFixture) {
  return toIdParams(await attachPhoto(fixture.assessor, await submitAssessment(fixture)));
}

export async function createDecisionInput(fixture: RouteFixture) {
  const { id, street } = await submitAssessment(fixture);
  const secondVisit = await submitAssessment(fixture, { street });
  const { groupVersion } = await fixture.reviewer.client.getProperty({ params: { id } });
  const properties = [{ primaryId: id, visitIds: [id, secondVisit.id] }];
  return { params: { id }, body: { groupVersion, properties } };
}

/** Returns the id of an address point, and imports one if the organization has none. */
export async function ensurePointId(fixture: RouteFixture): Promise<string> {
  const [pointId] = (await getPointIdsByAddress(fixture.admin)).values();
  if (pointId) return pointId;
  await importRows(fixture, createStreetRows(1));
  return ensurePointId(fixture);
}

export async function createAreaInput(fixture: RouteFixture) {
  const addressPointIds = [await ensurePointId(fixture)];
  const assigneeIds = [fixture.assessor.user.id];
  const body = { id: randomUUID(), name: 'North End', addressPointIds, assigneeIds };
  return { ...getIncidentParams(fixture), body };
}
