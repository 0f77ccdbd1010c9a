import { formatCount } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface ExpandableListProps {
  initialCount: number;
  /** Singular name of an item, for the button's label. */
  noun: string;
  children: ReactNode[];
}

/** The first `initialCount` children, and a button that shows the rest. */
export function ExpandableList({ initialCount, noun, children }: ExpandableListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = children.length - visibleCount;
  return (
    <>
      {children.slice(0, visibleCount)}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, `more ${noun}`)}`}
          variant="text"
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </>
  );
}

interface PagedListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  renderItem: (item: Item) => ReactNode;
}

/** The first `pageSize` items, and a button that adds as many again. */
export function PagedList<Item>({ items, pageSize, renderItem }: PagedListProps<Item>): ReactNode {
  const [count, setCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, count).map(renderItem)}
      {items.length > count && (
        <Button label="Show more" variant="text" onPress={() => setCount(count + pageSize)} />
      )}
    </>
  );
}
