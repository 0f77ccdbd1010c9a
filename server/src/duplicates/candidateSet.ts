import { createMatchProfile, groupDuplicates, type DuplicateOutcome } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import type { Candidate } from './candidate';
import { findCandidates, type CandidateRow, type CandidateSearch } from './candidateQueries';
import { listDecisions, type StoredDecision } from './decisionQueries';

/** A record that is about to be saved, and its stored state when it has one. */
export interface CandidateChange {
  current: Candidate;
  previous: Candidate | undefined;
}

export interface IncidentChanges {
  transaction: Queryable;
  incidentId: string;
  /** Every change of the transaction, also those in other incidents. */
  changesById: ReadonlyMap<string, CandidateChange>;
}

/** The changed records of an incident, and the stored records that have been loaded for them. */
export interface CandidateSet {
  candidatesById: ReadonlyMap<string, Candidate>;
  /** The stored records that are not being changed. */
  rowsById: ReadonlyMap<string, CandidateRow>;
  /** Loads the candidates and decisions of `subjects`, and returns the ids in those decisions. */
  loadCandidates(
    subjects: Candidate[],
    possibleMatchLimit: CandidateSearch['possibleMatchLimit'],
  ): Promise<string[]>;
  /** The outcomes of `seedIds` and of the loaded records that they depend on. */
  computeOutcomes(seedIds: string[]): Map<string, DuplicateOutcome>;
}

export function createCandidateSet(
  { transaction, incidentId, changesById }: IncidentChanges,
  initialRows: CandidateRow[] = [],
): CandidateSet {
  const candidatesById = new Map<string, Candidate>();
  const rowsById = new Map<string, CandidateRow>();
  const decisionsByPair = new Map<string, StoredDecision>();

  function addRow(row: CandidateRow): void {
    // The row of a changed record is out of date.
    if (changesById.has(row.id) || rowsById.has(row.id)) return;
    rowsById.set(row.id, row);
    candidatesById.set(row.id, createMatchProfile(row));
  }

  for (const [id, { current }] of changesById) {
    if (current.record.incidentId === incidentId) candidatesById.set(id, current);
  }
  initialRows.forEach(addRow);

  return {
    candidatesById,
    rowsById,

    async loadCandidates(subjects, possibleMatchLimit) {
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
      const search = { incidentId, subjects, possibleMatchLimit, additionalIds };
      (await findCandidates(transaction, search)).forEach(addRow);
      return decidedIds;
    },

    computeOutcomes: seedIds =>
      groupDuplicates(
        [...candidatesById.values()].sort(
          (left, right) => left.record.arrivalOrder - right.record.arrivalOrder,
        ),
        [...decisionsByPair.values()].sort((left, right) =>
          left.resolvedAt.localeCompare(right.resolvedAt),
        ),
        new Set(seedIds),
      ),
  };
}
