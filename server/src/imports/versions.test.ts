import { isImportedRecord } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createRevision,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { downloadExport, readCsv } from '../../../test/support/api/exportFiles';
import {
  createSheet,
  fetchTotals,
  importSpreadsheet,
  listImportedRecords,
  openEmptyIncident,
  previewSpreadsheet,
} from '../../../test/support/api/spreadsheets';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

type Rows = Parameters<typeof createSheet>[0];
type Query = NonNullable<Parameters<typeof importSpreadsheet>[2]>;

const UNCHANGED = { Address: '1 Ash St' };
const HOUSE = { Address: '12 Main St' };
const CABIN = { Address: '9 Camp Rd' };
const ROAD = { Address: 'Hill Rd', 'Structure type': 'Road' };
const BUSINESS = { 'Structure type': 'Business' };
const CHANGED = { similarRows: 'changed' } as const;
const EXCLUDE = { missingRows: 'exclude' } as const;
const COMPARED_HEADERS = /^(Street address|Unit|Structure type|Designation|Estimated loss)/;

const server = await useTestServer();
const organization = await server.createOrganization();

function importRows(target: TestOrganization, rows: Rows, query: Query = {}) {
  return importSpreadsheet(target, createSheet(rows), { sameAddress: 'separate', ...query });
}

function previewRows(target: TestOrganization, rows: Rows, query: Query = {}) {
  return previewSpreadsheet(target, createSheet(rows), { sameAddress: 'separate', ...query });
}

async function createIncidentWith(rows: Rows, query: Query = {}) {
  const target = await openEmptyIncident(organization);
  await importRows(target, rows, { fileName: 'barre.csv', ...query });
  return target;
}

function undoImport({ id }: { id: string }) {
  return organization.admin.client.undoImport({ params: { id } });
}

async function listProperties(target: TestOrganization) {
  return readCsv(await downloadExport(target, { format: 'csv' }))
    .map(row => Object.entries(row).filter(([header]) => COMPARED_HEADERS.test(header)))
    .map(entries => entries.join(' '))
    .sort();
}

/** Asserts that `target` has the properties that a first import of `rows` gives. */
async function expectProperties(target: TestOrganization, rows: Rows) {
  const expected = await listProperties(await createIncidentWith(rows));
  expect(expected[0]).toMatch(/Structure type.*Designation.*Estimated loss/);
  expect(await listProperties(target)).toEqual(expected);
}

test.each<[string, Rows, Rows, Query]>([
  ['a designation', [UNCHANGED, HOUSE], [{ ...HOUSE, Damage: 'Major' }, UNCHANGED], {}],
  ['a cleared amount', [UNCHANGED, { ...HOUSE, Loss: 900 }], [UNCHANGED, HOUSE], {}],
  [
    'an earlier date',
    [UNCHANGED, { ...HOUSE, Date: '7/24/2024' }],
    [UNCHANGED, { ...HOUSE, Date: '7/14/2024', Damage: 'Major' }],
    {},
  ],
  ['a structure type', [UNCHANGED, HOUSE], [UNCHANGED, { ...HOUSE, ...BUSINESS }], CHANGED],
  ['the structure type of its only row', [HOUSE], [{ ...HOUSE, ...BUSINESS }], CHANGED],
  ['a unit', [UNCHANGED, HOUSE], [UNCHANGED, { ...HOUSE, Unit: '2' }], CHANGED],
  ['a misspelled street', [{ Address: '12 Mian St' }], [HOUSE], CHANGED],
  [
    'a house number beside its owner',
    [{ Address: '21 Main St', Owner: 'Ann Lee' }],
    [{ ...HOUSE, Owner: 'Ann Lee' }],
    CHANGED,
  ],
  [
    'a house number beside its position',
    [{ Address: '21 Main St', Lat: 44.2, Long: -72.5 }],
    [{ ...HOUSE, Lat: 44.2, Long: -72.5 }],
    CHANGED,
  ],
  ['a house number alone', [UNCHANGED, { Address: '21 Main St' }], [UNCHANGED, HOUSE], EXCLUDE],
  [
    'every row of an unnumbered road',
    [1, 2].map(Loss => ({ ...ROAD, Loss })),
    [10, 20, 30].map(Loss => ({ ...ROAD, Loss })),
    CHANGED,
  ],
  [
    'two of the structures at one address',
    [CABIN, CABIN, CABIN],
    [{ ...CABIN, Damage: 'Major' }, CABIN, { ...CABIN, Loss: 5 }, CABIN],
    {},
  ],
  [
    'a structure type and a road, with IDs',
    [UNCHANGED, HOUSE, ROAD].map((row, ID) => ({ ...row, ID })),
    [UNCHANGED, { ...HOUSE, ...BUSINESS }, { ...ROAD, Loss: 5 }].map((row, ID) => ({ ...row, ID })),
    {},
  ],
  [
    'a whole address, with IDs',
    [UNCHANGED, HOUSE].map((row, ID) => ({ ...row, ID })),
    [UNCHANGED, CABIN].map((row, ID) => ({ ...row, ID })),
    CHANGED,
  ],
  [
    'one site of a road for another, with IDs',
    [
      { ...UNCHANGED, ID: 1 },
      { ...ROAD, ID: 2 },
    ],
    [
      { ...UNCHANGED, ID: 1 },
      { ...ROAD, ID: 3, Loss: 5 },
    ],
    EXCLUDE,
  ],
  [
    'a designation, with renumbered IDs',
    [HOUSE, UNCHANGED].map((row, ID) => ({ ...row, ID })),
    [CABIN, { ...HOUSE, Damage: 'Major' }, UNCHANGED].map((row, ID) => ({ ...row, ID })),
    {},
  ],
  ['a removed row', [UNCHANGED, HOUSE], [UNCHANGED], EXCLUDE],
  [
    'a row to No Damage',
    [UNCHANGED, HOUSE],
    [UNCHANGED, { ...HOUSE, Damage: 'No Damage' }],
    EXCLUDE,
  ],
])(
  'a version that changes %s replaces the first, until it is undone',
  async (_name, firstRows, secondRows, answers) => {
    const target = await createIncidentWith(firstRows);
    const { questions } = await previewRows(target, secondRows);
    expect(questions.map(({ name }) => name).filter(name => name !== 'sameAddress')).toEqual(
      Object.keys(answers),
    );

    const result = await importRows(target, secondRows, answers);
    await expectProperties(target, secondRows);
    expect((await fetchTotals(target)).undecidedPropertyCount).toBe(0);
    expect(await importRows(target, secondRows)).toMatchObject({ id: result.id, createdCount: 0 });

    await undoImport(result);
    await expectProperties(target, firstRows);
    expect((await importRows(target, firstRows)).createdCount).toBe(0);
  },
);

test.each<[Rows, Rows]>([
  [
    [UNCHANGED, HOUSE],
    [UNCHANGED, { ...HOUSE, Damage: 'Major' }],
  ],
  [[{ ...ROAD, Loss: 1 }], [{ ...ROAD, Loss: 2 }]],
  [[UNCHANGED, ROAD], [UNCHANGED]],
])('versions that alternate between %j and %j each apply', async (firstRows, secondRows) => {
  const target = await createIncidentWith(firstRows);
  for (const rows of [secondRows, firstRows, secondRows, firstRows]) {
    await importRows(target, rows, { ...CHANGED, ...EXCLUDE });
    await expectProperties(target, rows);
  }
});

describe('a row that resembles an earlier one', () => {
  const rows = [
    { ...ROAD, Loss: 30 },
    { ...HOUSE, ...BUSINESS },
  ];

  test('is listed with its changes, and not imported without an answer', async () => {
    const target = await createIncidentWith([HOUSE, ROAD]);
    expect(await previewRows(target, rows)).toMatchObject({
      newCount: 0,
      matchedCount: 0,
      changedCount: 2,
      rowPairs: [
        { rowNumber: 2, isUncertain: true, formerRow: { fileName: 'barre.csv', rowNumber: 3 } },
        {
          changes: expect.arrayContaining([
            { label: 'Structure type', formerValue: 'Residential', value: 'Business' },
          ]),
        },
      ],
    });
    await expect(importRows(target, rows)).rejects.toMatchObject({
      fieldErrors: { similarRows: expect.stringContaining('row 3 of barre.csv') },
    });
  });

  test.each<[Query, Rows]>([
    [{ similarRows: 'new' }, [HOUSE, ROAD]],
    [{ similarRows: 'new', similarRowExceptions: '3', missingRows: 'keep' }, [ROAD]],
    [{ ...CHANGED, similarRowExceptions: '3', missingRows: 'keep' }, [HOUSE]],
  ])('with %j leaves %j', async (answers, keptRows) => {
    const target = await createIncidentWith([HOUSE, ROAD]);
    expect((await previewRows(target, rows, answers)).newCount).toBe(keptRows.length);
    await importRows(target, rows, answers);
    await expectProperties(target, [...keptRows, ...rows]);
  });

  test('is paired with the row that has most of its values', async () => {
    const sites = ['Culvert', 'Washout'].map(Notes => ({ ...ROAD, Notes }));
    const target = await createIncidentWith(sites);
    const { rowPairs } = await previewRows(target, [
      ROAD,
      { ...sites[1], Loss: 5 },
      { ...sites[0], Loss: 6 },
    ]);
    expect(rowPairs.map(pair => [pair.rowNumber, pair.formerRow.rowNumber])).toEqual([
      [3, 3],
      [4, 2],
    ]);
  });

  test('is a later visit to its property when it comes from another list', async () => {
    const target = await createIncidentWith(Array(20).fill({}));
    await importRows(target, Array(20).fill({ Damage: 'Major' }), { similarRows: 'new' });
    expect(await fetchTotals(target)).toMatchObject({
      countByDesignation: { minor: 0, major: 20 },
      undecidedPropertyCount: 20,
    });
  });
});

describe('an earlier row', () => {
  test('is missing from an unrelated file only when that has its file’s name', async () => {
    const target = await createIncidentWith([HOUSE]);
    expect((await previewRows(target, [CABIN])).questions).toEqual([]);
    expect(
      (await previewRows(target, [CABIN], { fileName: 'barre.csv' })).missingRows,
    ).toMatchObject([{ street: HOUSE.Address, rowNumber: 2 }]);
  });

  test('is not missing when its new version cannot be read', async () => {
    const target = await createIncidentWith([UNCHANGED, HOUSE]);
    await importRows(target, [UNCHANGED, { ...HOUSE, Damage: 'Mjr' }], EXCLUDE);
    await expectProperties(target, [UNCHANGED, HOUSE]);
  });

  test('is excluded with its former versions, and a field visit to it still counts', async () => {
    const target = await createIncidentWith([UNCHANGED, HOUSE, CABIN]);
    await importRows(target, [UNCHANGED, { ...HOUSE, Damage: 'Major' }, CABIN]);
    await submitAssessment(target, { street: CABIN.Address });
    expect(await importRows(target, [UNCHANGED], EXCLUDE)).toMatchObject({ removedCount: 2 });
    expect(await fetchTotals(target)).toMatchObject({ countedTotal: 2, excludedCount: 3 });
  });

  test('that another row repeats does not take that row to its new address', async () => {
    const [first, second] = ['Ann Lee', 'Sam Ortiz'].map(Owner => ({ ...CABIN, Owner }));
    const target = await createIncidentWith([first!, second!], { sameAddress: 'repeats' });
    await importRows(target, [{ ...first, ...HOUSE }, second!], {
      ...CHANGED,
      missingRows: 'keep',
    });
    await expectProperties(target, [HOUSE, CABIN]);
  });
});

describe('a changed row', () => {
  const rows = [{ ...HOUSE, ...BUSINESS, Date: '7/14/2024' }];

  test('has its own source and date, and is an imported record unlike a correction of it', async () => {
    const target = await createIncidentWith([HOUSE]);
    const [original] = await listImportedRecords(target);
    await importRows(target, [CABIN, ...rows], { ...CHANGED, fileName: 'barre-2.csv' });
    const record = (await listImportedRecords(target)).at(-1)!;
    expect(record).toMatchObject({
      supersedesId: original!.id,
      source: { fileName: 'barre-2.csv', rowNumber: 3 },
      visitedAt: expect.stringContaining('2024-07-14'),
    });
    const id = randomUUID();
    await sendWrite(
      target.admin,
      createRevision(record, { id, version: 0, supersedesId: record.id }),
    );
    const records = await listImportedRecords(target);
    expect(records.filter(entry => !isImportedRecord(entry))).toMatchObject([{ id }]);

    expect((await previewRows(target, [CABIN, HOUSE])).rowPairs).toMatchObject([
      { formerRow: { state: 'corrected' } },
    ]);
    await importRows(target, [CABIN, HOUSE], CHANGED);
    await expectProperties(target, [CABIN, HOUSE]);
  });

  test('replaces an approved record once it is approved', async () => {
    const target = await createIncidentWith([HOUSE]);
    await sendReview(target.reviewer, (await listImportedRecords(target))[0]!, 'approve');
    await importRows(target, rows, CHANGED);
    await expectProperties(target, [HOUSE]);
    const record = (await listImportedRecords(target)).find(entry => entry.supersedesId)!;
    await sendReview(target.reviewer, record, 'approve');
    await expectProperties(target, rows);
  });

  test('keeps a reviewer’s exclusion', async () => {
    const target = await createIncidentWith([HOUSE]);
    const { id } = (await listImportedRecords(target))[0]!;
    await target.reviewer.client.setExclusion({ params: { id }, body: { reason: 'practice' } });
    await importRows(target, rows, CHANGED);
    expect((await fetchTotals(target)).countedTotal).toBe(0);
  });

  test('counts once when two admins import different versions at once', async () => {
    const target = await createIncidentWith([ROAD]);
    await Promise.allSettled(
      [1, 2, 2].map(Loss => importRows(target, [{ ...ROAD, Loss }], CHANGED)),
    );
    const { countedTotal, estimatedLossTotal } = await fetchTotals(target);
    expect(countedTotal).toBe(1);
    expect([100, 200]).toContain(estimatedLossTotal);
  });
});

test('answers do not apply to rows that were imported after the preview', async () => {
  const target = await createIncidentWith([UNCHANGED, HOUSE]);
  const { importCount } = await previewRows(target, [UNCHANGED]);
  await importRows(target, [UNCHANGED, HOUSE, CABIN]);
  await expect(
    importRows(target, [UNCHANGED], { ...EXCLUDE, seenImportCount: importCount }),
  ).rejects.toMatchObject({ statusCode: 409 });
  expect((await fetchTotals(target)).countedTotal).toBe(3);
});

test('the versions of a list are undone newest first', async () => {
  const target = await createIncidentWith([HOUSE]);
  const second = await importRows(target, [{ ...HOUSE, Loss: 5 }], CHANGED);
  const third = await importRows(target, [{ ...HOUSE, ...BUSINESS }], {
    ...CHANGED,
    fileName: 'barre-3.csv',
  });
  await expect(undoImport(second)).rejects.toThrow('barre-3.csv');
  for (const result of [third, second]) await undoImport(result);
  await expectProperties(target, [HOUSE]);
});

test('an older, shorter version that is sent again is an import of its own', async () => {
  const target = await createIncidentWith([UNCHANGED]);
  await importRows(target, [UNCHANGED, HOUSE]);
  const result = await importRows(target, [UNCHANGED], EXCLUDE);
  expect(result.removedCount).toBe(1);
  await undoImport(result);
  await expectProperties(target, [UNCHANGED, HOUSE]);
});

test('an interrupted version resumes with the same answers', async () => {
  const target = await createIncidentWith(Array(103).fill({}));
  const rows = Array(102).fill({ Damage: 'Major' });
  const answers = { ...CHANGED, similarRowExceptions: '103', ...EXCLUDE };
  await server.pool.query(
    'ALTER TABLE imported_rows ADD CONSTRAINT failure CHECK (row_number < 103) NOT VALID',
  );
  await expect(importRows(target, rows, answers)).rejects.toMatchObject({ statusCode: 500 });
  await server.pool.query('ALTER TABLE imported_rows DROP CONSTRAINT failure');

  expect(await importRows(target, rows, answers)).toMatchObject({
    createdCount: 2,
    removedCount: 2,
  });
  await expectProperties(target, rows);
});
