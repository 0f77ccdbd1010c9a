import { ActionIcon, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useLocation, useSearchParams } from 'react-router';

interface PagerProps {
  /** `null` on the last page. */
  nextCursor: string | null;
  /** Set while `nextCursor` still belongs to the previously shown page. */
  isLoading?: boolean;
}

interface Paging {
  /** `null` on the first page. */
  cursor: string | null;
  previousCursors: (string | null)[];
  openNextPage: (nextCursor: string) => void;
  openPreviousPage: () => void;
}

/** The `cursor` search parameter selects the page; the history state holds the preceding cursors. */
export function usePaging(): Paging {
  const [searchParams, setSearchParams] = useSearchParams();
  const previousCursors: (string | null)[] = useLocation().state?.previousCursors ?? [];
  const cursor = searchParams.get('cursor');

  function openPage(pageCursor: string | null, precedingCursors: (string | null)[]): void {
    const nextParams = new URLSearchParams(searchParams);
    // The open record belongs to the page that is left.
    nextParams.delete('assessmentId');
    if (pageCursor === null) nextParams.delete('cursor');
    else nextParams.set('cursor', pageCursor);
    setSearchParams(nextParams, { state: { previousCursors: precedingCursors } });
  }

  return {
    cursor,
    previousCursors,
    openNextPage: nextCursor => openPage(nextCursor, [...previousCursors, cursor]),
    openPreviousPage: () => openPage(previousCursors.at(-1) ?? null, previousCursors.slice(0, -1)),
  };
}

export function Pager({ nextCursor, isLoading }: PagerProps): ReactNode {
  const { cursor, previousCursors, openNextPage, openPreviousPage } = usePaging();
  if (cursor === null && nextCursor === null) return null;

  // A shared link has a cursor and no history state, so its page number is unknown.
  const isPageNumberKnown = cursor === null || previousCursors[0] === null;

  return (
    <Group component="nav" aria-label="Pages" justify="center">
      <ActionIcon
        aria-label="Previous page"
        disabled={cursor === null}
        onClick={() => !isLoading && openPreviousPage()}
      >
        <IoChevronBack />
      </ActionIcon>
      <Text c="dimmed">
        {isPageNumberKnown ? `Page ${previousCursors.length + 1}` : 'Continued'}
      </Text>
      <ActionIcon
        aria-label="Next page"
        disabled={nextCursor === null}
        onClick={() => !isLoading && nextCursor && openNextPage(nextCursor)}
      >
        <IoChevronForward />
      </ActionIcon>
    </Group>
  );
}
