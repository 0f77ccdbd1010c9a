import { sumNumbers, type Place } from '@aftermark/domain';
import type { CensusRows, EstimateRow, GazetteerRow } from './censusFiles';

const COUNTY_SUMMARY_LEVEL = '050';
const PLACE_IN_COUNTY_SUMMARY_LEVEL = '157';

// Functional status codes of the entities that are, or stand for, a local government.
const PLACE_STATUSES = ['A', 'B', 'F', 'N'];
const SUBDIVISION_STATUSES = ['A', 'B'];
/** A subdivision that shares its government with a place, which usually lists it already. */
const CONSOLIDATED_STATUS = 'C';

/** The part of a municipality that lies in one county. */
export interface CountyPlace extends Place {
  countyId: string;
  stateName: string;
  /** Residents of this part; known for places only, which may span counties. */
  population: number | null;
}

interface County {
  id: string;
  estimate: EstimateRow;
  populationByPlace: Map<GazetteerRow, number>;
  subdivisions: GazetteerRow[];
}

function indexByGeoid(rows: GazetteerRow[]): Map<string, GazetteerRow> {
  return new Map(rows.map(row => [row.GEOID, row]));
}

/** "Milford city (balance)" and "Milford town" both give "Milford". */
function removeDescriptor(name: string): string {
  return name.replace(/( [a-z()]+)+$/, '');
}

function groupByCounty({ places, subdivisions, estimates }: CensusRows): County[] {
  const counties = new Map<string, County>();
  for (const estimate of estimates.filter(row => row.SUMLEV === COUNTY_SUMMARY_LEVEL)) {
    const id = estimate.STATE + estimate.COUNTY;
    counties.set(id, { id, estimate, populationByPlace: new Map(), subdivisions: [] });
  }
  const placesByGeoid = indexByGeoid(places.filter(row => PLACE_STATUSES.includes(row.FUNCSTAT)));
  for (const part of estimates.filter(row => row.SUMLEV === PLACE_IN_COUNTY_SUMMARY_LEVEL)) {
    const place = placesByGeoid.get(part.STATE + part.PLACE);
    if (place)
      counties.get(part.STATE + part.COUNTY)?.populationByPlace.set(place, part.POPESTIMATE);
  }
  for (const [geoid, subdivision] of indexByGeoid(subdivisions)) {
    counties.get(geoid.slice(0, 5))?.subdivisions.push(subdivision);
  }
  // Subdivisions cover every county, so a county without any is outside the Gazetteer files.
  return [...counties.values()].filter(county => county.subdivisions.length > 0);
}

/** The entry for the rest of the county, positioned at the mean of its subdivisions. */
function buildUnincorporatedArea({ id, estimate, subdivisions }: County): GazetteerRow {
  function getMean(column: 'INTPTLAT' | 'INTPTLONG'): number {
    const sum = sumNumbers(subdivisions.map(row => row[column]));
    return Number((sum / subdivisions.length).toFixed(6));
  }
  return {
    ...subdivisions[0]!,
    GEOID: id,
    NAME: `Unincorporated ${estimate.NAME}`,
    INTPTLAT: getMean('INTPTLAT'),
    INTPTLONG: getMean('INTPTLONG'),
  };
}

/** Union County, Ohio, has two Washington townships, and a name must be unique in its county. */
function disambiguateNames(rows: GazetteerRow[]): GazetteerRow[] {
  return rows.map(row => {
    const other = rows.find(({ GEOID, NAME }) => NAME === row.NAME && GEOID !== row.GEOID);
    if (!other) return row;
    return { ...row, NAME: `${row.NAME} (${row.INTPTLAT > other.INTPTLAT ? 'north' : 'south'})` };
  });
}

function listCountyPlaces(county: County): CountyPlace[] {
  const places = [...county.populationByPlace.keys()];
  const placeNames = new Set(places.map(place => removeDescriptor(place.NAME)));
  const townships = county.subdivisions.filter(
    ({ FUNCSTAT, NAME }) =>
      SUBDIVISION_STATUSES.includes(FUNCSTAT) ||
      (FUNCSTAT === CONSOLIDATED_STATUS && !placeNames.has(removeDescriptor(NAME))),
  );
  const isIndependentCity = places.some(place => place.NAME === county.estimate.NAME);
  const remainder = isIndependentCity ? [] : [buildUnincorporatedArea(county)];
  return disambiguateNames([...places, ...townships, ...remainder]).map(row => ({
    externalPlaceId: row.GEOID,
    name: row.NAME,
    lat: row.INTPTLAT,
    lng: row.INTPTLONG,
    countyId: county.id,
    county: county.estimate.NAME,
    state: row.USPS,
    stateName: county.estimate.STNAME,
    population: county.populationByPlace.get(row) ?? null,
  }));
}

/** Lists each county's incorporated places, towns and townships, and its unincorporated area. */
export function joinCensusRows(rows: CensusRows): CountyPlace[] {
  return groupByCounty(rows).flatMap(listCountyPlaces);
}
