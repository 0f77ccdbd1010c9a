import { normalizeFields, type Assessment } from '@aftermark/domain';
import assert from 'node:assert/strict';
import { findQueueItem } from '../../mobile/src/repositories/assessmentListRepository';
import { findTeamAssessment } from '../../mobile/src/repositories/assessmentRepository';
import { IS_UNSENT, queryPhotos } from '../../mobile/src/repositories/photoRepository';
import type { LocalAssessment } from '../../mobile/src/types/assessments';
import { fetchAssessment } from '../../mobile/src/usecases/fetchAssessment';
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
    assert(
      actorNames.size > 1,
      `${name} shows ${key} as a conflict, but no other actor changed it`,
    );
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
  const { submissionCount } = state.recordsById.get(id)!;
  assert(
    statuses.filter(toStatus => toStatus === 'submitted').length <= submissionCount &&
      new Set(statusEvents.map(event => event.id)).size === statusEvents.length,
    `A status event is repeated: ${statuses}, after ${submissionCount} submissions`,
  );
  assert(
    photos.every(photo => photo.remoteKey),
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

/** Holds after a sync without faults: the phone has sent whatever its link can deliver. */
export async function checkDelivery(
  state: SimulationState,
  { name, app, link }: SimulatedPhone,
): Promise<void> {
  if (link.delivers.includes('records')) {
    const records = await listLocalRecords(state, app);
    assert(
      records.every(local => local.syncState !== 'pending'),
      `The queue of ${name} is not empty`,
    );
  }
  if (link.delivers.includes('photos')) {
    const photos = await queryPhotos(app.context.database, `WHERE ${IS_UNSENT} AND is_listed`);
    // Until it pulls, a phone cannot know that another has deleted the record.
    const storedIds = [...state.recordsById.values()].flatMap(record => record.storedPhotoIds);
    assert(!photos.some(({ id }) => storedIds.includes(id)), `${name} has not sent a listed photo`);
  }
}

/** These hold once the network has recovered and every phone has synced `incidentId`. */
export async function checkFinalInvariants(
  state: SimulationState,
  incidentId: string,
): Promise<void> {
  const selectInIncident = <Row extends { incidentId: string }>(row: Row | null): Row | null =>
    row?.incidentId === incidentId ? row : null;
  for (const id of state.recordsById.keys()) {
    const remote = await findServerRecord(state, id);
    if (remote) checkServerRecord(state, remote);
    const sharedRecord = remote?.status === 'draft' ? null : selectInIncident(remote);
    const reviewerContext = state.reviewerPhone.context;
    const queueItem = selectInIncident(await findQueueItem(reviewerContext.database, id));
    assert.equal(queueItem?.version, sharedRecord?.version, 'The review queue is outdated');
    if (sharedRecord)
      assert.deepEqual(
        getContent(await fetchAssessment(reviewerContext, id)),
        getContent(sharedRecord),
      );
    for (const phone of state.phones) {
      if (phone.member === state.recordsById.get(id)!.author) {
        await checkAuthorCopy(state, phone, id, remote);
      } else {
        const summary = selectInIncident(await findTeamAssessment(phone.app.context.database, id));
        assert.equal(
          summary?.status,
          sharedRecord?.status,
          `${phone.name} has an outdated summary`,
        );
      }
    }
  }
}
