import {
  listRecordPhotos,
  createGroupDraft,
  type PropertyGroup,
  type RelatedVisit,
} from '@aftermark/domain';
import { Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { PositionMap } from '../map/PositionMap';
import { ComparedVisit } from './ComparedVisit';
import { FieldDifferences } from './FieldDifferences';
import classes from './GroupComparison.module.css';
import { GroupDecision } from './GroupDecision';
import { useSeenGroup } from './useSeenGroup';

export interface GroupComparisonProps {
  group: PropertyGroup;
  /** Selects the related visits to compare with the property's own. */
  isIncluded?: (related: RelatedVisit) => boolean;
  onDecided?: (group: PropertyGroup) => void;
  onUndone?: () => void;
}

/** All visits of a group, and the decision on them. */
export function GroupComparison({
  group,
  isIncluded,
  onDecided,
  onUndone,
}: GroupComparisonProps): ReactNode {
  const { seenVersion, isStale, changeNotice } = useSeenGroup(group);
  const storedDraft = createGroupDraft(group, isIncluded);
  const [draft, setDraft] = useState(storedDraft);
  if (!isStale && draft.group.groupVersion !== seenVersion) setDraft(storedDraft);

  return (
    <Stack>
      {changeNotice}
      <GroupDecision
        key={seenVersion}
        draft={draft}
        isStale={isStale}
        onChange={setDraft}
        onDecided={onDecided}
        onUndone={onUndone}
      />
      <div className={classes.visits}>
        {draft.visits.map(visit => (
          <ComparedVisit
            key={visit.id}
            visit={visit}
            photos={listRecordPhotos(storedDraft.visits.find(({ id }) => id === visit.id) ?? visit)}
            draft={draft}
            onChange={setDraft}
          />
        ))}
      </div>
      <FieldDifferences visits={draft.visits} />
      <PositionMap
        records={draft.visits}
        labels={draft.visits.map(visit => String(visit.visitNumber))}
      />
    </Stack>
  );
}
