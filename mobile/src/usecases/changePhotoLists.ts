import { isEditableStatus } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import {
  findAssessment,
  findTeamAssessment,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { findNextAttachmentChange } from '../repositories/attachmentSyncRepository';
import { findPhoto } from '../repositories/photoRepository';
import { getPhotoLockMessage } from '../rules/photoRules';
import { getTimestamp } from '../services/Clock';
import { changeStatus, queueAssessment, reviseAssessment } from '../sync/revisions';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import type { LocalPhoto, PhotoAddition, PhotoTarget } from '../types/photos';
import { requireAssessment, requireEditable, requireWithdrawable } from './editAssessment';
import type { UserContext } from './UserContext';

export async function requirePhoto(transaction: Transaction, photoId: string): Promise<LocalPhoto> {
  const photo = await findPhoto(transaction, photoId);
  if (!photo) throw new ActionError('not_found', 'This photo has been removed.');
  return photo;
}

/**
 * Returns `null` when a photo for `target` joins the record's own list, and otherwise the details of
 * its attachment. Outside a form, a record that has just vanished gets one too, which then waits.
 */
export async function prepareAddition(
  context: UserContext,
  reader: SqlReader,
  { assessmentId, newDraftFields, isOutsideForm }: PhotoTarget,
): Promise<PhotoAddition | null> {
  const record =
    (await findTeamAssessment(reader, assessmentId)) ??
    (await findAssessment(reader, assessmentId));
  const status = record?.status ?? (newDraftFields || !isOutsideForm ? 'draft' : null);
  const { user } = context.getSession();
  const isEditedInForm = status === 'returned' && record?.assessorId === user.id && !isOutsideForm;
  if (status === 'draft' || isEditedInForm) return null;
  return {
    addedById: user.id,
    addedByName: user.displayName,
    addedAt: getTimestamp(context.services.clock),
    isAddedAfterApproval: status === 'approved',
  };
}

/**
 * Whether `photo` has failed in a record whose list cannot change. Its file may then be moved or
 * removed, and its entry stays in the record as not received.
 */
export async function isFailedInLockedRecord(
  transaction: Transaction,
  { assessmentId, isDetached, uploadState }: LocalPhoto,
): Promise<boolean> {
  if (isDetached || uploadState !== 'failed') return false;
  return getPhotoLockMessage(await requireAssessment(transaction, assessmentId)) !== null;
}

/** A Submitted record that loses a failed photo is withdrawn and resubmitted in one revision. */
function reviseForPhotoChange(context: UserContext, assessment: LocalAssessment): LocalAssessment {
  const lockMessage = getPhotoLockMessage(assessment);
  if (lockMessage) throw new ActionError('not_editable', lockMessage);
  if (isEditableStatus(assessment.status)) {
    const timestamp = getTimestamp(context.services.clock);
    return reviseAssessment(requireEditable(context, assessment), {}, timestamp);
  }
  const withdrawn = changeStatus(context, requireWithdrawable(context, assessment), 'draft');
  return queueAssessment(changeStatus(context, withdrawn, 'submitted'));
}

/**
 * Runs `change`, which returns the ids of the records whose own lists it altered, and revises
 * those records in the same transaction, so that no pull overwrites the lists.
 */
export async function changePhotoLists(
  context: UserContext,
  change: (transaction: Transaction) => Promise<string[]>,
): Promise<void> {
  const needsSync = await context.database.runTransaction(async transaction => {
    const revisions: LocalAssessment[] = [];
    for (const id of new Set(await change(transaction))) {
      revisions.push(reviseForPhotoChange(context, await requireAssessment(transaction, id)));
    }
    await saveAssessments(transaction, revisions);
    return (
      revisions.some(({ status }) => status === 'submitted') ||
      (await findNextAttachmentChange(transaction)) !== null
    );
  });
  if (needsSync) context.sync.requestSync();
}
