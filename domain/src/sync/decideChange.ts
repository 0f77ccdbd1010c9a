import { createEmptyFields } from '../assessments/assessmentFields';
import type { Review } from '../assessments/assessmentRoutes';
import type { Assessment } from '../assessments/assessmentSchemas';
import { REVIEW_RULES } from '../assessments/statusRules';
import type { ExclusionReason } from '../enumValues';
import {
  createConflict,
  createRefusal,
  createStatusEvent,
  decideRead,
  type ChangeContext,
  type ChangeDecision,
  type StoredAssessment,
} from './storedAssessment';

function describeLastChange({ statusEvents }: Assessment): string {
  const event = statusEvents.at(-1);
  if (event?.toStatus === 'approved' || event?.toStatus === 'returned') {
    return `${event.userName} has already ${event.toStatus} this assessment.`;
  }
  return 'The assessor has changed this assessment. Look at it again before you decide.';
}

export function decideReview(
  { action, comment, version }: Review,
  stored: StoredAssessment | undefined,
  { actor, now, createId }: ChangeContext,
): ChangeDecision {
  const access = decideRead(stored, actor);
  if (access.outcome === 'refused') return access;
  const current = access.record.assessment;
  const { role, fromStatus, toStatus } = REVIEW_RULES[action];
  if (actor.role !== role) {
    const roleName = role === 'admin' ? 'an administrator' : 'a reviewer';
    return createRefusal('forbidden', `Only ${roleName} can ${action} an assessment.`);
  }
  if (version !== current.version) return createConflict(describeLastChange(current), current);
  if (current.status !== fromStatus) {
    const message = `You can ${action} an assessment only while it is ${fromStatus}.`;
    return createRefusal('validation_failed', message, { action: message });
  }
  const transition = { id: createId(), fromStatus, toStatus, at: now };
  const event = createStatusEvent(current.id, transition, actor, comment);
  const assessment: Assessment = {
    ...current,
    status: toStatus,
    version: current.version + 1,
    reviewerId: actor.id,
    reviewComment: comment,
    updatedAt: now,
    statusEvents: [...current.statusEvents, event],
  };
  return { outcome: 'changed', record: { ...access.record, assessment, versionMutationId: null } };
}

/** An exclusion leaves the version alone, so that it never conflicts with an assessor's edit. */
export function decideExclusion(
  exclusionReason: ExclusionReason | null,
  stored: StoredAssessment | undefined,
  { actor }: ChangeContext,
): ChangeDecision {
  const access = decideRead(stored, actor);
  if (access.outcome === 'refused') return access;
  const assessment = { ...access.record.assessment, exclusionReason };
  return { outcome: 'changed', record: { ...access.record, assessment } };
}

export function decideDeletion(
  stored: StoredAssessment | undefined,
  { actor, now }: ChangeContext,
): ChangeDecision {
  if (stored?.isDeleted && stored.assessment.assessorId === actor.id) {
    return { outcome: 'unchanged', record: stored };
  }
  const access = decideRead(stored, actor);
  if (access.outcome === 'refused') return access;
  const current = access.record.assessment;
  if (current.assessorId !== actor.id) {
    return createRefusal('forbidden', 'Only the assessor who created an assessment can delete it.');
  }
  if (current.status !== 'draft') {
    return createRefusal('validation_failed', 'Only a draft can be deleted.');
  }
  const assessment: Assessment = {
    ...current,
    ...createEmptyFields(current.incidentId),
    version: current.version + 1,
    updatedAt: now,
    photos: [],
  };
  return {
    outcome: 'changed',
    record: { ...access.record, assessment, isDeleted: true, versionMutationId: null },
  };
}
