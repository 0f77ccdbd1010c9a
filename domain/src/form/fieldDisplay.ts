import type { AssessmentFields } from '../assessments/assessmentFields';
import { isFieldApplicable } from '../assessments/fieldApplicability';
import type { LocationSource, PublicAssistanceCategory } from '../enumValues';
import {
  formatDistance,
  formatInteger,
  formatMoney,
  formatPhoneNumber,
  formatPosition,
} from '../presentation/format';
import {
  DESIGNATION_LABELS,
  DWELLING_TYPE_LABELS,
  ENVIRONMENTAL_ISSUE_LABELS,
  INSURANCE_ANSWER_LABELS,
  PUBLIC_ASSISTANCE_CATEGORY_LABELS,
  SPECIAL_NEEDS_CATEGORY_LABELS,
  STRUCTURE_TYPE_LABELS,
  UTILITY_LABELS,
} from '../presentation/labels';
import {
  FIELD_LABELS,
  FORM_SECTION_IDS,
  FORM_SECTIONS,
  type FormSectionId,
  type VisibleFieldName,
} from './formSections';

/** Shown in place of a field value that is `null`. */
export const NOT_RECORDED_LABEL = 'Not recorded';

export type DisplayableFields = AssessmentFields & { municipalityName: string | null };

export interface FieldDescription {
  name: VisibleFieldName;
  label: string;
  value: string | null;
}

export interface SectionDescription {
  id: FormSectionId;
  title: string;
  fields: FieldDescription[];
}

export interface FieldComparison {
  name: VisibleFieldName;
  label: string;
  leftValue: string | null;
  rightValue: string | null;
  isDifferent: boolean;
}

export const LOCATION_SOURCE_LABELS: Record<LocationSource, string> = {
  gps: 'GPS',
  pin: 'Pin placed by hand',
  address_point: 'County address point',
  municipality_center: 'Municipality center',
};

/** "GPS within 5 m", or the origin of a position that is not a GPS fix. */
function formatLocationSource({
  locationSource,
  locationAccuracyM,
}: Pick<AssessmentFields, 'locationSource' | 'locationAccuracyM'>): string {
  return locationSource === 'gps' && locationAccuracyM !== null
    ? `GPS within ${formatDistance(locationAccuracyM)}`
    : LOCATION_SOURCE_LABELS[locationSource];
}

export function formatPublicAssistanceCategory(category: PublicAssistanceCategory): string {
  return `${category}: ${PUBLIC_ASSISTANCE_CATEGORY_LABELS[category]}`;
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function createListFormatter<Option extends string>(
  labels: Record<Option, string>,
): (options: Option[]) => string | null {
  return options => options.map(option => labels[option]).join(', ') || null;
}

type FieldFormatters = {
  [Name in VisibleFieldName]?: (
    value: NonNullable<DisplayableFields[Name]>,
    record: DisplayableFields,
  ) => string | null;
};

/** A field without a formatter holds text and is shown unchanged. */
const FIELD_FORMATTERS: FieldFormatters = {
  municipalityId: (_id, { municipalityName }) => municipalityName,
  lat: (lat, { lng, ...record }) =>
    lng === null ? null : `${formatPosition({ lat, lng })} (${formatLocationSource(record)})`,
  structureType: type => STRUCTURE_TYPE_LABELS[type],
  designation: designation => DESIGNATION_LABELS[designation],
  dwellingType: type => DWELLING_TYPE_LABELS[type],
  dwellingUnitCount: formatInteger,
  primaryResidence: formatBoolean,
  publicAssistanceCategory: formatPublicAssistanceCategory,
  damagePercent: percent => `${percent}%`,
  waterDepthInches: inches => `${formatInteger(inches)} in`,
  estimatedLoss: (cents, { lossSource }) =>
    lossSource === 'computed' ? `${formatMoney(cents)} (calculated)` : formatMoney(cents),
  utilities: createListFormatter(UTILITY_LABELS),
  environmentalIssues: createListFormatter(ENVIRONMENTAL_ISSUE_LABELS),
  structureValue: formatMoney,
  contentsValue: formatMoney,
  insured: answer => INSURANCE_ANSWER_LABELS[answer],
  floodInsured: answer => INSURANCE_ANSWER_LABELS[answer],
  contactPhone: formatPhoneNumber,
  ownerOccupied: formatBoolean,
  specialNeeds: formatBoolean,
  specialNeedsCategories: createListFormatter(SPECIAL_NEEDS_CATEGORY_LABELS),
};

/** Returns `null` when the field `name` has no value. */
export function formatFieldValue<Name extends VisibleFieldName>(
  name: Name,
  record: DisplayableFields,
): string | null {
  const value = record[name];
  if (value === null) return null;
  const formatValue = FIELD_FORMATTERS[name];
  return formatValue ? formatValue(value, record) : String(value);
}

/** The sections that have fields, in form order. An empty field that does not apply is left out. */
export function describeSections(record: DisplayableFields): SectionDescription[] {
  return FORM_SECTION_IDS.map(id => ({
    id,
    title: FORM_SECTIONS[id].title,
    fields: FORM_SECTIONS[id].fieldNames
      .map(name => ({ name, label: FIELD_LABELS[name], value: formatFieldValue(name, record) }))
      .filter(({ name, value }) => value !== null || isFieldApplicable(name, record)),
  })).filter(section => section.fields.length > 0);
}

/** The fields that have a value in either record, in form order. */
export function compareFields(
  left: DisplayableFields,
  right: DisplayableFields,
): FieldComparison[] {
  return FORM_SECTION_IDS.flatMap(id => FORM_SECTIONS[id].fieldNames)
    .map(name => {
      const leftValue = formatFieldValue(name, left);
      const rightValue = formatFieldValue(name, right);
      const isDifferent = leftValue !== rightValue;
      return { name, label: FIELD_LABELS[name], leftValue, rightValue, isDifferent };
    })
    .filter(({ leftValue, rightValue }) => leftValue !== null || rightValue !== null);
}
