// Repeating an addition changes nothing on the server, and reports where the attachment is now. So
// the phone repeats it whenever it is unsure, and updates only the values that its user changed.
import { ApiError } from '@aftermark/api-client';
import type { Attachment, OwnAttachment } from '@aftermark/domain';
import {
  findNextAttachmentChange,
  listOutdatedIncidentIds,
  markAttachmentRemoved,
  replaceOwnAttachments,
  saveServerAttachments,
  settleAttachmentChange,
} from '../repositories/attachmentSyncRepository';
import { findPhoto } from '../repositories/photoRepository';
import type { AttachmentRefusal, LocalPhoto } from '../types/photos';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import { toPhotoEntry } from './pushRules';
import { isMissingOnServer } from './serverErrors';

/** `conflict`: another update arrived between the addition and the update. */
type ChangeResult = Attachment | 'removed' | 'conflict' | AttachmentRefusal;

async function sendChange(
  { api, sendRequest }: CycleContext,
  photo: LocalPhoto,
): Promise<ChangeResult> {
  const { id, assessmentId, caption, pendingChange } = photo;
  if (pendingChange === 'remove') {
    await sendRequest(options => api.removeAttachment({ params: { id }, ...options }));
    return 'removed';
  }
  const addition = { params: { id: assessmentId }, body: { photos: [toPhotoEntry(photo)] } };
  const { results } = await sendRequest(options => api.addAttachments({ ...addition, ...options }));
  const attachment = results[0]?.attachment;
  if (!attachment) return 'removed';
  if (pendingChange === 'add') return attachment;
  // Sent even when the server has these values, to invalidate an earlier update that is delayed.
  const body = {
    revision: attachment.revision,
    ...(pendingChange !== 'caption' && { assessmentId }),
    ...(pendingChange !== 'move' && { caption }),
  };
  return sendRequest(options => api.updateAttachment({ params: { id }, body, ...options }));
}

/** Rethrows an `error` that does not concern this attachment alone. */
function toChangeResult(error: unknown, { pendingChange }: LocalPhoto): ChangeResult {
  if (isMissingOnServer(error)) return pendingChange === 'remove' ? 'removed' : 'withdrawn';
  if (error instanceof ApiError && error.code === 'validation_failed') return 'rejected';
  if (error instanceof ApiError && error.code === 'version_conflict') return 'conflict';
  throw error;
}

/** Sends one addition, move or removal. Returns false when none is due. */
export async function pushNextAttachment(cycle: CycleContext): Promise<boolean> {
  const photo = await findNextAttachmentChange(cycle.database);
  if (!photo) return false;
  const result = await sendChange(cycle, photo).catch(error => toChangeResult(error, photo));
  await cycle.database.runTransaction(async transaction => {
    const current = await findPhoto(transaction, photo.id);
    const isChangedSince =
      current?.assessmentId !== photo.assessmentId ||
      current.caption !== photo.caption ||
      current.pendingChange !== photo.pendingChange;
    if (isChangedSince || result === 'conflict') return;
    if (result === 'removed') return markAttachmentRemoved(transaction, photo.id);
    if (typeof result === 'string') return settleAttachmentChange(transaction, photo.id, result);
    await settleAttachmentChange(transaction, photo.id, null);
    await saveServerAttachments(transaction, null, [result]);
  });
  return true;
}

async function fetchOwnAttachments(cycle: CycleContext, id: string): Promise<OwnAttachment[]> {
  const attachments: OwnAttachment[] = [];
  let cursor: string | undefined;
  try {
    do {
      const page = await cycle.sendRequest(
        options => cycle.api.listOwnAttachments({ params: { id }, query: { cursor }, ...options }),
        TRANSFER_TIMEOUT_MS,
      );
      attachments.push(...page.attachments);
      cursor = page.cursor ?? undefined;
    } while (cursor);
  } catch (error) {
    if (!isMissingOnServer(error)) throw error;
  }
  return attachments;
}

/** Learns of withdrawals, and of others' moves and removals, in one incident that a pull marked. */
export async function pullOwnAttachments(
  cycle: CycleContext & { requestSync(): void },
): Promise<boolean> {
  const { database } = cycle;
  const [incidentId, ...otherIds] = await listOutdatedIncidentIds(database);
  if (!incidentId) return false;
  const attachments = await fetchOwnAttachments(cycle, incidentId);
  await database.runTransaction(transaction =>
    replaceOwnAttachments(transaction, incidentId, attachments),
  );
  if (await findNextAttachmentChange(database)) cycle.requestSync();
  return otherIds.length > 0;
}
