import { ApiError } from '@aftermark/api-client';
import {
  findExportSizeError,
  formatCount,
  getDefaultCounted,
  getLocalTimeZone,
  selectsVisits,
  type AssessmentFilters,
  type ExportSelectionQuery,
} from '@aftermark/domain';
import { Button, Checkbox, SimpleGrid, Stack, Text } from '@mantine/core';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiClient } from '../../api/ApiContext';
import { useApiQuery } from '../../api/useApiQuery';
import { useIncident } from '../../incident/IncidentContext';
import { useSession } from '../../session/SessionContext';
import { FormDialog } from '../FormDialog';
import { Notice } from '../Notice';
import { QueryState } from '../QueryState';
import {
  AreaFilter,
  DamagePercentFilter,
  MultipleDesignationFilter,
  MunicipalityFilter,
  useFilterLabels,
} from '../recordFilters';
import { DEFAULT_DISCLOSURE, DisclosureFields } from './DisclosureFields';
import { getFormatQuery, type FormatName } from './exportFormats';
import { FormatField } from './FormatField';
import { useDownload } from './useDownload';
import { useDisclosure } from '@mantine/hooks';
import { IoDownloadOutline } from 'react-icons/io5';

interface ExportDialogProps {
  /** The dialog starts with these, and changes only its own copy. */
  filters: AssessmentFilters;
  onClose: () => void;
}

function describeRecords(recordCount: number, { counted, layout }: ExportSelectionQuery): string {
  if (layout === 'fema_ia') return formatCount(recordCount, 'home');
  if (counted === undefined) return formatCount(recordCount, 'property', 'properties');
  if (counted === true) return formatCount(recordCount, 'counted property', 'counted properties');
  return formatCount(recordCount, counted ? 'visit' : 'repeat or excluded visit');
}

function ExportDialog({ filters: listFilters, onClose }: ExportDialogProps): ReactNode {
  const { id, name } = useIncident();
  const { role } = useSession().user;
  const client = useApiClient();
  const queryClient = useQueryClient();
  const startDownload = useDownload();
  const getFilterLabels = useFilterLabels();
  const form = useForm({
    defaultValues: {
      formatName: 'xlsx' as FormatName,
      filters: listFilters,
      listsVisits: false,
      disclosure: { ...DEFAULT_DISCLOSURE, specialNeeds: listFilters.flag === 'special_needs' },
    },
  });
  const { formatName, filters, listsVisits, disclosure } = form.watch();
  const { format, layout } = getFormatQuery(formatName);
  const hasSpecialNeedsFields = layout !== 'fema_ia';
  const defaultCounted = getDefaultCounted(role, filters);
  const counted =
    filters.counted ?? (listsVisits || selectsVisits(filters) ? 'all' : defaultCounted);
  const selection: ExportSelectionQuery = {
    ...filters,
    layout,
    // A layout lists properties, whatever the list shows.
    counted: layout && counted !== true ? defaultCounted : counted,
  };
  const sizeRequest = { params: { id }, query: selection };
  const sizeQuery = useApiQuery('getExportSize', sizeRequest, {
    placeholderData: keepPreviousData,
  });
  const sizeError = sizeQuery.data && findExportSizeError({ format, layout }, sizeQuery.data);

  function changeFilters(changes: AssessmentFilters): void {
    form.clearErrors();
    form.setValue('filters', { ...filters, ...changes }, { shouldDirty: true });
  }

  function changeFormat(value: FormatName): void {
    form.clearErrors();
    form.setValue('formatName', value);
  }

  async function downloadExport(): Promise<void> {
    // The browser does not report a refused download, and the displayed size may be out of date.
    const size = await queryClient.fetchQuery({
      queryKey: ['getExportSize', sizeRequest],
      queryFn: () => client.getExportSize(sizeRequest),
      staleTime: 0,
      retry: false,
    });
    const message = findExportSizeError({ format, layout }, size);
    if (message) throw new ApiError(422, { error: { code: 'validation_failed', message } });
    const query = {
      ...selection,
      format,
      personalData: disclosure.personalData,
      specialNeeds: disclosure.specialNeeds && hasSpecialNeedsFields,
      timeZone: getLocalTimeZone(),
    };
    return startDownload(client.getUrl('exportAssessments', { params: { id }, query }));
  }

  return (
    <FormDialog
      title="Export properties"
      submitLabel="Download"
      form={form}
      onSubmit={downloadExport}
      onClose={onClose}
    >
      <Stack gap="xs">
        <SimpleGrid minColWidth="min(100%, 11rem)" spacing="xs" role="group" aria-label="Filters">
          <MunicipalityFilter filters={filters} onChange={changeFilters} />
          <AreaFilter filters={filters} onChange={changeFilters} />
          <MultipleDesignationFilter filters={filters} onChange={changeFilters} />
          <DamagePercentFilter filters={filters} onChange={changeFilters} />
        </SimpleGrid>
        <QueryState query={sizeQuery} skeletonHeight={21}>
          {({ recordCount, photoCount }) => (
            <Text c="dimmed" role="status" style={{ overflowWrap: 'anywhere' }}>
              <Text span fw={700} c="bright">
                {describeRecords(recordCount, selection)}
                {(format === 'zip' || layout === 'packet') &&
                  `, ${formatCount(photoCount, 'photo')}`}
              </Text>
              {['', name, ...getFilterLabels(filters)].join(' · ')}
            </Text>
          )}
        </QueryState>
        {filters.counted === undefined && !selectsVisits(filters) && (
          <Checkbox
            label="List each visit instead, also repeat and excluded ones"
            disabled={Boolean(layout)}
            checked={listsVisits && !layout}
            onChange={event => form.setValue('listsVisits', event.currentTarget.checked)}
          />
        )}
      </Stack>
      <FormatField value={formatName} onChange={changeFormat} />
      {sizeError && !form.formState.errors.root && <Notice tone="error">{sizeError}</Notice>}
      <DisclosureFields
        value={disclosure}
        flag={filters.flag}
        hasSpecialNeedsFields={hasSpecialNeedsFields}
        onChange={value => form.setValue('disclosure', value)}
      />
    </FormDialog>
  );
}

export function ExportButton({ filters }: { filters: AssessmentFilters }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<IoDownloadOutline />} onClick={open}>
        Export
      </Button>
      {isOpen && <ExportDialog filters={filters} onClose={close} />}
    </>
  );
}
