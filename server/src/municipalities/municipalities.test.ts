import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();
const ST_ALBANS = { name: 'St. Albans city', county: 'Franklin County', lat: 44.81, lng: -73.08 };

test.each([{}, { name: ' ST ALBANS  CITY' }, { name: 'Saint Albans City', county: 'Franklin' }])(
  'a repeated name is refused when typed as %o',
  async spelling => {
    const { client } = (await server.createOrganization()).admin;
    await client.createMunicipality({ body: ST_ALBANS });
    await expect(
      client.createMunicipality({ body: { ...ST_ALBANS, ...spelling } }),
    ).rejects.toMatchObject({
      fieldErrors: { name: 'St. Albans city is already in the list. Use another name.' },
    });
  },
);

test('a name may repeat in another county', async () => {
  const { admin, municipality } = await server.createOrganization();
  const body = { ...municipality, county: 'Orange County' };
  expect(await admin.client.createMunicipality({ body })).toMatchObject({
    name: municipality.name,
  });
});

test('renaming to the name of a deactivated municipality suggests reactivating it', async () => {
  const { admin, municipality } = await server.createOrganization();
  const { id } = await admin.client.createMunicipality({ body: ST_ALBANS });
  await admin.client.updateMunicipality({ params: { id }, body: { active: false } });
  await expect(
    admin.client.updateMunicipality({ params: municipality, body: ST_ALBANS }),
  ).rejects.toThrow('Reactivate it');
});

test('an update keeps the other fields and reaches the next pull', async () => {
  const { admin, assessor, municipality } = await server.createOrganization();
  const { cursor } = await assessor.client.pullChanges();
  const body = { name: 'City of Barre', active: false };
  await admin.client.updateMunicipality({ params: municipality, body });
  const { municipalities } = await assessor.client.pullChanges({ query: { since: cursor } });
  expect(municipalities).toEqual([{ ...municipality, ...body }]);
});

test('importing twice adds nothing, also after a rename', async () => {
  const { admin, municipality } = await server.createOrganization();
  const place = { ...ST_ALBANS, externalPlaceId: '5061675' };
  const body = { places: [place, place, { ...municipality, externalPlaceId: '5003175' }] };
  const { municipalities } = await admin.client.importMunicipalities({ body });
  expect(municipalities).toMatchObject([place]);

  await admin.client.updateMunicipality({
    params: municipalities[0]!,
    body: { name: 'Rail City' },
  });
  expect(await admin.client.importMunicipalities({ body })).toEqual({ municipalities: [] });
});
