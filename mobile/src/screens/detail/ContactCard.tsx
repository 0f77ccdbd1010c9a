import {
  ASSESSMENT_FIELDS,
  CONTACT_ROLE_LABELS,
  describeOccupancy,
  FORM_SECTIONS,
  formatFieldValue,
  formatPhoneNumber,
  getMailtoUrl,
  getTelephoneUrl,
  joinDetails,
  listContacts,
  NOT_RECORDED_LABEL,
  type AssessmentFields,
  type Contact,
} from '@aftermark/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  useToast,
  ValueRow,
} from '../../components/ui';
import { useServices } from '../../hooks/useRuntime';

/** The section's fields that neither the title nor a contact shows. */
const OTHER_FIELD_NAMES = FORM_SECTIONS.contact.fieldNames.filter(
  name => name !== 'ownerOccupied' && ASSESSMENT_FIELDS[name].merge !== 'contact',
);

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const { contactName, contactRole, contactPhone, contactPhoneExtension, contactEmail } = contact;
  const { sharing } = useServices();
  const showToast = useToast();
  const phoneText = contactPhone && formatPhoneNumber(contactPhone, contactPhoneExtension);

  function openUrl(url: string, failureMessage: string): void {
    sharing.openUrl(url).catch(() => showToast(failureMessage, 'error'));
  }

  return (
    <Row isWrapping>
      <Column gap="xs" style={styles.details}>
        {contactRole !== null && <Caption>{CONTACT_ROLE_LABELS[contactRole]}</Caption>}
        {contactName !== null && (
          <AppText variant="largeStrong" selectable>
            {contactName}
          </AppText>
        )}
        {[phoneText, contactEmail].filter(Boolean).map(line => (
          <AppText key={line} variant="large" selectable>
            {line}
          </AppText>
        ))}
      </Column>
      <Row>
        {contactPhone !== null && (
          <IconButton
            icon="call"
            label={`Call ${contactName ?? phoneText}`}
            variant="outlined"
            onPress={() =>
              openUrl(
                getTelephoneUrl(contactPhone, contactPhoneExtension),
                'This device can’t make calls.',
              )
            }
          />
        )}
        {contactEmail !== null && (
          <IconButton
            icon="mail"
            label={`Send e-mail to ${contactName ?? contactEmail}`}
            variant="outlined"
            onPress={() => openUrl(getMailtoUrl(contactEmail), 'This device has no e-mail app.')}
          />
        )}
      </Row>
    </Row>
  );
}

export function ContactCard({ contact: fields }: { contact: AssessmentFields }): ReactNode {
  const contacts = listContacts(fields);
  const title = joinDetails(['Contact', describeOccupancy(fields.ownerOccupied)]);
  return (
    <Card title={title} role="group" aria-label="Contact">
      {contacts.map((contact, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ContactRow contact={contact} />
        </Fragment>
      ))}
      {contacts.length === 0 && <AppText color="mutedText">{NOT_RECORDED_LABEL}</AppText>}
      {OTHER_FIELD_NAMES.map(name => {
        const value = formatFieldValue(name, { municipalityName: null, ...fields });
        return value && <ValueRow key={name} label={ASSESSMENT_FIELDS[name].label} value={value} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 1, flexShrink: 1 } });
