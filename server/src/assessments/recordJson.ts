// PostgreSQL serializes every record that the server reads. A list or a pull sends that JSON as it
// is: parsing the columns into objects, only to serialize them again, would delay the writes.
import {
  assessmentSchema,
  splitIntoChunks,
  type CheckedAssessment,
  type ReviewSummary,
} from '@aftermark/domain';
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
  recordJson: string;
}

interface RecordJsonOptions {
  scope?: PhotoScope;
  /** An SQL condition without which the checks of `CheckedAssessment` are skipped. */
  isChecked?: string;
}

const HAS_OTHER_VISIT_PHOTO = `assessments.is_merged AND EXISTS (
  SELECT FROM merged_properties JOIN photos ON photos.assessment_id = ANY (merged_properties.visit_ids)
  WHERE merged_properties.id = assessments.property_id
    AND photos.assessment_id <> assessments.id AND photos.remote_key IS NOT NULL)`;

function getDerivedExpressions({
  scope = VISIT_SCOPE,
  isChecked = 'true',
}: RecordJsonOptions): Record<string, string> {
  const photos = `photos WHERE ${scope.condition}`;
  return {
    assessorName: '(SELECT display_name FROM users WHERE users.id = assessments.assessor_id)',
    photos: selectOwnPhotos(scope),
    attachments: selectAttachments(scope),
    photoCount: `(SELECT count(*) FROM ${photos})`,
    attachmentCount: `(SELECT count(*) FROM ${photos} AND ${IS_ATTACHMENT})`,
    receivedPhotoCount: `(SELECT count(remote_key) FROM ${photos})`,
    coverPhotoId: COVER_PHOTO_ID,
    isAddressUnmatched: `nullif(${isChecked} AND ${IS_ADDRESS_UNMATCHED}, false)`,
    hasOtherVisitPhoto: `nullif(${isChecked} AND ${HAS_OTHER_VISIT_PHOTO}, false)`,
  } satisfies Record<DerivedName, string>;
}

/** A function takes at most 100 arguments, and a property needs up to two. */
const PROPERTIES_PER_CONCAT = 50;

/**
 * A select list on `assessments` whose rows are `RecordJsonRow` objects with the properties of
 * `schema`, of which the first must be required. An optional property without a value is omitted.
 */
export function selectRecordJson({ shape }: z.ZodObject, options: RecordJsonOptions = {}): string {
  const derivedExpressions = getDerivedExpressions(options);
  const properties = Object.entries(shape).map(([name, type], index) => {
    const key = `'${index === 0 ? '{' : ','}"${name}":'`;
    const column = derivedExpressions[name] ?? `assessments.${toColumnName(name)}`;
    const json = `to_json(${name.endsWith('At') ? formatTimestamp(column) : column})`;
    return type instanceof z.ZodOptional
      ? `${key} || ${json}`
      : `${key}, coalesce(${json}, 'null')`;
  });
  const chunks = splitIntoChunks([...properties, `'}'`], PROPERTIES_PER_CONCAT);
  return `${chunks.map(chunk => `concat(${chunk.join()})`).join(' || ')} AS "recordJson"`;
}

export function parseRecord({ recordJson }: RecordJsonRow): CheckedAssessment {
  return JSON.parse(recordJson);
}
