import {
  COVERAGE_STATUS_LABELS,
  DESIGNATION_LABELS,
  type Disclosure,
  type ExportedAddress,
  type RecordColumn,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import type { ExportContext } from '../RecordExport';
import type { RowSpool } from '../rowSpool';
import { createWorkbookWriter } from '../workbookWriter';

export function listAddressColumns({ personalData }: Disclosure): RecordColumn<ExportedAddress>[] {
  return [
    { header: 'Municipality', type: 'text', getCell: row => row.municipalityName },
    { header: 'Street', type: 'text', getCell: row => row.street },
    { header: 'Unit', type: 'text', getCell: row => row.unit },
    { header: 'ZIP code', type: 'text', getCell: row => row.postalCode },
    { header: 'Area', type: 'text', getCell: row => row.areaName },
    { header: 'Status', type: 'text', getCell: row => COVERAGE_STATUS_LABELS[row.status] },
    {
      header: 'Designation',
      type: 'text',
      getCell: ({ designation }) => designation && DESIGNATION_LABELS[designation],
    },
    {
      header: 'Last marked as',
      type: 'text',
      getCell: ({ outcome }) => outcome && COVERAGE_STATUS_LABELS[outcome],
    },
    { header: 'Marked by', type: 'text', getCell: row => row.recordedByName },
    { header: 'Marked at (UTC)', type: 'timestamp', getCell: row => row.recordedAt },
    { header: 'Reason', type: 'text', getCell: row => (personalData ? row.outcomeNote : null) },
    {
      header: 'Visit requested',
      type: 'text',
      getCell: row => (row.hasOpenRequest ? 'Yes' : 'No'),
    },
    { header: 'Latitude', type: 'decimal', getCell: row => row.lat },
    { header: 'Longitude', type: 'decimal', getCell: row => row.lng },
  ];
}

export async function* renderAddressWorkbook(
  { disclosure, exportedAt }: Pick<ExportContext, 'disclosure' | 'exportedAt'>,
  rows: RowSpool<ExportedAddress>,
): FileContent {
  const writer = await createWorkbookWriter(exportedAt);
  yield* writer.addRecordSheet('Addresses', listAddressColumns(disclosure), rows.readBatches());
  yield* writer.endWorkbook();
}
