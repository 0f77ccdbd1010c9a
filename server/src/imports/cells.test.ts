import { expect, test } from 'vitest';
import { readCsv } from '../../../test/support/api/exportFiles';
import {
  createSheet,
  createUpload,
  importSpreadsheet,
  listImportedRecords,
  openEmptyIncident,
  previewSpreadsheet,
} from '../../../test/support/api/spreadsheets';
import { createWorkbook } from '../../../test/support/data/gisFiles';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();
const organization = await server.createOrganization();

test.each([
  [
    { Address: '12 MAIN ST APT 2, Barre VT', Zip: 5641 },
    {},
    { street: '12 Main St', unit: 'Apt 2', postalCode: '05641' },
  ],
  [
    { Damage: 'Destroyed (>50%)', 'Structure type': 'Mobile Home' },
    {},
    { designation: 'destroyed', dwellingType: 'manufactured' },
  ],
  [
    { 'Est. loss': '$12,500.50', 'Home value': '200k' },
    {},
    { estimatedLoss: 1_250_050, structureValue: 20_000_000 },
  ],
  [
    { Loss: '12.500,50', Phone: '8025550142.0' },
    {},
    { estimatedLoss: 1_250_050, contactPhone: '8025550142' },
  ],
  [
    { Address: null, 'Street Number': 7, 'Street Name': 'Ash', 'Street Type': 'Other' },
    {},
    { street: '7 Ash' },
  ],
  [
    { Loss: '1e+05', 'Home value': '2.15E+05' },
    {},
    { estimatedLoss: 10_000_000, structureValue: 21_500_000 },
  ],
  [{ Loss: 1234.56789 }, {}, { estimatedLoss: 123_457 }],
  [
    { Loss: 'N/A', Insured: '', Displaced: '?' },
    {},
    { estimatedLoss: null, insured: 'unknown', occupantsDisplaced: null },
  ],
  [
    { '% damage': '40%', Insured: 'Y', Displaced: 'no' },
    {},
    { damagePercent: 40, insured: 'yes', occupantsDisplaced: false },
  ],
  [{ '% damage': 0.4 }, { percentScale: 'fraction' }, { damagePercent: 40 }],
  [{ '% damage': 1 }, { percentScale: 'percent' }, { damagePercent: 1 }],
  [{ 'Water depth (ft)': 2.5 }, {}, { waterDepthInches: 30 }],
  [{ Depth: 3 }, { depthUnit: 'feet' }, { waterDepthInches: 36 }],
  [{ Date: '8/7/24' }, { dateOrder: 'day_first' }, { visitedAt: '2024-07-08T12:00:00.000Z' }],
  [{ Date: 'Thursday, July 11, 2024' }, {}, { visitedAt: '2024-07-11T12:00:00.000Z' }],
  [{ Date: '11-Jul-24' }, {}, { visitedAt: '2024-07-11T12:00:00.000Z' }],
  [{ Date: '14.07.2024 9:30' }, {}, { visitedAt: '2024-07-14T12:00:00.000Z' }],
  [
    { Owner: 'Rosa Peña', Phone: '802-555-0142 x12' },
    {},
    { contactName: 'Rosa Peña', contactPhoneExtension: '12' },
  ],
  [{ 'Utilities disrupted': 'gas; Electric' }, {}, { utilities: ['electric', 'gas'] }],
  [{ 'Special needs': 'Yes' }, {}, { specialNeeds: true, specialNeedsCategories: ['other'] }],
  [{ 'Special needs note': 'No.' }, {}, { specialNeeds: false, specialNeedsNote: null }],
  [{ 'Special needs note': 'No power for oxygen' }, {}, { specialNeeds: true }],
  [{ Inspector: 'Grace Okafor' }, {}, { source: { observerName: 'Grace Okafor' } }],
  [
    { Damage: 'Red tag' },
    { mapping: { designation: { values: { 'Red tag': 'major' } } } },
    { designation: 'major' },
  ],
] as const)('%j with %j', async (row, query, expected) => {
  const target = await openEmptyIncident(organization);
  expect((await importSpreadsheet(target, createSheet([row]), query)).skippedRows).toEqual([]);
  expect(await listImportedRecords(target)).toMatchObject([expected]);
});

test.each([
  ['dateOrder', { Date: '8/7/2024' }, 'Row 2 has “8/7/2024” under Date'],
  ['percentScale', { '% damage': 0.4 }, 'a fraction or a percent'],
  ['depthUnit', { Depth: 3 }, 'in inches or in feet'],
])('an ambiguous value needs %s', async (name, row, message) => {
  await expect(importSpreadsheet(organization, createSheet([row]))).rejects.toMatchObject({
    fieldErrors: { [name]: expect.stringContaining(message) },
  });
});

test('another date in the column decides the order', async () => {
  const sheet = createSheet([{ Date: '8/7/2024' }, { Date: '7/14/2024' }]);
  const { questions, sampleRows } = await previewSpreadsheet(organization, sheet);
  expect([questions, sampleRows[0]!.visitedAt]).toEqual([[], '2024-08-07T12:00:00.000Z']);
});

test.each([
  [{ Damage: 'Moderate' }, 'Damage designation “Moderate”: Choose what it means.'],
  [{ Damage: 'Minor/Major' }, 'Choose what it means'],
  [{ Damage: 'constructor' }, 'Choose what it means'],
  [{ Town: 'Springfield' }, 'Municipality “Springfield”'],
  [{ Address: '' }, 'Enter the street address.'],
  [{ Loss: '200.000' }, 'Estimated loss “200.000”: Enter dollars like'],
  [{ Loss: '-5' }, 'Estimated loss “-5”'],
  [{ Date: '2/30/2024' }, 'Enter a date with its year'],
  [{ Date: 45484 }, 'Enter a date with its year'],
  [{ Date: '7/14/2072' }, 'This date is in the future.'],
  [{ Date: '7/14/2023' }, 'Date of the visit “7/14/2023”: The incident began on Jul 10, 2024.'],
  [{ Lat: 44.2, Long: 72.5 }, 'Longitude has no minus sign.'],
  [{ Phone: '555-0142' }, 'with the area code'],
])('%j is unreadable', async (row, message) => {
  expect((await previewSpreadsheet(organization, createSheet([{}, row]))).skippedRows).toEqual([
    { reason: 'unreadable', message: expect.stringContaining(message), count: 1, rowNumbers: [3] },
  ]);
});

test('the incident’s first day begins in the time zone of the import', async () => {
  const dates = ['July 10, 2024', '2024-07-10T04:00:00Z', '2024-07-10T03:59:00Z'];
  const sheet = createSheet(dates.map(date => ({ Date: date })));
  expect(
    await previewSpreadsheet(organization, sheet, { timeZone: 'America/New_York' }),
  ).toMatchObject({ newCount: 2, skippedRows: [{ reason: 'unreadable', rowNumbers: [4] }] });
});

test('unreadable rows download with their number and cause, and import once corrected', async () => {
  const target = await openEmptyIncident(organization);
  const sheet = [
    ['Damage in Barre'],
    [''],
    ...createSheet([{}, { Damage: 'No Damage' }, { Damage: 'Mjr', Notes: '=1+1' }]),
  ];
  expect(await importSpreadsheet(target, sheet)).toMatchObject({
    createdCount: 1,
    skippedRows: [
      { reason: 'skipped_value', rowNumbers: [5] },
      { reason: 'unreadable', rowNumbers: [6] },
    ],
  });
  const bytes = await target.admin.client.extractUnreadableRows(createUpload(target, sheet));
  expect(readCsv(bytes)).toMatchObject([
    { 'Original row': '6', 'Import problem': expect.stringContaining('Mjr'), Notes: "'=1+1" },
  ]);

  await importSpreadsheet(
    target,
    Buffer.from(Buffer.from(bytes).toString().replace('"Mjr"', 'Major')),
  );
  expect((await listImportedRecords(target))[0]).toMatchObject({
    street: '3 Elm St',
    damageDescription: '=1+1',
  });
});

test('a workbook with several sheets needs a choice, and its date cells need none', async () => {
  const rows = createSheet([{ Date: new Date('2024-08-07') }]);
  const workbook = await createWorkbook({ Notes: [['Read me']], Damage: rows });
  expect(
    await organization.admin.client.previewSpreadsheet(createUpload(organization, workbook)),
  ).toEqual({ layerNames: ['Notes', 'Damage'], sheet: null });
  expect(await previewSpreadsheet(organization, workbook, { layer: 'Damage' })).toMatchObject({
    problem: null,
    sampleRows: [{ rowNumber: 2, visitedAt: '2024-08-07T12:00:00.000Z' }],
  });
});

test.each([
  [[], {}, 'The file is empty.'],
  [[['Address', 'Damage']], {}, 'no rows below its header'],
  [
    [
      ['Address', 'Structure type'],
      ['1 Elm St', 'House'],
    ],
    {},
    'Choose a column for the damage designation',
  ],
  [createSheet([{}]), { mapping: { unit: { column: 'Flat' } } }, 'no column "Flat"'],
  [
    createSheet([{}]),
    { mapping: { designation: { values: { Minor: 'slight' } } } },
    '"slight" is not an option',
  ],
])('%j with %j is refused', async (rows, query, message) => {
  await expect(importSpreadsheet(organization, rows, query)).rejects.toThrow(message);
});
