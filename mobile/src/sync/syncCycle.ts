// Runs the stages of `syncSteps.ts`. The failure of a step does not stop the others, unless its
// cause is common to all: the session, the license, or a server that cannot be reached.
import { ApiError, NetworkError, UnreadableResponseError } from '@aftermark/api-client';
import type { SyncFailure } from '../types/sync';
import { isServerOutdated } from './serverErrors';
import {
  BULK_STAGES,
  ESSENTIAL_STAGES,
  INCIDENT_STEP,
  PHOTO_STEP,
  type StepContext,
  type SyncStep,
} from './syncSteps';

/** The 50 MB below which the camera refuses, and 200 photos. */
export const CAPTURE_RESERVE_BYTES = 150_000_000;
const FREE_SPACE_TIMEOUT_MS = 5_000;

/**
 * `essentials`: the app is usable. `records`: each download of the incident has had a turn.
 * `incident`: the pull of its records has ended.
 */
export type CycleMilestone = 'essentials' | 'records' | 'incident';

export interface CycleOptions {
  /** The throttled steps that this cycle skips. It adds those that it finishes. */
  finishedSteps: Set<SyncStep>;
  /** The request for the next cycle. One that is not urgent lets each stage complete a round. */
  getNextRequest(): { isUrgent: boolean } | null;
  onMilestone(milestone: CycleMilestone, errors: readonly unknown[]): Promise<void>;
  onFreeSpaceCheck(isStorageLow: boolean): void;
}

export interface CycleResult {
  /** In the order of their steps. */
  errors: unknown[];
  hasYielded: boolean;
}

export function toSyncFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return 'offline';
  if (!(error instanceof ApiError)) return 'storage_error';
  if (isServerOutdated(error)) return 'server_outdated';
  const { code } = error;
  if (code === 'license_expired' || code === 'forbidden' || code === 'update_required') return code;
  return code === 'unauthenticated' ? 'signed_out' : 'server_error';
}

async function isCommonFailure(
  cycle: StepContext,
  step: SyncStep,
  error: unknown,
): Promise<boolean> {
  if (step.isPrecondition) return !(error instanceof UnreadableResponseError);
  const failure = toSyncFailure(error);
  if (failure === 'offline') return !(await cycle.isServerReachable());
  return failure === 'signed_out' || failure === 'license_expired';
}

/** Rejects with an error that is common to all steps. */
export async function runCycle(cycle: StepContext, options: CycleOptions): Promise<CycleResult> {
  const { finishedSteps, getNextRequest, onMilestone } = options;
  const errorsByStep = new Map<SyncStep, unknown>();
  const listErrors = (): unknown[] => [...errorsByStep.values()];

  async function checkFreeSpace(): Promise<boolean> {
    const freeBytes = await cycle.runStep(
      () => cycle.services.files.getFreeSpaceBytes(),
      FREE_SPACE_TIMEOUT_MS,
    );
    const isStorageLow = freeBytes < CAPTURE_RESERVE_BYTES;
    options.onFreeSpaceCheck(isStorageLow);
    return !isStorageLow;
  }

  async function runTransfer(step: SyncStep, transferIndex: number): Promise<boolean> {
    if (finishedSteps.has(step) || errorsByStep.has(step)) return false;
    try {
      if (step.needsFreeSpace && !(await checkFreeSpace())) return false;
      if (await step.runTransfer(cycle, transferIndex)) return true;
      if (step.isThrottled) finishedSteps.add(step);
    } catch (error) {
      if (await isCommonFailure(cycle, step, error)) throw error;
      errorsByStep.set(step, error);
    }
    return false;
  }

  /** Returns false when it yields to the next cycle. */
  async function runStages(stages: SyncStep[][], isPreemptible: boolean): Promise<boolean> {
    for (const stage of stages) {
      const steps = new Set(stage);
      for (let roundIndex = 0; steps.size > 0; roundIndex++) {
        if (roundIndex > 0 && getNextRequest()) return false;
        for (const step of steps) {
          if (step === PHOTO_STEP && roundIndex === 0) await onMilestone('records', listErrors());
          if (isPreemptible && getNextRequest()?.isUrgent) return false;
          if (await runTransfer(step, roundIndex)) continue;
          steps.delete(step);
          if (step === INCIDENT_STEP) await onMilestone('incident', listErrors());
        }
      }
    }
    return true;
  }

  let isComplete = await runStages(ESSENTIAL_STAGES, false);
  if (isComplete) {
    await onMilestone('essentials', listErrors());
    isComplete = await runStages(BULK_STAGES, true);
  }
  return { errors: listErrors(), hasYielded: !isComplete };
}
