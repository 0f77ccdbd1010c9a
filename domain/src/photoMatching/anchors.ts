// An anchor is a photo whose position, or whose placement by the user, points to visits. Each of
// those visits suggests a clock offset and a walk.
import { MINUTE_MS } from '../durations';
import { getDistanceM } from '../geography/position';
import {
  getPositionDensity,
  getStayProbability,
  type Site,
  type TimedObservation,
} from './observations';
import { OFFSET_STEP_MS } from './rateProfiles';
import type { OffsetRange } from './scoreTiming';
import { getIntervalProbability, getTimeGapMs, type Walk } from './walks';

/** The prior of a site when no walk explains the photo. Damaged houses get records, and photos. */
const SITE_PRIORS = { record: 0.05, address: 0.01 };
const TYPICAL_GPS_ERROR_M = 8;
/** The share of the photos near a record that were taken during a visit. */
const DURING_VISIT_PROBABILITY = 0.6;
const PLACED_PHOTO_ODDS = 1e6;
const MIN_LINK_ODDS = 0.2;
/** The log odds against a photographer's change from one walk to another. */
const WALK_CHANGE_PENALTY = 4;
/** The log odds from which the anchors name a walk. */
const MIN_WALK_SCORE = Math.log(4);
const SAME_HOUSE_DISTANCE_M = 30;

const MAX_LINK_GAP_MS = 4 * MINUTE_MS;

/** `odds` favor the visit over no visit, at an offset that puts the photo within it. */
type Link = Site['stops'][number] & { odds: number };

export interface Anchor {
  observation: TimedObservation;
  links: Link[];
  /** Below 1 for a further photo of the same house. */
  weight: number;
}

interface WalkPath {
  walk: Walk;
  score: number;
  previous: WalkPath | null;
}

function listLinks({
  placedSite,
  distancesMBySite,
  unknownHouseDensity,
}: TimedObservation): Link[] {
  if (placedSite) return placedSite.stops.map(stop => ({ ...stop, odds: PLACED_PHOTO_ODDS }));
  const links: Link[] = [];
  let totalDensity = unknownHouseDensity * SITE_PRIORS.address;
  for (const [site, distanceM] of distancesMBySite) {
    const density = getPositionDensity(distanceM, TYPICAL_GPS_ERROR_M, 1);
    totalDensity += density * SITE_PRIORS[site.kind];
    for (const { walk, visit } of site.stops) links.push({ walk, visit, odds: density });
  }
  const scale = DURING_VISIT_PROBABILITY / (1 - DURING_VISIT_PROBABILITY) / totalDensity;
  return links.filter(link => (link.odds *= scale) >= MIN_LINK_ODDS);
}

function getAnchorWeight(previous: TimedObservation | undefined, next: TimedObservation): number {
  const isSameHouse = next.placedSite
    ? next.placedSite === previous?.placedSite
    : previous?.position && getDistanceM(previous.position, next.position!) < SAME_HOUSE_DISTANCE_M;
  return isSameHouse ? 1 - getStayProbability(previous, next) : 1;
}

/** `observations` are sorted by time. */
export function listAnchors(observations: TimedObservation[]): Anchor[] {
  return observations.flatMap((observation, index) => {
    const links = listLinks(observation);
    if (links.length === 0) return [];
    return { observation, links, weight: getAnchorWeight(observations[index - 1], observation) };
  });
}

/** One photo in ten is from a walk around the house, before or after the form is open. */
function getLinkOdds({ visit, odds }: Link, timeMs: number): number {
  return (
    odds *
    (0.9 * getIntervalProbability(visit, timeMs, 4 * OFFSET_STEP_MS) +
      0.1 * getIntervalProbability(visit, timeMs, MAX_LINK_GAP_MS))
  );
}

/** The log likelihood ratio of each offset of `range`, against photos that follow no walk. */
export function scoreAnchors(anchors: Anchor[], { firstStep, stepCount }: OffsetRange): number[] {
  const scores = new Array<number>(stepCount).fill(0);
  let baseScore = 0;
  for (const { observation, links, weight } of anchors) {
    baseScore += weight * Math.log(1 - DURING_VISIT_PROBABILITY);
    const latestMs = observation.takenAtMs - firstStep * OFFSET_STEP_MS;
    const reachableLinks = links.filter(
      link => getTimeGapMs(link.visit, latestMs) <= MAX_LINK_GAP_MS + stepCount * OFFSET_STEP_MS,
    );
    for (let stepIndex = 0; reachableLinks.length > 0 && stepIndex < stepCount; stepIndex++) {
      let odds = 0;
      for (const link of reachableLinks)
        odds += getLinkOdds(link, latestMs - stepIndex * OFFSET_STEP_MS);
      scores[stepIndex]! += weight * Math.log1p(odds);
    }
  }
  return scores.map(score => score + baseScore);
}

/**
 * The most probable walk of each anchor at `offsetMs`, by the Viterbi algorithm. Empty when the
 * anchors point to no visit at that offset.
 */
export function listAnchorWalks(anchors: Anchor[], offsetMs: number): Walk[] {
  const gains = anchors.map(({ observation, links, weight }) => {
    const gainsByWalk = new Map<Walk, number>();
    for (const link of links) {
      const gain = weight * Math.log1p(getLinkOdds(link, observation.takenAtMs - offsetMs));
      if (gain > (gainsByWalk.get(link.walk) ?? 0)) gainsByWalk.set(link.walk, gain);
    }
    return gainsByWalk;
  });
  const walks = new Set(gains.flatMap(gainsByWalk => [...gainsByWalk.keys()]));
  if (walks.size === 0) return [];
  let paths = [...walks].map((walk): WalkPath => ({ walk, score: 0, previous: null }));
  const findBestPath = (): WalkPath =>
    paths.reduce((best, path) => (path.score > best.score ? path : best));
  for (const gainsByWalk of gains) {
    const best = findBestPath();
    const changeScore = best.score - WALK_CHANGE_PENALTY;
    paths = paths.map(path => ({
      walk: path.walk,
      score: Math.max(path.score, changeScore) + (gainsByWalk.get(path.walk) ?? 0),
      previous: path.score >= changeScore ? path : best,
    }));
  }
  const anchorWalks: Walk[] = [];
  if (findBestPath().score < MIN_WALK_SCORE) return [];
  for (let path = findBestPath(); path.previous; path = path.previous) anchorWalks.push(path.walk);
  return anchorWalks.reverse();
}
