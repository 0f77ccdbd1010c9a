import type { DuplicateResolution } from '../enumValues';
import type { DuplicateDecision } from './countingRule';
import { createMatchFinder, type RecordMatch } from './findMatches';
import { getProfileDistanceM, matchProfiles, type Match, type MatchProfile } from './matchRecords';

/** A match or a decided pair, seen from one of its two records. */
export interface MatchEdge extends RecordMatch {
  resolution: DuplicateResolution;
}

/** The match of a decided pair. A decision outlasts an edit after which the records do not match. */
export function matchDecidedProfiles(left: MatchProfile, right: MatchProfile): Match {
  return (
    matchProfiles(left, right) ?? {
      level: 'possible',
      reason: 'reviewer_decision',
      distanceM: getProfileDistanceM(left, right),
    }
  );
}

/** The edges of `seedIds`, and of each record that `likely` matches or decisions connect to them. */
export function buildMatchGraph(
  profilesById: ReadonlyMap<string, MatchProfile>,
  decisions: readonly DuplicateDecision[],
  seedIds: Iterable<string>,
): Map<string, MatchEdge[]> {
  const decidedEdgesById = new Map<string, MatchEdge[]>();
  for (const { primaryAssessmentId, otherAssessmentId, resolution } of decisions) {
    const primary = profilesById.get(primaryAssessmentId)!;
    const other = profilesById.get(otherAssessmentId)!;
    const match = matchDecidedProfiles(primary, other);
    for (const [id, { record }] of [
      [primaryAssessmentId, other],
      [otherAssessmentId, primary],
    ] as const) {
      decidedEdgesById.set(id, [
        ...(decidedEdgesById.get(id) ?? []),
        { ...match, record, resolution },
      ]);
    }
  }

  const findProfileMatches = createMatchFinder([...profilesById.values()]);
  const edgesById = new Map<string, MatchEdge[]>();
  // Iteration of a Set also visits the ids that the loop adds.
  const reachedIds = new Set(seedIds);
  for (const id of reachedIds) {
    const profile = profilesById.get(id);
    if (!profile) continue;
    const decidedEdges = decidedEdgesById.get(id) ?? [];
    const edges = [...decidedEdges];
    for (const { level, reason, distanceM, record } of findProfileMatches(profile)) {
      if (decidedEdges.some(edge => edge.record === record)) continue;
      edges.push({ level, reason, distanceM, record, resolution: 'unresolved' });
    }
    for (const edge of edges) {
      if (edge.level === 'likely' || edge.resolution !== 'unresolved')
        reachedIds.add(edge.record.id);
    }
    edgesById.set(id, edges);
  }
  return edgesById;
}
