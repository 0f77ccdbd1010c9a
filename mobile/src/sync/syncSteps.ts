// The order of a cycle: a phone sends before it receives, and receives the essentials first.
// Each inner list is a stage. It starts when the stages above have finished or failed, and its
// steps alternate, one transfer each.
import { downloadNextAddressPage } from './addressDownloader';
import { pullOwnAttachments, pushNextAttachment } from './attachmentSync';
import { downloadNextTilePage } from './baseMapDownloader';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import type { LicenseMonitor } from './LicenseMonitor';
import { pullNextOutcomePage, pushNextOutcomeBatch } from './outcomeSync';
import { releasePhotoFiles } from './photoFiles';
import { PHOTO_UPLOAD_TIMEOUT_MS, uploadNextPhoto } from './photoUploader';
import { pullIncidentChanges, pullOwnChanges } from './pullChanges';
import { pushAssessments } from './pushAssessments';
import { downloadQueueHead } from './recordCache';
import { reportDevice } from './reportDevice';

/** Longer than an upload and its diagnosis, so that the uploader counts a timeout itself. */
const PHOTO_STEP_TIMEOUT_MS = 2 * PHOTO_UPLOAD_TIMEOUT_MS;

export interface StepContext extends CycleContext {
  license: LicenseMonitor;
  /** Makes this cycle yield to one that runs every step. */
  requestSync(): void;
}

export interface SyncStep {
  /**
   * Transfers one batch, page or file, and resolves with `true` while more remain. A rejection
   * ends this step for the cycle. `transferIndex` counts from 0 in each cycle.
   */
  runTransfer(cycle: StepContext, transferIndex: number): Promise<boolean | void>;
  /** A rejection also ends the cycle, unless the response was only unreadable. */
  isPrecondition?: boolean;
  /** It makes a request even when idle, so sustained notifications run it only once a minute. */
  isThrottled?: boolean;
  /** It is skipped while free space is below the reserve for capture. */
  needsFreeSpace?: boolean;
}

async function transferNextPhoto(cycle: CycleContext, transferIndex: number): Promise<boolean> {
  const result = await cycle.runStep(
    signal => uploadNextPhoto(cycle, signal),
    PHOTO_STEP_TIMEOUT_MS,
  );
  // Uploads go first, so that a server which fails on attachments still receives the other photos.
  if (result !== 'idle' || (await pushNextAttachment(cycle))) return true;
  if (transferIndex > 0) await reportDevice(cycle);
  await releasePhotoFiles(cycle);
  return false;
}

const PUSH_RECORDS_STEP: SyncStep = {
  async runTransfer(cycle) {
    const error = await pushAssessments(cycle);
    if (error) throw error;
  },
};

const PUSH_OUTCOMES_STEP: SyncStep = { runTransfer: pushNextOutcomeBatch };

export const INCIDENT_STEP: SyncStep = { runTransfer: pullIncidentChanges, needsFreeSpace: true };
export const PHOTO_STEP: SyncStep = { runTransfer: transferNextPhoto };

/** Sign-in waits for these. */
export const ESSENTIAL_STAGES: SyncStep[][] = [
  [
    {
      runTransfer: cycle => cycle.license.checkLicense(),
      isPrecondition: true,
      isThrottled: true,
    },
  ],
  [PUSH_RECORDS_STEP, PUSH_OUTCOMES_STEP],
  [{ runTransfer: pullOwnChanges, isThrottled: true }],
  // The pull queues the records and outcomes that a restored server lacks.
  [PUSH_RECORDS_STEP, PUSH_OUTCOMES_STEP],
];

/** "Sync now" waits for one transfer of each step before `PHOTO_STEP`. */
export const BULK_STAGES: SyncStep[][] = [
  [
    INCIDENT_STEP,
    { runTransfer: pullNextOutcomePage, isThrottled: true, needsFreeSpace: true },
    { runTransfer: reportDevice, isThrottled: true },
    PHOTO_STEP,
  ],
  [{ runTransfer: pullOwnAttachments, isThrottled: true }],
  [{ runTransfer: downloadQueueHead, isThrottled: true, needsFreeSpace: true }],
  [
    {
      runTransfer: cycle =>
        cycle.sendRequest(
          ({ signal }) => downloadNextAddressPage(cycle, signal),
          TRANSFER_TIMEOUT_MS,
        ),
      isThrottled: true,
      needsFreeSpace: true,
    },
  ],
  [{ runTransfer: downloadNextTilePage, isThrottled: true, needsFreeSpace: true }],
];
