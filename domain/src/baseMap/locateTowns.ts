import { toTitleCase, type MunicipalityResolver } from '../addresses';
import { getDistanceM, type Position } from '../geography';
import type { Municipality } from '../municipalities';
import type { MapTown } from './mapScene';

/** The number of address points from which `locateTowns` estimates. */
export const TOWN_SAMPLE_SIZE = 2_000;

export interface TownSample extends Position {
  municipalityName: string | null;
}

function getMedianPosition(positions: Position[]): Position {
  const getMedian = (values: number[]): number =>
    values.sort((left, right) => left - right)[values.length >> 1]!;
  return {
    lat: getMedian(positions.map(position => position.lat)),
    lng: getMedian(positions.map(position => position.lng)),
  };
}

/** Converges on the densest part, by dropping the third of `positions` farthest from the median. */
function findDensestPosition(positions: Position[]): Position {
  const median = getMedianPosition(positions);
  if (positions.length <= 8) return median;
  return findDensestPosition(
    positions
      .map(position => ({ position, distanceM: getDistanceM(median, position) }))
      .sort((left, right) => left.distanceM - right.distanceM)
      .slice(0, Math.floor((positions.length * 2) / 3))
      .map(entry => entry.position),
  );
}

/**
 * Puts each town's name on its built-up center, which is often far from its geographic one. A
 * municipality without address points keeps its own position. The largest town comes first.
 */
export function locateTowns(
  samples: readonly TownSample[],
  municipalities: readonly Pick<Municipality, 'id' | 'name' | 'active' | 'lat' | 'lng'>[],
  resolveMunicipality: MunicipalityResolver,
): MapTown[] {
  const groupsByKey = new Map<string, MapTown & { positions: Position[] }>();
  for (const { id, name, lat, lng, active } of municipalities)
    if (active) groupsByKey.set(id, { name, lat, lng, positions: [] });
  for (const { municipalityName, lat, lng } of samples) {
    if (municipalityName === null) continue;
    const key = resolveMunicipality(municipalityName) ?? municipalityName;
    if (!groupsByKey.has(key))
      groupsByKey.set(key, { name: toTitleCase(municipalityName), lat, lng, positions: [] });
    groupsByKey.get(key)!.positions.push({ lat, lng });
  }
  return [...groupsByKey.values()]
    .sort((left, right) => right.positions.length - left.positions.length)
    .map(({ positions, ...town }) =>
      positions.length > 0 ? { ...town, ...findDensestPosition(positions) } : town,
    );
}
