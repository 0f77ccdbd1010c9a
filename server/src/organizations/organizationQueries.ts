import type { License, LicenseStatus, Organization } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

const ORGANIZATION_COLUMNS = `id, name, jurisdiction_name AS "jurisdictionName",
  license_status AS "licenseStatus", license_expires_at AS "licenseExpiresAt"`;

export async function insertOrganization(
  database: Queryable,
  { name, jurisdictionName, licenseExpiresAt }: Omit<Organization, 'id' | 'licenseStatus'>,
): Promise<Organization> {
  const { rows } = await database.query<Organization>(
    `WITH organization AS (
       INSERT INTO organizations (name, jurisdiction_name, license_expires_at) VALUES ($1, $2, $3)
       RETURNING *
     ), counter AS (
       INSERT INTO change_counters (org_id) SELECT id FROM organization
     )
     SELECT ${ORGANIZATION_COLUMNS} FROM organization`,
    [name, jurisdictionName, licenseExpiresAt],
  );
  return rows[0]!;
}

export async function findOrganization(
  database: Queryable,
  organizationId: string,
): Promise<Organization | undefined> {
  const { rows } = await database.query<Organization>(
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations WHERE id = $1`,
    [organizationId],
  );
  return rows[0];
}

export async function listOrganizations(database: Queryable): Promise<Organization[]> {
  const { rows } = await database.query<Organization>(
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations ORDER BY name`,
  );
  return rows;
}

/** Keeps the stored expiry when `licenseExpiresAt` is absent. */
export async function updateLicense(
  database: Queryable,
  organizationId: string,
  license: Partial<License> & { licenseStatus: LicenseStatus },
): Promise<void> {
  await database.query(
    `UPDATE organizations SET license_status = $2, license_expires_at = coalesce($3, license_expires_at)
     WHERE id = $1`,
    [organizationId, license.licenseStatus, license.licenseExpiresAt],
  );
}
