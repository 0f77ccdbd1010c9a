import type { FileContent } from '../downloadSender';
import { listRecordColumns, type RecordExport } from '../RecordExport';
import type { ExportRows } from '../recordQueries';
import { createWorkbookWriter } from '../workbookWriter';

export async function* renderRecordWorkbook(
  recordExport: RecordExport,
  records: ExportRows,
): FileContent {
  const writer = await createWorkbookWriter(recordExport.exportedAt);
  yield* writer.addRecordSheet(
    'Assessments',
    listRecordColumns(recordExport),
    records.readBatches(),
  );
  yield* writer.endWorkbook();
}
