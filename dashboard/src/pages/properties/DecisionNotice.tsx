import {
  createPropertyDraft,
  describeDisagreement,
  describeFinding,
  toDecisionRequest,
  type PropertyGroup,
} from '@aftermark/domain';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline, IoGitCompareOutline } from 'react-icons/io5';
import { useDecisionMutation } from '../../components/duplicates/useDecisionMutation';
import { ignoreRepeatClicks } from '../../components/ignoreRepeatClicks';
import { Notice } from '../../components/Notice';

/** Offers to confirm an undecided property as the totals have it now. */
export function DecisionNotice({
  group,
  isStale,
}: {
  group: PropertyGroup;
  isStale: boolean;
}): ReactNode {
  const { mutate, isPending } = useDecisionMutation();
  const draft = createPropertyDraft(group);
  const primary = draft.visits.find(({ id }) => id === group.id)!;
  const disagreement = describeDisagreement(draft.visits, primary);
  const primaryLabel =
    primary === draft.visits.at(-1) ? 'The latest visit' : `Visit ${primary.visitNumber}`;
  const action = (
    <Button
      className="screen-only"
      loading={isPending}
      disabled={isStale}
      onClick={ignoreRepeatClicks(() => mutate(toDecisionRequest(draft)))}
    >
      Confirm {disagreement ? describeFinding(primary) : 'one property'}
    </Button>
  );

  return disagreement ? (
    <Notice
      tone="warning"
      icon={IoGitCompareOutline}
      title="The visits disagree on the designation."
      action={action}
    >
      {disagreement} {primaryLabel} counts until you decide.
    </Notice>
  ) : (
    <Notice
      tone="info"
      icon={IoCopyOutline}
      title="These visits are likely one property."
      action={action}
    >
      They agree on the designation and count once.
    </Notice>
  );
}
