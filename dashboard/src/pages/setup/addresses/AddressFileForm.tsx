import {
  formatByteCount,
  formatCount,
  MINUTE_MS,
  type AddressImportOptions,
  type AddressImportReport,
} from '@aftermark/domain';
import {
  Button,
  Checkbox,
  Fieldset,
  Group,
  NativeSelect,
  Progress,
  Skeleton,
  Stack,
  Text,
} from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getErrorMessage, hasErrorCode } from '../../../api/feedback';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { ColumnSelects } from './ColumnSelects';
import { PointPreviewTable } from './PointPreviewTable';

const PREVIEW_BYTES = 2 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 30 * MINUTE_MS;

const ENCODING_OPTIONS = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Windows-1252 (Excel CSV)' },
  { value: 'utf-16le', label: 'UTF-16LE (Excel Unicode text)' },
];

interface AddressFileFormProps {
  file: File;
  storedCount: number;
  /** `report` is `null` when the admin cancels. */
  onClose: (report: AddressImportReport | null) => void;
}

export function AddressFileForm({ file, storedCount, onClose }: AddressFileFormProps): ReactNode {
  const [options, setOptions] = useState<AddressImportOptions>({ encoding: 'utf-8' });
  const [isAppend, setIsAppend] = useState(false);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  // The query key cannot tell two files apart, so no preview outlives this form.
  const previewQuery = useApiQuery(
    'previewAddressImport',
    { query: options, body: file.slice(0, PREVIEW_BYTES), timeoutMs: IMPORT_TIMEOUT_MS },
    { placeholderData: keepPreviousData, staleTime: 'static', gcTime: 0 },
  );
  const importMutation = useApiMutation('importAddresses', { hasInlineError: true });
  const preview = previewQuery.data;
  const error = previewQuery.error ?? importMutation.error;
  const canRetryPreview = previewQuery.isError && !hasErrorCode(error, 'validation_failed');

  function changeOptions(changes: AddressImportOptions): void {
    importMutation.reset();
    setOptions({ ...options, ...changes });
  }

  function startImport(): void {
    setUploadedFraction(0);
    importMutation.mutate(
      {
        query: { ...options, mode: isAppend ? 'append' : 'replace' },
        body: file,
        timeoutMs: IMPORT_TIMEOUT_MS,
        // The server reads rows as they arrive, so the upload's progress is also the import's.
        onUploadProgress: ({ progress = 0 }) => setUploadedFraction(progress),
      },
      { onSuccess: report => onClose(report) },
    );
  }

  return (
    <Panel title="Import addresses">
      <Fieldset variant="unstyled" disabled={importMutation.isPending} miw={0}>
        <Stack>
          <Group justify="space-between" align="flex-end">
            <div>
              <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
                {file.name}
              </Text>
              <Text c="dimmed">{formatByteCount(file.size)}</Text>
            </div>
            <NativeSelect
              label="Encoding"
              data={ENCODING_OPTIONS}
              value={options.encoding}
              onChange={event => changeOptions({ encoding: event.currentTarget.value })}
            />
          </Group>
          {previewQuery.isPending && (
            <Skeleton height={240} role="progressbar" aria-label="Loading" />
          )}
          {preview && (
            <ColumnSelects preview={preview} options={options} onChange={changeOptions} />
          )}
          {preview?.problem && <Notice tone="error">{preview.problem}</Notice>}
          {preview && !preview.problem && <PointPreviewTable points={preview.points} />}
          {error && (
            <Notice
              tone="error"
              title={
                hasErrorCode(importMutation.error, 'validation_failed')
                  ? 'Nothing was imported.'
                  : undefined
              }
              action={
                canRetryPreview && (
                  <Button
                    size="compact-sm"
                    variant="default"
                    onClick={() => previewQuery.refetch()}
                  >
                    Retry
                  </Button>
                )
              }
            >
              {getErrorMessage(error)}
            </Notice>
          )}
          {storedCount > 0 && (
            <Checkbox
              label="This file covers only part of the county"
              description={`Keeps the current ${formatCount(storedCount, 'address', 'addresses')}. Otherwise, those that the file lacks are removed.`}
              checked={isAppend}
              onChange={event => setIsAppend(event.currentTarget.checked)}
            />
          )}
          {importMutation.isPending && (
            <Stack gap={4}>
              <Text role="status">
                {uploadedFraction < 1 ? 'Reading the file…' : 'Saving addresses…'} Keep this page
                open.
              </Text>
              <Progress
                value={Math.round(uploadedFraction * 100)}
                size="lg"
                animated
                aria-label="Import progress"
              />
            </Stack>
          )}
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={() => onClose(null)}>
              Cancel
            </Button>
            <Button onClick={startImport} loading={importMutation.isPending}>
              Import addresses
            </Button>
          </Group>
        </Stack>
      </Fieldset>
    </Panel>
  );
}
