import { cursorSchema, formatAddressCount } from '@aftermark/domain';
import { Stack } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCallOutline } from 'react-icons/io5';
import { z } from 'zod';
import { useApiQuery } from '../../api/useApiQuery';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import layout from '../../theme/layout.module.css';
import { AddressTable } from '../coverage/AddressTable';
import { CallForm } from './CallForm';
import classes from './desk.module.css';
import { DeskPage } from './DeskPage';

const urlStateSchema = z.object({ cursor: cursorSchema.optional() });

function OpenRequests(): ReactNode {
  const { id } = useIncident();
  const [{ cursor }] = useUrlState(urlStateSchema);
  const listQuery = useApiQuery(
    'listCoverageAddresses',
    { params: { id }, query: { flag: 'visit_request', cursor } },
    { placeholderData: keepPreviousData },
  );
  const totalCount = listQuery.data?.totalCount ?? 0;
  return (
    <Stack>
      <Panel
        isFlush
        title="Open requests"
        actions={totalCount > 0 && <Caption>{formatAddressCount(totalCount)}</Caption>}
      >
        <QueryState query={listQuery}>
          {({ addresses }) =>
            addresses.length > 0 ? (
              <AddressTable addresses={addresses} />
            ) : (
              <EmptyState
                icon={IoCallOutline}
                title="Nobody is waiting for a visit"
                description="A request leads the street list of its area’s team, and stays here until someone has been there. It counts in no total."
              />
            )
          }
        </QueryState>
      </Panel>
      <Pager nextCursor={listQuery.data?.cursor ?? null} isLoading={listQuery.isPlaceholderData} />
    </Stack>
  );
}

export function CallsPage(): ReactNode {
  const addressSummary = useApiQuery('getAddressSummary', {}).data;
  return (
    <DeskPage tab="/desk/calls">
      {addressSummary?.pointCount === 0 && (
        <Notice tone="warning" title="A visit request needs the county’s addresses.">
          An administrator imports them under Setup.
        </Notice>
      )}
      <div className={`${layout.columns} ${classes.columns}`} data-narrow-first>
        <Panel title="New call">
          <CallForm />
        </Panel>
        <OpenRequests />
      </div>
    </DeskPage>
  );
}
