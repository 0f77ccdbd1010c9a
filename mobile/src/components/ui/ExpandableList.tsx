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
