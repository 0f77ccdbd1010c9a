import { z } from 'zod';
import { ADMIN_ROLES, OVERSIGHT_ROLES, ROLES } from '../enumValues';
import { viewportQuerySchema } from '../geography';
import { LIMITS } from '../limits';
import {
  boundsSchema,
  createQueryNumberSchema,
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';

/** Each is `[tileKey, features]`; see `BaseMapTile`. */
const tilesSchema = z.array(z.tuple([z.int(), z.string()]));

/** An imported file. It never changes: another import gets another `id`. */
const baseMapFileSchema = z.object({
  id: idSchema,
  name: z.string(),
  roadCount: z.int(),
  namedRoadCount: z.int(),
  roadLengthM: z.number(),
  waterCount: z.int(),
  /** Features that are neither roads nor water, or that have no usable geometry. */
  skippedCount: z.int(),
  bounds: boundsSchema,
  importedAt: timestampSchema,
});
export type BaseMapFile = z.output<typeof baseMapFileSchema>;

const fileListSchema = z.object({ files: z.array(baseMapFileSchema) });

const baseMapImportReportSchema = z.object({
  file: baseMapFileSchema,
  replacedNames: z.array(z.string()),
  /** The organization has address points, and none of them is within the file's bounds. */
  isAwayFromAddresses: z.boolean(),
});
export type BaseMapImportReport = z.output<typeof baseMapImportReportSchema>;

export const baseMapRoutes = {
  getBaseMap: {
    method: 'get',
    path: '/base-map',
    summary:
      'Read the tile URL and the address points of a viewport, thinned on a grid; with `zoom`, all that a map draws there',
    access: OVERSIGHT_ROLES,
    query: viewportQuerySchema.safeExtend({
      zoom: createQueryNumberSchema(z.number().min(0).max(24)).optional(),
    }),
    response: z.object({
      tileUrl: z.string().nullable(),
      /** Each is `[lat, lng]`. */
      addressPoints: z.array(z.tuple([z.number(), z.number()])),
      /** The street line of each address point; empty at a zoom that labels none. */
      addressLines: z.array(z.string()).default([]),
      tiles: tilesSchema.default([]),
      towns: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number() })).default([]),
    }),
  },
  listBaseMapFiles: {
    method: 'get',
    path: '/base-map/files',
    summary: 'List the imported road and water files',
    access: ROLES,
    response: fileListSchema,
  },
  pullBaseMapTiles: {
    method: 'get',
    path: '/base-map/files/:id/tiles',
    summary: "Pull one page of a file's tiles, in the order of their keys",
    access: ROLES,
    params: idParamsSchema,
    query: z.strictObject({ afterKey: createQueryNumberSchema(z.int().min(0)).optional() }),
    response: z.object({ tiles: tilesSchema, hasMore: z.boolean() }),
  },
  importBaseMapFile: {
    method: 'post',
    path: '/base-map/files',
    summary: 'Import a file of road lines or water, in one transaction',
    access: ADMIN_ROLES,
    query: z.strictObject({
      fileName: createRequiredTextSchema(LIMITS.nameLength, 'Name the file.'),
      /** Such as `EPSG:2227`, for a file that names no coordinate system. */
      crs: createRequiredTextSchema(LIMITS.nameLength, 'Enter a code.').optional(),
    }),
    uploadType: 'application/octet-stream',
    response: baseMapImportReportSchema,
  },
  deleteBaseMapFile: {
    method: 'delete',
    path: '/base-map/files/:id',
    summary: 'Remove a file from the base map',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: fileListSchema,
  },
} as const satisfies RouteCatalog;
