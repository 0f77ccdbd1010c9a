import { beforeEach, describe, expect, it } from 'vitest';
import {
  createStreetRows,
  getStreetPosition,
  importRows,
} from '../../../test/support/api/addressFiles';
import {
  createWrite,
  fetchAssessment,
  sendWrite,
  sendWrites,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { runInTransaction } from '../database/transaction';
import { rebuildDerivedData } from '../properties/rebuildDerivedData';

type Site = Partial<TestWrite> & { street: string; eastM: number };

const DEFAULT_PIN = { locationSource: 'municipality_center', eastM: 3_000 } as const;

const server = await useTestServer();
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

function createSiteWrite({ eastM, ...fields }: Site) {
  return createWrite(organization, { ...getStreetPosition(eastM), ...fields });
}

async function submitSites(sites: Site[]) {
  const assessments = [];
  for (const site of sites)
    assessments.push(await sendWrite(organization.assessor, createSiteWrite(site)));
  return assessments;
}

/** For each counted property, the street of its county point, or `null`. */
async function listLinkedStreets(): Promise<(string | null)[]> {
  const { rows } = await server.pool.query(
    `SELECT points.street FROM properties
     LEFT JOIN address_points points ON (points.org_id, points.id) = (properties.org_id, linked_point_id)
     WHERE incident_id = $1 AND is_counted ORDER BY points.street`,
    [organization.incident.id],
  );
  return rows.map(row => row.street);
}

it.each<[string, Site[], number]>([
  [
    'two misspellings without a position',
    [
      { street: '42 Prospect St', eastM: 0 },
      { street: '42 Prospect', ...DEFAULT_PIN },
      { street: '42 Prospct St', ...DEFAULT_PIN },
    ],
    1,
  ],
  [
    'a position that only the later visit has',
    [
      { street: '42 Prospct St', ...DEFAULT_PIN },
      { street: '42 Prospect St', eastM: 0 },
    ],
    1,
  ],
  [
    'similar streets across town, and a visit without a position',
    [
      { street: '12 Main St', eastM: 0 },
      { street: '12 Main St', ...DEFAULT_PIN },
      { street: '12 N Main St', eastM: 2_000 },
    ],
    2,
  ],
  [
    'an entrance between two houses',
    [
      { street: '731-3 Hill St', eastM: 0 },
      { street: '731 Hill St', eastM: 20 },
      { street: '733 Hill St', eastM: 40 },
    ],
    3,
  ],
  [
    'two rural boxes',
    [
      { street: 'RR 3 Box 9', eastM: 0 },
      { street: 'Rural Route 3 Box 9', eastM: 30 },
      { street: 'RR 3 Box 10', eastM: 10 },
    ],
    2,
  ],
  [
    'a lettered number, then its unit',
    [
      { street: '18-D Main St', eastM: 0 },
      { street: '18 Main St', unit: 'Apt D', eastM: 70 },
    ],
    1,
  ],
  [
    'a unit, then its lettered number',
    [
      { street: '18 Main St', unit: 'Apt D', eastM: 70 },
      { street: '18-D Main St', eastM: 0 },
    ],
    1,
  ],
  [
    'a lot on a highway',
    [
      { street: 'Lot 2-B MN 108', eastM: 0 },
      { street: 'MN Hwy 108', unit: 'Lot 2B', eastM: 70 },
    ],
    1,
  ],
  [
    'a bridge and a culvert',
    [
      { street: 'Mill Rd bridge', eastM: 0 },
      { street: 'Mill Rd culvert', eastM: 5 },
    ],
    2,
  ],
])('counts the properties of %s', async (_name, sites, expectedCount) => {
  await submitSites(sites);
  expect(await listLinkedStreets()).toHaveLength(expectedCount);
});

describe("the county's list", () => {
  const NEIGHBORS = [
    { street: '12 Main St', eastM: 0 },
    { street: '12 N Main St', eastM: 10 },
  ];

  it('keeps two of its addresses apart, warns, and changes no entered field', async () => {
    await importRows(organization, NEIGHBORS);
    const [earlier, later] = await submitSites([
      NEIGHBORS[0]!,
      { street: '12 north main street', eastM: 10 },
    ]);
    expect(later).toMatchObject({
      street: '12 north main street',
      addressPointId: null,
      duplicateOfId: earlier!.id,
      duplicateLevel: 'possible',
    });
    expect(await listLinkedStreets()).toEqual(['12 Main St', '12 N Main St']);
  });

  it('regroups stored records after an import and a reimport, without a new version', async () => {
    const [, later] = await submitSites(NEIGHBORS);
    expect(await listLinkedStreets()).toEqual([null]);

    await importRows(organization, NEIGHBORS);
    expect(await listLinkedStreets()).toEqual(['12 Main St', '12 N Main St']);

    await importRows(organization, [{ street: '1 Oak St', eastM: 900 }]);
    expect(await listLinkedStreets()).toEqual([null]);
    expect(await fetchAssessment(organization.assessor, later!)).toMatchObject(later!);
  });

  it('links more records than one transaction holds', async () => {
    const sites = createStreetRows(400);
    for (let index = 0; index < sites.length; index += 100)
      await sendWrites(organization.assessor, sites.slice(index, index + 100).map(createSiteWrite));
    await importRows(organization, sites);
    expect(new Set(await listLinkedStreets())).toEqual(new Set(sites.map(site => site.street)));
  });

  it('gives a property the link of another visit when its primary is misspelled', async () => {
    await importRows(organization, NEIGHBORS.slice(0, 1));
    await submitSites([
      { ...NEIGHBORS[0]!, visitedAt: '2024-07-11T12:00:00Z' },
      { street: '12 Mian St', eastM: 5, visitedAt: '2024-07-12T12:00:00Z' },
    ]);
    expect(await listLinkedStreets()).toEqual(['12 Main St']);
  });

  it("follows a point's municipality when it is mapped or renamed", async () => {
    const { admin, municipality } = organization;
    const mapName = (municipalityId: string | null) =>
      admin.client.mapMunicipalityName({ body: { name: 'Alder', municipalityId } });
    await importRows(organization, [{ ...NEIGHBORS[0]!, town: 'Alder' }]);
    await submitSites([{ street: '12 Main St', ...DEFAULT_PIN }]);
    expect(await listLinkedStreets()).toEqual([null]);

    await mapName(municipality.id);
    expect(await listLinkedStreets()).toEqual(['12 Main St']);
    await mapName(null);
    expect(await listLinkedStreets()).toEqual([null]);

    await admin.client.updateMunicipality({
      params: municipality,
      body: { ...municipality, name: 'Alder' },
    });
    expect(await listLinkedStreets()).toEqual(['12 Main St']);
  });

  it('is linked by an upgrade, which also replaces the keys of release 1.0.0', async () => {
    const sites = [{ street: '731-3 Hill St', eastM: 0 }];
    await importRows(organization, sites);
    await server.pool.query(
      "UPDATE address_points SET street_key = '731-733 HILL ST' WHERE org_id = $1",
      [organization.id],
    );
    await submitSites(sites);
    expect(await listLinkedStreets()).toEqual([null]);

    await runInTransaction(server.pool, rebuildDerivedData);

    expect(await listLinkedStreets()).toEqual(['731-3 Hill St']);
  });
});
