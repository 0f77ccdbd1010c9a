import { canEditAssessment, type AssessmentFields } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { findAssessment, findAssessments } from '../repositories/assessmentRepository';
import { getAssessmentPermissions } from '../rules/assessmentPermissions';
import { getTimestamp } from '../services/Clock';
import { createLocalDraft } from '../sync/revisions';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import type { UserContext } from './UserContext';

export interface EditInput {
  id: string;
  fields: AssessmentFields;
  /** The stored record as it was when the form opened. */
  initialAssessment?: LocalAssessment | null;
  /** The record's `saveCount` as the form last read or wrote it. */
  saveCount?: number;
}

export async function requireAssessment(
  transaction: Transaction,
  id: string,
): Promise<LocalAssessment> {
  const assessment = await findAssessment(transaction, id);
  if (!assessment) throw new ActionError('not_found', 'This assessment was deleted.');
  return assessment;
}

/** Accepts a draft in conflict, so that a conflict which arrives mid-form loses no input. */
export function requireEditable(
  context: UserContext,
  assessment: LocalAssessment,
): LocalAssessment {
  const { isOwn, isDeleted } = assessment;
  if (!isOwn || isDeleted || !canEditAssessment(assessment, context.getSession().user)) {
    throw new ActionError(
      'not_editable',
      'Only your own drafts and returned assessments can be edited.',
    );
  }
  return assessment;
}

export function requireWithdrawable(
  context: UserContext,
  assessment: LocalAssessment,
): LocalAssessment {
  if (!getAssessmentPermissions(assessment, context.getSession().user).canWithdraw) {
    throw new ActionError(
      'not_editable',
      'Only a submitted assessment that has never been reviewed can be withdrawn.',
    );
  }
  return assessment;
}

/**
 * A pull can replace a record while its form is open and unchanged. The edit then keeps the version
 * that the form shows, so that its push is a conflict instead of an overwrite.
 */
function restoreBaseVersion(stored: LocalAssessment, initial: LocalAssessment): LocalAssessment {
  const wasReplaced =
    stored.syncState === 'synced' &&
    stored.statusEvents.at(-1)?.id !== initial.statusEvents.at(-1)?.id;
  return wasReplaced ? { ...stored, version: initial.version } : stored;
}

/** Returns the record that the input applies to, or an unsaved draft when its `id` is new. */
export async function findOrBuildDraft(
  { services, sync, getSession }: UserContext,
  transaction: Transaction,
  { id, fields, initialAssessment, saveCount = Infinity }: EditInput,
): Promise<LocalAssessment> {
  const [stored] = await findAssessments(transaction, [id]);
  if ((stored?.saveCount ?? 0) > saveCount) {
    throw new ActionError(
      'version_conflict',
      'This draft was changed on another screen. Check it, and try again.',
    );
  }
  if (stored) return initialAssessment ? restoreBaseVersion(stored, initialAssessment) : stored;
  if (sync.getStatus().licenseState === 'expired') {
    throw new ActionError('license_expired', 'New assessments need an active license.');
  }
  return createLocalDraft(id, fields, getSession().user, getTimestamp(services.clock));
}
