import type { Assessment } from '../assessments/assessmentSchemas';
import { compareMatches } from '../duplicates/findMatches';
import { createMatchProfile, type MatchProfile } from '../duplicates/matchProfile';
import type { StoredDecision } from './groupDecision';
import { mergeVisits } from './mergeVisits';
import { getVisitFinding } from './partitionCluster';
import type { PropertyGroup, RelatedVisit } from './propertyRoutes';
import type { PrimaryChoice } from './selectPrimaryVisit';
import {
  createVisitGraph,
  createVisitNodes,
  matchDecidedProfiles,
  type GroupRecord,
  type VisitGraph,
  type VisitNode,
} from './visitGraph';

/** Something that a reviewer must have seen before deciding on a group. */
export interface GroupEvent {
  action: 'submitted' | 'excluded' | 'included' | 'decided' | 'undone';
  userName: string;
  at: string;
}

export interface GroupState {
  group: PropertyGroup;
  /** The decisions that name one of the group's visits, undone ones too, oldest first. */
  decisions: StoredDecision[];
  /** The one that `group.decision` describes. */
  standingDecision: StoredDecision | undefined;
  /** Oldest first. */
  events: GroupEvent[];
}

function createVisitProfile(assessment: Assessment): MatchProfile<GroupRecord> {
  const photoHashes = assessment.photos.map(photo => photo.sha256);
  return createMatchProfile({ ...assessment, photoHashes });
}

/** The choice that makes a merge use the primary that grouping has stored in `visits`. */
export function getStoredChoice(visits: readonly Assessment[]): PrimaryChoice {
  const { id, propertyId } = visits[0]!;
  return { primaryId: propertyId ?? id, seenIds: visits.map(visit => visit.id) };
}

/** Whether the visits of a property differ in designation. A correction is no further visit. */
export function hasDisagreement(visits: readonly Assessment[]): boolean {
  const nodes = [...createVisitNodes(visits.map(createVisitProfile)).values()];
  return new Set(nodes.map(node => getVisitFinding(node.profile.record))).size > 1;
}

function formatGroupVersion(events: readonly GroupEvent[]): string {
  return `${events.length}-${Date.parse(events.at(-1)!.at)}`;
}

/** The latest event after `groupVersion`. There is none when a visit has only left the group. */
export function findUnseenEvent(
  groupVersion: string,
  { events }: GroupState,
): GroupEvent | undefined {
  const [, seenTimeMs] = groupVersion.split('-');
  return events.filter(event => Date.parse(event.at) > Number(seenTimeMs)).at(-1);
}

function listGroupEvents(visits: Assessment[], decisions: StoredDecision[]): GroupEvent[] {
  const events: GroupEvent[] = [];
  for (const { assessorName, receivedAt, exclusionEvents } of visits) {
    events.push({ action: 'submitted', userName: assessorName, at: receivedAt });
    for (const event of exclusionEvents)
      events.push({ ...event, action: event.reason ? 'excluded' : 'included' });
  }
  for (const { decided, undone } of decisions) {
    events.push({ ...decided, action: 'decided' });
    if (undone) events.push({ ...undone, action: 'undone' });
  }
  return events.sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
}

/** Separated visits first, then the best match first. */
function listRelatedVisits(
  members: Set<VisitNode>,
  { listEdges }: VisitGraph,
  assessments: Assessment[],
): RelatedVisit[] {
  const decisions = new Set([...members].flatMap(node => node.decisions));
  const decidedNodes = new Set([...decisions].flatMap(({ entries }) => [...entries.keys()]));
  const [primary] = members;
  const edges = [
    ...[...members].flatMap(listEdges),
    ...[...decidedNodes].map(node => ({
      ...matchDecidedProfiles(primary!.profile, node.profile),
      node,
    })),
  ];
  const visitsByNode = new Map<VisitNode, RelatedVisit>();
  for (const { node, ...match } of edges
    .filter(edge => !members.has(edge.node))
    .sort(compareMatches)) {
    if (visitsByNode.has(node)) continue;
    const isSeparated = decidedNodes.has(node);
    const level = isSeparated ? match.level : 'possible';
    visitsByNode.set(node, {
      ...match,
      level,
      isSeparated,
      assessment: assessments[node.arrivalIndex]!,
    });
  }
  return [...visitsByNode.values()].sort(
    (left, right) => Number(right.isSeparated) - Number(left.isSeparated),
  );
}

/**
 * Describes the property of the non-draft `visit`. `storedAssessments`, in order of arrival, include
 * its records and those related to them; `storedDecisions`, oldest first, include their decisions.
 */
export function buildGroupState(
  visit: Assessment,
  storedAssessments: readonly Assessment[],
  storedDecisions: readonly StoredDecision[],
): GroupState {
  const assessments = storedAssessments.filter(({ incidentId }) => incidentId === visit.incidentId);
  const visits = visit.propertyId
    ? assessments.filter(({ propertyId }) => propertyId === visit.propertyId)
    : [visit];
  const property = mergeVisits(visits, getStoredChoice(visits));
  const visitIds = new Set(visits.map(({ id }) => id));
  const decisions = storedDecisions.filter(decision =>
    decision.visits.some(({ id }) => visitIds.has(id)),
  );
  const activeDecisions = decisions.filter(decision => !decision.undone);
  const graph = createVisitGraph(assessments.map(createVisitProfile), activeDecisions);
  const members = new Set(property.visits.flatMap(({ id }) => graph.nodesById.get(id) ?? []));
  const standingIndexes = [...members].flatMap(node =>
    node.decisions
      .filter(({ entries }) => entries.size > 1)
      .slice(-1)
      .map(({ index }) => index),
  );
  const standingDecision = activeDecisions[Math.max(...standingIndexes)];
  const events = listGroupEvents(visits, decisions);
  const group: PropertyGroup = {
    ...property,
    groupVersion: formatGroupVersion(events),
    needsDecision: visit.needsDecision,
    hasDisagreement: hasDisagreement(visits),
    decision: standingDecision
      ? {
          decidedById: standingDecision.decided.userId,
          decidedByName: standingDecision.decided.userName,
          decidedAt: standingDecision.decided.at,
        }
      : null,
    relatedVisits: listRelatedVisits(members, graph, assessments),
  };
  return { group, decisions, standingDecision, events };
}
