import { isEditableStatus, photoEntrySchema } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { saveAssessments } from '../repositories/assessmentRepository';
import {
  deletePhoto,
  movePhotoToFront,
  reassignPhoto,
  updateCaption,
} from '../repositories/photoEditRepository';
import { releaseFile } from '../repositories/photoFileRepository';
import { findPhoto, listPhotos } from '../repositories/photoRepository';
import { deleteUnreferencedFiles } from '../sync/photoFiles';
import { isFileFailure } from '../sync/photoUploader';
import { changeStatus, queueAssessment, reviseAssessment } from '../sync/revisions';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import type { LocalPhoto } from '../types/photos';
import { getPhotoLockMessage } from '../utils/getPhotoLockMessage';
import { getTimestamp } from '../utils/getTimestamp';
import { findListRejection, REJECTION_MESSAGES } from '../utils/photoRejections';
import { requireAssessment, requireEditable, requireWithdrawable } from './editAssessment';
import type { UserContext } from './UserContext';

export interface CaptionChange {
  photoId: string;
  caption: string;
}

export interface PhotoMove {
  photoIds: string[];
  assessmentId: string;
}

async function requirePhoto(transaction: Transaction, photoId: string): Promise<LocalPhoto> {
  const photo = await findPhoto(transaction, photoId);
  if (!photo) throw new ActionError('not_found', 'This photo has been removed.');
  return photo;
}

/** A Submitted record is withdrawn and resubmitted in one revision. */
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
 * Runs `change`, which returns the ids of the records whose photo lists it altered, and revises
 * those records in the same transaction, so that no pull overwrites the lists.
 */
export async function changePhotoLists(
  context: UserContext,
  change: (transaction: Transaction) => Promise<string[]>,
): Promise<void> {
  const revisions: LocalAssessment[] = [];
  await context.database.runTransaction(async transaction => {
    for (const id of new Set(await change(transaction))) {
      revisions.push(reviseForPhotoChange(context, await requireAssessment(transaction, id)));
    }
    await saveAssessments(transaction, revisions);
  });
  if (revisions.some(({ status }) => status === 'submitted')) context.sync.requestSync();
}

export function setPhotoCaption(
  context: UserContext,
  { photoId, caption }: CaptionChange,
): Promise<void> {
  return changePhotoLists(context, async transaction => {
    await updateCaption(transaction, photoId, photoEntrySchema.shape.caption.parse(caption));
    return [(await requirePhoto(transaction, photoId)).assessmentId];
  });
}

export function setCoverPhoto(context: UserContext, photoId: string): Promise<void> {
  return changePhotoLists(context, async transaction => {
    await movePhotoToFront(transaction, photoId);
    return [(await requirePhoto(transaction, photoId)).assessmentId];
  });
}

export async function removePhotos(context: UserContext, photoIds: string[]): Promise<void> {
  await changePhotoLists(context, async transaction => {
    const changedIds: string[] = [];
    for (const photoId of photoIds) {
      const { assessmentId, isDetached, failureReason } = await requirePhoto(transaction, photoId);
      const isLocked =
        getPhotoLockMessage(await requireAssessment(transaction, assessmentId)) !== null;
      if (!isDetached && isLocked && isFileFailure(failureReason)) {
        // The entry stays in the record as not received, and leaves the upload queue.
        await releaseFile(transaction, photoId);
      } else {
        await deletePhoto(transaction, photoId);
        if (!isDetached) changedIds.push(assessmentId);
      }
    }
    return changedIds;
  });
  await deleteUnreferencedFiles(context);
}

/** Moves photos to another record, or returns detached photos to their own. */
export function movePhotos(
  context: UserContext,
  { photoIds, assessmentId }: PhotoMove,
): Promise<void> {
  return changePhotoLists(context, async transaction => {
    const changedIds = [assessmentId];
    for (const photoId of photoIds) {
      const photo = await requirePhoto(transaction, photoId);
      if (photo.relativePath === null) {
        throw new ActionError(
          'not_found',
          'This photo is no longer stored on this phone, so it can’t be moved.',
        );
      }
      const rejection = findListRejection(
        await listPhotos(transaction, assessmentId),
        photo.sha256,
      );
      if (rejection) throw new ActionError('validation_failed', REJECTION_MESSAGES[rejection]);
      await reassignPhoto(transaction, photoId, {
        assessmentId,
        newPhotoId: context.services.ids.createUuid(),
      });
      if (!photo.isDetached) changedIds.push(photo.assessmentId);
    }
    return changedIds;
  });
}
