import { formatAddress, formatCount, type Option } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, ListRow, Notice, Select } from '../../components/ui';
import { SPACING, useAppTheme } from '../../theme';
import type { LostReference, UnsentItem } from '../../types/sync';

const REFERENCE_TEXTS = {
  incidentId: { noun: 'incident', label: 'Incident', icon: 'thunderstorm-outline' },
  municipalityId: { noun: 'municipality', label: 'Municipality', icon: 'business-outline' },
} as const;

export function getLostName({ name, fieldName }: LostReference): string {
  return name ?? `Unknown ${REFERENCE_TEXTS[fieldName].noun}`;
}

interface LostReferenceCardProps {
  reference: LostReference;
  records: readonly UnsentItem[];
  options: readonly Option<string>[];
  replacementId: string | null;
  error?: string;
  onChange: (replacementId: string) => void;
}

export function LostReferenceCard({
  reference,
  records,
  options,
  replacementId,
  error,
  onChange,
}: LostReferenceCardProps): ReactNode {
  const navigation = useNavigation();
  const { tones } = useAppTheme();
  const [isListOpen, setIsListOpen] = useState(false);
  const { noun, label, icon } = REFERENCE_TEXTS[reference.fieldName];
  const name = getLostName(reference);
  const countsByNoun = {
    assessment: reference.submissionCount,
    draft: reference.draftCount,
    'address mark': reference.outcomeCount,
    'added photo': reference.attachmentCount,
  };
  return (
    <Card role="group" aria-label={name} stripeColor={tones.warning.solid} style={styles.card}>
      <ListRow
        icon={icon}
        tone="warning"
        title={name}
        description={`${label} no longer on the server`}
      >
        {Object.entries(countsByNoun).map(
          ([itemNoun, count]) =>
            count > 0 && <Badge key={itemNoun} label={formatCount(count, itemNoun)} />,
        )}
      </ListRow>
      {options.length > 0 ? (
        <Select
          label={`Move to ${noun}`}
          options={options}
          value={replacementId}
          error={error}
          hint={
            replacementId ? undefined : 'Not in the list? Ask your administrator to add it again.'
          }
          onChange={onChange}
        />
      ) : (
        <Notice
          message={`There is no ${noun} to move it to yet. Ask your administrator to add it again.`}
        />
      )}
      {records.length > 0 && (
        <Button
          label={`${isListOpen ? 'Hide' : 'Show'} ${formatCount(records.length, 'address', 'addresses')}`}
          variant="text"
          isCompact
          onPress={() => setIsListOpen(!isListOpen)}
        />
      )}
      {isListOpen &&
        records.map(record => (
          <Card
            key={record.id}
            onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: record.id })}
          >
            <ListRow title={formatAddress(record)} hasChevron />
          </Card>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
