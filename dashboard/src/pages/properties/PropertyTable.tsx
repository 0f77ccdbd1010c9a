import {
  countPhotos,
  findCoverPhoto,
  formatAddress,
  formatContactNames,
  formatDateTime,
  formatMoney,
  formatPhotoDelivery,
  listRecordPhotos,
  STRUCTURE_TYPE_SHORT_LABELS,
  type Assessment,
  type AssessmentSortKey,
} from '@aftermark/domain';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { StatusBadges } from '../../components/assessment/StatusBadges';
import { Caption } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { TextLink } from '../../components/TextLink';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';

interface Sorting {
  sort: AssessmentSortKey;
  order: 'asc' | 'desc';
}

interface PropertyTableProps {
  /** Properties, which have an assessment's shape, or visits when `listsVisits` is set. */
  rows: Assessment[];
  listsVisits: boolean;
  /** Set for search results only, because the plain list may be on a shared screen. */
  showsContacts: boolean;
  sorting: Sorting;
  onSortingChange: (sorting: Sorting) => void;
}

export function PropertyTable({
  rows,
  listsVisits,
  showsContacts,
  sorting,
  onSortingChange,
}: PropertyTableProps): ReactNode {
  const getPageUrl = usePageUrl();
  const municipalityNames = useMunicipalityNames();
  const detailPath = listsVisits ? '/properties/visits' : '/properties';

  function getSorting(
    sort: AssessmentSortKey,
    initialOrder: Sorting['order'],
  ): Column<Assessment>['sorting'] {
    const order = sorting.sort === sort ? sorting.order : null;
    const oppositeOrder = order === 'asc' ? 'desc' : 'asc';
    return {
      order,
      onToggle: () => onSortingChange({ sort, order: order ? oppositeOrder : initialOrder }),
    };
  }

  const columns: Column<Assessment>[] = [
    {
      header: 'Address',
      sorting: getSorting('address', 'asc'),
      renderCell: assessment => (
        <Group gap="sm" wrap="nowrap">
          <PhotoImage
            photo={findCoverPhoto(assessment) ?? assessment.photos[0]}
            size="icon"
            w={44}
            h={44}
            flex="none"
            bdrs="sm"
            visibleFrom="xs"
          />
          <Box style={{ overflowWrap: 'anywhere' }}>
            <TextLink to={getPageUrl(`${detailPath}/${assessment.id}`)} isStretched fw={600}>
              {formatAddress(assessment)}
            </TextLink>
            {showsContacts && <Text size="sm">{formatContactNames(assessment)}</Text>}
            <Caption>
              {municipalityNames[assessment.municipalityId ?? '']} ·{' '}
              {!listsVisits && assessment.visitCount > 1 && `${assessment.visitCount} visits · `}
              {formatPhotoDelivery(countPhotos(listRecordPhotos(assessment)))}
            </Caption>
          </Box>
        </Group>
      ),
    },
    {
      header: 'Designation',
      sorting: getSorting('designation', 'desc'),
      renderCell: ({ designation }) => <DesignationBadge designation={designation} />,
    },
    {
      header: 'Type',
      visibleFrom: 'lg',
      renderCell: ({ structureType }) =>
        structureType && STRUCTURE_TYPE_SHORT_LABELS[structureType],
    },
    {
      header: 'Status',
      width: '22%',
      visibleFrom: 'xs',
      renderCell: assessment => (
        <Group gap="xxs">
          <StatusBadges assessment={assessment} />
        </Group>
      ),
    },
    {
      header: 'Estimated loss',
      align: 'right',
      visibleFrom: 'md',
      sorting: getSorting('estimatedLoss', 'desc'),
      renderCell: ({ estimatedLoss }) =>
        estimatedLoss === null ? <Text c="dimmed">No value</Text> : formatMoney(estimatedLoss),
    },
    {
      header: 'Received',
      visibleFrom: 'lg',
      sorting: getSorting('receivedAt', 'desc'),
      renderCell: ({ receivedAt, assessorName }) => (
        <>
          <Text size="sm" style={{ whiteSpace: 'nowrap' }}>
            {formatDateTime(receivedAt)}
          </Text>
          <Caption>{assessorName}</Caption>
        </>
      ),
    },
  ];

  return <DataTable label={listsVisits ? 'Visits' : 'Properties'} columns={columns} rows={rows} />;
}
