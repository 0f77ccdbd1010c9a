import {
  listFilterDesignations,
  METERS_PER_DEGREE,
  OVERSIGHT_ROLES,
  parseSearchTerms,
  SAME_ADDRESS_RADIUS_M,
  selectsVisits,
  type AssessmentFilters,
  type AssessmentFlag,
  type SearchTerm,
  type User,
} from '@aftermark/domain';
import { loadMunicipalityIdsByName } from '../addresses/municipalityNameQueries';
import type { Queryable } from '../database/pool';
import { IS_OWN_PHOTO, PROPERTY_SCOPE } from '../photos/photoSql';

/** Both have the same columns and the alias `assessments`, so that one query serves either. */
export const RELATIONS = {
  visits: `(SELECT *, ARRAY[id] AS visit_ids, '[]'::json AS other_contacts FROM assessments) AS assessments`,
  properties: 'properties AS assessments',
};
export type RelationName = keyof typeof RELATIONS;

export const RECORD_PHOTOS = `photos WHERE ${PROPERTY_SCOPE.condition}`;
/** Without attachments, which change no figure of a report. */
export const OUTSTANDING_PHOTOS = `${RECORD_PHOTOS} AND ${IS_OWN_PHOTO} AND photos.remote_key IS NULL`;

export const IS_REVIEWABLE =
  'assessments.exclusion_reason IS NULL AND assessments.superseded_by_id IS NULL';

// With NOT EXISTS, PostgreSQL hashes every point of every organization, which is most of the time
// of a small incident's summary.
export const IS_ADDRESS_UNMATCHED = `assessments.address_point_id IS NULL
  AND assessments.org_id IN (SELECT org_id FROM address_sets WHERE point_count > 0)
  AND (
    SELECT true FROM address_points
    WHERE address_points.org_id = assessments.org_id
      AND address_points.street_key = assessments.street_key LIMIT 1) IS NULL`;

/** SQL conditions on one of `RELATIONS`. */
export const FLAG_CONDITIONS: Record<AssessmentFlag, string> = {
  likely_duplicate: 'assessments.is_likely_duplicate',
  excluded: 'assessments.exclusion_reason IS NOT NULL',
  special_needs: 'assessments.special_needs',
  environmental_issue: `assessments.environmental_issues <> '{}'`,
  photos_outstanding: `EXISTS (SELECT FROM ${OUTSTANDING_PHOTOS})`,
  address_to_verify: `((${IS_ADDRESS_UNMATCHED})
    OR (assessments.address_status = 'to_verify' AND assessments.location_source = 'municipality_center'))`,
  no_value: 'assessments.estimated_loss IS NULL',
  photo_needed: `assessments.designation IN ('major', 'destroyed')
    AND NOT EXISTS (SELECT FROM ${RECORD_PHOTOS} AND photos.remote_key IS NOT NULL)`,
};

export type Filters = AssessmentFilters & { incidentId?: string };

/** A blank percent is 100 when Destroyed, else the loss as a percent of the structure's value. */
export const DAMAGE_PERCENT = `coalesce(assessments.damage_percent,
  CASE assessments.designation WHEN 'destroyed' THEN 100 END,
  100 * assessments.estimated_loss / nullif(assessments.structure_value, 0))`;

type EqualityFilterName = Exclude<
  keyof Filters,
  'flag' | 'search' | 'reviewable' | 'areaId' | 'designations' | 'minDamagePercent'
>;

const EQUALITY_COLUMNS: Record<EqualityFilterName, string> = {
  incidentId: 'incident_id',
  status: 'status',
  municipalityId: 'municipality_id',
  assessorId: 'assessor_id',
  designation: 'designation',
  structureType: 'structure_type',
  counted: 'is_counted',
};

/** Appends `value` to a query's `values` and returns its placeholder. */
export function addParameter(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

function buildTermCondition(term: SearchTerm, organizationId: string, values: unknown[]): string {
  const patterns = term.substrings.map(substring => `%${substring}%`);
  const isMatch = `search_text LIKE ANY (${addParameter(values, patterns)})`;
  if (!term.matchesMunicipality) return `assessments.${isMatch}`;
  return `assessments.${isMatch} OR assessments.municipality_id = ANY (ARRAY(
    SELECT id FROM municipalities
    WHERE org_id = ${addParameter(values, organizationId)} AND municipalities.${isMatch}))`;
}

export const IS_WHOLE_BUILDING = `assessments.dwelling_type = 'multi_family' AND assessments.unit_key = ''`;

/**
 * `listBuildingPoints` in SQL: whether the row `points` has the record's street address, with any
 * unit. `municipalityIds` is the placeholder of a `loadMunicipalityIdsByName` result.
 */
export function buildSameBuildingCondition(municipalityIds: string): string {
  return `points.org_id = assessments.org_id AND points.street_key = assessments.street_key
    AND points.has_house_number
    AND (${municipalityIds}::jsonb ->> points.municipality_name = assessments.municipality_id::text
      OR assessments.location_source <> 'municipality_center' AND ${SAME_ADDRESS_RADIUS_M / METERS_PER_DEGREE} >=
        sqrt((points.lat - assessments.lat) ^ 2 + ((points.lng - assessments.lng) * cosd(assessments.lat)) ^ 2))`;
}

/** The records that coverage places in the area, and the unlisted units of its buildings. */
function buildAreaCondition(areaId: string, municipalityIds: object, values: unknown[]): string {
  const area = addParameter(values, areaId);
  return `assessments.incident_id = (SELECT incident_id FROM survey_areas WHERE id = ${area})
    AND CASE
      WHEN assessments.linked_point_id IN (SELECT address_point_id FROM area_points WHERE area_id = ${area})
        THEN true
      WHEN assessments.linked_point_id IS NULL OR ${IS_WHOLE_BUILDING} THEN ${area} IN (
        SELECT (SELECT area_id FROM area_points
                WHERE incident_id = assessments.incident_id AND address_point_id = points.id)
        FROM address_points AS points
        WHERE ${buildSameBuildingCondition(addParameter(values, municipalityIds))})
    END`;
}

/** An assessor reads only visits, because a property holds the private fields of teammates' visits. */
export function selectRelation(
  { role }: Pick<User, 'role'>,
  filters: AssessmentFilters,
): RelationName {
  return OVERSIGHT_ROLES.includes(role) && !selectsVisits(filters) ? 'properties' : 'visits';
}

/**
 * Returns the condition that selects the records that `reader` may read in full and that match
 * `filters`. Its parameters are appended to `values`. Drafts are in no total, so a reviewer or admin
 * gets their own only with `status=draft`.
 */
export async function buildFilterCondition(
  database: Queryable,
  relationName: RelationName,
  reader: Pick<User, 'id' | 'orgId' | 'role'>,
  filters: Filters,
  values: unknown[],
): Promise<string> {
  const isOrganizationWide = OVERSIGHT_ROLES.includes(reader.role) && filters.status !== 'draft';
  const conditions = [
    `assessments.org_id = ${addParameter(values, reader.orgId)}`,
    isOrganizationWide
      ? `assessments.status <> 'draft'`
      : `assessments.assessor_id = ${addParameter(values, reader.id)} AND NOT assessments.is_deleted`,
  ];
  for (const [name, column] of Object.entries(EQUALITY_COLUMNS)) {
    const value = filters[name as keyof Filters];
    if (value !== undefined)
      conditions.push(`assessments.${column} = ${addParameter(values, value)}`);
  }
  if (filters.designations)
    conditions.push(
      `assessments.designation = ANY (${addParameter(values, listFilterDesignations(filters))})`,
    );
  if (filters.minDamagePercent)
    conditions.push(`${DAMAGE_PERCENT} >= ${addParameter(values, filters.minDamagePercent)}`);
  if (filters.areaId) {
    const municipalityIds = await loadMunicipalityIdsByName(database, reader.orgId);
    conditions.push(buildAreaCondition(filters.areaId, municipalityIds, values));
  }
  if (filters.reviewable !== undefined)
    conditions.push(`(${IS_REVIEWABLE}) = ${addParameter(values, filters.reviewable)}`);
  if (filters.flag === 'likely_duplicate' && relationName === 'properties')
    conditions.push('assessments.needs_decision');
  else if (filters.flag) conditions.push(FLAG_CONDITIONS[filters.flag]);
  for (const term of parseSearchTerms(filters.search ?? ''))
    conditions.push(buildTermCondition(term, reader.orgId, values));
  return conditions.map(condition => `(${condition})`).join(' AND ');
}
