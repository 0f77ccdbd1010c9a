import { ApiError } from '@aftermark/api-client';
import { formatCount, formatInteger, type ImportEntry, type ImportResult } from '@aftermark/domain';
import {
  Button,
  Fieldset,
  Group,
  Loader,
  NativeSelect,
  Progress,
  Skeleton,
  Stack,
  Text,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { getErrorMessage, hasErrorCode } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { Caption } from '../../components/Caption';
import { EncodingSelect } from '../../components/EncodingSelect';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { RetryButton } from '../../components/QueryState';
import layout from '../../theme/layout.module.css';
import { ChangedRowsPanel } from './ChangedRowsPanel';
import { ColumnsPanel } from './ColumnsPanel';
import classes from './ImportsPage.module.css';
import { MissingRowsPanel } from './MissingRowsPanel';
import { PreviewCounts } from './PreviewCounts';
import { QuestionsPanel } from './QuestionsPanel';
import { SampleRowsPanel } from './SampleRowsPanel';
import { SkippedRowsPanel } from './SkippedRowsPanel';
import { useImportDraft, type SheetUpload } from './useImportDraft';

interface ImportFormProps {
  file: File;
  runningEntry: ImportEntry | undefined;
  onCancel: () => void;
  onImported: (result: ImportResult, upload: SheetUpload) => void;
}

function ImportProgress({ entry }: { entry: ImportEntry | undefined }): ReactNode {
  const { createdCount = 0, pendingCount = 1 } = entry ?? {};
  return (
    <Stack gap="xxs">
      <Progress
        value={Math.round((100 * createdCount) / (createdCount + pendingCount))}
        size="lg"
        animated
        aria-label="Import progress"
      />
      <Caption role="status">
        Saving records. You can use the rest of the dashboard meanwhile.
      </Caption>
    </Stack>
  );
}

export function ImportForm({
  file,
  runningEntry,
  onCancel,
  onImported,
}: ImportFormProps): ReactNode {
  const { options, setOptions, upload, previewQuery, preview, isUpdating } = useImportDraft(file);
  const mutation = useApiMutation('importSpreadsheet', {
    hasInlineError: true,
    getSuccessMessage: () => `${file.name} is imported.`,
  });
  const { sheet, layerNames = [] } = preview ?? {};
  const { error } = previewQuery;
  const needsEncoding =
    options.encoding ?? (error instanceof ApiError && error.fieldErrors?.encoding);
  const recordCount = sheet ? sheet.newCount + sheet.matchedCount + sheet.changedCount : 0;
  const removedCount = sheet && options.missingRows === 'exclude' ? sheet.missingCount : 0;

  function submitImport(seenImportCount: number): void {
    mutation.mutate(
      { ...upload, query: { ...upload.query, seenImportCount } },
      {
        onSuccess: onImported,
        onError(importError) {
          if (hasErrorCode(importError, 'version_conflict')) void previewQuery.refetch();
        },
      },
    );
  }

  return (
    <Fieldset variant="unstyled" disabled={mutation.isPending} miw={0} mx={0}>
      <Stack>
        <Panel>
          <Group align={layerNames.length > 1 || needsEncoding ? 'flex-end' : 'center'}>
            <Stack gap={0} flex="1 1 12rem" miw={0}>
              <Text fw={700} size="lg">
                {file.name}
              </Text>
              {sheet && (
                <Text c="dimmed">
                  {formatCount(sheet.rowCount, 'row')} ·{' '}
                  {formatCount(sheet.headers.length, 'column')}
                </Text>
              )}
            </Stack>
            {layerNames.length > 1 && (
              <NativeSelect
                label="Sheet"
                data={[
                  { value: '', label: 'Choose the sheet to import…', disabled: true },
                  ...layerNames,
                ]}
                value={options.layer ?? ''}
                onChange={event =>
                  setOptions({ encoding: options.encoding, layer: event.currentTarget.value })
                }
              />
            )}
            {needsEncoding && (
              <EncodingSelect
                value={options.encoding}
                onChange={encoding => setOptions({ layer: options.layer, encoding })}
              />
            )}
            {Object.values(options).some(Boolean) && (
              <Button variant="subtle" color="accent" onClick={() => setOptions({})}>
                Reset choices
              </Button>
            )}
            <Button variant="default" onClick={onCancel}>
              Cancel
            </Button>
          </Group>
        </Panel>
        {error && (
          <Notice
            tone="error"
            action={
              !hasErrorCode(error, 'validation_failed') && (
                <RetryButton onRetry={previewQuery.refetch} />
              )
            }
          >
            {getErrorMessage(error)}
            {!(error instanceof ApiError) &&
              ' If you have saved the file since you chose it, choose it again.'}
          </Notice>
        )}
        {!sheet && isUpdating && <Skeleton height={320} role="progressbar" aria-label="Loading" />}
        {sheet && (
          <div className={`${layout.columns} ${classes.columns}`}>
            <Stack>
              <QuestionsPanel
                questions={sheet.questions}
                answers={options}
                onChange={answers =>
                  setOptions({
                    ...options,
                    ...answers,
                    ...(answers.similarRows && { similarRowExceptions: undefined }),
                  })
                }
              />
              <ChangedRowsPanel
                sheet={sheet}
                options={options}
                onChange={similarRowExceptions => setOptions({ ...options, similarRowExceptions })}
              />
              <MissingRowsPanel sheet={sheet} />
              <ColumnsPanel
                sheet={sheet}
                mapping={options.mapping ?? {}}
                onChange={mapping => setOptions({ ...options, mapping })}
              />
              <SampleRowsPanel rows={sheet.sampleRows} />
              <SkippedRowsPanel groups={sheet.skippedRows} upload={upload} />
            </Stack>
            <div className={classes.summary}>
              <Panel
                title="Preview"
                actions={
                  isUpdating && <Loader size="xs" role="progressbar" aria-label="Updating" />
                }
              >
                <Stack>
                  <PreviewCounts sheet={sheet} removedCount={removedCount} />
                  {sheet.problem && (
                    <Notice tone="warning">
                      {sheet.questions.some(({ message }) => message === sheet.problem)
                        ? 'Answer each question about this file.'
                        : sheet.problem}
                    </Notice>
                  )}
                  {mutation.error && (
                    <Notice tone="error" title="The import may not have finished.">
                      {getErrorMessage(mutation.error)} No row is imported twice.
                    </Notice>
                  )}
                  {mutation.isPending && <ImportProgress entry={runningEntry} />}
                  <Button
                    loading={mutation.isPending}
                    disabled={
                      isUpdating ||
                      error !== null ||
                      sheet.problem !== null ||
                      recordCount + removedCount === 0
                    }
                    onClick={() => submitImport(sheet.importCount)}
                  >
                    Import {formatCount(recordCount, 'row')}
                    {removedCount > 0 && `, exclude ${formatInteger(removedCount)}`}
                  </Button>
                </Stack>
              </Panel>
            </div>
          </div>
        )}
      </Stack>
    </Fieldset>
  );
}
