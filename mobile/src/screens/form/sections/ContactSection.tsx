import { formatPhoneInput } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { BooleanField } from '../fields/ChoiceFields';
import { FormTextField } from '../fields/FormTextField';
import { FormSection } from '../FormSection';
import { PrivacyNote } from './PrivacyNote';

export function ContactSection(): ReactNode {
  return (
    <FormSection id="contact">
      <FormTextField name="contactName" autoCapitalize="words" />
      <FormTextField
        name="contactPhone"
        inputMode="tel"
        placeholder="10 digits"
        formatText={formatPhoneInput}
      />
      <FormTextField
        name="contactEmail"
        inputMode="email"
        autoCapitalize="none"
        placeholder="name@example.com"
      />
      <BooleanField name="ownerOccupied" />
      <PrivacyNote />
    </FormSection>
  );
}
