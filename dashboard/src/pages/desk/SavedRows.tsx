import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/useApiMutation';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import { usePageUrl } from '../../hooks/usePageUrl';
import { AddressBadges } from '../coverage/AddressBadges';
import type { SavedRow } from './paperDraft';

interface SavedRowsProps {
  rows: SavedRow[];
  onRetract: (row: SavedRow) => void;
}

function RowContent({ row, onRetract }: { row: SavedRow; onRetract: () => void }): ReactNode {
  const { address, request } = row;
  const getPageUrl = usePageUrl();
  const retraction = useApiMutation('saveAddressOutcomes', {
    isIdempotent: true,
    getSuccessMessage: () => `Took back the finding at ${address}.`,
    onSuccess: onRetract,
  });
  if (request.routeName === 'saveAssessment') {
    const { params, body } = request.input;
    return (
      <>
        <TextLink to={getPageUrl(`/properties/${params.id}`)} fw={600} flex={1}>
          {address}
        </TextLink>
        <DesignationBadge designation={body.designation ?? null} />
      </>
    );
  }
  const { params, body } = request.input;
  const outcomes = body.outcomes.map(outcome => ({ ...outcome, isRetracted: true }));
  return (
    <>
      <Text fw={600} flex={1}>
        {address}
      </Text>
      <Button
        variant="subtle"
        size="compact-sm"
        aria-label={`Undo ${address}`}
        loading={retraction.isPending}
        onClick={() => retraction.mutate({ params, body: { outcomes } })}
      >
        Undo
      </Button>
      <AddressBadges
        address={{ status: outcomes[0]!.outcome, designation: null, hasOpenRequest: false }}
      />
    </>
  );
}

export function SavedRows({ rows, onRetract }: SavedRowsProps): ReactNode {
  return (
    <Panel title="Last saved">
      {rows.length === 0 ? (
        <Text c="dimmed">
          Each row appears here, so you keep your place on the sheet. Damage goes to review like a
          record from a phone.
        </Text>
      ) : (
        <Stack component="ul" gap="xxs" m={0} p={0}>
          {rows.map(row => (
            <Group key={row.id} component="li" gap="xs" mih={32} wrap="nowrap">
              <RowContent row={row} onRetract={() => onRetract(row)} />
            </Group>
          ))}
        </Stack>
      )}
    </Panel>
  );
}
