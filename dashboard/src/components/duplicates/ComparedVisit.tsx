import {
  choosePrimary,
  formatAddress,
  formatVisitNumbers,
  formatVisitTime,
  getDraftPrimary,
  listPropertyVisitIds,
  moveVisit,
  type GroupDraft,
  type NumberedVisit,
  type RecordPhoto,
} from '@aftermark/domain';
import { Group, NativeSelect, Radio, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePageUrl } from '../../hooks/usePageUrl';
import { VisitStatusBadges } from '../assessment/StatusBadges';
import { VisitCard } from '../assessment/VisitCard';
import { Caption } from '../Caption';
import { PhotoGrid } from '../photos/PhotoGrid';
import { TextLink } from '../TextLink';

interface DraftControlProps {
  visit: NumberedVisit;
  draft: GroupDraft;
  onChange: (draft: GroupDraft) => void;
}

function PropertySelect({ visit, draft, onChange }: DraftControlProps): ReactNode {
  const listOtherIds = (visitIds: string[]): string[] => visitIds.filter(id => id !== visit.id);
  const options = draft.partition.map(listOtherIds).flatMap(otherIds => {
    const visitNumbers = formatVisitNumbers(draft.visits, otherIds);
    return visitNumbers
      ? { value: otherIds[0]!, label: `Same as ${visitNumbers.toLowerCase()}` }
      : [];
  });
  return (
    <NativeSelect
      aria-label={`Property of visit ${visit.visitNumber}`}
      data={[...options, { value: '', label: 'Its own property' }]}
      value={listOtherIds(listPropertyVisitIds(draft, visit.id))[0] ?? ''}
      onChange={event => onChange(moveVisit(draft, visit.id, event.currentTarget.value || null))}
    />
  );
}

/** `photos` is apart from `visit`, so that an upload shows while the draft keeps its version. */
export function ComparedVisit({
  photos,
  ...controlProps
}: DraftControlProps & { photos: RecordPhoto[] }): ReactNode {
  const { visit, draft, onChange } = controlProps;
  const getPageUrl = usePageUrl();
  const hasOtherVisits = listPropertyVisitIds(draft, visit.id).length > 1;
  const isPrimary = hasOtherVisits && getDraftPrimary(draft, visit.id).id === visit.id;
  return (
    <VisitCard visit={visit} isPrimary={isPrimary}>
      <TextLink to={getPageUrl(`/properties/visits/${visit.id}`)} fw={500}>
        {formatAddress(visit)}
      </TextLink>
      <Caption>{formatVisitTime(visit)}</Caption>
      <Stack gap="xs">
        <Group gap="xxs" mih={44}>
          <VisitStatusBadges assessment={visit} />
          {hasOtherVisits && (
            <Group
              component="label"
              gap="xs"
              ml="auto"
              mih={44}
              fw={600}
              style={{ cursor: 'pointer' }}
            >
              <Radio
                checked={isPrimary}
                onChange={() => onChange(choosePrimary(draft, visit.id))}
              />
              Primary
            </Group>
          )}
        </Group>
        {draft.visits.length > 2 && <PropertySelect {...controlProps} />}
        <PhotoGrid subject={{ ...visit, photos }} layout="row" />
      </Stack>
    </VisitCard>
  );
}
