// Splits connected visits into properties. Reviewers' decisions come first, the latest before the
// earlier ones, then assessors' "same property" answers, then likely matches. Visits are taken in
// the order in which they were made, so the order of their arrival does not change a property.
import { compareMatches } from '../duplicates/findMatches';
import { hasConflict } from '../duplicates/matchRecords';
import { createPartition, type Partition } from './partition';
import { selectPrimaryVisit, type PrimaryChoice } from './selectPrimaryVisit';
import type { StandingDecision, VisitEdge, VisitNode } from './visitGraph';

/** The edges of each visit in a set that likely matches, decisions and answers connect. */
export type Cluster = ReadonlyMap<VisitNode, VisitEdge[]>;

export interface ClusterPartition {
  properties: Partition<VisitNode>;
  /** The subsets of a property that need no further decision. */
  confirmedSets: Partition<VisitNode>;
  /** Whether a reviewer has separated the properties of the two visits. */
  isSeparated(left: VisitNode, right: VisitNode): boolean;
  /** The primary of the property, or of the confirmed set, that `members` form. */
  selectPrimary(members: readonly VisitNode[]): VisitNode;
}

function sortByVisitTime(nodes: Iterable<VisitNode>): VisitNode[] {
  const getKey = ({ profile: { record } }: VisitNode): string => `${record.visitedAt} ${record.id}`;
  return [...nodes].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

/** The visits of each property that `decision` names. */
function listDecidedSets({ entries }: StandingDecision): VisitNode[][] {
  const sets: VisitNode[][] = [];
  for (const [node, { propertyIndex }] of entries) (sets[propertyIndex] ??= []).push(node);
  return Object.values(sets);
}

function groupVisits(
  cluster: Cluster,
  nodes: VisitNode[],
  decisions: StandingDecision[],
): Pick<ClusterPartition, 'properties' | 'isSeparated'> {
  const properties = createPartition<VisitNode>();
  const separations = new Set<StandingDecision>();

  function separatesFrom(
    node: VisitNode,
    { entries }: StandingDecision,
    others: readonly VisitNode[],
  ): boolean {
    const { propertyIndex } = entries.get(node)!;
    return others.some(
      other => (entries.get(other)?.propertyIndex ?? propertyIndex) !== propertyIndex,
    );
  }
  function isSeparated(left: VisitNode, right: VisitNode): boolean {
    const [members, others] = [properties.getMembers(left), properties.getMembers(right)];
    return (
      members !== others &&
      members.some(member =>
        member.decisions.some(
          decision => separations.has(decision) && separatesFrom(member, decision, others),
        ),
      )
    );
  }

  for (const decision of [...decisions].reverse()) {
    const sets = listDecidedSets(decision);
    for (const set of sets) {
      for (const node of set)
        properties.mergeSets(
          node,
          set.find(other => !isSeparated(node, other))!,
        );
    }
    if (sets.length > 1) separations.add(decision);
  }
  for (const node of nodes) {
    const { confirmedNode } = node;
    if (confirmedNode && !isSeparated(node, confirmedNode))
      properties.mergeSets(node, confirmedNode);
  }

  // Conflicts count only within `matchedSets`, because people may join visits whose addresses differ.
  const matchedSets = createPartition<VisitNode>();
  const rankByNode = new Map<VisitNode, number>();
  for (const node of nodes) {
    const candidateSets = cluster
      .get(node)!
      .filter(edge => edge.level === 'likely' && rankByNode.has(edge.node))
      .sort(
        (left, right) =>
          compareMatches(left, right) || rankByNode.get(left.node)! - rankByNode.get(right.node)!,
      )
      .map(edge => matchedSets.getMembers(edge.node));
    const [partner] =
      [...new Set(candidateSets)].find(
        members =>
          !isSeparated(node, members[0]!) &&
          !members.some(member => hasConflict(node.profile, member.profile)),
      ) ?? [];
    if (partner) {
      properties.mergeSets(node, partner);
      matchedSets.mergeSets(node, partner);
    }
    rankByNode.set(node, rankByNode.size);
  }
  return { properties, isSeparated };
}

export function partitionCluster(cluster: Cluster): ClusterPartition {
  const nodes = sortByVisitTime(cluster.keys());
  const decisions = [...new Set(nodes.flatMap(node => node.decisions))].sort(
    (left, right) => left.index - right.index,
  );
  const { properties, isSeparated } = groupVisits(cluster, nodes, decisions);
  const confirmedSets = createPartition<VisitNode>();
  const choicesByNode = new Map<VisitNode, PrimaryChoice & { node: VisitNode; index: number }>();

  function findChoice(members: readonly VisitNode[]): ReturnType<typeof choicesByNode.get> {
    const choices = members.flatMap(member => choicesByNode.get(member) ?? []);
    return choices.sort((left, right) => right.index - left.index)[0];
  }
  function selectPrimary(members: readonly VisitNode[]): VisitNode {
    const records = members.map(member => member.profile.record);
    return members[records.indexOf(selectPrimaryVisit(records, findChoice(members)))]!;
  }
  function confirmSet(members: VisitNode[], { index, entries }: StandingDecision): void {
    const primary = members.find(member => entries.get(member)!.isPrimary);
    // A chosen visit yields only to one that a reviewer has seen beside it.
    const isContested = members.some(member => {
      const rival = findChoice(confirmedSets.getMembers(member))?.node;
      return primary && rival && !rival.decisions.some(other => other.entries.has(primary));
    });
    const isOnlySeparated = members.length === 1 && entries.size > 1;
    if (isOnlySeparated || isContested) return;
    for (const member of members) confirmedSets.mergeSets(member, members[0]!);
    if (!primary) return;
    const seenIds = confirmedSets.getMembers(primary).map(({ profile }) => profile.record.id);
    choicesByNode.set(primary, {
      primaryId: primary.profile.record.id,
      seenIds,
      node: primary,
      index,
    });
  }

  for (const decision of decisions) {
    for (const set of listDecidedSets(decision)) {
      // A later decision may have split the set among several properties.
      for (const property of new Set(set.map(properties.getMembers)))
        confirmSet(
          set.filter(node => properties.getMembers(node) === property),
          decision,
        );
    }
  }

  const getFinding = (node: VisitNode): string | null =>
    getVisitFinding(selectPrimary(confirmedSets.getMembers(node)).profile.record);
  const agreeingNodes = nodes.filter(
    node =>
      node.confirmedNode &&
      properties.isSameSet(node, node.confirmedNode) &&
      getFinding(node) === getFinding(node.confirmedNode),
  );
  for (const node of agreeingNodes) confirmedSets.mergeSets(node, node.confirmedNode!);

  return { properties, confirmedSets, isSeparated, selectPrimary };
}

/** Two visits disagree when these values differ: "No damage" disagrees with every designation. */
export function getVisitFinding(
  record: Pick<VisitNode['profile']['record'], 'exclusionReason' | 'designation'>,
): string | null {
  return record.exclusionReason ?? record.designation;
}
