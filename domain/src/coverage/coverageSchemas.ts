import { z } from 'zod';
import { DESIGNATIONS } from '../enumValues';
import { LIMITS } from '../limits';
import { boundsSchema, createTextSchema, idSchema, timestampSchema } from '../primitives';
import { COVERAGE_STATUSES } from './addressState';
import { coverageCountsSchema } from './coverageCounts';
import { OUTCOME_KINDS } from './outcomeSchemas';
import { surveyAreaSchema } from './surveyArea';
import { visitRequestSchema } from './visitRequest';

export const NO_MUNICIPALITY_NAME = 'No municipality';

const figuresSchema = coverageCountsSchema.extend({
  /** Addresses with an open visit request. */
  requestCount: z.int(),
  /** Damaged addresses with a later "no damage". */
  disagreementCount: z.int(),
  /** `null` without addresses. */
  bounds: boundsSchema.nullable(),
});
export type CoverageFigures = z.output<typeof figuresSchema>;

const municipalityCoverageSchema = figuresSchema.extend({
  /** `null` for the addresses whose municipality name matches no active municipality. */
  id: idSchema.nullable(),
  name: z.string(),
  /** It has a visited address, or a property at any address. */
  isVisited: z.boolean(),
});
export type MunicipalityCoverage = z.output<typeof municipalityCoverageSchema>;

const areaCoverageSchema = figuresSchema.extend(
  surveyAreaSchema.omit({ incidentId: true, pointRuns: true }).shape,
);
export type AreaCoverage = z.output<typeof areaCoverageSchema>;

export const coverageSchema = figuresSchema.extend({
  /** Counted properties at no county address. They are in the damage totals, not in these counts. */
  unlistedPropertyCount: z.int(),
  /** Every active municipality, by name. */
  municipalities: z.array(municipalityCoverageSchema),
  areas: z.array(areaCoverageSchema),
  /** The figures of all areas together. */
  areaTotals: figuresSchema,
});
export type Coverage = z.output<typeof coverageSchema>;

/** `unlisted` selects the counted properties at no county address instead of addresses. */
export const ADDRESS_FLAGS = ['visit_request', 'disagreement', 'unlisted'] as const;
export type AddressFlag = (typeof ADDRESS_FLAGS)[number];

export const addressFiltersSchema = z.strictObject({
  status: z.enum([...COVERAGE_STATUSES, 'visited']).optional(),
  flag: z.enum(ADDRESS_FLAGS).optional(),
  areaId: z.union([idSchema, z.enum(['any', 'none'])]).optional(),
  municipalityId: z.union([idSchema, z.literal('none')]).optional(),
  search: createTextSchema(LIMITS.searchLength).optional(),
  addressPointId: z
    .string()
    .regex(/^\d{1,18}$/, 'Expected the id of an address point.')
    .optional(),
});
export type AddressFilters = z.output<typeof addressFiltersSchema>;

export const listedAddressSchema = z.object({
  /** `null` for a property at no county address. */
  addressPointId: z.string().nullable(),
  street: z.string(),
  unit: z.string().nullable(),
  postalCode: z.string().nullable(),
  municipalityName: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  areaId: idSchema.nullable(),
  areaName: z.string().nullable(),
  status: z.enum(COVERAGE_STATUSES),
  /** The most severely damaged counted property, else one that is excluded as "No damage". */
  propertyId: idSchema.nullable(),
  designation: z.enum(DESIGNATIONS).nullable(),
  lastVisitedAt: timestampSchema.nullable(),
  /** The next six are those of the latest outcome. */
  outcomeId: idSchema.nullable(),
  outcome: z.enum(OUTCOME_KINDS).nullable(),
  outcomeNote: z.string().nullable(),
  recordedAt: timestampSchema.nullable(),
  recordedById: idSchema.nullable(),
  recordedByName: z.string().nullable(),
  hasDisagreement: z.boolean(),
  hasOpenRequest: z.boolean(),
  openRequests: z.array(visitRequestSchema),
});
export type ListedAddress = z.output<typeof listedAddressSchema>;

/** Without the requests, whose notes are private. */
export type ExportedAddress = Omit<ListedAddress, 'openRequests'>;

/** One address of a grid cell that has `addressCount`. */
export const coverageCellSchema = listedAddressSchema
  .pick({
    street: true,
    lat: true,
    lng: true,
    areaId: true,
    status: true,
    designation: true,
    hasOpenRequest: true,
  })
  .extend({ addressCount: z.int() });
export type CoverageCell = z.output<typeof coverageCellSchema>;
