import { getVisibility } from '../assessments/statusRules';
import { toTeamAssessment } from '../assessments/teamAssessment';
import type { Actor, StoredAssessment } from './storedAssessment';
import type { SyncPage } from './syncRoutes';

type RecordChanges = Pick<SyncPage, 'assessments' | 'teamAssessments' | 'deletedAssessmentIds'>;

/** Sorts changed records into the lists of a pull. To other users, a withdrawal is a deletion. */
export function partitionChanges(
  records: Pick<StoredAssessment, 'assessment' | 'isDeleted'>[],
  reader: Actor,
): RecordChanges {
  const changes: RecordChanges = { assessments: [], teamAssessments: [], deletedAssessmentIds: [] };
  for (const { assessment, isDeleted } of records) {
    const visibility = isDeleted ? 'none' : getVisibility(assessment, reader);
    if (visibility === 'full') changes.assessments.push(assessment);
    else if (visibility === 'summary') changes.teamAssessments.push(toTeamAssessment(assessment));
    else changes.deletedAssessmentIds.push(assessment.id);
  }
  return changes;
}
