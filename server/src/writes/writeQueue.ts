import { decideWrite, type Actor, type ChangeDecision, type WriteRequest } from '@aftermark/domain';
import { findRevisions, findWriteReferences } from '../assessments/assessmentQueries';
import { createChangeContext } from '../assessments/decisions';
import { createGroupCommitQueue } from '../database/groupCommit';
import type { ServerContext } from '../serverContext';
import { changeAssessments } from './changeAssessments';

/** Bounds the time for which one transaction locks its organization's change counter. */
const WRITES_PER_TRANSACTION = 300;

interface PendingWrite {
  request: WriteRequest;
  actor: Actor;
}

function commitWrites(
  context: ServerContext,
  organizationId: string,
  queuedWrites: PendingWrite[],
): Promise<ChangeDecision[]> {
  const ids = queuedWrites.flatMap(({ request: { id, write } }) =>
    write.supersedesId ? [id, write.supersedesId] : id,
  );
  const writes = queuedWrites.map(({ request }) => request.write);
  return changeAssessments(context, organizationId, ids, async (storedById, transaction) => {
    const originalIds = writes.flatMap(write => write.supersedesId ?? []);
    const revisionsById = await findRevisions(transaction, originalIds);
    // Each write sees the result of the earlier ones, as if it had its own transaction.
    const recordsById = new Map([...revisionsById, ...storedById]);
    const references = {
      ...(await findWriteReferences(transaction, organizationId, writes)),
      recordsById,
    };
    const photoOwners = references.assessmentIdsByPhotoId;
    const now = new Date().toISOString();
    return queuedWrites.map(({ request, actor }) => {
      const stored = recordsById.get(request.id);
      const decision = decideWrite(request, stored, references, createChangeContext(actor, now));
      if (decision.outcome === 'changed') {
        recordsById.set(request.id, decision.record);
        for (const photo of stored?.assessment.photos ?? []) photoOwners.delete(photo.id);
        for (const photo of request.write.photos) photoOwners.set(photo.id, request.id);
      }
      return decision;
    });
  });
}

/** Returns the function that saves a write. Concurrent writes of an organization share a commit. */
export function createWriteQueue(
  context: ServerContext,
): (request: WriteRequest, actor: Actor) => Promise<ChangeDecision> {
  const enqueueWrite = createGroupCommitQueue<PendingWrite, ChangeDecision>({
    maximumGroupSize: WRITES_PER_TRANSACTION,
    commitGroup: (organizationId, queuedWrites) =>
      commitWrites(context, organizationId, queuedWrites),
  });
  return (request, actor) => enqueueWrite(actor.orgId, { request, actor });
}
