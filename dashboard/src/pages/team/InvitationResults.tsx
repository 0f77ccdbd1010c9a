import {
  formatCount,
  listInvitationRows,
  summarizeInvitationRows,
  type InvitationBatch,
} from '@aftermark/domain';
import { Badge, Box, Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { Dialog, DialogActions } from '../../components/Dialog';
import { Panel } from '../../components/Panel';
import { useMembersQuery } from '../../hooks/useMembersQuery';

interface InvitationResultsProps {
  batch: InvitationBatch;
  onCorrect: (entries: string[]) => void;
  onClose: () => void;
}

/** Follows each mail until the mail server has accepted or refused it. */
export function InvitationResults({
  batch,
  onCorrect,
  onClose,
}: InvitationResultsProps): ReactNode {
  const { data, dataUpdatedAt } = useMembersQuery();
  const rows = listInvitationRows(batch, data?.users ?? [], dataUpdatedAt);
  const { invalidEntries } = batch;
  return (
    <Dialog title="Invitations" onClose={onClose} closeOnClickOutside={false}>
      <Stack>
        <Text role="status">{summarizeInvitationRows(rows)}</Text>
        <Panel isFlush>
          <Stack
            component="ul"
            aria-label="Results"
            tabIndex={0}
            gap="sm"
            m={0}
            p="md"
            mah="50vh"
            style={{ overflowY: 'auto', overflowWrap: 'anywhere' }}
          >
            {rows.map(({ entry, label, tone, detail }) => (
              <Group key={entry} component="li" gap="xs" align="flex-start">
                <Box flex="1 1 12rem">
                  <Text fw={600}>{entry}</Text>
                  {detail && <Caption>{detail}</Caption>}
                </Box>
                <Badge color={tone}>{label}</Badge>
              </Group>
            ))}
          </Stack>
        </Panel>
        <DialogActions>
          {invalidEntries.length > 0 && (
            <Button variant="default" onClick={() => onCorrect(invalidEntries)}>
              Correct {formatCount(invalidEntries.length, 'entry', 'entries')}
            </Button>
          )}
          <Button data-autofocus onClick={onClose}>
            Done
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
