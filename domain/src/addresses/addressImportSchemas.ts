import { z } from 'zod';
import { createKeyedRecord } from '../groupItems';
import { createQueryNumberSchema, optionalNameSchema } from '../primitives';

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
  postalCity: 'Postal city',
  postalCode: 'ZIP code',
  latitude: 'Latitude',
  longitude: 'Longitude',
  geometry: 'Point geometry',
  structureValue: 'Structure value',
  siteType: 'Site type',
  unitCount: 'Number of units',
  parcelId: 'Parcel ID',
  status: 'Status',
  sourceId: 'Permanent ID',
} as const;
export type AddressColumn = keyof typeof ADDRESS_COLUMN_LABELS;
export const ADDRESS_COLUMNS = Object.keys(ADDRESS_COLUMN_LABELS) as AddressColumn[];

export const SKIP_REASON_LABELS = {
  no_street: 'No street name',
  inactive: 'Retired or inactive',
  no_position: 'No coordinates',
  invalid_position: 'Coordinates are not numbers',
  projected_position: 'Coordinates are not in degrees',
  wrong_system: 'Coordinates do not fit the chosen system',
  swapped_axes: 'Latitude and longitude are swapped',
  unsigned_longitude: 'Longitude has no minus sign',
  line_geometry: 'A line, not a point or parcel',
  extra_cells: 'More cells than the header has',
  too_long: 'Text is too long',
  repeated: 'Repeats an earlier row',
} as const;
export type SkipReason = keyof typeof SKIP_REASON_LABELS;

/** The header of each column in use. In options, an empty text turns a recognized column off. */
const columnNamesSchema = z.strictObject(
  createKeyedRecord(ADDRESS_COLUMNS, () => optionalNameSchema),
);

export const addressImportOptionsSchema = columnNamesSchema.extend({
  /** A WHATWG encoding label; the default is `utf-8`. */
  encoding: optionalNameSchema,
  /** The layer or worksheet, for a file that has several. */
  layer: optionalNameSchema,
  /** Such as `EPSG:2227`, for a file that names no coordinate system. */
  crs: optionalNameSchema,
  /** `replace`, the default, removes stored points that the file lacks; `append` keeps them. */
  mode: z.enum(['replace', 'append']).optional(),
  /** An import that would remove more points changes nothing, and reports `needsConfirmation`. */
  maxRemovedCount: createQueryNumberSchema(z.int().min(0)).optional(),
});
export type AddressImportOptions = z.output<typeof addressImportOptionsSchema>;

const skippedRowsSchema = z.object({
  reason: z.enum(Object.keys(SKIP_REASON_LABELS) as SkipReason[]),
  count: z.int(),
  /** The first few, as row numbers in a spreadsheet or feature numbers from 1. */
  rowNumbers: z.array(z.int()),
});
export type SkippedRows = z.output<typeof skippedRowsSchema>;

/** What incidents have recorded for the removed points, counted once for each point and incident. */
const lostWorkSchema = z.object({
  outcomeCount: z.int(),
  areaPointCount: z.int(),
  visitRequestCount: z.int(),
});
export type LostWork = z.output<typeof lostWorkSchema>;

export const addressImportReportSchema = z.object({
  addedCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  removedCount: z.int(),
  /** Points imported without their structure value, which was unreadable or above the limit. */
  ignoredValueCount: z.int(),
  skippedRows: z.array(skippedRowsSchema),
  unusedHeaders: z.array(z.string()),
  /** `null` when no point is removed. */
  lostWork: lostWorkSchema.nullable(),
  /** `removedCount` exceeds `maxRemovedCount`. Nothing was stored; the counts say what would be. */
  needsConfirmation: z.boolean(),
});
export type AddressImportReport = z.output<typeof addressImportReportSchema>;

/** What the county knows about the site of a point. Release 1.0.0 sends none of it. */
export const siteDetailsSchema = z.object({
  /** The county's own text, such as "Mobile Home". `proposeStructure` interprets it. */
  siteType: z.string().nullable().default(null),
  /** The number of dwelling units, at least 1. */
  unitCount: z.int().nullable().default(null),
  parcelId: z.string().nullable().default(null),
});

/** A point as its file describes it. */
const sourcePointSchema = z.object({
  street: z.string(),
  unit: z.string().nullable(),
  postalCode: z.string().nullable(),
  municipalityName: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  structureValue: z.int().nullable(),
  ...siteDetailsSchema.shape,
});
export type SourcePoint = z.output<typeof sourcePointSchema>;

const coordinateSystemChoiceSchema = z.object({
  crs: z.string(),
  name: z.string(),
  /** In this system, the file lies near the organization's municipalities. */
  isSuggested: z.boolean(),
});
export type CoordinateSystemChoice = z.output<typeof coordinateSystemChoiceSchema>;

export const addressPreviewSchema = z.object({
  layers: z.array(
    z.object({
      name: z.string(),
      geometryType: z.enum(['point', 'line', 'polygon']).nullable(),
      rowCount: z.int().nullable(),
    }),
  ),
  /** Empty unless the file needs the `crs` option, or the request has it. */
  coordinateSystems: z.array(coordinateSystemChoiceSchema),
  headers: z.array(z.string()),
  columnNames: columnNamesSchema,
  unusedHeaders: z.array(z.string()),
  points: z.array(sourcePointSchema),
  /** Of the first 200 rows. */
  positions: z.array(z.object({ lat: z.number(), lng: z.number() })),
  /** Why the import would fail with these columns. */
  problem: z.string().nullable(),
});
export type AddressPreview = z.output<typeof addressPreviewSchema>;
