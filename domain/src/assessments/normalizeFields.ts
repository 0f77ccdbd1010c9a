import {
  ASSESSMENT_FIELD_NAMES,
  EMPTY_FIELDS,
  type AssessmentFieldName,
  type AssessmentFields,
} from './assessmentFields';
import { EXTENSION_SEPARATOR } from './contactSchemas';
import type { ApplicabilityFields, FieldValue } from './fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames, listFieldsOfKind } from './fieldTable';
import { resolveLoss } from './loss';

const CONDITIONAL_FIELD_NAMES = listFieldNames(({ appliesTo }) => appliesTo !== undefined);
const PHONE_FIELD_NAMES = listFieldsOfKind('phone');

/** A field that does not apply is hidden in the form and stored empty. */
export function isFieldApplicable(name: AssessmentFieldName, fields: ApplicabilityFields): boolean {
  return ASSESSMENT_FIELDS[name].appliesTo?.(fields) ?? true;
}

export function listInapplicableFields(fields: ApplicabilityFields): AssessmentFieldName[] {
  return CONDITIONAL_FIELD_NAMES.filter(name => !isFieldApplicable(name, fields));
}

/** False for `null`, "unknown", an empty selection and an unset flag. 0 and "No" are answers. */
export function isAnswer(
  name: AssessmentFieldName,
  value: FieldValue,
): value is NonNullable<FieldValue> {
  return Array.isArray(value) ? value.length > 0 : value !== EMPTY_FIELDS[name];
}

/**
 * Returns the fields as they are stored: without other properties, without the values of fields
 * that do not apply, with each extension in its own field, and with a blank loss computed.
 */
export function normalizeFields(fields: Partial<AssessmentFields>): AssessmentFields {
  const values: Record<AssessmentFieldName, FieldValue> = { ...EMPTY_FIELDS };
  for (const name of ASSESSMENT_FIELD_NAMES) {
    const value = fields[name];
    if (value !== null && value !== undefined) values[name] = value;
  }
  const normalizedFields = values as AssessmentFields;
  for (const name of listInapplicableFields(normalizedFields)) values[name] = EMPTY_FIELDS[name];
  for (const name of PHONE_FIELD_NAMES) {
    const [digits = null, extension] = normalizedFields[name]?.split(EXTENSION_SEPARATOR) ?? [];
    if (!extension) continue;
    normalizedFields[name] = digits;
    normalizedFields[`${name}Extension`] = extension;
  }
  return Object.assign(normalizedFields, resolveLoss(normalizedFields));
}

/** Equal for two inputs exactly when their stored fields are equal. */
export function serializeFields(fields: Partial<AssessmentFields>): string {
  return JSON.stringify(normalizeFields(fields));
}
