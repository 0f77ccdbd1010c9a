import {
  describeImportChanges,
  describeLostWork,
  describeUnusedHeaders,
  formatAddressCount,
  formatDateTime,
  listImportWarnings,
  type AddressImportReport,
} from '@aftermark/domain';
import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline, IoLocationOutline } from 'react-icons/io5';
import { useApiQuery } from '../../../api/useApiQuery';
import { ChooseFileButton } from '../../../components/ChooseFileButton';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { QueryState } from '../../../components/QueryState';
import { AddressFileForm } from './AddressFileForm';
import { chooseFile, useAddressImport } from './addressImportStore';
import { MunicipalityNamesPanel } from './MunicipalityNamesPanel';

function ImportReport({ report }: { report: AddressImportReport }): ReactNode {
  const warnings = [...listImportWarnings(report), describeLostWork(report.lostWork)].filter(
    Boolean,
  );
  return (
    <>
      <Notice tone="success" icon={IoCheckmarkCircleOutline} title="Import finished.">
        {describeImportChanges(report)}
      </Notice>
      {warnings.length > 0 && <Notice tone="warning">{warnings.join('\n')}</Notice>}
      <Text c="dimmed" style={{ overflowWrap: 'anywhere' }}>
        {describeUnusedHeaders(report.unusedHeaders)}
      </Text>
    </>
  );
}

export function AddressImportPanel(): ReactNode {
  const summaryQuery = useApiQuery('getAddressSummary', {});
  const { file, report } = useAddressImport();
  if (file) return <AddressFileForm file={file} storedCount={summaryQuery.data?.pointCount ?? 0} />;

  const fileButton = <ChooseFileButton onChange={chooseFile}>Choose address file</ChooseFileButton>;
  return (
    <QueryState query={summaryQuery}>
      {({ pointCount, importedAt, municipalityNames }) => (
        <Stack>
          <Panel title="Addresses" actions={importedAt && fileButton}>
            {importedAt === null ? (
              <EmptyState
                icon={IoLocationOutline}
                title="No addresses yet"
                description="Ask your GIS or 911 office for the county’s address points: a zipped shapefile or geodatabase, a GeoPackage, a workbook, CSV or GeoJSON. With them, phones find the right address without a signal."
                action={fileButton}
              />
            ) : (
              <Stack>
                <div>
                  <Text fz="h2" fw={700}>
                    {formatAddressCount(pointCount)}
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
