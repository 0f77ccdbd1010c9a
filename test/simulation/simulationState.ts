import { ApiError, type HttpAdapter } from '@aftermark/api-client';
import {
  normalizeFields,
  type Assessment,
  type AssessmentFields,
  type LicenseStatus,
} from '@aftermark/domain';
import assert from 'node:assert/strict';
import { updatePreferences } from '../../mobile/src/store/preferencesSlice';
import type { FakeApi, FakeMember } from '../fake-api/createFakeApi';
import { fetchAssessment } from '../support/api/assessmentWrites';
import { createTestPhone, type TestPhone } from '../support/phone/testPhone';
import type { AttachmentModel } from './attachmentActions';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import { HEALTHY_LINK, type Link } from './links';
import type { OutcomeModel } from './outcomeActions';

/** A new organization on the fake API or on the real server. */
export interface Backend {
  serverUrl: string;
  httpAdapter?: HttpAdapter;
  organization: FakeApi['organization'];
  teammate: FakeMember;
  /** The houses of one street. */
  addressPointIds: string[];
  setLicenseStatus(status: LicenseStatus): Promise<unknown>;
}

/** One save by a user. Its `damageDescription` is unique, and identifies it wherever it is stored. */
export interface Revision {
  fields: AssessmentFields;
  photoIds: string[];
  isSubmitted: boolean;
}

export interface SimulatedPhone {
  name: string;
  app: TestPhone;
  member: FakeMember;
  injector: FaultInjector;
  link: Link;
  capturedPhotoIds: Set<string>;
  /** By record id, the last save on this phone, until the server is seen to hold it. */
  unsentRevisions: Map<string, Revision>;
  /** The revisions that the user saw on this phone when they acted, and may therefore replace. */
  seenRevisionKeys: Set<string | null>;
}

export interface RecordModel {
  author: FakeMember;
  /** The phones and the reviewer that have changed the record. */
  actorNames: Set<string>;
  submissionCount: number;
  /** The revision that the server held after the last write or deletion. */
  storedRevisionKey: string | null;
  storedPhotoIds: string[];
}

/** The devices, and a model of what their users did that does not rely on the sync code. */
export interface SimulationState {
  backend: Backend;
  /** Two open incidents. */
  incidentIds: string[];
  phones: SimulatedPhone[];
  reviewerPhone: TestPhone;
  recordsById: Map<string, RecordModel>;
  /** The revisions that the server has held as Submitted. */
  acceptedRevisionKeys: Set<string | null>;
  revisionCount: number;
  outcomes: OutcomeModel;
  attachments: AttachmentModel[];
  /** Assertions that failed inside a request, where the phone would catch them. */
  violations: unknown[];
}

export function getRevisionKey(fields: AssessmentFields | null | undefined): string | null {
  return fields?.damageDescription ?? null;
}

/** A change of incident starts a sync. */
export function chooseIncident({ runtime }: TestPhone, activeIncidentId: string): void {
  runtime.store.dispatch(updatePreferences({ activeIncidentId }));
}

export async function findServerRecord(
  state: SimulationState,
  id: string,
): Promise<Assessment | null> {
  try {
    return await fetchAssessment(state.recordsById.get(id)!.author, { id });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

async function observeWrite(
  state: SimulationState,
  phone: SimulatedPhone,
  id: string,
): Promise<void> {
  const record = state.recordsById.get(id)!;
  const remote = await findServerRecord(state, id);
  const previousKey = record.storedRevisionKey;
  const key = getRevisionKey(remote);
  record.storedRevisionKey = key;
  const previousPhotoIds = record.storedPhotoIds;
  record.storedPhotoIds = remote?.photos.map(photo => photo.id) ?? [];
  if (!remote) return;
  const isStored = (photoId: string): boolean => record.storedPhotoIds.includes(photoId);
  // No action removes a photo, except by deleting its record.
  assert(previousPhotoIds.every(isStored), `${phone.name} removed a stored photo with ${key}`);
  if (remote.status === 'submitted') state.acceptedRevisionKeys.add(key);

  const revision = phone.unsentRevisions.get(id);
  if (revision && getRevisionKey(revision.fields) === key) {
    assert.deepEqual(normalizeFields(remote), normalizeFields(revision.fields));
    assert.deepEqual(
      record.storedPhotoIds,
      revision.photoIds.filter(
        photoId => phone.capturedPhotoIds.has(photoId) || previousPhotoIds.includes(photoId),
      ),
    );
    phone.unsentRevisions.delete(id);
  }
  assert(
    previousKey === null || previousKey === key || phone.seenRevisionKeys.has(previousKey),
    `${phone.name} overwrote ${previousKey} with ${key}, and its user never saw the former`,
  );
}

/** A commit survives process death without fsync, which would double the time of a schedule. */
export async function createPhoneWithoutFsync(
  backend: Pick<Backend, 'serverUrl' | 'httpAdapter'>,
  member: FakeMember,
): Promise<TestPhone> {
  const app = await createTestPhone({ ...backend, member });
  await app.context.database.queryRows('PRAGMA synchronous = OFF');
  return app;
}

async function createSimulatedPhone(
  state: SimulationState,
  name: string,
  member: FakeMember,
): Promise<SimulatedPhone> {
  const phone: SimulatedPhone = {
    name,
    member,
    app: await createPhoneWithoutFsync(state.backend, member),
    link: HEALTHY_LINK,
    capturedPhotoIds: new Set(),
    unsentRevisions: new Map(),
    seenRevisionKeys: new Set(),
    injector: createFaultInjector(async ids => {
      for (const id of ids) {
        await observeWrite(state, phone, id).catch(error => state.violations.push(error));
      }
    }),
  };
  phone.app.network.interceptor = request =>
    phone.link.sendRequest(
      { ...request, forwardRequest: () => phone.injector.interceptRequest(request) },
      phone.app.clock,
    );
  return phone;
}

export async function createSimulationState(backend: Backend): Promise<SimulationState> {
  const { admin, assessor, reviewer, incident } = backend.organization;
  const state: SimulationState = {
    backend,
    incidentIds: [incident.id],
    phones: [],
    reviewerPhone: await createPhoneWithoutFsync(backend, reviewer),
    recordsById: new Map(),
    acceptedRevisionKeys: new Set(),
    revisionCount: 0,
    outcomes: { outcomeIds: new Set(), assigneeIdsByPointId: new Map() },
    attachments: [],
    violations: [],
  };
  // Phones 0 and 1 belong to one assessor, so that they can conflict.
  for (const [index, member] of [assessor, assessor, backend.teammate].entries()) {
    state.phones.push(await createSimulatedPhone(state, `phone ${index}`, member));
  }
  for (const app of [state.reviewerPhone, ...state.phones.map(phone => phone.app)]) {
    chooseIncident(app, incident.id);
    await app.context.sync.waitUntilIdle();
  }
  const otherIncident = await admin.client.createIncident({
    body: { name: 'Ice Storm', hazardType: 'winter', startDate: '2025-01-05' },
  });
  state.incidentIds.push(otherIncident.id);
  return state;
}
