import { z } from 'zod';
import { EXTENSION_SEPARATOR, phoneNumberSchema } from '../assessments/contactSchemas';
import { coverageSchema } from '../coverage/coverageSchemas';
import {
  DESIGNATIONS,
  INSURANCE_ANSWERS,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPES,
} from '../enumValues';
import { incidentSchema } from '../incidents/incidentSchemas';
import { LIMITS } from '../limits';
import { damageGroupCountsSchema } from '../overview/damageGroups';
import { formatPhoneNumber } from '../presentation/format';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../primitives';
import { unsentWorkSchema, unsyncedPhoneSchema } from './unsentWork';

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

/** Apart from `totals`, whose keys release 1.0.0 published as a closed set. */
const breakdownSchema = z.object({
  countsByGroup: damageGroupCountsSchema,
  /** Dwelling units of the group `homes`. */
  displacement: z.object({ displacedCount: z.int(), answeredCount: z.int() }),
  sbaMajorWithoutPercent: z.int(),
  noValueCountByStructureType: z.record(z.enum(STRUCTURE_TYPES), z.int()),
  publicSitesByCategory: z.record(
    z.enum(PUBLIC_DAMAGE_CATEGORIES),
    z.object({ propertyCount: z.int(), noValueCount: z.int() }),
  ),
});
export type ReportBreakdown = z.output<typeof breakdownSchema>;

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
  breakdown: breakdownSchema,
  /** `null` in an incident's first report, and after a report that release 1.0.0 issued. */
  previousBreakdown: breakdownSchema.nullable(),
});
export type ReportArea = z.output<typeof reportAreaSchema>;

/** What the issuer adds to the figures. */
export const reportInputSchema = z.object({
  narrative: createOptionalTextSchema(LIMITS.reportNarrativeLength),
  callbackName: createOptionalTextSchema(LIMITS.nameLength),
  callbackPhone: phoneNumberSchema,
});

const callbackShape = {
  callbackName: z.string().nullable(),
  /** 10 digits, and `x` before an extension. */
  callbackPhone: z.string().nullable(),
};

export function formatCallbackPhone(callbackPhone: string): string {
  const [digits = '', extension] = callbackPhone.split(EXTENSION_SEPARATOR);
  return formatPhoneNumber(digits, extension);
}

/** An Initial Damage Assessment without its street sheet, whose size grows with the incident. */
export const reportContentSchema = z.object({
  number: z.int(),
  /** The report that `changes` refers to. After a restore, it can be below `number - 1`. */
  previousNumber: z.int().nullable(),
  incident: incidentSchema.omit({ orgId: true, open: true }),
  jurisdiction: reportAreaSchema,
  /** By name: those that have a submitted record, or that are in the previous report. */
  municipalities: z.array(reportAreaSchema.extend({ id: idSchema })),
  coverage: coverageSchema,
  unsentWork: unsentWorkSchema,
});
export type ReportContent = z.output<typeof reportContentSchema>;

export const reportSchema = reportContentSchema.extend({
  id: idSchema,
  /** The as-of time of every figure. */
  issuedAt: timestampSchema,
  timeZone: z.string(),
  preparerName: z.string(),
  organizationName: z.string(),
  narrative: z.string().nullable(),
  ...callbackShape,
});
export type Report = z.output<typeof reportSchema>;

/** The properties that every release has stored. */
export type StoredReportArea = Omit<ReportArea, 'breakdown' | 'previousBreakdown'> &
  Partial<ReportArea>;
export interface StoredReport
  extends
    Omit<Report, keyof ReportContent | keyof typeof reportInputSchema.shape>,
    Pick<Report, 'number' | 'incident'>,
    Partial<Pick<Report, keyof typeof callbackShape>> {
  jurisdiction: StoredReportArea;
  municipalities: (StoredReportArea & { id: string })[];
}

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
  /** True from a restore until the next report, whose request needs `lastSentNumber`. */
  needsLastSentNumber: z.boolean(),
  /** The phones that `unsentWork` sums. */
  unsyncedPhones: z.array(unsyncedPhoneSchema),
  /** Those of the previous report. */
  ...callbackShape,
});
export type ReportPreview = z.output<typeof reportPreviewSchema>;
