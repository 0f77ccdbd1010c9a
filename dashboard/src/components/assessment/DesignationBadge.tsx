import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  type Designation,
} from '@aftermark/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export function DesignationBadge({ designation }: { designation: Designation | null }): ReactNode {
  if (designation === null) return null;
  const { background, text } = DESIGNATION_COLORS[designation];
  const severityIndex = DESIGNATIONS.indexOf(designation);
  const severityBars = (
    <svg width={15} height={12} fill="currentColor" aria-hidden>
      {DESIGNATIONS.map((level, index) => (
        <rect
          key={level}
          x={index * 4}
          y={7.5 - index * 2.5}
          width={3}
          height={4.5 + index * 2.5}
          rx={0.75}
          opacity={index <= severityIndex ? 1 : 0.35}
        />
      ))}
    </svg>
  );
  return (
    <Badge variant="filled" radius="sm" bg={background} c={text} leftSection={severityBars}>
      {DESIGNATION_LABELS[designation]}
    </Badge>
  );
}
