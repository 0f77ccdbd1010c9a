import {
  formatAddress,
  getFieldErrors,
  outcomeWriteSchema,
  REMOVED_POINT_MESSAGE,
  type OutcomeKind,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { loadAddressStates } from '../repositories/addressStateRepository';
import { queueOutcomes } from '../repositories/outcomeRepository';
import { listIncidents } from '../repositories/referenceRepository';
import { listPointsById } from '../repositories/streetRepository';
import { isUntouched } from '../rules/streetRules';
import { ActionError } from '../types/errors';
import type { StreetAddress } from '../types/streets';
import type { UserContext } from './UserContext';

export interface OutcomeInput {
  incidentId: string;
  addressPointIds: string[];
  outcome: OutcomeKind;
  note?: string;
  /** The visit requests that the screen showed. The outcomes close only these. */
  seenRequestIds?: string[];
  /** "Mark the rest": skips an address that has a record, a draft, an outcome or a request by now. */
  isUntouchedOnly?: boolean;
}

const noteSchema = outcomeWriteSchema.pick({ note: true });

async function requireOpenIncident(reader: SqlReader, incidentId: string): Promise<void> {
  const incident = (await listIncidents(reader)).find(({ id }) => id === incidentId);
  if (!incident?.open) {
    throw new ActionError('not_editable', 'This incident is closed. No address can be marked.');
  }
}

function validateNote(note: string | undefined): string | null {
  const result = noteSchema.safeParse({ note });
  if (result.success) return result.data.note;
  const fieldErrors = getFieldErrors(result.error);
  throw new ActionError('validation_failed', fieldErrors.note!, fieldErrors);
}

/** Stores and queues one outcome for each address, and returns their ids. A repeat stores nothing. */
export async function recordOutcomes(
  { database, services, sync, getSession }: UserContext,
  { incidentId, outcome, seenRequestIds = [], ...input }: OutcomeInput,
): Promise<string[]> {
  if (sync.getStatus().licenseState === 'expired') {
    throw new ActionError('license_expired', 'Marking addresses needs an active license.');
  }
  const note = validateNote(input.note);
  const { id: userId, displayName: userName } = getSession().user;
  const listSeenIds = ({ openRequests }: StreetAddress): string[] =>
    openRequests.map(({ id }) => id).filter(id => seenRequestIds.includes(id));
  const isChange = (address: StreetAddress): boolean =>
    address.latestOutcome?.userId !== userId ||
    address.latestOutcome.outcome !== outcome ||
    address.latestOutcome.note !== note ||
    address.records.some(({ assessedAt }) => assessedAt > address.latestOutcome!.recordedAt) ||
    listSeenIds(address).length > 0;

  const outcomeIds = await database.runTransaction(async transaction => {
    await requireOpenIncident(transaction, incidentId);
    const points = await listPointsById(transaction, input.addressPointIds);
    if (points.length === 0) throw new ActionError('not_found', REMOVED_POINT_MESSAGE);
    const addresses = await loadAddressStates(transaction, incidentId, points);
    const outcomes = addresses
      .filter(input.isUntouchedOnly ? isUntouched : isChange)
      .map(address => {
        // It must supersede the outcome that its author saw, even from a clock that is behind.
        const previousMs = address.latestOutcome ? Date.parse(address.latestOutcome.recordedAt) : 0;
        return {
          id: services.ids.createUuid(),
          addressPointId: address.point.addressPointId,
          address: formatAddress(address.point),
          outcome,
          note,
          recordedAt: new Date(Math.max(services.clock.getTimeMs(), previousMs + 1)).toISOString(),
          seenRequestIds: listSeenIds(address),
          isRetracted: false,
          userId,
          userName,
        };
      });
    await queueOutcomes(transaction, incidentId, userId, outcomes);
    return outcomes.map(({ id }) => id);
  });
  sync.requestSync();
  return outcomeIds;
}
