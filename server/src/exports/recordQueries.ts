import {
  listPropertyContacts,
  listRecordPhotos,
  qualifyMunicipalityNames,
  type Assessment,
  type ExportSize,
  type PropertyExportRecord,
  type RecordPhoto,
  type User,
} from '@aftermark/domain';
import {
  addParameter,
  buildFilterCondition,
  RECORD_PHOTOS,
  RELATIONS,
  selectRelation,
  type Filters,
  type RelationName,
} from '../assessments/assessmentFilterSql';
import { readAssessment } from '../assessments/assessmentQueries';
import { formatTimestamp, toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { listMunicipalities, QUALIFIED_NAME } from '../municipalities/municipalityQueries';
import { ATTACHMENT_COLUMNS, PHOTO_ORDER, PROPERTY_SCOPE } from '../photos/photoSql';
import { readGroupState } from '../properties/groupQueries';
import type { SheetRecord } from './formats/propertySheet';
import type { RowSpool, SpoolQuery } from './rowSpool';

/** A spooled row has only the fields that its query names. */
export interface ExportRow
  extends
    PropertyExportRecord,
    Pick<Assessment, 'visitedAt' | 'createdAt' | 'source' | 'supersedesId'> {
  /** An own photo has no `addedById`, and `null` in the other properties of an attachment. */
  photos: RecordPhoto[];
  /** `municipalityName`, with the county when another municipality has that name. */
  municipalityLabel: string | null;
}

export type ExportRows = RowSpool<ExportRow>;

/** The records that `reader` may read and that match `filters`. */
export interface RecordSelection {
  relationName: RelationName;
  reader: User;
  filters: Filters;
  isHomesOnly: boolean;
}

/** The values of a row that are in no table that the query joins. */
export interface RowConstants {
  incidentName: string;
  statesByMunicipalityId: Record<string, string | null>;
}

const IS_HOME = `assessments.structure_type = 'residential'
  AND assessments.dwelling_type IS DISTINCT FROM 'outbuilding'`;

const ROW_ORDER = 'ORDER BY municipality_rank, address_key, tie_breaker';

/** Every other field is in `RowConstants`, or is a column. */
const FIELD_EXPRESSIONS: Partial<Record<keyof ExportRow, string>> = {
  submittedAt: formatTimestamp('submitted_at'),
  visitedAt: formatTimestamp('visited_at'),
  createdAt: formatTimestamp('created_at'),
  parcelId: `CASE WHEN linked_point_id IS NOT NULL THEN (
    SELECT parcel_id FROM address_points
    WHERE address_points.org_id = assessments.org_id AND address_points.id = linked_point_id) END`,
  photoCount: `(SELECT count(*) FROM ${RECORD_PHOTOS})`,
  photos: `ARRAY(SELECT to_jsonb(photo) - CASE WHEN "addedById" IS NULL THEN 'addedById' ELSE '' END FROM (
    SELECT ${ATTACHMENT_COLUMNS} FROM ${RECORD_PHOTOS}
    ORDER BY ${PROPERTY_SCOPE.visitOrder} ${PHOTO_ORDER}) AS photo)`,
};

async function buildCondition(
  database: Queryable,
  { relationName, reader, filters, isHomesOnly }: RecordSelection,
  values: unknown[],
): Promise<string> {
  const condition = await buildFilterCondition(database, relationName, reader, filters, values);
  return isHomesOnly ? `${condition} AND ${IS_HOME}` : condition;
}

/** Orders by municipality, street and house number. */
export async function buildRecordQuery(
  database: Queryable,
  selection: RecordSelection,
  { incidentName, statesByMunicipalityId }: RowConstants,
  fields: readonly (keyof ExportRow)[],
): Promise<SpoolQuery> {
  const values: unknown[] = [];
  function getExpression(field: keyof ExportRow): string {
    if (field === 'incidentName') return `${addParameter(values, incidentName)}::text`;
    return FIELD_EXPRESSIONS[field] ?? toColumnName(field);
  }
  const relation = RELATIONS[selection.relationName];
  const municipalities = `SELECT id, rank() OVER (ORDER BY name, county) AS municipality_rank,
      name AS municipality_name, ${QUALIFIED_NAME} AS municipality_label, county,
      ${addParameter(values, statesByMunicipalityId)}::jsonb ->> id::text AS state
    FROM municipalities WHERE org_id = ${addParameter(values, selection.reader.orgId)}`;
  return {
    expressions: Object.fromEntries(fields.map(field => [field, getExpression(field)])),
    // Only the keys are sorted, which gives the first row in a third of the time. Each record is
    // then read while earlier ones are encoded.
    source: `FROM (
      WITH ranked_municipalities AS MATERIALIZED (${municipalities})
      SELECT municipality_rank, address_sort_key AS address_key, arrival_order AS tie_breaker,
        assessments.id AS record_id, municipality_name, municipality_label, county, state,
        users.display_name AS assessor_name
      FROM ${relation}
      LEFT JOIN users ON users.id = assessments.assessor_id
      LEFT JOIN ranked_municipalities ON ranked_municipalities.id = assessments.municipality_id
      WHERE ${await buildCondition(database, selection, values)} ${ROW_ORDER}
    ) AS keys, LATERAL (SELECT * FROM ${relation} WHERE id = record_id LIMIT 1) AS assessments ${ROW_ORDER}`,
    values,
  };
}

export async function getExportSize(
  database: Queryable,
  selection: RecordSelection,
): Promise<ExportSize> {
  const values: unknown[] = [];
  const { rows } = await database.query<ExportSize>(
    `SELECT count(*) AS "recordCount", coalesce(sum(${FIELD_EXPRESSIONS.photoCount}), 0) AS "photoCount"
     FROM ${RELATIONS[selection.relationName]} WHERE ${await buildCondition(database, selection, values)}`,
    values,
  );
  return rows[0]!;
}

/** The property of the visit `visitId`; the visit alone for an assessor, or when it has no property. */
export async function readSheetRecord(
  transaction: Queryable,
  visitId: string,
  reader: User,
): Promise<SheetRecord> {
  const visit = await readAssessment(transaction, visitId, reader);
  const record =
    visit.propertyId && selectRelation(reader, {}) === 'properties'
      ? (await readGroupState(transaction, visitId, reader)).group
      : { ...visit, photos: listRecordPhotos(visit), visits: [visit], contacts: [] };
  const municipalities = qualifyMunicipalityNames(
    await listMunicipalities(transaction, reader.orgId),
  );
  const fieldContactCount = listPropertyContacts({ ...record, otherContacts: [] }).length;
  return {
    ...record,
    municipalityName: municipalities.find(({ id }) => id === record.municipalityId)?.name ?? null,
    otherContacts: record.contacts.slice(fieldContactCount),
  };
}
