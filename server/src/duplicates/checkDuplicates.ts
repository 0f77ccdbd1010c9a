import {
  createMatchFinder,
  createMatchProfile,
  getIneligibleStatus,
  groupDuplicates,
  LIMITS,
  matchProfiles,
  type DuplicateOutcome,
} from '@aftermark/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../database/pool';
import { createFieldError } from '../http/httpError';
import type { Candidate, DuplicateFlags } from './candidate';
import { findCandidates, FLAG_NAMES, type CandidateRow } from './candidateQueries';
import { listDecisions, type StoredDecision } from './decisionQueries';

/** A record that is about to be saved, and its stored state when it has one. */
export interface CandidateChange {
  current: Candidate;
  previous: Candidate | undefined;
}

export interface DuplicateCheck {
  /** The flags of every changed record. */
  changedFlags: Map<string, DuplicateFlags>;
  /** The new flags of the other records whose flags the changes affect. */
  affectedFlags: Map<string, DuplicateFlags>;
}

function toFlags({ countStatus, countedAsId, ...match }: DuplicateOutcome): DuplicateFlags {
  return Object.assign(match, {
    duplicateGroupId: countedAsId,
    isCounted: countStatus === 'counted',
    isLikelyDuplicate: countStatus === 'likely_duplicate',
  });
}

function isEligible({ record }: Candidate): boolean {
  return getIneligibleStatus(record) === null;
}

function getMatchInputs(candidate: Candidate): object {
  const { status, submittedAtMs, approvedAtMs, ...fields } = candidate.record;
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

/** Grouping takes time and memory quadratic in the size of a group, so its growth is limited. */
function assertWithinMatchLimit(newCandidates: Candidate[], subjects: Candidate[]): void {
  const limit = LIMITS.likelyMatchesPerAssessment;
  if (subjects.length <= limit) return;
  for (const candidate of newCandidates) {
    const matches = subjects.filter(other => matchProfiles(candidate, other)?.level === 'likely');
    if (matches.length > limit) {
      const message = `This address already has over ${limit} assessments. Enter a unit to tell this one apart.`;
      throw createFieldError('unit', message);
    }
  }
}

async function checkIncident(
  transaction: Queryable,
  incidentId: string,
  changesById: Map<string, CandidateChange>,
  check: DuplicateCheck,
): Promise<void> {
  const changes = [...changesById.values()];
  const isInIncident = ({ record }: Candidate): boolean => record.incidentId === incidentId;
  const changedCandidates = changes.map(change => change.current).filter(isInIncident);
  const candidatesById = new Map(
    changedCandidates.map(candidate => [candidate.record.id, candidate]),
  );
  const newCandidates = changedCandidates.filter(
    ({ record }) => !changesById.get(record.id)?.previous,
  );
  const rowsById = new Map<string, CandidateRow>();
  const decisionsByPair = new Map<string, StoredDecision>();

  /** Loads the candidates and decisions of `subjects`, and returns the ids in those decisions. */
  async function loadCandidates(subjects: Candidate[], isExhaustive: boolean): Promise<string[]> {
    const storedIds = subjects
      .map(subject => subject.record.id)
      .filter(id => rowsById.has(id) || changesById.get(id)?.previous);
    const decisions = await listDecisions(transaction, storedIds);
    for (const decision of decisions) decisionsByPair.set(decision.pairKey, decision);
    const decidedIds = decisions.flatMap(pair => [
      pair.primaryAssessmentId,
      pair.otherAssessmentId,
    ]);
    const additionalIds = decidedIds.concat(
      subjects.flatMap(({ record }) => record.duplicateOfId ?? []),
    );
    const search = { incidentId, subjects, isExhaustive, additionalIds };
    for (const row of await findCandidates(transaction, search)) {
      // The row of a changed record is out of date.
      if (changesById.has(row.id) || rowsById.has(row.id)) continue;
      rowsById.set(row.id, row);
      candidatesById.set(row.id, createMatchProfile(row));
    }
    return decidedIds;
  }

  const seedIds = new Set(candidatesById.keys());
  const editedStates = listEditedStates(changes).filter(isInIncident);
  if (editedStates.length > 0) {
    const decidedIds = await loadCandidates(editedStates, true);
    const findEditedMatches = createMatchFinder(editedStates);
    for (const [id, row] of rowsById) {
      const isAffected = findEditedMatches(candidatesById.get(id)!).some(
        ({ level, record }) => level === 'likely' || record.arrivalOrder < row.arrivalOrder,
      );
      if (isAffected || decidedIds.includes(id)) seedIds.add(id);
    }
  }

  // An outcome is final once the candidates of every record that it depends on are loaded.
  const searchedIds = new Set<string>();
  const outcomes = new Map<string, DuplicateOutcome>();
  let pendingIds = [...seedIds];
  while (pendingIds.length > 0) {
    for (const id of pendingIds) searchedIds.add(id);
    const subjects = pendingIds.map(id => candidatesById.get(id)!);
    assertWithinMatchLimit(newCandidates, subjects);
    await loadCandidates(subjects, false);
    const reachedOutcomes = groupDuplicates(
      [...candidatesById.values()].sort(
        (left, right) => left.record.arrivalOrder - right.record.arrivalOrder,
      ),
      [...decisionsByPair.values()].sort((left, right) =>
        left.resolvedAt.localeCompare(right.resolvedAt),
      ),
      new Set(pendingIds),
    );
    for (const [id, outcome] of reachedOutcomes) outcomes.set(id, outcome);
    pendingIds = [...reachedOutcomes.keys()].filter(id => !searchedIds.has(id));
  }

  for (const [id, outcome] of outcomes) {
    const flags = toFlags(outcome);
    const row = rowsById.get(id);
    if (!row) check.changedFlags.set(id, flags);
    else if (FLAG_NAMES.some(name => row[name] !== flags[name])) check.affectedFlags.set(id, flags);
  }
}

/**
 * Computes the duplicate flags and applies the counting rule for records that are about to be
 * saved. `transaction` must hold the organization's change counter, which serializes the check.
 */
export async function checkDuplicates(
  transaction: Queryable,
  changes: CandidateChange[],
): Promise<DuplicateCheck> {
  const check: DuplicateCheck = { changedFlags: new Map(), affectedFlags: new Map() };
  const changesById = new Map(changes.map(change => [change.current.record.id, change]));
  const incidentIds = new Set<string>();
  for (const { current, previous = current } of changes) {
    incidentIds.add(current.record.incidentId).add(previous.record.incidentId);
  }
  for (const incidentId of incidentIds)
    await checkIncident(transaction, incidentId, changesById, check);
  return check;
}
