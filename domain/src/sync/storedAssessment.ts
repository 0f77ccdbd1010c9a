import type { Assessment, ErrorResponse, StatusEvent } from '../assessments/assessmentSchemas';
import { getVisibility } from '../assessments/statusRules';
import type { ErrorCode } from '../errors';
import type { FieldErrors } from '../primitives';
import type { User } from '../users/userSchemas';

/** A record with the server's state for replay and conflict detection. */
export interface StoredAssessment {
  assessment: Assessment;
  /** A deleted record is kept as a draft without its fields. */
  isDeleted: boolean;
  /** The mutations that have been applied or superseded, oldest first. */
  mutationIds: string[];
  /** The mutation that produced `assessment.version`; `null` after a review or a deletion. */
  versionMutationId: string | null;
  /** The change sequence that saving the record gave to it and to no other record. */
  exclusiveSequence?: number;
}

export type Actor = Pick<User, 'id' | 'orgId' | 'role' | 'displayName'>;

export interface ChangeContext {
  actor: Actor;
  /** The server's time, in ISO 8601. */
  now: string;
  createId(): string;
}

export interface Refusal {
  outcome: 'refused';
  response: ErrorResponse;
}

export type ChangeDecision =
  Refusal | { outcome: 'changed' | 'unchanged'; record: StoredAssessment };

export type Transition = Pick<StatusEvent, 'id' | 'fromStatus' | 'toStatus' | 'at'>;

export function createRefusal(
  code: ErrorCode,
  message: string,
  fieldErrors?: FieldErrors,
): Refusal {
  return { outcome: 'refused', response: { error: { code, message, fieldErrors } } };
}

export function refuseField(
  fieldPath: string,
  message: string,
  code: ErrorCode = 'validation_failed',
): Refusal {
  return createRefusal(code, message, { [fieldPath]: message });
}

export function createConflict(message: string, currentAssessment: Assessment): Refusal {
  return {
    outcome: 'refused',
    response: { error: { code: 'version_conflict', message }, currentAssessment },
  };
}

export const ASSESSMENT_NOT_FOUND = createRefusal(
  'not_found',
  'This assessment does not exist, or has been withdrawn.',
);

export function createStatusEvent(
  assessmentId: string,
  { id, fromStatus, toStatus, at }: Transition,
  user: Pick<User, 'id' | 'displayName'>,
  comment: string | null = null,
): StatusEvent {
  return {
    id,
    assessmentId,
    fromStatus,
    toStatus,
    at,
    userId: user.id,
    userName: user.displayName,
    comment,
  };
}

/** Refuses unless `actor` may read every field of the record. */
export function decideRead(stored: StoredAssessment | undefined, actor: Actor): ChangeDecision {
  if (!stored || stored.isDeleted || stored.assessment.orgId !== actor.orgId) {
    return ASSESSMENT_NOT_FOUND;
  }
  switch (getVisibility(stored.assessment, actor)) {
    case 'none':
      return ASSESSMENT_NOT_FOUND;
    case 'summary':
      return createRefusal('forbidden', 'This assessment belongs to another assessor.');
    case 'full':
      return { outcome: 'unchanged', record: stored };
  }
}
