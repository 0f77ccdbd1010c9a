import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  type Designation,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { SIZES } from '../../theme';
import { Row, StatTile, useEqualWidthStyle } from '../ui';

/** Wrapping by pairs never leaves one tile alone under three. */
const DESIGNATION_PAIRS = [DESIGNATIONS.slice(0, 2), DESIGNATIONS.slice(2)];

interface DesignationTilesProps {
  counts: Record<Designation, number>;
  isLarge?: boolean;
}

export function DesignationTiles({ counts, isLarge }: DesignationTilesProps): ReactNode {
  const gap = isLarge ? 'md' : 'sm';
  const minTileWidth = isLarge ? SIZES.minLargeStatTileWidth : SIZES.minStatTileWidth;
  const pairStyle = useEqualWidthStyle(2 * minTileWidth);
  return (
    <Row gap={gap} isWrapping>
      {DESIGNATION_PAIRS.map(pair => (
        <Row key={pair.join()} gap={gap} style={pairStyle}>
          {pair.map(designation => (
            <StatTile
              key={designation}
              label={DESIGNATION_LABELS[designation]}
              value={counts[designation]}
              stripeColor={DESIGNATION_COLORS[designation].background}
              isLarge={isLarge}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
}
