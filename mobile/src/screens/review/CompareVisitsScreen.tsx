import {
  describeDisagreement,
  describeGroup,
  describeGroupDecider,
  describeOpenMatches,
  formatAddress,
  getDraftPrimary,
  joinAllVisits,
  separateAllVisits,
  type GroupDraft,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import {
  AppBar,
  AppText,
  Caption,
  Column,
  EmptyState,
  Notice,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';
import { DecisionActions } from './DecisionActions';
import { REVIEW_OFFLINE_MESSAGE } from './ReviewNotices';
import { useGroupDecision } from './useGroupDecision';
import { VisitCard } from './VisitCard';
import { VisitDifferences } from './VisitDifferences';

interface DraftProps {
  draft: GroupDraft;
  onChange: (draft: GroupDraft) => void;
}

/** Why the visits need a decision, or who made it. */
function GroupNotice({ draft }: Pick<DraftProps, 'draft'>): ReactNode {
  const reasons = describeOpenMatches(draft);
  const decider = describeGroupDecider(draft.group);
  if (decider && !reasons && !draft.group.needsDecision) {
    return <Notice tone="success" icon="checkmark-circle" message={decider} />;
  }
  const disagreement = describeDisagreement(draft.visits);
  const message = [disagreement, reasons].filter(Boolean).join(' ');
  if (!message) return null;
  return disagreement ? (
    <Notice tone="warning" icon="git-compare" title="The visits disagree" message={message} />
  ) : (
    <Notice tone="accent" icon="copy" message={message} />
  );
}

function GroupingControl({ draft, onChange }: DraftProps): ReactNode {
  const visitCount = draft.visits.length;
  return (
    <SegmentedControl
      label="Are these one property?"
      options={[
        { value: 1, label: 'Same property' },
        { value: visitCount, label: visitCount > 2 ? 'All separate' : 'Separate' },
      ]}
      value={draft.partition.length}
      onChange={count => onChange(count === 1 ? joinAllVisits(draft) : separateAllVisits(draft))}
    />
  );
}

/** The visits under the address of the property that the draft puts them in. */
function PropertyList({ draft, onChange }: DraftProps): ReactNode {
  const primaries = new Set(draft.visits.map(({ id }) => getDraftPrimary(draft, id)));
  return [...primaries].map(primary => {
    const visits = draft.visits.filter(({ id }) => getDraftPrimary(draft, id) === primary);
    return (
      <Column key={visits[0]!.id} gap="sm">
        <Column>
          <AppText role="heading" variant="heading">
            {formatAddress(primary)}
          </AppText>
          <Caption>
            {visits.length > 1
              ? 'The primary visit sets the designation. The others fill its blanks and add their contacts, needs and photos.'
              : 'Counts as a property of its own.'}
          </Caption>
        </Column>
        {visits.map(visit => (
          <VisitCard key={visit.id} visit={visit} draft={draft} onChange={onChange} />
        ))}
      </Column>
    );
  });
}

export function CompareVisitsScreen({
  navigation,
  route,
}: RootScreenProps<'CompareVisits'>): ReactNode {
  const decision = useGroupDecision(route.params);
  const { draft, query, editDraft } = decision;
  if (draft && draft.visits.length > 1) {
    return (
      <Screen
        header={<AppBar title="Compare visits" subtitle={describeGroup(draft)} />}
        footer={<DecisionActions {...decision} draft={draft} />}
        offlineMessage={REVIEW_OFFLINE_MESSAGE}
      >
        <GroupNotice draft={draft} />
        <GroupingControl draft={draft} onChange={editDraft} />
        <PropertyList draft={draft} onChange={editDraft} />
        <VisitDifferences visits={draft.visits} />
      </Screen>
    );
  }
  return (
    <Screen header={<AppBar title="Compare visits" />} offlineMessage={REVIEW_OFFLINE_MESSAGE}>
      <QueryFallback query={query}>
        {draft ? (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="Nothing to compare"
            message="No other visit matches this one any more."
            action={{ label: 'Back to the record', onPress: navigation.goBack }}
          />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="neutral"
            title="This needs a connection"
            message="The visits load as soon as you are back online."
          />
        )}
      </QueryFallback>
    </Screen>
  );
}
