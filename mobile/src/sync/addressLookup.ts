import { ApiError, NetworkError } from '@aftermark/api-client';
import {
  reduceForm,
  restoreFormState,
  selectNearbyAddresses,
  toFormDraft,
  type NearbyAddress,
  type Position,
} from '@aftermark/domain';
import { getAddressAvailability } from '../repositories/addressDownloadRepository';
import {
  listPointsAround,
  listUnaddressedDrafts,
  resolveMunicipalities,
} from '../repositories/addressRepository';
import { saveAssessments } from '../repositories/assessmentRepository';
import { getTimestamp } from '../services/Clock';
import { reviseAssessment } from './revisions';
import type { SyncContext } from './SyncContext';

/** Short, because the form waits for the lookup and can fall back to `to_verify`. */
const GEOCODE_TIMEOUT_MS = 8_000;

/**
 * Looks `position` up in the downloaded points, or on the server until the download is complete.
 * Returns `null` when neither is available.
 */
export async function findNearbyAddresses(
  { database, api }: SyncContext,
  { lat, lng }: Position,
): Promise<NearbyAddress[] | null> {
  const position = { lat, lng };
  const { state } = await getAddressAvailability(database);
  if (state === 'ready' || state === 'none') {
    const points = await listPointsAround(database, position);
    return selectNearbyAddresses(position, await resolveMunicipalities(database, points));
  }
  try {
    return (await api.reverseGeocode({ query: position, timeoutMs: GEOCODE_TIMEOUT_MS }))
      .candidates;
  } catch (error) {
    if (error instanceof NetworkError || error instanceof ApiError) return null;
    throw error;
  }
}

/** Gives each draft marked "to verify" its nearest address, or clears the mark if there is none. */
export async function fillUnverifiedAddresses(context: SyncContext): Promise<void> {
  const { database, services } = context;
  for (const { id, lat, lng } of await listUnaddressedDrafts(database)) {
    const addresses = await findNearbyAddresses(context, { lat, lng });
    if (addresses === null) return;

    await database.runTransaction(async transaction => {
      // The assessor may have typed a street or moved the pin during the lookup.
      const draft = (await listUnaddressedDrafts(transaction)).find(current => current.id === id);
      if (draft?.lat !== lat || draft.lng !== lng) return;
      const state = restoreFormState(draft, undefined);
      const action = { type: 'receiveNearestAddress', point: addresses[0] ?? null } as const;
      const { fields, ...metadata } = toFormDraft(reduceForm(state, action));
      const changes = { ...fields, ...metadata };
      await saveAssessments(transaction, [
        reviseAssessment(draft, changes, getTimestamp(services.clock)),
      ]);
    });
  }
}
