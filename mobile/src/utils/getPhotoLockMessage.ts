import { isAuthorTransitionAllowed, isEditableStatus } from '@aftermark/domain';
import type { PhotoDestination } from '../types/photos';

/** Says why the photos of an own record cannot change, or returns `null` when they can. */
export function getPhotoLockMessage(
  record: Pick<PhotoDestination, 'status' | 'reviewerId' | 'syncState'>,
): string | null {
  // Also in a conflict, which can arrive while the camera is open.
  if (isEditableStatus(record.status)) return null;
  if (record.syncState === 'conflict')
    return 'This assessment has a conflict. Resolve it in Sync status first.';
  if (isAuthorTransitionAllowed(record, 'draft')) return null;
  return record.status === 'approved'
    ? 'This assessment is approved. Ask an administrator to reopen it.'
    : 'This assessment is back in review. Ask the reviewer to return it.';
}
