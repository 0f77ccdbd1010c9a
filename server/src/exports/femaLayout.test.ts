import { expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { downloadExport, readCsv, readFeatures } from '../../../test/support/api/exportFiles';
import { createCompleteOverrides } from '../../../test/support/data/completeFields';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { replacePlaces } from '../places/placeQueries';

const FEMA_QUERY = { format: 'csv', layout: 'fema_ia', timeZone: 'America/New_York' } as const;

const server = await useTestServer();
const organization = await server.createOrganization();
const county = { county: 'Washington County', population: null };
await replacePlaces(server.pool, [
  {
    ...county,
    externalPlaceId: '5046000',
    countyId: '50023',
    name: 'Montpelier city',
    state: 'VT',
    stateName: 'Vermont',
    lat: 44.26,
    lng: -72.57,
  },
  {
    ...county,
    externalPlaceId: '3681633',
    countyId: '36115',
    name: 'Whitehall village',
    state: 'NY',
    stateName: 'New York',
    lat: 43.56,
    lng: -73.2,
  },
]);
await organization.admin.client.importAddresses({
  query: {},
  body: new Blob([
    'address,unit,lat,lng,parcel_id\n112 Orchard Ave,Apt 2,44.2595,-72.574,036-011-0042\n',
  ]),
});
await submitAssessment(organization, {
  ...createCompleteOverrides(),
  visitedAt: '2024-07-12T02:30:00.000Z',
});
await submitAssessment(organization, { street: '1 Pine St' });
await submitAssessment(organization, {
  street: '2 Pine St',
  dwellingType: 'manufactured',
  ownerOccupied: false,
  primaryResidence: true,
});
await submitAssessment(organization, {
  street: '3 Pine St',
  dwellingType: 'multi_family',
  ownerOccupied: false,
  primaryResidence: false,
});
await submitAssessment(organization, { street: '4 Pine St', dwellingType: 'outbuilding' });
await submitAssessment(organization, {
  street: '5 Pine St',
  structureType: 'public_infrastructure',
});

const EXPECTED_HOME = {
  incident_id_number: null,
  incident_begin_date: organization.incident.startDate,
  collection_date: '2024-07-11',
  event_name: 'July Flood',
  street_address: '112 Orchard Ave, Apt 2',
  stateterritory: 'VT',
  county: 'Washington County',
  zipcode: '05999-1234',
  what_event_type_caused_the_dama: 'flood',
  owner_or_renter: 'owner',
  is_there_insurance: 'no',
  level_of_damage_assessed: 'major',
  choose_the_type_of_dwelling: 'multi_family',
  is_this_home_occupied_at_least_: 'yes',
  are_the_utilities_functional: 'no',
  additional_narrative: 'Kitchen floor buckled.\nFurnace under water.',
  date_and_time_of_assessment: '2024-07-12T02:30:00.000Z',
  latitude: 44.2595,
  longitude: -72.574,
  dwelling_units: 2,
};

test("CSV and GeoJSON have FEMA's fields in order, with the insurance for the peril", async () => {
  const [row] = readCsv(await downloadExport(organization, FEMA_QUERY));
  const [feature] = readFeatures(
    await downloadExport(organization, { ...FEMA_QUERY, format: 'geojson' }),
  );
  const expectedEntries = Object.entries(EXPECTED_HOME);
  expect(Object.entries(row!)).toEqual(
    expectedEntries.map(([name, value]) => [name, `${value ?? ''}`]),
  );
  expect(Object.entries(feature!.properties)).toEqual(expectedEntries);
  expect(feature!.geometry).toEqual({ type: 'Point', coordinates: [-72.574, 44.2595] });
});

test('lists homes only, and leaves an unknown answer empty', async () => {
  expect(readCsv(await downloadExport(organization, FEMA_QUERY)).slice(1)).toMatchObject([
    {
      street_address: '1 Pine St',
      owner_or_renter: '',
      is_there_insurance: '',
      choose_the_type_of_dwelling: '',
      is_this_home_occupied_at_least_: '',
      are_the_utilities_functional: '',
    },
    {
      choose_the_type_of_dwelling: 'manufactured_home',
      owner_or_renter: 'renter',
      dwelling_units: '1',
    },
    { is_this_home_occupied_at_least_: 'no', owner_or_renter: '', dwelling_units: '' },
  ]);
});

test.each([
  [{ ownerOccupied: false }, { owner_or_renter: '' }],
  [{ dwellingType: 'multi_family', unit: 'Apt 2' }, { dwelling_units: '1' }],
  [{ dwellingType: 'multi_family', street: '66 Prospect St #2' }, { dwelling_units: '1' }],
] as const)('a home with only %j has %j', async (fields, expectedRow) => {
  const other = await server.createOrganization();
  await submitAssessment(other, fields);
  expect(readCsv(await downloadExport(other, FEMA_QUERY))).toMatchObject([expectedRow]);
});

test('keeps every column without personal data, and empties the private ones', async () => {
  const [feature] = readFeatures(
    await downloadExport(organization, { ...FEMA_QUERY, format: 'geojson', personalData: false }),
  );
  expect(feature!.properties).toEqual({
    ...EXPECTED_HOME,
    owner_or_renter: null,
    is_there_insurance: null,
    additional_narrative: null,
  });
});

test('the standard layout ends with county, state, incident and parcel', async () => {
  const rows = readCsv(await downloadExport(organization, { format: 'csv' }));
  expect(rows.slice(0, 2).map(row => Object.values(row).slice(-4))).toEqual([
    ['Washington County', 'VT', 'July Flood', '036-011-0042'],
    ['Washington County', 'VT', 'July Flood', ''],
  ]);
});

test.each([
  [{ county: 'Any', lat: 0, lng: 0, externalPlaceId: '3681633' }, 'NY'],
  [{ county: 'Washington', lat: 43.5, lng: -73.3 }, 'NY'],
  [{ county: 'Washington', lat: 45.5, lng: -123 }, ''],
  [{ county: 'Washington County, Oregon', lat: 45.5, lng: -123 }, 'OR'],
])('the state of the municipality %j is %j', async (body, expectedState) => {
  const other = await server.createOrganization();
  const { id } = await other.admin.client.createMunicipality({ body: { name: 'Salem', ...body } });
  await submitAssessment(other, { municipalityId: id });
  expect(readCsv(await downloadExport(other, { format: 'csv' }))[0]!.State).toBe(expectedState);
});
