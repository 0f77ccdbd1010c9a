// Submits one record for each selected address or unit, all or none. As in the form, nothing is
// submitted until the assessor has seen every record that one of them matches.
import { formatAddress, LIMITS } from '@aftermark/domain';
import { ActionError } from '../types/errors';
import type { EditInput } from './editAssessment';
import { findDuplicateWarning, type DuplicateWarning } from './findDuplicateWarning';
import { storeSubmission } from './submitAssessment';
import type { DuplicateMatch } from '../types/addresses';
import type { UserContext } from './UserContext';

export interface SelectionInput {
  records: EditInput[];
  /** The ids of the matching records that a `SelectionWarning` has shown. */
  seenMatchIds?: string[];
}

export interface SelectionWarning {
  /** The selected addresses that have a record already. They are not submitted. */
  skippedAddresses: string[];
  /** The records near the others, which the submission confirms as separate. */
  nearbyMatches: DuplicateMatch[];
  matchIds: string[];
}

export interface SelectionResult {
  submittedIds: string[];
  /** Set when nothing was submitted because a match is not in `seenMatchIds`. */
  warning: SelectionWarning | null;
}

export async function submitSelection(
  context: UserContext,
  { records, seenMatchIds = [] }: SelectionInput,
): Promise<SelectionResult> {
  if (records.length > LIMITS.recordsPerSelection) {
    const message = `Assess up to ${LIMITS.recordsPerSelection} addresses at a time.`;
    throw new ActionError('validation_failed', message);
  }
  const selectedIds = new Set(records.map(({ id }) => id));
  const isOutside = ({ record }: DuplicateMatch): boolean => !selectedIds.has(record.id);

  const result = await context.database.runTransaction<SelectionResult>(async transaction => {
    const findWarning = ({ id, fields }: EditInput): Promise<DuplicateWarning> =>
      findDuplicateWarning({ database: transaction }, { ...fields, id });
    const skippedRecords: EditInput[] = [];
    const blockingIds: string[] = [];
    const nearbyMatchesById = new Map<string, DuplicateMatch>();
    for (const record of records) {
      const { blockingMatches, nearbyMatches } = await findWarning(record);
      const blockingMatch = blockingMatches.find(isOutside);
      if (blockingMatch) {
        skippedRecords.push(record);
        blockingIds.push(blockingMatch.record.id);
        continue;
      }
      for (const match of nearbyMatches.filter(isOutside))
        nearbyMatchesById.set(match.record.id, match);
    }
    const matchIds = [...blockingIds, ...nearbyMatchesById.keys()];
    if (matchIds.some(id => !seenMatchIds.includes(id))) {
      const skippedAddresses = skippedRecords.map(({ fields }) => formatAddress(fields));
      const nearbyMatches = [...nearbyMatchesById.values()];
      return { submittedIds: [], warning: { skippedAddresses, nearbyMatches, matchIds } };
    }

    const submittedIds: string[] = [];
    for (const record of records.filter(other => !skippedRecords.includes(other))) {
      // Checked again, because the county may list one address twice.
      const { blockingMatches, nearbyMatches } = await findWarning(record);
      if (blockingMatches.length > 0) continue;
      const confirmedSeparateIds = nearbyMatches
        .filter(match => match.canBeSameProperty)
        .map(match => match.record.id);
      const fields = { ...record.fields, confirmedSeparateIds };
      await storeSubmission(context, transaction, { ...record, fields });
      submittedIds.push(record.id);
    }
    return { submittedIds, warning: null };
  });
  if (result.submittedIds.length > 0) context.sync.requestSync();
  return result;
}
