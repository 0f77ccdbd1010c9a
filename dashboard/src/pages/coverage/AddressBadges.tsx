import { COVERAGE_STATUS_LABELS, type ListedAddress } from '@aftermark/domain';
import { Badge, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBanOutline, IoCheckmark } from 'react-icons/io5';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { getCssColor } from '../../theme/mantineTheme';

interface AddressBadgesProps {
  address: Pick<ListedAddress, 'status' | 'designation' | 'hasOpenRequest'>;
}

export function AddressBadges({
  address: { status, designation, hasOpenRequest },
}: AddressBadgesProps): ReactNode {
  const label = COVERAGE_STATUS_LABELS[status];
  const badgesByStatus = {
    damaged: <DesignationBadge designation={designation} />,
    no_damage: (
      <Badge color="mutedText" radius="sm" leftSection={<IoCheckmark />}>
        {label}
      </Badge>
    ),
    inaccessible: (
      <Badge
        color="mutedText"
        radius="sm"
        c={getCssColor('inaccessible')}
        leftSection={<IoBanOutline />}
      >
        {label}
      </Badge>
    ),
    unvisited: (
      <Text c="dimmed" textWrap="nowrap">
        {label}
      </Text>
    ),
  };
  return (
    <Group gap="xs">
      {badgesByStatus[status]}
      {hasOpenRequest && (
        <Badge color="warning" radius="sm">
          Needs a visit
        </Badge>
      )}
    </Group>
  );
}
