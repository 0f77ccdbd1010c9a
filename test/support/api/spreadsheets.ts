import type { RequestInput } from '@aftermark/api-client';
import type { ImportMapping, ImportResult, SheetPreview } from '@aftermark/domain';
import { stringify } from 'csv-stringify/sync';
import type { TestOrganization } from '../server/testServer';

type ImportQuery = Omit<NonNullable<RequestInput<'importSpreadsheet'>['query']>, 'mapping'> & {
  mapping?: ImportMapping;
};
/** The bytes of a file, or the rows of a CSV file. */
type Spreadsheet = Uint8Array | unknown[][];
type ImportTarget = Pick<TestOrganization, 'admin' | 'incident'>;

export function createUpload(
  { incident }: ImportTarget,
  file: Spreadsheet,
  { mapping, ...query }: ImportQuery = {},
): RequestInput<'importSpreadsheet'> {
  return {
    params: { id: incident.id },
    query: { ...query, mapping: mapping && JSON.stringify(mapping) },
    body: new Blob([Array.isArray(file) ? stringify(file) : new Uint8Array(file)]),
    timeoutMs: 300_000,
  };
}

export function importSpreadsheet(
  ...input: Parameters<typeof createUpload>
): Promise<ImportResult> {
  return input[0].admin.client.importSpreadsheet(createUpload(...input));
}

export async function previewSpreadsheet(
  ...input: Parameters<typeof createUpload>
): Promise<SheetPreview> {
  return (await input[0].admin.client.previewSpreadsheet(createUpload(...input))).sheet!;
}

/** A town's list, with one row for each of `records`. Their other keys are further columns. */
export function createSheet(records: Record<string, unknown>[]): unknown[][] {
  const rows = records.map((record, index): Record<string, unknown> => ({
    Address: `${index + 1} Elm St`,
    Town: 'Barre city',
    'Structure type': 'House',
    Damage: 'Minor',
    ...record,
  }));
  const headers = [...new Set(rows.flatMap(row => Object.keys(row)))];
  return [headers, ...rows.map(row => headers.map(header => row[header] ?? null))];
}

/** The imported records of the incident, by row number. */
export async function listImportedRecords({ admin, incident }: ImportTarget) {
  const query = { incidentId: incident.id, limit: 1000 };
  const { assessments } = await admin.client.listAssessments({ query });
  return assessments
    .filter(({ source }) => source)
    .sort((left, right) => left.source!.rowNumber! - right.source!.rowNumber!);
}

export function fetchTotals({ admin, incident }: ImportTarget) {
  return admin.client.getIncidentSummary({ params: { id: incident.id } });
}

/** The same organization, with a new incident. */
export async function openEmptyIncident(organization: TestOrganization): Promise<TestOrganization> {
  const incident = await organization.admin.client.createIncident({
    body: { name: `Copy ${crypto.randomUUID()}`, hazardType: 'fire', startDate: '2020-09-27' },
  });
  return { ...organization, incident };
}
