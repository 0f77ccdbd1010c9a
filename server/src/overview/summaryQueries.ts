import type { AssessmentFlag, Incident, IncidentSummary } from '@aftermark/domain';
import { FLAG_CONDITIONS } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';
import { countFollowUpEntries } from './followUpQueries';
import { sumRecordGroups, type RecordGroup } from './sumRecordGroups';

const IS_COUNTED_IN_INCIDENT = 'assessments.incident_id = $1 AND assessments.is_counted';

type QualityCounts = Pick<
  IncidentSummary,
  'addressToVerifyCount' | 'outstandingPhotoCount' | 'outstandingPhotoAssessmentCount'
>;

/** One statement supplies every total, so that the totals agree with each other during writes. */
async function listRecordGroups(database: Queryable, incidentId: string): Promise<RecordGroup[]> {
  const { rows } = await database.query<RecordGroup>(
    `SELECT groups.*, municipalities.name AS "municipalityName"
     FROM (
       SELECT municipality_id AS "municipalityId", designation, structure_type AS "structureType",
         status, is_counted AS "isCounted", count(*) AS "recordCount",
         coalesce(sum(estimated_loss), 0) AS "estimatedLoss",
         count(*) FILTER (WHERE ${FLAG_CONDITIONS.no_value}) AS "noValueCount",
         count(*) FILTER (WHERE ${FLAG_CONDITIONS.likely_duplicate}) AS "likelyDuplicateCount",
         count(*) FILTER (WHERE ${FLAG_CONDITIONS.excluded}) AS "excludedCount",
         min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
       FROM assessments WHERE incident_id = $1 AND status <> 'draft'
       GROUP BY municipality_id, designation, structure_type, status, is_counted
     ) AS groups JOIN municipalities ON municipalities.id = groups."municipalityId"`,
    [incidentId],
  );
  return rows;
}

function selectFlagCount(flag: AssessmentFlag): string {
  return `(SELECT count(*) FROM assessments WHERE ${IS_COUNTED_IN_INCIDENT} AND ${FLAG_CONDITIONS[flag]})`;
}

/** PostgreSQL can run each of these counts in parallel workers, which it cannot do for `count(DISTINCT)`. */
async function countQualityIssues(database: Queryable, incidentId: string): Promise<QualityCounts> {
  const { rows } = await database.query<QualityCounts>(
    `SELECT ${selectFlagCount('address_to_verify')} AS "addressToVerifyCount",
       ${selectFlagCount('photos_outstanding')} AS "outstandingPhotoAssessmentCount",
       (SELECT count(*) FROM photos JOIN assessments ON assessments.id = photos.assessment_id
        WHERE ${IS_COUNTED_IN_INCIDENT} AND photos.remote_key IS NULL) AS "outstandingPhotoCount"`,
    [incidentId],
  );
  return rows[0]!;
}

/** The receipt time replaces a submission time that shows the phone's clock to be wrong. */
async function listHourlyCounts(
  database: Queryable,
  { id, startDate }: Incident,
): Promise<IncidentSummary['hourlyCounts']> {
  const { rows } = await database.query<IncidentSummary['hourlyCounts'][number]>(
    `SELECT date_bin('1 hour',
         CASE WHEN submitted_at BETWEEN $2 AND received_at THEN submitted_at ELSE received_at END,
         'epoch') AS hour,
       count(*)
     FROM assessments WHERE ${IS_COUNTED_IN_INCIDENT} GROUP BY hour ORDER BY hour`,
    [id, startDate],
  );
  return rows;
}

export async function getIncidentSummary(
  database: Queryable,
  incident: Incident,
): Promise<IncidentSummary> {
  const [groups, qualityCounts, hourlyCounts, specialNeeds, environmentalIssues] =
    await Promise.all([
      listRecordGroups(database, incident.id),
      countQualityIssues(database, incident.id),
      listHourlyCounts(database, incident),
      countFollowUpEntries(database, incident.id, 'special_needs'),
      countFollowUpEntries(database, incident.id, 'environmental_issue'),
    ]);
  return {
    ...sumRecordGroups(groups),
    ...qualityCounts,
    hourlyCounts,
    specialNeedsCount: specialNeeds.total,
    specialNeedsWithoutPowerCount: specialNeeds.withoutPowerCount,
    environmentalIssueCount: environmentalIssues.total,
  };
}
