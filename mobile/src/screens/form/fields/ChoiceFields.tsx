import {
  createOptions,
  INSURANCE_ANSWER_LABELS,
  type AssessmentFormValues,
  type InsuranceAnswer,
  type Option,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { CheckboxRow, Field, SegmentedControl } from '../../../components/ui';
import { ChoiceGrid } from './FieldLayout';
import { FormField, type FieldNameOf } from './FormField';

const BOOLEAN_OPTIONS: Option<boolean | null>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Unknown' },
];
const INSURANCE_OPTIONS = createOptions(INSURANCE_ANSWER_LABELS);

interface CheckboxGroupFieldProps<Name extends FieldNameOf<string[]>> {
  name: Name;
  options: readonly Option<AssessmentFormValues[Name][number]>[];
  isRequired?: boolean;
}

export function BooleanField({ name }: { name: 'primaryResidence' | 'ownerOccupied' }): ReactNode {
  return (
    <FormField name={name}>
      {(props, { onChoose }) => (
        <SegmentedControl {...props} options={BOOLEAN_OPTIONS} onChange={onChoose} />
      )}
    </FormField>
  );
}

export function InsuranceField({ name }: { name: FieldNameOf<InsuranceAnswer> }): ReactNode {
  return (
    <FormField name={name}>
      {(props, { onChoose }) => (
        <SegmentedControl {...props} options={INSURANCE_OPTIONS} onChange={onChoose} />
      )}
    </FormField>
  );
}

export function CheckboxGroupField<Name extends FieldNameOf<string[]>>({
  name,
  options,
  isRequired,
}: CheckboxGroupFieldProps<Name>): ReactNode {
  return (
    <FormField name={name}>
      {({ value, ...fieldProps }, { onChoose }) => {
        const selection: string[] = value;
        const toggleOption = (option: string): void => {
          const nextSelection = selection.includes(option)
            ? selection.filter(other => other !== option)
            : [...selection, option];
          onChoose(nextSelection as AssessmentFormValues[Name]);
        };
        return (
          <Field {...fieldProps} role="group" isRequired={isRequired}>
            <ChoiceGrid>
              {options.map(option => (
                <CheckboxRow
                  key={option.value}
                  label={option.label}
                  isChecked={selection.includes(option.value)}
                  onPress={() => toggleOption(option.value)}
                />
              ))}
            </ChoiceGrid>
          </Field>
        );
      }}
    </FormField>
  );
}
