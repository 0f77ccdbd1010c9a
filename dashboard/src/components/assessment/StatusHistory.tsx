import {
  formatDateTime,
  listHistoryEntries,
  STATUS_TONES,
  type Assessment,
  type HistoryEntry,
} from '@aftermark/domain';
import { Box, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAdd, IoArrowUndo, IoCheckmark, IoPaperPlane, IoPencil, IoRemove } from 'react-icons/io5';
import { Caption } from '../Caption';
import { Panel } from '../Panel';

const ENTRY_ICONS: Record<HistoryEntry['kind'], IconType> = {
  draft: IoPencil,
  submitted: IoPaperPlane,
  returned: IoArrowUndo,
  approved: IoCheckmark,
  excluded: IoRemove,
  included: IoAdd,
};
const ENTRY_TONES = { ...STATUS_TONES, excluded: 'neutral', included: 'neutral' };

export function StatusHistory({ assessment }: { assessment: Assessment }): ReactNode {
  return (
    <Panel title="Status history">
      <Stack component="ol" gap="sm" m={0} p={0}>
        {listHistoryEntries(assessment)
          .toReversed()
          .map(entry => {
            const Icon = ENTRY_ICONS[entry.kind];
            return (
              <Group component="li" key={entry.id} gap="sm" align="flex-start" wrap="nowrap">
                <ThemeIcon variant="light" color={ENTRY_TONES[entry.kind]} size={36} radius="50%">
                  <Icon />
                </ThemeIcon>
                <Box miw={0}>
                  <Text fw={600}>{entry.label}</Text>
                  <Caption>
                    {entry.userName} · {formatDateTime(entry.at)}
                  </Caption>
                  {entry.comment && <Text mt="xxs">{entry.comment}</Text>}
                </Box>
              </Group>
            );
          })}
      </Stack>
    </Panel>
  );
}
