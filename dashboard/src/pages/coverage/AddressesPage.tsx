import {
  addressFiltersSchema,
  COVERAGE_STATUS_LABELS,
  cursorSchema,
  formatAddressCount,
  formatCount,
  NO_MUNICIPALITY_NAME,
  type AddressFlag,
} from '@aftermark/domain';
import { SimpleGrid, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useAreaNames } from '../../components/recordFilters';
import { SearchInput } from '../../components/SearchInput';
import { TextLink } from '../../components/TextLink';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { ExportAddressesButton } from './addressDownloads';
import { AddressTable } from './AddressTable';

const urlStateSchema = addressFiltersSchema.extend({ cursor: cursorSchema.optional() });

const ADDRESS_FLAG_LABELS: Record<AddressFlag, string> = {
  visit_request: 'Needs a visit',
  disagreement: 'Later marked “No damage”',
  unlisted: 'Properties at no county address',
};

const FLAG_EXPLANATIONS: Record<AddressFlag, string> = {
  visit_request:
    'A request closes with a later assessment, or when an assessor who saw it marks the address.',
  disagreement:
    'These addresses still count as damaged. If the assessment is wrong, open the property and exclude it. If you are unsure, request a visit.',
  unlisted:
    'These properties are in the damage totals but not in the coverage, because the county’s list lacks their address.',
};

export function AddressesPage(): ReactNode {
  const { id, name: incidentName } = useIncident();
  const getPageUrl = usePageUrl();
  const [urlState, updateUrlState] = useUrlState(urlStateSchema);
  const { cursor, ...filters } = urlState;
  const municipalityNames = useMunicipalityNames();
  const areaNames = useAreaNames();
  const listQuery = useApiQuery(
    'listCoverageAddresses',
    { params: { id }, query: urlState },
    { placeholderData: keepPreviousData },
  );

  return (
    <Page
      title="Addresses"
      eyebrow={
        <>
          {incidentName} ·{' '}
          <TextLink to={getPageUrl('/coverage')} td="underline">
            Coverage
          </TextLink>
        </>
      }
      actions={
        <>
          <SearchInput
            placeholder="Address or street"
            value={filters.search ?? ''}
            onChange={search => updateUrlState({ search: search || undefined }, { replace: true })}
          />
          <ExportAddressesButton filters={filters} addressCount={listQuery.data?.totalCount ?? 0} />
        </>
      }
    >
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} spacing="xs">
        <FilterSelect
          label="Status"
          anyLabel="Any status"
          labelsByValue={{ visited: 'Visited', ...COVERAGE_STATUS_LABELS }}
          value={filters.status}
          onChange={status => updateUrlState({ status })}
        />
        <FilterSelect
          label="Area"
          anyLabel="Inside and outside areas"
          labelsByValue={{ any: 'In any area', ...areaNames, none: 'In no area' }}
          value={filters.areaId}
          onChange={areaId => updateUrlState({ areaId })}
        />
        <FilterSelect
          label="Municipality"
          anyLabel="All municipalities"
          labelsByValue={{ ...municipalityNames, none: NO_MUNICIPALITY_NAME }}
          value={filters.municipalityId}
          onChange={municipalityId => updateUrlState({ municipalityId })}
        />
        <FilterSelect
          label="Flag"
          anyLabel="Any flag"
          labelsByValue={ADDRESS_FLAG_LABELS}
          value={filters.flag}
          onChange={flag => updateUrlState({ flag })}
        />
      </SimpleGrid>
      {filters.flag && <Notice tone="info">{FLAG_EXPLANATIONS[filters.flag]}</Notice>}
      <QueryState query={listQuery}>
        {({ addresses, totalCount, cursor: nextCursor }) => (
          <>
            <Text fw={700} role="status" aria-label="Results">
              {filters.flag === 'unlisted'
                ? formatCount(totalCount, 'property', 'properties')
                : formatAddressCount(totalCount)}
            </Text>
            <Panel isFlush>
              {addresses.length > 0 ? (
                <AddressTable addresses={addresses} />
              ) : (
                <EmptyState
                  icon={IoSearchOutline}
                  title="No addresses match"
                  description="Try another search, or change the filters."
                />
              )}
            </Panel>
            <Pager nextCursor={nextCursor} isLoading={listQuery.isPlaceholderData} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
