import type { ReportCheck, ReportFinding, ReportPreview } from '@aftermark/domain';
import { IS_REVIEWABLE } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';

const LISTED_FINDING_COUNT = 50;

// Each statement selects (counted_id, other_count, other_designations) for the incident $1.

const CONFLICTING_DUPLICATES = `
  SELECT property_id, count(*), array_agg(DISTINCT designation)
  FROM assessments
  WHERE incident_id = $1 AND needs_decision AND ${IS_REVIEWABLE}
    AND designation <> (SELECT designation FROM properties WHERE id = assessments.property_id)
  GROUP BY property_id`;

// An outbuilding is not a unit of its house, and a street without a house number is not a building.
const BUILDINGS_BESIDE_UNITS = `
  SELECT (min(id::text) FILTER (WHERE unit_key = ''))::uuid, count(*) FILTER (WHERE unit_key <> ''),
    array_agg(DISTINCT designation) FILTER (WHERE unit_key <> '')
  FROM properties
  WHERE incident_id = $1 AND is_counted
    AND dwelling_type IS DISTINCT FROM 'outbuilding' AND street_key ~ '^[A-Z]?[0-9]'
  GROUP BY street_key, municipality_id, structure_type
  HAVING bool_or(unit_key = '') AND bool_or(unit_key <> '')`;

async function runCheck(
  database: Queryable,
  statement: string,
  incidentId: string,
): Promise<ReportCheck> {
  const { rows } = await database.query<ReportFinding & { findingCount: number }>(
    `SELECT id AS "assessmentId", street, unit, municipality_id AS "municipalityId", designation,
       other_count AS "otherRecordCount", other_designations AS "otherDesignations",
       count(*) OVER () AS "findingCount"
     FROM (${statement}) AS findings (counted_id, other_count, other_designations)
     JOIN assessments ON assessments.id = findings.counted_id
     ORDER BY address_sort_key, arrival_order LIMIT ${LISTED_FINDING_COUNT}`,
    [incidentId],
  );
  return {
    findingCount: rows[0]?.findingCount ?? 0,
    findings: rows.map(({ findingCount, ...finding }) => finding),
  };
}

/** The cases in which the counting rule may give a wrong total. They do not block a report. */
export async function runReportChecks(
  database: Queryable,
  incidentId: string,
): Promise<ReportPreview['checks']> {
  return {
    conflictingDuplicates: await runCheck(database, CONFLICTING_DUPLICATES, incidentId),
    buildingsBesideUnits: await runCheck(database, BUILDINGS_BESIDE_UNITS, incidentId),
  };
}
