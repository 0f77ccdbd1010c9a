import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Pool } from 'pg';
import { importBaseMapFiles } from '../../server/src/baseMap/importBaseMap';
import { generateDemoStreets, getValleyPosition, type ValleyPoint } from './demoCounty';

const VALLEY_HALF_LENGTH_M = 6_000;
const VERTEX_SPACING_M = 15;
/** Main St and High St lie this far north of the river, and the state route joins them. */
const ROUTE_NORTH_M = 255;
const COUNTRY_ROAD_LENGTH_M = 2_600;

/** A line that sways up to about `swayM` to each side, and keeps its ends. */
function traceLine(
  [startEast, startNorth]: ValleyPoint,
  end: ValleyPoint,
  swayM = 0,
): ValleyPoint[] {
  const [eastM, northM] = [end[0] - startEast, end[1] - startNorth];
  const lengthM = Math.hypot(eastM, northM);
  const stepCount = Math.ceil(lengthM / VERTEX_SPACING_M);
  return Array.from({ length: stepCount + 1 }, (_item, index) => {
    const fraction = index / stepCount;
    const phase = (fraction * lengthM + startEast) / 330;
    const taper = Math.sin(Math.min(Math.PI / 2, 5 * fraction, 5 - 5 * fraction)) ** 2;
    const sway = (taper * swayM * (Math.sin(phase) + 0.3 * Math.sin(2.7 * phase))) / lengthM;
    return [
      startEast + fraction * eastM - sway * northM,
      startNorth + fraction * northM + sway * eastM,
    ];
  });
}

/** A feature with the columns of TIGER/Line. */
function createFeature(
  featureClass: string,
  name: string,
  points: ValleyPoint[],
  isArea = false,
): object {
  const vertices = points
    .map(point => getValleyPosition(...point))
    .map(({ lat, lng }) => [lng, lat]);
  return {
    type: 'Feature',
    properties: { MTFCC: featureClass, FULLNAME: name },
    geometry: isArea
      ? { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] }
      : { type: 'LineString', coordinates: vertices },
  };
}

function generateRoads(): object[] {
  const streets = generateDemoStreets();
  const routeStreets = streets.filter(({ ends }) => ends.every(end => end[1] === ROUTE_NORTH_M));
  const routeEnds: ValleyPoint[] = [
    [-VALLEY_HALF_LENGTH_M, ROUTE_NORTH_M],
    ...routeStreets.flatMap(street => street.ends),
    [VALLEY_HALF_LENGTH_M, ROUTE_NORTH_M],
  ];
  const countryRoads = streets.filter(({ name }) => /^(Tannery|Quarry|Ford|Elm) /.test(name));
  return [
    ...streets.map(street =>
      createFeature(
        routeStreets.includes(street) ? 'S1200' : 'S1400',
        street.name,
        traceLine(...street.ends),
      ),
    ),
    ...routeEnds.flatMap((end, index) =>
      index % 2 === 1
        ? createFeature('S1200', 'Route 14', traceLine(routeEnds[index - 1]!, end))
        : [],
    ),
    ...countryRoads.flatMap(({ name, ends }) =>
      ends.map(([eastM, northM]) => {
        const end: ValleyPoint = [2 * eastM, Math.sign(northM) * COUNTRY_ROAD_LENGTH_M];
        return createFeature('S1400', name, traceLine([eastM, northM], end, 90));
      }),
    ),
    createFeature(
      'S1100',
      'I-92',
      traceLine([-VALLEY_HALF_LENGTH_M, -950], [VALLEY_HALF_LENGTH_M, -1_050]),
    ),
  ];
}

function generateWater(): object[] {
  const riverLine = traceLine([-VALLEY_HALF_LENGTH_M, 0], [VALLEY_HALF_LENGTH_M, 0]);
  // No house stands within 30 m of the river's middle.
  const traceBank = (side: number): ValleyPoint[] =>
    riverLine.map(([eastM]) => [
      eastM,
      5 * Math.sin(eastM / 70) + side * (16 + 3 * Math.sin(eastM / 113 + side)),
    ]);
  const pondShore = Array.from({ length: 72 }, (_item, index): ValleyPoint => {
    const angle = (index * Math.PI) / 36;
    const radiusM = 120 + 22 * Math.sin(2 * angle) + 12 * Math.cos(5 * angle);
    return [780 + radiusM * Math.cos(angle), 1_000 + radiusM * Math.sin(angle)];
  });
  return [
    createFeature('H3010', 'Mill River', [...traceBank(1), ...traceBank(-1).reverse()], true),
    createFeature('H2030', 'Alder Pond', pondShore, true),
    createFeature('H3010', 'Alder Brook', traceLine([780, 1_000], [790, 0], 30)),
    createFeature('H3010', 'Stony Brook', traceLine([-1_100, -2_800], [-770, 0], 60)),
  ];
}

/** Imports the streets of the demo's addresses, the roads between its towns, and its water. */
export async function seedBaseMap(pool: Pool, organizationId: string): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'aftermark-demo-'));
  try {
    const sources = [];
    for (const [name, features] of Object.entries({
      roads: generateRoads(),
      water: generateWater(),
    })) {
      const filePath = path.join(directory, `alder_county_${name}.geojson`);
      await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
      sources.push({ filePath });
    }
    await importBaseMapFiles(pool, organizationId, sources);
  } finally {
    await rm(directory, { recursive: true });
  }
}
