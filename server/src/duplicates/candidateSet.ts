import {
  createMatchProfile,
  groupDuplicates,
  type DuplicateOutcome,
  type GroupDecision,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import type { Candidate, CandidateRow } from './candidate';
import { findCandidates, type CandidateSearch } from './candidateQueries';
import { listDecisions } from './decisionQueries';

/** A record that is about to be saved, and its stored state when it has one. */
export interface CandidateChange {
  current: Candidate;
  previous: (Candidate & Pick<DuplicateOutcome, 'clusterId' | 'propertyId'>) | undefined;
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
  /** Loads the records that match `subjects`, are linked to them, or are in one of `clusterIds`. */
  loadCandidates(
    subjects: Candidate[],
    possibleMatchLimit: CandidateSearch['possibleMatchLimit'],
    clusterIds?: string[],
  ): Promise<void>;
  /** The outcomes of `seedIds` and of the loaded records that they depend on. */
  computeOutcomes(seedIds: Iterable<string>): Map<string, DuplicateOutcome>;
}

export function createCandidateSet(
  { transaction, incidentId, changesById }: IncidentChanges,
  initialRows: CandidateRow[] = [],
): CandidateSet {
  const candidatesById = new Map<string, Candidate>();
  const rowsById = new Map<string, CandidateRow>();
  let storedSubjectIds: string[] = [];
  let decisions: GroupDecision[] = [];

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

    async loadCandidates(subjects, possibleMatchLimit, clusterIds = []) {
      const records = subjects.map(subject => subject.record);
      const ids = records.map(record => record.id);
      storedSubjectIds = storedSubjectIds.concat(
        ids.filter(id => rowsById.has(id) || changesById.get(id)?.previous),
      );
      decisions = (await listDecisions(transaction, storedSubjectIds)).filter(
        decision => !decision.undone,
      );
      const originalIds = records.flatMap(record => record.supersedesId ?? []);
      const additionalIds = originalIds.concat(
        decisions.flatMap(decision => decision.visits.map(visit => visit.id)),
        records.flatMap(record => record.duplicateOfId ?? []),
        records.flatMap(record => record.confirmedSameId ?? []),
      );
      const linkedIds = ids.concat(originalIds, clusterIds);
      const search = { incidentId, subjects, possibleMatchLimit, additionalIds, linkedIds };
      (await findCandidates(transaction, search)).forEach(addRow);
    },

    computeOutcomes: seedIds =>
      groupDuplicates(
        [...candidatesById.values()].sort(
          (left, right) => left.record.arrivalOrder - right.record.arrivalOrder,
        ),
        decisions,
        seedIds,
      ),
  };
}
