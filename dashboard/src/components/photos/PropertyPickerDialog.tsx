import {
  formatAddress,
  formatDateTime,
  joinDetails,
  LIMITS,
  toTeamAssessment,
  type TeamAssessment,
} from '@aftermark/domain';
import { Badge, Box, Group, Stack, Text, TextInput, UnstyledButton } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoSearch } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { DesignationBadge } from '../assessment/DesignationBadge';
import { Caption } from '../Caption';
import { Dialog } from '../Dialog';
import rowClasses from '../LinkRow.module.css';
import { QueryState } from '../QueryState';

const RESULT_COUNT = 8;
const SEARCH_DELAY_MS = 200;

interface PropertyPickerDialogProps {
  title: string;
  incidentId: string | undefined;
  /** Listed first while nothing is typed. */
  suggestions?: TeamAssessment[];
  /** Receives a suggestion, or a property's primary visit. */
  onSelect: (visit: TeamAssessment) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function PropertyPickerDialog({
  title,
  incidentId,
  suggestions = [],
  onSelect,
  onClose,
  children,
}: PropertyPickerDialogProps): ReactNode {
  const municipalityNames = useMunicipalityNames();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const propertiesQuery = useApiQuery(
    'listProperties',
    incidentId
      ? { query: { incidentId, search, sort: 'address', order: 'asc', limit: RESULT_COUNT } }
      : null,
    { placeholderData: keepPreviousData },
  );
  const shownSuggestions = search ? [] : suggestions;

  const renderRow = (visit: TeamAssessment): ReactNode => (
    <UnstyledButton key={visit.id} className={rowClasses.row} onClick={() => onSelect(visit)}>
      <Group gap="xs" flex={1}>
        <Box flex="1 1 12rem">
          <Text fw={600}>{formatAddress(visit)}</Text>
          <Caption>
            {joinDetails([
              municipalityNames[visit.municipalityId],
              visit.assessorName,
              formatDateTime(visit.visitedAt ?? visit.submittedAt),
            ])}
          </Caption>
        </Box>
        {shownSuggestions.includes(visit) && <Badge color="accent">Likely</Badge>}
        <DesignationBadge designation={visit.designation} />
      </Group>
    </UnstyledButton>
  );

  return (
    <Dialog title={title} size={600} centered={false} onClose={onClose}>
      <Stack gap="xs">
        {children}
        <TextInput
          type="search"
          data-autofocus
          label="Address"
          placeholder="Search properties"
          leftSection={<IoSearch />}
          maxLength={LIMITS.searchLength}
          value={searchText}
          onChange={event => setSearchText(event.currentTarget.value)}
        />
        {shownSuggestions.map(renderRow)}
        <QueryState query={propertiesQuery} skeletonHeight={128}>
          {({ properties }) =>
            properties.length === 0 ? (
              <Text c="dimmed" ta="center" py="lg">
                No assessed property matches.
              </Text>
            ) : (
              properties
                .filter(({ id }) => !shownSuggestions.some(visit => visit.propertyId === id))
                .map(property => renderRow(toTeamAssessment(property)))
            )
          }
        </QueryState>
      </Stack>
    </Dialog>
  );
}
