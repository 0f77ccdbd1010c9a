import { createOptions, ENVIRONMENTAL_ISSUE_LABELS, UTILITY_LABELS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { CheckboxGroupField } from '../fields/ChoiceFields';
import { FieldRow } from '../fields/FieldLayout';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';
import { DesignationWarningNotice, LossWarningNotice } from './FormWarnings';
import { LossField } from './LossEstimate';

const UTILITY_OPTIONS = createOptions(UTILITY_LABELS);
const ISSUE_OPTIONS = createOptions(ENVIRONMENTAL_ISSUE_LABELS);

export function DamageSection(): ReactNode {
  const { openSectionId } = useAssessmentForm();
  return (
    <>
      <FormSection id="damage">
        <FieldRow>
          <FormTextField
            name="damagePercent"
            isInRow
            inputMode="numeric"
            suffix="%"
            hint="Of the structure"
          />
          <FormTextField
            name="waterDepthInches"
            isInRow
            inputMode="numeric"
            suffix="in"
            hint="In the living space"
          />
        </FieldRow>
        <FormTextField
          name="basementWaterDepthInches"
          inputMode="numeric"
          suffix="in"
          hint="A flooded furnace or water heater is at least Minor. A basement with a bedroom in use is living space, so enter its depth above too."
        />
        <DesignationWarningNotice />
        <LossField />
        <LossWarningNotice />
        <CheckboxGroupField name="utilities" options={UTILITY_OPTIONS} />
        <CheckboxGroupField name="environmentalIssues" options={ISSUE_OPTIONS} />
        <FormTextField name="environmentalNote" multiline placeholder="What is it, and where?" />
        <FormTextField name="damageDescription" multiline placeholder="Describe the damage" />
      </FormSection>
      {openSectionId !== 'damage' && openSectionId !== 'structure' && <DesignationWarningNotice />}
    </>
  );
}
