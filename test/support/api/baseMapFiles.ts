import { offsetPosition, type BaseMapImportReport } from '@aftermark/domain';
import { getTestDataPath } from '../data/testData';
import type { TestOrganization } from '../server/testServer';

export const MAP_ORIGIN = { lat: 44.2, lng: -72.5 };

/** Converts offsets from `MAP_ORIGIN`, in meters east and north, to GeoJSON positions. */
export function toVertices(offsets: number[][]): [number, number][] {
  return offsets.map(([eastM, northM]) => {
    const { lat, lng } = offsetPosition(MAP_ORIGIN, eastM!, northM!);
    return [lng, lat];
  });
}

export function createLine(properties: object, ...offsets: number[][]): object {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: toVertices(offsets) },
  };
}

export function createArea(properties: object, ...offsets: number[][]): object {
  const coordinates = [toVertices([...offsets, offsets[0]!])];
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export const ROAD = createLine({ FULLNAME: 'Canal St', MTFCC: 'S1400' }, [-300, 0], [300, 0]);
export const LAKE = createArea(
  { FULLNAME: 'Mirror Lk', MTFCC: 'H2030' },
  [-90, 30],
  [90, 30],
  [90, 120],
  [-90, 120],
);

export function createMapUpload(fileName: string, features: object[]) {
  return {
    query: { fileName },
    body: new Blob([JSON.stringify({ type: 'FeatureCollection', features })]),
  };
}

export function importFeatures(
  { admin }: Pick<TestOrganization, 'admin'>,
  fileName: string,
  features: object[],
): Promise<BaseMapImportReport> {
  return admin.client.importBaseMapFile({
    ...createMapUpload(fileName, features),
    timeoutMs: 60_000,
  });
}

export function listVermontMapSources(): { filePath: string }[] {
  return ['roads', 'lakes', 'rivers'].map(name => ({
    filePath: getTestDataPath(`base-map/vt_washington_county_${name}.geojson.gz`),
  }));
}
