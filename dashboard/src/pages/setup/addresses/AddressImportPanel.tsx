import { formatCount, formatDateTime, type AddressImportReport } from '@aftermark/domain';
import { Button, FileButton, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCloudUploadOutline, IoLocationOutline } from 'react-icons/io5';
import { useApiQuery } from '../../../api/useApiQuery';
import { EmptyState } from '../../../components/EmptyState';
import { Panel } from '../../../components/Panel';
import { QueryState } from '../../../components/QueryState';
import { AddressFileForm } from './AddressFileForm';
import { ImportReport } from './ImportReport';
import { MunicipalityNamesPanel } from './MunicipalityNamesPanel';

export function AddressImportPanel(): ReactNode {
  const summaryQuery = useApiQuery('getAddressSummary', {});
  const [file, setFile] = useState<File | null>(null);
  const [report, setReport] = useState<AddressImportReport | null>(null);

  if (file) {
    return (
      <AddressFileForm
        file={file}
        storedCount={summaryQuery.data?.pointCount ?? 0}
        onClose={newReport => {
          setReport(newReport);
          setFile(null);
        }}
      />
    );
  }

  const fileButton = (
    <FileButton onChange={setFile}>
      {props => (
        <Button {...props} leftSection={<IoCloudUploadOutline />}>
          Choose address file
        </Button>
      )}
    </FileButton>
  );
  return (
    <QueryState query={summaryQuery}>
      {({ pointCount, importedAt, municipalityNames }) => (
        <Stack>
          <Panel title="Addresses" actions={importedAt && fileButton}>
            {importedAt === null ? (
              <EmptyState
                icon={IoLocationOutline}
                title="No addresses yet"
                description="Ask your GIS or 911 office for the county's address points as CSV or GeoJSON. With them, phones find the right address without a signal."
                action={fileButton}
              />
            ) : (
              <Stack>
                <div>
                  <Text fz="h2" fw={700}>
                    {formatCount(pointCount, 'address', 'addresses')}
                  </Text>
                  <Text c="dimmed">
                    Imported {formatDateTime(importedAt)}. Phones download the changes at their next
                    sync.
                  </Text>
                </div>
                {report && <ImportReport report={report} />}
              </Stack>
            )}
          </Panel>
          {municipalityNames.length > 0 && <MunicipalityNamesPanel entries={municipalityNames} />}
        </Stack>
      )}
    </QueryState>
  );
}
