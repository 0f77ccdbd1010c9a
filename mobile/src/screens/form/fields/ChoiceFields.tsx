import {
  createOptions,
  INSURANCE_ANSWER_LABELS,
  toggleItem,
  type AssessmentFormValues,
  type InsuranceAnswer,
  type Option,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import {
  CheckboxRow,
  Chip,
  Field,
  Row,
  SegmentedControl,
  type FieldProps,
} from '../../../components/ui';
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

interface ChipFieldProps<Name extends FieldNameOf<string | null>> extends Pick<
  FieldProps,
  'shortLabel'
> {
  name: Name;
  options: readonly Option<AssessmentFormValues[Name]>[];
  /** Lays the chips out in two columns. */
  isGrid?: boolean;
  /** Replaces the default, which stores the option, or clears the field for the selected one. */
  onChoose?: (value: AssessmentFormValues[Name]) => void;
}

export function ChipField<Name extends FieldNameOf<string | null>>({
  name,
  options,
  shortLabel,
  isGrid,
  onChoose,
}: ChipFieldProps<Name>): ReactNode {
  return (
    <FormField name={name}>
      {({ value, ...fieldProps }, handlers) => {
        const toggleOption = (option: AssessmentFormValues[Name]): void =>
          handlers.onChoose((option === value ? null : option) as AssessmentFormValues[Name]);
        const chips = options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isOutlined
            isSelected={option.value === value}
            onPress={() => (onChoose ?? toggleOption)(option.value)}
          />
        ));
        return (
          <Field {...fieldProps} shortLabel={shortLabel} role="radiogroup">
            {isGrid ? <ChoiceGrid>{chips}</ChoiceGrid> : <Row isWrapping>{chips}</Row>}
          </Field>
        );
      }}
    </FormField>
  );
}

export function BooleanField({
  name,
}: {
  name: 'primaryResidence' | 'ownerOccupied' | 'occupantsDisplaced';
}): ReactNode {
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
        const toggleOption = (option: string): void =>
          onChoose(toggleItem(selection, option) as AssessmentFormValues[Name]);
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
