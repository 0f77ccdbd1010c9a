import { getBoundsAround } from '@aftermark/domain';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  createLine,
  importFeatures,
  LAKE,
  MAP_ORIGIN,
  ROAD,
} from '../../../test/support/api/baseMapFiles';
import { createErrorResponse, dropConnection } from '../../../test/support/phone/testNetwork';
import { createTestPhone } from '../../../test/support/phone/testPhone';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { listTowns, readMapContent } from '../repositories/baseMapRepository';

const server = await useTestServer();
let organization;
let phone;

beforeEach(async () => {
  organization = await server.createOrganization();
  phone = await createTestPhone({ serverUrl: server.url, member: organization.assessor });
  onTestFinished(() => phone.close());
});

async function listStoredNames() {
  const viewport = { bounds: getBoundsAround(MAP_ORIGIN, 200), metersPerPoint: 1 };
  const { tiles } = await readMapContent(phone.context.database, viewport);
  const names = tiles.flatMap(([, features]) => JSON.parse(features).map(([, name]) => name));
  return [...new Set(names)].sort();
}

it('requests neither addresses nor map files while they are unchanged', async () => {
  await importFeatures(organization, 'roads.geojson', [ROAD]);
  await phone.runSync();
  phone.network.sentRoutes = [];

  expect(await phone.runSync()).toBeNull();

  expect(await listStoredNames()).toEqual(['Canal St']);
  expect(phone.network.sentRoutes.join()).not.toMatch(/\/addresses|\/base-map/);
});

it('keeps the old roads while their replacement downloads, and resumes after an interruption', async () => {
  await importFeatures(organization, 'roads.geojson', [ROAD]);
  expect(await phone.runSync()).toBeNull();
  const { sentRoutes } = phone.network;
  expect(sentRoutes.lastIndexOf('GET /addresses')).toBeLessThan(
    sentRoutes.findIndex(route => route.endsWith('/tiles')),
  );
  const zigzag = Array.from({ length: 25_000 }, (_item, index) => [index - 300, (index % 2) * 90]);
  await importFeatures(organization, 'roads.geojson', [
    createLine({ FULLNAME: 'Winding Rd' }, ...zigzag),
  ]);

  const requestedKeys = [];
  let isDropping = true;
  phone.network.interceptor = request => {
    if (!request.route.endsWith('/tiles')) return request.forwardRequest();
    const afterKey = request.config.params?.afterKey;
    if (isDropping && afterKey) return dropConnection();
    requestedKeys.push(afterKey);
    return request.forwardRequest();
  };
  await phone.runSync();
  expect(await listStoredNames()).toEqual(['Canal St']);

  isDropping = false;
  expect(await phone.runSync()).toBeNull();
  expect(await listStoredNames()).toEqual(['Winding Rd']);
  await phone.runSync();
  expect(requestedKeys.length).toBeGreaterThan(1);
  expect(new Set(requestedKeys).size).toBe(requestedKeys.length);
});

it('deletes a file that the admin has removed', async () => {
  const { file } = await importFeatures(organization, 'lakes.geojson', [LAKE]);
  await phone.runSync();
  expect(await listStoredNames()).toEqual(['Mirror Lake']);

  await organization.admin.client.deleteBaseMapFile({ params: { id: file.id } });
  await phone.runSync();
  expect(await listStoredNames()).toEqual([]);
});

it('syncs with a server that has no base map routes', async () => {
  phone.network.interceptor = async request =>
    request.route.includes('/base-map')
      ? createErrorResponse(request, 'not_found')
      : request.forwardRequest();
  expect(await phone.runSync()).toBeNull();
});

it('locates the towns of every address import, on the phone and on the server', async () => {
  const header = 'address,city,latitude,longitude';
  const rows = [
    '1 Elm St,Orange,44.1,-72.4',
    '2 Oak St,Cabot,44.4,-72.3',
    '3 Ash St,Calais,44.3,-72.5',
  ];
  // The ids of a later import are far from those of the first.
  for (const rowCount of [2, 3]) {
    const body = new Blob([[header, ...rows.slice(0, rowCount)].join('\n')]);
    await organization.admin.client.importAddresses({ body });
  }
  expect(await phone.runSync()).toBeNull();

  const { towns } = await organization.admin.client.getBaseMap({
    query: { ...getBoundsAround(MAP_ORIGIN, 150), zoom: 11 },
  });
  for (const locatedTowns of [towns, await listTowns(phone.context.database)]) {
    expect
      .soft(locatedTowns.map(town => town.name))
      .toEqual(expect.arrayContaining(['Orange', 'Cabot', 'Calais']));
  }
});
