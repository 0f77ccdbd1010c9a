import {
  createMatchProfile,
  type Assessment,
  type GroupRecord,
  type MatchProfile,
} from '@aftermark/domain';

/** What the duplicate check stores with a record. */
export interface DuplicateFlags extends Pick<
  Assessment,
  'duplicateOfId' | 'duplicateLevel' | 'duplicateReason' | 'duplicateResolution' | 'isCounted'
> {
  isLikelyDuplicate: boolean;
  duplicateGroupId: string | null;
}

/** The part of a record that the duplicate check reads. */
export interface CandidateRecord extends GroupRecord {
  incidentId: string;
  arrivalOrder: number;
  duplicateOfId: string | null;
}

export type Candidate = MatchProfile<CandidateRecord>;

export function getApprovalTime({ status, statusEvents }: Assessment): string | null {
  return status === 'approved' ? statusEvents.at(-1)!.at : null;
}

function parseTimeMs(timestamp: string | null): number | null {
  return timestamp === null ? null : Date.parse(timestamp);
}

/** At most the receipt time, so that a phone whose clock is ahead does not override later visits. */
function getSubmissionTimeMs({ submittedAt, receivedAt }: Assessment): number {
  return Math.min(Date.parse(submittedAt ?? receivedAt), Date.parse(receivedAt));
}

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
    submittedAtMs: getSubmissionTimeMs(assessment),
    approvedAtMs: parseTimeMs(getApprovalTime(assessment)),
    duplicateOfId: assessment.duplicateOfId,
  });
}
