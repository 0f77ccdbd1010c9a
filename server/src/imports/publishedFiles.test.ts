import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { downloadExport } from '../../../test/support/api/exportFiles';
import {
  fetchTotals,
  importSpreadsheet,
  openEmptyIncident,
  previewSpreadsheet,
} from '../../../test/support/api/spreadsheets';
import { getTestDataPath, hasTestData } from '../../../test/support/data/testData';
import { useTestServer } from '../../../test/support/server/useTestServer';

const GLASS_FIRE_TOTALS = { affected: 229, minor: 40, major: 13, destroyed: 1528 };

const server = await useTestServer();

describe.skipIf(!hasTestData)('published damage lists', { timeout: 300_000 }, () => {
  test('the Glass fire gives its totals, and so does its export in an empty incident', async () => {
    const organization = await server.createOrganization();
    const file = await readFile(getTestDataPath('damage-records/calfire_dins_glass_2020.csv'));
    const query = {
      sameAddress: 'separate' as const,
      mapping: {
        municipality: { value: organization.municipality.id },
        structureType: {
          values: { 'Mixed Commercial/Residential': 'business', Hospital: 'business' },
        },
      },
    };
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
