/**
 * The one query behind the overview, the list counts and the report. It is one statement, so its
 * figures agree with each other during writes. `sumRecordGroups` reduces its rows.
 */
import {
  getPerilInsuranceField,
  SBA_LOSS_PERCENT,
  type GroupAttributes,
  type GroupMeasures,
  type Incident,
  type RecordGroup,
} from '@aftermark/domain';
import {
  DAMAGE_PERCENT,
  FLAG_CONDITIONS,
  IS_REVIEWABLE,
  OUTSTANDING_PHOTOS,
  RELATIONS,
} from '../assessments/assessmentFilterSql';
import { toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { IS_WITHOUT_POWER } from './followUpQueries';
import { QUALIFIED_NAME } from '../municipalities/municipalityQueries';

const IS_PROPERTY = 'property_id IS NOT DISTINCT FROM id';

/** Each property of the incident `$1`, and each of its visits that is not a property's primary. */
const INCIDENT_SOURCES = [
  `${RELATIONS.properties},
     LATERAL (SELECT count(*) AS outstanding_photo_count FROM ${OUTSTANDING_PHOTOS}) AS photo_counts
   WHERE incident_id = $1`,
  `${RELATIONS.visits}, (SELECT 0 AS outstanding_photo_count) AS photo_counts
   WHERE incident_id = $1 AND status <> 'draft' AND NOT is_counted AND NOT (${IS_PROPERTY})`,
];

function countWhere(...conditions: string[]): string {
  return `count(*) FILTER (WHERE ${conditions.join(' AND ')})`;
}

function sumUnitsWhere(condition: string): string {
  return `coalesce(sum(coalesce(dwelling_unit_count, 1)) FILTER (WHERE ${condition}), 0)`;
}

const MEASURE_EXPRESSIONS: Record<keyof GroupMeasures, string> = {
  recordCount: 'count(*)',
  dwellingUnitCount: sumUnitsWhere('true'),
  displacedUnitCount: sumUnitsWhere('occupants_displaced'),
  displacementAnswerCount: sumUnitsWhere('occupants_displaced IS NOT NULL'),
  estimatedLoss: 'coalesce(sum(estimated_loss), 0)',
  noValueCount: countWhere(FLAG_CONDITIONS.no_value),
  addressToVerifyCount: countWhere(FLAG_CONDITIONS.address_to_verify),
  outstandingPhotoCount: 'sum(outstanding_photo_count)',
  outstandingPhotoRecordCount: countWhere('outstanding_photo_count > 0'),
  reviewableCount: countWhere(IS_REVIEWABLE),
  excludedCount: countWhere(FLAG_CONDITIONS.excluded),
  likelyDuplicateCount: countWhere(FLAG_CONDITIONS.likely_duplicate),
  undecidedPropertyCount: countWhere('needs_decision', IS_PROPERTY),
  specialNeedsCount: countWhere(FLAG_CONDITIONS.special_needs, IS_PROPERTY),
  specialNeedsWithoutPowerCount: countWhere(
    FLAG_CONDITIONS.special_needs,
    IS_WITHOUT_POWER,
    IS_PROPERTY,
  ),
  environmentalIssueCount: countWhere(FLAG_CONDITIONS.environmental_issue, IS_PROPERTY),
  south: 'min(lat)',
  west: 'min(lng)',
  north: 'max(lat)',
  east: 'max(lng)',
};

export function getInsuranceColumn({ hazardType }: Incident): string {
  return toColumnName(getPerilInsuranceField(hazardType));
}

function getAttributeExpressions(
  incident: Incident,
): Record<Exclude<keyof GroupAttributes, 'municipalityName'>, string> {
  return {
    municipalityId: 'municipality_id',
    structureType: 'structure_type',
    designation: 'designation',
    dwellingType: 'dwelling_type',
    ownerOccupied: 'owner_occupied',
    primaryResidence: 'primary_residence',
    publicAssistanceCategory: 'public_assistance_category',
    status: 'status',
    insurance: getInsuranceColumn(incident),
    hasSbaLoss: `${DAMAGE_PERCENT} >= ${SBA_LOSS_PERCENT}`,
    isCounted: 'is_counted',
  };
}

// The planner expects a group for each row, and so sorts the rows. `xid` has no sort order, so this
// constant key makes it hash them, which takes a third less time at 20,000 and 200,000 records.
const HASH_ONLY_KEY = `'0'::xid`;

function selectGroups(
  source: string,
  attributes: Record<string, string>,
  measures: Record<string, string>,
): string {
  const columns = Object.entries({ ...attributes, ...measures }).map(
    ([name, expression]) => `${expression} AS "${name}"`,
  );
  const keys = [...Object.values(attributes), HASH_ONLY_KEY];
  return `SELECT ${columns.join()} FROM ${source} GROUP BY ${keys.join()}`;
}

/** Selects the `RecordGroup` rows of `incident`, whose id is `$1`. */
export function buildGroupSelect(incident: Incident): string {
  const selects = INCIDENT_SOURCES.map(source =>
    selectGroups(source, getAttributeExpressions(incident), MEASURE_EXPRESSIONS),
  );
  return `SELECT groups.*, ${QUALIFIED_NAME} AS "municipalityName"
    FROM (${selects.join(' UNION ALL ')}) AS groups
    JOIN municipalities ON municipalities.id = groups."municipalityId"`;
}

/** Selects the `HeadlineGroup` rows of `source`, which is one of `RELATIONS` with a WHERE clause. */
export function buildHeadlineSelect(incident: Incident, source: string): string {
  const { designation, isCounted } = getAttributeExpressions(incident);
  const { recordCount, estimatedLoss, noValueCount } = MEASURE_EXPRESSIONS;
  return selectGroups(
    source,
    { designation, isCounted },
    { recordCount, estimatedLoss, noValueCount },
  );
}

export async function listRecordGroups(
  database: Queryable,
  incident: Incident,
): Promise<RecordGroup[]> {
  return (await database.query<RecordGroup>(buildGroupSelect(incident), [incident.id])).rows;
}
