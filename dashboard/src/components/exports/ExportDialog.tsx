import {
  formatCount,
  type AssessmentCounts,
  type AssessmentFilters,
  type ExportFormat,
  getLocalTimeZone,
} from '@aftermark/domain';
import { Checkbox, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useApiClient } from '../../api/ApiContext';
import { showSuccess } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { useIncident } from '../../incident/IncidentContext';
import { FormDialog } from '../FormDialog';
import { QueryState } from '../QueryState';
import { DisclosureNotice } from './DisclosureNotice';
import { FormatField } from './FormatField';
import { useFilterLabels } from './useFilterLabels';

const DEFAULT_VALUES = {
  format: 'xlsx' as ExportFormat,
  includesUncounted: false,
  personalData: true,
  specialNeeds: false,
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
  const getFilterLabels = useFilterLabels();
  const countQuery = useApiQuery('countAssessments', { params: { id }, query: filters });
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { format, includesUncounted, personalData, specialNeeds } = form.watch();
  const disclosure = { personalData, specialNeeds: personalData && specialNeeds };
  const counted = filters.counted ?? (includesUncounted ? 'all' : true);

  async function startDownload(): Promise<void> {
    // The browser streams the file to disk and reports no failure to the page, so a request checks
    // the connection, the session and the license first.
    await client.getLicense();
    const query = {
      ...filters,
      ...disclosure,
      counted,
      format,
      timeZone: getLocalTimeZone(),
    } as const;
    const href = client.getUrl('exportAssessments', { params: { id }, query });
    Object.assign(document.createElement('a'), { href, download: '' }).click();
    showSuccess('Your download is starting.');
  }

  return (
    <FormDialog
      title="Export assessments"
      submitLabel="Download"
      form={form}
      onSubmit={startDownload}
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
      <Controller
        control={form.control}
        name="format"
        render={({ field }) => <FormatField value={field.value} onChange={field.onChange} />}
      />
      <Stack gap="sm">
        <Checkbox
          label="Include contact and insurance details"
          {...form.register('personalData')}
        />
        <Checkbox
          label="Include special needs"
          disabled={!personalData}
          checked={disclosure.specialNeeds}
          onChange={event => form.setValue('specialNeeds', event.currentTarget.checked)}
        />
      </Stack>
      <DisclosureNotice {...disclosure} />
    </FormDialog>
  );
}
