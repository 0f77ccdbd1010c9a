// `documents` is what release 1.0.0 rendered for its fixture's report, and for a second report that
// it issued on that fixture. `rowsByTable` holds the second report's rows.
import { createApiClient } from '@aftermark/api-client';
import { buildSbaTable } from '@aftermark/domain';
import { readFileSync } from 'node:fs';
import { Client } from 'pg';
import { afterAll, expect, test } from 'vitest';
import { documents, rowsByTable } from '../../../test/fixtures/legacyReports.json';
import { ids } from '../../../test/fixtures/releases/1.0.0/manifest.json';
import { readFormattedSheets, readPdfText } from '../../../test/support/api/exportFiles';
import { createTestDatabase } from '../../../test/support/server/testDatabase';
import { startTestServer } from '../../../test/support/server/testServer';
import { createSession } from '../auth/sessionQueries';

const DUMP_URL = new URL('../../../test/fixtures/releases/1.0.0/server.sql', import.meta.url);

const database = await createTestDatabase();
afterAll(database.drop);
const connection = new Client(database.url);
await connection.connect();
await connection.query(readFileSync(DUMP_URL, 'utf8'));
for (const [table, rows] of Object.entries(rowsByTable)) {
  await connection.query(
    `INSERT INTO public.${table} SELECT * FROM json_populate_recordset(NULL::public.${table}, $1)`,
    [rows],
  );
}
await connection.end();
const server = await startTestServer({ database });
afterAll(server.close);
const token = await createSession(server.pool, ids.adminId, 'phone');
const client = createApiClient({ baseUrl: server.url, getToken: () => token });
const params = { id: ids.incidentId };

test.for(documents)(
  'report $number of release 1.0.0 downloads with the same content',
  async expected => {
    const { reports } = await client.listReports({ params });
    const report = reports.find(({ number }) => number === expected.number)!;
    const downloadFile = (format: 'pdf' | 'xlsx') =>
      client.downloadReport({ params: report, query: { format } });

    expect(await readPdfText(await downloadFile('pdf'))).toBe(expected.pdfText);
    expect(await readFormattedSheets(await downloadFile('xlsx'))).toEqual(expected.sheets);
  },
);

test('the next report compares only the figures that release 1.0.0 counted by the same rule', async () => {
  const { number, jurisdiction } = await client.issueReport({
    params,
    body: { lastSentNumber: 2 },
  });

  expect([number, jurisdiction.changes?.counted]).toEqual([3, -3]);
  for (const { cells } of buildSbaTable(jurisdiction).rows)
    expect(cells.slice(2)).toEqual([null, null]);
});
