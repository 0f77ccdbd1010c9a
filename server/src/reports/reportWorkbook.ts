import type { FileContent } from '../exports/downloadSender';
import type { RowSpool } from '../exports/rowSpool';
import { createWorkbookWriter } from '../exports/workbookWriter';
import type { IssuedReport } from './reportLayout';
import type { ReportRow } from './reportQueries';
import { STREET_SHEET_COLUMNS } from './streetSheetColumns';

export async function* renderReportWorkbook(
  { layout, issuedAt }: IssuedReport,
  rows: RowSpool<ReportRow>,
): FileContent {
  const writer = await createWorkbookWriter(issuedAt);
  for (const [name, tables] of Object.entries(layout.tablesBySheet)) {
    if (tables.length > 0) writer.addTableSheet(name, tables);
  }
  yield* writer.addRecordSheet<ReportRow>(
    'Street sheet',
    [
      { header: 'Municipality', type: 'text', getCell: row => row.municipalityLabel },
      ...STREET_SHEET_COLUMNS,
    ],
    rows.readBatches(),
  );
  yield* writer.endWorkbook();
}
