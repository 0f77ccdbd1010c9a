import {
  DESIGNATION_LABELS,
  FOLLOW_UP_LIST_LABELS,
  formatAddress,
  formatDateTime,
  formatEntryCount,
  formatInteger,
  joinDetails,
  LIMITS,
  type FollowUpEntryPage,
  type FollowUpQuery,
} from '@aftermark/domain';
import { Text } from '@mantine/core';
import { useHotkeys, useWindowEvent } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage, showWarning } from '../../api/feedback';
import { Caption } from '../../components/Caption';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { useIncident } from '../../incident/IncidentContext';
import { EntryConcern, EntryContacts, EntryStatus } from './entryParts';
import { STATUS_FILTER_LABELS } from './FollowUpFilters';
import classes from './PrintedList.module.css';

const COLUMN_HEADINGS = ['No.', 'Address', 'Reported', 'Contact', 'Status'];

interface ListPrinter {
  /** Every entry of the filters, while the browser's print dialog is open. */
  wholeList: FollowUpEntryPage | null;
  isLoading: boolean;
  printList: () => Promise<void>;
}

export function usePrintedList(filters: FollowUpQuery): ListPrinter {
  const client = useApiClient();
  const params = { id: useIncident().id };
  const [wholeList, setWholeList] = useState<FollowUpEntryPage | null>(null);
  const [isLoading, setIsLoading] = useState(false);

  async function printList(): Promise<void> {
    if (isLoading) return;
    setIsLoading(true);
    try {
      const query = { ...filters, cursor: undefined, limit: LIMITS.followUpPageSize };
      const page = await client.listFollowUpEntries({ params, query });
      flushSync(() => setWholeList(page));
    } catch (error) {
      showWarning(`Only the entries on screen can be printed. ${getErrorMessage(error)}`);
    }
    setIsLoading(false);
    window.print();
  }

  useHotkeys([['mod+P', () => void printList()]], []);
  useWindowEvent('afterprint', () => setWholeList(null));
  return { wholeList, isLoading, printList };
}

interface PrintedListProps {
  filters: FollowUpQuery;
  page: FollowUpEntryPage | undefined;
}

/**
 * Rendered from the first print on. Its header repeats on each sheet, and says when entries are
 * missing, as they are when the browser's own menu prints one page of a longer list.
 */
export function PrintedList({ filters, page }: PrintedListProps): ReactNode {
  const municipalityNames = useMunicipalityNames();
  const [hasPrinted, setHasPrinted] = useState(false);
  useWindowEvent('beforeprint', () => flushSync(() => setHasPrinted(true)));
  if (!hasPrinted) return null;
  if (!page) return <Text>The list did not load.</Text>;

  const { list, municipalityId, status, urgent } = filters;
  const totalCount = page.countByStatus[status];
  const isComplete = page.entries.length === totalCount;
  const filterLabels = [
    FOLLOW_UP_LIST_LABELS[list],
    urgent !== undefined && (urgent ? 'Urgent only' : 'Not urgent'),
    STATUS_FILTER_LABELS[status],
    municipalityId ? municipalityNames[municipalityId] : 'All municipalities',
  ];

  return (
    <table className={classes.table}>
      <colgroup>
        {COLUMN_HEADINGS.map(heading => (
          <col key={heading} />
        ))}
      </colgroup>
      <thead>
        <tr>
          <td colSpan={COLUMN_HEADINGS.length}>
            <Text fw={700}>{joinDetails(filterLabels)}</Text>
            <Text>
              {!isComplete && (
                <strong>Incomplete: only {formatInteger(page.entries.length)} of </strong>
              )}
              {formatEntryCount(list, totalCount)}, as of {formatDateTime(page.asOf)}. Printed from
              Aftermark. Contains personal {list === 'special_needs' && 'and health '}data.
            </Text>
          </td>
        </tr>
        <tr>
          {COLUMN_HEADINGS.map(heading => (
            <th key={heading}>{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {page.entries.map((entry, index) => (
          <tr key={entry.id}>
            <td>{index + 1}</td>
            <td>
              <Text fw={600}>{formatAddress(entry)}</Text>
              <Caption>
                {municipalityNames[entry.municipalityId ?? '']}
                {entry.designation && ` · ${DESIGNATION_LABELS[entry.designation]}`}
              </Caption>
            </td>
            <td>
              <EntryConcern list={list} entry={entry} />
            </td>
            <td>
              <EntryContacts entry={entry} />
            </td>
            <td>
              <EntryStatus entry={entry} />
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
