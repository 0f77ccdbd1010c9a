import type { Assessment } from '../assessments/assessmentSchemas';
import { compareMatches } from '../duplicates/findMatches';
import type { MatchProfile } from '../duplicates/matchProfile';
import type { GroupDecision } from './groupDecision';
import { partitionCluster, type Cluster, type ClusterPartition } from './partitionCluster';
import { findReplacements } from './selectPrimaryVisit';
import {
  createVisitGraph,
  type GroupRecord,
  type VisitEdge,
  type VisitGraph,
  type VisitNode,
} from './visitGraph';

type MatchFlags = Pick<
  Assessment,
  'duplicateOfId' | 'duplicateLevel' | 'duplicateReason' | 'duplicateResolution'
>;

/** What grouping derives for a record. The API exposes the properties that an assessment has. */
export interface DuplicateOutcome
  extends
    MatchFlags,
    Pick<
      Assessment,
      'isCounted' | 'propertyId' | 'visitCount' | 'needsDecision' | 'supersededById'
    > {
  /** Whether the record would count if a reviewer separated it from its undecided property. */
  isLikelyDuplicate: boolean;
  /** Whether its property has another record, which may be a superseded one. */
  isMerged: boolean;
  /** Shared by the records whose outcomes depend on each other; `null` for a record that is alone. */
  clusterId: string | null;
}

export const UNGROUPED_OUTCOME: DuplicateOutcome = {
  duplicateOfId: null,
  duplicateLevel: null,
  duplicateReason: null,
  duplicateResolution: null,
  isCounted: false,
  propertyId: null,
  visitCount: 0,
  needsDecision: false,
  supersededById: null,
  isLikelyDuplicate: false,
  isMerged: false,
  clusterId: null,
};

function collectCluster(seed: VisitNode, { listEdges }: VisitGraph): Cluster {
  const cluster = new Map([[seed, listEdges(seed)]]);
  // Iteration of a Map also visits the entries that the loop adds.
  for (const [{ links }, edges] of cluster) {
    for (const edge of edges) {
      if (!cluster.has(edge.node) && (edge.level === 'likely' || links.includes(edge)))
        cluster.set(edge.node, listEdges(edge.node));
    }
  }
  return cluster;
}

/** Flags the best match among the records that arrived earlier, one of its own property first. */
function flagMatch(
  node: VisitNode,
  allEdges: VisitEdge[],
  { properties, confirmedSets, isSeparated }: ClusterPartition,
): MatchFlags | undefined {
  const edges = allEdges
    .filter(edge => edge.node.arrivalIndex < node.arrivalIndex)
    .sort(
      (left, right) =>
        compareMatches(left, right) || left.node.arrivalIndex - right.node.arrivalIndex,
    );
  const ownEdges = edges.filter(edge => properties.isSameSet(node, edge.node));
  const openEdge = ownEdges.find(edge => !confirmedSets.isSameSet(node, edge.node));
  const edge = openEdge ?? ownEdges[0] ?? edges.find(other => isSeparated(node, other.node));
  const flaggedEdge = edge ?? edges[0];
  const decidedResolution = ownEdges.length > 0 ? 'duplicate' : 'separate';
  return (
    flaggedEdge && {
      duplicateOfId: flaggedEdge.node.profile.record.id,
      // A likely match that a conflict kept out of the property is only possible.
      duplicateLevel: openEdge ? 'likely' : (edge?.level ?? 'possible'),
      duplicateReason: flaggedEdge.reason,
      duplicateResolution: edge && !openEdge ? decidedResolution : 'unresolved',
    }
  );
}

function addOutcomes(cluster: Cluster, outcomes: Map<string, DuplicateOutcome>): void {
  const partition = partitionCluster(cluster);
  const { properties, confirmedSets, selectPrimary } = partition;
  const nodes = [...cluster.keys()].sort((left, right) => left.arrivalIndex - right.arrivalIndex);
  const { profile, records } = nodes[0]!;
  const clusterId = nodes.length > 1 || records.length > 1 ? profile.record.id : null;

  for (const members of new Set(nodes.map(properties.getMembers))) {
    const primary = selectPrimary(members);
    const undecidedNodes = [...new Set(members.map(confirmedSets.getMembers))]
      .filter(set => !set.includes(primary))
      .map(selectPrimary);
    const { id: propertyId, exclusionReason } = primary.profile.record;
    for (const node of members) {
      const replacementIds = findReplacements(node.records);
      for (const { id } of node.records) {
        const isStanding = id === node.profile.record.id;
        outcomes.set(id, {
          ...UNGROUPED_OUTCOME,
          ...(isStanding && flagMatch(node, cluster.get(node)!, partition)),
          isCounted: id === propertyId && exclusionReason === null,
          propertyId,
          visitCount: members.length,
          needsDecision: undecidedNodes.length > 0,
          supersededById: replacementIds.get(id) ?? null,
          isLikelyDuplicate: isStanding && undecidedNodes.includes(node),
          isMerged: members.length > 1 || node.records.length > 1,
          clusterId,
        });
      }
    }
  }
}

/**
 * Groups records of one incident into properties, and flags their matches. `profiles` are in order
 * of arrival, and `decisions`, none of them undone, are oldest first.
 *
 * The result covers the clusters of `seedIds` (by default all records). It equals the result for the
 * whole incident if `profiles` include every record that matches or refers to one in it.
 */
export function groupDuplicates(
  profiles: readonly MatchProfile<GroupRecord>[],
  decisions: readonly GroupDecision[],
  seedIds: Iterable<string> = profiles.map(profile => profile.record.id),
): Map<string, DuplicateOutcome> {
  const graph = createVisitGraph(profiles, decisions);
  const outcomes = new Map<string, DuplicateOutcome>();
  for (const id of seedIds) {
    const node = graph.nodesById.get(id);
    if (!node) outcomes.set(id, UNGROUPED_OUTCOME);
    else if (!outcomes.has(id)) addOutcomes(collectCluster(node, graph), outcomes);
  }
  return outcomes;
}
