import { ApiError } from '@aftermark/api-client';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { readState, writeState } from '../repositories/stateRepository';
import type { CycleContext } from './CycleContext';

function getDeviceId({ database, services }: CycleContext): Promise<string> {
  return database.runTransaction(async transaction => {
    const storedId = await readState(transaction, 'deviceId');
    if (storedId) return storedId;
    const newId = services.ids.createUuid();
    await writeState(transaction, 'deviceId', newId);
    return newId;
  });
}

/** Tells the server how much work exists only on this phone, for the administrator. */
export async function reportDevice(cycle: CycleContext): Promise<void> {
  const params = { id: await getDeviceId(cycle) };
  const counts = await countUnsentItems(cycle.database);
  const body = {
    model: cycle.services.deviceInfo.model,
    appVersion: cycle.services.deviceInfo.appVersion,
    draftCount: counts.draftCount,
    unsentAssessmentCount: counts.pendingCount + counts.conflictCount + counts.refusalCount,
    unsentPhotoCount: counts.unsentPhotoCount,
    unsentOutcomeCount: counts.unsentOutcomeCount,
  };
  try {
    await cycle.sendRequest(options => cycle.api.reportDevice({ params, body, ...options }));
  } catch (error) {
    // The report is advisory, so its refusal must not block the photo uploads that follow.
    if (!(error instanceof ApiError)) throw error;
  }
}
