import { sumNumbers } from '../arithmetic';
import { MINUTE_MS } from '../durations';
import { getDistanceM, METERS_PER_DEGREE, type Position } from '../geography/position';

/** What a photo's metadata says about its capture. */
export interface PhotoCapture {
  takenAtMs: number | null;
  position: Position | null;
}

/** The position of an assessment and the period in which its form was filled in. */
export interface Visit {
  assessmentId: string;
  position: Position | null;
  startMs: number;
  endMs: number;
}

export interface PhotoMatch {
  /** `unclear`: some assessments are plausible and none is certain. `none`: none is plausible. */
  outcome: 'proposed' | 'unclear' | 'none';
  /** Plausible assessments, most probable first. The first is the proposal, if there is one. */
  assessmentIds: string[];
}

const PROPOSAL_PROBABILITY = 0.8;
const PLAUSIBLE_PROBABILITY = 0.05;

const MAX_VISIT_DURATION_MS = 30 * MINUTE_MS;
const MAX_TIME_GAP_MS = 20 * MINUTE_MS;
const MAX_DISTANCE_M = 200;

/** Camera clock errors under consideration: -2 to +2 minutes in steps of 10 seconds. */
const CLOCK_OFFSETS_MS = Array.from({ length: 25 }, (_, index) => (index - 12) * 10_000);

// Scores are relative likelihoods, 1 at the pin and during the visit. Each has a narrow term for
// measurement error, and a wide term for a large lot or a walk-around before the form is opened.
const POSITION_KERNEL = { narrowScale: 15, wideScale: 50, wideWeight: 0.02 };
const TIME_KERNEL = { narrowScale: 20_000, wideScale: 240_000, wideWeight: 0.03 };
/** Time score of a photo from a return to the property, such as on the next day. */
const RETURN_VISIT_SCORE = 0.002;
/** Score of one measurement under the hypothesis that the property has no assessment. */
const BACKGROUND_SCORE = 0.01;

interface Candidate {
  visit: Visit;
  positionScore: number;
  minimumTimeScore: number;
}

function evaluateKernel(kernel: typeof POSITION_KERNEL, deviation: number): number {
  const narrowTerm = Math.exp(-0.5 * (deviation / kernel.narrowScale) ** 2);
  const wideTerm = kernel.wideWeight * Math.exp(-0.5 * (deviation / kernel.wideScale) ** 2);
  return Math.max(narrowTerm, wideTerm);
}

function getTimeGapMs(timeMs: number, visit: Visit): number {
  return Math.max(0, visit.startMs - timeMs, timeMs - visit.endMs);
}

/** Ends each visit when the next begins, so that a form finished at night does not span the day. */
function truncateVisits(visits: readonly Visit[]): Visit[] {
  const sortedVisits = [...visits].sort((left, right) => left.startMs - right.startMs);
  return sortedVisits.map((visit, index) => {
    const nextStartMs = sortedVisits[index + 1]?.startMs ?? Infinity;
    const endMs = Math.min(visit.endMs, visit.startMs + MAX_VISIT_DURATION_MS, nextStartMs);
    return { ...visit, endMs };
  });
}

function findCandidates({ takenAtMs, position }: PhotoCapture, visits: Visit[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (const visit of visits) {
    if (position && visit.position) {
      const northSouthDistanceM = Math.abs(position.lat - visit.position.lat) * METERS_PER_DEGREE;
      if (northSouthDistanceM > MAX_DISTANCE_M) continue;
      const distanceM = getDistanceM(position, visit.position);
      if (distanceM > MAX_DISTANCE_M) continue;
      const positionScore = evaluateKernel(POSITION_KERNEL, distanceM);
      candidates.push({ visit, positionScore, minimumTimeScore: RETURN_VISIT_SCORE });
    } else if (takenAtMs !== null && getTimeGapMs(takenAtMs, visit) <= MAX_TIME_GAP_MS) {
      const positionScore = position ? BACKGROUND_SCORE : 1;
      candidates.push({ visit, positionScore, minimumTimeScore: 0 });
    }
  }
  return candidates;
}

/** Scores each candidate, assuming that the camera's clock is `clockOffsetMs` ahead. */
function scoreCandidates(
  { takenAtMs, position }: PhotoCapture,
  candidates: Candidate[],
  clockOffsetMs: number,
): { scores: number[]; totalScore: number } {
  const scores = candidates.map(({ visit, positionScore, minimumTimeScore }) => {
    if (takenAtMs === null) return positionScore;
    const timeScore = evaluateKernel(TIME_KERNEL, getTimeGapMs(takenAtMs - clockOffsetMs, visit));
    return positionScore * Math.max(timeScore, minimumTimeScore);
  });
  const backgroundScore = BACKGROUND_SCORE ** (position && takenAtMs !== null ? 2 : 1);
  return { scores, totalScore: sumNumbers(scores) + backgroundScore };
}

function normalizeLogLikelihoods(logLikelihoods: number[]): number[] {
  const maximum = Math.max(...logLikelihoods);
  const likelihoods = logLikelihoods.map(logLikelihood => Math.exp(logLikelihood - maximum));
  const total = sumNumbers(likelihoods);
  return likelihoods.map(likelihood => likelihood / total);
}

function decideMatch(ranking: { assessmentId: string; probability: number }[]): PhotoMatch {
  const plausibleEntries = ranking
    .filter(entry => entry.probability >= PLAUSIBLE_PROBABILITY)
    .sort((left, right) => right.probability - left.probability);
  const assessmentIds = plausibleEntries.map(entry => entry.assessmentId);
  if ((plausibleEntries[0]?.probability ?? 0) >= PROPOSAL_PROBABILITY) {
    return { outcome: 'proposed', assessmentIds };
  }
  const isProbablyAssessed = sumNumbers(ranking.map(entry => entry.probability)) >= 0.5;
  return { outcome: isProbablyAssessed ? 'unclear' : 'none', assessmentIds };
}

/**
 * Returns one match for each of `photos`, in the same order. The photos of a batch share one
 * camera clock, so each clock offset is weighted by how well it explains the whole batch.
 */
export function matchPhotos(
  photos: readonly PhotoCapture[],
  visits: readonly Visit[],
): PhotoMatch[] {
  const truncatedVisits = truncateVisits(visits);
  const evaluations = photos.map(photo => {
    const candidates = findCandidates(photo, truncatedVisits);
    const byOffset = CLOCK_OFFSETS_MS.map(offsetMs => scoreCandidates(photo, candidates, offsetMs));
    return { candidates, byOffset };
  });
  const offsetWeights = normalizeLogLikelihoods(
    CLOCK_OFFSETS_MS.map((_, offsetIndex) =>
      sumNumbers(evaluations.map(({ byOffset }) => Math.log(byOffset[offsetIndex]!.totalScore))),
    ),
  );
  return evaluations.map(({ candidates, byOffset }) =>
    decideMatch(
      candidates.map(({ visit }, candidateIndex) => ({
        assessmentId: visit.assessmentId,
        probability: sumNumbers(
          byOffset.map(
            ({ scores, totalScore }, offsetIndex) =>
              (offsetWeights[offsetIndex]! * scores[candidateIndex]!) / totalScore,
          ),
        ),
      })),
    ),
  );
}
