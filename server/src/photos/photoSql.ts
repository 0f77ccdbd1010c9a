// Expressions on the table `photos`. Those that read a record's photos need `assessments` in scope.
import { attachmentSchema, photoSchema } from '@aftermark/domain';
import { formatTimestamp, selectProperties } from '../database/columnNames';

export const IS_ATTACHMENT = 'photos.list_index IS NULL';
export const IS_OWN_PHOTO = 'photos.list_index IS NOT NULL';

/** The creator's list, then attachments by capture time. One without a time comes last. */
export const PHOTO_ORDER = 'list_index, taken_at, added_at, photos.id';

/** Selects photos by `condition`; `visitOrder` precedes their order when several visits supply them. */
export interface PhotoScope {
  condition: string;
  visitOrder: string;
}

export const VISIT_SCOPE: PhotoScope = {
  condition: 'photos.assessment_id = assessments.id',
  visitOrder: '',
};

export const PROPERTY_SCOPE: PhotoScope = {
  condition: 'photos.assessment_id = ANY (assessments.visit_ids)',
  visitOrder: 'array_position(assessments.visit_ids, photos.assessment_id),',
};

const OWN_PHOTO_COLUMNS = `${selectProperties(
  'photos',
  photoSchema.omit({ takenAt: true, isTimeUnknown: true }).keyof().options,
)}, ${formatTimestamp('taken_at')} AS "takenAt"`;

export const ATTACHMENT_COLUMNS = `${selectProperties(
  'photos',
  attachmentSchema.omit({ takenAt: true, addedAt: true, addedByName: true }).keyof().options,
)}, ${formatTimestamp('taken_at')} AS "takenAt", ${formatTimestamp('added_at')} AS "addedAt",
  (SELECT display_name FROM users WHERE users.id = added_by_id) AS "addedByName"`;

export function selectOwnPhotos({ condition, visitOrder }: PhotoScope): string {
  return `to_json(ARRAY(
    SELECT CASE WHEN "takenAt" IS NOT NULL THEN to_json(photo) ELSE (to_jsonb(photo) || jsonb_build_object(
      'takenAt', ${formatTimestamp('assessments.created_at')}, 'isTimeUnknown', true))::json END
    FROM (SELECT ${OWN_PHOTO_COLUMNS} FROM photos WHERE ${condition} AND ${IS_OWN_PHOTO}
          ORDER BY ${visitOrder} list_index) AS photo))`;
}

/** The probe of a small index spares the usual record, which has none, a sort. */
function selectIfAttached(condition: string, expression: string, fallback: string): string {
  return `CASE WHEN (SELECT true FROM photos WHERE ${condition} AND ${IS_ATTACHMENT} LIMIT 1)
    THEN ${expression} ELSE ${fallback} END`;
}

export function selectAttachments({ condition, visitOrder }: PhotoScope): string {
  const list = `to_json(ARRAY(SELECT attachment FROM (
    SELECT ${ATTACHMENT_COLUMNS} FROM photos WHERE ${condition} AND ${IS_ATTACHMENT}
    ORDER BY ${visitOrder} ${PHOTO_ORDER}) AS attachment))`;
  return selectIfAttached(condition, list, `'[]'`);
}

const RECEIVED_PHOTOS = `photos WHERE ${VISIT_SCOPE.condition} AND remote_key IS NOT NULL`;

/** The SQL form of `findCoverPhoto`. */
export const COVER_PHOTO_ID = `coalesce((SELECT id FROM ${RECEIVED_PHOTOS} AND list_index = 0),
  (SELECT id FROM ${RECEIVED_PHOTOS} AND ${IS_ATTACHMENT} ORDER BY ${PHOTO_ORDER} LIMIT 1))`;
