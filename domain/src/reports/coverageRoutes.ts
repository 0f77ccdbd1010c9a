import { z } from 'zod';
import {
  addressSelectorSchema,
  countyStreetSchema,
  selectedPointSchema,
} from '../coverage/addressSelection';
import {
  addressFiltersSchema,
  coverageCellSchema,
  coverageSchema,
  listedAddressSchema,
} from '../coverage/coverageSchemas';
import { ADMIN_ROLES, OVERSIGHT_ROLES } from '../enumValues';
import { viewportQuerySchema } from '../geography';
import { cursorSchema, idParamsSchema, queryBooleanSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { EXPORT_MEDIA_TYPES } from './exportRoutes';
import { timeZoneSchema } from './timeZone';

const ADDRESS_EXPORT_FORMATS = ['xlsx', 'csv', 'pdf'] as const;
export type AddressExportFormat = (typeof ADDRESS_EXPORT_FORMATS)[number];

export const coverageRoutes = {
  getCoverage: {
    method: 'get',
    path: '/incidents/:id/coverage',
    summary: 'Count the numbered address points by status, municipality and area',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: coverageSchema,
  },
  listCoverageAddresses: {
    method: 'get',
    path: '/incidents/:id/coverage/addresses',
    summary: 'List the addresses behind a coverage figure, by municipality, street and number',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: addressFiltersSchema.extend({ cursor: cursorSchema.optional() }),
    response: z.object({
      addresses: z.array(listedAddressSchema),
      totalCount: z.int(),
      cursor: z.string().nullable(),
    }),
  },
  listCoverageCells: {
    method: 'get',
    path: '/incidents/:id/coverage/map',
    summary: 'Read the status of the addresses in a viewport, thinned on a grid',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: viewportQuerySchema,
    response: z.object({ cells: z.array(coverageCellSchema) }),
  },
  searchCountyStreets: {
    method: 'get',
    path: '/addresses/streets',
    summary: "List the first 50 of the county's streets that match a search",
    access: ADMIN_ROLES,
    query: addressFiltersSchema.pick({ search: true }),
    response: z.object({ streets: z.array(countyStreetSchema) }),
  },
  selectAddressPoints: {
    method: 'post',
    path: '/incidents/:id/address-selection',
    summary: 'List the numbered address points of a polygon, a street or an area. Changes nothing',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: addressSelectorSchema,
    response: z.object({ points: z.array(selectedPointSchema) }),
  },
} as const satisfies RouteCatalog;

export const addressExportRoutes = {
  exportCoverageAddresses: {
    method: 'get',
    path: '/incidents/:id/coverage/export',
    summary: 'Download the addresses that match the filters; as PDF, street sheets to fill in',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: addressFiltersSchema.extend({
      format: z.enum(ADDRESS_EXPORT_FORMATS),
      /** Whether to include the reasons of outcomes, which are free text. */
      personalData: queryBooleanSchema.default(true),
      timeZone: timeZoneSchema,
    }),
    downloadTypes: ADDRESS_EXPORT_FORMATS.map(format => EXPORT_MEDIA_TYPES[format]),
  },
} as const satisfies RouteCatalog;
