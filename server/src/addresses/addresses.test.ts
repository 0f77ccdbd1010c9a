import { getBoundsAround, type AddressPage } from '@aftermark/domain';
import { PassThrough } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createStreetRows,
  formatAddressFile,
  getStreetPosition,
  importRows,
} from '../../../test/support/addressFiles';
import { submitAssessment } from '../../../test/support/assessmentWrites';
import { getTestDataPath, hasTestData } from '../../../test/support/testData';
import { useTestServer } from '../../../test/support/useTestServer';
import { listAddressPositions } from './addressQueries';
import { importAddresses, importAddressFile } from './import/importAddresses';
import { ADDRESS_PAGE_SIZE } from './readAddressPage';

const server = await useTestServer();
let organization: Awaited<ReturnType<typeof server.createOrganization>>;

beforeEach(async () => {
  organization = await server.createOrganization();
});

function pullPage(since?: string): Promise<AddressPage> {
  return organization.assessor.client.pullAddresses({ query: { since } });
}

async function pullPages(since?: string): Promise<AddressPage[]> {
  const page = await pullPage(since);
  return page.hasMore ? [page, ...(await pullPages(page.cursor))] : [page];
}

async function geocodePosition(query = getStreetPosition(0)) {
  return (await organization.assessor.client.reverseGeocode({ query })).candidates;
}

function getIdsByStreet({ points }: AddressPage): Record<string, number> {
  return Object.fromEntries(points.map(([id, street]) => [street, id]));
}

describe('import', () => {
  it('keeps the ids of respelled, moved and renamed points, and sends only the changes', async () => {
    await importRows(organization, [
      ...createStreetRows(5),
      { street: '9 Old Rd', eastM: 200, guid: 'g9' },
    ]);
    const firstPage = await pullPage();
    const ids = getIdsByStreet(firstPage);

    const report = await importRows(organization, [
      { street: '1 Canal St', eastM: 0 },
      { street: '2 Canal Street', eastM: 20 },
      { street: '3 Canal St', eastM: 3_000 },
      { street: '4A Canal St', eastM: 60 },
      { street: '9 New Rd', eastM: 201, guid: 'g9' },
      { street: '7 Quarry Rd', eastM: 500 },
    ]);

    expect(report).toMatchObject({
      addedCount: 1,
      updatedCount: 4,
      unchangedCount: 1,
      removedCount: 1,
    });
    const page = await pullPage(firstPage.cursor);
    expect(getIdsByStreet(page)).toEqual({
      '2 Canal Street': ids['2 Canal St'],
      '3 Canal St': ids['3 Canal St'],
      '4A Canal St': ids['4 Canal St'],
      '9 New Rd': ids['9 Old Rd'],
      '7 Quarry Rd': expect.toSatisfy(id => !Object.values(ids).includes(id)),
    });
    expect(page).toMatchObject({
      deletedIds: [ids['5 Canal St']],
      totalCount: 6,
      isFirstPage: false,
    });
  });

  it('keeps the stored points in append mode, and skips repeated rows', async () => {
    await importRows(organization, createStreetRows(2));
    const row = { street: '7 Quarry Rd', eastM: 0 };
    expect(await importRows(organization, [row, row], { mode: 'append' })).toMatchObject({
      addedCount: 1,
      unchangedCount: 2,
      removedCount: 0,
      skippedRows: [{ reason: 'repeated', count: 1, rowNumbers: [3] }],
    });
  });

  it('changes nothing when the end of the file is invalid', async () => {
    await importRows(organization, createStreetRows(2));
    const page = await pullPage();
    const body = new Blob([formatAddressFile(createStreetRows(3_000)), Uint8Array.of(0xff)]);
    await expect(organization.admin.client.importAddresses({ body })).rejects.toMatchObject({
      statusCode: 422,
      fieldErrors: { encoding: expect.stringContaining('not valid utf-8') },
    });
    expect(await pullPage()).toEqual(page);
  });

  it('accepts assessments and refuses a second import while one runs', async () => {
    await importRows(organization, createStreetRows(1));
    const lockHolder = await server.pool.connect();
    await lockHolder.query('BEGIN; LOCK address_municipality_names IN SHARE MODE');
    const runningImport = importRows(organization, createStreetRows(3));
    try {
      // The import now waits in its last step, with all of its locks.
      await vi.waitUntil(
        async () =>
          (
            await lockHolder.query(
              `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
            )
          ).rowCount,
        10_000,
      );
      expect(await submitAssessment(organization)).toMatchObject({ status: 'submitted' });
      expect(await geocodePosition()).toHaveLength(1);
      await expect(importRows(organization, createStreetRows(2))).rejects.toThrow(
        'Another address import is running',
      );
    } finally {
      lockHolder.release(true);
    }
    expect(await runningImport).toMatchObject({ addedCount: 2 });
  });

  it('rolls back when the upload is aborted', async () => {
    const upload = new PassThrough();
    const runningImport = importAddresses(server.pool, organization.id, upload);
    upload.write(formatAddressFile(createStreetRows(3_000)), () =>
      upload.destroy(new Error('aborted')),
    );
    await expect(runningImport).rejects.toThrow('aborted');
    expect(await importRows(organization, createStreetRows(1))).toMatchObject({
      addedCount: 1,
      removedCount: 0,
    });
  });

  it('previews the start of a truncated gzip file without storing it', async () => {
    const bytes = gzipSync(formatAddressFile(createStreetRows(40_000)));
    const preview = await organization.admin.client.previewAddressImport({
      body: new Blob([bytes.subarray(0, -100)]),
    });
    expect(preview).toMatchObject({
      columnNames: { fullAddress: 'address', municipality: 'town' },
      problem: null,
    });
    expect(preview.points[0]).toMatchObject({ street: '1 Canal St' });
    expect((await pullPage()).totalCount).toBe(0);
  });
});

describe('download', () => {
  it('converges when an import commits between two pages', async () => {
    const rows = createStreetRows(ADDRESS_PAGE_SIZE * 2 + 500);
    await importRows(organization, rows);
    const firstPage = await pullPage();
    const retainedRows = rows.filter((_row, index) => index % 3 === 0);
    await importRows(
      organization,
      retainedRows.map((row, index) => ({ ...row, dollars: index % 2 })),
    );

    const streetsById = new Map<number, string>();
    for (const page of [firstPage, ...(await pullPages(firstPage.cursor))]) {
      for (const [id, street] of page.points) streetsById.set(id, street);
      for (const id of page.deletedIds) streetsById.delete(id);
    }
    expect([...streetsById.values()].sort()).toEqual(retainedRows.map(row => row.street).sort());
    expect((await pullPages()).flatMap(page => page.deletedIds)).toEqual([]);
  });

  it('restarts for a cursor of another database epoch, and refuses a malformed one', async () => {
    await importRows(organization, createStreetRows(2));
    const page = await pullPage();
    expect(await pullPage(page.cursor)).toMatchObject({
      points: [],
      mappings: null,
      cursor: page.cursor,
    });
    expect(await pullPage(`0${page.cursor}`)).toEqual(page);
    await expect(pullPage('yesterday')).rejects.toMatchObject({ statusCode: 422 });
  });

  it("shows nothing of another organization's points", async () => {
    await importRows(await server.createOrganization(), createStreetRows(2));
    expect(await pullPage()).toMatchObject({ points: [], totalCount: 0 });
    expect(await geocodePosition()).toEqual([]);
  });
});

describe('lookups', () => {
  it("lists the five nearest addresses within 100 m, with a building's units under one entry", async () => {
    const units = ['10', '9', '2'].map(unit => ({ street: '50 Mill St', unit, eastM: 5 }));
    await importRows(organization, [...createStreetRows(8), ...units]);

    const candidates = await geocodePosition(getStreetPosition(4));
    expect(candidates.map(({ street }) => street)).toEqual([
      '50 Mill St',
      '1 Canal St',
      '2 Canal St',
      '3 Canal St',
      '4 Canal St',
    ]);
    expect(candidates[0]).toMatchObject({
      unit: null,
      units: [{ unit: '2' }, { unit: '9' }, { unit: '10' }],
    });
    expect(await geocodePosition(getStreetPosition(-99))).toHaveLength(1);
    expect(await geocodePosition(getStreetPosition(-101))).toEqual([]);
  });

  it("follows the municipality list and keeps an admin's mapping across imports", async () => {
    const { admin, municipality } = organization;
    const rows = [{ street: '1 State St', eastM: 0, town: 'MONTPELIER' }];
    await importRows(organization, rows);
    expect(await geocodePosition()).toMatchObject([{ municipalityId: null }]);

    const city = await admin.client.createMunicipality({
      body: { ...municipality, name: 'Montpelier city' },
    });
    expect(await geocodePosition()).toMatchObject([{ municipalityId: city.id }]);

    const mapping = { name: 'Montpelier', municipalityId: municipality.id };
    await admin.client.mapMunicipalityName({ body: mapping });
    await importRows(organization, rows);
    expect(await geocodePosition()).toMatchObject([{ municipalityId: municipality.id }]);
    expect((await admin.client.getAddressSummary()).municipalityNames).toEqual([
      { ...mapping, pointCount: 1, isMapped: true },
    ]);

    const municipalityId = (await server.createOrganization()).municipality.id;
    await expect(
      admin.client.mapMunicipalityName({ body: { ...mapping, municipalityId } }),
    ).rejects.toMatchObject({ statusCode: 404 });
  });

  it('returns every point of a small map view, and thins a large one', async () => {
    await importRows(organization, createStreetRows(2_000));
    const listPositions = (radiusM: number) =>
      listAddressPositions(
        server.pool,
        organization.id,
        getBoundsAround(getStreetPosition(0), radiusM),
      );
    expect(await listPositions(210)).toHaveLength(11);
    expect((await listPositions(40_000)).length).toSatisfy(count => count >= 40 && count <= 82);
  });
});

it.runIf(hasTestData)(
  'imports Vermont from CSV and GeoJSON alike, and sends it in under 1 MB',
  async () => {
    const importFile = (extension: string) =>
      importAddressFile(
        server.pool,
        organization.id,
        getTestDataPath(`address-points/vt_washington_county_e911.${extension}`),
      );
    expect(await importFile('csv')).toMatchObject({ addedCount: 29_427, skippedRows: [] });
    expect(await importFile('geojson.gz')).toMatchObject({ addedCount: 0, unchangedCount: 29_427 });

    expect((await geocodePosition({ lat: 44.20084, lng: -72.49227 }))[0]).toMatchObject({
      street: '31 Onward St',
      postalCode: '05641',
    });
    const pages = await pullPages();
    expect(pages.flatMap(page => page.points)).toHaveLength(29_427);
    expect(
      pages.reduce((sum, page) => sum + gzipSync(JSON.stringify(page)).length, 0),
    ).toBeLessThan(1_000_000);
  },
);
