import {
  DESIGNATIONS,
  formatCount,
  formatInteger,
  type SheetPreview,
  type SkippedRowGroup,
} from '@aftermark/domain';
import { Divider, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import { Eyebrow } from '../../components/Eyebrow';
import type { Tone } from '../../theme/mantineTheme';

function CountLine({
  label,
  count,
  tone,
}: {
  label: ReactNode;
  count: number;
  tone?: Tone;
}): ReactNode {
  return (
    <Group justify="space-between" wrap="nowrap" c={count > 0 ? tone : 'dimmed'}>
      {label}
      <Text fw={700} c="inherit">
        {formatInteger(count)}
      </Text>
    </Group>
  );
}

interface PreviewCountsProps {
  sheet: SheetPreview;
  /** The earlier rows that the import would exclude. */
  removedCount: number;
}

export function PreviewCounts({ sheet, removedCount }: PreviewCountsProps): ReactNode {
  const countRows = (...reasons: SkippedRowGroup['reason'][]): number =>
    sheet.skippedRows.reduce(
      (sum, { reason, count }) => sum + (reasons.includes(reason) ? count : 0),
      0,
    );
  return (
    <Stack gap="xs">
      <div>
        <Eyebrow>New properties</Eyebrow>
        <Text fz="h1" lh={1.25} fw={700}>
          {formatInteger(sheet.newCount)}
        </Text>
      </div>
      {DESIGNATIONS.map(designation => (
        <CountLine
          key={designation}
          label={<DesignationBadge designation={designation} />}
          count={sheet.newCountByDesignation[designation]}
        />
      ))}
      <Divider my="xxs" />
      <Eyebrow>Other rows</Eyebrow>
      <CountLine label="Match a property" count={sheet.matchedCount} />
      {sheet.pairCount > 0 && (
        <CountLine label="Replace an earlier row" count={sheet.changedCount} />
      )}
      <CountLine label="Imported before" count={countRows('already_imported')} />
      <CountLine label="Skipped" count={countRows('skipped_value', 'repeated')} />
      <CountLine label="Can’t be read" count={countRows('unreadable')} tone="error" />
      {sheet.missingCount > 0 && (
        <>
          <Divider my="xxs" />
          <Eyebrow>Dropped rows</Eyebrow>
          <CountLine
            label={removedCount > 0 ? 'Will be excluded' : 'Still count'}
            count={sheet.missingCount}
            tone="warning"
          />
        </>
      )}
      {sheet.matchedCount > 0 && (
        <Caption>
          A row that matches a property becomes another visit to it, and is not counted twice.
        </Caption>
      )}
      {sheet.unplacedCount > 0 && (
        <Caption>
          {formatCount(sheet.unplacedCount, 'row has', 'rows have')} no position or county address.
          Each is placed at its municipality’s center and marked to verify.
        </Caption>
      )}
    </Stack>
  );
}
