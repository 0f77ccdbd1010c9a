import { z } from 'zod';
import { OVERSIGHT_ROLES } from '../enumValues';
import { idParamsSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { EXPORT_MEDIA_TYPES } from './exportRoutes';
import {
  reportInputSchema,
  reportListItemSchema,
  reportPreviewSchema,
  reportSchema,
} from './reportSchemas';
import { timeZoneSchema } from './timeZone';

export const REPORT_FORMATS = ['pdf', 'xlsx'] as const;

export const reportRoutes = {
  previewReport: {
    method: 'get',
    path: '/incidents/:id/reports/preview',
    summary:
      'Read the next Initial Damage Assessment, with the findings to check before issuing it',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: reportPreviewSchema,
  },
  issueReport: {
    method: 'post',
    path: '/incidents/:id/reports',
    summary: 'Store the Initial Damage Assessment as a numbered, immutable snapshot',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: reportInputSchema.extend({
      /** When given, it must be the next number, so that a repeated request issues nothing. */
      number: z.int32().min(1).optional(),
      /** The highest number issued before a restore, or 0. This report gets the next one. */
      lastSentNumber: z.int32().min(0).optional(),
      timeZone: timeZoneSchema,
    }),
    response: reportSchema,
  },
  listReports: {
    method: 'get',
    path: '/incidents/:id/reports',
    summary: 'List the issued reports, newest first',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: z.object({ reports: z.array(reportListItemSchema) }),
  },
  downloadReport: {
    method: 'get',
    path: '/reports/:id',
    summary: 'Download an issued report',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: z.strictObject({ format: z.enum(REPORT_FORMATS) }),
    downloadTypes: REPORT_FORMATS.map(format => EXPORT_MEDIA_TYPES[format]),
  },
} as const satisfies RouteCatalog;
