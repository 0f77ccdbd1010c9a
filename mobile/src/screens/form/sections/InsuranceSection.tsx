import type { ReactNode } from 'react';
import { InsuranceField } from '../fields/ChoiceFields';
import { FormTextField } from '../fields/FormTextField';
import { FormSection } from '../FormSection';

export function InsuranceSection(): ReactNode {
  return (
    <FormSection id="insurance">
      <InsuranceField name="insured" />
      <InsuranceField name="floodInsured" />
      <FormTextField name="carrier" autoCapitalize="words" placeholder="Company" />
      <FormTextField name="policyNumber" autoCapitalize="characters" />
    </FormSection>
  );
}
