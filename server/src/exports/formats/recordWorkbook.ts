import type { FileContent } from '../downloadSender';
import type { RecordExport } from '../RecordExport';
import { createWorkbookWriter } from '../workbookWriter';

export async function* renderRecordWorkbook({
  columns,
  records,
  exportedAt,
}: RecordExport): FileContent {
  const writer = await createWorkbookWriter(exportedAt);
  yield* writer.addRecordSheet('Assessments', columns, records.readBatches());
  yield* writer.endWorkbook();
}
