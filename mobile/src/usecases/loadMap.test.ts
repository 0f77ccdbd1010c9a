import { DESIGNATIONS, getBoundsAround, offsetPosition } from '@aftermark/domain';
import { expect } from 'vitest';
import { createWrite, sendWrites } from '../../../test/support/assessmentWrites';
import { test } from '../../../test/support/phoneFixtures';
import { createFields, type TestPhone } from '../../../test/support/testPhone';
import type { MapScope } from '../types/map';
import { deleteDraft } from './deleteDraft';
import { loadMapClusters, loadMapExtent } from './loadMap';

const CENTER = { lat: 44.2, lng: -72.5 };

function loadClusters({ context }: TestPhone, scope: MapScope, metersPerPoint: number) {
  const bounds = getBoundsAround(CENTER, 400 * metersPerPoint);
  return loadMapClusters(context.database, scope, { bounds, metersPerPoint });
}

test('neighbors merge when their markers would overlap, and separate at a closer zoom', async ({
  phone,
  organization,
}) => {
  const scope = { incidentId: organization.incident.id, includesTeam: false };
  await phone.saveDraft(createFields(organization, { ...CENTER, designation: 'major' }));
  await phone.saveDraft(
    createFields(organization, { ...offsetPosition(CENTER, 30, 0), designation: null }),
  );

  expect(await loadClusters(phone, scope, 5)).toMatchObject([
    { recordCount: 2, countByDesignation: { major: 1, minor: 0 } },
  ]);
  expect(await loadClusters(phone, scope, 0.5)).toMatchObject([
    { recordCount: 1 },
    { recordCount: 1 },
  ]);
});

test('the extent follows a moved record and a deleted one', async ({ phone, organization }) => {
  const loadExtent = () =>
    loadMapExtent(phone.context.database, {
      incidentId: organization.incident.id,
      includesTeam: false,
    });
  const id = await phone.saveDraft(createFields(organization, { lat: null, lng: null }));
  expect(await loadExtent()).toBeNull();

  await phone.saveDraft(createFields(organization, CENTER), id);
  await phone.saveDraft(createFields(organization, { lat: 45, lng: -73 }), id);
  expect(await loadExtent()).toEqual({ south: 45, north: 45, west: -73, east: -73 });

  await deleteDraft(phone.context, id);
  expect(await loadExtent()).toBeNull();
});

test("aggregated cells count each of the team's records once and keep an isolated record's pin", async ({
  phone,
  organization,
}) => {
  const isolatedWrite = createWrite(organization, {
    ...offsetPosition(CENTER, -15_000, 0),
    designation: 'destroyed',
  });
  const writes = Array.from({ length: 200 }, (_, index) =>
    createWrite(organization, { designation: DESIGNATIONS[index % 2] }),
  );
  await sendWrites(organization.admin, [...writes, isolatedWrite]);
  await phone.runSync();
  const incidentId = organization.incident.id;

  const clusters = await loadClusters(phone, { incidentId, includesTeam: true }, 50);
  const counts = DESIGNATIONS.map(designation =>
    clusters.reduce((sum, cluster) => sum + cluster.countByDesignation[designation], 0),
  );
  expect(counts).toEqual([100, 100, 0, 1]);
  expect(clusters.flatMap(cluster => cluster.records)).toMatchObject([
    { id: isolatedWrite.id, street: isolatedWrite.street },
  ]);
  expect(await loadClusters(phone, { incidentId, includesTeam: false }, 50)).toEqual([]);
});
