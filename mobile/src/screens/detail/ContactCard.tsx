import {
  describeOccupancy,
  formatPhoneNumber,
  getMailtoUrl,
  getTelephoneUrl,
  NOT_RECORDED_LABEL,
  type AssessmentFields,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconButton,
  Row,
  SectionTitle,
  useToast,
} from '../../components/ui';
import { useServices } from '../../hooks/useRuntime';

export function ContactCard({ contact }: { contact: AssessmentFields }): ReactNode {
  const { contactName, contactPhone, contactEmail, ownerOccupied } = contact;
  const { sharing } = useServices();
  const showToast = useToast();
  const lines = [contactPhone && formatPhoneNumber(contactPhone), contactEmail].filter(Boolean);

  function openUrl(url: string, failureMessage: string): void {
    sharing.openUrl(url).catch(() => showToast(failureMessage, 'error'));
  }

  return (
    <Card role="group" aria-label="Contact">
      <Row isWrapping>
        <Column gap="xs" style={styles.details}>
          <SectionTitle>
            {['Contact', describeOccupancy(ownerOccupied)].filter(Boolean).join(' · ')}
          </SectionTitle>
          {contactName !== null && (
            <AppText variant="largeStrong" selectable>
              {contactName}
            </AppText>
          )}
          {lines.map(line => (
            <AppText key={line} variant="large" selectable>
              {line}
            </AppText>
          ))}
          {contactName === null && lines.length === 0 && (
            <AppText color="mutedText">{NOT_RECORDED_LABEL}</AppText>
          )}
        </Column>
        <Row>
          {contactPhone !== null && (
            <IconButton
              icon="call"
              label="Call"
              variant="outlined"
              onPress={() =>
                openUrl(getTelephoneUrl(contactPhone), 'This device can’t make calls.')
              }
            />
          )}
          {contactEmail !== null && (
            <IconButton
              icon="mail"
              label="Send e-mail"
              variant="outlined"
              onPress={() => openUrl(getMailtoUrl(contactEmail), 'This device has no e-mail app.')}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 1, flexShrink: 1 } });
