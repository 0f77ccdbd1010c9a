import {
  deriveFollowUpState,
  listNeedKeys,
  NEED_FIELD_NAMES,
  type FollowUpChange,
  type FollowUpList,
  type FollowUpState,
  type FollowUpUpdate,
  type FollowUpVisit,
  type FormerProperty,
  type StatusCoverage,
} from '@aftermark/domain';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { IS_VISIT_OF_PROPERTIES } from '../properties/mergedProperties';

export interface StoredUpdate extends FollowUpUpdate, StatusCoverage {
  userId: string;
  seenVersion: string;
}

export type StatesByPropertyId = ReadonlyMap<string, FollowUpState<StoredUpdate>>;

interface PropertyKey {
  incidentId: string;
  /** `null` when the visit is withdrawn, or excluded from its property. */
  propertyId: string | null;
}

type PropertyVisit = FollowUpVisit & { propertyId: string };

const VISIT_COLUMNS = selectProperties('assessments', [
  ...NEED_FIELD_NAMES,
  'id',
  'supersededById',
  'propertyId',
]);

export async function findPropertyKey(
  database: Queryable,
  organizationId: string,
  visitId: string,
): Promise<PropertyKey | undefined> {
  const { rows } = await database.query<PropertyKey>(
    `SELECT incident_id AS "incidentId", property_id AS "propertyId"
     FROM assessments WHERE org_id = $1 AND id = $2`,
    [organizationId, visitId],
  );
  return rows[0];
}

async function listVisits(database: Queryable, propertyIds: string[]): Promise<PropertyVisit[]> {
  const { rows } = await database.query<PropertyVisit>(
    `SELECT ${VISIT_COLUMNS} FROM assessments WHERE ${IS_VISIT_OF_PROPERTIES}`,
    [propertyIds],
  );
  return rows;
}

/** The state of each property that has an update. Any other is open. */
export async function loadFollowUpStates(
  database: Queryable,
  incidentId: string,
  list: FollowUpList,
): Promise<StatesByPropertyId> {
  const { rows: updates } = await database.query<StoredUpdate>(
    `SELECT updates.change_sequence AS "changeSequence", updates.status, note, user_id AS "userId",
       display_name AS "userName", recorded_at AS at, seen_version AS "seenVersion",
       needs_by_visit_id AS "needsByVisitId"
     FROM follow_up_updates AS updates JOIN users ON users.id = user_id
     WHERE incident_id = $1 AND list = $2`,
    [incidentId, list],
  );
  if (updates.length === 0) return new Map();
  const listCoveredIds = (update: StoredUpdate): string[] => Object.keys(update.needsByVisitId);
  const { rows: properties } = await database.query<{ id: string }>(
    `SELECT DISTINCT property_id AS id FROM assessments
     WHERE id = ANY ($2) AND incident_id = $1 AND property_id IS NOT NULL`,
    [incidentId, updates.flatMap(listCoveredIds)],
  );
  const propertyIds = properties.map(({ id }) => id);
  const visits = await listVisits(database, propertyIds);
  const { rows: formerProperties } = await database.query<FormerProperty>(
    `SELECT change_sequence AS "changeSequence", visit_ids AS "visitIds"
     FROM former_properties WHERE incident_id = $1`,
    [incidentId],
  );

  const propertyIdsByVisitId = new Map(visits.map(visit => [visit.id, visit.propertyId]));
  function groupByProperty<Item>(
    items: Item[],
    listVisitIds: (item: Item) => string[],
  ): Map<string | undefined, Item[]> {
    const groups = new Map<string | undefined, Item[]>(propertyIds.map(id => [id, []]));
    for (const item of items) {
      const ids = new Set(listVisitIds(item).map(visitId => propertyIdsByVisitId.get(visitId)));
      for (const id of ids) groups.get(id)?.push(item);
    }
    return groups;
  }
  const visitGroups = groupByProperty(visits, visit => [visit.id]);
  const updateGroups = groupByProperty(updates, listCoveredIds);
  const formerGroups = groupByProperty(formerProperties, property => property.visitIds);
  return new Map(
    propertyIds.map(id => [
      id,
      deriveFollowUpState(list, visitGroups.get(id)!, updateGroups.get(id)!, formerGroups.get(id)!),
    ]),
  );
}

/** Covers the present needs of the property, and so not those that a correction has removed. */
export async function insertFollowUpUpdate(
  transaction: Queryable,
  update: FollowUpChange & Record<'incidentId' | 'propertyId' | 'userId', string>,
  changeSequence: number,
): Promise<void> {
  const { incidentId, propertyId, list, status, note, userId, version } = update;
  const needEntries = (await listVisits(transaction, [propertyId])).map(visit => [
    visit.id,
    visit.supersededById ? [] : listNeedKeys(list, visit),
  ]);
  const needsJson = JSON.stringify(Object.fromEntries(needEntries));
  await transaction.query(
    `INSERT INTO follow_up_updates (incident_id, change_sequence, list, status, note, user_id,
       seen_version, needs_by_visit_id, recorded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, clock_timestamp())`,
    [incidentId, changeSequence, list, status, note, userId, version, needsJson],
  );
}
