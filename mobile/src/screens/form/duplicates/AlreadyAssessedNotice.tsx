import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice, type ButtonProps } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';
import { useEditorContext } from '../FormContext';
import { describeConfirmedVisit, describeMatch } from './matchText';
import { useDuplicateWarning } from './useDuplicateWarning';

/** Warns as soon as the address is known, before the assessor has filled in the rest. */
export function AlreadyAssessedNotice(): ReactNode {
  const { changeValues } = useEditorContext();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { confirmedVisit, blockingMatches } = useDuplicateWarning();
  const createLink = (assessmentId: string): ButtonProps => ({
    label: 'View that record',
    icon: 'open-outline',
    onPress: () => navigation.navigate('AssessmentDetail', { assessmentId }),
  });

  if (confirmedVisit) {
    return (
      <Notice
        tone="accent"
        icon="layers"
        title="Same property"
        message={describeConfirmedVisit(confirmedVisit, clock.getTimeMs())}
        action={createLink(confirmedVisit.id)}
        secondaryAction={{
          label: 'Not the same property',
          onPress: () => changeValues({ confirmedSameId: null }),
        }}
      />
    );
  }
  const match = blockingMatches.find(({ level }) => level === 'likely');
  if (!match) return null;
  const hint = match.reason === 'same_address' ? ' If this is another unit, fill in Unit.' : '';
  return (
    <Notice
      tone="warning"
      icon="copy"
      title="Already assessed"
      message={describeMatch(match, clock.getTimeMs()) + hint}
      action={createLink(match.record.id)}
    />
  );
}
