import type {
  AssessmentStatus,
  ContactRole,
  Designation,
  DwellingType,
  EnvironmentalIssue,
  ExclusionReason,
  HazardType,
  InsuranceAnswer,
  LocationSource,
  PublicAssistanceCategory,
  ReviewAction,
  Role,
  SpecialNeedsCategory,
  StructureType,
  Utility,
} from '../enumValues';

export const ROLE_LABELS: Record<Role, string> = {
  assessor: 'Assessor',
  reviewer: 'Reviewer',
  admin: 'Administrator',
};

export const HAZARD_TYPE_LABELS: Record<HazardType, string> = {
  flood: 'Flood',
  wind: 'Wind',
  tornado: 'Tornado',
  fire: 'Fire',
  earthquake: 'Earthquake',
  winter: 'Winter storm',
  other: 'Other',
};

export const LOCATION_SOURCE_LABELS: Record<LocationSource, string> = {
  gps: 'GPS',
  pin: 'Pin placed by hand',
  address_point: 'County address point',
  municipality_center: 'Municipality center',
};

export const STRUCTURE_TYPE_LABELS: Record<StructureType, string> = {
  residential: 'Residential',
  public_infrastructure: 'Public/Infrastructure',
  business: 'Business',
  agricultural: 'Agricultural',
};

export const STRUCTURE_TYPE_SHORT_LABELS: Record<StructureType, string> = {
  ...STRUCTURE_TYPE_LABELS,
  public_infrastructure: 'Public',
};

export const DESIGNATION_LABELS: Record<Designation, string> = {
  affected: 'Affected',
  minor: 'Minor',
  major: 'Major',
  destroyed: 'Destroyed',
};

/** Text of a map pin, so that color is not the only cue. */
export const DESIGNATION_ABBREVIATIONS: Record<Designation, string> = {
  affected: 'A',
  minor: 'Mi',
  major: 'Ma',
  destroyed: 'D',
};

export const DWELLING_TYPE_LABELS: Record<DwellingType, string> = {
  single_family: 'Single-family',
  multi_family: 'Multi-family',
  manufactured: 'Manufactured',
  outbuilding: 'Outbuilding',
};

export const PUBLIC_ASSISTANCE_CATEGORY_LABELS: Record<PublicAssistanceCategory, string> = {
  A: 'Debris removal',
  B: 'Emergency protective measures',
  C: 'Roads and bridges',
  D: 'Water control facilities',
  E: 'Buildings and equipment',
  F: 'Utilities',
  G: 'Parks and other',
};

export function formatPublicAssistanceCategory(category: PublicAssistanceCategory): string {
  return `${category}: ${PUBLIC_ASSISTANCE_CATEGORY_LABELS[category]}`;
}

export function describeOccupancy(ownerOccupied: boolean | null): string | null {
  if (ownerOccupied === null) return null;
  return ownerOccupied ? 'Owner lives here' : 'Owner lives elsewhere';
}

export const UTILITY_LABELS: Record<Utility, string> = {
  electric: 'Electric',
  gas: 'Gas',
  water: 'Water',
  sewer: 'Sewer',
  communications: 'Communications',
};

export const ENVIRONMENTAL_ISSUE_LABELS: Record<EnvironmentalIssue, string> = {
  fuel_chemical_spill: 'Fuel or chemical spill',
  debris: 'Debris',
  flooding: 'Flooding',
  mold: 'Mold',
  asbestos: 'Asbestos',
  other: 'Other',
};

export const INSURANCE_ANSWER_LABELS: Record<InsuranceAnswer, string> = {
  yes: 'Yes',
  no: 'No',
  unknown: 'Unknown',
};

export const CONTACT_ROLE_LABELS: Record<ContactRole, string> = {
  owner: 'Owner',
  tenant: 'Tenant',
  other: 'Other',
};

export const SPECIAL_NEEDS_CATEGORY_LABELS: Record<SpecialNeedsCategory, string> = {
  mobility: 'Mobility',
  medical_equipment: 'Medical equipment',
  oxygen: 'Oxygen',
  dialysis: 'Dialysis',
  language: 'Language',
  other: 'Other',
};

export const STATUS_LABELS: Record<AssessmentStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  returned: 'Returned',
  approved: 'Approved',
};

export const REVIEW_RESULT_LABELS: Record<ReviewAction, string> = {
  approve: 'Approved',
  return: 'Returned',
  reopen: 'Reopened',
};

export const EXCLUSION_REASON_LABELS: Record<ExclusionReason, string> = {
  practice: 'Practice record',
  no_damage: 'No damage',
  wrong_incident: 'Wrong incident',
};

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The choices of a select or a radio group, in the order of `labelsByValue`. */
export function createOptions<Value extends string>(
  labelsByValue: Record<Value, string>,
): Option<Value>[] {
  const values = Object.keys(labelsByValue) as Value[];
  return values.map(value => ({ value, label: labelsByValue[value] }));
}
