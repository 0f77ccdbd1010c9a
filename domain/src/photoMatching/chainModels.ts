// What the chains tell each other, from an earlier inference: a visited house is at the mean of its
// pin and its photos, and a house at which one chain stopped is an unlikely stop for another.
import { clampValue, sumNumbers } from '../arithmetic';
import { getDistanceM, type Position } from '../geography/position';
import type { Candidate, Chain } from './chains';
import type { ChainModel, RoutePrior, SiteProbability } from './inferSites';
import { getPositionDensity, type Observation, type Site } from './observations';
import type { TimedVisit } from './walks';

/** Stands for the position density of a record whose pin was never set. */
const UNPINNED_DENSITY = 1e-4;
/** The least probability that a stop is at none of the candidates. */
const OTHER_STOP_PROBABILITY = 0.4;
/** Teams go from door to door: beyond this distance, the prior of a move falls with its sixth power. */
const NEIGHBOR_DISTANCE_M = 10;
/** A route sometimes jumps to another street. */
const MIN_ATTRACTION = 0.01;
/** The attraction of a house that is not a candidate. */
const OTHER_ATTRACTION = 0.1;
const REVISIT_WEIGHT = 0.05;

/** The probability that each photo is of one house. */
type PhotoWeights = Map<Observation, number>;

/** Leaves out `excludedPhoto`, whose position would otherwise count in favor of itself. */
function poolPositions(
  pin: Position,
  weights: PhotoWeights | undefined,
  excludedPhoto?: Observation,
): Position & { fixCount: number } {
  let { lat, lng } = pin;
  let fixCount = 1;
  weights?.forEach((weight, photo) => {
    if (!photo.position || photo === excludedPhoto) return;
    lat += weight * photo.position.lat;
    lng += weight * photo.position.lng;
    fixCount += weight;
  });
  return { lat: lat / fixCount, lng: lng / fixCount, fixCount };
}

/** How likely a move between `origin` and each candidate is, relative to the nearest free address. */
function listAttractions(
  candidates: Candidate[],
  origin: Position | null,
  currentStop?: Candidate,
): number[] {
  let maxAttraction = 0;
  const attractions = candidates.map(stop => {
    const distanceM = origin && stop.position ? getDistanceM(origin, stop.position) : 0;
    const attraction = (1 + (distanceM / NEIGHBOR_DISTANCE_M) ** 2) ** -3;
    if (stop.site?.kind === 'address' && stop !== currentStop)
      maxAttraction = Math.max(maxAttraction, attraction * stop.weight);
    return attraction;
  });
  return attractions.map(attraction => clampValue(attraction / maxAttraction, MIN_ATTRACTION, 1));
}

function createRoutePrior(
  candidates: Candidate[],
  start: Position | null,
  end: Position | null,
): RoutePrior {
  const weighMoves = (from: Position | null, currentStop?: Candidate): number[] => {
    const attractions = listAttractions(candidates, from, currentStop);
    const weights = candidates.map((stop, index) =>
      stop === currentStop ? 0 : stop.weight * attractions[index]!,
    );
    const scale = (1 - OTHER_STOP_PROBABILITY) / Math.max(1, sumNumbers(weights));
    const probabilities = weights.map(weight => weight * scale);
    return [...probabilities, 1 - sumNumbers(probabilities)];
  };
  return {
    firstStop: weighMoves(start),
    nextStop: [...candidates.map(stop => weighMoves(stop.position, stop)), weighMoves(null)],
    lastStop: [...listAttractions(candidates, end), end ? OTHER_ATTRACTION : 1],
  };
}

/** `inferences` has the result of `inferSites` for each chain, or is empty before the first. */
export function createChainModels(chains: Chain[], inferences: SiteProbability[][]): ChainModel[] {
  const weightsByVisit = new Map<TimedVisit, PhotoWeights>();
  const stopsBySite = new Map<Site | null, Map<Chain, number>>();
  inferences.forEach((entries, chainIndex) => {
    const chain = chains[chainIndex]!;
    for (const { observation, visit, site, probability } of entries) {
      if (visit) {
        weightsByVisit.set(
          visit,
          (weightsByVisit.get(visit) ?? new Map()).set(observation, probability),
        );
      } else {
        const stops = stopsBySite.get(site) ?? new Map<Chain, number>();
        stopsBySite.set(site, stops.set(chain, Math.max(stops.get(chain) ?? 0, probability)));
      }
    }
  });

  const getVisitDensity: ChainModel['getVisitDensity'] = (photo, visit, gpsErrorM) => {
    if (photo.placedSite) return Number(photo.placedSite.id === visit.propertyId);
    if (!photo.position) return 1;
    if (!visit.position) return UNPINNED_DENSITY;
    const house = poolPositions(visit.position, weightsByVisit.get(visit), photo);
    return getPositionDensity(getDistanceM(house, photo.position), gpsErrorM, house.fixCount);
  };
  const getHousePosition = (visit: TimedVisit | undefined): Position | null =>
    visit?.position ? poolPositions(visit.position, weightsByVisit.get(visit)) : null;

  return chains.map(chain => {
    const candidates = chain.candidates.map(({ site, position, weight }) => {
      stopsBySite.get(site)?.forEach((probability, otherChain) => {
        if (otherChain !== chain && chain.walk && otherChain.walk)
          weight *= 1 - (1 - REVISIT_WEIGHT) * probability;
      });
      return { site, position, weight };
    });
    const route = createRoutePrior(
      candidates,
      getHousePosition(chain.visitBefore),
      getHousePosition(chain.visitAfter),
    );
    return { chain, route, getVisitDensity };
  });
}
