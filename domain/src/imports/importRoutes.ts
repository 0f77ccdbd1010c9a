import { z } from 'zod';
import { ADMIN_ROLES, DESIGNATIONS, LOCATION_SOURCES, STRUCTURE_TYPES } from '../enumValues';
import { idParamsSchema, idSchema, optionalNameSchema, timestampSchema } from '../primitives';
import { timeZoneSchema } from '../reports/timeZone';
import type { RouteCatalog } from '../routeDefinition';
import { IMPORT_TARGETS } from './importTargets';
import { DATE_ORDERS } from './visitDates';

const targetSchema = z.enum(IMPORT_TARGETS);

const targetMappingSchema = z
  .strictObject({
    /** A header. An empty text turns a proposed column off. */
    column: z.string(),
    /** One value for all rows, in place of a column. */
    value: z.string(),
    /** The option for each text of the column. */
    values: z.record(z.string(), z.string()),
  })
  .partial();
export type TargetMapping = z.output<typeof targetMappingSchema>;

/** The admin's changes to what the server proposes. */
const importMappingSchema = z.partialRecord(targetSchema, targetMappingSchema);
export type ImportMapping = z.output<typeof importMappingSchema>;

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.issues.push({ code: 'custom', message: 'Expected JSON.', input: text });
    return z.NEVER;
  }
});

/** Each is required only for a file that can be read in both ways. */
const importAnswersSchema = z
  .strictObject({
    sameAddress: z.enum(['separate', 'repeats']),
    dateOrder: z.enum(DATE_ORDERS),
    percentScale: z.enum(['fraction', 'percent']),
    depthUnit: z.enum(['inches', 'feet']),
    similarRows: z.enum(['changed', 'new']),
    missingRows: z.enum(['keep', 'exclude']),
  })
  .partial();
export type ImportAnswers = z.output<typeof importAnswersSchema>;

const importOptionsSchema = importAnswersSchema.extend({
  fileName: optionalNameSchema,
  /** The worksheet, for a workbook that has several. */
  layer: optionalNameSchema,
  /** A WHATWG encoding label; the default is `utf-8`. */
  encoding: optionalNameSchema,
  /** The zone of the file's dates and of the incident's start. */
  timeZone: timeZoneSchema,
  similarRowExceptions: z
    .string()
    .regex(/^\d+(,\d+)*$/, 'Expected row numbers, such as 4,17.')
    .transform(text => text.split(',').map(Number))
    .optional()
    .describe('The numbers of the rows that get the other answer than `similarRows`.'),
  seenImportCount: z.coerce
    .number<number>()
    .int()
    .min(0)
    .optional()
    .describe('The preview’s `importCount`. A change to the rows of a later import gets a 409.'),
  mapping: jsonTextSchema
    .pipe(importMappingSchema)
    .optional()
    .describe(
      `JSON of the form {target: {column?, value?, values?}}. Targets: ${IMPORT_TARGETS.join(', ')}.`,
    ),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const skippedRowGroupSchema = z.object({
  reason: z.enum(['unreadable', 'skipped_value', 'already_imported', 'repeated']),
  message: z.string(),
  count: z.int(),
  rowNumbers: z.array(z.int()),
});
export type SkippedRowGroup = z.output<typeof skippedRowGroupSchema>;

const importQuestionSchema = z.object({ name: importAnswersSchema.keyof(), message: z.string() });
export type ImportQuestion = z.output<typeof importQuestionSchema>;

const mappedTargetSchema = z.object({
  target: targetSchema,
  column: z.string().nullable(),
  /** The value of all rows, where `column` is `null`. */
  value: z.string().nullable(),
  examples: z.array(z.string()),
  /** The column's distinct texts. A `null` option makes their rows unreadable. */
  values: z.array(z.object({ text: z.string(), count: z.int(), option: z.string().nullable() })),
});
export type MappedTarget = z.output<typeof mappedTargetSchema>;

const sampleRowSchema = z.object({
  rowNumber: z.int(),
  street: z.string(),
  unit: z.string().nullable(),
  municipalityId: idSchema,
  locationSource: z.enum(LOCATION_SOURCES),
  structureType: z.enum(STRUCTURE_TYPES),
  designation: z.enum(DESIGNATIONS),
  estimatedLoss: z.int().nullable(),
  visitedAt: timestampSchema.nullable(),
});
export type ImportSampleRow = z.output<typeof sampleRowSchema>;

/** A row of an earlier import. `id` and `state` are those of its record. */
export const formerImportRowSchema = sampleRowSchema
  .pick({ rowNumber: true, street: true, unit: true, structureType: true, designation: true })
  .extend({
    id: idSchema,
    fileName: z.string().nullable(),
    state: z.enum(['approved', 'corrected', 'excluded']).nullable(),
  });
export type FormerImportRow = z.output<typeof formerImportRowSchema>;

const rowPairSchema = sampleRowSchema.pick({ rowNumber: true, street: true, unit: true }).extend({
  formerRow: formerImportRowSchema,
  /** Whether `similarRows` decides that the row replaces `formerRow`. */
  isUncertain: z.boolean(),
  changes: z.array(
    z.object({
      label: z.string(),
      formerValue: z.string().nullable(),
      value: z.string().nullable(),
    }),
  ),
});
export type ImportRowPair = z.output<typeof rowPairSchema>;

const sheetPreviewSchema = z.object({
  rowCount: z.int(),
  headers: z.array(z.string()),
  targets: z.array(mappedTargetSchema),
  /** Includes those that the request has answered. */
  questions: z.array(importQuestionSchema),
  /** Why the import would be refused with these options. */
  problem: z.string().nullable(),
  /** The properties that the import would add. */
  newCountByDesignation: z.record(z.enum(DESIGNATIONS), z.int()),
  newCount: z.int(),
  /** The rows that would be a further visit to a property. */
  matchedCount: z.int(),
  /** The rows that would replace their former version. */
  changedCount: z.int(),
  /** Those rows, and the ones that resemble an earlier row but were answered as new. */
  pairCount: z.int(),
  /** The first of them, starting with the uncertain ones. */
  rowPairs: z.array(rowPairSchema),
  /** The rows of the file's earlier versions that it drops or skips, and the first of them. */
  missingCount: z.int(),
  missingRows: z.array(formerImportRowSchema),
  /** The value for `seenImportCount`. */
  importCount: z.int(),
  /** The rows that would be placed at their municipality's center. */
  unplacedCount: z.int(),
  sampleRows: z.array(sampleRowSchema),
  skippedRows: z.array(skippedRowGroupSchema),
});
export type SheetPreview = z.output<typeof sheetPreviewSchema>;

const importResultSchema = z.object({
  id: idSchema,
  /** The records that this request has created. */
  createdCount: z.int(),
  /** The rows of earlier versions that it has excluded. */
  removedCount: z.int(),
  skippedRows: z.array(skippedRowGroupSchema),
});
export type ImportResult = z.output<typeof importResultSchema>;

const importEntrySchema = z.object({
  id: idSchema,
  fileName: z.string().nullable(),
  userName: z.string(),
  createdAt: timestampSchema,
  /** `interrupted` is resumed by sending the file again, and `partly_undone` by another undo. */
  state: z.enum(['running', 'interrupted', 'finished', 'partly_undone', 'undone']),
  createdCount: z.int(),
  removedCount: z.int(),
  /** The rows that remain to be stored or excluded. */
  pendingCount: z.int(),
});
export type ImportEntry = z.output<typeof importEntrySchema>;

const UPLOAD_ROUTE = {
  method: 'post',
  access: ADMIN_ROLES,
  params: idParamsSchema,
  query: importOptionsSchema,
  uploadType: 'application/octet-stream',
} as const;

export const importRoutes = {
  importSpreadsheet: {
    ...UPLOAD_ROUTE,
    path: '/incidents/:id/imports',
    summary:
      'Import the rows of a CSV file or workbook as records. A row that was imported before is skipped, and a changed one replaces its former version',
    response: importResultSchema,
  },
  previewSpreadsheet: {
    ...UPLOAD_ROUTE,
    path: '/incidents/:id/imports/preview',
    summary: 'Propose a mapping, and count what an import would create',
    response: z.object({
      layerNames: z.array(z.string()),
      /** `null` until `layer` names one of several worksheets. */
      sheet: sheetPreviewSchema.nullable(),
    }),
  },
  extractUnreadableRows: {
    ...UPLOAD_ROUTE,
    path: '/incidents/:id/imports/unreadable-rows',
    summary: 'Return the rows that an import cannot read, each with its number and cause',
    downloadTypes: ['text/csv'],
  },
  listImports: {
    method: 'get',
    path: '/incidents/:id/imports',
    summary: 'List the spreadsheet imports of an incident, newest first',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: z.object({ imports: z.array(importEntrySchema) }),
  },
  undoImport: {
    method: 'post',
    path: '/imports/:id/undo',
    summary:
      'Exclude the records of an import, and their corrections, as `wrong_incident`, and restore the rows that it replaced or excluded',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
  },
} as const satisfies RouteCatalog;
