import type { Role } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  sendWrite,
  submitAssessment,
} from '../support/assessmentWrites';
import { createTestJpeg } from '../support/testPhotos';
import type { TestOrganization } from '../support/testServer';

/** The organization whose data a request addresses. Its `assessor` authors the records. */
export interface RouteFixture extends TestOrganization {
  serverUrl: string;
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

export async function createAssessmentParams(fixture: RouteFixture) {
  return toIdParams(await submitAssessment(fixture));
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
