import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/useTestServer';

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
