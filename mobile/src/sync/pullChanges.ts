// The phone runs two pulls, each with its own cursor: one for reference entities and own records, and
// one for the active incident. Only the first handles a restore or a change of role. A page and its
// cursor commit together, so an interrupted pull skips nothing. Each request names the change sequences
// whose own records the phone holds, so that one arrives with its write's response or in one pull only.
import {
  formatSequenceRanges,
  OVERSIGHT_ROLES,
  PULL_FORMAT,
  type PullQuery,
  type SyncPage,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { hasOwnAssessments } from '../repositories/assessmentRepository';
import { restartAttachmentSync } from '../repositories/attachmentSyncRepository';
import { saveGeodataVersion } from '../repositories/geodataRepository';
import { restartOutcomeSync } from '../repositories/outcomeRepository';
import { resetCachedVersions } from '../repositories/recordCacheRepository';
import {
  findIncidentPull,
  listHeldSequences,
  readState,
  saveIncidentPull,
  writeState,
} from '../repositories/stateRepository';
import {
  deleteOutdatedSummaries,
  deleteReviewData,
  restartIncidentPulls,
} from '../repositories/teamSummaryRepository';
import { markRowsUnconfirmed } from '../repositories/unconfirmedRowRepository';
import { applyPage, reconcileUnconfirmedRows } from './applyChanges';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';

async function requestPage(
  cycle: CycleContext,
  selection: Omit<PullQuery, 'heldSequences'>,
): Promise<SyncPage> {
  const heldSequences = formatSequenceRanges(await listHeldSequences(cycle.database));
  const query = { ...selection, heldSequences };
  return cycle.sendRequest(
    options => cycle.api.pullChanges({ query, ...options }),
    TRANSFER_TIMEOUT_MS,
  );
}

async function pullOwnPage(cycle: CycleContext, since?: string): Promise<boolean> {
  // A stored own record that a complete pull omits would count as lost in a restore.
  const isNewPhone = since === undefined && !(await hasOwnAssessments(cycle.database));
  const page = await requestPage(cycle, { since, scope: isNewPhone ? 'unfinished' : 'own' });
  const isFirstPage = page.restartReason !== null || since === undefined;
  // The role is stored before the cursor, because only the first page can reveal a change.
  if (isFirstPage) await cycle.sendRequest(cycle.refreshSession);
  const { user } = cycle.getSession();
  await cycle.database.runTransaction(async transaction => {
    // Without a cursor the server cannot tell that a restore followed this phone's earlier pushes.
    const isEpochUnknown = (await readState(transaction, 'pullCursor')) === null;
    if (page.restartReason === 'epoch' || isEpochUnknown) {
      await markRowsUnconfirmed(transaction);
      await resetCachedVersions(transaction);
      await restartOutcomeSync(transaction);
      await restartAttachmentSync(transaction);
    }
    if (isFirstPage) {
      if (!OVERSIGHT_ROLES.includes(user.role)) await deleteReviewData(transaction);
      await restartIncidentPulls(transaction);
      await writeState(transaction, 'heldSequences', []);
      await writeState(transaction, 'pullFormat', PULL_FORMAT);
    }
    if (page.geodataVersion) await saveGeodataVersion(transaction, page.geodataVersion);
    await applyPage(transaction, page, user, null);
    if (!page.hasMore) await reconcileUnconfirmedRows(transaction, user);
    await writeState(transaction, 'pullCursor', page.cursor);
  });
  return page.hasMore;
}

/** Pulls one page of reference entities and own records. Returns true while more remain. */
export async function pullOwnChanges(cycle: CycleContext): Promise<boolean> {
  const since = (await readState(cycle.database, 'pullCursor')) ?? undefined;
  if (await pullOwnPage(cycle, since)) return true;
  // An earlier release dropped the entities and properties that it did not know. The stored cursor
  // is used first, because only it reveals a restore or a change of role.
  return (await readState(cycle.database, 'pullFormat')) !== PULL_FORMAT && pullOwnPage(cycle);
}

/** Pulls one page of the active incident. Returns true while more remain. */
export async function pullIncidentChanges(
  cycle: CycleContext & { requestSync(): void },
): Promise<boolean> {
  const { database } = cycle;
  const incidentId = await cycle.findActiveIncidentId();
  if (!incidentId) return false;
  const previous = await findIncidentPull(database, incidentId);
  // The other pull's cursor starts this one from the beginning, and reveals a restore in between.
  const since = previous?.cursor ?? (await readState(database, 'pullCursor'));
  if (!since) return false;
  const page = await requestPage(cycle, { since, scope: 'summaries', incidentId });
  if (page.restartReason) {
    await pullOwnPage(cycle, since);
    cycle.requestSync();
    return false;
  }
  const { cursor, hasMore, progress } = page;
  await database.runTransaction(async transaction => {
    await applyPage(transaction, page, cycle.getSession().user, incidentId);
    if (!hasMore && !previous?.hasCompleted) await deleteOutdatedSummaries(transaction, incidentId);
    const hasCompleted = previous?.hasCompleted || !hasMore;
    await saveIncidentPull(transaction, incidentId, { cursor, hasCompleted, progress });
  });
  return hasMore;
}

/** Below 100, which is reserved for a finished download. */
export function getDownloadPercent(loadedCount: number, totalCount: number): number {
  return Math.min(99, Math.floor((100 * loadedCount) / Math.max(totalCount, 1)));
}

export async function getTeamPercent(reader: SqlReader, incidentId: string): Promise<number> {
  const pull = await findIncidentPull(reader, incidentId);
  if (pull?.progress)
    return getDownloadPercent(pull.progress.loadedCount, pull.progress.totalCount);
  return pull ? 100 : 0;
}
