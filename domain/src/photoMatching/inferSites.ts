// A photo was taken during a visit, or at a stop between visits. Its time gives the odds of each, so
// a time error may put photos out of order. The stops are the states of a hidden Markov model, in
// which consecutive photos pool their positions and tell apart neighbors that one fix cannot.
import { sumNumbers } from '../arithmetic';
import { getDistanceM } from '../geography/position';
import type { Candidate, Chain, Step } from './chains';
import { getPositionDensity, type Observation, type Site } from './observations';
import { getIntervalProbability, type TimedVisit } from './walks';

/** The rate of photos of another house during a visit. */
const STRAYING_RATE = 0.005;
/** Keeps a position that nothing explains from ruling out a hypothesis. */
const OUTLIER_DENSITY = 1e-30;
const MIN_REPORTED_PROBABILITY = 0.001;

export interface Hypothesis {
  offsetMs: number;
  /** The most by which a photo's time, less `offsetMs`, lies outside its visit. */
  timeErrorMs: number;
  gpsErrorM: number;
  /** Near 0 for a photographer who takes one photo of each house. */
  stayScale: number;
}

/** Each list has an entry for each candidate, and a last one for a stop at none of them. */
export interface RoutePrior {
  firstStop: number[];
  /** The probabilities of the stop that follows each stop. */
  nextStop: number[][];
  /** The relative likelihood that the visit after the gap follows each stop. */
  lastStop: number[];
}

export interface ChainModel {
  chain: Chain;
  route: RoutePrior;
  /** The density of a photo's position, given that it was taken during `visit`. */
  getVisitDensity: (photo: Observation, visit: TimedVisit, gpsErrorM: number) => number;
}

/** The probability that a photo is from a visit, or from a stop at a site. */
export type SiteProbability = { observation: Observation; probability: number } & (
  { visit: TimedVisit; site: null } | { visit: null; site: Site }
);

function getStopDensity(
  photo: Observation,
  { site, position }: Candidate,
  gpsErrorM: number,
): number {
  if (photo.placedSite) return Number(site === photo.placedSite);
  if (!photo.position || !position) return photo.position ? 0 : 1;
  const distanceM = photo.distancesMBySite.get(site!) ?? getDistanceM(position, photo.position);
  return getPositionDensity(distanceM, gpsErrorM, site?.kind === 'record' ? 1 : Infinity);
}

const densityCache = new WeakMap<Chain, Map<number, number[][]>>();

/** For each step, the density of its photo at each stop of a `RoutePrior`. */
function getStopDensities(chain: Chain, gpsErrorM: number): number[][] {
  const densitiesByError = densityCache.get(chain) ?? new Map<number, number[][]>();
  if (!densitiesByError.has(gpsErrorM)) {
    const densities = chain.steps.map(({ observation }) => [
      ...chain.candidates.map(candidate => getStopDensity(observation, candidate, gpsErrorM)),
      (observation.placedSite ?? observation.position) ? OUTLIER_DENSITY : 1,
    ]);
    densityCache.set(chain, densitiesByError.set(gpsErrorM, densities));
  }
  return densitiesByError.get(gpsErrorM)!;
}

/** A photo's likelihood is the sum of `visitWeights`, plus `stopWeight` times its stop's density. */
interface Emission {
  /** One for each segment of the step. */
  visitWeights: number[];
  stopWeight: number;
}

function weighSegments(
  { getVisitDensity }: ChainModel,
  { observation, segments }: Step,
  { offsetMs, timeErrorMs, gpsErrorM }: Hypothesis,
): Emission {
  let visitRate = 0;
  let stopRate = 1 + STRAYING_RATE;
  const weights = segments.map(segment => {
    const { visit, rate } = segment;
    const probability = getIntervalProbability(
      segment,
      observation.takenAtMs! - offsetMs,
      timeErrorMs,
    );
    stopRate -= probability * (visit ? 1 : 1 - rate);
    if (!visit || probability === 0) return 0;
    visitRate += probability * rate;
    return probability * rate * getVisitDensity(observation, visit, gpsErrorM);
  });
  const totalRate = visitRate + stopRate;
  return {
    visitWeights: weights.map(weight => weight / totalRate),
    stopWeight: stopRate / totalRate,
  };
}

interface ForwardStep extends Emission {
  /** The probability of each stop, given the earlier photos. */
  predictions: number[];
  /** Of the step's photo, given the earlier ones. */
  likelihood: number;
}

function predictStops(
  { nextStop }: RoutePrior,
  masses: number[],
  stayProbability: number,
): number[] {
  const predictions = masses.slice();
  for (let fromIndex = 0; fromIndex < masses.length; fromIndex++) {
    const leavingMass = masses[fromIndex]! * (1 - stayProbability);
    const probabilities = nextStop[fromIndex]!;
    predictions[fromIndex]! -= leavingMass;
    for (let index = 0; index < masses.length; index++)
      predictions[index]! += leavingMass * probabilities[index]!;
  }
  return predictions;
}

function runForwardPass(model: ChainModel, hypothesis: Hypothesis): ForwardStep[] {
  const { chain, route } = model;
  const densities = getStopDensities(chain, hypothesis.gpsErrorM);
  const masses = route.firstStop.slice();
  return chain.steps.map((step, stepIndex) => {
    const { visitWeights, stopWeight } = weighSegments(model, step, hypothesis);
    const visitWeight = sumNumbers(visitWeights);
    const predictions =
      stepIndex === 0
        ? route.firstStop
        : predictStops(route, masses, step.stayProbability * hypothesis.stayScale);
    const isLast = stepIndex === chain.steps.length - 1;
    let likelihood = 0;
    for (let index = 0; index < masses.length; index++) {
      const emission = visitWeight + stopWeight * densities[stepIndex]![index]!;
      masses[index] = predictions[index]! * emission * (isLast ? route.lastStop[index]! : 1);
      likelihood += masses[index]!;
    }
    for (let index = 0; index < masses.length; index++) masses[index]! /= likelihood;
    return { visitWeights, stopWeight, predictions, likelihood };
  });
}

/** The log likelihood of the photos' positions and placements, given their times. */
export function scoreChain(model: ChainModel, hypothesis: Hypothesis): number {
  return sumNumbers(runForwardPass(model, hypothesis).map(step => Math.log(step.likelihood)));
}

/** The forward-backward algorithm. */
export function inferSites(model: ChainModel, hypothesis: Hypothesis): SiteProbability[] {
  const { chain, route } = model;
  const densities = getStopDensities(chain, hypothesis.gpsErrorM);
  const forwardSteps = runForwardPass(model, hypothesis);
  const entries: SiteProbability[] = [];
  let backward = route.lastStop;
  for (let stepIndex = chain.steps.length - 1; stepIndex >= 0; stepIndex--) {
    const { observation, segments, stayProbability } = chain.steps[stepIndex]!;
    const { visitWeights, stopWeight, predictions, likelihood } = forwardSteps[stepIndex]!;
    const visitWeight = sumNumbers(visitWeights);
    let totalMass = 0;
    const masses = backward.map((laterMass, index) => {
      const stopDensity = stopWeight * densities[stepIndex]![index]!;
      const mass = (predictions[index]! * laterMass) / likelihood;
      const [site, probability] = [chain.candidates[index]?.site, mass * stopDensity];
      if (site && probability > MIN_REPORTED_PROBABILITY)
        entries.push({ observation, probability, visit: null, site });
      totalMass += mass;
      return (laterMass * (visitWeight + stopDensity)) / likelihood;
    });
    segments.forEach(({ visit }, index) => {
      const probability = visitWeights[index]! * totalMass;
      if (visit && probability > MIN_REPORTED_PROBABILITY)
        entries.push({ observation, probability, visit, site: null });
    });
    const moveProbability = 1 - stayProbability * hypothesis.stayScale;
    backward = route.nextStop.map((probabilities, fromIndex) => {
      let movedMass = 0;
      for (let index = 0; index < masses.length; index++)
        movedMass += probabilities[index]! * masses[index]!;
      return (1 - moveProbability) * masses[fromIndex]! + moveProbability * movedMass;
    });
  }
  return entries;
}
