// Averages the photos' sites over what is unknown about one camera. A beam search adds one unknown
// at a time, and each round builds the chains' models anew from the best hypothesis so far.
import { sumNumbers } from '../arithmetic';
import { createChainModels } from './chainModels';
import type { Chain } from './chains';
import { inferSites, scoreChain, type Hypothesis, type SiteProbability } from './inferSites';

/** A hypothesis leaves the beam when it is this much less probable than the best. */
const MIN_RELATIVE_WEIGHT = 0.01;

type Alternative = Partial<Hypothesis> & { logPrior: number };

const DEFAULT_HYPOTHESIS = { offsetMs: 0, timeErrorMs: 75_000, gpsErrorM: 8, stayScale: 1 };
const POSITION_ALTERNATIVES: Alternative[] = [4, 8, 16].flatMap(gpsErrorM =>
  [1, 0.05].map(stayScale => ({ gpsErrorM, stayScale, logPrior: 0 })),
);
const TIME_ALTERNATIVES: Alternative[] = [
  { timeErrorMs: 10_000, logPrior: Math.log(0.5) },
  { timeErrorMs: 75_000, logPrior: Math.log(0.4) },
  { timeErrorMs: 240_000, logPrior: Math.log(0.1) },
];

/** Calls `onEntry` for each hypothesis, with weights that add up to 1. Returns the mean offset. */
export function* fitCamera(
  chains: Chain[],
  offsets: Alternative[],
  onEntry: (entry: SiteProbability, weight: number) => void,
): Generator<void, number> {
  const steps = chains.flatMap(chain => chain.steps);
  const rounds = [offsets];
  if (steps.some(step => step.observation.position)) rounds.push(POSITION_ALTERNATIVES);
  if (steps.some(step => step.segments.length > 0)) rounds.push(TIME_ALTERNATIVES);
  let beam = [{ ...DEFAULT_HYPOTHESIS, logPrior: 0, weight: 1 }];
  let models = createChainModels(chains, []);
  for (const alternatives of rounds) {
    if (alternatives !== offsets)
      models = createChainModels(
        chains,
        models.map(model => inferSites(model, beam[0]!)),
      );
    const hypotheses = beam.flatMap(parent =>
      alternatives.map(item => ({ ...parent, ...item, logPrior: parent.logPrior + item.logPrior })),
    );
    const scores: number[] = [];
    for (const hypothesis of hypotheses) {
      yield;
      scores.push(
        hypothesis.logPrior + sumNumbers(models.map(model => scoreChain(model, hypothesis))),
      );
    }
    const bestScore = Math.max(...scores);
    beam = hypotheses
      .map((item, index) => ({ ...item, weight: Math.exp(scores[index]! - bestScore) }))
      .filter(item => item.weight >= MIN_RELATIVE_WEIGHT)
      .sort((left, right) => right.weight - left.weight);
  }

  const totalWeight = sumNumbers(beam.map(item => item.weight));
  for (const hypothesis of beam) {
    yield;
    for (const model of models)
      for (const entry of inferSites(model, hypothesis))
        onEntry(entry, hypothesis.weight / totalWeight);
  }
  return Math.round(sumNumbers(beam.map(item => item.offsetMs * item.weight)) / totalWeight);
}
