import type { AftermarkClient, RequestInput } from '@aftermark/api-client';
import type { ExportFormat, Report } from '@aftermark/domain';
import { parse } from 'csv-parse/sync';
import excel, { type CellValue, type Workbook } from 'exceljs';
import { buffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';
import { fromBufferPromise } from 'yauzl';

/** Rendering thousands of records can exceed the client's default on a loaded machine. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

type ExportQuery = RequestInput<'exportAssessments'>['query'];

interface ReportTarget {
  incident: { id: string };
  reviewer: { client: AftermarkClient };
}

export function downloadExport(
  { incident, reviewer }: ReportTarget,
  query: ExportQuery,
  { client } = reviewer,
): Promise<Uint8Array> {
  return client.exportAssessments({
    params: { id: incident.id },
    query,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}

export function issueReport(
  { incident, reviewer }: ReportTarget,
  body: RequestInput<'issueReport'>['body'] = {},
): Promise<Report> {
  return reviewer.client.issueReport({ params: { id: incident.id }, body });
}

export function downloadReport(
  { reviewer }: ReportTarget,
  { id }: Report,
  format: 'pdf' | 'xlsx',
): Promise<Uint8Array> {
  return reviewer.client.downloadReport({
    params: { id },
    query: { format },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}

export async function listLogEntries({ incident, reviewer }: ReportTarget) {
  return (await reviewer.client.listExportLog({ params: { id: incident.id } })).entries;
}

export function readCsv(bytes: Uint8Array): Record<string, string>[] {
  return parse(Buffer.from(bytes), { columns: true, bom: true });
}

export function readFeatures(
  bytes: Uint8Array,
): { geometry: unknown; properties: Record<string, unknown> }[] {
  return JSON.parse(Buffer.from(bytes).toString()).features;
}

export function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return new excel.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
}

/** The non-empty rows of a sheet. */
export function getSheetRows(workbook: Workbook, sheetName: string): CellValue[][] {
  const rows: CellValue[][] = [];
  workbook.getWorksheet(sheetName)!.eachRow(row => rows.push((row.values as CellValue[]).slice(1)));
  return rows;
}

/** The rows of a sheet that has one header row, keyed by header. */
export async function readSheetRecords(
  bytes: Uint8Array,
  sheetName = 'Assessments',
): Promise<Record<string, CellValue>[]> {
  const [headers, ...rows] = getSheetRows(await readWorkbook(bytes), sheetName);
  return rows.map(row => Object.fromEntries(headers!.map((header, index) => [header, row[index]])));
}

/** The text of all pages, with each run of white space as one space. */
export async function readPdfText(bytes: Uint8Array): Promise<string> {
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

export async function readArchive(bytes: Uint8Array): Promise<Map<string, Buffer>> {
  const archive = await fromBufferPromise(Buffer.from(bytes));
  const filesByName = new Map<string, Buffer>();
  for await (const entry of archive.eachEntry()) {
    filesByName.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
  }
  return filesByName;
}

export async function readFileText(format: ExportFormat, bytes: Uint8Array): Promise<string> {
  if (format === 'pdf') return readPdfText(bytes);
  if (format === 'xlsx') return JSON.stringify(await readSheetRecords(bytes));
  return (
    format === 'zip' ? [...(await readArchive(bytes)).values()] : Buffer.from(bytes)
  ).toString();
}

/** Each sheet's name and rows. A number or date is followed by its display format. */
export async function readFormattedSheets(bytes: Uint8Array): Promise<[string, string[]][]> {
  return (await readWorkbook(bytes)).worksheets.map(sheet => {
    const lines: string[] = [];
    sheet.eachRow(row => {
      const cells: string[] = [];
      row.eachCell({ includeEmpty: true }, ({ value, numFmt }) => {
        const isText = value === null || typeof value === 'string';
        cells.push(isText ? (value ?? '') : `${JSON.stringify(value)} as ${numFmt}`);
      });
      lines.push(cells.join(' | '));
    });
    return [sheet.name, lines];
  });
}
