import { MINUTE_MS } from '../durations';
import { METERS_PER_DEGREE, type Position } from '../geography/position';
import { groupItems } from '../groupItems';
import type { MatchInput } from './matchInputs';
import type { TimedVisit, Walk } from './walks';

const SEARCH_RADIUS_M = 150;
const NEARBY_SITE_COUNT = 16;
/** Larger than the number of grid columns around the globe. */
const CELLS_PER_ROW = 2 ** 20;

/** The spread of a photographer's positions around one house, without GPS error. */
const HOUSE_RADIUS_M = 3;
const LARGE_LOT = { probability: 0.03, radiusM: 50 };
/** Houses for each square meter that the matcher knows nothing about. */
const UNKNOWN_HOUSE_DENSITY = { withCountyList: 1e-5, withoutCountyList: 5e-4 };

const STAY = { probability: 0.85, durationMs: 5 * MINUTE_MS };

/** A property with its visits, or a county address that has none. */
export interface Site {
  kind: 'record' | 'address';
  /** A `propertyId` or an `addressPointId`. */
  id: string;
  position: Position | null;
  stops: { walk: Walk; visit: TimedVisit }[];
}

/** A photo with the sites that its metadata points to. */
export interface Observation {
  photoIndex: number;
  takenAtMs: number | null;
  position: Position | null;
  placedSite: Site | undefined;
  /** Nearest first. */
  distancesMBySite: Map<Site, number>;
  unknownHouseDensity: number;
}

export type TimedObservation = Observation & { takenAtMs: number };

function getGaussianDensity(distanceM: number, varianceM2: number): number {
  return Math.exp(-(distanceM * distanceM) / (2 * varianceM2)) / (2 * Math.PI * varianceM2);
}

/** The density of a photo's position, at `distanceM` from the mean of `fixCount` fixes of a house. */
export function getPositionDensity(distanceM: number, gpsErrorM: number, fixCount: number): number {
  const varianceM2 = gpsErrorM ** 2 * (1 + 1 / fixCount) + HOUSE_RADIUS_M ** 2;
  return (
    (1 - LARGE_LOT.probability) * getGaussianDensity(distanceM, varianceM2) +
    LARGE_LOT.probability * getGaussianDensity(distanceM, LARGE_LOT.radiusM ** 2)
  );
}

/** The probability that the photographer has not moved on between two consecutive photos. */
export function getStayProbability(previous: Observation | undefined, next: Observation): number {
  if (!previous || previous.takenAtMs === null || next.takenAtMs === null) return 0;
  return STAY.probability * Math.exp((previous.takenAtMs - next.takenAtMs) / STAY.durationMs);
}

function createSiteFinder(
  points: { site: Site; position: Position }[],
): (position: Position) => Map<Site, number> {
  const cellsPerDegree = METERS_PER_DEGREE / SEARCH_RADIUS_M;
  const getLongitudeScale = (lat: number): number => Math.cos((lat * Math.PI) / 180);
  const getRow = ({ lat }: Position): number => Math.floor(lat * cellsPerDegree);
  const getCellKey = (row: number, { lng }: Position): number =>
    row * CELLS_PER_ROW +
    Math.floor(lng * cellsPerDegree * getLongitudeScale(row / cellsPerDegree));
  const pointsByCell = groupItems(points, ({ position }) => getCellKey(getRow(position), position));

  return origin => {
    const longitudeScale = getLongitudeScale(origin.lat);
    const entries: [Site, number][] = [];
    for (const rowStep of [-1, 0, 1]) {
      const cellKey = getCellKey(getRow(origin) + rowStep, origin);
      for (const columnStep of [-1, 0, 1]) {
        for (const { site, position } of pointsByCell.get(cellKey + columnStep) ?? []) {
          const eastDegrees = (position.lng - origin.lng) * longitudeScale;
          const distanceM =
            Math.sqrt(eastDegrees ** 2 + (position.lat - origin.lat) ** 2) * METERS_PER_DEGREE;
          if (distanceM <= SEARCH_RADIUS_M) entries.push([site, distanceM]);
        }
      }
    }
    const distancesM = new Map<Site, number>();
    for (const [site, distanceM] of entries.sort((left, right) => left[1] - right[1])) {
      if (distancesM.size < NEARBY_SITE_COUNT && !distancesM.has(site))
        distancesM.set(site, distanceM);
    }
    return distancesM;
  };
}

export function createRecordSites(walks: Walk[]): Map<string, Site> {
  const allStops = walks.flatMap(walk => walk.visits.map(visit => ({ walk, visit })));
  const sitesByPropertyId = new Map<string, Site>();
  for (const [id, stops] of groupItems(allStops, stop => stop.visit.propertyId))
    sitesByPropertyId.set(id, {
      kind: 'record',
      id,
      position: stops.find(stop => stop.visit.position)?.visit.position ?? null,
      stops,
    });
  return sitesByPropertyId;
}

export function createObservations(
  { photos, addresses }: MatchInput,
  recordSites: Iterable<Site>,
): Observation[] {
  const points: { site: Site; position: Position }[] = [];
  const sitesByAssessmentId = new Map<string, Site>();
  for (const site of recordSites) {
    for (const { visit } of site.stops) {
      sitesByAssessmentId.set(visit.assessmentId, site);
      if (visit.position) points.push({ site, position: visit.position });
    }
  }
  for (const address of addresses ?? [])
    points.push({
      site: { kind: 'address', id: address.addressPointId, position: address, stops: [] },
      position: address,
    });

  const findSites = createSiteFinder(photos.some(photo => photo.position) ? points : []);
  return photos.map(({ takenAtMs, position, placedAssessmentId }, photoIndex) => ({
    photoIndex,
    takenAtMs,
    position,
    placedSite: sitesByAssessmentId.get(placedAssessmentId ?? ''),
    distancesMBySite: position ? findSites(position) : new Map(),
    unknownHouseDensity: UNKNOWN_HOUSE_DENSITY[addresses ? 'withCountyList' : 'withoutCountyList'],
  }));
}
