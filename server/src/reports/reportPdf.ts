import type { FileContent } from '../exports/downloadSender';
import { writeHeading } from '../exports/pdf/pdfBlocks';
import { createPdfWriter } from '../exports/pdf/PdfWriter';
import { writeStreetSheet } from '../exports/pdf/writeStreetSheet';
import type { RowSpool } from '../exports/rowSpool';
import type { IssuedReport } from './reportLayout';
import type { ReportRow } from './reportQueries';
import { STREET_SHEET_COLUMNS } from './streetSheetColumns';
import { LEADING_CONTENT_HEIGHT, writeBlock } from './writeBlock';

/** Returns a function that reads the next `rowCount` rows of `spool`. */
function createRowReader(
  spool: RowSpool<ReportRow>,
): (rowCount: number) => AsyncIterable<ReportRow[]> {
  const batches = spool.readBatches();
  let bufferedRows: ReportRow[] = [];
  return async function* readRows(rowCount) {
    for (let remainingCount = rowCount; remainingCount > 0;) {
      if (bufferedRows.length === 0) bufferedRows = (await batches.next()).value;
      const batch = bufferedRows.splice(0, remainingCount);
      remainingCount -= batch.length;
      yield batch;
    }
  };
}

export async function* renderReportPdf(
  { layout, issuedAt }: IssuedReport,
  rows: RowSpool<ReportRow>,
): FileContent {
  const writer = await createPdfWriter({ ...layout.pageTexts, createdAt: issuedAt });
  const readRows = createRowReader(rows);
  for (const [index, { name, blocks, streetSheet }] of layout.sections.entries()) {
    if (index > 0) writer.addPage();
    yield* writer.flushPages();
    writer.sectionName = name;
    writer.document.outline.addItem(name);
    for (const block of blocks) writeBlock(writer, block);
    if (!streetSheet) continue;
    writeHeading(writer, streetSheet, LEADING_CONTENT_HEIGHT);
    yield* writeStreetSheet(writer, STREET_SHEET_COLUMNS, readRows(streetSheet.rowCount));
  }
  yield* writer.endDocument();
}
