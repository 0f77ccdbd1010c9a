import { randomUUID } from 'node:crypto';
import { createEmptyFields, type AssessmentFields } from '@aftermark/domain';

/** A flooded home with a value in every field of release 1.0.0 that applies to it. */
export function createCompleteFields(overrides: Partial<AssessmentFields> = {}): AssessmentFields {
  return {
    ...createEmptyFields(randomUUID()),
    municipalityId: randomUUID(),
    street: '112 Orchard Ave',
    unit: 'Apt 2',
    postalCode: '05999-1234',
    lat: 44.2595,
    lng: -72.574,
    locationAccuracyM: 5,
    locationSource: 'gps',
    addressPointId: null,
    addressStatus: 'entered',
    structureType: 'residential',
    designation: 'major',
    dwellingType: 'multi_family',
    dwellingUnitCount: 2,
    primaryResidence: true,
    publicAssistanceCategory: null,
    damagePercent: 45,
    estimatedLoss: 9_450_050,
    lossSource: 'entered',
    utilities: ['electric', 'water'],
    environmentalIssues: ['mold', 'other'],
    environmentalNote: 'Propane tank in the yard',
    waterDepthInches: 30,
    damageDescription: 'Kitchen floor buckled.\nFurnace under water.',
    structureValue: 21_000_000,
    contentsValue: 4_000_000,
    insured: 'yes',
    floodInsured: 'no',
    carrier: 'Granite Mutual',
    policyNumber: 'HO-004417',
    contactName: 'Rosa Peña',
    contactPhone: '8025550142',
    contactEmail: 'rosa@example.com',
    ownerOccupied: true,
    specialNeeds: true,
    specialNeedsCategories: ['oxygen', 'language'],
    specialNeedsNote: 'Prefers Spanish',
    ...overrides,
  };
}

/** The same fields without the ids, as overrides for `createWrite`. */
export function createCompleteOverrides(
  overrides?: Partial<AssessmentFields>,
): Omit<AssessmentFields, 'incidentId' | 'municipalityId'> {
  const { incidentId, municipalityId, ...fields } = createCompleteFields(overrides);
  return fields;
}

/** A value for each field of a home that release 1.1.0 added. */
export const HOUSEHOLD_DETAILS = {
  basementWaterDepthInches: 84,
  contactRole: 'owner',
  contactPhoneExtension: '11',
  secondContactName: 'Lee Okafor',
  secondContactRole: 'tenant',
  secondContactPhone: '8025550177',
  secondContactPhoneExtension: '7204',
  secondContactEmail: 'lee@example.com',
  occupantsDisplaced: true,
  temporaryLocation: 'Hilltop Motel',
} as const satisfies Partial<AssessmentFields>;
