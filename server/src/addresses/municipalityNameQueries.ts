import {
  createMunicipalityResolver,
  type AddressSummary,
  type Municipality,
  type MunicipalityMapping,
  type MunicipalityResolver,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { listMunicipalities } from '../municipalities/municipalityQueries';

export async function listMappings(
  database: Queryable,
  organizationId: string,
): Promise<MunicipalityMapping[]> {
  const { rows } = await database.query<MunicipalityMapping>(
    `SELECT name, municipality_id AS "municipalityId" FROM address_municipality_names
     WHERE org_id = $1 AND municipality_id IS NOT NULL`,
    [organizationId],
  );
  return rows;
}

export async function loadMunicipalityResolver(
  database: Queryable,
  organizationId: string,
): Promise<MunicipalityResolver> {
  return createMunicipalityResolver(
    await listMunicipalities(database, organizationId),
    await listMappings(database, organizationId),
  );
}

/** Returns false when the organization's address points have never had `name`. */
export async function saveMapping(
  database: Queryable,
  organizationId: string,
  name: string,
  municipalityId: string | null,
): Promise<boolean> {
  // The new sequence number makes phones download the mappings again.
  const { rowCount } = await database.query(
    `WITH address_set AS (
       UPDATE address_sets SET last_sequence = last_sequence + 1 WHERE org_id = $1 RETURNING org_id
     )
     UPDATE address_municipality_names SET municipality_id = $3
     WHERE org_id = (SELECT org_id FROM address_set) AND name = $2`,
    [organizationId, name, municipalityId],
  );
  return rowCount === 1;
}

export async function getAddressSummary(
  database: Queryable,
  organizationId: string,
): Promise<AddressSummary> {
  const resolveMunicipality = await loadMunicipalityResolver(database, organizationId);
  const { rows: sets } = await database.query<{ pointCount: number; importedAt: string }>(
    'SELECT point_count AS "pointCount", imported_at AS "importedAt" FROM address_sets WHERE org_id = $1',
    [organizationId],
  );
  const { rows: names } = await database.query<{
    name: string;
    pointCount: number;
    mappedId: string | null;
  }>(
    `SELECT name, point_count AS "pointCount", municipality_id AS "mappedId"
     FROM address_municipality_names WHERE org_id = $1 AND point_count > 0 ORDER BY name`,
    [organizationId],
  );
  return {
    ...(sets[0] ?? { pointCount: 0, importedAt: null }),
    municipalityNames: names.map(({ name, pointCount, mappedId }) => {
      const municipalityId = resolveMunicipality(name);
      return {
        name,
        pointCount,
        municipalityId,
        isMapped: mappedId !== null && mappedId === municipalityId,
      };
    }),
  };
}

/** The resolved id of each municipality name that the organization's address points have. */
export async function loadMunicipalityIdsByName(
  database: Queryable,
  organizationId: string,
): Promise<Record<string, string | null>> {
  const { municipalityNames } = await getAddressSummary(database, organizationId);
  return Object.fromEntries(municipalityNames.map(entry => [entry.name, entry.municipalityId]));
}

/**
 * Maps to `renamed` each name of the address file that only its former name matches. Call it before
 * the rename: it changes no point's municipality, and it may wait for a running import.
 */
export async function keepMatchedNames(database: Queryable, renamed: Municipality): Promise<void> {
  const { id, orgId } = renamed;
  const municipalities = await listMunicipalities(database, orgId);
  const mappings = await listMappings(database, orgId);
  // An inactive municipality keeps its points for the time when it is active again.
  const [resolveBefore, resolveAfter] = [{}, { name: renamed.name }].map(change =>
    createMunicipalityResolver(
      municipalities.map(entry =>
        entry.id === id ? { ...entry, ...change, active: true } : entry,
      ),
      mappings,
    ),
  ) as [MunicipalityResolver, MunicipalityResolver];
  const { rows } = await database.query<{ name: string }>(
    'SELECT name FROM address_municipality_names WHERE org_id = $1',
    [orgId],
  );
  for (const { name } of rows) {
    if (resolveBefore(name) === id && resolveAfter(name) !== id)
      await saveMapping(database, orgId, name, id);
  }
}
