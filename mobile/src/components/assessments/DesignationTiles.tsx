import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  type Designation,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Row, StatTile } from '../ui';

interface DesignationTilesProps {
  counts: Record<Designation, number>;
  isLarge?: boolean;
}

export function DesignationTiles({ counts, isLarge }: DesignationTilesProps): ReactNode {
  return (
    <Row gap={isLarge ? 'md' : 'sm'} isWrapping>
      {DESIGNATIONS.map(designation => (
        <StatTile
          key={designation}
          label={DESIGNATION_LABELS[designation]}
          value={counts[designation]}
          stripeColor={DESIGNATION_COLORS[designation].background}
          isLarge={isLarge}
        />
      ))}
    </Row>
  );
}
