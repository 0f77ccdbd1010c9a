import { z } from 'zod';
import { incidentSchema } from '../accounts/incidentRoutes';
import {
  DESIGNATIONS,
  INSURANCE_ANSWERS,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPES,
} from '../enumValues';
import { idSchema, timestampSchema } from '../primitives';

/** An outbuilding is not a home. */
export const HOME_TYPES = ['single_family', 'multi_family', 'manufactured', 'unknown'] as const;
export type HomeType = (typeof HOME_TYPES)[number];

export const OCCUPANCIES = ['owner', 'non_owner', 'unknown'] as const;
export type Occupancy = (typeof OCCUPANCIES)[number];

export const PUBLIC_DAMAGE_CATEGORIES = [...PUBLIC_ASSISTANCE_CATEGORIES, 'uncategorized'] as const;

export const DAMAGE_TOTAL_NAMES = [
  'counted',
  ...DESIGNATIONS,
  ...STRUCTURE_TYPES,
  'dwellingUnits',
  'approved',
  'estimatedLoss',
  'publicDamage',
] as const;
export const SBA_TOTAL_NAMES = ['sbaUninsured', 'sbaInsuranceUnknown'] as const;
export const QUALITY_TOTAL_NAMES = [
  'unreviewed',
  'duplicates',
  'excluded',
  'addressesToVerify',
  'withoutValue',
  'outstandingPhotos',
] as const;
export const REPORT_TOTAL_NAMES = [
  ...DAMAGE_TOTAL_NAMES,
  ...SBA_TOTAL_NAMES,
  ...QUALITY_TOTAL_NAMES,
] as const;
export type ReportTotalName = (typeof REPORT_TOTAL_NAMES)[number];

const totalsSchema = z.record(z.enum(REPORT_TOTAL_NAMES), z.number());
const designationCountsSchema = z.record(z.enum(DESIGNATIONS), z.int());

/** The figures of the jurisdiction or of one municipality. Money is in cents. */
const reportAreaSchema = z.object({
  name: z.string(),
  totals: totalsSchema,
  /** `totals` minus those of the previous report; `null` in an incident's first report. */
  changes: totalsSchema.nullable(),
  structures: z.record(
    z.enum(STRUCTURE_TYPES),
    z.object({
      countByDesignation: designationCountsSchema,
      estimatedLoss: z.number(),
      approvedCount: z.int(),
    }),
  ),
  /** Dwelling units. A combination that has none is absent. */
  homes: z.array(
    z.object({
      /** False only for homes that are recorded as not being a primary residence. */
      isPrimary: z.boolean(),
      homeType: z.enum(HOME_TYPES),
      occupancy: z.enum(OCCUPANCIES),
      countByDesignation: designationCountsSchema,
      countByInsurance: z.record(z.enum(INSURANCE_ANSWERS), z.int()),
    }),
  ),
  publicDamage: z.record(z.enum(PUBLIC_DAMAGE_CATEGORIES), z.number()),
});
export type ReportArea = z.output<typeof reportAreaSchema>;

/** An Initial Damage Assessment without its street sheet, whose size grows with the incident. */
export const reportContentSchema = z.object({
  number: z.int(),
  incident: incidentSchema.omit({ orgId: true, open: true }),
  jurisdiction: reportAreaSchema,
  /** By name: those that have a submitted record, or that are in the previous report. */
  municipalities: z.array(reportAreaSchema.extend({ id: idSchema })),
});
export type ReportContent = z.output<typeof reportContentSchema>;

export const reportSchema = reportContentSchema.extend({
  id: idSchema,
  /** The as-of time of every figure. */
  issuedAt: timestampSchema,
  timeZone: z.string(),
  preparerName: z.string(),
  organizationName: z.string(),
});
export type Report = z.output<typeof reportSchema>;

export const reportListItemSchema = reportSchema
  .pick({ id: true, number: true, issuedAt: true, preparerName: true })
  .extend(reportAreaSchema.pick({ totals: true, changes: true }).shape);
export type ReportListItem = z.output<typeof reportListItemSchema>;

const findingSchema = z.object({
  /** The counted record. */
  assessmentId: idSchema,
  street: z.string(),
  unit: z.string().nullable(),
  municipalityId: idSchema,
  designation: z.enum(DESIGNATIONS),
  /** Its undecided duplicates that have another designation, or its counted units. */
  otherRecordCount: z.int(),
  otherDesignations: z.array(z.enum(DESIGNATIONS)),
});
export type ReportFinding = z.output<typeof findingSchema>;

/** `findings` holds the first of `findingCount`, by address. */
const checkSchema = z.object({ findingCount: z.int(), findings: z.array(findingSchema) });
export type ReportCheck = z.output<typeof checkSchema>;

export const reportPreviewSchema = reportContentSchema.extend({
  checks: z.object({ conflictingDuplicates: checkSchema, buildingsBesideUnits: checkSchema }),
});
export type ReportPreview = z.output<typeof reportPreviewSchema>;
