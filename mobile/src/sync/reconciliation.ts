import type { Assessment, Photo, User } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { deleteAssessments, saveAssessments } from '../repositories/assessmentRepository';
import { applyPhotoReceipts, applyServerPhotos } from '../repositories/photoRepository';
import type { LocalAssessment } from '../types/assessments';
import { toLocalAssessment } from './revisions';

/** The effect of one server response on one local record. */
export type Reconciliation =
  | { action: 'ignore' }
  | { action: 'delete'; id: string }
  /** The server's fields and photo list replace the local ones. */
  | { action: 'replace'; assessment: LocalAssessment; serverPhotos: Photo[] }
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

/** Uses a constant number of statements, whatever the length of `reconciliations`. */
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
