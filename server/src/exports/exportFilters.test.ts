import { expect, test } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import { submitAssessment, type TestWrite } from '../../../test/support/api/assessmentWrites';
import { createArea, getPointIdsByAddress } from '../../../test/support/api/coverage';
import { downloadExport, readCsv, readPdfText } from '../../../test/support/api/exportFiles';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();
const organization = await server.createOrganization();
const { reviewer, assessor, incident, municipality } = organization;

await importRows(organization, [
  { street: '1 Canal St', eastM: 100 },
  { street: '2 Canal St', eastM: 200 },
  { street: '3 Canal St', unit: 'Apt 1', eastM: 300 },
  { street: '3 Canal St', unit: 'Apt 2', eastM: 300 },
]);
const pointIdsByAddress = await getPointIdsByAddress(reviewer);
pointIdsByAddress.delete('2 Canal St');
const { id: areaId } = await createArea(organization, 'North End', [...pointIdsByAddress.values()]);

const OVERRIDES_BY_HOUSE_NUMBER: Record<number, Partial<TestWrite>> = {
  1: { designation: 'minor', damagePercent: 49 },
  2: { designation: 'major', damagePercent: 50 },
  3: { designation: 'destroyed', dwellingType: 'multi_family' },
  4: { designation: 'major', estimatedLoss: 6_000_000, structureValue: 10_000_000 },
  5: { designation: 'major' },
};
for (const [houseNumber, overrides] of Object.entries(OVERRIDES_BY_HOUSE_NUMBER)) {
  const position = getStreetPosition(100 * Number(houseNumber));
  await submitAssessment(organization, {
    street: `${houseNumber} Canal St`,
    ...position,
    ...overrides,
  });
}

test.each([
  [{ designations: 'destroyed,minor' }, [1, 3]],
  [{ designations: 'major,destroyed', designation: 'destroyed' as const }, [3]],
  [{ minDamagePercent: 50 }, [2, 3, 4]],
  [{ minDamagePercent: 61 }, [3]],
  [{ areaId }, [1, 3]],
  [{ areaId, designations: 'major,destroyed', minDamagePercent: 50 }, [3]],
])(
  '%j selects the same properties in the list, the count and the export',
  async (filters, houseNumbers) => {
    const expected = houseNumbers.map(houseNumber => `${houseNumber} Canal St`);
    const request = { params: { id: incident.id }, query: filters };
    const { properties } = await reviewer.client.listProperties({
      query: { ...filters, incidentId: incident.id, sort: 'address', order: 'asc' },
    });
    const rows = readCsv(await downloadExport(organization, { ...filters, format: 'csv' }));
    expect(properties.map(property => property.street)).toEqual(expected);
    expect(rows.map(row => row['Street address'])).toEqual(expected);
    expect((await reviewer.client.countAssessments(request)).countedTotal).toBe(expected.length);
    expect((await reviewer.client.getExportSize(request)).recordCount).toBe(expected.length);
  },
);

test('`areaId` selects the buildings that the coverage of that area counts', async () => {
  const county = await server.createOrganization();
  const { client } = county.admin;
  const otherTown = await client.createMunicipality({
    body: { name: 'Berlin town', county: 'Washington County', ...getStreetPosition(0) },
  });
  await importRows(county, [
    { street: '1 Mill St', unit: 'Apt 1', town: 'Barre City', eastM: 2_000 },
    { street: '2 Mill St', town: 'Barre City', eastM: 100 },
    { street: '2 Mill St', unit: 'Apt 1', town: 'Barre City', eastM: 100 },
    { street: '3 Mill St', unit: 'Apt 1', town: 'Barre City', eastM: 200 },
  ]);
  const pointIds = await getPointIdsByAddress(county.admin);
  pointIds.delete('2 Mill St');
  const area = await createArea(county, 'Mills', [...pointIds.values()]);
  const centerPin = { locationSource: 'municipality_center', ...getStreetPosition(0) } as const;
  for (const building of [
    { street: '1 Mill St', ...centerPin },
    { street: '2 Mill St', ...getStreetPosition(100) },
    { street: '3 Mill St', ...centerPin, municipalityId: otherTown.id },
  ])
    await submitAssessment(county, { ...building, dwellingType: 'multi_family' });

  const { areas } = await client.getCoverage({ params: { id: county.incident.id } });
  const { properties } = await client.listProperties({
    query: { incidentId: county.incident.id, areaId: area.id, sort: 'address', order: 'asc' },
  });

  expect(areas).toMatchObject([{ addressCount: 3, damagedCount: 2 }]);
  expect(properties.map(property => property.street)).toEqual(['1 Mill St', '2 Mill St']);
});

test.each([
  { designations: 'major,flattened' },
  { designations: '' },
  { minDamagePercent: 101 },
  { layout: 'packet' },
  { layout: 'fema_ia', format: 'xlsx' },
  { layout: 'fema_ia', counted: 'all' },
] as const)('%j is refused', async query => {
  await expect(downloadExport(organization, { format: 'csv', ...query })).rejects.toMatchObject({
    code: 'validation_failed',
  });
});

test.each([undefined, 'packet'] as const)(
  'a PDF with layout %s names each filter',
  async layout => {
    const text = await readPdfText(
      await downloadExport(organization, {
        format: 'pdf',
        layout,
        municipalityId: municipality.id,
        areaId,
        designations: 'destroyed,major',
        minDamagePercent: 50,
        status: 'submitted',
        flag: 'no_value',
        assessorId: assessor.user.id,
      }),
    );
    expect(text).toContain(
      `Barre city · Area: North End · Major or Destroyed · Damage of 50% or more · Submitted · No value · Assessed by ${assessor.user.displayName}`,
    );
    expect(
      await readPdfText(await downloadExport(organization, { format: 'pdf', layout })),
    ).toContain('The whole incident');
  },
);
