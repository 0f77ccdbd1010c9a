// The view `properties` has every column of `assessments`. A property of one record is that record's
// row, so the usual submission writes nothing more; the others have a row in `merged_properties`.
// Photos are not copied: readers find them by `visit_ids`, so a receipt needs no merge.
import {
  buildSearchText,
  CONTACT_SLOTS,
  getStoredChoice,
  groupItems,
  hasDisagreement,
  mergeVisits,
  PROPERTY_FIELD_NAMES,
  type Assessment,
} from '@aftermark/domain';
import { ASSESSMENT_COLUMNS } from '../assessments/assessmentQueries';
import { parseRecord, type RecordJsonRow } from '../assessments/recordJson';
import { serializeColumns } from '../database/columnNames';
import type { Queryable } from '../database/pool';

const MERGED_NAMES = [
  ...PROPERTY_FIELD_NAMES,
  'id',
  'visitIds',
  'otherContacts',
  'hasDisagreement',
  'linkedPointId',
  'searchText',
  'lastVisitedAt',
] as const;

/** Selects the rows of `assessments` that belong to the properties whose ids are `$1`. */
export const IS_VISIT_OF_PROPERTIES = '(id = ANY ($1) OR is_merged AND property_id = ANY ($1))';

type LinkedVisit = Assessment & { linkedPointId: number | null };

/** Creates the view, and an empty table of merged rows, from the present columns of `assessments`. */
export async function createPropertiesView(transaction: Queryable): Promise<void> {
  // PostgreSQL reads the branches of a UNION ALL in index order only if they have no WHERE clause.
  await transaction.query(`
    DROP VIEW IF EXISTS properties;
    DROP TABLE IF EXISTS merged_properties;
    CREATE TABLE merged_properties (
      LIKE assessments,
      visit_ids uuid[] NOT NULL,
      other_contacts json NOT NULL,
      has_disagreement boolean NOT NULL,
      last_visited_at timestamptz(3),
      PRIMARY KEY (id)
    );
    CREATE INDEX merged_properties_list_index ON merged_properties (incident_id, received_at, arrival_order);
    CREATE VIEW properties AS SELECT * FROM (
      SELECT *, ARRAY[id] AS visit_ids, '[]'::json AS other_contacts, false AS has_disagreement,
        visited_at AS last_visited_at, property_id IS NOT NULL AND NOT is_merged AS is_property
      FROM assessments
      UNION ALL SELECT *, true FROM merged_properties
    ) AS records WHERE is_property`);
}

function mergeRow(visits: LinkedVisit[]): Record<(typeof MERGED_NAMES)[number], unknown> {
  const property = mergeVisits(visits, getStoredChoice(visits));
  const linksById = new Map(
    visits.map(visit => [visit.id, visit.supersededById ? null : visit.linkedPointId]),
  );
  return Object.assign(property, {
    visitIds: property.visits.map(visit => visit.id),
    otherContacts: property.contacts.slice(CONTACT_SLOTS.length),
    searchText: buildSearchText(property, property.contacts),
    hasDisagreement: hasDisagreement(visits),
    // A primary with a misspelled street does not take its property off the county's list.
    linkedPointId: property.visits.map(visit => linksById.get(visit.id)).find(Boolean) ?? null,
    lastVisitedAt: visits
      .map(visit => visit.visitedAt)
      .sort()
      .at(-1),
  });
}

/** Merges the stored records of each of `propertyIds` again. An id without any loses its row. */
export async function saveMergedProperties(
  transaction: Queryable,
  propertyIds: string[],
): Promise<void> {
  if (propertyIds.length === 0) return;
  const { rows } = await transaction.query<RecordJsonRow & Pick<LinkedVisit, 'linkedPointId'>>(
    `WITH deletion AS (DELETE FROM merged_properties WHERE id = ANY ($1))
     SELECT ${ASSESSMENT_COLUMNS}, linked_point_id AS "linkedPointId"
     FROM assessments WHERE is_merged AND property_id = ANY ($1)`,
    [propertyIds],
  );
  if (rows.length === 0) return;
  const visits = rows.map(row =>
    Object.assign(parseRecord(row), { linkedPointId: row.linkedPointId }),
  );
  const visitsByPropertyId = groupItems(visits, visit => visit.propertyId);
  // `json_populate_record` overwrites the merged columns in a copy of the primary's row.
  await transaction.query(
    `INSERT INTO merged_properties
     SELECT property.* FROM unnest($1::uuid[], ARRAY(SELECT json_array_elements($2))) AS merges (id, columns)
     JOIN assessments USING (id),
     json_populate_record(ROW(assessments.*, NULL, NULL, NULL, NULL)::merged_properties, columns) AS property`,
    [
      [...visitsByPropertyId.keys()],
      serializeColumns([...visitsByPropertyId.values()].map(mergeRow), MERGED_NAMES),
    ],
  );
}

/**
 * Each of `idSets` is about to become one property. Stores the visits of those that merge, so that
 * follow-up can tell the open need of a merged property from a repeat visit to a resolved one.
 */
export async function saveFormerProperties(
  transaction: Queryable,
  idSets: Iterable<ReadonlySet<string>>,
  changeSequence: number,
): Promise<void> {
  const propertyIds = [...idSets].flatMap(ids => (ids.size > 1 ? [...ids] : []));
  if (propertyIds.length === 0) return;
  await transaction.query(
    `INSERT INTO former_properties (incident_id, change_sequence, property_id, visit_ids)
     SELECT incident_id, $2, property_id, array_agg(id) FROM assessments
     WHERE ${IS_VISIT_OF_PROPERTIES} GROUP BY incident_id, property_id`,
    [propertyIds, changeSequence],
  );
}
