import { HOUR_MS, MINUTE_MS } from '../durations';
import { groupItems, splitRuns } from '../groupItems';
import type { MatchVisit } from './matchInputs';

/** A longer pause ends a walk, and a series of photos. */
export const MAX_PAUSE_MS = 2 * HOUR_MS;

const DEFAULT_VISIT_DURATION_MS = 5 * MINUTE_MS;
const MAX_VISIT_DURATION_MS = 30 * MINUTE_MS;

export interface Interval {
  startMs: number;
  endMs: number;
}

/** A visit with the time that its assessor spent on site. */
export type TimedVisit = Omit<MatchVisit, 'startMs'> & Interval;

/** Consecutive visits of one assessor. They are sorted, and do not overlap. */
export interface Walk extends Interval {
  assessorId: string;
  visits: TimedVisit[];
}

function getStartMs({ startMs, endMs }: MatchVisit): number {
  return startMs ?? endMs - DEFAULT_VISIT_DURATION_MS;
}

/** Ends each visit when the next begins, so that a form finished at night does not span the day. */
function toTimedVisits(visits: MatchVisit[]): TimedVisit[] {
  visits.sort((left, right) => (left.startMs ?? left.endMs) - (right.startMs ?? right.endMs));
  let previousEndMs = -Infinity;
  return visits.map((visit, index) => {
    const startMs = Math.max(getStartMs(visit), previousEndMs);
    const nextStartMs = visits[index + 1]?.startMs ?? Infinity;
    const endMs = Math.min(visit.endMs, startMs + MAX_VISIT_DURATION_MS, nextStartMs);
    previousEndMs = Math.max(startMs, endMs);
    const { assessmentId, propertyId, assessorId, position } = visit;
    return { assessmentId, propertyId, assessorId, position, startMs, endMs: previousEndMs };
  });
}

export function listWalks(allVisits: readonly MatchVisit[]): Walk[] {
  return [...groupItems(allVisits, visit => visit.assessorId)].flatMap(([assessorId, ownVisits]) =>
    splitRuns(
      toTimedVisits(ownVisits),
      (previous, next) => next.startMs - previous.endMs > MAX_PAUSE_MS,
    ).map(visits => ({
      assessorId,
      visits,
      startMs: visits[0]!.startMs,
      endMs: visits[visits.length - 1]!.endMs,
    })),
  );
}

/** The index of the first of the sorted `intervals` that ends at or after `timeMs`. */
function findIntervalIndex(intervals: readonly Interval[], timeMs: number): number {
  let [low, high] = [0, intervals.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (intervals[middle]!.endMs < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function getTimeGapMs({ startMs, endMs }: Interval, timeMs: number): number {
  return Math.max(0, startMs - timeMs, timeMs - endMs);
}

/** Those of the sorted `intervals` that are within `marginMs` of `timeMs`. */
export function listIntervalsAround<Item extends Interval>(
  intervals: readonly Item[],
  timeMs: number,
  marginMs: number,
): Item[] {
  const startIndex = findIntervalIndex(intervals, timeMs - marginMs);
  let endIndex = startIndex;
  while (endIndex < intervals.length && intervals[endIndex]!.startMs <= timeMs + marginMs)
    endIndex++;
  return intervals.slice(startIndex, endIndex);
}

/** The distribution function of the Epanechnikov kernel. */
function getErrorCdf(value: number): number {
  return value <= -1 ? 0 : value >= 1 ? 1 : 0.5 + (value * (3 - value * value)) / 4;
}

/** The probability that `timeMs`, with a parabolic error of up to `errorMs`, is in the interval. */
export function getIntervalProbability(
  { startMs, endMs }: Interval,
  timeMs: number,
  errorMs: number,
): number {
  return getErrorCdf((endMs - timeMs) / errorMs) - getErrorCdf((startMs - timeMs) / errorMs);
}
