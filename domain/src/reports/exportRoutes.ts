import { z } from 'zod';
import { assessmentFiltersSchema } from '../assessments/assessmentFilters';
import { OVERSIGHT_ROLES, ROLES } from '../enumValues';
import { cursorSchema, idParamsSchema, queryBooleanSchema, timestampSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { timeZoneSchema } from './timeZone';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'pdf', 'geojson', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** FEMA's Individual Assistance columns, and the evidence packet. */
const EXPORT_LAYOUTS = ['fema_ia', 'packet'] as const;
export type ExportLayout = (typeof EXPORT_LAYOUTS)[number];

const LAYOUT_FORMATS: Record<ExportLayout, ExportFormat[]> = {
  fema_ia: ['csv', 'geojson'],
  packet: ['pdf'],
};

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

const sheetQuerySchema = documentQuerySchema
  .safeExtend({ reviewComments: queryBooleanSchema.optional() })
  .refine(({ personalData, reviewComments }) => !(reviewComments && personalData === false), {
    path: ['reviewComments'],
    message: 'reviewComments=true cannot be combined with personalData=false.',
  });

const selectionQuerySchema = assessmentFiltersSchema.extend({
  /** See `getDefaultCounted`. */
  counted: z
    .union([queryBooleanSchema, z.literal('all')], 'Expected true, false or all.')
    .optional(),
  layout: z.enum(EXPORT_LAYOUTS).optional(),
});
export type ExportSelectionQuery = z.output<typeof selectionQuerySchema>;

const exportQuerySchema = documentQuerySchema
  .safeExtend({ ...selectionQuerySchema.shape, format: z.enum(EXPORT_FORMATS) })
  .refine(({ layout, format }) => !layout || LAYOUT_FORMATS[layout].includes(format), {
    path: ['layout'],
    message: 'layout=fema_ia needs format=csv or geojson, and layout=packet needs format=pdf.',
  })
  .refine(({ layout, counted = true }) => !layout || counted === true, {
    path: ['counted'],
    message:
      'A layout lists each property once, so it cannot be combined with counted=false or all.',
  });
export type ExportQuery = z.output<typeof exportQuerySchema>;

const exportSizeSchema = z.object({ recordCount: z.int(), photoCount: z.int() });
export type ExportSize = z.output<typeof exportSizeSchema>;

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
    summary:
      'Download the counted properties that match the filters, or visits with counted=false|all and for an assessor',
    access: ROLES,
    params: idParamsSchema,
    query: exportQuerySchema,
    downloadTypes: Object.values(EXPORT_MEDIA_TYPES),
  },
  getExportSize: {
    method: 'get',
    path: '/incidents/:id/export-size',
    summary: 'Count the records and photos that an export with these filters would hold',
    access: ROLES,
    params: idParamsSchema,
    query: selectionQuerySchema,
    response: exportSizeSchema,
  },
  downloadPropertySheet: {
    method: 'get',
    path: '/assessments/:id/sheet',
    summary: "Download a visit's property as a PDF; for an assessor, the visit alone",
    access: ROLES,
    params: idParamsSchema,
    query: sheetQuerySchema,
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
