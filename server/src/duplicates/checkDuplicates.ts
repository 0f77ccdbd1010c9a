import {
  createMatchFinder,
  getIneligibleStatus,
  LIMITS,
  matchProfiles,
  type DuplicateOutcome,
} from '@aftermark/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../database/pool';
import { createFieldError } from '../http/httpError';
import type { Candidate, DuplicateFlags } from './candidate';
import { FLAG_NAMES, type CandidateRow } from './candidateQueries';
import {
  createCandidateSet,
  type CandidateChange,
  type CandidateSet,
  type IncidentChanges,
} from './candidateSet';

/** A flag names one match, so a lookup need not return every unit of a tower. */
const POSSIBLE_MATCHES_PER_LOOKUP = 8;
/** Records at one position all match each other, so a pass is quadratic in this number. */
export const AFFECTED_ROWS_PER_PASS = 100;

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

/** The stored records whose flags may change with `editedStates`, oldest first. */
async function findAffectedRows(
  changes: IncidentChanges,
  editedStates: Candidate[],
): Promise<CandidateRow[]> {
  if (editedStates.length === 0) return [];
  const { candidatesById, rowsById, loadCandidates } = createCandidateSet(changes);
  const decidedIds = await loadCandidates(editedStates, null);
  const findEditedMatches = createMatchFinder(editedStates);
  const isAffected = ({ id, arrivalOrder }: CandidateRow): boolean =>
    decidedIds.includes(id) ||
    findEditedMatches(candidatesById.get(id)!).some(
      ({ level, record }) => level === 'likely' || record.arrivalOrder < arrivalOrder,
    );
  return [...rowsById.values()]
    .filter(isAffected)
    .sort((left, right) => left.arrivalOrder - right.arrivalOrder);
}

async function checkIncident(changes: IncidentChanges, check: DuplicateCheck): Promise<void> {
  const editedStates = listEditedStates([...changes.changesById.values()]).filter(
    ({ record }) => record.incidentId === changes.incidentId,
  );
  // A lookup also finds the outdated rows of edited records.
  const possibleMatchLimit = POSSIBLE_MATCHES_PER_LOOKUP + editedStates.length;
  const checkedIds = new Set<string>();

  async function checkCandidates(candidates: CandidateSet): Promise<void> {
    // An outcome is final once the candidates of every record that it depends on are loaded.
    const searchedIds = new Set<string>();
    const outcomes = new Map<string, DuplicateOutcome>();
    let pendingIds = [...candidates.candidatesById.keys()].filter(id => !checkedIds.has(id));
    while (pendingIds.length > 0) {
      for (const id of pendingIds) searchedIds.add(id);
      const subjects = pendingIds.map(id => candidates.candidatesById.get(id)!);
      await candidates.loadCandidates(subjects, possibleMatchLimit);
      assertWithinMatchLimit(changes, subjects, candidates);
      const reachedOutcomes = candidates.computeOutcomes(pendingIds);
      for (const [id, outcome] of reachedOutcomes) outcomes.set(id, outcome);
      pendingIds = [...reachedOutcomes.keys()].filter(id => !searchedIds.has(id));
    }

    for (const [id, outcome] of outcomes) {
      checkedIds.add(id);
      const flags = toFlags(outcome);
      const row = candidates.rowsById.get(id);
      if (!row) check.changedFlags.set(id, flags);
      else if (FLAG_NAMES.some(name => row[name] !== flags[name]))
        check.affectedFlags.set(id, flags);
    }
  }

  const affectedRows = await findAffectedRows(changes, editedStates);
  do {
    const rows = affectedRows.splice(0, AFFECTED_ROWS_PER_PASS);
    await checkCandidates(createCandidateSet(changes, rows));
  } while (affectedRows.length > 0);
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
    await checkIncident({ transaction, incidentId, changesById }, check);
  return check;
}
