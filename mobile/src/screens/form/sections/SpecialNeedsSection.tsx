import { createOptions, SPECIAL_NEEDS_CATEGORY_LABELS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../../components/ui';
import { CheckboxGroupField } from '../fields/ChoiceFields';
import { FormField } from '../fields/FormField';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';
import { FormSection, PrivacyNote } from '../FormSection';

const CATEGORY_OPTIONS = createOptions(SPECIAL_NEEDS_CATEGORY_LABELS);

export function SpecialNeedsSection(): ReactNode {
  const { specialNeeds, specialNeedsCategories } = useAssessmentForm().fields;
  return (
    <FormSection
      id="specialNeeds"
      isIncomplete={specialNeeds && specialNeedsCategories.length === 0}
    >
      <FormField name="specialNeeds">
        {({ label, value }, { onChoose }) => (
          <SwitchRow
            label={label}
            description="Adds this address to the follow-up list."
            value={value}
            onChange={onChoose}
          />
        )}
      </FormField>
      <CheckboxGroupField name="specialNeedsCategories" options={CATEGORY_OPTIONS} isRequired />
      <FormTextField name="specialNeedsNote" multiline placeholder="What help is needed?" />
      <PrivacyNote />
    </FormSection>
  );
}
