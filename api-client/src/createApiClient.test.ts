import { ApiError, createApiClient, NetworkError } from '@aftermark/api-client';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

const PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title>';
const LICENSE = { licenseStatus: 'active', licenseExpiresAt: '2030-06-30T23:59:59.000Z' };
const SESSION_ERROR = JSON.stringify({ error: { code: 'unauthenticated', message: 'Sign in.' } });

const token = randomUUID();
const params = { id: randomUUID() };

/** Returns a client of a loopback server that passes each request to `handleRequest`. */
async function createClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient({
    baseUrl: `http://127.0.0.1:${port}`,
    getToken: () => token,
    clientVersion: 'phone/1.1.0',
  });
}

function respondWith(statusCode: number, contentType: string, body: string): RequestListener {
  return (_request, response) =>
    response.writeHead(statusCode, { 'Content-Type': contentType }).end(body);
}

it('sends the token, path parameters and query, and returns a download as bytes', async () => {
  const client = await createClient(({ url, headers }, response) =>
    response.setHeader('Content-Type', 'image/jpeg').end(`${url} ${headers.authorization}`),
  );

  const bytes = await client.downloadPhoto({ params, query: { size: 'thumbnail' } });

  expect(new TextDecoder().decode(bytes)).toBe(
    `/photos/${params.id}?size=thumbnail Bearer ${token}`,
  );
});

it('accepts a response with properties that a newer server added', async () => {
  const body = JSON.stringify({ ...LICENSE, seatCount: 5 });
  const client = await createClient(respondWith(200, 'application/json', body));

  expect(await client.getLicense()).toEqual(LICENSE);
});

it("rejects with ApiError for the server's error, also on a download route", async () => {
  const client = await createClient(respondWith(401, 'application/json', SESSION_ERROR));
  const expected = { name: ApiError.name, statusCode: 401, code: 'unauthenticated' };

  await expect(client.getLicense()).rejects.toMatchObject(expected);
  await expect(client.downloadPhoto({ params })).rejects.toMatchObject(expected);
});

it.each([
  [200, 'text/html', PORTAL_PAGE],
  [302, 'text/html', PORTAL_PAGE],
  [401, 'text/html', PORTAL_PAGE],
  [403, 'text/html', PORTAL_PAGE],
  [200, 'application/json', '{"captive":true}'],
  [401, 'application/json', '{"error":"Unauthorized"}'],
  [502, 'application/json', SESSION_ERROR],
])("does not accept %i %s %s as the server's response", async (statusCode, contentType, body) => {
  const client = await createClient(respondWith(statusCode, contentType, body));
  const expected = { name: NetworkError.name, reason: 'invalid_response' };

  await expect(client.getLicense()).rejects.toMatchObject(expected);
  await expect(client.downloadPhoto({ params })).rejects.toMatchObject(expected);
});

it("does not accept a captive portal's redirect target as the server's response", async () => {
  const client = await createClient(({ url }, response) =>
    url === '/portal'
      ? response.end(PORTAL_PAGE)
      : response.writeHead(302, { Location: '/portal' }).end(),
  );

  await expect(client.endSession()).rejects.toMatchObject({ reason: 'invalid_response' });
});

it("names the client's version", async () => {
  const client = await createClient(({ headers }, response) =>
    response.end(JSON.stringify({ remoteKey: headers['aftermark-client'] })),
  );

  expect(await client.uploadPhoto({ params, body: new Blob(['jpeg']) })).toEqual({
    remoteKey: 'phone/1.1.0',
  });
});

it.each([
  [200, { ...LICENSE, licenseStatus: 'future_value' }],
  [409, { error: { code: 'future_value', message: 'Refused.' } }],
])(
  "requires an update for the server's %i response with an unknown value",
  async (statusCode, body) => {
    const client = await createClient((_request, response) =>
      response.writeHead(statusCode, { 'Aftermark-Server': '9.0.0' }).end(JSON.stringify(body)),
    );

    const error = await client.getLicense().catch((reason: unknown) => reason);

    expect(error).toMatchObject({ code: 'update_required', statusCode });
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('future_value');
  },
);

it("treats the server's truncated response as a network failure", async () => {
  const client = await createClient((_request, response) =>
    response.writeHead(200, { 'Aftermark-Server': '9.0.0' }).end('{"licenseStatus":"act'),
  );

  await expect(client.getLicense()).rejects.toMatchObject({ reason: 'invalid_response' });
});

it('reports a timeout when no response arrives', async () => {
  const client = await createClient(() => {});

  await expect(client.getLicense({ timeoutMs: 20 })).rejects.toMatchObject({ reason: 'timeout' });
});

it('reports an abort of an open request', async () => {
  const controller = new AbortController();
  const client = await createClient(() => controller.abort());

  await expect(client.getLicense({ signal: controller.signal })).rejects.toMatchObject({
    reason: 'aborted',
  });
});

it('reports a dropped connection without the token or the request body', async () => {
  const client = await createClient(request => request.socket.destroy());
  const body = { email: 'ana@example.org', role: 'assessor' } as const;

  const error = await client.inviteUser({ body }).catch((reason: unknown) => reason);

  expect(error).toMatchObject({ reason: 'unreachable' });
  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(
    new RegExp(`${token}|${body.email}`),
  );
});
