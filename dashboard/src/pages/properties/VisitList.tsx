import {
  choosePrimary,
  createPropertyDraft,
  describeGroupDecider,
  describeVisit,
  moveVisit,
  numberVisits,
  toDecisionRequest,
  type GroupDraft,
  type PropertyGroup,
} from '@aftermark/domain';
import { Badge, Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useNavigate, useParams } from 'react-router';
import { VisitStatusBadges } from '../../components/assessment/StatusBadges';
import { VisitCard } from '../../components/assessment/VisitCard';
import { Caption } from '../../components/Caption';
import { CompareVisitsButton } from '../../components/duplicates/GroupDialog';
import { UndoDecisionButton } from '../../components/duplicates/UndoDecisionButton';
import { useDecisionMutation } from '../../components/duplicates/useDecisionMutation';
import { ignoreRepeatClicks } from '../../components/ignoreRepeatClicks';
import { PositionMap } from '../../components/map/PositionMap';
import { Panel } from '../../components/Panel';
import { usePageUrl } from '../../hooks/usePageUrl';

/** A full-size target that takes the space of a line of text. */
const TEXT_BUTTON_PROPS = {
  variant: 'subtle',
  fz: 'sm',
  px: 'xs',
  my: -10,
  className: 'screen-only',
} as const;

export function VisitList({
  group,
  isStale,
}: {
  group: PropertyGroup;
  isStale: boolean;
}): ReactNode {
  const getPageUrl = usePageUrl();
  const navigate = useNavigate();
  const urlVisitId = useParams().id!;
  const { mutate, isPending } = useDecisionMutation(({ id, visits }) => {
    // The page stays on this property when the visit in its URL has been separated.
    if (!visits.some(visit => visit.id === urlVisitId))
      void navigate(getPageUrl(`/properties/${id}`), { replace: true });
  });
  const draft = createPropertyDraft(group);
  const hasSeveralVisits = draft.visits.length > 1;

  const renderDecision = (label: string, decidedDraft: GroupDraft): ReactNode => (
    <Button
      {...TEXT_BUTTON_PROPS}
      disabled={isPending || isStale}
      onClick={ignoreRepeatClicks(() => mutate(toDecisionRequest(decidedDraft)))}
    >
      {label}
    </Button>
  );

  const cards = numberVisits(group.visits).map(visit => {
    const isPrimary = visit.id === group.id;
    return (
      <VisitCard key={visit.id} visit={visit} isPrimary={hasSeveralVisits && isPrimary}>
        <Caption>{describeVisit(visit, group.visits[0]!)}</Caption>
        <Group gap="xs" mt="xxs">
          {hasSeveralVisits && isPrimary && <Badge variant="filled">Primary</Badge>}
          <VisitStatusBadges assessment={visit} />
          <Group gap={0} ml="auto" mr={-8} wrap="nowrap">
            {!isPrimary && draft.visits.some(({ id }) => id === visit.id) && (
              <>
                {renderDecision('Make primary', choosePrimary(draft, visit.id))}
                {renderDecision('Separate', moveVisit(draft, visit.id, null))}
              </>
            )}
            <Button
              {...TEXT_BUTTON_PROPS}
              component={Link}
              to={getPageUrl(`/properties/visits/${visit.id}`)}
            >
              Open
            </Button>
          </Group>
        </Group>
      </VisitCard>
    );
  });

  return (
    <Panel
      title="Visits"
      actions={
        hasSeveralVisits && (
          <CompareVisitsButton {...TEXT_BUTTON_PROPS} mr={-8} visitId={urlVisitId} />
        )
      }
    >
      <Stack gap="xs">
        {cards.reverse()}
        {group.decision && (
          <Group justify="space-between" gap="xs" wrap="nowrap" py="xxs">
            <Caption>{describeGroupDecider(group)}</Caption>
            <UndoDecisionButton {...TEXT_BUTTON_PROPS} flex="none" group={group} disabled={isStale}>
              Undo
            </UndoDecisionButton>
          </Group>
        )}
        <div className="screen-only">
          <PositionMap records={[group]} />
        </div>
      </Stack>
    </Panel>
  );
}
