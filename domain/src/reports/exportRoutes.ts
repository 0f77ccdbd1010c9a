import { z } from 'zod';
import { OVERSIGHT_ROLES, type RouteCatalog } from '../api/routeDefinition';
import { assessmentFiltersSchema } from '../assessments/assessmentFilters';
import { ROLES } from '../enumValues';
import { cursorSchema, idParamsSchema, queryBooleanSchema, timestampSchema } from '../primitives';
import { timeZoneSchema } from './timeZone';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'pdf', 'geojson', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MEDIA_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  pdf: 'application/pdf',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

const documentQuerySchema = z
  .strictObject({
    personalData: queryBooleanSchema.optional(),
    specialNeeds: queryBooleanSchema.optional(),
    timeZone: timeZoneSchema,
  })
  .refine(({ personalData, specialNeeds }) => !(specialNeeds && personalData === false), {
    path: ['specialNeeds'],
    message: 'specialNeeds=true cannot be combined with personalData=false.',
  });
export type DocumentQuery = z.output<typeof documentQuerySchema>;

const exportQuerySchema = documentQuerySchema.safeExtend({
  ...assessmentFiltersSchema.shape,
  counted: z
    .union([queryBooleanSchema, z.literal('all')], 'Expected true, false or all.')
    .default(true),
  format: z.enum(EXPORT_FORMATS),
});

export const exportLogEntrySchema = z.object({
  id: z.int(),
  userName: z.string(),
  startedAt: timestampSchema,
  fileName: z.string(),
  format: z.enum(EXPORT_FORMATS),
  /** The filters of a record export; `null` for a report or a property sheet. */
  filters: assessmentFiltersSchema.nullable(),
  recordCount: z.int(),
  personalData: z.boolean(),
  specialNeeds: z.boolean(),
  /** Remains `started` when the server process is killed during the download. */
  outcome: z.enum(['started', 'completed', 'interrupted']),
});
export type ExportLogEntry = z.output<typeof exportLogEntrySchema>;

export const exportRoutes = {
  exportAssessments: {
    method: 'get',
    path: '/incidents/:id/export',
    summary: 'Download the records that match the filters; by default, the counted ones',
    access: ROLES,
    params: idParamsSchema,
    query: exportQuerySchema,
    downloadTypes: Object.values(EXPORT_MEDIA_TYPES),
  },
  downloadPropertySheet: {
    method: 'get',
    path: '/assessments/:id/sheet',
    summary: 'Download one record with its photos as a PDF',
    access: ROLES,
    params: idParamsSchema,
    query: documentQuerySchema,
    downloadTypes: [EXPORT_MEDIA_TYPES.pdf],
  },
  listExportLog: {
    method: 'get',
    path: '/incidents/:id/export-log',
    summary: 'List who downloaded which file, newest first',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: z.strictObject({ cursor: cursorSchema.optional() }),
    response: z.object({ entries: z.array(exportLogEntrySchema), cursor: z.string().nullable() }),
  },
} as const satisfies RouteCatalog;
