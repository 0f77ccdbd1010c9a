import assert from 'node:assert/strict';
import { findTeamAssessment } from '../../mobile/src/repositories/assessmentRepository';
import { queryPhotos } from '../../mobile/src/repositories/photoRepository';
import { movePhotos } from '../../mobile/src/usecases/movePhotos';
import { removePhotos } from '../../mobile/src/usecases/removePhotos';
import { attachPhoto } from '../support/phone/phoneScenarios';
import type { StepContext } from './actions';
import { inspectPhone, listLocalRecords } from './inspectPhone';
import { findServerRecord, type SimulatedPhone, type SimulationState } from './simulationState';

/** What a user did with one attachment. Only the phone that added it changes it. */
export interface AttachmentModel {
  id: string;
  phone: SimulatedPhone;
  /** The records that the user put it on, in order. */
  assessmentIds: string[];
  isRemoved: boolean;
}

function listLocalAttachments({ app }: SimulatedPhone) {
  return inspectPhone(app, reader =>
    queryPhotos(reader, 'WHERE assessment_id IS NULL AND NOT is_removed'),
  );
}

/** One of the records, own or a teammate's, that this phone shows as not a draft. */
async function selectRecordId(
  { state, phone: { app }, targetIndex }: StepContext,
  excludedId?: string,
) {
  const records = await listLocalRecords(state, app);
  const ids = [];
  for (const id of state.recordsById.keys()) {
    const record =
      records.find(local => local.id === id) ??
      (await inspectPhone(app, reader => findTeamAssessment(reader, id)));
    if (record && record.status !== 'draft' && id !== excludedId) ids.push(id);
  }
  return ids[targetIndex % ids.length];
}

function selectAttachment({ state, phone, targetIndex }: StepContext) {
  const models = state.attachments.filter(model => model.phone === phone && !model.isRemoved);
  return models[targetIndex % models.length];
}

/** The process can die after the commit, so the phone is asked what `action` stored. */
async function observeAction(
  step: StepContext,
  action: Promise<unknown>,
  model?: AttachmentModel,
): Promise<void> {
  const { state, phone } = step;
  try {
    await action;
  } finally {
    if (!phone.app.process.isAlive()) await step.waitForPhone();
    const photos = await listLocalAttachments(phone);
    if (model) {
      const photo = photos.find(({ id }) => id === model.id);
      if (photo) model.assessmentIds.push(photo.assessmentId);
      else model.isRemoved = true;
    }
    for (const { id, assessmentId } of photos) {
      if (!state.attachments.some(known => known.id === id))
        state.attachments.push({ id, phone, assessmentIds: [assessmentId], isRemoved: false });
    }
  }
}

export async function addAttachment(step: StepContext): Promise<void> {
  const id = await selectRecordId(step);
  if (id) await observeAction(step, attachPhoto(step.phone.app, id, { isOutsideForm: true }));
}

export async function moveAttachment(step: StepContext): Promise<void> {
  const model = selectAttachment(step);
  const assessmentId = await selectRecordId(step, model?.assessmentIds.at(-1));
  if (!model || !assessmentId) return;
  await observeAction(
    step,
    movePhotos(step.phone.app.context, { photoIds: [model.id], assessmentId }),
    model,
  );
}

export async function removeAttachment(step: StepContext): Promise<void> {
  const model = selectAttachment(step);
  if (model) await observeAction(step, removePhotos(step.phone.app.context, [model.id]), model);
}

/** Holds once the network has recovered and every phone has synced `incidentId`. */
export async function checkAttachments(state: SimulationState, incidentId: string): Promise<void> {
  for (const recordId of state.recordsById.keys()) {
    const remote = await findServerRecord(state, recordId);
    if ((remote?.incidentId ?? state.incidentIds.at(-1)) !== incidentId) continue;
    for (const { id, phone, assessmentIds, isRemoved } of state.attachments) {
      const stored = remote?.attachments.find(attachment => attachment.id === id);
      if (isRemoved)
        assert(!stored || remote?.status === 'draft', 'A removed attachment is on the server');
      if (isRemoved || assessmentIds.at(-1) !== recordId) continue;
      const local = (await listLocalAttachments(phone)).find(photo => photo.id === id);
      assert(local?.relativePath, `${phone.name} lost an attachment`);
      assert.equal(local.assessmentId, recordId);
      const isShared = remote !== null && remote.status !== 'draft';
      assert.equal(
        local.refusal,
        isShared ? null : 'withdrawn',
        `${phone.name} shows the wrong waiting state`,
      );
      if (isShared) assert(stored?.remoteKey, `An attachment of ${phone.name} did not arrive`);
    }
  }
}
