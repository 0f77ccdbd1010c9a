// The facts of every field, in form order. Form values, display, summaries, merging, export columns
// and disclosure all derive from this table, and a field without an entry does not compile.
import {
  formatAddress,
  formatCount,
  formatDistance,
  formatMoney,
  formatPosition,
} from '../presentation/format';
import {
  CONTACT_ROLE_LABELS,
  describeOccupancy,
  DESIGNATION_LABELS,
  DWELLING_TYPE_LABELS,
  ENVIRONMENTAL_ISSUE_LABELS,
  formatPublicAssistanceCategory,
  INSURANCE_ANSWER_LABELS,
  LOCATION_SOURCE_LABELS,
  PUBLIC_ASSISTANCE_CATEGORY_LABELS,
  SPECIAL_NEEDS_CATEGORY_LABELS,
  STRUCTURE_TYPE_LABELS,
  UTILITY_LABELS,
} from '../presentation/labels';
import type { AssessmentFieldName } from './assessmentFields';
import type {
  ApplicabilityFields,
  FieldDefinition,
  FieldKind,
  FieldTable,
} from './fieldDefinition';

const UNLISTED = { section: null, privacy: 'general' } as const;
const INTERNAL = { ...UNLISTED, kind: 'internal' } as const;
const LOCATION = { section: 'location', privacy: 'general' } as const;
const STRUCTURE = { section: 'structure', privacy: 'general' } as const;
const DAMAGE = { section: 'damage', privacy: 'general' } as const;
const VALUES = { section: 'values', privacy: 'general' } as const;
const INSURANCE = { section: 'insurance', privacy: 'personal' } as const;
const CONTACT = { section: 'contact', privacy: 'personal' } as const;
const CONTACT_DETAIL = {
  ...CONTACT,
  merge: 'contact',
  isSupplementary: true,
  since: '1.1.0',
} as const;
const CONTACT_ROLE = { ...CONTACT_DETAIL, kind: 'choice', options: CONTACT_ROLE_LABELS } as const;
const SPECIAL_NEEDS = { section: 'specialNeeds', privacy: 'specialNeeds' } as const;

const isResidential = (fields: ApplicabilityFields): boolean =>
  fields.structureType === 'residential';
const isHome = (fields: ApplicabilityFields): boolean =>
  isResidential(fields) && fields.dwellingType !== 'outbuilding';
const isPublic = (fields: ApplicabilityFields): boolean =>
  fields.structureType === 'public_infrastructure';
const hasSpecialNeeds = (fields: ApplicabilityFields): boolean => fields.specialNeeds;
const PUBLIC_DAMAGE = { ...STRUCTURE, merge: 'fill', appliesTo: isPublic } as const;

const FIELD_TABLE = {
  incidentId: { ...INTERNAL, label: 'Incident', merge: 'primary' },

  street: {
    ...LOCATION,
    kind: 'text',
    label: 'Street address',
    merge: 'primary',
    summarize: (_text, _street, record) =>
      [formatAddress(record), record.municipalityName].filter(Boolean).join(', '),
  },
  unit: { ...LOCATION, kind: 'text', label: 'Unit', merge: 'primary' },
  postalCode: {
    ...LOCATION,
    kind: 'text',
    label: 'ZIP code',
    merge: 'fill',
    fillsWithSame: 'municipalityId',
  },
  municipalityId: {
    ...LOCATION,
    kind: 'internal',
    label: 'Municipality',
    merge: 'primary',
    formatValue: (_id, record) => record.municipalityName,
  },
  // On screens, `lat` stands for the whole position.
  lat: {
    ...LOCATION,
    kind: 'decimal',
    label: 'Position',
    header: 'Latitude',
    merge: 'position',
    formatValue(lat, { lng, locationSource, locationAccuracyM }) {
      const source =
        locationSource === 'gps' && locationAccuracyM !== null
          ? `GPS within ${formatDistance(locationAccuracyM)}`
          : LOCATION_SOURCE_LABELS[locationSource];
      return lng === null ? null : `${formatPosition({ lat, lng })} (${source})`;
    },
  },
  lng: { ...UNLISTED, kind: 'decimal', label: 'Longitude', merge: 'position' },
  locationSource: {
    ...UNLISTED,
    kind: 'choice',
    options: LOCATION_SOURCE_LABELS,
    label: 'Position source',
    merge: 'position',
  },
  locationAccuracyM: { ...UNLISTED, kind: 'decimal', label: 'GPS accuracy (m)', merge: 'position' },
  addressPointId: { ...INTERNAL, label: 'County address', merge: 'primary' },
  addressStatus: { ...INTERNAL, label: 'Address status', merge: 'primary' },

  structureType: {
    ...STRUCTURE,
    kind: 'choice',
    options: STRUCTURE_TYPE_LABELS,
    label: 'Structure type',
    merge: 'primary',
    summarize: String,
  },
  designation: {
    ...STRUCTURE,
    kind: 'choice',
    options: DESIGNATION_LABELS,
    label: 'Damage designation',
    header: 'Designation',
    merge: 'primary',
    summarize: String,
  },
  dwellingType: {
    ...STRUCTURE,
    kind: 'choice',
    options: DWELLING_TYPE_LABELS,
    label: 'Dwelling type',
    merge: 'fill',
    appliesTo: isResidential,
  },
  dwellingUnitCount: {
    ...STRUCTURE,
    kind: 'count',
    label: 'Dwelling units',
    merge: 'fill',
    fillsWithSame: 'dwellingType',
    appliesTo: isHome,
    isAskedFor: fields => fields.dwellingType === 'multi_family',
  },
  primaryResidence: {
    ...STRUCTURE,
    kind: 'boolean',
    label: 'Primary residence',
    merge: 'fill',
    appliesTo: isHome,
  },
  publicAssistanceCategory: {
    ...PUBLIC_DAMAGE,
    kind: 'choice',
    options: PUBLIC_ASSISTANCE_CATEGORY_LABELS,
    label: 'Public Assistance category',
    formatValue: formatPublicAssistanceCategory,
  },
  publicAssistanceApplicant: { ...PUBLIC_DAMAGE, kind: 'text', label: 'Applicant', since: '1.1.0' },
  damageDimensions: {
    ...PUBLIC_DAMAGE,
    kind: 'text',
    label: 'Dimensions of the damage',
    since: '1.1.0',
  },
  workCompletePercent: {
    ...PUBLIC_DAMAGE,
    kind: 'percent',
    label: 'Work complete',
    since: '1.1.0',
  },

  damagePercent: {
    ...DAMAGE,
    kind: 'percent',
    label: 'Damage percent',
    header: 'Damage',
    merge: 'loss',
    summarize: String,
    leadsSummary: true,
  },
  waterDepthInches: {
    ...DAMAGE,
    kind: 'inches',
    label: 'Water depth',
    merge: 'fill',
    isAskedFor: fields => !isPublic(fields),
    summarize: text => `${text} of water`,
  },
  basementWaterDepthInches: {
    ...DAMAGE,
    kind: 'inches',
    label: 'Basement water depth',
    since: '1.1.0',
    merge: 'fill',
    isAskedFor: fields => !isPublic(fields) && fields.dwellingType !== 'manufactured',
    summarize: text => `${text} in the basement`,
  },
  estimatedLoss: {
    ...DAMAGE,
    kind: 'money',
    label: 'Estimated loss',
    merge: 'loss',
    formatValue: (cents, { lossSource }) =>
      lossSource === 'computed' ? `${formatMoney(cents)} (calculated)` : formatMoney(cents),
    summarize: (_text, cents) => `${formatMoney(cents)} estimated`,
    leadsSummary: true,
  },
  lossSource: {
    ...UNLISTED,
    kind: 'choice',
    options: { entered: 'Entered', computed: 'Calculated' },
    label: 'Loss source',
    merge: 'loss',
  },
  utilities: {
    ...DAMAGE,
    kind: 'choices',
    options: UTILITY_LABELS,
    label: 'Utilities disrupted',
    merge: 'union',
    summarize: (_text, utilities) => `${formatCount(utilities.length, 'utility', 'utilities')} out`,
  },
  environmentalIssues: {
    ...DAMAGE,
    kind: 'choices',
    options: ENVIRONMENTAL_ISSUE_LABELS,
    label: 'Environmental issues',
    merge: 'union',
    summarize: String,
  },
  environmentalNote: {
    ...DAMAGE,
    kind: 'note',
    label: 'Environmental note',
    merge: 'union',
    isAskedFor: fields => fields.environmentalIssues.length > 0,
    summarize: () => 'Notes added',
  },
  damageDescription: {
    ...DAMAGE,
    kind: 'note',
    label: 'Remarks',
    merge: 'union',
    summarize: () => 'Notes added',
  },

  structureValue: {
    ...VALUES,
    kind: 'money',
    label: 'Structure value',
    merge: 'fill',
    summarize: text => `${text} structure`,
  },
  contentsValue: {
    ...VALUES,
    kind: 'money',
    label: 'Contents value',
    merge: 'fill',
    summarize: text => `${text} contents`,
  },

  insured: {
    ...INSURANCE,
    kind: 'choice',
    options: INSURANCE_ANSWER_LABELS,
    label: 'Insured',
    merge: 'fill',
    summarize: (_text, answer) => (answer === 'yes' ? 'Insured' : 'Not insured'),
  },
  floodInsured: {
    ...INSURANCE,
    kind: 'choice',
    options: INSURANCE_ANSWER_LABELS,
    label: 'Flood policy',
    merge: 'fill',
    summarize: (_text, answer) => (answer === 'yes' ? 'Flood policy' : 'No flood policy'),
  },
  carrier: { ...INSURANCE, kind: 'text', label: 'Carrier', merge: 'policy', summarize: String },
  policyNumber: {
    ...INSURANCE,
    kind: 'text',
    label: 'Policy number',
    merge: 'policy',
    summarize: String,
  },

  contactName: {
    ...CONTACT,
    kind: 'text',
    label: 'Owner or occupant name',
    header: 'Contact name',
    merge: 'contact',
    summarize: String,
  },
  contactRole: { ...CONTACT_ROLE, label: 'Role', header: 'Contact role' },
  contactPhone: {
    ...CONTACT,
    kind: 'phone',
    label: 'Phone',
    header: 'Contact phone',
    merge: 'contact',
    summarize: String,
  },
  contactPhoneExtension: {
    ...CONTACT_DETAIL,
    kind: 'text',
    label: 'Extension',
    header: 'Contact extension',
  },
  contactEmail: {
    ...CONTACT,
    kind: 'email',
    label: 'E-mail',
    header: 'Contact e-mail',
    merge: 'contact',
    summarize: String,
  },
  secondContactName: {
    ...CONTACT_DETAIL,
    kind: 'text',
    label: 'Second contact name',
    summarize: String,
  },
  secondContactRole: { ...CONTACT_ROLE, label: 'Second contact role' },
  secondContactPhone: {
    ...CONTACT_DETAIL,
    kind: 'phone',
    label: 'Second contact phone',
    summarize: String,
  },
  secondContactPhoneExtension: {
    ...CONTACT_DETAIL,
    kind: 'text',
    label: 'Second contact extension',
  },
  secondContactEmail: { ...CONTACT_DETAIL, kind: 'email', label: 'Second contact e-mail' },
  ownerOccupied: {
    ...CONTACT,
    kind: 'boolean',
    label: 'Owner-occupied',
    merge: 'fill',
    summarize: (_text, ownerOccupied) => describeOccupancy(ownerOccupied),
  },
  occupantsDisplaced: {
    ...CONTACT,
    kind: 'boolean',
    label: 'Occupants displaced',
    since: '1.1.0',
    merge: 'fill',
    summarize: (_text, isDisplaced) => (isDisplaced ? 'Displaced' : 'Not displaced'),
  },
  temporaryLocation: {
    ...CONTACT,
    kind: 'text',
    label: 'Staying at',
    since: '1.1.0',
    merge: 'fill',
    appliesTo: fields => fields.occupantsDisplaced !== false,
    isAskedFor: fields => fields.occupantsDisplaced === true,
  },

  specialNeeds: {
    ...SPECIAL_NEEDS,
    kind: 'boolean',
    label: 'Occupant has special needs',
    header: 'Special needs',
    merge: 'union',
    // The flag is also unset when nobody was there to ask.
    formatValue: isSet => (isSet ? 'Yes' : 'None recorded'),
  },
  specialNeedsCategories: {
    ...SPECIAL_NEEDS,
    kind: 'choices',
    options: SPECIAL_NEEDS_CATEGORY_LABELS,
    label: 'Categories',
    header: 'Special needs categories',
    merge: 'union',
    appliesTo: hasSpecialNeeds,
    summarize: String,
  },
  specialNeedsNote: {
    ...SPECIAL_NEEDS,
    kind: 'note',
    label: 'Special needs note',
    merge: 'union',
    appliesTo: hasSpecialNeeds,
  },

  confirmedSeparateIds: { ...INTERNAL, label: 'Separate from', merge: 'none' },
  confirmedSameId: { ...INTERNAL, label: 'Same property as', merge: 'none', since: '1.1.0' },
} as const satisfies FieldTable;

export const ASSESSMENT_FIELDS: Record<AssessmentFieldName, FieldDefinition> = FIELD_TABLE;

/** The names of the fields whose entry is assignable to `Facts`. */
export type FieldNameWith<Facts> = {
  [Name in AssessmentFieldName]: (typeof FIELD_TABLE)[Name] extends Facts ? Name : never;
}[AssessmentFieldName];

/** The names of the fields of one of `kinds`, in form order. */
export function listFieldsOfKind<Kind extends FieldKind>(
  ...kinds: Kind[]
): FieldNameWith<{ kind: Kind }>[] {
  return listFieldNames(({ kind }) => kinds.includes(kind as Kind));
}

/** The names of the fields whose entry `isIncluded` accepts, in form order. */
export function listFieldNames<Name extends AssessmentFieldName = AssessmentFieldName>(
  isIncluded: (definition: FieldDefinition) => boolean,
): Name[] {
  return (Object.keys(FIELD_TABLE) as Name[]).filter(name => isIncluded(ASSESSMENT_FIELDS[name]));
}
