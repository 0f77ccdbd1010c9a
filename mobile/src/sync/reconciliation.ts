import type { Assessment, Photo, User } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  deleteAssessments,
  findAssessments,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { transferNewPhotos } from '../repositories/photoEditRepository';
import { applyPhotoReceipts, applyServerPhotos } from '../repositories/photoRepository';
import type { LocalAssessment } from '../types/assessments';
import { toLocalAssessment } from './revisions';

/** The effect of one server response on one local record. */
export type Reconciliation =
  | { action: 'ignore' }
  | { action: 'delete'; id: string }
  /** The server's fields and photo list replace the local ones, which pass to `correction`. */
  | {
      action: 'replace';
      assessment: LocalAssessment;
      serverPhotos: Photo[];
      correction?: LocalAssessment;
    }
  /** The local fields and photo list stay. `serverPhotos` updates what is left to upload. */
  | { action: 'keep'; assessment: LocalAssessment; serverPhotos?: Photo[] };

export const IGNORE: Reconciliation = { action: 'ignore' };

export function acceptServerVersion(
  remote: Assessment,
  user: User,
  overrides?: Partial<LocalAssessment>,
): Reconciliation {
  const assessment = Object.assign(toLocalAssessment(remote, user), overrides);
  return { action: 'replace', assessment, serverPhotos: remote.photos };
}

export function keepLocalVersion(
  assessment: LocalAssessment,
  serverPhotos?: Photo[],
): Reconciliation {
  return { action: 'keep', assessment, serverPhotos };
}

export function storeConflict(
  local: LocalAssessment,
  serverAssessment: Assessment,
): Reconciliation {
  const deletion = local.isDeleted && { isDeleted: false, isDeletionRefused: true };
  return keepLocalVersion(
    { ...local, ...deletion, syncState: 'conflict', serverAssessment },
    serverAssessment.photos,
  );
}

/** A pulled copy of `correction` is queued too, because the replay's response lists its photos. */
async function storeCorrection(
  transaction: Transaction,
  correction: LocalAssessment,
  original: Pick<Assessment, 'id' | 'photos'>,
): Promise<void> {
  const [stored] = await findAssessments(transaction, [correction.id]);
  if (!stored || stored.syncState === 'synced') await saveAssessments(transaction, [correction]);
  await transferNewPhotos(transaction, original, correction.id);
}

/** Except for corrections, the number of statements is independent of `reconciliations.length`. */
export async function applyReconciliations(
  transaction: Transaction,
  reconciliations: readonly Reconciliation[],
): Promise<void> {
  const updates = reconciliations.filter(reconciliation => 'assessment' in reconciliation);
  const listServerPhotos = (action: 'replace' | 'keep'): Pick<Assessment, 'id' | 'photos'>[] =>
    updates.flatMap(update =>
      update.action === action && update.serverPhotos
        ? [{ id: update.assessment.id, photos: update.serverPhotos }]
        : [],
    );

  for (const update of updates) {
    if (update.action !== 'replace' || !update.correction) continue;
    const original = { id: update.assessment.id, photos: update.serverPhotos };
    await storeCorrection(transaction, update.correction, original);
  }
  await saveAssessments(
    transaction,
    updates.map(update => update.assessment),
  );
  await applyServerPhotos(transaction, listServerPhotos('replace'));
  await applyPhotoReceipts(transaction, listServerPhotos('keep'));
  await deleteAssessments(
    transaction,
    reconciliations.flatMap(reconciliation => ('id' in reconciliation ? [reconciliation.id] : [])),
  );
}
