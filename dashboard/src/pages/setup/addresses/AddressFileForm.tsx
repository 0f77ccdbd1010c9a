import {
  formatAddress,
  formatAddressCount,
  formatByteCount,
  formatMoney,
  formatPosition,
  type AddressImportOptions,
  type AddressPreview,
  type SourcePoint,
} from '@aftermark/domain';
import {
  Button,
  Checkbox,
  Fieldset,
  Group,
  Loader,
  Progress,
  Skeleton,
  Stack,
  Text,
} from '@mantine/core';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IMPORT_TIMEOUT_MS, useApiClient } from '../../../api/ApiContext';
import { getErrorMessage, hasErrorCode } from '../../../api/feedback';
import { DataTable, type Column } from '../../../components/DataTable';
import { Eyebrow } from '../../../components/Eyebrow';
import { ignoreRepeatClicks } from '../../../components/ignoreRepeatClicks';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { RetryButton } from '../../../components/QueryState';
import { changeOptions, chooseFile, runImport, useAddressImport } from './addressImportStore';
import { ColumnSelects } from './ColumnSelects';
import { PointPreviewMap } from './PointPreviewMap';
import { RemovalDialog } from './RemovalDialog';
import { SourceSelects } from './SourceSelects';

const PREVIEW_BYTES = 2 * 1024 * 1024;
/** A ZIP archive, which a workbook is too, and a GeoPackage are readable only as a whole. */
const WHOLE_FILE_SIGNATURE = /^(PK|SQLite)/;

const BLANK = '—';

const COLUMNS: Column<SourcePoint>[] = [
  { header: 'Address', renderCell: point => <Text fw={600}>{formatAddress(point)}</Text> },
  { header: 'Municipality', renderCell: point => point.municipalityName ?? BLANK },
  { header: 'ZIP code', renderCell: point => point.postalCode ?? BLANK },
  { header: 'Site type', visibleFrom: 'md', renderCell: point => point.siteType ?? BLANK },
  { header: 'Position', visibleFrom: 'sm', renderCell: point => formatPosition(point) },
  {
    header: 'Structure value',
    align: 'right',
    visibleFrom: 'sm',
    renderCell: ({ structureValue }) =>
      structureValue === null ? BLANK : formatMoney(structureValue),
  },
];

function PointPreviewTable({ points }: { points: SourcePoint[] }): ReactNode {
  return (
    <Stack gap={4}>
      <Eyebrow>First addresses</Eyebrow>
      <Panel isFlush>
        <DataTable label="First addresses" columns={COLUMNS} rows={points} />
      </Panel>
    </Stack>
  );
}

function useAddressPreview(file: File): UseQueryResult<AddressPreview> {
  const client = useApiClient();
  const { fileNumber, options } = useAddressImport();
  const query = { ...options, mode: undefined };
  return useQuery({
    queryKey: ['previewAddressImport', fileNumber, query],
    async queryFn({ signal }) {
      const needsWholeFile =
        WHOLE_FILE_SIGNATURE.test(await file.slice(0, 8).text()) || /\.gpkg\.gz$/i.test(file.name);
      const body = needsWholeFile ? file : file.slice(0, PREVIEW_BYTES);
      return client.previewAddressImport({ query, body, signal, timeoutMs: IMPORT_TIMEOUT_MS });
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
}

/** What the admin must choose before the file can be read; `null` for nothing. */
function describeOpenChoice(preview: AddressPreview, options: AddressImportOptions): string | null {
  if (preview.layers.length > 1 && !options.layer)
    return 'Choose the layer or sheet that holds the addresses.';
  return preview.coordinateSystems.length > 0 && !options.crs ? preview.problem : null;
}

function ImportProgress({ uploadedFraction }: { uploadedFraction: number }): ReactNode {
  return (
    <Stack gap={4}>
      <Text role="status">
        {uploadedFraction < 1 ? 'Reading the file…' : 'Saving addresses…'} You can use the rest of
        the dashboard meanwhile.
      </Text>
      <Progress
        value={Math.round(uploadedFraction * 100)}
        size="lg"
        animated
        aria-label="Import progress"
      />
    </Stack>
  );
}

export function AddressFileForm({
  file,
  storedCount,
}: {
  file: File;
  storedCount: number;
}): ReactNode {
  const [client, queryClient] = [useApiClient(), useQueryClient()];
  const { options, uploadedFraction, report, error: importError } = useAddressImport();
  const { data: preview, error: previewError, isFetching, refetch } = useAddressPreview(file);
  const isImporting = uploadedFraction !== null;
  const openChoice = preview && describeOpenChoice(preview, options);

  async function startImport(maxRemovedCount: number): Promise<void> {
    await runImport(client, maxRemovedCount);
    await queryClient.invalidateQueries();
  }

  return (
    <Panel
      title="Import addresses"
      actions={
        preview && isFetching && <Loader size="sm" role="progressbar" aria-label="Loading" />
      }
    >
      <Fieldset variant="unstyled" disabled={isImporting} miw={0}>
        <Stack>
          <div>
            <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
              {file.name}
            </Text>
            <Text c="dimmed">{formatByteCount(file.size)}</Text>
          </div>
          <SourceSelects preview={preview} options={options} />
          {!preview && isFetching && (
            <Skeleton height={240} role="progressbar" aria-label="Loading" />
          )}
          {preview?.problem && !isFetching && (
            <Notice tone={openChoice ? 'warning' : 'error'}>{openChoice ?? preview.problem}</Notice>
          )}
          {preview && preview.headers.length > 0 && (
            <ColumnSelects preview={preview} options={options} onChange={changeOptions} />
          )}
          {preview && preview.points.length > 0 && (
            <>
              <PointPreviewTable points={preview.points} />
              <PointPreviewMap positions={preview.positions} />
            </>
          )}
          {previewError && (
            <Notice
              tone="error"
              action={
                !hasErrorCode(previewError, 'validation_failed') && (
                  <RetryButton onRetry={refetch} />
                )
              }
            >
              {getErrorMessage(previewError)}
            </Notice>
          )}
          {importError !== null && (
            <Notice
              tone="error"
              title={
                hasErrorCode(importError, 'validation_failed')
                  ? 'Nothing was imported.'
                  : 'The import may not have finished. It is safe to repeat.'
              }
            >
              {getErrorMessage(importError)}
            </Notice>
          )}
          {storedCount > 0 && (
            <Checkbox
              label="This file covers only part of the county"
              description={`Keeps the current ${formatAddressCount(storedCount)}. Otherwise, you confirm the removal of those that the file lacks.`}
              checked={options.mode === 'append'}
              onChange={event =>
                changeOptions({ mode: event.currentTarget.checked ? 'append' : 'replace' })
              }
            />
          )}
          {isImporting && <ImportProgress uploadedFraction={uploadedFraction} />}
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={() => chooseFile(null)}>
              Cancel
            </Button>
            <Button
              onClick={ignoreRepeatClicks(() => startImport(0))}
              loading={isImporting}
              disabled={!isImporting && (isFetching || Boolean(openChoice))}
            >
              Import addresses
            </Button>
          </Group>
        </Stack>
      </Fieldset>
      {report && (
        <RemovalDialog
          report={report}
          onRemove={() => startImport(report.removedCount)}
          onKeep={() => {
            changeOptions({ mode: 'append' });
            void startImport(0);
          }}
          onClose={() => changeOptions({})}
        />
      )}
    </Panel>
  );
}
