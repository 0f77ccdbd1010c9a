import { normalizeFields, type Assessment } from '@aftermark/domain';
import assert from 'node:assert/strict';
import { findTeamAssessment } from '../../mobile/src/repositories/assessmentRepository';
import type { LocalAssessment } from '../../mobile/src/types/assessments';
import { ProcessDeathError } from '../support/phone/appProcess';
import { listLocalRecords, listPhotoIds } from './inspectPhone';
import {
  findServerRecord,
  getRevisionKey,
  type SimulatedPhone,
  type SimulationState,
} from './simulationState';

async function checkUnsentRevisions({ name, app, unsentRevisions }: SimulatedPhone): Promise<void> {
  for (const [id, { fields, photoIds }] of unsentRevisions) {
    const key = getRevisionKey(fields);
    const storedKey = getRevisionKey(await app.findAssessment(id));
    assert.equal(storedKey, key, `${name} lost its unsent ${key}, and holds ${storedKey}`);
    assert.deepEqual(await listPhotoIds(app, id), photoIds, `${name} lost photos of ${key}`);
  }
}

async function checkConflictsAndRefusals(
  state: SimulationState,
  { name, app }: SimulatedPhone,
): Promise<void> {
  for (const local of await listLocalRecords(state, app)) {
    const key = getRevisionKey(local);
    if (local.refusal) {
      assert(
        local.refusal.fieldErrors.municipalityId,
        `${name}: ${key} is valid, but was refused: ${local.refusal.message}`,
      );
    }
    if (local.syncState !== 'conflict') continue;
    const { actorNames } = state.recordsById.get(local.id)!;
    assert(actorNames.size > 1, `${name} shows ${key} as a conflict, but nobody else changed it`);
    const wasAccepted = local.status === 'submitted' && state.acceptedRevisionKeys.has(key);
    assert(!wasAccepted, `${name} shows ${key} as a conflict, but the server had accepted it`);
  }
}

/** These hold after every step. */
export async function checkStepInvariants(state: SimulationState): Promise<void> {
  assert.ifError(state.violations[0]);
  for (const phone of state.phones) {
    assert.ifError(phone.app.reportedErrors.find(error => !(error instanceof ProcessDeathError)));
    await checkUnsentRevisions(phone);
    await checkConflictsAndRefusals(state, phone);
  }
}

function checkServerRecord(
  state: SimulationState,
  { id, status, statusEvents, photos }: Assessment,
): void {
  const statuses = ['draft', ...statusEvents.map(event => event.toStatus)];
  assert.deepEqual(
    [...statusEvents.map(event => event.fromStatus), status],
    statuses,
    `The status history is not continuous: ${statuses}`,
  );
  const { submissionCount, deletedPhotoIds } = state.recordsById.get(id)!;
  assert(
    statuses.filter(toStatus => toStatus === 'submitted').length <= submissionCount &&
      new Set(statusEvents.map(event => event.id)).size === statusEvents.length,
    `A status event is repeated: ${statuses}, after ${submissionCount} submissions`,
  );
  assert(
    photos.every(photo => photo.remoteKey || deletedPhotoIds.includes(photo.id)),
    'The server lacks the file of a listed photo',
  );
}

function getContent(record: LocalAssessment | Assessment | null): object | null {
  if (!record) return null;
  const { status, version, statusEvents } = record;
  return { ...normalizeFields(record), status, version, statusEvents };
}

async function checkAuthorCopy(
  state: SimulationState,
  phone: SimulatedPhone,
  id: string,
  remote: Assessment | null,
): Promise<void> {
  const local = await phone.app.findAssessment(id);
  if (local?.refusal || local?.syncState === 'conflict') return;
  const key = getRevisionKey(local);
  assert(
    !phone.unsentRevisions.get(id)?.isSubmitted,
    `${phone.name} submitted ${key}, which is neither on the server nor a conflict or refusal`,
  );
  if (local?.syncState !== 'local') {
    assert.deepEqual(getContent(local), getContent(remote));
  } else if (state.recordsById.get(id)!.actorNames.size === 1) {
    assert.notEqual(remote?.status, 'submitted', `The withdrawal on ${phone.name} did not arrive`);
  }
}

/** These hold once the network has recovered and every phone has synced. */
export async function checkFinalInvariants(state: SimulationState): Promise<void> {
  for (const { name, app } of state.phones) {
    const records = await listLocalRecords(state, app);
    assert(
      records.every(local => local.syncState !== 'pending'),
      `The queue of ${name} is not empty`,
    );
  }
  for (const [id, { author }] of state.recordsById) {
    const remote = await findServerRecord(state, id);
    if (remote) checkServerRecord(state, remote);
    const sharedRecord = remote?.status === 'draft' ? null : remote;
    assert.deepEqual(
      getContent(await state.reviewerPhone.findAssessment(id)),
      getContent(sharedRecord),
    );
    for (const phone of state.phones) {
      if (phone.member === author) {
        await checkAuthorCopy(state, phone, id, remote);
      } else {
        const summary = await findTeamAssessment(phone.app.context.database, id);
        assert.equal(
          summary?.status,
          sharedRecord?.status,
          `${phone.name} has an outdated summary`,
        );
      }
    }
  }
}
