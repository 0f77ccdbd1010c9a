import {
  COUNT_NAME_BY_STATUS,
  COVERAGE_STATUS_LABELS,
  COVERAGE_STATUSES,
  formatInteger,
  getCoverageColor,
  type CoverageCounts,
} from '@aftermark/domain';
import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePalette } from '../theme/mantineTheme';

export function CoverageBar({ counts }: { counts: CoverageCounts }): ReactNode {
  const palette = usePalette();
  const parts = COVERAGE_STATUSES.map(status => ({
    status,
    count: counts[COUNT_NAME_BY_STATUS[status]],
  }));
  const label = parts
    .map(({ status, count }) => `${COVERAGE_STATUS_LABELS[status]}: ${formatInteger(count)}`)
    .join(', ');
  return (
    <Group
      role="img"
      aria-label={label}
      title={label}
      gap={0}
      wrap="nowrap"
      h={8}
      bdrs={4}
      bg={palette.border}
      style={{ overflow: 'hidden' }}
    >
      {parts.map(({ status, count }) => (
        <Box
          key={status}
          h="100%"
          miw={count > 0 ? 3 : 0}
          flex={count}
          bg={getCoverageColor(status, palette)}
        />
      ))}
    </Group>
  );
}
