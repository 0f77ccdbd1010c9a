import { expect, test } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import {
  createWrite,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { getPointIdsByAddress, listAddresses } from '../../../test/support/api/coverage';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();

async function createCounty() {
  const organization = await server.createOrganization();
  const town = organization.municipality.name;
  await importRows(organization, [
    { street: '52 Canal St', eastM: 0, town },
    { street: '54 Canal St', eastM: 12, town },
    { street: '520 Canal St', eastM: 900, town },
    { street: '52 Cedar Rd', eastM: 2_000, town, unit: 'Apt 1' },
    { street: '52 Cedar Rd', eastM: 2_000, town, unit: 'Apt 2' },
    { street: '52 N Main St', eastM: 3_000, town },
  ]);
  return organization;
}

test('suggests each building with the typed number once, nearest first', async () => {
  const { reviewer } = await createCounty();
  async function listStreets(search: string, position = {}) {
    const { points } = await reviewer.client.suggestAddresses({ query: { search, ...position } });
    return points.map(point => point.street);
  }

  expect(await listStreets('52')).toEqual(['52 Canal St', '52 Cedar Rd', '52 N Main St']);
  expect(await listStreets('52 c', getStreetPosition(1_900))).toEqual([
    '52 Cedar Rd',
    '52 Canal St',
  ]);
  expect(await listStreets(' 52  CANAL street')).toEqual(['52 Canal St']);
  expect(await listStreets('52 ma')).toEqual(['52 N Main St']);
  for (const search of ['', 'canal', "5%' --"]) expect(await listStreets(search)).toEqual([]);
});

test('looks up the county link, the intended address and the current records of a site', async () => {
  const organization = await createCounty();
  const { admin, incident, municipality } = organization;
  const house = { street: '52 Canal St', ...getStreetPosition(0) };
  const original = await submitAssessment(organization, house);
  const correction = await submitAssessment(organization, { ...house, supersedesId: original.id });
  const neighbor = await submitAssessment(organization, {
    street: '54 Canal St',
    ...getStreetPosition(12),
  });
  await submitAssessment(organization, { ...house, status: 'draft' });
  const addressPointId = (await getPointIdsByAddress(admin)).get(house.street);
  const lookUpSite = (fields: object) =>
    admin.client.lookUpSite({
      body: { incidentId: incident.id, municipalityId: municipality.id, ...fields },
    });

  expect(await lookUpSite(house)).toMatchObject({
    linkedPointId: Number(addressPointId),
    points: [{ addressPointId }],
    records: [{ id: neighbor.id }, { id: correction.id }],
  });
  expect(await lookUpSite({ street: '52 Cannal St' })).toMatchObject({
    linkedPointId: null,
    points: [{ addressPointId }],
    records: [{ id: correction.id }],
  });
  expect(await listAddresses(organization, { addressPointId })).toMatchObject([
    { propertyId: correction.id },
  ]);
});

test('lists a deactivated assessor, and nobody who has only drafts', async () => {
  const organization = await server.createOrganization();
  const { admin, assessor, reviewer, incident } = organization;
  const { id, displayName } = assessor.user;
  await submitAssessment(organization);
  await sendWrite(admin, createWrite(organization, { status: 'draft' }));
  await admin.client.updateUser({ params: { id }, body: { active: false } });

  expect(await reviewer.client.listAssessors({ params: { id: incident.id } })).toEqual({
    assessors: [{ id, displayName }],
  });
});
