import { z } from 'zod';
import { AUTHOR_ROLES, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  cursorSchema,
  idParamsSchema,
  idSchema,
  queryBooleanSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import {
  attachmentEntrySchema,
  attachmentResultSchema,
  attachmentSchema,
  ownAttachmentSchema,
  sourceKeySchema,
} from './attachmentSchemas';

export const ATTACHMENT_LIMIT_MESSAGE = `Up to ${LIMITS.attachmentsPerAssessment} photos can be added to a submitted assessment.`;

/** An omitted property keeps its value. `revision` is the one that the user saw. */
const attachmentUpdateSchema = z
  .object({
    assessmentId: idSchema,
    caption: createTextSchema(LIMITS.captionLength)
      .nullable()
      .transform(text => text || null),
    revision: attachmentSchema.shape.revision,
  })
  .partial();
export type AttachmentUpdate = z.output<typeof attachmentUpdateSchema>;

export const attachmentRoutes = {
  addAttachments: {
    method: 'post',
    path: '/assessments/:id/attachments',
    summary: 'Add photos to a record that is not a draft: all of them, or none',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    body: z.object({
      photos: z
        .array(attachmentEntrySchema)
        .max(LIMITS.attachmentsPerAssessment, ATTACHMENT_LIMIT_MESSAGE),
    }),
    response: z.object({ results: z.array(attachmentResultSchema) }),
  },
  updateAttachment: {
    method: 'patch',
    path: '/attachments/:id',
    summary: 'Move an attachment to another record, or change its caption',
    access: ROLES,
    params: idParamsSchema,
    body: attachmentUpdateSchema,
    response: attachmentSchema,
  },
  removeAttachment: {
    method: 'delete',
    path: '/attachments/:id',
    summary: 'Remove an attachment',
    access: ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
  },
  listOwnAttachments: {
    method: 'get',
    path: '/incidents/:id/attachments',
    summary: 'List the attachments that the caller added in an incident, one page at a time',
    access: ROLES,
    params: idParamsSchema,
    query: z.strictObject({ waiting: queryBooleanSchema, cursor: cursorSchema }).partial(),
    response: z.object({
      attachments: z.array(ownAttachmentSchema),
      cursor: z.string().nullable(),
    }),
  },
  searchAttachments: {
    method: 'post',
    path: '/incidents/:id/attachments/search',
    summary: "Find an incident's attachments by `sourceKey`",
    access: ['admin'],
    params: idParamsSchema,
    body: z.object({ sourceKeys: z.array(sourceKeySchema).max(LIMITS.idsPerList) }),
    response: z.object({
      attachments: z.array(attachmentSchema.extend({ sourceKey: sourceKeySchema })),
    }),
  },
} as const satisfies RouteCatalog;
