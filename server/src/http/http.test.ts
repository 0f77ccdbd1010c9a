import { LIMITS } from '@aftermark/domain';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { version } from '../../package.json';
import { createLogger } from '../createLogger';

const dashboardDirectory = await mkdtemp(path.join(tmpdir(), 'aftermark-dashboard-'));
await mkdir(path.join(dashboardDirectory, 'assets'));
await writeFile(path.join(dashboardDirectory, 'index.html'), 'index');
await writeFile(path.join(dashboardDirectory, 'assets/main.js'), 'script');
afterAll(() => rm(dashboardDirectory, { recursive: true }));

let logText = '';
const logger = createLogger('info', { write: line => (logText += line) });
const server = await useTestServer({
  dashboardDirectory,
  logger,
  settings: { mapTileUrl: 'https://{s}.tiles.example.gov/{z}/{x}/{y}.png' },
});
const organization = await server.createOrganization();
const authorization = `Bearer ${organization.admin.token}`;

describe('request bodies', () => {
  const oversizedBody = JSON.stringify({ name: 'x'.repeat(LIMITS.jsonBodyBytes) });

  test.each([
    ['too many bytes', 413, oversizedBody, {}],
    [
      'too many bytes after decompression',
      413,
      new Uint8Array(gzipSync(oversizedBody)),
      { 'content-encoding': 'gzip' },
    ],
    ['too many values', 413, JSON.stringify(Array(LIMITS.jsonValueCount).fill(0)), {}],
    ['too many levels', 422, '['.repeat(50_000) + ']'.repeat(50_000), {}],
    ['truncated JSON', 422, '{"name":', {}],
    ['invalid compression', 422, '{}', { 'content-encoding': 'gzip' }],
    ['another media type', 422, '{}', { 'content-type': 'text/plain' }],
  ])('a body with %s gets %i and an error code', async (_description, status, body, headers) => {
    const response = await fetch(`${server.url}/incidents`, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json', ...headers },
      body,
    });
    expect(response.status).toBe(status);
    expect(await response.json()).toHaveProperty('error.code');
  });

  test('brackets and quotes inside text do not count as nesting', async () => {
    const damageDescription = `\\"${'['.repeat(LIMITS.jsonDepth * 2)}`;
    expect(await submitAssessment(organization, { damageDescription })).toMatchObject({
      damageDescription,
    });
  });
});

describe('responses', () => {
  test.each([
    ['/unknown', 'not_found'],
    ['/dashboard/assets/missing.js', 'not_found'],
    ['/assessments/%E0%A4%A', 'validation_failed'],
  ])('%s is the JSON error %s', async (urlPath, code) => {
    const response = await fetch(server.url + urlPath, { headers: { authorization } });
    expect(await response.json()).toMatchObject({ error: { code } });
  });

  test('a pull is compressed, not cached, and has the security headers', async () => {
    await submitAssessment(organization);
    const { headers } = await fetch(`${server.url}/sync`, {
      headers: { authorization, 'accept-encoding': 'gzip' },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringMatching(
        /^default-src 'self';.*blob: https:\/\/\*\.tiles\.example\.gov;/,
      ),
    });
  });

  test.each(['/', '/dashboard', '/dashboard/', '/dashboard/assessments/1?status=submitted'])(
    '%s serves the dashboard',
    async urlPath => {
      expect(await (await fetch(server.url + urlPath)).text()).toBe('index');
    },
  );

  test("the dashboard's assets are immutable", async () => {
    const response = await fetch(`${server.url}/dashboard/assets/main.js`);
    expect(response.headers.get('cache-control')).toContain('immutable');
  });
});

test('no token, body, address, position or contact reaches the log', async () => {
  await submitAssessment(organization, { street: '7 Private Ln', contactName: 'Pat Private' });
  await organization.admin.client.listAssessments({ query: { search: 'Private' } });
  await fetch(`${server.url}/auth/invitation?token=Private`);
  for (const statement of ['SELECT $1::uuid', 'INSERT INTO accounts (email) VALUES ($1), ($1)']) {
    await server.pool
      .query(statement, ['Private'])
      .catch(error => logger.error({ err: error }, 'Query failed'));
  }
  await organization.admin.client.reverseGeocode({ query: { lat: 44.20084, lng: -72.49227 } });

  await expect.poll(() => logText).toContain('"route":"/geocode/reverse","statusCode":200');
  expect(logText).toContain('"code":"22P02"');
  for (const privateText of ['Private', '44.20084', organization.admin.token]) {
    expect(logText).not.toContain(privateText);
  }
});

describe('versions', () => {
  test.each([
    ['/health', 200],
    ['/license', 401],
    ['/unknown-route', 404],
    ['/health?unknown=1', 422],
  ])('the response to %s identifies the server', async (requestPath, expectedStatus) => {
    const { status, headers } = await fetch(server.url + requestPath);

    expect([status, headers.get('Aftermark-Server')]).toEqual([expectedStatus, version]);
  });

  test("the log names the client's version", async () => {
    await fetch(`${server.url}/license`, { headers: { 'Aftermark-Client': 'phone/7.8.9' } });

    await expect.poll(() => logText).toContain('"clientVersion":"phone/7.8.9"');
  });
});
