import {
  createMatchProfile,
  UNGROUPED_OUTCOME,
  type Assessment,
  type DuplicateOutcome,
  type GroupRecord,
  type MatchProfile,
} from '@aftermark/domain';
import { updateAssessmentColumns } from '../assessments/assessmentQueries';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { IS_OWN_PHOTO } from '../photos/photoSql';

/** The part of a record that the duplicate check reads. */
export interface CandidateRecord extends GroupRecord {
  incidentId: string;
  arrivalOrder: number;
  duplicateOfId: string | null;
}

export type Candidate = MatchProfile<CandidateRecord>;
export type CandidateRow = CandidateRecord & DuplicateOutcome;

const OUTCOME_NAMES = Object.keys(UNGROUPED_OUTCOME) as (keyof DuplicateOutcome)[];

/** A select list on the table `assessments` whose rows are `CandidateRow` objects. */
export const CANDIDATE_COLUMNS = `${selectProperties('assessments', [
  ...OUTCOME_NAMES,
  ...['id', 'incidentId', 'arrivalOrder', 'status', 'exclusionReason', 'visitedAt', 'createdAt'],
  ...['municipalityId', 'street', 'unit', 'addressPointId', 'lat', 'lng', 'locationSource'],
  ...['structureType', 'dwellingType', 'designation', 'linkedPointId'],
  ...['confirmedSeparateIds', 'confirmedSameId', 'supersedesId'],
])},
  to_json(ARRAY(SELECT sha256 FROM photos WHERE assessment_id = assessments.id AND ${IS_OWN_PHOTO})) AS "photoHashes"`;

export function createCandidate(assessment: Assessment, arrivalOrder: number): Candidate {
  return createMatchProfile({
    id: assessment.id,
    incidentId: assessment.incidentId,
    arrivalOrder,
    municipalityId: assessment.municipalityId,
    street: assessment.street,
    unit: assessment.unit,
    lat: assessment.lat,
    lng: assessment.lng,
    locationSource: assessment.locationSource,
    addressPointId: assessment.addressPointId,
    structureType: assessment.structureType,
    dwellingType: assessment.dwellingType,
    confirmedSeparateIds: assessment.confirmedSeparateIds,
    photoHashes: assessment.photos.map(photo => photo.sha256),
    status: assessment.status,
    exclusionReason: assessment.exclusionReason,
    designation: assessment.designation,
    visitedAt: assessment.visitedAt,
    createdAt: assessment.createdAt,
    confirmedSameId: assessment.confirmedSameId,
    supersedesId: assessment.supersedesId,
    duplicateOfId: assessment.duplicateOfId,
  });
}

export function hasOutcome(row: CandidateRow, outcome: DuplicateOutcome): boolean {
  return OUTCOME_NAMES.every(name => row[name] === outcome[name]);
}

/** Advances the records' change sequence and leaves their version alone. */
export function updateOutcomes(
  transaction: Queryable,
  outcomesById: Iterable<readonly [string, DuplicateOutcome]>,
  changeSequence: number,
): Promise<void> {
  const changes = [...outcomesById].map(([id, outcome]) => ({ id, changeSequence, ...outcome }));
  return updateAssessmentColumns(transaction, changes, [...OUTCOME_NAMES, 'changeSequence']);
}
