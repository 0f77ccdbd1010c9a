import { canEditAssessment, type AssessmentFields } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  findAssessment,
  findAssessments,
  saveAssessments,
} from '../repositories/assessmentRepository';
import {
  changeStatus,
  createLocalDraft,
  queueAssessment,
  reviseAssessment,
} from '../sync/revisions';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import { getAssessmentPermissions } from '../utils/assessmentPermissions';
import { getTimestamp } from '../utils/getTimestamp';
import type { UserContext } from './UserContext';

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
  if (assessment.isDeleted || !canEditAssessment(assessment, context.getSession().user)) {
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

/** Returns the stored record, or an unsaved draft when `id` is new. */
export async function findOrBuildDraft(
  { services, sync, getSession }: UserContext,
  transaction: Transaction,
  id: string,
  fields: AssessmentFields,
): Promise<LocalAssessment> {
  const [assessment] = await findAssessments(transaction, [id]);
  if (assessment) return assessment;
  if (sync.getStatus().licenseState === 'expired') {
    throw new ActionError('license_expired', 'New assessments need an active license.');
  }
  return createLocalDraft(id, fields, getSession().user, getTimestamp(services.clock));
}

export async function createDraft(
  context: UserContext,
  transaction: Transaction,
  id: string,
  fields: AssessmentFields,
): Promise<void> {
  await saveAssessments(transaction, [await findOrBuildDraft(context, transaction, id, fields)]);
}

/** Starts a revision for a change of the record's photos, so that no pull overwrites it. */
export async function markAssessmentEdited(
  context: UserContext,
  transaction: Transaction,
  id: string,
): Promise<void> {
  const assessment = requireEditable(context, await requireAssessment(transaction, id));
  await saveAssessments(transaction, [
    reviseAssessment(assessment, {}, getTimestamp(context.services.clock)),
  ]);
}

/** Withdraws and submits in one revision, for a change of a Submitted record's photos. */
export async function resubmitAssessment(
  context: UserContext,
  transaction: Transaction,
  id: string,
): Promise<void> {
  const assessment = requireWithdrawable(context, await requireAssessment(transaction, id));
  const withdrawn = changeStatus(context, assessment, 'draft');
  await saveAssessments(transaction, [
    queueAssessment(changeStatus(context, withdrawn, 'submitted')),
  ]);
}
