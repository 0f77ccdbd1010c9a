// PostgreSQL serializes every record that the server reads. A list or a pull sends that JSON as it
// is: parsing the columns into objects, only to serialize them again, would delay the writes.
import { assessmentSchema, type CheckedAssessment, type ReviewSummary } from '@aftermark/domain';
import { z } from 'zod';
import { formatTimestamp, toColumnName } from '../database/columnNames';
import {
  COVER_PHOTO_ID,
  IS_ATTACHMENT,
  selectAttachments,
  selectOwnPhotos,
  VISIT_SCOPE,
  type PhotoScope,
} from '../photos/photoSql';
import { IS_ADDRESS_UNMATCHED } from './assessmentFilterSql';

/** The properties of `Assessment` that are columns of `assessments`. */
export const STORED_PROPERTY_NAMES = assessmentSchema
  .omit({ assessorName: true, photos: true, attachments: true })
  .keyof().options;

type DerivedName = Exclude<
  keyof CheckedAssessment | keyof ReviewSummary,
  (typeof STORED_PROPERTY_NAMES)[number]
>;

export interface RecordJsonRow {
  requiredJson: string;
  /** The optional properties that have a value, each after a comma. `row_to_json` omits no null. */
  optionalJson: string;
}

const HAS_OTHER_VISIT_PHOTO = `assessments.is_merged AND EXISTS (
  SELECT FROM merged_properties JOIN photos ON photos.assessment_id = ANY (merged_properties.visit_ids)
  WHERE merged_properties.id = assessments.property_id
    AND photos.assessment_id <> assessments.id AND photos.remote_key IS NOT NULL)`;

function getDerivedExpressions(scope: PhotoScope): Record<string, string> {
  const photos = `photos WHERE ${scope.condition}`;
  return {
    assessorName: '(SELECT display_name FROM users WHERE users.id = assessments.assessor_id)',
    photos: selectOwnPhotos(scope),
    attachments: selectAttachments(scope),
    photoCount: `(SELECT count(*) FROM ${photos})`,
    attachmentCount: `(SELECT count(*) FROM ${photos} AND ${IS_ATTACHMENT})`,
    receivedPhotoCount: `(SELECT count(remote_key) FROM ${photos})`,
    coverPhotoId: COVER_PHOTO_ID,
    isAddressUnmatched: `nullif(${IS_ADDRESS_UNMATCHED}, false)`,
    hasOtherVisitPhoto: `nullif(${HAS_OTHER_VISIT_PHOTO}, false)`,
  } satisfies Record<DerivedName, string>;
}

/** A select list on `assessments` whose rows are `RecordJsonRow` objects with the properties of `schema`. */
export function selectRecordJson({ shape }: z.ZodObject, scope = VISIT_SCOPE): string {
  const derivedExpressions = getDerivedExpressions(scope);
  const requiredColumns: string[] = [];
  const optionalProperties = ["''"];
  for (const [name, type] of Object.entries(shape)) {
    const column = derivedExpressions[name] ?? `assessments.${toColumnName(name)}`;
    const value = name.endsWith('At') ? formatTimestamp(column) : column;
    if (type instanceof z.ZodOptional)
      optionalProperties.push(`',"${name}":' || to_json(${value})`);
    else requiredColumns.push(`${value} AS "${name}"`);
  }
  return `(SELECT row_to_json(record)::text FROM (SELECT ${requiredColumns.join()}) AS record) AS "requiredJson",
    concat(${optionalProperties.join()}) AS "optionalJson"`;
}

export function toRecordJson({ requiredJson, optionalJson }: RecordJsonRow): string {
  return optionalJson ? `${requiredJson.slice(0, -1)}${optionalJson}}` : requiredJson;
}

export function parseRecord(row: RecordJsonRow): CheckedAssessment {
  return JSON.parse(toRecordJson(row));
}
