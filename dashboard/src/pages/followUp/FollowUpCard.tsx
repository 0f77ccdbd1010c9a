import { formatAddress, type FollowUpEntry, type FollowUpList } from '@aftermark/domain';
import { Box, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import { TextLink } from '../../components/TextLink';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';
import { EntryConcern, EntryContacts, EntryStatus } from './entryParts';
import classes from './FollowUpCard.module.css';

interface FollowUpCardProps {
  list: FollowUpList;
  entry: FollowUpEntry;
  onUpdate: () => void;
}

export function FollowUpCard({ list, entry, onUpdate }: FollowUpCardProps): ReactNode {
  const { id, municipalityId, designation, isUrgent, status } = entry;
  const getPageUrl = usePageUrl();
  const municipalityName = useMunicipalityName(municipalityId);
  const address = formatAddress(entry);

  return (
    <Box component="li" className={classes.card} mod={{ urgent: isUrgent, status }}>
      <div>
        <TextLink to={getPageUrl(`/properties/${id}`)} fz="lg" fw={600}>
          {address}
        </TextLink>
        <Group gap="xxs">
          <Caption mr="xxs">{municipalityName}</Caption>
          <DesignationBadge designation={designation} />
        </Group>
      </div>
      <EntryConcern list={list} entry={entry} />
      <EntryContacts entry={entry} />
      <Group justify="space-between" gap="sm" wrap="nowrap">
        <EntryStatus entry={entry} />
        <Button
          variant="default"
          flex="none"
          px="md"
          aria-label={`Update ${address}`}
          onClick={onUpdate}
        >
          Update
        </Button>
      </Group>
    </Box>
  );
}
