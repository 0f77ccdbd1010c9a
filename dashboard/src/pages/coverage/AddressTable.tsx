import {
  COVERAGE_STATUS_LABELS,
  formatAddress,
  formatDateTime,
  joinDetails,
  NO_MUNICIPALITY_NAME,
  VISIT_REQUEST_LABELS,
  type ListedAddress,
} from '@aftermark/domain';
import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../components/DataTable';
import { TextLink } from '../../components/TextLink';
import { usePageUrl } from '../../hooks/usePageUrl';
import { AddressActions } from './AddressActions';
import { AddressBadges } from './AddressBadges';

function AddressDetails({ address }: { address: ListedAddress }): ReactNode {
  const { status, outcome, outcomeNote, recordedAt, recordedByName, hasDisagreement } = address;
  return (
    <Stack gap={2} miw="min(10rem, 60vw)" style={{ overflowWrap: 'anywhere' }}>
      {address.lastVisitedAt && <Caption>Assessed {formatDateTime(address.lastVisitedAt)}</Caption>}
      {outcome && (
        <Text size="sm" c={hasDisagreement ? 'warning' : 'dimmed'}>
          {joinDetails([
            outcome !== status &&
              `${hasDisagreement ? 'Later marked' : 'Marked'} “${COVERAGE_STATUS_LABELS[outcome]}”`,
            outcomeNote,
            recordedByName,
            formatDateTime(recordedAt!),
          ])}
        </Text>
      )}
      {address.openRequests.map(({ id, reason, note, requestedAt, requestedByName }) => (
        <div key={id}>
          <Caption>
            {joinDetails([
              VISIT_REQUEST_LABELS[reason],
              requestedByName,
              formatDateTime(requestedAt),
            ])}
          </Caption>
          {note && (
            <Text size="sm" className="screen-only">
              {note}
            </Text>
          )}
        </div>
      ))}
    </Stack>
  );
}

export function AddressTable({ addresses }: { addresses: ListedAddress[] }): ReactNode {
  const getPageUrl = usePageUrl();
  const columns: Column<ListedAddress>[] = [
    {
      header: 'Address',
      width: '24%',
      renderCell: address => (
        <>
          <Text fw={600}>
            {address.propertyId ? (
              <TextLink to={getPageUrl(`/properties/${address.propertyId}`)}>
                {formatAddress(address)}
              </TextLink>
            ) : (
              formatAddress(address)
            )}
          </Text>
          <Caption>
            {joinDetails([address.municipalityName ?? NO_MUNICIPALITY_NAME, address.areaName])}
          </Caption>
        </>
      ),
    },
    { header: 'Status', width: '20%', renderCell: address => <AddressBadges address={address} /> },
    { header: 'Details', renderCell: address => <AddressDetails address={address} /> },
    { ...ACTIONS_COLUMN, renderCell: address => <AddressActions address={address} /> },
  ];
  return (
    <DataTable
      label="Addresses"
      columns={columns}
      rows={addresses}
      getRowKey={address => address.addressPointId ?? address.propertyId!}
    />
  );
}
