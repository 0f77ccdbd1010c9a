import {
  IMPORT_TARGET_DEFINITIONS,
  IMPORT_TARGETS,
  REQUIRED_CHOICE_TARGETS,
  STREET_TARGETS,
  type ImportMapping,
  type ImportTarget,
  type SheetPreview,
} from '@aftermark/domain';
import { Select, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Caption } from '../../components/Caption';
import { Panel } from '../../components/Panel';
import { TargetRow } from './TargetRow';

interface ColumnsPanelProps {
  sheet: SheetPreview;
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

export function ColumnsPanel({
  sheet: { headers, targets },
  mapping,
  onChange,
}: ColumnsPanelProps): ReactNode {
  const mappedByTarget = new Map(targets.map(mapped => [mapped.target, mapped]));
  const hasStreet = STREET_TARGETS.some(target => mappedByTarget.has(target));
  const isShown = (target: ImportTarget): boolean =>
    mappedByTarget.has(target) ||
    target in mapping ||
    ['municipality', ...REQUIRED_CHOICE_TARGETS].includes(target) ||
    (target === 'fullAddress' && !hasStreet);
  const hiddenTargets = IMPORT_TARGETS.filter(target => !isShown(target));
  const unusedHeaders = headers.filter(header => !targets.some(({ column }) => column === header));

  return (
    <Panel title="Columns and values" isFlush>
      {IMPORT_TARGETS.filter(isShown).map(target => (
        <TargetRow
          key={target}
          target={target}
          headers={headers}
          mapped={mappedByTarget.get(target)}
          choice={mapping[target] ?? {}}
          onChange={choice => onChange({ ...mapping, [target]: choice })}
        />
      ))}
      <Stack p="md" gap="xs">
        <Select
          key={hiddenTargets.length}
          aria-label="Add a field"
          placeholder="Add a field, such as the loss or a contact"
          nothingFoundMessage="No field has that name."
          leftSection={<IoAdd />}
          maw="26rem"
          searchable
          data={hiddenTargets.map(value => ({
            value,
            label: IMPORT_TARGET_DEFINITIONS[value].label,
          }))}
          value={null}
          onChange={target => target && onChange({ ...mapping, [target]: { column: '' } })}
        />
        {unusedHeaders.length > 0 && (
          <Caption>Columns not imported: {unusedHeaders.join(' · ')}</Caption>
        )}
      </Stack>
    </Panel>
  );
}
