import {
  formatDateTime,
  getStatusEventLabel,
  STATUS_TONES,
  type AssessmentStatus,
  type StatusEvent,
} from '@aftermark/domain';
import { Box, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoArrowUndo, IoCheckmark, IoPaperPlane, IoPencil } from 'react-icons/io5';
import { Panel } from '../Panel';

const STATUS_ICONS: Record<AssessmentStatus, IconType> = {
  draft: IoPencil,
  submitted: IoPaperPlane,
  returned: IoArrowUndo,
  approved: IoCheckmark,
};

export function StatusHistory({ events }: { events: StatusEvent[] }): ReactNode {
  return (
    <Panel title="Status history">
      <Stack component="ol" gap="sm" m={0} p={0}>
        {events.toReversed().map(event => {
          const Icon = STATUS_ICONS[event.toStatus];
          return (
            <Group component="li" key={event.id} gap="sm" align="flex-start" wrap="nowrap">
              <ThemeIcon
                variant="light"
                color={STATUS_TONES[event.toStatus]}
                size={36}
                radius="50%"
              >
                <Icon />
              </ThemeIcon>
              <Box miw={0}>
                <Text fw={600}>{getStatusEventLabel(event)}</Text>
                <Text size="sm" c="dimmed">
                  {event.userName} · {formatDateTime(event.at)}
                </Text>
                {event.comment && <Text mt="xxs">{event.comment}</Text>}
              </Box>
            </Group>
          );
        })}
      </Stack>
    </Panel>
  );
}
