export const ROLES = ['assessor', 'reviewer', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const AUTHOR_ROLES: readonly Role[] = ['assessor', 'admin'];

export const OVERSIGHT_ROLES: readonly Role[] = ['reviewer', 'admin'];

export const ADMIN_ROLES: readonly Role[] = ['admin'];

export const LICENSE_STATUSES = ['active', 'expired', 'suspended'] as const;
export type LicenseStatus = (typeof LICENSE_STATUSES)[number];

export const HAZARD_TYPES = [
  'flood',
  'wind',
  'tornado',
  'fire',
  'earthquake',
  'winter',
  'other',
] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

export const STRUCTURE_TYPES = [
  'residential',
  'public_infrastructure',
  'business',
  'agricultural',
] as const;
export type StructureType = (typeof STRUCTURE_TYPES)[number];

/** In ascending order of severity. */
export const DESIGNATIONS = ['affected', 'minor', 'major', 'destroyed'] as const;
export type Designation = (typeof DESIGNATIONS)[number];

export const DWELLING_TYPES = [
  'single_family',
  'multi_family',
  'manufactured',
  'outbuilding',
] as const;
export type DwellingType = (typeof DWELLING_TYPES)[number];

export const PUBLIC_ASSISTANCE_CATEGORIES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export type PublicAssistanceCategory = (typeof PUBLIC_ASSISTANCE_CATEGORIES)[number];

export const UTILITIES = ['electric', 'gas', 'water', 'sewer', 'communications'] as const;
export type Utility = (typeof UTILITIES)[number];

export const ENVIRONMENTAL_ISSUES = [
  'fuel_chemical_spill',
  'debris',
  'flooding',
  'mold',
  'asbestos',
  'other',
] as const;
export type EnvironmentalIssue = (typeof ENVIRONMENTAL_ISSUES)[number];

export const INSURANCE_ANSWERS = ['yes', 'no', 'unknown'] as const;
export type InsuranceAnswer = (typeof INSURANCE_ANSWERS)[number];

export const CONTACT_ROLES = ['owner', 'tenant', 'other'] as const;
export type ContactRole = (typeof CONTACT_ROLES)[number];

export const SPECIAL_NEEDS_CATEGORIES = [
  'mobility',
  'medical_equipment',
  'oxygen',
  'dialysis',
  'language',
  'other',
] as const;
export type SpecialNeedsCategory = (typeof SPECIAL_NEEDS_CATEGORIES)[number];

export const ASSESSMENT_STATUSES = ['draft', 'submitted', 'returned', 'approved'] as const;
export type AssessmentStatus = (typeof ASSESSMENT_STATUSES)[number];

export const SYNC_STATES = ['local', 'pending', 'synced', 'conflict'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

export const UPLOAD_STATES = ['queued', 'uploading', 'done', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export const ADDRESS_STATUSES = ['matched', 'entered', 'to_verify'] as const;

export const LOCATION_SOURCES = ['gps', 'pin', 'address_point', 'municipality_center'] as const;
export type LocationSource = (typeof LOCATION_SOURCES)[number];

export const LOSS_SOURCES = ['entered', 'computed'] as const;

export const DUPLICATE_LEVELS = ['likely', 'possible'] as const;
export type DuplicateLevel = (typeof DUPLICATE_LEVELS)[number];

/** Why two records match. The first three give `likely`, the others `possible`. */
export const DUPLICATE_REASONS = [
  'same_address',
  'similar_address',
  'same_position',
  'other_unit',
  'other_structure',
  'distant_address',
  'confirmed_separate',
  'reviewer_decision',
  'same_photo',
  'neighbor',
] as const;
export type DuplicateReason = (typeof DUPLICATE_REASONS)[number];

export const DUPLICATE_RESOLUTIONS = ['duplicate', 'separate', 'unresolved'] as const;
export type DuplicateResolution = (typeof DUPLICATE_RESOLUTIONS)[number];

export const REVIEW_ACTIONS = ['approve', 'return', 'reopen'] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];

export const EXCLUSION_REASONS = ['practice', 'no_damage', 'wrong_incident'] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];
