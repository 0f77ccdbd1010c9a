import { z } from 'zod';
import { ADMIN_ROLES, OVERSIGHT_ROLES, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createQueryNumberSchema,
  createRequiredTextSchema,
  cursorSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import {
  addressImportOptionsSchema,
  addressImportReportSchema,
  addressPreviewSchema,
  siteDetailsSchema,
} from './addressImportSchemas';

export const addressPointSchema = z.object({
  addressPointId: z.string(),
  street: z.string(),
  unit: z.string().nullable(),
  postalCode: z.string().nullable(),
  municipalityId: idSchema.nullable(),
  lat: z.number(),
  lng: z.number(),
  /** The county's value of the parcel's structures, in cents. */
  structureValue: z.int().nullable(),
  ...siteDetailsSchema.shape,
});
export type AddressPoint = z.output<typeof addressPointSchema>;

const addressCandidateSchema = addressPointSchema.extend({ distanceM: z.number() });
export type AddressCandidate = z.output<typeof addressCandidateSchema>;

/** An admin's choice of municipality for a name in the address file. */
const municipalityMappingSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter a name.'),
  municipalityId: idSchema,
});
export type MunicipalityMapping = z.output<typeof municipalityMappingSchema>;

const optionalTextSchema = z.string().nullable();

const addressPageSchema = z.object({
  /** Each is `[id, street, unit, postalCode, municipalityName, lat, lng, structureValue]`. */
  points: z.array(
    z.tuple([
      z.int(),
      z.string(),
      optionalTextSchema,
      optionalTextSchema,
      optionalTextSchema,
      z.number(),
      z.number(),
      z.int().nullable(),
    ]),
  ),
  /**
   * `[siteType, unitCount, parcelId]` of the point at the same index. Release 1.0.0 refuses a longer
   * entry in `points`.
   */
  details: z
    .array(z.tuple([optionalTextSchema, z.int().nullable(), optionalTextSchema]))
    .default([]),
  deletedIds: z.array(z.int()),
  /** The complete list, or `null` when nothing has changed since the cursor. */
  mappings: z.array(municipalityMappingSchema).nullable(),
  /** This page begins a complete download, so the points of an earlier one are obsolete. */
  isFirstPage: z.boolean(),
  totalCount: z.int(),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type AddressPage = z.output<typeof addressPageSchema>;

const addressSummarySchema = z.object({
  pointCount: z.int(),
  importedAt: timestampSchema.nullable(),
  municipalityNames: z.array(
    z.object({
      name: z.string(),
      pointCount: z.int(),
      municipalityId: idSchema.nullable(),
      /** An admin chose `municipalityId`; otherwise it was matched by name. */
      isMapped: z.boolean(),
    }),
  ),
});
export type AddressSummary = z.output<typeof addressSummarySchema>;

export const addressRoutes = {
  reverseGeocode: {
    method: 'get',
    path: '/geocode/reverse',
    summary: 'List the five nearest addresses within 100 m, nearest first, each with its units',
    access: ROLES,
    query: z.strictObject({
      lat: createQueryNumberSchema(latitudeSchema),
      lng: createQueryNumberSchema(longitudeSchema),
    }),
    response: z.object({
      candidates: z.array(
        addressCandidateSchema.extend({ units: z.array(addressCandidateSchema) }),
      ),
    }),
  },
  pullAddresses: {
    method: 'get',
    path: '/addresses',
    summary: 'Pull one page of the address points that changed after the cursor',
    access: ROLES,
    query: z.strictObject({ since: cursorSchema.optional() }),
    response: addressPageSchema,
  },
  getAddressSummary: {
    method: 'get',
    path: '/addresses/summary',
    summary: 'Count the address points, by the municipality name in their file',
    access: OVERSIGHT_ROLES,
    response: addressSummarySchema,
  },
  mapMunicipalityName: {
    method: 'put',
    path: '/addresses/municipality-mapping',
    summary:
      'Choose the municipality for a name in the address file; `null` matches it by name again',
    access: ADMIN_ROLES,
    body: municipalityMappingSchema.extend({ municipalityId: idSchema.nullable() }),
    response: addressSummarySchema,
  },
  previewAddressImport: {
    method: 'post',
    path: '/addresses/preview',
    summary:
      'Read the layers, columns and first points of an address file; CSV and GeoJSON may be truncated',
    access: ADMIN_ROLES,
    query: addressImportOptionsSchema,
    uploadType: 'application/octet-stream',
    response: addressPreviewSchema,
  },
  importAddresses: {
    method: 'post',
    path: '/addresses/import',
    summary:
      'Import CSV, GeoJSON, a workbook, a GeoPackage, or a zipped shapefile or geodatabase, in one transaction',
    access: ADMIN_ROLES,
    query: addressImportOptionsSchema,
    uploadType: 'application/octet-stream',
    response: addressImportReportSchema,
  },
} as const satisfies RouteCatalog;
