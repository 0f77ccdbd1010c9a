import { ApiError } from '@aftermark/api-client';
import { DAY_MS, normalizeFields, type AssessmentFields } from '@aftermark/domain';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { listReviewQueue } from '../../mobile/src/repositories/assessmentListRepository';
import { countUnsentOutcomes } from '../../mobile/src/repositories/outcomeRepository';
import {
  canKeepLocalVersion,
  getAssessmentPermissions,
} from '../../mobile/src/rules/assessmentPermissions';
import type { LocalAssessment } from '../../mobile/src/types/assessments';
import { deleteDraft } from '../../mobile/src/usecases/deleteDraft';
import { resolveConflict } from '../../mobile/src/usecases/resolveConflict';
import { reviewAssessment } from '../../mobile/src/usecases/reviewAssessment';
import { withdrawAssessment } from '../../mobile/src/usecases/withdrawAssessment';
import { attachPhoto } from '../support/phone/phoneScenarios';
import { createFields, type TestPhone } from '../support/phone/testPhone';
import { addAttachment, moveAttachment, removeAttachment } from './attachmentActions';
import { downgradePhone } from './downgradePhone';
import { inspectPhone, listLocalRecords, listPhotoIds } from './inspectPhone';
import { LINKS } from './links';
import { assignArea, markAddress, undoOutcome } from './outcomeActions';
import type { Action } from './schedule';
import {
  chooseIncident,
  getRevisionKey,
  type Revision,
  type SimulatedPhone,
  type SimulationState,
} from './simulationState';

const CLOCK_OFFSETS_MS = [-400 * DAY_MS, -DAY_MS, 8 * DAY_MS, 400 * DAY_MS];

export interface StepContext {
  state: SimulationState;
  phone: SimulatedPhone;
  targetIndex: number;
  /** Resolves when the phone is idle or stalled, and restarts it if its process was killed. */
  waitForPhone(): Promise<void>;
}

type ActionHandler = (step: StepContext) => Promise<unknown> | void;
type RecordHandler = (step: StepContext, local: LocalAssessment) => Promise<unknown>;

function getIncidentId({ context }: TestPhone): string {
  return context.getPreferences().activeIncidentId!;
}

function getOtherIncidentId({ incidentIds }: SimulationState, incidentId: string): string {
  return incidentIds.find(id => id !== incidentId)!;
}

async function saveRevision(
  { state, phone }: StepContext,
  id: string,
  baseFields: AssessmentFields,
  isSubmitted: boolean,
  municipalityId = state.backend.organization.municipality.id,
): Promise<Revision> {
  const revisionNumber = ++state.revisionCount;
  const fields = {
    ...normalizeFields(baseFields),
    municipalityId,
    damageDescription: `revision ${revisionNumber}`,
    waterDepthInches: revisionNumber,
  };
  const revision = { fields, isSubmitted, photoIds: await listPhotoIds(phone.app, id) };
  await (isSubmitted ? phone.app.submitAssessment : phone.app.saveDraft)(fields, id);
  if (isSubmitted) state.recordsById.get(id)!.submissionCount++;
  phone.unsentRevisions.set(id, revision);
  phone.seenRevisionKeys.add(getRevisionKey(fields));
  return revision;
}

async function addPhoto(step: StepContext, id: string, fields: AssessmentFields): Promise<void> {
  const revision = await saveRevision(step, id, fields, false);
  function recordPhoto(photoId: string): void {
    revision.photoIds.push(photoId);
    step.phone.capturedPhotoIds.add(photoId);
  }
  try {
    // A record that is already queued is sent with the photo before the phone is idle.
    recordPhoto((await attachPhoto(step.phone.app, id)).id);
  } finally {
    // The process can die after the commit, so the phone is asked whether the photo was added.
    await step.waitForPhone();
    const storedIds = await listPhotoIds(step.phone.app, id);
    for (const photoId of storedIds.slice(revision.photoIds.length)) recordPhoto(photoId);
  }
}

async function createRecord(step: StepContext): Promise<void> {
  const { state, phone, targetIndex } = step;
  if (phone.app.context.sync.getStatus().licenseState === 'expired') return;
  const id = randomUUID();
  const fields = createFields(state.backend.organization, { incidentId: getIncidentId(phone.app) });
  state.recordsById.set(id, {
    author: phone.member,
    actorNames: new Set([phone.name]),
    submissionCount: 0,
    storedRevisionKey: null,
    storedPhotoIds: [],
  });
  if (targetIndex % 2 === 1) await addPhoto(step, id, fields);
  await saveRevision(step, id, fields, true);
}

/** Runs `handler` on one of the phone's records for which the screens offer the action. */
function withRecord(
  permission: 'canEdit' | 'canWithdraw' | 'canDelete' | ((local: LocalAssessment) => boolean),
  handler: RecordHandler,
): ActionHandler {
  return async step => {
    const { state, phone, targetIndex } = step;
    const candidates = (await listLocalRecords(state, phone.app)).filter(
      local =>
        !local.isDeleted &&
        (typeof permission === 'string'
          ? getAssessmentPermissions(local, phone.member.user)[permission]
          : permission(local)),
    );
    const local = candidates[targetIndex % candidates.length];
    if (!local) return;
    state.recordsById.get(local.id)!.actorNames.add(phone.name);
    phone.seenRevisionKeys.add(getRevisionKey(local)).add(getRevisionKey(local.serverAssessment));
    await handler(step, local);
  };
}

async function keepLocalVersion(
  { phone }: StepContext,
  { id, serverAssessment }: LocalAssessment,
): Promise<void> {
  const localIds = await listPhotoIds(phone.app, id);
  const revision = phone.unsentRevisions.get(id);
  const serverIds = serverAssessment!.photos.map(photo => photo.id);
  const keptIds = localIds.filter(
    photoId => phone.capturedPhotoIds.has(photoId) || serverIds.includes(photoId),
  );
  await resolveConflict(phone.app.context, { id, choice: 'local' });
  if (revision) revision.photoIds = [...new Set([...keptIds, ...serverIds])];
}

function createReviewHandler(action: 'approve' | 'return'): ActionHandler {
  return async ({ state, targetIndex }) => {
    const { reviewerPhone } = state;
    const isQueueOutdated = targetIndex === 5;
    if (!isQueueOutdated) await reviewerPhone.runSync();
    const filter = { incidentId: getIncidentId(reviewerPhone) };
    const { items } = await listReviewQueue(reviewerPhone.context.database, filter, null);
    // The order of creation, unlike that of receipt, is the same in each run of a seed.
    const queue = [...state.recordsById.keys()].flatMap(id => items.filter(item => item.id === id));
    if (queue.length === 0) return;
    const { id, version } = queue[targetIndex % queue.length]!;
    try {
      await reviewAssessment(reviewerPhone.context, {
        id,
        version,
        action,
        comment: 'Measure it.',
      });
      state.recordsById.get(id)!.actorNames.add('reviewer');
    } catch (error) {
      if (!(error instanceof ApiError && isQueueOutdated)) throw error;
    }
    await reviewerPhone.context.sync.waitUntilIdle();
  };
}

export const HANDLERS_BY_ACTION: Record<Action, ActionHandler> = {
  create: createRecord,
  edit: withRecord('canEdit', (step, local) => saveRevision(step, local.id, local, false)),
  addPhoto: withRecord('canEdit', (step, local) => addPhoto(step, local.id, local)),
  submit: withRecord('canEdit', (step, local) => saveRevision(step, local.id, local, true)),
  submitInvalid: withRecord('canEdit', (step, local) =>
    saveRevision(step, local.id, local, true, randomUUID()),
  ),
  withdraw: withRecord('canWithdraw', async ({ phone }, { id }) => {
    await withdrawAssessment(phone.app.context, id);
    const revision = phone.unsentRevisions.get(id);
    if (revision) revision.isSubmitted = false;
  }),
  delete: withRecord('canDelete', ({ phone }, { id }) => {
    phone.unsentRevisions.delete(id);
    return deleteDraft(phone.app.context, id);
  }),
  keepLocalVersion: withRecord(canKeepLocalVersion, keepLocalVersion),
  keepServerVersion: withRecord(
    local => local.syncState === 'conflict',
    async ({ phone }, { id }) => {
      await resolveConflict(phone.app.context, { id, choice: 'server' });
      phone.unsentRevisions.delete(id);
    },
  ),
  approve: createReviewHandler('approve'),
  return: createReviewHandler('return'),
  addAttachment,
  moveAttachment,
  removeAttachment,
  markAddress,
  undoOutcome,
  assignArea,
  sync({ phone: { app, injector } }) {
    app.network.setConnection({ isConnected: true });
    app.context.sync.requestSync();
    injector.releaseResponse();
  },
  async deliverDelayedRequest({ phone: { injector }, targetIndex }) {
    const { delayedRequests } = injector;
    await delayedRequests.splice(targetIndex % delayedRequests.length, 1)[0]?.();
  },
  changeLink({ phone, targetIndex }) {
    phone.link = LINKS[targetIndex % LINKS.length]!;
    phone.app.context.sync.requestSync();
  },
  async switchIncident({ state, phone, targetIndex }) {
    const app = targetIndex === 0 ? state.reviewerPhone : phone.app;
    chooseIncident(app, getOtherIncidentId(state, getIncidentId(app)));
    await state.reviewerPhone.context.sync.waitUntilIdle();
  },
  moveToOtherIncident: withRecord('canEdit', (step, local) => {
    const incidentId = getOtherIncidentId(step.state, local.incidentId);
    return saveRevision(step, local.id, { ...local, incidentId }, true);
  }),
  /** The step's process death applies to the first launch, and so to its migrations. */
  async upgradeApp({ state, phone: { app, injector } }) {
    // Release 1.0.0 cannot hold an outcome or an attachment.
    if (state.attachments.some(({ phone }) => phone.app === app)) return;
    if ((await inspectPhone(app, countUnsentOutcomes)).pendingCount > 0) return;
    const { storageInterceptor } = app;
    const incidentId = getIncidentId(app);
    await downgradePhone(app);
    injector.releaseResponse();
    await app.restartApp({ shouldRestoreSession: false });
    app.storageInterceptor = storageInterceptor;
    await app.runtime.restoreState();
    await app.restartApp();
    assert.equal(getIncidentId(app), incidentId, 'The upgrade changed the active incident');
  },
  disconnect: ({ phone }) => phone.app.network.setConnection({ isConnected: false }),
  shiftClock: ({ phone, targetIndex }) =>
    phone.app.clock.shiftWallClock(CLOCK_OFFSETS_MS[targetIndex % CLOCK_OFFSETS_MS.length]!),
  /** The phone tries to sync while the license is expired, and learns of the renewal later. */
  async expireLicense({ state, phone, waitForPhone }) {
    await state.backend.setLicenseStatus('expired');
    phone.app.context.sync.requestSync();
    await waitForPhone();
    await state.backend.setLicenseStatus('active');
  },
};
