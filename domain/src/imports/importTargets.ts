// What a spreadsheet's column can hold. The record's fields come from the field table, so a field
// that is added there can be imported, and is recognized in an export, without a change here.
import { ADDRESS_COLUMN_LABELS, type AddressColumn } from '../addresses/addressImportSchemas';
import type { AssessmentFieldName } from '../assessments/assessmentFields';
import type { FieldKind } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames, type FieldNameWith } from '../assessments/fieldTable';

/** The columns that the address import recognizes and composes. */
export const IMPORT_ADDRESS_TARGETS = [
  'fullAddress',
  'houseNumberPrefix',
  'houseNumber',
  'houseNumberSuffix',
  'fullStreetName',
  'preModifier',
  'preDirectional',
  'preType',
  'preSeparator',
  'streetName',
  'streetType',
  'postDirectional',
  'postModifier',
  'building',
  'unitType',
  'unit',
  'postalCode',
  'latitude',
  'longitude',
  'geometry',
  'municipality',
] as const satisfies AddressColumn[];

const COMPOSED_FIELD_NAMES = ['street', 'unit', 'postalCode', 'lat', 'lng'] as const;

export type ImportFieldTarget = Exclude<
  AssessmentFieldName,
  FieldNameWith<{ kind: 'internal' }> | (typeof COMPOSED_FIELD_NAMES)[number]
>;

export const IMPORT_FIELD_TARGETS = listFieldNames<ImportFieldTarget>(
  ({ kind }) => kind !== 'internal',
).filter(name => !(COMPOSED_FIELD_NAMES as readonly string[]).includes(name));

export const IMPORT_TARGETS = [
  ...IMPORT_ADDRESS_TARGETS,
  ...IMPORT_FIELD_TARGETS,
  'visitedAt' as const,
  'observerName' as const,
  'rowId' as const,
];
export type ImportTarget = (typeof IMPORT_TARGETS)[number];

export interface ImportTargetDefinition {
  label: string;
  kind: FieldKind | 'date';
  /** Absent for `municipality`, whose options are those of the organization. */
  options?: Record<string, string>;
}

function defineFieldTarget(name: ImportFieldTarget): ImportTargetDefinition {
  const { kind, label, header = label, options, merge } = ASSESSMENT_FIELDS[name];
  return {
    kind,
    label: merge === 'contact' ? header : label,
    options: kind === 'boolean' ? { yes: 'Yes', no: 'No' } : options,
  };
}

export const IMPORT_TARGET_DEFINITIONS = {
  ...Object.fromEntries([
    ...IMPORT_ADDRESS_TARGETS.map(name => [
      name,
      { kind: 'text', label: ADDRESS_COLUMN_LABELS[name] },
    ]),
    ...IMPORT_FIELD_TARGETS.map(name => [name, defineFieldTarget(name)]),
  ]),
  fullAddress: { kind: 'text', label: ASSESSMENT_FIELDS.street.label },
  municipality: { kind: 'choice', label: 'Municipality' },
  visitedAt: { kind: 'date', label: 'Date of the visit' },
  observerName: { kind: 'text', label: 'Seen by' },
  rowId: { kind: 'text', label: 'Row ID' },
} as Record<ImportTarget, ImportTargetDefinition>;

/** The option of a value whose rows are not imported, such as "No Damage". */
export const SKIP_ROW_OPTION = 'skip';
/** The option of a value that leaves its field unanswered. */
export const BLANK_OPTION = 'blank';

/** Whether each distinct value of the target's column is mapped to one option. */
export function hasValueMapping(target: ImportTarget): boolean {
  return ['choice', 'boolean'].includes(IMPORT_TARGET_DEFINITIONS[target].kind);
}

export const REQUIRED_CHOICE_TARGETS: readonly ImportTarget[] = ['structureType', 'designation'];

/** A file needs one of these. */
export const STREET_TARGETS: readonly ImportTarget[] = [
  'fullAddress',
  'fullStreetName',
  'streetName',
];
