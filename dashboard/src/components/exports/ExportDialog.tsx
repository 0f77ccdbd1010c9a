import {
  formatCount,
  type AssessmentCounts,
  type AssessmentFilters,
  type ExportFormat,
  getLocalTimeZone,
} from '@aftermark/domain';
import { Checkbox, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiClient } from '../../api/ApiContext';
import { useApiQuery } from '../../api/useApiQuery';
import { useIncident } from '../../incident/IncidentContext';
import { FormDialog } from '../FormDialog';
import { QueryState } from '../QueryState';
import { DEFAULT_DISCLOSURE, DisclosureFields } from './DisclosureFields';
import { FormatField } from './FormatField';
import { useDownload } from './useDownload';
import { useFilterLabels } from './useFilterLabels';

const DEFAULT_VALUES = {
  format: 'xlsx' as ExportFormat,
  includesUncounted: false,
  disclosure: DEFAULT_DISCLOSURE,
};

interface ExportDialogProps {
  filters: AssessmentFilters;
  onClose: () => void;
}

function describeRecords(
  { recordCount, countedTotal }: AssessmentCounts,
  counted: boolean | 'all',
): string {
  if (counted === true) return formatCount(countedTotal, 'counted record');
  return formatCount(recordCount, counted ? 'record' : 'left-out record');
}

export function ExportDialog({ filters, onClose }: ExportDialogProps): ReactNode {
  const { id, name } = useIncident();
  const client = useApiClient();
  const startDownload = useDownload();
  const getFilterLabels = useFilterLabels();
  const countQuery = useApiQuery('countAssessments', { params: { id }, query: filters });
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { format, includesUncounted, disclosure } = form.watch();
  const counted = filters.counted ?? (includesUncounted ? 'all' : true);

  function downloadExport(): Promise<void> {
    const query = {
      ...filters,
      ...disclosure,
      counted,
      format,
      timeZone: getLocalTimeZone(),
    } as const;
    return startDownload(client.getUrl('exportAssessments', { params: { id }, query }));
  }

  return (
    <FormDialog
      title="Export assessments"
      submitLabel="Download"
      form={form}
      onSubmit={downloadExport}
      onClose={onClose}
    >
      <QueryState query={countQuery} skeletonHeight={21}>
        {counts => (
          <Stack gap="xs">
            <Text c="dimmed" role="status" style={{ overflowWrap: 'anywhere' }}>
              <Text span fw={700} c="bright">
                {describeRecords(counts, counted)}
              </Text>
              {['', name, ...getFilterLabels(filters)].join(' · ')}
            </Text>
            {filters.counted === undefined && counts.recordCount > counts.countedTotal && (
              <Checkbox
                label={`Add the ${formatCount(counts.recordCount - counts.countedTotal, 'record')} left out of the totals`}
                {...form.register('includesUncounted')}
              />
            )}
          </Stack>
        )}
      </QueryState>
      <FormatField value={format} onChange={value => form.setValue('format', value)} />
      <DisclosureFields value={disclosure} onChange={value => form.setValue('disclosure', value)} />
    </FormDialog>
  );
}
