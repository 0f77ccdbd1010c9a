import {
  describeDraft,
  describeGroupDecider,
  formatPropertyCount,
  isDraftDecided,
  type GroupDraft,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, type ButtonProps } from '../../components/ui';
import { getErrorMessage, isVersionConflict } from '../../store/appError';
import { useIsOnline } from '../../store/hooks';
import type { DecisionEditor } from './useGroupDecision';

type DecisionProps = DecisionEditor & { draft: GroupDraft };

/** Why the last request failed, else who changed the group, else what saving will do. */
function DecisionStatus({ draft, newerGroup, error }: DecisionProps): ReactNode {
  if (isVersionConflict(error)) {
    return (
      <Notice tone="error" title="Someone else acted first" message={getErrorMessage(error)} />
    );
  }
  if (newerGroup) {
    const isNewDecision = newerGroup.decision?.decidedAt !== draft.group.decision?.decidedAt;
    const decider = isNewDecision ? describeGroupDecider(newerGroup) : null;
    return (
      <Notice
        tone="warning"
        title="Changed since you opened it"
        message={decider ?? 'These visits have changed. Look at them again before you decide.'}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="error"
        title="Your decision is not confirmed"
        message={getErrorMessage(error)}
      />
    );
  }
  return (
    <AppText variant="captionStrong" aria-live="polite" isCentered numberOfLines={3}>
      {describeDraft(draft)}
    </AppText>
  );
}

function getMainAction({ draft, newerGroup, ...decision }: DecisionProps): ButtonProps {
  if (newerGroup) {
    const onPress = (): void => decision.resetDraft(newerGroup);
    return { label: 'Show the latest', icon: 'refresh', onPress };
  }
  if (isDraftDecided(draft)) {
    const onPress = (): void => void decision.undoDecision(draft);
    return { label: 'Undo decision', icon: 'arrow-undo-outline', variant: 'secondary', onPress };
  }
  return {
    label: `Save as ${formatPropertyCount(draft.partition.length)}`,
    icon: 'checkmark',
    onPress: () => void decision.saveDraft(draft),
  };
}

export function DecisionActions(decision: DecisionProps): ReactNode {
  const isOnline = useIsOnline();
  const action = getMainAction(decision);
  return (
    <>
      <DecisionStatus {...decision} />
      <Button {...action} isDisabled={!isOnline} isLoading={decision.isSending} />
    </>
  );
}
