import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../hooks/useRuntime';
import { useDuplicateMatchesQuery } from '../../../store/addressEndpoints';
import { DURATIONS_MS } from '../../../theme';
import { selectData, useAssessmentForm } from '../FormContext';
import { useLiveFields } from '../useLiveFields';
import { describeMatch } from './describeMatch';
import { getDuplicateCheckInput } from './duplicateCheckInput';

/** Warns as soon as the address is known, before the assessor has filled in the rest. */
export function LikelyDuplicateNotice(): ReactNode {
  const { assessmentId } = useAssessmentForm();
  const navigation = useNavigation();
  const { clock } = useServices();
  const fields = useLiveFields(['street', 'unit']);
  const street = useDebouncedValue(fields.street, DURATIONS_MS.typingPause);
  const unit = useDebouncedValue(fields.unit, DURATIONS_MS.typingPause);
  const { data: matches } = useDuplicateMatchesQuery(
    getDuplicateCheckInput(assessmentId, { ...fields, street, unit }),
    { skip: street === null, selectFromResult: selectData },
  );
  const match = matches?.find(({ level }) => level === 'likely');
  if (!match || street === null) return null;
  const hint = match.reason === 'same_address' ? ' If this is another unit, fill in Unit.' : '';
  return (
    <Notice
      tone="warning"
      icon="copy"
      title="Already assessed"
      message={describeMatch(match, clock.getTimeMs()) + hint}
      action={{
        label: 'View that record',
        icon: 'open-outline',
        onPress: () => navigation.navigate('AssessmentDetail', { assessmentId: match.record.id }),
      }}
    />
  );
}
