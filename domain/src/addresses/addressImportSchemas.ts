import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema } from '../primitives';

/** What a column of an address file can hold. Each name is also an option of the import. */
export const ADDRESS_COLUMN_LABELS = {
  fullAddress: 'Full address',
  houseNumberPrefix: 'House number prefix',
  houseNumber: 'House number',
  houseNumberSuffix: 'House number suffix',
  fullStreetName: 'Complete street name',
  preModifier: 'Modifier before the name',
  preDirectional: 'Direction before the name',
  preType: 'Type before the name',
  preSeparator: 'Separator before the name',
  streetName: 'Street name',
  streetType: 'Street type',
  postDirectional: 'Direction after the name',
  postModifier: 'Modifier after the name',
  building: 'Building',
  floor: 'Floor',
  unitType: 'Unit type',
  unit: 'Unit',
  municipality: 'Municipality',
  postalCode: 'ZIP code',
  latitude: 'Latitude',
  longitude: 'Longitude',
  geometry: 'Point geometry',
  structureValue: 'Structure value',
  sourceId: 'Permanent ID',
} as const;
export type AddressColumn = keyof typeof ADDRESS_COLUMN_LABELS;
export const ADDRESS_COLUMNS = Object.keys(ADDRESS_COLUMN_LABELS) as AddressColumn[];

export const SKIP_REASON_LABELS = {
  no_street: 'No street name',
  no_position: 'No coordinates',
  invalid_position: 'Coordinates are not numbers',
  projected_position: 'Coordinates are not in degrees',
  swapped_axes: 'Latitude and longitude are swapped',
  unsigned_longitude: 'Longitude has no minus sign',
  extra_cells: 'More cells than the header has',
  too_long: 'Text is too long',
  repeated: 'Repeats an earlier row',
} as const;
export type SkipReason = keyof typeof SKIP_REASON_LABELS;

const columnNameSchema = createTextSchema(LIMITS.nameLength).optional();

/** The header of each column in use. In options, an empty text turns a recognized column off. */
const columnNamesSchema = z.strictObject(
  Object.fromEntries(ADDRESS_COLUMNS.map(column => [column, columnNameSchema])) as Record<
    AddressColumn,
    typeof columnNameSchema
  >,
);

export const addressImportOptionsSchema = columnNamesSchema.extend({
  /** A WHATWG encoding label; the default is `utf-8`. */
  encoding: createTextSchema(LIMITS.nameLength).optional(),
  /** `replace`, the default, removes stored points that the file lacks; `append` keeps them. */
  mode: z.enum(['replace', 'append']).optional(),
});
export type AddressImportOptions = z.output<typeof addressImportOptionsSchema>;

const skippedRowsSchema = z.object({
  reason: z.enum(Object.keys(SKIP_REASON_LABELS) as SkipReason[]),
  count: z.int(),
  /** The first few, as row numbers in a spreadsheet or feature numbers from 1. */
  rowNumbers: z.array(z.int()),
});
export type SkippedRows = z.output<typeof skippedRowsSchema>;

export const addressImportReportSchema = z.object({
  addedCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  removedCount: z.int(),
  /** Points imported without their structure value, which was unreadable or above the limit. */
  ignoredValueCount: z.int(),
  skippedRows: z.array(skippedRowsSchema),
});
export type AddressImportReport = z.output<typeof addressImportReportSchema>;

/** A point as its file describes it. */
const sourcePointSchema = z.object({
  street: z.string(),
  unit: z.string().nullable(),
  postalCode: z.string().nullable(),
  municipalityName: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  structureValue: z.int().nullable(),
});
export type SourcePoint = z.output<typeof sourcePointSchema>;

export const addressPreviewSchema = z.object({
  headers: z.array(z.string()),
  columnNames: columnNamesSchema,
  points: z.array(sourcePointSchema),
  /** Why the import would fail with these columns. */
  problem: z.string().nullable(),
});
export type AddressPreview = z.output<typeof addressPreviewSchema>;
