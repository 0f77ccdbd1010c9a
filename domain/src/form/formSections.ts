import type { AssessmentFields } from '../assessments/assessmentFields';

/** Labels of the fields that users see. `lat` stands for the whole position. */
export const FIELD_LABELS = {
  street: 'Street address',
  unit: 'Unit',
  postalCode: 'ZIP code',
  municipalityId: 'Municipality',
  lat: 'Position',
  structureType: 'Structure type',
  designation: 'Damage designation',
  dwellingType: 'Dwelling type',
  dwellingUnitCount: 'Dwelling units',
  primaryResidence: 'Primary residence',
  publicAssistanceCategory: 'Public Assistance category',
  damagePercent: 'Damage percent',
  waterDepthInches: 'Water depth',
  estimatedLoss: 'Estimated loss',
  utilities: 'Utilities disrupted',
  environmentalIssues: 'Environmental issues',
  environmentalNote: 'Environmental note',
  damageDescription: 'Remarks',
  structureValue: 'Structure value',
  contentsValue: 'Contents value',
  insured: 'Insured',
  floodInsured: 'Flood policy',
  carrier: 'Carrier',
  policyNumber: 'Policy number',
  contactName: 'Owner or occupant name',
  contactPhone: 'Phone',
  contactEmail: 'E-mail',
  ownerOccupied: 'Owner-occupied',
  specialNeeds: 'Occupant has special needs',
  specialNeedsCategories: 'Categories',
  specialNeedsNote: 'Special needs note',
} as const satisfies Partial<Record<keyof AssessmentFields, string>>;

export type VisibleFieldName = keyof typeof FIELD_LABELS;

export const FORM_SECTION_IDS = [
  'location',
  'structure',
  'damage',
  'values',
  'insurance',
  'contact',
  'specialNeeds',
  'photos',
] as const;
export type FormSectionId = (typeof FORM_SECTION_IDS)[number];

export interface FormSection {
  title: string;
  fieldNames: readonly VisibleFieldName[];
}

export const FORM_SECTIONS: Record<FormSectionId, FormSection> = {
  location: {
    title: 'Location',
    fieldNames: ['street', 'unit', 'postalCode', 'municipalityId', 'lat'],
  },
  structure: {
    title: 'Structure',
    fieldNames: [
      'structureType',
      'designation',
      'dwellingType',
      'dwellingUnitCount',
      'primaryResidence',
      'publicAssistanceCategory',
    ],
  },
  damage: {
    title: 'Damage',
    fieldNames: [
      'damagePercent',
      'waterDepthInches',
      'estimatedLoss',
      'utilities',
      'environmentalIssues',
      'environmentalNote',
      'damageDescription',
    ],
  },
  values: { title: 'Values', fieldNames: ['structureValue', 'contentsValue'] },
  insurance: {
    title: 'Insurance',
    fieldNames: ['insured', 'floodInsured', 'carrier', 'policyNumber'],
  },
  contact: {
    title: 'Contact',
    fieldNames: ['contactName', 'contactPhone', 'contactEmail', 'ownerOccupied'],
  },
  specialNeeds: {
    title: 'Special needs',
    fieldNames: ['specialNeeds', 'specialNeedsCategories', 'specialNeedsNote'],
  },
  photos: { title: 'Photos', fieldNames: [] },
};
