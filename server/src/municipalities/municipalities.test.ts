import { createEditSaver } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { replacePlaces } from '../places/placeQueries';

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

test('a name may repeat in another county, which the totals then name', async () => {
  const organization = await server.createOrganization();
  const { admin, municipality, incident } = organization;
  const body = { ...municipality, county: 'Orange County' };
  const created = await admin.client.createMunicipality({ body });
  for (const { id } of [municipality, created])
    await submitAssessment(organization, { municipalityId: id });

  const { municipalities } = await admin.client.getIncidentSummary({ params: incident });
  expect(municipalities.map(({ name }) => name).sort()).toEqual([
    'Barre city (Orange County)',
    'Barre city (Washington County)',
  ]);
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

test('a repeated creation returns the stored municipality', async () => {
  const { client } = (await server.createOrganization()).admin;
  const body = { ...ST_ALBANS, newId: randomUUID() };
  const created = await client.createMunicipality({ body });
  expect(await client.createMunicipality({ body })).toEqual(created);
});

test('edits of different fields both stand, and a second edit of one field names the first editor', async () => {
  const { client, user } = (await server.createOrganization()).admin;
  const opened = await client.createMunicipality({ body: { ...ST_ALBANS, lat: 44.8100001 } });
  const openForm = () => createEditSaver(opened, client.updateMunicipality);
  const fetchCurrent = () => client.getMunicipality({ params: opened });
  await openForm()({ ...ST_ALBANS, lat: 44.9 });
  await openForm()({ ...ST_ALBANS, name: 'Rail City' });
  expect(await fetchCurrent()).toMatchObject({ name: 'Rail City', lat: 44.9 });

  const saveValues = openForm();
  const values = { ...ST_ALBANS, name: 'Maple City' };
  await expect(saveValues(values, await fetchCurrent())).rejects.toThrow(
    `${user.displayName} has just changed the name to “Rail City”.`,
  );
  await saveValues(values, await fetchCurrent());
  await saveValues(values, await fetchCurrent());
  expect(await fetchCurrent()).toMatchObject({ name: 'Maple City', lat: 44.9 });
});

test('a name without a type stands for the nearest Census place of that name', async () => {
  const { client } = (await server.createOrganization()).admin;
  const county = {
    county: 'Franklin County',
    countyId: '50011',
    state: 'VT',
    stateName: 'Vermont',
    population: null,
    lng: -73.08,
  };
  const places = ['St. Albans city', 'St. Albans town', 'Swanton town'].map((name, index) => ({
    ...county,
    name,
    lat: 44.81 + index / 100,
    externalPlaceId: `50011${index}`,
  }));
  await replacePlaces(server.pool, places);
  for (const name of ['Saint Albans', 'Town of Swanton'])
    await client.createMunicipality({ body: { ...ST_ALBANS, name, county: 'Franklin' } });

  const result = await client.searchPlaces({ query: { q: 'Franklin County, VT' } });
  expect(result.places.map(place => place.isListed)).toEqual([true, false, true]);
  expect(await client.importMunicipalities({ body: { places: [places[1]!] } })).toMatchObject({
    municipalities: [{ name: 'St. Albans town' }],
  });
  expect(await client.importMunicipalities({ body: { places } })).toEqual({ municipalities: [] });
});
