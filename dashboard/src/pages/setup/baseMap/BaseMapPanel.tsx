import { describeBaseMapFile, formatDateTime, type BaseMapFile } from '@aftermark/domain';
import { Anchor, Button, Code, List, Stack, Text } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import { IoMapOutline } from 'react-icons/io5';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { ChooseFileButton } from '../../../components/ChooseFileButton';
import { ACTIONS_COLUMN, DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { ConfirmDialog } from '../../../components/FormDialog';
import { BaseLayer } from '../../../components/map/BaseLayer';
import { MapFrame } from '../../../components/map/MapFrame';
import { Panel } from '../../../components/Panel';
import { QueryState } from '../../../components/QueryState';
import { ImportStatus } from './ImportStatus';
import { useBaseMapImport } from './useBaseMapImport';

const TIGER_URL = 'https://www.census.gov/cgi-bin/geo/shapefiles/index.php';

const TIGER_LAYERS = [
  { menuPath: 'Roads › All Roads', suffix: 'roads' },
  { menuPath: 'Water › Area Hydrography', suffix: 'areawater' },
  { menuPath: 'Water › Linear Hydrography', suffix: 'linearwater' },
];

function TigerInstructions(): ReactNode {
  return (
    <Panel title="Which files to import">
      <Stack gap="sm" maw="46rem">
        <Text>
          The Census Bureau publishes roads and water for every county, free. On its{' '}
          <Anchor href={TIGER_URL} target="_blank" rel="noreferrer" underline="always">
            TIGER/Line download page
          </Anchor>
          , choose the latest year, each of these layers, and your county. Import the ZIP files as
          they are.
        </Text>
        <List type="ordered" spacing="xs">
          {TIGER_LAYERS.map(({ menuPath, suffix }) => (
            <List.Item key={suffix}>
              <strong>{menuPath}</strong> <Code>tl_YEAR_COUNTY_{suffix}.zip</Code>
            </List.Item>
          ))}
        </List>
        <Text c="dimmed">
          Your GIS or 911 office’s road centerlines and water are usually newer, and work too: a
          zipped shapefile or file geodatabase, a GeoPackage or GeoJSON. New roads replace the
          earlier roads of the same area.
        </Text>
      </Stack>
    </Panel>
  );
}

function FileTable({
  files,
  onRemoved,
}: {
  files: BaseMapFile[];
  onRemoved: () => void;
}): ReactNode {
  const [removedFile, setRemovedFile] = useState<BaseMapFile | null>(null);
  const removeMutation = useApiMutation('deleteBaseMapFile', {
    hasInlineError: true,
    onSuccess: onRemoved,
  });
  return (
    <Panel title="Imported files" isFlush>
      <DataTable
        label="Base map files"
        rows={files}
        columns={[
          {
            header: 'File',
            renderCell: file => (
              <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
                {file.name}
              </Text>
            ),
          },
          { header: 'Content', renderCell: describeBaseMapFile },
          {
            header: 'Imported',
            visibleFrom: 'sm',
            renderCell: file => formatDateTime(file.importedAt),
          },
          {
            ...ACTIONS_COLUMN,
            renderCell: file => (
              <Button
                size="compact-sm"
                variant="default"
                aria-label={`Remove ${file.name}`}
                onClick={() => setRemovedFile(file)}
              >
                Remove
              </Button>
            ),
          },
        ]}
      />
      {removedFile && (
        <ConfirmDialog
          title="Remove this file?"
          submitLabel="Remove"
          tone="error"
          onSubmit={() => removeMutation.mutateAsync({ params: { id: removedFile.id } })}
          onClose={() => setRemovedFile(null)}
        >
          <Text style={{ overflowWrap: 'anywhere' }}>
            The {describeBaseMapFile(removedFile)} of {removedFile.name} will leave every map, on
            phones at their next sync. Addresses and assessments stay as they are.
          </Text>
        </ConfirmDialog>
      )}
    </Panel>
  );
}

export function BaseMapPanel(): ReactNode {
  const filesQuery = useApiQuery('listBaseMapFiles', {});
  const { fileImports, importFiles, clearResults } = useBaseMapImport();
  const resetInput = useRef<() => void>(null);

  const fileButton = (
    <ChooseFileButton
      multiple
      resetRef={resetInput}
      onChange={files => {
        importFiles(files);
        // Otherwise choosing the same file again fires no event.
        resetInput.current?.();
      }}
    >
      Choose map files
    </ChooseFileButton>
  );
  return (
    <QueryState query={filesQuery}>
      {({ files }) => (
        <Stack>
          <Panel title="Base map" actions={files.length > 0 && fileButton}>
            <Stack gap="xs">
              {fileImports.map((fileImport, index) => (
                <ImportStatus key={index} fileImport={fileImport} onRetry={importFiles} />
              ))}
              {files[0] ? (
                <MapFrame
                  key={files.map(file => file.id).join()}
                  label="Preview of the base map"
                  initialBounds={files[0].bounds}
                  minHeight={420}
                >
                  <BaseLayer />
                </MapFrame>
              ) : (
                <EmptyState
                  icon={IoMapOutline}
                  title="No roads or water yet"
                  description="With them, phones draw a street map without a signal, and so does this dashboard. Until then, maps show only your addresses."
                  action={fileButton}
                />
              )}
            </Stack>
          </Panel>
          {files.length > 0 && <FileTable files={files} onRemoved={clearResults} />}
          <TigerInstructions />
        </Stack>
      )}
    </QueryState>
  );
}
