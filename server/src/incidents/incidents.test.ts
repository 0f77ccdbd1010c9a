import { createEntitySaver } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();

test('lists only the incidents of the organization, newest first', async () => {
  const { admin, assessor, incident } = await server.createOrganization();
  await server.createOrganization();
  const created = await admin.client.createIncident({
    body: { name: ' Ice Storm ', hazardType: 'winter', startDate: '2025-01-01' },
  });
  expect(created).toMatchObject({ name: 'Ice Storm', open: true, population: null });
  expect(await assessor.client.listIncidents()).toEqual({ incidents: [created, incident] });
});

test('an update changes only the fields that it names', async () => {
  const { admin, incident } = await server.createOrganization();
  const params = { id: incident.id };
  await admin.client.updateIncident({
    params,
    body: { population: 59_807, perCapitaIndicator: 472 },
  });
  await admin.client.updateIncident({ params, body: { open: false, perCapitaIndicator: null } });
  const { incidents } = await admin.client.listIncidents();
  expect(incidents).toEqual([{ ...incident, open: false, population: 59_807 }]);
});

test('refuses a blank name and an impossible date, each under its field', async () => {
  const { admin } = await server.createOrganization();
  await expect(
    admin.client.createIncident({
      body: { name: ' ', hazardType: 'fire', startDate: '2025-02-30' },
    }),
  ).rejects.toMatchObject({
    statusCode: 422,
    fieldErrors: { name: 'Enter a name.', startDate: 'Enter a valid date.' },
  });
});

const ICE_STORM = { name: 'Ice Storm', hazardType: 'winter' as const, startDate: '2025-01-01' };

test('a retry creates nothing, keeps a later edit and saves a retyped field', async () => {
  const { admin, incident } = await server.createOrganization();
  const { client } = admin;
  const id = randomUUID();
  const saveValues = createEntitySaver(undefined, id, client.createIncident, client.updateIncident);
  await saveValues(ICE_STORM);
  await client.updateIncident({ params: { id }, body: { hazardType: 'wind' } });

  await saveValues(ICE_STORM);
  await saveValues({ ...ICE_STORM, name: 'January Storm' });

  expect((await client.listIncidents()).incidents).toMatchObject([
    { id, name: 'January Storm', hazardType: 'wind' },
    incident,
  ]);
});

test("a creation with another organization's id changes nothing", async () => {
  const { admin, incident, municipality } = await server.createOrganization();
  const { client } = (await server.createOrganization()).admin;
  const refusal = { statusCode: 404 };
  await expect(
    client.createIncident({ body: { ...ICE_STORM, newId: incident.id } }),
  ).rejects.toMatchObject(refusal);
  await expect(
    client.createMunicipality({ body: { ...municipality, newId: municipality.id, name: 'Cabot' } }),
  ).rejects.toMatchObject(refusal);
  expect(await admin.client.getIncident({ params: incident })).toEqual(incident);
  expect(await admin.client.getMunicipality({ params: municipality })).toEqual(municipality);
});
