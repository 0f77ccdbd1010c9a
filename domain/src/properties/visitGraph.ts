// The graph of an incident's visits. A record and its corrections are one node, so a reference to
// any of them (a decision, a confirmed answer) applies to the record that now stands for the visit.
// Links follow from the records' current state alone, never from the order of the changes.
import type { Assessment } from '../assessments/assessmentSchemas';
import { createMatchFinder, type RecordMatch } from '../duplicates/findMatches';
import { getSearchKeys } from '../duplicates/matchKeys';
import {
  createMatchProfile,
  getProfileDistanceM,
  type MatchProfile,
  type MatchRecord,
} from '../duplicates/matchProfile';
import {
  canBeSameProperty,
  isSameSite,
  matchProfiles,
  SAME_POSITION_RADIUS_M,
  SIMILAR_ADDRESS_RADIUS_M,
  type Match,
} from '../duplicates/matchRecords';
import type { DecidedAddress, DecidedVisit, GroupDecision } from './groupDecision';
import { createPartition } from './partition';
import { isPropertyVisit, selectPrimaryVisit, type VisitState } from './selectPrimaryVisit';

export type GroupRecord = MatchRecord &
  VisitState &
  Pick<Assessment, 'confirmedSameId' | 'designation'>;

export interface VisitNode {
  /** The record that stands for the visit. */
  profile: MatchProfile<GroupRecord>;
  /** That record, with its originals and corrections. */
  records: GroupRecord[];
  arrivalIndex: number;
  /** The visit that the assessor confirmed as the same property, when that answer applies. */
  confirmedNode?: VisitNode;
  /** The decisions that include the visit and have not lapsed for it, oldest first. */
  decisions: StandingDecision[];
  /** The edges that exist by a decision or a confirmed answer, whatever the matcher finds. */
  links: VisitEdge[];
}

export interface VisitEdge extends Match {
  node: VisitNode;
}

export interface StandingDecision {
  /** The index in the `decisions` of `createVisitGraph`. */
  index: number;
  entries: Map<VisitNode, { propertyIndex: number; isPrimary: boolean }>;
}

export interface VisitGraph {
  /** By the id of each record of a visit. */
  nodesById: ReadonlyMap<string, VisitNode>;
  listEdges(node: VisitNode): VisitEdge[];
}

/** The match of two records that a reviewer has decided on, which the matcher need not find. */
export function matchDecidedProfiles(left: MatchProfile, right: MatchProfile): Match {
  const distanceM = getProfileDistanceM(left, right);
  return (
    matchProfiles(left, right) ?? { level: 'possible', reason: 'reviewer_decision', distanceM }
  );
}

/** The match of two records of one property, which may be joined by an answer or a third record. */
export function matchGroupedProfiles(left: MatchProfile, right: MatchProfile): Match {
  const { level, reason, distanceM } = matchDecidedProfiles(left, right);
  if (level === 'likely') return { level, reason, distanceM };
  const isNear = distanceM !== null && distanceM <= SAME_POSITION_RADIUS_M;
  return { level: 'likely', reason: isNear ? 'same_position' : 'similar_address', distanceM };
}

function isSameAddress(left: MatchProfile, right: MatchProfile): boolean {
  const isNear = (getProfileDistanceM(left, right) ?? 0) <= SIMILAR_ADDRESS_RADIUS_M;
  const isSameText =
    left.streetKey === right.streetKey &&
    left.record.municipalityId === right.record.municipalityId;
  return canBeSameProperty(left, right) && ((isSameText && isNear) || isSameSite(left, right));
}

function hasMoved(profile: MatchProfile, address: DecidedAddress): boolean {
  const record = {
    ...address,
    id: '',
    addressPointId: null,
    structureType: null,
    dwellingType: null,
  };
  return !isSameAddress(createMatchProfile(record), profile);
}

/** One node for each visit, under the id of each of its records. */
export function createVisitNodes(
  profiles: readonly MatchProfile<GroupRecord>[],
): Map<string, VisitNode> {
  const nodesById = new Map<string, VisitNode>();
  const lineages = createPartition<string>();
  profiles.forEach((profile, arrivalIndex) => {
    const { record } = profile;
    if (!isPropertyVisit(record)) return;
    nodesById.set(record.id, {
      profile,
      records: [record],
      arrivalIndex,
      decisions: [],
      links: [],
    });
    if (record.supersedesId) lineages.mergeSets(record.id, record.supersedesId);
  });
  const lineageIds = lineages.listSets();
  if (lineageIds.length === 0) return nodesById;

  for (const ids of lineageIds) {
    const nodes = ids
      .flatMap(id => nodesById.get(id) ?? [])
      .sort((left, right) => right.arrivalIndex - left.arrivalIndex);
    const records = nodes.map(({ profile }) => profile.record);
    const node = nodesById.get(selectPrimaryVisit(records).id)!;
    // A correction that keeps the address keeps the answers that the assessor gave there.
    const answers = [node, ...nodes.slice(nodes.indexOf(node) + 1)]
      .filter(({ profile }) => isSameAddress(profile, node.profile))
      .map(({ profile }) => profile.record);
    overrideRecord(node, {
      confirmedSameId: answers.find(record => record.confirmedSameId)?.confirmedSameId ?? null,
      confirmedSeparateIds: answers.flatMap(record => record.confirmedSeparateIds ?? []),
    });
    node.records = records;
    for (const { id } of records) nodesById.set(id, node);
  }
  for (const node of nodesById.values()) {
    const ids = node.profile.record.confirmedSeparateIds ?? [];
    const confirmedSeparateIds = ids.map(id => nodesById.get(id)?.profile.record.id ?? id);
    if (ids.length > 0) overrideRecord(node, { confirmedSeparateIds });
  }
  return nodesById;
}

function overrideRecord(node: VisitNode, overrides: Partial<GroupRecord>): void {
  node.profile = { ...node.profile, record: { ...node.profile.record, ...overrides } };
}

type DecisionMember = DecidedVisit & { node: VisitNode; isMoved: boolean };

/** The partners are the other visits of its property; without any, those it was separated from. */
function matchesPartners(
  { node, propertyIndex }: DecisionMember,
  members: DecisionMember[],
): boolean {
  const others = members.filter(other => other.node !== node);
  const joinedOthers = others.filter(other => other.propertyIndex === propertyIndex);
  const partners = joinedOthers.length > 0 ? joinedOthers : others;
  const matchingPartners = partners.filter(partner =>
    isSameAddress(partner.node.profile, node.profile),
  );
  return (
    matchingPartners.length === partners.length ||
    matchingPartners.some(partner => !partner.isMoved)
  );
}

/** A decision lapses for a visit that has moved away from the visits that it was decided with. */
function listStandingEntries(
  { visits, choosesPrimary }: GroupDecision,
  nodesById: ReadonlyMap<string, VisitNode>,
): StandingDecision['entries'] {
  const members = visits.flatMap(visit => {
    const node = nodesById.get(visit.id);
    return node ? { ...visit, node, isMoved: hasMoved(node.profile, visit.address) } : [];
  });
  const entries: StandingDecision['entries'] = new Map();
  for (const member of members) {
    if (member.isMoved && !matchesPartners(member, members)) continue;
    const { id, node, propertyIndex, isPrimary } = member;
    // When a decision lists several records of a visit, the one that stands for it places the visit.
    const entry = entries.get(node);
    if (entry?.propertyIndex === propertyIndex) entry.isPrimary ||= isPrimary && choosesPrimary;
    else if (!entry || id === node.profile.record.id)
      entries.set(node, { propertyIndex, isPrimary: isPrimary && choosesPrimary });
  }
  return entries;
}

function linkNodes(
  left: VisitNode,
  right: VisitNode,
  matchPair: typeof matchDecidedProfiles,
): void {
  if (left === right || left.links.some(link => link.node === right)) return;
  const match = matchPair(left.profile, right.profile);
  left.links.push({ ...match, node: right });
  right.links.push({ ...match, node: left });
}

/** `profiles` are records of one incident, and `decisions` are not undone. Both are oldest first. */
export function createVisitGraph(
  profiles: readonly MatchProfile<GroupRecord>[],
  decisions: readonly GroupDecision[],
): VisitGraph {
  const nodesById = createVisitNodes(profiles);
  decisions.forEach((decision, index) => {
    const entries = listStandingEntries(decision, nodesById);
    const nodes = [...entries.keys()].sort((left, right) => left.arrivalIndex - right.arrivalIndex);
    // A decision on one visit matters only as the choice that "No damage" makes.
    if (nodes.length < 2 && nodes[0]?.profile.record.exclusionReason !== 'no_damage') return;
    const standingDecision = { index, entries };
    const earliestNodes: VisitNode[] = [];
    for (const node of nodes) {
      node.decisions.push(standingDecision);
      const earliestNode = (earliestNodes[entries.get(node)!.propertyIndex] ??= node);
      linkNodes(node, earliestNode === node ? nodes[0]! : earliestNode, matchDecidedProfiles);
    }
  });

  const nodes = [...new Set(nodesById.values())];
  for (const node of nodes) {
    const target = nodesById.get(node.profile.record.confirmedSameId ?? '');
    if (!target || !canBeSameProperty(node.profile, target.profile)) continue;
    node.confirmedNode = target;
    linkNodes(node, target, matchGroupedProfiles);
  }

  const findMatches = createMatchFinder(nodes.map(node => node.profile));

  /** All records on "Route 2" match each other, which matters only to one without a nearer match. */
  function findRelevantMatches({ profile, arrivalIndex }: VisitNode): RecordMatch[] {
    if (profile.houseNumber !== null || profile.unitKey !== '') return findMatches(profile);
    const nearMatches = findMatches(profile, { ...getSearchKeys(profile), streetKeys: [] });
    const hasEarlierMatch = nearMatches.some(
      ({ reason, record }) =>
        reason !== 'neighbor' && nodesById.get(record.id)!.arrivalIndex < arrivalIndex,
    );
    return hasEarlierMatch ? nearMatches : findMatches(profile);
  }

  return {
    nodesById,
    listEdges(source) {
      const { links } = source;
      const edges = [...links];
      for (const { level, reason, distanceM, record } of findRelevantMatches(source)) {
        const node = nodesById.get(record.id)!;
        if (!links.some(link => link.node === node)) edges.push({ level, reason, distanceM, node });
      }
      return edges;
    },
  };
}
