import { getBoundsAround, type AddressPage } from '@aftermark/domain';
import { PassThrough } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createStreetRows,
  formatAddressFile,
  getStreetPosition,
  importRows,
} from '../../../test/support/api/addressFiles';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  createArea,
  createOutcome,
  getPointIdsByAddress,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import { getTestDataPath, hasTestData } from '../../../test/support/data/testData';
import { useTestServer } from '../../../test/support/server/useTestServer';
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

  it('keeps the id of the only point at a position when its street and unit both change', async () => {
    const units = ['1', '2'].map(unit => ({ street: '9 Mill St', unit, eastM: 50 }));
    await importRows(organization, [{ street: '1 Canal St', unit: 'Floor 1', eastM: 0 }, ...units]);
    const report = await importRows(organization, [
      { street: '1A Canal St', eastM: 0 },
      { ...units[0], unit: '7' },
    ]);
    expect(report).toMatchObject({ updatedCount: 1, addedCount: 1, removedCount: 2 });
  });

  it('stores nothing above maxRemovedCount, and counts what coverage would lose', async () => {
    const { admin, incident } = organization;
    await importRows(organization, createStreetRows(4));
    const page = await pullPage();
    const idsByAddress = await getPointIdsByAddress(admin);
    const ids = [1, 2, 3].map(number => idsByAddress.get(`${number} Canal St`)!);
    await createArea(organization, 'Canal', ids);
    await sendOutcomes(
      admin,
      incident,
      [ids[0], ids[1], ids[1]].map(id => createOutcome(id)),
    );

    expect(
      await importRows(organization, createStreetRows(1), { maxRemovedCount: 2 }),
    ).toMatchObject({
      needsConfirmation: true,
      removedCount: 3,
      lostWork: { outcomeCount: 1, areaPointCount: 2, visitRequestCount: 0 },
    });
    expect(await pullPage()).toEqual(page);
    await importRows(organization, createStreetRows(1), { maxRemovedCount: 3 });
    expect((await pullPage()).totalCount).toBe(1);
  });

  it('stores a floor only where floors distinguish the points of an address', async () => {
    const lines = ['1 Elm St,1', '2 Elm St,1', '2 Elm St,2', '3 Elm St,', '3 Elm St,2'];
    await organization.admin.client.importAddresses({
      body: new Blob(['address,floor,y,x\n', ...lines.map(line => `${line},44,-72\n`)]),
    });
    expect([...(await getPointIdsByAddress(organization.admin)).keys()]).toEqual([
      '1 Elm St',
      '2 Elm St Floor 1',
      '2 Elm St Floor 2',
      '3 Elm St',
      '3 Elm St Floor 2',
    ]);
  });

  it('lists the points that have only a postal city under a name of their own', async () => {
    const { admin, municipality } = organization;
    await admin.client.importAddresses({
      body: new Blob([
        'address,Inc_Muni,Post_Comm,y,x\n1 Elm St,Barre,Barre,44,-72\n2 Elm St,,BARRE,44,-72',
      ]),
    });
    expect((await admin.client.getAddressSummary()).municipalityNames).toMatchObject([
      { name: 'Barre', municipalityId: municipality.id },
      { name: 'Barre (postal city)', municipalityId: null },
    ]);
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

  it('keeps the points of a renamed municipality, and tells phones', async () => {
    const { admin, municipality } = organization;
    await importRows(organization, [{ street: '1 State St', eastM: 0, town: municipality.name }]);
    const { cursor } = await pullPage();

    for (const name of ['Riverside', 'Riverside Heights']) {
      await admin.client.updateMunicipality({ params: { id: municipality.id }, body: { name } });
      expect(await geocodePosition()).toMatchObject([{ municipalityId: municipality.id }]);
    }
    expect((await pullPage(cursor)).mappings).toEqual([
      { name: expect.any(String), municipalityId: municipality.id },
    ]);
  });

  it('stores and sends the site type, unit count and parcel ID', async () => {
    await organization.admin.client.importAddresses({
      body: new Blob([
        'address,lat,lng,SITETYPE,ResUnitCnt,PARCEL_NO\n',
        '1 Canal St,44.1,-72.6,Multi-Family Complex,4,06-035-0016\n',
        '0 Canal St,44.2,-72.6,,0,\n',
      ]),
    });
    expect(await geocodePosition()).toMatchObject([
      { siteType: 'Multi-Family Complex', unitCount: 4, parcelId: '06-035-0016' },
    ]);
    const { points, details } = await pullPage();
    expect(points.map(point => point.length)).toEqual([8, 8]);
    expect(details).toEqual([
      ['Multi-Family Complex', 4, '06-035-0016'],
      [null, null, null],
    ]);
    const { rows } = await server.pool.query(
      'SELECT street FROM address_points WHERE org_id = $1 AND NOT has_house_number',
      [organization.id],
    );
    expect(rows).toEqual([{ street: 'Canal St' }]);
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
