import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useLocation, useSearchParams } from 'react-router';

interface PagerProps {
  /** `null` on the last page. */
  nextCursor: string | null;
  /** Set while `nextCursor` still belongs to the previously shown page. */
  isLoading?: boolean;
  /** Omits the page number, for a narrow column. */
  isCompact?: boolean;
}

/** The `cursor` search parameter selects the page; the history state holds the preceding cursors. */
export function Pager({ nextCursor, isLoading, isCompact }: PagerProps): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const previousCursors: (string | null)[] = useLocation().state?.previousCursors ?? [];
  const cursor = searchParams.get('cursor');
  if (cursor === null && nextCursor === null) return null;

  // A shared link has a cursor and no history state, so its page number is unknown.
  const isPageNumberKnown = cursor === null || previousCursors.length > 0;

  function openPage(pageCursor: string | null, precedingCursors: (string | null)[]): void {
    if (isLoading) return;
    const nextParams = new URLSearchParams(searchParams);
    if (pageCursor === null) nextParams.delete('cursor');
    else nextParams.set('cursor', pageCursor);
    setSearchParams(nextParams, { state: { previousCursors: precedingCursors } });
  }

  return (
    <Group component="nav" aria-label="Pages" justify="space-between" gap="xs">
      <Button
        variant="default"
        aria-label={isPageNumberKnown ? 'Previous page' : undefined}
        leftSection={<IoChevronBack />}
        disabled={cursor === null}
        onClick={() => openPage(previousCursors.at(-1) ?? null, previousCursors.slice(0, -1))}
      >
        {isPageNumberKnown ? 'Previous' : 'First page'}
      </Button>
      {isPageNumberKnown && !isCompact && (
        <Text size="sm" c="dimmed">
          Page {previousCursors.length + 1}
        </Text>
      )}
      <Button
        variant="default"
        aria-label="Next page"
        rightSection={<IoChevronForward />}
        disabled={nextCursor === null}
        onClick={() => openPage(nextCursor, [...previousCursors, cursor])}
      >
        Next
      </Button>
    </Group>
  );
}
