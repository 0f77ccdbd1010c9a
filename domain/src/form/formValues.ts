import { z } from 'zod';
import {
  ASSESSMENT_FIELD_NAMES,
  assessmentFieldsSchema,
  checkSubmissionRules,
  EMPTY_FIELDS,
  WHEN_VALUE_IS_OBJECT,
  type AssessmentFieldName,
  type AssessmentFields,
} from '../assessments/assessmentFields';
import type { NumericKind } from '../assessments/fieldDefinition';
import {
  ASSESSMENT_FIELDS,
  listFieldNames,
  listFieldsOfKind,
  type FieldNameWith,
} from '../assessments/fieldTable';
import { listInapplicableFields, normalizeFields } from '../assessments/normalizeFields';
import { pickProperties } from '../groupItems';
import { formatMoney, formatPhoneNumber } from '../presentation/format';
import {
  countInputSchema,
  depthInputSchema,
  moneyInputSchema,
  percentInputSchema,
} from './inputSchemas';

type NumericInputName = FieldNameWith<{ kind: NumericKind }>;

/** The state of the form. Text is as typed, and a computed loss is blank. */
export type AssessmentFormValues = Omit<AssessmentFields, NumericInputName> &
  Record<NumericInputName, string>;

/** The typed text of each field that failed validation. */
export type InvalidInputs = Partial<Record<AssessmentFieldName, string>>;

export interface DraftContent {
  fields: AssessmentFields;
  invalidInputs: InvalidInputs;
}

const PHONE_NAMES = listFieldsOfKind('phone');

export function isBlankInput(value: AssessmentFormValues[AssessmentFieldName]): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** "200,000" or "200,000.50", for an input that shows the dollar sign as a prefix. */
export function formatMoneyInput(cents: number | null): string {
  return cents === null ? '' : formatMoney(cents).replace('$', '');
}

function formatNumberInput(value: number | null): string {
  return String(value ?? '');
}

interface NumericInput {
  schema: z.ZodType<number | null, string>;
  formatInput(value: number | null): string;
}

const INPUT_BY_KIND: Record<NumericKind, NumericInput> = {
  count: { schema: countInputSchema, formatInput: formatNumberInput },
  percent: { schema: percentInputSchema, formatInput: formatNumberInput },
  inches: { schema: depthInputSchema, formatInput: formatNumberInput },
  money: { schema: moneyInputSchema, formatInput: formatMoneyInput },
};

const NUMERIC_INPUTS = listFieldNames<NumericInputName>(({ kind }) => kind in INPUT_BY_KIND).map(
  name => ({ name, ...INPUT_BY_KIND[ASSESSMENT_FIELDS[name].kind as NumericKind] }),
);

/** The record's schema, with each numeric field reading its value from typed text. */
const typedFieldsSchema = assessmentFieldsSchema.extend(
  Object.fromEntries<NumericInput['schema']>(
    NUMERIC_INPUTS.map(({ name, schema }) => [
      name,
      schema.pipe(assessmentFieldsSchema.shape[name].unwrap()),
    ]),
  ) as Record<NumericInputName, NumericInput['schema']>,
);

export function toFormValues({ fields, invalidInputs }: DraftContent): AssessmentFormValues {
  const values: Record<AssessmentFieldName, unknown> = normalizeFields(fields);
  for (const { name, formatInput } of NUMERIC_INPUTS) values[name] = formatInput(fields[name]);
  for (const name of PHONE_NAMES) values[name] &&= formatPhoneNumber(values[name] as string);
  if (fields.lossSource === 'computed') values.estimatedLoss = '';
  return { ...values, lossSource: null, ...invalidInputs } as AssessmentFormValues;
}

const EMPTY_VALUES = toFormValues({ fields: EMPTY_FIELDS, invalidInputs: {} });

/** A hidden field keeps its value in the open form, and is never validated or stored. */
function clearHiddenValues(values: AssessmentFormValues): AssessmentFormValues {
  return { ...values, ...pickProperties(EMPTY_VALUES, listInapplicableFields(values)) };
}

function checkExtensions(fields: AssessmentFields, context: z.RefinementCtx): void {
  for (const name of PHONE_NAMES) {
    if (fields[name] !== null || !fields[`${name}Extension`]) continue;
    const message = 'Enter the phone number of this extension.';
    context.addIssue({ code: 'custom', path: [name], message });
  }
}

/** Validates the form at submit and converts it to the record's fields. */
export const assessmentFormSchema = z.preprocess(
  clearHiddenValues,
  // As in `assessmentWriteSchema`, `z.lazy` lets the server compile the properties' parser.
  z
    .lazy(() => typedFieldsSchema)
    .superRefine(checkSubmissionRules, WHEN_VALUE_IS_OBJECT)
    .superRefine(checkExtensions, WHEN_VALUE_IS_OBJECT)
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
