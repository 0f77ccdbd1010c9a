import type { Incident } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { HttpError, requireFound } from '../http/httpError';

export const INCIDENT_COLUMNS = `id, org_id AS "orgId", name, hazard_type AS "hazardType",
  start_date AS "startDate", open, population, per_capita_indicator AS "perCapitaIndicator"`;

export async function listIncidents(
  database: Queryable,
  organizationId: string,
): Promise<Incident[]> {
  const { rows } = await database.query<Incident>(
    `SELECT ${INCIDENT_COLUMNS} FROM incidents WHERE org_id = $1 ORDER BY start_date DESC, name`,
    [organizationId],
  );
  return rows;
}

export async function findIncident(
  database: Queryable,
  organizationId: string,
  incidentId: string,
): Promise<Incident | undefined> {
  const { rows } = await database.query<Incident>(
    `SELECT ${INCIDENT_COLUMNS} FROM incidents WHERE org_id = $1 AND id = $2`,
    [organizationId, incidentId],
  );
  return rows[0];
}

/** Throws `not_found` unless the organization has the incident. */
export async function requireIncident(
  database: Queryable,
  organizationId: string,
  incidentId: string,
): Promise<Incident> {
  return requireFound(await findIncident(database, organizationId, incidentId));
}

/** Throws `not_found` when the id belongs to another organization. */
export async function upsertIncident(
  transaction: Queryable,
  incident: Incident,
  changeSequence: number,
): Promise<Incident> {
  const { id, orgId, name, hazardType, startDate, open, population, perCapitaIndicator } = incident;
  const { rowCount } = await transaction.query(
    `INSERT INTO incidents
       (id, org_id, name, hazard_type, start_date, open, population, per_capita_indicator, change_sequence)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET name = $3, hazard_type = $4, start_date = $5, open = $6,
       population = $7, per_capita_indicator = $8, change_sequence = $9
     WHERE incidents.org_id = $2`,
    [id, orgId, name, hazardType, startDate, open, population, perCapitaIndicator, changeSequence],
  );
  if (rowCount === 0) throw new HttpError('not_found');
  return incident;
}
