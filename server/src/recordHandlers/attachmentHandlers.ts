// Each change holds the organization's change counter, so the limit and a record's status cannot
// change between the decision and its commit. None goes through the record write path.
import {
  decideAttachmentAccess,
  decideAttachmentUpdate,
  decideAttachments,
  idSchema,
  LIMITS,
  type Actor,
  type Assessment,
  type Attachment,
  type attachmentRoutes,
  type PhotoIdUse,
} from '@aftermark/domain';
import { z } from 'zod';
import { findAssessments } from '../assessments/assessmentQueries';
import { assertAccepted, createChangeContext } from '../assessments/decisions';
import { commitChange } from '../database/changeCounter';
import type { Queryable } from '../database/pool';
import { decodeCursor, splitPage } from '../http/pageCursor';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import {
  advanceAssessments,
  deleteAttachment,
  findPhotoIdUses,
  insertAttachments,
  listAttachmentsBySource,
  listOwnAttachments,
  saveAttachmentUpdate,
} from '../photos/attachmentQueries';
import type { ServerContext } from '../serverContext';

const pagePositionSchema = z.tuple([idSchema]);

async function findAssessment(transaction: Queryable, id: string): Promise<Assessment | undefined> {
  return (await findAssessments(transaction, [id], { statementName: 'find-assessments' })).get(id)
    ?.assessment;
}

async function requireChangeable(
  transaction: Queryable,
  use: PhotoIdUse | undefined,
  actor: Actor,
): Promise<Attachment> {
  const source =
    typeof use === 'object' ? await findAssessment(transaction, use.assessmentId) : undefined;
  const decision = decideAttachmentAccess(use, source, actor);
  assertAccepted(decision);
  return decision.attachment;
}

export function createAttachmentHandlers(
  context: ServerContext,
): HandlersFor<typeof attachmentRoutes> {
  const { pool } = context;
  return {
    addAttachments: ({ session: { user }, params, body: { photos } }) =>
      commitChange(context, user.orgId, async (transaction, changeSequence) => {
        const photoIds = photos.map(photo => photo.id);
        const decision = decideAttachments(
          photos,
          await findAssessment(transaction, params.id),
          await findPhotoIdUses(transaction, user.orgId, photoIds),
          createChangeContext(user),
        );
        assertAccepted(decision);
        if (decision.newAttachments.length > 0) {
          await insertAttachments(transaction, decision.newAttachments);
          await advanceAssessments(transaction, [params.id], changeSequence);
        }
        return { results: decision.results };
      }),

    updateAttachment: ({ session: { user }, params: { id }, body }) =>
      commitChange(context, user.orgId, async (transaction, changeSequence) => {
        const use = (await findPhotoIdUses(transaction, user.orgId, [id])).get(id);
        const attachment = await requireChangeable(transaction, use, user);
        const { assessmentId = attachment.assessmentId } = body;
        const target = await findAssessment(transaction, assessmentId);
        const decision = decideAttachmentUpdate(attachment, body, target, user);
        assertAccepted(decision);
        if (decision.attachment !== attachment) {
          await saveAttachmentUpdate(transaction, decision.attachment);
          const assessmentIds = [attachment.assessmentId, assessmentId];
          await advanceAssessments(transaction, assessmentIds, changeSequence);
        }
        return decision.attachment;
      }),

    removeAttachment: ({ session: { user }, params: { id } }) =>
      commitChange(context, user.orgId, async (transaction, changeSequence) => {
        const use = (await findPhotoIdUses(transaction, user.orgId, [id])).get(id);
        if (use !== 'removed') {
          const attachment = await requireChangeable(transaction, use, user);
          await deleteAttachment(transaction, attachment, user);
          await advanceAssessments(transaction, [attachment.assessmentId], changeSequence);
        }
        return { id };
      }),

    async listOwnAttachments({ session: { user }, params, query: { waiting, cursor } }) {
      const incident = await requireIncident(pool, user.orgId, params.id);
      const rows = await listOwnAttachments(pool, {
        userId: user.id,
        incidentId: incident.id,
        isWaiting: waiting,
        afterId: cursor && decodeCursor(pagePositionSchema, cursor)[0],
      });
      const page = splitPage(rows, LIMITS.pageSize, row => [row.id]);
      return { attachments: page.pageRows, cursor: page.cursor };
    },

    async searchAttachments({ session: { user }, params, body }) {
      const incident = await requireIncident(pool, user.orgId, params.id);
      return { attachments: await listAttachmentsBySource(pool, incident.id, body.sourceKeys) };
    },
  };
}
