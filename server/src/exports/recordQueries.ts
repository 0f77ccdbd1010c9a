import type { AssessmentFilters, ExportRecord, Photo, User } from '@aftermark/domain';
import { buildFilterCondition } from '../assessments/assessmentFilterSql';
import { toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { toIsoTimestamp } from '../database/toIsoTimestamp';
import type { SpoolField, SpoolQuery } from './rowSpool';

/** A spooled row has only the fields that its query names. */
export interface ExportRow extends ExportRecord {
  photos: Pick<Photo, 'id' | 'remoteKey' | 'caption' | 'takenAt' | 'sha256' | 'lat' | 'lng'>[];
}

type ExportFilters = AssessmentFilters & { incidentId: string };

const NUMBER_FIELD = { parseText: Number };
const BOOLEAN_FIELD = { parseText: (text: string): boolean => text === 't' };
/** The elements are enum values, which PostgreSQL writes without quotes. */
const ENUM_ARRAY_FIELD = {
  parseText: (text: string): string[] => (text === '{}' ? [] : text.slice(1, -1).split(',')),
};

/** Every other field is a text column of `assessments`. */
const FIELD_OVERRIDES: Partial<Record<keyof ExportRow, Partial<SpoolField>>> = {
  lat: NUMBER_FIELD,
  lng: NUMBER_FIELD,
  locationAccuracyM: NUMBER_FIELD,
  dwellingUnitCount: NUMBER_FIELD,
  damagePercent: NUMBER_FIELD,
  waterDepthInches: NUMBER_FIELD,
  estimatedLoss: NUMBER_FIELD,
  structureValue: NUMBER_FIELD,
  contentsValue: NUMBER_FIELD,
  primaryResidence: BOOLEAN_FIELD,
  ownerOccupied: BOOLEAN_FIELD,
  specialNeeds: BOOLEAN_FIELD,
  isCounted: BOOLEAN_FIELD,
  utilities: ENUM_ARRAY_FIELD,
  environmentalIssues: ENUM_ARRAY_FIELD,
  specialNeedsCategories: ENUM_ARRAY_FIELD,
  submittedAt: { parseText: toIsoTimestamp },
  municipalityName: { expression: 'municipalities.name' },
  assessorName: { expression: 'users.display_name' },
  photoCount: {
    ...NUMBER_FIELD,
    expression: '(SELECT count(*) FROM photos WHERE assessment_id = assessments.id)',
  },
  photos: {
    parseText: text => JSON.parse(text),
    expression: `to_json(ARRAY(
      SELECT json_build_object('id', id, 'remoteKey', remote_key, 'caption', caption,
        'takenAt', to_char(taken_at, 'YYYY-MM-DD"T"HH24:MI:SS"Z"'), 'sha256', sha256, 'lat', lat, 'lng', lng)
      FROM photos WHERE assessment_id = assessments.id ORDER BY list_index))`,
  },
};

/** Selects the records that `reader` may read, by municipality, street and house number. */
export function buildRecordQuery(
  reader: User,
  filters: ExportFilters,
  fieldNames: (keyof ExportRow)[],
): SpoolQuery {
  const values: unknown[] = [];
  return {
    fields: fieldNames.map(name => ({
      name,
      expression: `assessments.${toColumnName(name)}`,
      parseText: String,
      ...FIELD_OVERRIDES[name],
    })),
    source: `FROM assessments
      LEFT JOIN users ON users.id = assessments.assessor_id
      LEFT JOIN municipalities ON municipalities.id = assessments.municipality_id
      WHERE ${buildFilterCondition(reader, filters, values)}
      ORDER BY municipalities.name, address_sort_key, arrival_order`,
    values,
  };
}

export async function countPhotos(
  database: Queryable,
  reader: User,
  filters: ExportFilters,
): Promise<number> {
  const values: unknown[] = [];
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*) FROM assessments JOIN photos ON photos.assessment_id = assessments.id
     WHERE ${buildFilterCondition(reader, filters, values)}`,
    values,
  );
  return rows[0]!.count;
}
