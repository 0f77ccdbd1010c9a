// Regroups only the part of an incident that a change can affect, with the result that grouping the
// whole incident would give. A record's stored cluster is loaded at once, so a long chain of
// matches costs a few queries instead of one for each link.
import {
  createMatchFinder,
  isPropertyVisit,
  LIMITS,
  matchProfiles,
  type DuplicateOutcome,
} from '@aftermark/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../database/pool';
import { createFieldError } from '../http/httpError';
import { hasOutcome, type Candidate, type CandidateRow } from './candidate';
import {
  createCandidateSet,
  type CandidateChange,
  type CandidateSet,
  type IncidentChanges,
} from './candidateSet';

/** A flag names one match, so a lookup need not return every unit of a multi-unit building. */
const POSSIBLE_MATCHES_PER_LOOKUP = 8;
/** Records at one position all match each other, so a pass is quadratic in this number. */
export const AFFECTED_ROWS_PER_PASS = 100;

export interface DuplicateCheck {
  /** The outcome of every changed record. */
  changedOutcomes: Map<string, DuplicateOutcome>;
  /** The new outcomes of the other records that the changes affect. */
  affectedOutcomes: Map<string, DuplicateOutcome>;
  /** The former and present ids of the merged properties that hold one of those records. */
  mergedPropertyIds: Set<string>;
  /** For the present id of a merged property, the ids of the properties that its records were in. */
  formerIdsByPropertyId: Map<string, Set<string>>;
}

function isEligible({ record }: Candidate): boolean {
  return isPropertyVisit(record);
}

function getMatchInputs(candidate: Candidate): object {
  const { status, exclusionReason, designation, ...fields } = candidate.record;
  return { ...fields, isEligible: isEligible(candidate) };
}

/** Both states of each record that may have gained or lost a match. */
function listEditedStates(changes: CandidateChange[]): Candidate[] {
  return changes
    .flatMap(({ current, previous }) =>
      previous && !isDeepStrictEqual(getMatchInputs(previous), getMatchInputs(current))
        ? [previous, current]
        : [],
    )
    .filter(isEligible);
}

function mayJoinGroup({ current, previous }: CandidateChange): boolean {
  const isSameProperty =
    previous &&
    isEligible(previous) &&
    previous.record.incidentId === current.record.incidentId &&
    matchProfiles(previous, current)?.level === 'likely';
  return isEligible(current) && !isSameProperty;
}

/** Grouping takes time and memory quadratic in the size of a group, so its growth is limited. */
function assertWithinMatchLimit(
  { changesById }: IncidentChanges,
  subjects: Candidate[],
  { candidatesById, rowsById }: CandidateSet,
): void {
  const limit = LIMITS.likelyMatchesPerAssessment;
  if (rowsById.size <= limit) return;
  const joiningSubjects = subjects.filter(({ record }) => {
    const change = changesById.get(record.id);
    return change && mayJoinGroup(change);
  });
  if (joiningSubjects.length === 0) return;
  const findStoredMatches = createMatchFinder(
    [...rowsById.keys()].map(id => candidatesById.get(id)!),
  );
  for (const subject of joiningSubjects) {
    if (findStoredMatches(subject).filter(match => match.level === 'likely').length > limit) {
      const message = `This address already has over ${limit} assessments. Enter a unit to tell this one apart.`;
      throw createFieldError('unit', message);
    }
  }
}

/** The stored records that may be flagged against one of `editedStates`, oldest first. */
async function findAffectedRows(
  changes: IncidentChanges,
  editedStates: Candidate[],
): Promise<CandidateRow[]> {
  if (editedStates.length === 0) return [];
  const { candidatesById, rowsById, loadCandidates } = createCandidateSet(changes);
  // A record that is no longer a visit affects only those flagged against it, which need no lookup.
  const subjects = editedStates.map(state => {
    const current = changes.changesById.get(state.record.id)?.current;
    return current && !isEligible(current) ? current : state;
  });
  await loadCandidates(subjects, null);
  const findEditedMatches = createMatchFinder(editedStates);
  const isAffected = ({ id, arrivalOrder }: CandidateRow): boolean =>
    findEditedMatches(candidatesById.get(id)!).some(
      ({ record }) => record.arrivalOrder < arrivalOrder,
    );
  return [...rowsById.values()]
    .filter(isAffected)
    .sort((left, right) => left.arrivalOrder - right.arrivalOrder);
}

/**
 * The outcomes of `seedIds` and of their former and present clusters. They are final once the
 * candidates of every record that they depend on are loaded.
 */
async function resolveOutcomes(
  changes: IncidentChanges,
  candidates: CandidateSet,
  seed: { ids: string[]; clusterIds: string[]; possibleMatchLimit: number },
): Promise<Map<string, DuplicateOutcome>> {
  const { candidatesById, rowsById } = candidates;
  const [searchedIds, loadedClusterIds] = [new Set<string>(), new Set<string | null>()];
  const outcomes = new Map<string, DuplicateOutcome>();
  let { ids: pendingIds, clusterIds } = seed;
  while (pendingIds.length + clusterIds.length > 0) {
    clusterIds = clusterIds
      .concat(pendingIds.flatMap(id => rowsById.get(id)?.clusterId ?? []))
      .filter(id => !loadedClusterIds.has(id) && loadedClusterIds.add(id));
    for (const id of pendingIds) searchedIds.add(id);
    const subjects = pendingIds.map(id => candidatesById.get(id)!);
    await candidates.loadCandidates(subjects, seed.possibleMatchLimit, clusterIds.splice(0));
    assertWithinMatchLimit(changes, subjects, candidates);
    // Whether a correction or its original takes part in matching depends on the other, so loading
    // one can change an outcome in any cluster.
    const hasCorrection = [...candidatesById.values()].some(({ record }) => record.supersedesId);
    for (const [id, outcome] of candidates.computeOutcomes(
      hasCorrection ? searchedIds : pendingIds,
    ))
      outcomes.set(id, outcome);
    const dependentIds = [...rowsById.values()]
      .filter(row => loadedClusterIds.has(row.clusterId) || row.supersedesId || row.supersededById)
      .map(row => row.id);
    pendingIds = [...new Set([...outcomes.keys(), ...dependentIds])].filter(
      id => !searchedIds.has(id),
    );
  }
  return outcomes;
}

async function checkIncident(changes: IncidentChanges, check: DuplicateCheck): Promise<void> {
  const isInIncident = ({ record }: Candidate): boolean => record.incidentId === changes.incidentId;
  const allChanges = [...changes.changesById.values()];
  const editedStates = listEditedStates(allChanges).filter(isInIncident);
  // A lookup also finds the outdated rows of edited records.
  const possibleMatchLimit = POSSIBLE_MATCHES_PER_LOOKUP + editedStates.length;
  const checkedIds = new Set<string>();

  /** Returns the corrections and originals among the records that it has checked. */
  async function checkRecords(
    candidates: CandidateSet,
    ids: string[],
    clusterIds: string[] = [],
  ): Promise<Candidate[]> {
    const seed = { ids, clusterIds, possibleMatchLimit };
    const correctedIds = new Set<string>();
    for (const [id, outcome] of await resolveOutcomes(changes, candidates, seed)) {
      checkedIds.add(id);
      const { supersedesId } = candidates.candidatesById.get(id)!.record;
      if (supersedesId) correctedIds.add(id).add(supersedesId);
      const row = candidates.rowsById.get(id);
      const formerId = (row ?? changes.changesById.get(id)?.previous)?.propertyId;
      if (outcome.isMerged && formerId) {
        const formerIds = check.formerIdsByPropertyId.get(outcome.propertyId!) ?? new Set();
        check.formerIdsByPropertyId.set(outcome.propertyId!, formerIds.add(formerId));
      }
      if (row && hasOutcome(row, outcome)) continue;
      (row ? check.affectedOutcomes : check.changedOutcomes).set(id, outcome);
      if (row?.isMerged) check.mergedPropertyIds.add(row.propertyId!);
      if (outcome.isMerged) check.mergedPropertyIds.add(outcome.propertyId!);
    }
    return [...correctedIds].flatMap(id => candidates.candidatesById.get(id) ?? []);
  }

  const formerClusterIds: string[] = [];
  for (const { previous } of allChanges) {
    if (!previous?.clusterId || !isInIncident(previous)) continue;
    formerClusterIds.push(previous.clusterId);
    check.mergedPropertyIds.add(previous.propertyId!);
  }
  const candidates = createCandidateSet(changes);
  const changedIds = [...candidates.candidatesById.keys()];
  // A change to one record of a visit can make another start or stop matching, as an edit does.
  const correctedStates = await checkRecords(candidates, changedIds, formerClusterIds);
  const affectedRows = await findAffectedRows(changes, [...editedStates, ...correctedStates]);
  // Every pass holds the changed records, and so needs their originals and corrections too.
  const correctedIds = correctedStates
    .map(({ record }) => record.id)
    .filter(id => changes.changesById.has(id));
  while (affectedRows.length > 0) {
    const rows = affectedRows
      .splice(0, AFFECTED_ROWS_PER_PASS)
      .filter(row => !checkedIds.has(row.id));
    if (rows.length > 0)
      await checkRecords(createCandidateSet(changes, rows), [
        ...rows.map(row => row.id),
        ...correctedIds,
      ]);
  }
}

/**
 * Groups and flags records that are about to be saved. `transaction` must hold the organization's
 * change counter, which serializes the check.
 */
export async function checkDuplicates(
  transaction: Queryable,
  changes: CandidateChange[],
): Promise<DuplicateCheck> {
  const check: DuplicateCheck = {
    changedOutcomes: new Map(),
    affectedOutcomes: new Map(),
    mergedPropertyIds: new Set(),
    formerIdsByPropertyId: new Map(),
  };
  const changesById = new Map(changes.map(change => [change.current.record.id, change]));
  const incidentIds = new Set<string>();
  for (const { current, previous = current } of changes) {
    incidentIds.add(current.record.incidentId).add(previous.record.incidentId);
  }
  for (const incidentId of incidentIds)
    await checkIncident({ transaction, incidentId, changesById }, check);
  return check;
}
