import type { AssessmentFieldName } from '../assessments/assessmentFields';
import {
  FORM_SECTION_IDS,
  type DisplayableFields,
  type FieldDefinition,
  type FieldKind,
  type FormSectionId,
} from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, type FieldNameWith } from '../assessments/fieldTable';
import { isFieldApplicable } from '../assessments/normalizeFields';
import {
  formatInteger,
  formatMoney,
  formatPhoneNumber,
  getMailtoUrl,
  getTelephoneUrl,
} from '../presentation/format';
import { FORM_SECTIONS, type VisibleFieldName } from './formSections';

/** Shown in place of a field value that is `null`. */
export const NOT_RECORDED_LABEL = 'Not recorded';

export type DisplayableFieldName = AssessmentFieldName & keyof DisplayableFields;

export interface FieldDescription {
  name: VisibleFieldName;
  label: string;
  value: string | null;
  /** Calls a phone number, or writes to an e-mail address. */
  url: string | null;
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

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

type OptionLabels = Record<string, string>;

/** `FieldTable` guarantees that a value has the type that the formatter of its kind takes. */
const KIND_FORMATTERS: Record<FieldKind, (value: never, labels: OptionLabels) => string | null> = {
  internal: () => null,
  text: String,
  note: String,
  email: String,
  phone: (digits: string) => formatPhoneNumber(digits),
  boolean: formatBoolean,
  choice: (option: string, labels) => labels[option]!,
  choices: (options: string[], labels) => options.map(option => labels[option]).join(', ') || null,
  count: formatInteger,
  percent: (percent: number) => `${percent}%`,
  inches: (inches: number) => `${formatInteger(inches)} in`,
  money: formatMoney,
  decimal: String,
};

export function getValueFormatter(
  name: DisplayableFieldName,
): NonNullable<FieldDefinition['formatValue']> {
  const { kind, options, formatValue } = ASSESSMENT_FIELDS[name];
  const formatKind = KIND_FORMATTERS[kind];
  return formatValue ?? (value => formatKind(value as never, options!));
}

/** Returns `null` when the field `name` has no value. */
export function formatFieldValue(
  name: DisplayableFieldName,
  record: DisplayableFields,
): string | null {
  const value = record[name];
  return value === null ? null : getValueFormatter(name)(value, record);
}

function getFieldUrl(name: VisibleFieldName, record: DisplayableFields): string | null {
  const value = record[name];
  const { kind } = ASSESSMENT_FIELDS[name];
  if (typeof value !== 'string') return null;
  if (kind === 'email') return getMailtoUrl(value);
  const extensionName = `${name as FieldNameWith<{ kind: 'phone' }>}Extension` as const;
  return kind === 'phone' ? getTelephoneUrl(value, record[extensionName]) : null;
}

/** The sections that have fields, in form order. An empty field is listed only where expected. */
export function describeSections(record: DisplayableFields): SectionDescription[] {
  const isExpected = (name: VisibleFieldName): boolean =>
    isFieldApplicable(name, record) &&
    ASSESSMENT_FIELDS[name].isAskedFor?.(record) !== false &&
    !ASSESSMENT_FIELDS[name].isSupplementary;
  return FORM_SECTION_IDS.map(id => ({
    id,
    title: FORM_SECTIONS[id].title,
    fields: FORM_SECTIONS[id].fieldNames
      .map(name => ({
        name,
        label: ASSESSMENT_FIELDS[name].label,
        value: formatFieldValue(name, record),
        url: getFieldUrl(name, record),
      }))
      .filter(({ name, value }) => value !== null || isExpected(name)),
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
      return { name, label: ASSESSMENT_FIELDS[name].label, leftValue, rightValue, isDifferent };
    })
    .filter(({ leftValue, rightValue }) => leftValue !== null || rightValue !== null);
}
