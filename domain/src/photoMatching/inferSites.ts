// A hidden Markov model of the house at which the photographer stands. Consecutive photos tend to
// show one house, so they pool their positions, which tells apart neighbors that one fix cannot.
import { sumNumbers } from '../arithmetic';
import { MINUTE_MS } from '../durations';
import { getDistanceM } from '../geography/position';
import {
  getGaussianDensity,
  getPositionDensity,
  getStayProbability,
  type Observation,
  type Site,
} from './observations';
import { getIntervalProbability, listVisitsAround, type TimedVisit, type Walk } from './walks';

/** A photo farther than this from every visit of its walk says nothing by its time. */
const WALK_MARGIN_MS = 25 * MINUTE_MS;
/** A photo without a position may be at the nearest sites of the photos before and after it. */
const INHERITED_SITE_COUNT = 4;
/** The priors of stopping at a site between two visits of a walk. */
const BETWEEN_VISIT_PRIORS = { record: 0.003, address: 0.15 };
const OFF_WALK_PRIORS = { record: 0.6, address: 0.15 };
/** Few photos are taken in a gap this short. */
const TRANSIT = { maxDurationMs: MINUTE_MS, weight: 0.05 };
/** The weight of staying at a house before or after its visit. */
const LINGERING_WEIGHT = 0.1;
/** The weight of being at another house during a visit. */
const STRAYING_WEIGHT = 0.005;
/** The share of fixes that repeat the error of the previous one. */
const CORRELATED_FIX_PROBABILITY = 0.03;
/** Stands for the position density of a record whose pin was never set. */
const UNPINNED_DENSITY = 1e-4;

export interface Hypothesis {
  offsetMs: number;
  /** How loosely the photographer follows the assessor's form. */
  timeErrorMs: number;
  gpsErrorM: number;
  /** Near 0 for a photographer who, away from a walk, takes one photo of each house. */
  stayScale: number;
}

interface State {
  /** `null` is a house that has neither a record nor a county address. */
  site: Site | null;
  distanceM: number | undefined;
  /** The site's visits in the photo's walk, around the photo's time. */
  visits: TimedVisit[];
  /** The index of the same site in the previous step, or -1. */
  previousIndex: number;
}

export interface Step {
  observation: Observation;
  states: State[];
  isOnWalk: boolean;
  /** Whether the nearest gap between visits is too short for a stop at another house. */
  isNearTransit: boolean;
  stayProbability: number;
  /** The distance from the previous photo, when both have a position. */
  movedM: number | null;
}

/** For each photo, the nearest sites of the last photo at or before it that has a position. */
function inheritSites(observations: Observation[]): Site[][] {
  let sites: Site[] = [];
  return observations.map(({ position, distancesMBySite }) => {
    if (position) sites = [...distancesMBySite.keys()].slice(0, INHERITED_SITE_COUNT);
    return sites;
  });
}

function isNearTransit(visits: TimedVisit[], timeMs: number): boolean {
  const getMiddleMs = ({ startMs, endMs }: TimedVisit): number => (startMs + endMs) / 2;
  const index = visits.findIndex(visit => getMiddleMs(visit) > timeMs);
  return index > 0 && visits[index]!.startMs - visits[index - 1]!.endMs < TRANSIT.maxDurationMs;
}

/** `observations` are one camera's, sorted by time. `offsetMs` selects the visits to consider. */
export function createSteps(
  observations: Observation[],
  walksByObservation: ReadonlyMap<Observation, Walk[]>,
  offsetMs: number,
  sitesByPropertyId: ReadonlyMap<string, Site>,
): Step[] {
  const earlierSites = inheritSites(observations);
  const laterSites = inheritSites([...observations].reverse()).reverse();
  let previousSites: (Site | null)[] = [];
  return observations.map((observation, index) => {
    const { takenAtMs, position, placedSite, distancesMBySite } = observation;
    const previous = observations[index - 1];
    const visits = (walksByObservation.get(observation) ?? []).flatMap(walk =>
      listVisitsAround(walk, takenAtMs! - offsetMs, WALK_MARGIN_MS),
    );
    const candidates = [
      null,
      ...(position ? distancesMBySite.keys() : [...earlierSites[index]!, ...laterSites[index]!]),
      ...visits.map(visit => sitesByPropertyId.get(visit.propertyId)!),
    ];
    const sites = placedSite ? [placedSite] : [...new Set(candidates)];
    const states = sites.map((site): State => {
      const siteVisits = visits.filter(
        visit => visit.propertyId === site?.id && site.kind === 'record',
      );
      const pin = siteVisits.find(visit => visit.position)?.position;
      return {
        site,
        distanceM: pin && position ? getDistanceM(pin, position) : distancesMBySite.get(site!),
        visits: siteVisits,
        previousIndex: previousSites.indexOf(site),
      };
    });
    previousSites = sites;
    return {
      observation,
      states,
      isOnWalk: visits.length > 0,
      isNearTransit: isNearTransit(visits, takenAtMs! - offsetMs),
      stayProbability: getStayProbability(previous, observation),
      movedM: position && previous?.position ? getDistanceM(previous.position, position) : null,
    };
  });
}

function getDensity(
  { site, distanceM, visits }: State,
  photo: Observation,
  gpsErrorM: number,
): number {
  if (!photo.position) return 1;
  if (!site) return photo.unknownHouseDensity;
  if (distanceM !== undefined) return getPositionDensity(site, distanceM, gpsErrorM);
  return visits.some(visit => !visit.position) ? UNPINNED_DENSITY : 0;
}

/** The transitions into one state. Both weights include the likelihood of the photo there. */
interface StateWeights {
  /** Given that the previous photo was at the same site. */
  stayProbability: number;
  stayWeight: number;
  /** Given that the photographer has left the previous site. */
  arrivalWeight: number;
}

function weighStates(
  step: Step,
  { offsetMs, timeErrorMs, gpsErrorM, stayScale }: Hypothesis,
): StateWeights[] {
  const { observation, states, isOnWalk, movedM } = step;
  const baseStayProbability = step.stayProbability * (isOnWalk ? 1 : stayScale);
  if (observation.placedSite)
    return [
      { stayProbability: baseStayProbability, stayWeight: baseStayProbability, arrivalWeight: 1 },
    ];
  let betweenVisitsWeight = 1;
  const visitWeights = states.map(({ visits }) => {
    let weight = 0;
    for (const visit of visits)
      weight += getIntervalProbability(visit, observation.takenAtMs! - offsetMs, timeErrorMs);
    betweenVisitsWeight -= weight;
    return weight;
  });
  if (step.isNearTransit) betweenVisitsWeight *= TRANSIT.weight;
  betweenVisitsWeight = Math.max(betweenVisitsWeight, STRAYING_WEIGHT);
  const priors = isOnWalk ? BETWEEN_VISIT_PRIORS : OFF_WALK_PRIORS;
  const repeatDensity = movedM === null ? null : getGaussianDensity(movedM, 2 * gpsErrorM ** 2);

  return states.map((state, index) => {
    const kind = state.site?.kind ?? 'address';
    const density = getDensity(state, observation, gpsErrorM);
    const visitWeight = visitWeights[index]!;
    const repeatShare = state.site ? CORRELATED_FIX_PROBABILITY : 1;
    const lingeringWeight = isOnWalk && kind === 'record' ? LINGERING_WEIGHT : 1;
    const stayProbability =
      baseStayProbability * Math.min(1, visitWeight + betweenVisitsWeight * lingeringWeight);
    return {
      stayProbability,
      stayWeight:
        stayProbability * (density + repeatShare * ((repeatDensity ?? density) - density)),
      arrivalWeight: density * (visitWeight + betweenVisitsWeight * priors[kind]),
    };
  });
}

export interface Inference {
  /** For each step, the log likelihood of its photo given the earlier ones. */
  logLikelihoods: number[];
  /** For each step, the probability of each of its states. */
  probabilities: number[][];
}

/** The forward-backward algorithm. A transition either stays or draws a site anew, so it is linear. */
export function inferSites(steps: Step[], hypothesis: Hypothesis): Inference {
  let previousForward: number[] = [];
  const passes = steps.map(step => {
    const weights = weighStates(step, hypothesis);
    const previousMasses = step.states.map(({ previousIndex }) =>
      previousIndex < 0 ? 0 : previousForward[previousIndex]!,
    );
    const leavingMass = weights.reduce(
      (mass, { stayProbability }, index) => mass - previousMasses[index]! * stayProbability,
      1,
    );
    const masses = weights.map(
      ({ arrivalWeight, stayWeight }, index) =>
        leavingMass * arrivalWeight + previousMasses[index]! * stayWeight,
    );
    const total = sumNumbers(masses);
    previousForward = masses.map(mass => mass / total);
    return { weights, total, forward: previousForward };
  });

  const probabilities: number[][] = [];
  let backward = previousForward.map(() => 1);
  for (let stepIndex = steps.length - 1; stepIndex >= 0; stepIndex--) {
    const { weights, total, forward } = passes[stepIndex]!;
    probabilities.push(forward.map((mass, index) => mass * backward[index]!));
    const arrivalMass = backward.reduce(
      (sum, mass, index) => sum + mass * weights[index]!.arrivalWeight,
      0,
    );
    const previousBackward = passes[stepIndex - 1]?.forward.map(() => arrivalMass / total) ?? [];
    steps[stepIndex]!.states.forEach(({ previousIndex }, index) => {
      if (previousIndex < 0) return;
      const { stayProbability, stayWeight } = weights[index]!;
      previousBackward[previousIndex] =
        ((1 - stayProbability) * arrivalMass + backward[index]! * stayWeight) / total;
    });
    backward = previousBackward;
  }
  return {
    logLikelihoods: passes.map(pass => Math.log(pass.total)),
    probabilities: probabilities.reverse(),
  };
}
