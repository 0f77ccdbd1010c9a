// A Census place is listed when a municipality has its id or its name. A name typed without a type
// stands for one place, the nearest: "Barre" is Barre city or Barre town, and the other is new.
import { getDistanceM, type Municipality } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { moveTypeToEnd, toCountyKey, toPlaceKey } from '../places/placeKeys';
import { listPlacesByNameKeys } from '../places/placeQueries';

const TYPE_KEYS = [
  'city',
  'town',
  'village',
  'borough',
  'twp',
  'charter twp',
  'plantation',
  'municipality',
];

export type NewMunicipality = Omit<Municipality, 'id' | 'orgId' | 'active'>;

/** A name is unique within its county: New Jersey has five Washington townships. */
export function getNameKey({ name, county }: Pick<Municipality, 'name' | 'county'>): string {
  return `${toPlaceKey(name)},${toCountyKey(county)}`;
}

function listCensusSpellings({ name }: Municipality): string[] {
  const key = toPlaceKey(name);
  const reorderedKey = moveTypeToEnd(key);
  return reorderedKey === key ? TYPE_KEYS.map(type => `${key} ${type}`) : [reorderedKey];
}

/** Returns the `places` for which none of the `stored` municipalities stands. */
export async function selectUnlistedPlaces<Candidate extends NewMunicipality>(
  database: Queryable,
  places: Candidate[],
  stored: Municipality[],
): Promise<Candidate[]> {
  const nameKeys = new Set(stored.map(getNameKey));
  const placeIds = new Set(stored.map(({ externalPlaceId }) => externalPlaceId).filter(Boolean));
  const isUnlisted = (place: NewMunicipality): boolean =>
    !nameKeys.has(getNameKey(place)) && !placeIds.has(place.externalPlaceId);

  const manualEntries = stored.filter(({ externalPlaceId }) => !externalPlaceId);
  const censusPlaces = await listPlacesByNameKeys(
    database,
    manualEntries.flatMap(listCensusSpellings),
  );
  const candidates = [...censusPlaces, ...places].map(place => ({
    ...place,
    key: getNameKey(place),
  }));
  for (const entry of manualEntries) {
    const keys = listCensusSpellings(entry).map(name => getNameKey({ ...entry, name }));
    const [nearest] = candidates
      .filter(place => keys.includes(place.key) && isUnlisted(place))
      .sort((left, right) => getDistanceM(entry, left) - getDistanceM(entry, right));
    if (nearest) nameKeys.add(nearest.key);
  }
  return places.filter(isUnlisted);
}
