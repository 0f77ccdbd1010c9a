// A correction is a copy, so it replaces every value of the visit's latest revision. It is therefore
// accepted only from a user who may read that revision and has seen its last submission.
import type { Assessment, AssessmentWrite } from '../assessments/assessmentSchemas';
import { getVisibility } from '../assessments/statusRules';
import { findLatestRevision, isPropertyVisit } from '../properties/selectPrimaryVisit';
import { findNewestAuthorEvent } from './recovery';
import {
  createRefusal,
  decideRead,
  refuseField,
  type Actor,
  type Refusal,
  type StoredAssessment,
} from './storedAssessment';

/** The properties with which a correction names `original` as its user saw it. */
export function getCorrectionBase(original: Pick<Assessment, 'id' | 'statusEvents'>): {
  supersedesId: string;
  baseSubmissionId?: string;
} {
  return { supersedesId: original.id, baseSubmissionId: findNewestAuthorEvent(original)?.id };
}

/** Refuses a new correction unless `actor` may replace `original`, the record that it names. */
export function checkCorrection(
  write: AssessmentWrite,
  current: Assessment | undefined,
  original: StoredAssessment | undefined,
  actor: Actor,
): Refusal | null {
  let incidentId = current?.supersedesId ? current.incidentId : write.incidentId;
  if (write.supersedesId !== null && !current?.submittedAt) {
    // Of the roles that write records, only the creator and an admin may read the original.
    const access = decideRead(original, actor);
    if (access.outcome === 'refused' && access.response.error.code === 'forbidden') {
      const message = 'Only an administrator can correct someone else’s assessment.';
      return refuseField('supersedesId', message, 'forbidden');
    }
    // A phone retries on `not_found`, because after a restore the original can still arrive.
    if (original?.assessment.orgId !== actor.orgId)
      return refuseField('supersedesId', 'The assessment to correct does not exist.', 'not_found');
    if (access.outcome === 'refused' || access.record.assessment.status === 'draft')
      return refuseField('supersedesId', 'The assessment to correct has been withdrawn.');
    incidentId = access.record.assessment.incidentId;
  }
  return write.incidentId === incidentId
    ? null
    : refuseField('incidentId', 'A correction stays in the incident of the original.');
}

/**
 * Refuses the submission of a new or withdrawn correction of `original` when the visit's latest
 * revision is neither `write.baseSubmissionId` nor older than the correction's last submission.
 */
export function checkCorrectionBase(
  { baseSubmissionId }: AssessmentWrite,
  { current, original }: { current: Assessment | undefined; original: Assessment },
  recordsById: ReadonlyMap<string, StoredAssessment>,
  actor: Actor,
): Refusal | null {
  if (baseSubmissionId === undefined) return null;
  const visits = [...recordsById.values()].map(record => record.assessment).filter(isPropertyVisit);
  const latestRevision = findLatestRevision(original, visits);
  if (findNewestAuthorEvent(latestRevision)?.id === baseSubmissionId) return null;
  if (current?.submittedAt && current.receivedAt >= latestRevision.receivedAt) return null;

  const change = latestRevision.id === original.id ? 'resubmitted' : 'already corrected';
  const message = `${latestRevision.assessorName} has ${change} the assessment that you are correcting.`;
  if (getVisibility(latestRevision, actor) !== 'full')
    return createRefusal(
      'version_conflict',
      `${message} Ask an administrator to add your changes.`,
    );
  // Its first submission has fixed the position of `current` among the revisions.
  if (current?.submittedAt && findLatestRevision(current, visits) !== current)
    return createRefusal(
      'version_conflict',
      `${message} Add a correction to their version instead.`,
    );
  return {
    outcome: 'refused',
    response: { error: { code: 'version_conflict', message }, latestRevision },
  };
}
