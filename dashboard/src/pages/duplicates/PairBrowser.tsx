import { formatAddress, type DuplicatePair } from '@aftermark/domain';
import { Button, Text } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { describeMatch, getPairKey } from '../../components/duplicates/describePair';
import { PairComparison } from '../../components/duplicates/PairComparison';
import { EmptyState } from '../../components/EmptyState';
import { MasterDetail, MasterItem } from '../../components/MasterDetail';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';

interface PairBrowserProps {
  /** Not empty. */
  pairs: DuplicatePair[];
  nextCursor: string | null;
  onResolved: (pair: DuplicatePair) => void;
}

interface PairSelection {
  key: string;
  index: number;
  /** Whether the user has sent a decision since the pair was opened. */
  hasMutated: boolean;
}

function createSelection(pairs: DuplicatePair[], index: number): PairSelection {
  return { key: getPairKey(pairs[index] ?? pairs.at(-1)!), index, hasMutated: false };
}

/**
 * Only the user's own decision opens the next pair. A live update therefore never replaces the pair
 * just before a click.
 */
export function PairBrowser({ pairs, nextCursor, onResolved }: PairBrowserProps): ReactNode {
  const [selection, setSelection] = useState(() => createSelection(pairs, 0));
  const isMutating = useIsMutating() > 0;
  const currentPair = pairs.find(pair => getPairKey(pair) === selection.key);
  const openPair = (index: number): void => setSelection(createSelection(pairs, index));

  if (currentPair && isMutating && !selection.hasMutated)
    setSelection({ ...selection, index: pairs.indexOf(currentPair), hasMutated: true });
  if (!currentPair && !isMutating && selection.hasMutated) openPair(selection.index);

  const items = pairs.map((pair, index) => (
    <MasterItem
      key={getPairKey(pair)}
      isCurrent={pair === currentPair}
      onOpen={() => openPair(index)}
    >
      {[...new Set([pair.earlier, pair.later].map(formatAddress))].map(address => (
        <Text key={address} fw={600}>
          {address}
        </Text>
      ))}
      <Text size="sm" c="dimmed">
        {describeMatch(pair)}
      </Text>
    </MasterItem>
  ));
  return (
    <MasterDetail listLabel="Pairs" items={items} listFooter={<Pager nextCursor={nextCursor} />}>
      {currentPair && (
        <PairComparison pair={currentPair} onResolved={() => onResolved(currentPair)} />
      )}
      {!currentPair && !selection.hasMutated && (
        <Panel>
          <EmptyState
            icon={IoPeopleOutline}
            title="This pair has left the list"
            description="Someone else decided on it or changed one of its records."
            action={<Button onClick={() => openPair(selection.index)}>Next pair</Button>}
          />
        </Panel>
      )}
    </MasterDetail>
  );
}
