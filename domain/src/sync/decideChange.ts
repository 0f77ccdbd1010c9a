import { createEmptyFields } from '../assessments/assessmentFields';
import type { Exclusion, Review } from '../assessments/assessmentRoutes';
import type { Assessment } from '../assessments/assessmentSchemas';
import { isReviewApplied, isSelfReview, REVIEW_RULES } from '../assessments/statusRules';
import type { ExclusionReason } from '../enumValues';
import { LIMITS } from '../limits';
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
  { action, comment, version, requiresDecision }: Review,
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
  if (isSelfReview(current, actor, action)) {
    return createRefusal('forbidden', `Another reviewer must ${action} your own assessment.`);
  }
  if (isReviewApplied(current, { action, version, comment }, actor.id)) return access;
  if (version !== current.version) return createConflict(describeLastChange(current), current);
  if (current.status !== fromStatus) {
    const message = `You can ${action} an assessment only while it is ${fromStatus}.`;
    return createRefusal('validation_failed', message, { action: message });
  }
  if (action === 'approve' && requiresDecision && current.needsDecision) {
    const message = 'This property has another visit. Decide on its visits before you approve.';
    return createConflict(message, current);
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

export function buildExclusion(
  { version, exclusionEvents }: Pick<Assessment, 'version' | 'exclusionEvents'>,
  reason: ExclusionReason | null,
): Exclusion {
  return { reason, version, lastEventId: exclusionEvents.at(-1)?.id ?? null };
}

/** An exclusion leaves the version alone, so that it never conflicts with an assessor's edit. */
export function decideExclusion(
  { reason: exclusionReason, version, lastEventId }: Exclusion,
  stored: StoredAssessment | undefined,
  { actor, now, createId }: ChangeContext,
): ChangeDecision {
  const access = decideRead(stored, actor);
  if (access.outcome === 'refused') return access;
  const current = access.record.assessment;
  if (current.exclusionReason === exclusionReason) return access;
  const lastEvent = current.exclusionEvents.at(-1);
  if (lastEvent && lastEventId !== undefined && lastEventId !== lastEvent.id) {
    const change = lastEvent.reason ? 'excluded this assessment' : 'included this assessment again';
    return createConflict(`${lastEvent.userName} has already ${change}.`, current);
  }
  if (version !== undefined && version !== current.version)
    return createConflict(describeLastChange(current), current);
  const { id: userId, displayName: userName } = actor;
  const event = { id: createId(), reason: exclusionReason, userId, userName, at: now };
  const exclusionEvents = [...current.exclusionEvents, event].slice(
    -LIMITS.statusEventsPerAssessment,
  );
  const assessment = { ...current, exclusionReason, exclusionEvents };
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
