import { formatCount, formatInteger, LIMITS, type ImportResult } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCheckmarkCircleOutline, IoGridOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { ChooseFileButton } from '../../components/ChooseFileButton';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { usePropertiesUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';
import { DeskPage } from '../desk/DeskPage';
import { ImportForm } from './ImportForm';
import { ImportTable } from './ImportTable';
import { SkippedRowsPanel } from './SkippedRowsPanel';
import type { SheetUpload } from './useImportDraft';

/** An import that the server has stopped sends no live update. */
const RUNNING_REFETCH_INTERVAL_MS = 2_000;

function ImportWorkspace(): ReactNode {
  const incident = useIncident();
  const getPropertiesUrl = usePropertiesUrl();
  const [file, setFile] = useState<File | null>(null);
  const [outcome, setOutcome] = useState<{ result: ImportResult; upload: SheetUpload } | null>(
    null,
  );
  const importsQuery = useApiQuery(
    'listImports',
    { params: { id: incident.id } },
    {
      refetchInterval: ({ state }) =>
        state.data?.imports.some(entry => entry.state === 'running') && RUNNING_REFETCH_INTERVAL_MS,
    },
  );
  const entries = importsQuery.data?.imports ?? [];

  if (file) {
    return (
      <ImportForm
        file={file}
        runningEntry={entries.find(({ state }) => state === 'running')}
        onCancel={() => setFile(null)}
        onImported={(result, upload) => {
          setOutcome({ result, upload });
          setFile(null);
        }}
      />
    );
  }

  // After a lost response, the entry also counts the records of the first request.
  const importedEntry = entries.find(({ id }) => id === outcome?.result.id);
  const removedCount = importedEntry?.removedCount ?? 0;
  const fileButton = (
    <ChooseFileButton onChange={setFile} inputProps={{ 'aria-label': 'Spreadsheet file' }}>
      Choose spreadsheet
    </ChooseFileButton>
  );
  return (
    <>
      {outcome && !importedEntry?.state.endsWith('undone') && (
        <>
          <Notice
            tone="success"
            icon={IoCheckmarkCircleOutline}
            title="Import finished."
            action={
              <Button
                component={Link}
                to={getPropertiesUrl({})}
                size="compact-sm"
                variant="default"
              >
                View properties
              </Button>
            }
          >
            Added{' '}
            {formatCount(
              Math.max(importedEntry?.createdCount ?? 0, outcome.result.createdCount),
              'record',
            )}{' '}
            from {outcome.upload.query?.fileName}.
            {removedCount > 0 && ` Excluded ${formatCount(removedCount, 'earlier row')}.`}
          </Notice>
          <SkippedRowsPanel groups={outcome.result.skippedRows} upload={outcome.upload} />
        </>
      )}
      <QueryState query={importsQuery}>
        {({ imports }) => (
          <Panel title="Imports" isFlush actions={imports.length > 0 && fileButton}>
            {imports.length > 0 ? (
              <ImportTable entries={imports} />
            ) : (
              <EmptyState
                icon={IoGridOutline}
                title="No spreadsheets yet"
                description={`Import a town’s damage list or an inspection file: CSV or Excel, with up to ${formatInteger(LIMITS.importRows)} rows. Each row gets the same duplicate check as a visit, and nothing is saved until you confirm.`}
                action={fileButton}
              />
            )}
          </Panel>
        )}
      </QueryState>
    </>
  );
}

export function ImportsPage(): ReactNode {
  return (
    <DeskPage tab="/desk/imports">
      <ImportWorkspace />
    </DeskPage>
  );
}
