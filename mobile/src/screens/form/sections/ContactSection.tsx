import {
  CONTACT_ROLE_LABELS,
  CONTACT_SLOTS,
  createKeyedRecord,
  createOptions,
  formatPhoneInput,
  isBlankInput,
  type ContactSlot,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Divider, IconButton, Row } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { BooleanField, ChipField } from '../fields/ChoiceFields';
import { FieldRow } from '../fields/FieldLayout';
import { FormTextField } from '../fields/FormTextField';
import { useEditorContext } from '../FormContext';
import { FormSection, PrivacyNote } from '../FormSection';

const ROLE_OPTIONS = createOptions(CONTACT_ROLE_LABELS);
const SECOND_CONTACT_NAMES = Object.values(CONTACT_SLOTS[1] as ContactSlot);

function ContactFields({ prefix }: { prefix: 'contact' | 'secondContact' }): ReactNode {
  const { getState, changeValues } = useEditorContext();
  const phoneName = `${prefix}Phone` as const;
  const extensionName = `${prefix}PhoneExtension` as const;

  // Rewriting the text of a focused input would move its caret.
  function formatPhoneField(): void {
    const text = getState().values[phoneName] ?? '';
    const { numberText, extension } = formatPhoneInput(text);
    if (numberText === text) return;
    changeValues({ [phoneName]: numberText, ...(extension && { [extensionName]: extension }) });
  }

  return (
    <>
      <FormTextField
        name={`${prefix}Name`}
        shortLabel={prefix === 'contact' ? undefined : 'Name'}
        autoCapitalize="words"
      />
      <ChipField name={`${prefix}Role`} shortLabel="Role" options={ROLE_OPTIONS} />
      <FieldRow>
        <FormTextField
          name={phoneName}
          shortLabel="Phone"
          isInRow
          widthRatio={1.6}
          inputMode="tel"
          placeholder="10 digits"
          onBlur={formatPhoneField}
        />
        <FormTextField
          name={extensionName}
          shortLabel="Extension"
          isInRow
          widthRatio={0.8}
          inputMode="numeric"
        />
      </FieldRow>
      <FormTextField
        name={`${prefix}Email`}
        shortLabel="E-mail"
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}

function SecondContact(): ReactNode {
  const { state, changeValues } = useEditorContext();
  const hasValues = SECOND_CONTACT_NAMES.some(name => !isBlankInput(state.values[name]));
  const [isOpen, setIsOpen] = useState(hasValues);

  function removeContact(): void {
    changeValues(createKeyedRecord(SECOND_CONTACT_NAMES, () => null));
    setIsOpen(false);
  }

  if (!isOpen && !hasValues) {
    return (
      <Button
        label="Add a second contact"
        icon="person-add-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      <Divider />
      <Row style={styles.heading}>
        <AppText variant="largeStrong">Second contact</AppText>
        <IconButton
          icon="trash-outline"
          label="Remove the second contact"
          color="error"
          onPress={removeContact}
        />
      </Row>
      <ContactFields prefix="secondContact" />
    </>
  );
}

export function ContactSection(): ReactNode {
  return (
    <FormSection id="contact">
      <ContactFields prefix="contact" />
      <SecondContact />
      <Divider />
      <BooleanField name="ownerOccupied" />
      <BooleanField name="occupantsDisplaced" />
      <FormTextField name="temporaryLocation" hint="Shelter, hotel or a relative’s address" />
      <PrivacyNote />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
