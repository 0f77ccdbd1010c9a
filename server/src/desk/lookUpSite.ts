import { randomUUID } from 'node:crypto';
import {
  createEmptyFields,
  createMatchProfile,
  createPointLinker,
  createPointProfile,
  findIntendedAddress,
  findMatches,
  FORM_MATCH_LIMIT,
  normalizeAddress,
  type SiteLookup,
  type SiteQuery,
} from '@aftermark/domain';
import { findAssessments } from '../assessments/assessmentQueries';
import type { Queryable } from '../database/pool';
import type { Candidate } from '../duplicates/candidate';
import { findCandidates } from '../duplicates/candidateQueries';
import { listPointsWithNumber } from './deskQueries';

/** A record at the address of `query` that arrives after every stored one. */
function createSubject(query: SiteQuery): Candidate {
  return createMatchProfile({
    ...createEmptyFields(query.incidentId),
    ...query,
    id: randomUUID(),
    arrivalOrder: Number.MAX_SAFE_INTEGER,
    status: 'submitted',
    createdAt: new Date().toISOString(),
    visitedAt: null,
    exclusionReason: null,
    supersedesId: null,
    duplicateOfId: null,
  });
}

async function listMatchingRecords(
  database: Queryable,
  subject: Candidate,
): Promise<SiteLookup['records']> {
  const rows = await findCandidates(database, {
    incidentId: subject.record.incidentId,
    subjects: [subject],
    possibleMatchLimit: FORM_MATCH_LIMIT,
    additionalIds: [],
    linkedIds: [],
  });
  const candidates = rows.filter(row => !row.supersededById).map(createMatchProfile);
  const matchIds = findMatches(subject, candidates).map(match => match.record.id);
  const recordsById = await findAssessments(database, matchIds.slice(0, FORM_MATCH_LIMIT));
  return (
    [...recordsById.values()]
      // A record may have been withdrawn between the two queries.
      .filter(({ assessment }) => assessment.status !== 'draft')
      .sort((left, right) => right.arrivalOrder - left.arrivalOrder)
      .map(({ assessment, linkedPointId }) => ({ ...assessment, linkedPointId }))
  );
}

/** `query.incidentId` must belong to `organizationId`. */
export async function lookUpSite(
  database: Queryable,
  organizationId: string,
  query: SiteQuery,
): Promise<SiteLookup> {
  const subject = createSubject(query);
  const [points, records] = await Promise.all([
    listPointsWithNumber(database, organizationId, subject),
    listMatchingRecords(database, subject),
  ]);
  // A large county has thousands of points with one number, and the form needs those of two streets.
  const profiles = points.map(createPointProfile);
  const intendedStreet = findIntendedAddress(subject, profiles)?.street ?? null;
  const streetKeys = [subject.streetKey, normalizeAddress(intendedStreet).streetKey];
  return {
    linkedPointId: createPointLinker(profiles)(subject),
    points: points.filter((_point, index) => streetKeys.includes(profiles[index]!.streetKey)),
    records,
  };
}
