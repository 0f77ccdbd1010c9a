import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { downloadExport, readCsv } from '../../../test/support/api/exportFiles';
import {
  fetchTotals,
  importSpreadsheet,
  openEmptyIncident,
  previewSpreadsheet,
} from '../../../test/support/api/spreadsheets';
import { getTestDataPath, hasTestData } from '../../../test/support/data/testData';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const GLASS_FIRE_PATH = 'damage-records/calfire_dins_glass_2020.csv';
const GLASS_FIRE_TOTALS = { affected: 229, minor: 40, major: 13, destroyed: 1528 };

const server = await useTestServer();

function createGlassFireQuery({ municipality }: TestOrganization) {
  return {
    sameAddress: 'separate' as const,
    mapping: {
      municipality: { value: municipality.id },
      structureType: {
        values: { 'Mixed Commercial/Residential': 'business', Hospital: 'business' },
      },
    },
  };
}

describe.skipIf(!hasTestData)('published damage lists', { timeout: 300_000 }, () => {
  test('the Glass fire gives its totals, and so does its export in an empty incident', async () => {
    const organization = await server.createOrganization();
    const file = await readFile(getTestDataPath(GLASS_FIRE_PATH));
    const query = createGlassFireQuery(organization);
    const preview = await previewSpreadsheet(organization, file, query);
    expect(preview.skippedRows.map(({ message, count }) => [message, count])).toEqual([
      ['Damage designation “No Damage”', 2952],
      ['Damage designation “Inaccessible”', 5],
    ]);
    expect(preview.targets.map(({ column }) => column).join()).not.toContain('(parcel)');
    expect(preview.newCountByDesignation).toEqual(GLASS_FIRE_TOTALS);
    await importSpreadsheet(organization, file, query);
    const { countByDesignation, countByStructureType } = await fetchTotals(organization);
    expect(countByDesignation).toEqual(GLASS_FIRE_TOTALS);

    for (const format of ['csv', 'xlsx'] as const) {
      const target = await openEmptyIncident(organization);
      await importSpreadsheet(target, await downloadExport(organization, { format }));
      expect(await fetchTotals(target)).toMatchObject({ countByDesignation, countByStructureType });
    }
  });

  test.each(['GLOBALID', ''])(
    'an edited, reversed version of the Glass fire with the ID column %j gives its own totals',
    async column => {
      const organization = await server.createOrganization();
      const { sameAddress, mapping } = createGlassFireQuery(organization);
      const query = { sameAddress, mapping: { ...mapping, rowId: { column } } };
      const file = await readFile(getTestDataPath(GLASS_FIRE_PATH));
      const edits = [
        { '* Damage': 'Major (26-50%)' },
        { '* Damage': 'No Damage' },
        { '* Structure Type': 'School' },
        { '* Street Number': '7' },
        { '* Street Name': 'Fir', Latitude: '', Longitude: '' },
      ];
      const records = readCsv(file).map((record, index) => ({ ...record, ...edits[index % 40] }));
      const editedFile = [
        Object.keys(records[0]!),
        ...records.slice(50).reverse().map(Object.values),
      ];
      const reference = await openEmptyIncident(organization);
      await importSpreadsheet(reference, editedFile, query);
      const { countByDesignation, countByStructureType } = await fetchTotals(reference);
      expect(countByDesignation).not.toEqual(GLASS_FIRE_TOTALS);

      await importSpreadsheet(organization, file, query);
      const answers = { similarRows: 'changed', missingRows: 'exclude' } as const;
      const { id } = await importSpreadsheet(organization, editedFile, { ...query, ...answers });
      expect(await fetchTotals(organization)).toMatchObject({
        countByDesignation,
        countByStructureType,
      });
      await organization.admin.client.undoImport({ params: { id } });
      expect((await fetchTotals(organization)).countByDesignation).toEqual(GLASS_FIRE_TOTALS);
    },
  );

  test('the Cedar Rapids workbook gives 140 records to verify', async () => {
    const organization = await server.createOrganization();
    const file = await readFile(getTestDataPath('damage-records/cedar_rapids_placards_2020.xlsx'));
    const mapping = {
      municipality: { value: organization.municipality.id },
      designation: { value: 'major' },
      structureType: { values: { 'EXEMPT COMM': 'business' } },
    };
    expect(await importSpreadsheet(organization, file, { mapping })).toMatchObject({
      createdCount: 140,
      skippedRows: [],
    });
    expect(await fetchTotals(organization)).toMatchObject({
      countedTotal: 140,
      addressToVerifyCount: 140,
    });
  });
});
