import { LIMITS, type ExportFormat } from '@aftermark/domain';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import {
  createWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { downloadExport, listLogEntries, readCsv } from '../../../test/support/api/exportFiles';
import { submitWithPhotos } from '../../../test/support/api/testPhotos';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

/** About 20 MB of incompressible text, which exceeds the socket buffers. */
const RECORD_COUNT = 1_000;
const WAIT_OPTIONS = { timeout: 30_000 };

const server = await useTestServer({ settings: { databasePoolSize: 4 } });
const organization = await server.createOrganization();
const createNote = (): string => `ễ${randomBytes(7_400).toString('base64')}`;
await sendWrites(
  organization.assessor,
  Array.from({ length: RECORD_COUNT }, () =>
    createWrite(organization, { damageDescription: createNote(), environmentalNote: createNote() }),
  ),
);

/** Resolves at the response's headers, and reads none of its body. */
async function startDownload(
  { incident, reviewer }: TestOrganization,
  format: ExportFormat,
): Promise<IncomingMessage> {
  const request = get(`${server.url}/incidents/${incident.id}/export?format=${format}`, {
    agent: false,
    headers: { authorization: `Bearer ${reviewer.token}` },
  });
  return (await once(request, 'response'))[0];
}

async function waitForOutcomes(target: TestOrganization, expected: string[]): Promise<void> {
  const listOutcomes = async () =>
    (await listLogEntries(target)).slice(0, expected.length).map(entry => entry.outcome);
  await expect.poll(listOutcomes, WAIT_OPTIONS).toEqual(expected);
}

test('stalled clients hold no database connection, and each gets the snapshot of its start', async () => {
  const responses: IncomingMessage[] = [];
  while (responses.length < LIMITS.openDownloadsPerUser)
    responses.push(await startDownload(organization, 'csv'));

  await submitAssessment(organization, { street: '1 Zinnia Way' });
  await expect(downloadExport(organization, { format: 'csv' })).rejects.toMatchObject({
    code: 'rate_limited',
  });
  const adminCsv = await downloadExport(
    organization,
    { format: 'csv', search: 'Zinnia' },
    organization.admin,
  );
  expect(readCsv(adminCsv)).toHaveLength(1);

  expect(readCsv(await buffer(responses.pop()!))).toHaveLength(RECORD_COUNT);
  for (const response of responses) response.destroy();
  await waitForOutcomes(organization, [
    'completed',
    'completed',
    ...responses.map(() => 'interrupted'),
  ]);
});

test.each(['xlsx', 'geojson', 'zip'] as const)(
  'a client that disconnects ends its %s download',
  async format => {
    (await startDownload(organization, format)).destroy();
    await waitForOutcomes(organization, ['interrupted']);
  },
);

test('an export that fails midway does not look complete', async () => {
  const other = await server.createOrganization();
  const { assessment } = await submitWithPhotos(other, {}, ['Readable', 'Unreadable']);
  const photoPath = path.join(server.settings.mediaDirectory, assessment.photos[1]!.remoteKey!);
  await rm(photoPath);
  await mkdir(photoPath);

  await expect(startDownload(other, 'zip').then(buffer)).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
  await waitForOutcomes(other, ['interrupted']);
});

test('a database connection that is lost during the query gives an error, not a file', async () => {
  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE photos');
  const pendingResponse = startDownload(organization, 'csv');
  await vi.waitUntil(async () => {
    const { rowCount } = await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'SELECT json_build_array%'`,
    );
    return rowCount;
  }, WAIT_OPTIONS);
  lockHolder.release(true);

  const response = (await pendingResponse).resume();
  expect(response.statusCode).toBe(503);
  expect(response.headers['content-disposition']).toBeUndefined();
  expect(
    readCsv(await downloadExport(organization, { format: 'csv', designation: 'major' })),
  ).toEqual([]);
});
