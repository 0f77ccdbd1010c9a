import { z } from 'zod';
import { OVERSIGHT_ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createOptionalTextSchema,
  createQueryNumberSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  queryBooleanSchema,
  timestampSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { FOLLOW_UP_LISTS, FOLLOW_UP_STATUSES, followUpEntrySchema } from './followUp';

export const FOLLOW_UP_PAGE_SIZE = 100;

/** `unresolved` is open or contacted. */
export const FOLLOW_UP_STATUS_FILTERS = ['unresolved', ...FOLLOW_UP_STATUSES, 'all'] as const;
export type FollowUpStatusFilter = (typeof FOLLOW_UP_STATUS_FILTERS)[number];

const listSchema = z.enum(FOLLOW_UP_LISTS).default('special_needs');

export const followUpQuerySchema = z.strictObject({
  list: listSchema,
  municipalityId: idSchema.optional(),
  urgent: queryBooleanSchema.optional(),
  status: z.enum(FOLLOW_UP_STATUS_FILTERS).default('all'),
  limit: createQueryNumberSchema(z.int().min(1).max(LIMITS.followUpPageSize)).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Expected the cursor of the previous page.')
    .optional(),
});
export type FollowUpQuery = z.output<typeof followUpQuerySchema>;

const followUpPageSchema = z.object({
  entries: z.array(followUpEntrySchema),
  cursor: z.string().nullable(),
  /** The length of the whole list for each value of `status`, under the other filters. */
  countByStatus: z.record(z.enum(FOLLOW_UP_STATUS_FILTERS), z.int().min(0)),
  asOf: timestampSchema,
});
export type FollowUpEntryPage = z.output<typeof followUpPageSchema>;

export const followUpFormSchema = z.object({
  status: z.enum(FOLLOW_UP_STATUSES),
  note: createOptionalTextSchema(LIMITS.followUpNoteLength),
});
export type FollowUpForm = z.output<typeof followUpFormSchema>;

const followUpChangeSchema = followUpFormSchema.extend({
  list: listSchema,
  version: z.string().regex(/^\d{1,15}-[\da-f]{16}$/, 'Expected the version of the entry.'),
});
export type FollowUpChange = z.output<typeof followUpChangeSchema>;

export const followUpRoutes = {
  listFollowUpEntries: {
    method: 'get',
    path: '/incidents/:id/follow-up',
    summary:
      'List special-needs households or environmental hazards, most urgent first and resolved last',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: followUpQuerySchema,
    response: followUpPageSchema,
  },
  getFollowUpEntry: {
    method: 'get',
    path: '/properties/:id/follow-up',
    summary: "Read the follow-up entry of any visit's property",
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: z.strictObject({ list: listSchema }),
    response: followUpEntrySchema,
  },
  updateFollowUp: {
    method: 'post',
    path: '/properties/:id/follow-up',
    summary:
      "Set the follow-up status of any visit's property. A stale version gets 409, and a repeat changes nothing",
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: followUpChangeSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteCatalog;
