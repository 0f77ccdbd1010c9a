import { ApiError, type HttpAdapter } from '@aftermark/api-client';
import {
  normalizeFields,
  type Assessment,
  type AssessmentFields,
  type LicenseStatus,
} from '@aftermark/domain';
import assert from 'node:assert/strict';
import type { FakeApi, FakeMember } from '../fake-api/createFakeApi';
import { fetchAssessment } from '../support/assessmentWrites';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { createFaultInjector, type FaultInjector } from './faultInjector';

/** A new organization on the fake API or on the real server. */
export interface Backend {
  serverUrl: string;
  httpAdapter?: HttpAdapter;
  organization: FakeApi['organization'];
  teammate: FakeMember;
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
  /** Deleted with the record. Another phone that then submits it may not have their files. */
  deletedPhotoIds: string[];
}

/** The devices, and a model of what their users did that does not rely on the sync code. */
export interface SimulationState {
  backend: Backend;
  phones: SimulatedPhone[];
  reviewerPhone: TestPhone;
  recordsById: Map<string, RecordModel>;
  /** The revisions that the server has held as Submitted. */
  acceptedRevisionKeys: Set<string | null>;
  revisionCount: number;
  /** Assertions that failed inside a request, where the phone would catch them. */
  violations: unknown[];
}

export function getRevisionKey(fields: AssessmentFields | null | undefined): string | null {
  return fields?.damageDescription ?? null;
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
  if (!remote) {
    record.deletedPhotoIds.push(...record.storedPhotoIds.splice(0));
    return;
  }
  record.storedPhotoIds = remote.photos.map(photo => photo.id);
  if (remote.status === 'submitted') state.acceptedRevisionKeys.add(key);

  const revision = phone.unsentRevisions.get(id);
  if (revision && getRevisionKey(revision.fields) === key) {
    assert.deepEqual(normalizeFields(remote), normalizeFields(revision.fields));
    assert.deepEqual(record.storedPhotoIds, revision.photoIds);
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
    unsentRevisions: new Map(),
    seenRevisionKeys: new Set(),
    injector: createFaultInjector(async ids => {
      for (const id of ids) {
        await observeWrite(state, phone, id).catch(error => state.violations.push(error));
      }
    }),
  };
  phone.app.network.interceptor = phone.injector.interceptRequest;
  return phone;
}

export async function createSimulationState(backend: Backend): Promise<SimulationState> {
  const { assessor, reviewer } = backend.organization;
  const state: SimulationState = {
    backend,
    phones: [],
    reviewerPhone: await createPhoneWithoutFsync(backend, reviewer),
    recordsById: new Map(),
    acceptedRevisionKeys: new Set(),
    revisionCount: 0,
    violations: [],
  };
  // Phones 0 and 1 belong to one assessor, so that they can conflict.
  for (const [index, member] of [assessor, assessor, backend.teammate].entries()) {
    state.phones.push(await createSimulatedPhone(state, `phone ${index}`, member));
  }
  return state;
}
