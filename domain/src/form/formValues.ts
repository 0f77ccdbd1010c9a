import { z } from 'zod';
import {
  ASSESSMENT_FIELD_NAMES,
  assessmentFieldsSchema,
  checkSubmissionRules,
  createEmptyFields,
  WHEN_VALUE_IS_OBJECT,
  type AssessmentFieldName,
  type AssessmentFields,
} from '../assessments/assessmentFields';
import { isFieldApplicable } from '../assessments/fieldApplicability';
import { normalizeFields } from '../assessments/normalizeFields';
import { formatMoney, formatPhoneNumber } from '../presentation/format';
import {
  countInputSchema,
  depthInputSchema,
  moneyInputSchema,
  percentInputSchema,
} from './inputSchemas';

const { shape } = assessmentFieldsSchema;

/** The record's schema, with each numeric field reading its value from typed text. */
const typedFieldsSchema = assessmentFieldsSchema.extend({
  dwellingUnitCount: countInputSchema.pipe(shape.dwellingUnitCount.unwrap()),
  damagePercent: percentInputSchema.pipe(shape.damagePercent.unwrap()),
  waterDepthInches: depthInputSchema.pipe(shape.waterDepthInches.unwrap()),
  estimatedLoss: moneyInputSchema.pipe(shape.estimatedLoss.unwrap()),
  structureValue: moneyInputSchema.pipe(shape.structureValue.unwrap()),
  contentsValue: moneyInputSchema.pipe(shape.contentsValue.unwrap()),
});

type NumericInputName =
  | 'dwellingUnitCount'
  | 'damagePercent'
  | 'waterDepthInches'
  | 'estimatedLoss'
  | 'structureValue'
  | 'contentsValue';

/** The state of the form. Text is as typed, and a computed loss is blank. */
export type AssessmentFormValues = Omit<AssessmentFields, NumericInputName> &
  Record<NumericInputName, string>;

/** The typed text of each field that failed validation. */
export type InvalidInputs = Partial<Record<AssessmentFieldName, string>>;

export interface DraftContent {
  fields: AssessmentFields;
  invalidInputs: InvalidInputs;
}

/** "200,000" or "200,000.50", for an input that shows the dollar sign as a prefix. */
export function formatMoneyInput(cents: number | null): string {
  return cents === null ? '' : formatMoney(cents).replace('$', '');
}

export function toFormValues({ fields, invalidInputs }: DraftContent): AssessmentFormValues {
  const values: AssessmentFormValues = {
    ...normalizeFields(fields),
    dwellingUnitCount: String(fields.dwellingUnitCount ?? ''),
    damagePercent: String(fields.damagePercent ?? ''),
    waterDepthInches: String(fields.waterDepthInches ?? ''),
    estimatedLoss: fields.lossSource === 'computed' ? '' : formatMoneyInput(fields.estimatedLoss),
    lossSource: null,
    structureValue: formatMoneyInput(fields.structureValue),
    contentsValue: formatMoneyInput(fields.contentsValue),
    contactPhone: fields.contactPhone && formatPhoneNumber(fields.contactPhone),
  };
  return Object.assign(values, invalidInputs);
}

/** A hidden field keeps its value in the open form, and is never validated or stored. */
function clearHiddenValues(values: AssessmentFormValues): AssessmentFormValues {
  const emptyValues = toFormValues({
    fields: createEmptyFields(values.incidentId),
    invalidInputs: {},
  });
  const hiddenNames = ASSESSMENT_FIELD_NAMES.filter(name => !isFieldApplicable(name, values));
  return { ...values, ...Object.fromEntries(hiddenNames.map(name => [name, emptyValues[name]])) };
}

/** Validates the form at submit and converts it to the record's fields. */
export const assessmentFormSchema = z.preprocess(
  clearHiddenValues,
  typedFieldsSchema
    .superRefine(checkSubmissionRules, WHEN_VALUE_IS_OBJECT)
    .transform(normalizeFields),
);

/** Never fails: invalid text goes to `invalidInputs`, and its field is `null`. */
export function toDraftContent(values: AssessmentFormValues): DraftContent {
  const visibleValues = clearHiddenValues(values);
  const fields: Record<string, unknown> = {};
  const invalidInputs: InvalidInputs = {};
  for (const name of ASSESSMENT_FIELD_NAMES) {
    const result = typedFieldsSchema.shape[name].safeParse(visibleValues[name]);
    fields[name] = result.data ?? null;
    if (!result.success) invalidInputs[name] = String(visibleValues[name]);
  }
  return { fields: normalizeFields(fields as AssessmentFields), invalidInputs };
}
