import { LIMITS, type FollowUpEntryPage, type FollowUpQuery } from '@aftermark/domain';
import { useHotkeys, useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage, showWarning } from '../../api/feedback';
import { useIncident } from '../../incident/IncidentContext';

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
