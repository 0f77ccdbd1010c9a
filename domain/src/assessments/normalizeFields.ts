import type { AssessmentFieldName, AssessmentFields } from './assessmentFields';
import { isFieldApplicable } from './fieldApplicability';
import { resolveLoss } from './loss';

/**
 * Returns the fields as they are stored: without other properties, without the values of fields
 * that do not apply, and with a blank loss computed. The phone calls it at submit.
 */
export function normalizeFields(fields: AssessmentFields): AssessmentFields {
  const keepApplicable = <Name extends AssessmentFieldName>(
    name: Name,
  ): AssessmentFields[Name] | null => (isFieldApplicable(name, fields) ? fields[name] : null);
  const { estimatedLoss, lossSource } = resolveLoss(fields);
  return {
    incidentId: fields.incidentId,
    municipalityId: fields.municipalityId,
    street: fields.street,
    unit: fields.unit,
    postalCode: fields.postalCode,
    lat: fields.lat,
    lng: fields.lng,
    locationAccuracyM: fields.locationAccuracyM,
    locationSource: fields.locationSource,
    addressPointId: fields.addressPointId,
    addressStatus: fields.addressStatus,
    structureType: fields.structureType,
    designation: fields.designation,
    dwellingType: keepApplicable('dwellingType'),
    dwellingUnitCount: keepApplicable('dwellingUnitCount'),
    primaryResidence: keepApplicable('primaryResidence'),
    publicAssistanceCategory: keepApplicable('publicAssistanceCategory'),
    damagePercent: fields.damagePercent,
    estimatedLoss,
    lossSource,
    utilities: fields.utilities,
    environmentalIssues: fields.environmentalIssues,
    environmentalNote: fields.environmentalNote,
    waterDepthInches: fields.waterDepthInches,
    damageDescription: fields.damageDescription,
    structureValue: fields.structureValue,
    contentsValue: fields.contentsValue,
    insured: fields.insured,
    floodInsured: fields.floodInsured,
    carrier: fields.carrier,
    policyNumber: fields.policyNumber,
    contactName: fields.contactName,
    contactPhone: fields.contactPhone,
    contactEmail: fields.contactEmail,
    ownerOccupied: fields.ownerOccupied,
    specialNeeds: fields.specialNeeds,
    specialNeedsCategories: keepApplicable('specialNeedsCategories') ?? [],
    specialNeedsNote: keepApplicable('specialNeedsNote'),
    confirmedSeparateIds: fields.confirmedSeparateIds,
  };
}
