import { DESIGNATIONS, getBoundsAround, getPositionKey, offsetPosition } from '@aftermark/domain';
import { expect } from 'vitest';
import { createWrite, sendWrites } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { findMapExtent } from '../repositories/mapRepository';
import type { MapScope } from '../types/map';
import { deleteDraft } from './deleteDraft';
import { loadMapClusters } from './loadMapClusters';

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
    findMapExtent(phone.context.database, {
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

test("the position_key column equals the domain's position key", async ({
  phone,
  organization,
}) => {
  const positions = [
    CENTER,
    { lat: 13.4443, lng: 144.7937 },
    { lat: -14.27, lng: -170.7 },
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
  ];
  for (const position of positions) await phone.saveDraft(createFields(organization, position));

  expect(
    await phone.context.database.queryRows('SELECT position_key FROM assessments ORDER BY rowid'),
  ).toEqual(positions.map(position => ({ position_key: getPositionKey(position) })));
});

test('a cluster that contains an aggregated cell lists none of its records', async ({
  phone,
  organization,
}) => {
  const writes = Array.from({ length: 160 }, (_, index) =>
    createWrite(organization, {
      ...offsetPosition(CENTER, 0, 20 * index),
      designation: index === 80 ? 'destroyed' : 'minor',
    }),
  );
  await sendWrites(organization.admin, writes);
  await phone.runSync();

  expect(
    await loadClusters(phone, { incidentId: organization.incident.id, includesTeam: true }, 200),
  ).toMatchObject([{ recordCount: 160, countByDesignation: { destroyed: 1 }, records: [] }]);
});

test("an excluded record leaves the team's map and stays on its author's", async ({
  phone,
  organization,
}) => {
  const write = createWrite(organization, CENTER);
  await sendWrites(organization.assessor, [write]);
  await organization.reviewer.client.setExclusion({
    params: { id: write.id },
    body: { reason: 'practice' },
  });
  await phone.runSync();
  const incidentId = organization.incident.id;

  expect(await loadClusters(phone, { incidentId, includesTeam: true }, 5)).toEqual([]);
  expect(await loadClusters(phone, { incidentId, includesTeam: false }, 5)).toHaveLength(1);
});
