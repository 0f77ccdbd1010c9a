import {
  normalizeAddress,
  OVERSIGHT_ROLES,
  type AssessmentFilters,
  type AssessmentFlag,
  type User,
} from '@aftermark/domain';

/** SQL conditions on the table `assessments`, which the query must not alias. */
export const FLAG_CONDITIONS: Record<AssessmentFlag, string> = {
  likely_duplicate: 'assessments.is_likely_duplicate',
  excluded: 'assessments.exclusion_reason IS NOT NULL',
  special_needs: 'assessments.special_needs',
  environmental_issue: `assessments.environmental_issues <> '{}'`,
  photos_outstanding: `EXISTS (
    SELECT FROM photos WHERE photos.assessment_id = assessments.id AND photos.remote_key IS NULL)`,
  address_to_verify: `assessments.address_point_id IS NULL
    AND assessments.org_id IN (SELECT org_id FROM address_sets WHERE point_count > 0)
    AND NOT EXISTS (
      SELECT FROM address_points
      WHERE address_points.org_id = assessments.org_id
        AND address_points.street_key = assessments.street_key)`,
  no_value: 'assessments.estimated_loss IS NULL',
};

type Filters = AssessmentFilters & { incidentId?: string };

const EQUALITY_COLUMNS: Record<Exclude<keyof Filters, 'flag' | 'search'>, string> = {
  incidentId: 'incident_id',
  status: 'status',
  municipalityId: 'municipality_id',
  assessorId: 'assessor_id',
  designation: 'designation',
  structureType: 'structure_type',
  counted: 'is_counted',
};

const SEARCHED_TEXT = `concat_ws(' ', assessments.street, assessments.unit, assessments.postal_code, assessments.contact_name)`;

/** Appends `value` to a query's `values` and returns its placeholder. */
export function addParameter(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Matches every word as typed, or the normalized address: "9 Elm Street" finds "9 Elm St". */
function buildSearchCondition(search: string, values: unknown[]): string {
  const patterns = search.split(/[\s,]+/).map(toContainsPattern);
  const { streetKey, unitKey } = normalizeAddress(search);
  const hasWords = `${SEARCHED_TEXT} ILIKE ALL (${addParameter(values, patterns)})`;
  if (streetKey === '' || unitKey !== '') return hasWords;
  return `${hasWords} OR ' ' || assessments.street_key || ' ' LIKE ${addParameter(values, toContainsPattern(` ${streetKey} `))}`;
}

/**
 * Returns the condition that selects the records that `reader` may read in full and that match
 * `filters`. Its parameters are appended to `values`. Drafts are in no total, so a reviewer or admin
 * gets their own only with `status=draft`.
 */
export function buildFilterCondition(
  reader: Pick<User, 'id' | 'orgId' | 'role'>,
  filters: Filters,
  values: unknown[],
): string {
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
  if (filters.flag) conditions.push(FLAG_CONDITIONS[filters.flag]);
  if (filters.search) conditions.push(buildSearchCondition(filters.search, values));
  return conditions.map(condition => `(${condition})`).join(' AND ');
}
