import {
  DESIGNATIONS,
  DWELLING_TYPES,
  EXCLUSION_REASONS,
  INSURANCE_ANSWERS,
  LOCATION_SOURCES,
  LOSS_SOURCES,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPES,
} from '@aftermark/domain';
import { expect, it } from 'vitest';
import { createWrite, sendWrite } from '../../../test/support/api/assessmentWrites';
import { useTestServer } from '../../../test/support/server/useTestServer';

const FOREIGN_KEY_VIOLATION = { code: '23503' };
const CHECK_VIOLATION = { code: '23514' };

const server = await useTestServer();
const organization = await server.createOrganization();
const otherOrganization = await server.createOrganization();
const assessment = await sendWrite(organization.assessor, createWrite(organization));

function updateColumn(column: string, value: unknown) {
  return server.pool.query(`UPDATE assessments SET ${column} = $2 WHERE id = $1`, [
    assessment.id,
    value,
  ]);
}

it.each(
  Object.entries({
    org_id: otherOrganization.id,
    incident_id: otherOrganization.incident.id,
    municipality_id: otherOrganization.municipality.id,
    assessor_id: otherOrganization.assessor.user.id,
    reviewer_id: otherOrganization.reviewer.user.id,
    duplicate_of_id: crypto.randomUUID(),
    supersedes_id: crypto.randomUUID(),
  }),
)('refuses an unknown or foreign %s', async (column, id) => {
  await expect(updateColumn(column, id)).rejects.toMatchObject(FOREIGN_KEY_VIOLATION);
});

it.each(
  Object.entries({
    status: 'pending',
    lat: 91,
    lng: -181,
    damage_percent: 101,
    estimated_loss: -1,
    dwelling_unit_count: 0,
    version: 0,
    street: null,
    is_deleted: true,
  }),
)('refuses %s = %s in a submitted record', async (column, value) => {
  await expect(updateColumn(column, value)).rejects.toMatchObject(CHECK_VIOLATION);
});

it.each(
  Object.entries({
    designation: DESIGNATIONS,
    structure_type: STRUCTURE_TYPES,
    dwelling_type: DWELLING_TYPES,
    public_assistance_category: PUBLIC_ASSISTANCE_CATEGORIES,
    location_source: LOCATION_SOURCES,
    loss_source: LOSS_SOURCES,
    insured: INSURANCE_ANSWERS,
    flood_insured: INSURANCE_ANSWERS,
    exclusion_reason: EXCLUSION_REASONS,
  }),
)("accepts only the domain's values for %s", async (column, values) => {
  for (const value of values) await updateColumn(column, value);
  await expect(updateColumn(column, 'other')).rejects.toMatchObject(CHECK_VIOLATION);
});
