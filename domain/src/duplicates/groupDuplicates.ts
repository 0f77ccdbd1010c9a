import type { DuplicateLevel, DuplicateReason, DuplicateResolution } from '../enumValues';
import {
  getIneligibleStatus,
  selectCountedRecord,
  type CountRecord,
  type CountStatus,
  type DuplicateDecision,
} from './countingRule';
import { compareMatches } from './findMatches';
import { buildMatchGraph, type MatchEdge } from './matchGraph';
import { hasConflict, type MatchProfile, type MatchRecord } from './matchRecords';
import { createPartition, type Partition } from './partition';

export type GroupRecord = MatchRecord & CountRecord;

export interface DuplicateOutcome {
  /** The best earlier match. The next three fields describe that pair, and are `null` with it. */
  duplicateOfId: string | null;
  duplicateLevel: DuplicateLevel | null;
  duplicateReason: DuplicateReason | null;
  duplicateResolution: DuplicateResolution | null;
  countStatus: CountStatus;
  /** For a `likely_duplicate` or `confirmed_duplicate`, the record of its group that counts. */
  countedAsId: string | null;
}

function createOutcome(
  edge: MatchEdge | undefined,
  countStatus: CountStatus,
  countedAsId: string | null = null,
): DuplicateOutcome {
  return {
    duplicateOfId: edge?.record.id ?? null,
    duplicateLevel: edge?.level ?? null,
    duplicateReason: edge?.reason ?? null,
    duplicateResolution: edge?.resolution ?? null,
    countStatus,
    countedAsId,
  };
}

/**
 * Flags, groups and counts records of one incident. `profiles` and `allDecisions` are oldest first.
 *
 * The result covers `seedIds` (by default all records) and every record that `likely` matches or
 * decisions connect to them. It equals the result for the whole incident if `profiles` include the
 * candidates and decision partners of each record in it.
 */
export function groupDuplicates(
  profiles: readonly MatchProfile<GroupRecord>[],
  allDecisions: readonly DuplicateDecision[],
  seedIds: ReadonlySet<string> = new Set(profiles.map(profile => profile.record.id)),
): Map<string, DuplicateOutcome> {
  const outcomes = new Map<string, DuplicateOutcome>();
  const profilesById = new Map<string, MatchProfile<GroupRecord>>();
  const indexById = new Map<string, number>();
  profiles.forEach((profile, index) => {
    const { id } = profile.record;
    const ineligibleStatus = getIneligibleStatus(profile.record);
    indexById.set(id, index);
    if (!ineligibleStatus) profilesById.set(id, profile);
    else if (seedIds.has(id)) outcomes.set(id, createOutcome(undefined, ineligibleStatus));
  });
  const compareIds = (leftId: string, rightId: string): number =>
    indexById.get(leftId)! - indexById.get(rightId)!;

  const decisions = allDecisions.filter(
    decision =>
      profilesById.has(decision.primaryAssessmentId) &&
      profilesById.has(decision.otherAssessmentId),
  );
  const edgesById = buildMatchGraph(profilesById, decisions, seedIds);
  const separations = decisions.filter(
    decision => decision.resolution === 'separate' && edgesById.has(decision.primaryAssessmentId),
  );

  // `groups` is the union of the other two. Conflicts are checked within `matchedSets` only,
  // because a reviewer may confirm a pair whose addresses differ.
  const [groups, confirmedSets, matchedSets] = [
    createPartition(),
    createPartition(),
    createPartition(),
  ];

  function isSeparated(leftId: string, rightId: string): boolean {
    const isAcross = (firstId: string, secondId: string): boolean =>
      groups.isSameSet(firstId, leftId) && groups.isSameSet(secondId, rightId);
    return separations.some(
      ({ primaryAssessmentId: primaryId, otherAssessmentId: otherId }) =>
        isAcross(primaryId, otherId) || isAcross(otherId, primaryId),
    );
  }

  /** The first `likely` edge to a set that has no conflict with the record. Checks each set once. */
  function findJoinableEdge(id: string, edges: MatchEdge[]): MatchEdge | undefined {
    const profile = profilesById.get(id)!;
    const checkedSets = new Set<readonly string[]>();
    return edges.find(({ level, record }) => {
      if (level !== 'likely') return false;
      const memberIds = matchedSets.getMembers(record.id);
      if (checkedSets.has(memberIds)) return false;
      checkedSets.add(memberIds);
      return (
        !isSeparated(id, record.id) &&
        !memberIds.some(memberId => hasConflict(profile, profilesById.get(memberId)!))
      );
    });
  }

  /** Joins the group of the best earlier match that allows it, and returns the edge to flag. */
  function joinGroup(id: string): MatchEdge | undefined {
    const edges = edgesById
      .get(id)!
      .filter(edge => compareIds(edge.record.id, id) < 0)
      .sort(
        (left, right) => compareMatches(left, right) || compareIds(left.record.id, right.record.id),
      );
    const confirmedEdge = edges.find(edge => edge.resolution === 'duplicate');
    const joinedEdge = findJoinableEdge(id, edges);
    if (joinedEdge) {
      const wasMember = groups.isSameSet(id, joinedEdge.record.id);
      groups.mergeSets(id, joinedEdge.record.id);
      matchedSets.mergeSets(id, joinedEdge.record.id);
      return (wasMember && confirmedEdge) || joinedEdge;
    }
    const decidedEdge = confirmedEdge ?? edges.find(edge => edge.resolution === 'separate');
    return decidedEdge ?? (edges[0] && { ...edges[0], level: 'possible' });
  }

  const confirmations: DuplicateDecision[] = [];
  for (const decision of decisions) {
    const { primaryAssessmentId: primaryId, otherAssessmentId: otherId, resolution } = decision;
    if (resolution !== 'duplicate' || !edgesById.has(primaryId) || isSeparated(primaryId, otherId))
      continue;
    groups.mergeSets(primaryId, otherId);
    confirmedSets.mergeSets(primaryId, otherId);
    confirmations.push(decision);
  }

  const countedIdBySet = new Map<readonly string[], string>();
  function getCountedId(partition: Partition, id: string): string {
    const memberIds = partition.getMembers(id);
    if (memberIds.length === 1) return id;
    const countedId =
      countedIdBySet.get(memberIds) ??
      selectCountedRecord(
        [...memberIds].sort(compareIds).map(memberId => profilesById.get(memberId)!.record),
        confirmations.filter(decision => partition.isSameSet(decision.primaryAssessmentId, id)),
      ).id;
    countedIdBySet.set(memberIds, countedId);
    return countedId;
  }

  const flaggedEdges = [...edgesById.keys()]
    .sort(compareIds)
    .map(id => [id, joinGroup(id)] as const);
  for (const [id, edge] of flaggedEdges) {
    const countedId = getCountedId(groups, id);
    const leftOutStatus =
      getCountedId(confirmedSets, id) === id ? 'likely_duplicate' : 'confirmed_duplicate';
    outcomes.set(
      id,
      countedId === id
        ? createOutcome(edge, 'counted')
        : createOutcome(edge, leftOutStatus, countedId),
    );
  }
  return outcomes;
}
