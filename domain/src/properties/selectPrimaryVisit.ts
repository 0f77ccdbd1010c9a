// The result depends only on the present state of the visits and on the reviewer's choice, never
// on the order in which the visits arrived or were approved.
import type { Assessment } from '../assessments/assessmentSchemas';

export type VisitState = Pick<
  Assessment,
  'id' | 'status' | 'exclusionReason' | 'visitedAt' | 'createdAt' | 'supersedesId'
>;

/** A reviewer's choice of the primary visit, among the visits that they saw. */
export interface PrimaryChoice {
  primaryId: string;
  seenIds: readonly string[];
}

/** Stored timestamps are in UTC and have one format, so their text sorts by time. */
function compareText(left: string | null, right: string | null): number {
  return left === right ? 0 : (left ?? '') < (right ?? '') ? -1 : 1;
}

type VisitRank = Pick<VisitState, 'id' | 'status' | 'visitedAt'>;

function isApproved({ status }: VisitRank): boolean {
  return status === 'approved';
}

/** Approved visits first, then the latest first. */
export function compareVisitPrecedence(left: VisitRank, right: VisitRank): number {
  return (
    Number(isApproved(right)) - Number(isApproved(left)) ||
    compareText(right.visitedAt, left.visitedAt) ||
    compareText(right.id, left.id)
  );
}

/** False for a draft, and for a "practice" or "wrong incident" record. */
export function isPropertyVisit({
  status,
  exclusionReason,
}: Pick<VisitState, 'status' | 'exclusionReason'>): boolean {
  return status !== 'draft' && (exclusionReason === null || exclusionReason === 'no_damage');
}

/** Whether the record's property has another visit, or the record's original or correction. */
export function isMergedRecord(
  record: Pick<Assessment, 'visitCount' | 'supersedesId' | 'supersededById'>,
): boolean {
  return record.visitCount > 1 || Boolean(record.supersedesId ?? record.supersededById);
}

interface Revision<Visit = VisitState> {
  visit: Visit;
  originalId: string;
  /** The number of corrections from the original to `visit`. */
  depth: number;
  /** Their latest `createdAt`, so that a wrong clock cannot put one before what it corrects. */
  correctedAt: string;
}

function traceRevision<Visit extends VisitState>(
  visit: Visit,
  visitsById: ReadonlyMap<string, VisitState>,
): Revision<Visit> {
  const revision = { visit, originalId: visit.id, depth: 0, correctedAt: '' };
  let ancestor: VisitState | undefined = visit;
  // The bound on `depth` ends a cycle.
  while (ancestor?.supersedesId && revision.depth < visitsById.size) {
    revision.originalId = ancestor.supersedesId;
    revision.depth++;
    if (ancestor.createdAt > revision.correctedAt) revision.correctedAt = ancestor.createdAt;
    ancestor = visitsById.get(ancestor.supersedesId);
  }
  return revision;
}

/** The latest first. */
function compareRevisions(left: Revision, right: Revision): number {
  return (
    compareText(right.correctedAt, left.correctedAt) ||
    right.depth - left.depth ||
    compareText(right.visit.id, left.visit.id)
  );
}

/** The record that a correction of `visit` is copied from, so that it undoes no earlier one. */
export function findLatestRevision<Visit extends VisitState>(
  visit: Visit,
  visits: readonly Visit[],
): Visit {
  const visitsById = new Map([...visits, visit].map(other => [other.id, other]));
  const { originalId } = traceRevision(visit, visitsById);
  const revisions = [...visitsById.values()]
    .filter(other => other === visit || isPropertyVisit(other))
    .map(other => traceRevision(other, visitsById))
    .filter(revision => revision.originalId === originalId);
  return revisions.sort(compareRevisions)[0]!.visit;
}

/**
 * Maps the id of each superseded visit to that of the correction that replaces it. The later of two
 * corrections replaces the earlier, and only an approved correction replaces an approved record.
 */
export function findReplacements(visits: readonly VisitState[]): Map<string, string> {
  const replacementIds = new Map<string, string>();
  if (visits.every(visit => !visit.supersedesId)) return replacementIds;
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const latestFirst = visits
    .filter(isPropertyVisit)
    .map(visit => traceRevision(visit, visitsById))
    .sort(compareRevisions);
  const successorsByOriginalId = new Map<string, VisitState>();
  for (const { visit, originalId } of latestFirst) {
    const successor = successorsByOriginalId.get(originalId);
    if (successor && (isApproved(successor) || !isApproved(visit))) {
      replacementIds.set(visit.id, successor.id);
    } else {
      successorsByOriginalId.set(originalId, visit);
    }
  }
  return replacementIds;
}

/**
 * The visits that supply values: the primary, then the others by `compareVisitPrecedence`. When
 * none of the non-empty `visits` is a property visit, the first by precedence stands alone.
 */
export function rankVisits<Visit extends VisitState>(
  visits: readonly Visit[],
  choice?: PrimaryChoice | null,
): [primary: Visit, ...others: Visit[]] {
  const replacementIds = findReplacements(visits);
  const sortedVisits = [...visits].sort(compareVisitPrecedence);
  const candidates = sortedVisits.filter(
    visit => isPropertyVisit(visit) && !replacementIds.has(visit.id),
  );
  if (candidates.length === 0) return [sortedVisits[0]!];

  // A correction inherits the decisions on its original.
  const resolveId = (id: string): string => replacementIds.get(id) ?? id;
  const chosenVisit = choice && candidates.find(({ id }) => id === resolveId(choice.primaryId));
  const seenIds = new Set(chosenVisit ? choice.seenIds.map(resolveId) : []);
  const findUnseenVisitAfter = ({ visitedAt }: Visit): Visit | undefined =>
    candidates.find(
      visit =>
        compareText(visit.visitedAt, visitedAt) > 0 &&
        !seenIds.has(visit.id) &&
        !seenIds.has(resolveId(visit.supersedesId ?? visit.id)),
    );

  let primary = chosenVisit ?? candidates[0]!;
  let laterVisit = findUnseenVisitAfter(primary);
  const hasChoiceLapsed = laterVisit && isApproved(laterVisit) && primary.exclusionReason === null;
  if (chosenVisit && hasChoiceLapsed) return rankVisits(visits);
  // Any later visit brings a no-damage property back, without waiting for its approval.
  while (laterVisit && primary.exclusionReason === 'no_damage') {
    primary = laterVisit;
    laterVisit = findUnseenVisitAfter(primary);
  }
  return [primary, ...candidates.filter(visit => visit !== primary)];
}

/** The reviewer's choice, else the latest approved visit, else the latest visit. */
export function selectPrimaryVisit<Visit extends VisitState>(
  visits: readonly Visit[],
  choice?: PrimaryChoice | null,
): Visit {
  return rankVisits(visits, choice)[0];
}
