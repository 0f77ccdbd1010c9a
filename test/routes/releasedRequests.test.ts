// The requests of release 1.0.0's docs/api.md. Paths and bodies are literals, because the route
// catalog and the typed client change with the server and would hide a break.
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { updateLicense } from '../../server/src/organizations/organizationQueries';
import { createStreetRows, importRows } from '../support/api/addressFiles';
import { submitForm } from '../support/api/signIn';
import { createTestJpeg } from '../support/api/testPhotos';
import { computeSha256 } from '../support/data/computeSha256';
import { useTestServer } from '../support/server/useTestServer';

const server = await useTestServer();
const organization = await server.createOrganization();
const { assessor, reviewer, admin } = organization;

async function sendRequest(route: string, body?: object, { token } = { token: assessor.token }) {
  const [method, path] = route.split(' ');
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, body: await response.json() };
}

async function fetchJson(...request: Parameters<typeof sendRequest>) {
  const { status, body } = await sendRequest(...request);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

function createExampleBody(overrides: object = {}) {
  return {
    mutationId: randomUUID(),
    version: 0,
    status: 'submitted',
    incidentId: organization.incident.id,
    municipalityId: organization.municipality.id,
    street: '31 Onward St',
    lat: 44.20084,
    lng: -72.49227,
    structureType: 'residential',
    designation: 'major',
    ...overrides,
  };
}

function createRecord(overrides?: object, member = assessor) {
  return fetchJson(`PUT /assessments/${randomUUID()}`, createExampleBody(overrides), member);
}

/** Reads the record, changes it and sends it back whole. */
async function editRecord(id: string, changes: object) {
  const record = await fetchJson(`GET /assessments/${id}`);
  return fetchJson(`PUT /assessments/${id}`, { ...record, mutationId: randomUUID(), ...changes });
}

describe('sign-in', () => {
  const credentials = { email: reviewer.user.email, password: reviewer.password };

  test('a native client exchanges a code once, reads its session and signs out', async () => {
    const codeVerifier = randomUUID() + randomUUID();
    const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const page = await fetch(
      `${server.url}/auth/sign-in?redirect_uri=aftermark://auth/callback&state=S&code_challenge=${challenge}&code_challenge_method=S256`,
    );
    const location = (await submitForm(page, credentials)).headers.get('location')!;
    const [, code] = location.match(/^aftermark:\/\/auth\/callback\?code=([^&]+)&state=S$/)!;

    const session = await fetchJson('POST /auth/token', { code, codeVerifier });

    expect((await sendRequest('POST /auth/token', { code, codeVerifier })).status).toBe(401);
    expect(await fetchJson('POST /auth/session', undefined, session)).toMatchObject({
      user: { id: reviewer.user.id },
      organization: { id: organization.id },
    });
    await fetchJson('DELETE /auth/session', undefined, session);
    expect(await sendRequest('POST /auth/session', undefined, session)).toMatchObject({
      status: 401,
      body: { error: { code: 'unauthenticated' } },
    });
  });

  test('the dashboard gets a cookie that another origin cannot write with', async () => {
    const page = await fetch(`${server.url}/auth/dashboard?return_to=/dashboard/review`);
    const { headers } = await submitForm(page, credentials);
    const [cookie, ...attributes] = headers.get('set-cookie')!.split('; ');
    const postFrom = (origin: string) =>
      fetch(`${server.url}/auth/session`, { method: 'POST', headers: { cookie: cookie!, origin } });

    expect(headers.get('location')).toBe('/dashboard/review');
    expect(cookie).toMatch(/^aftermark_session=/);
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict']));
    expect((await postFrom(server.url)).status).toBe(200);
    expect((await postFrom('https://other.example.org')).status).toBe(403);
  });
});

test('errors keep their status, code and details', async () => {
  const { id } = await createRecord();
  const expiredOrganization = await server.createOrganization();
  await updateLicense(server.pool, expiredOrganization.id, { licenseStatus: 'expired' });
  const putNewRecord = (overrides: object, member = assessor) =>
    sendRequest(`PUT /assessments/${randomUUID()}`, createExampleBody(overrides), member);
  const createError = (status: number, code: string, field?: string) => ({
    status,
    body: { error: { code, ...(field && { fieldErrors: { [field]: expect.any(String) } }) } },
  });

  expect([
    await putNewRecord({ version: -1 }, reviewer),
    await putNewRecord({ version: -1 }, expiredOrganization.reviewer),
    await putNewRecord({ incidentId: expiredOrganization.incident.id }),
    await putNewRecord({ street: 'x'.repeat(20 * 2 ** 20) }),
    await putNewRecord({ photos: [{ id: randomUUID(), sha256: 'x' }] }),
    await sendRequest('GET /assessments?unknown=1'),
  ]).toMatchObject([
    createError(403, 'forbidden'),
    createError(403, 'license_expired'),
    createError(404, 'not_found', 'incidentId'),
    createError(413, 'payload_too_large'),
    createError(422, 'validation_failed', 'photos.0.sha256'),
    createError(422, 'validation_failed'),
  ]);
  expect(
    await sendRequest(`PUT /assessments/${id}`, createExampleBody({ designation: 'minor' })),
  ).toMatchObject({
    status: 409,
    body: { error: { code: 'version_conflict' }, currentAssessment: { id, version: 1 } },
  });
  await fetchJson('GET /health', undefined, expiredOrganization.admin);
  await fetchJson('POST /auth/session', undefined, expiredOrganization.admin);
});

describe('writing records', () => {
  test('the example is stored under an upper-case id, and a repeat changes nothing', async () => {
    const [id, body] = [randomUUID(), createExampleBody()];
    const { mutationId, ...fields } = body;

    const record = await fetchJson(`PUT /assessments/${id.toUpperCase()}`, body);

    expect(record).toMatchObject({ ...fields, id, version: 1, estimatedLoss: null });
    expect(await fetchJson(`PUT /assessments/${id}`, body)).toEqual(record);
  });

  test('a batch of 100 returns one result for each body', async () => {
    const assessments = Array.from({ length: 100 }, (_, index) => ({
      ...createExampleBody({ street: `${index + 1} Batch Rd`, lat: 44.3 + index / 1_000 }),
      id: randomUUID(),
    }));

    expect((await fetchJson('POST /assessments/batch', { assessments })).results).toMatchObject(
      assessments.map(({ id }) => ({ id, assessment: { id, version: 1 } })),
    );
  });

  test('a computed loss is recomputed, and an entered one is stored', async () => {
    const values = { structureValue: 20_000_000, damagePercent: 50, lossSource: 'computed' };
    const { id } = await createRecord(values);

    for (const [changes, expectedLoss] of [
      [{ damagePercent: 25 }, 5_000_000],
      [{ estimatedLoss: 700, lossSource: 'entered' }, 700],
      [{ estimatedLoss: 900, lossSource: null }, 900],
    ] as const) {
      await editRecord(id, { status: 'draft' });
      const record = await editRecord(id, { ...changes, status: 'submitted' });
      expect(record.estimatedLoss).toBe(expectedLoss);
    }
  });

  test.for([
    [{ unit: null, environmentalIssues: ['fuel_chemical_spill'] }, {}],
    [{ structureType: 'business', dwellingType: 'single_family' }, { dwellingType: null }],
    [{ specialNeeds: false, specialNeedsCategories: ['oxygen'] }, { specialNeedsCategories: [] }],
    [{ specialNeedsCategories: ['medical_equipment'] }, { specialNeeds: true }],
  ])('%j is stored with %j', async ([fields, derivedFields]) => {
    expect(await createRecord(fields)).toMatchObject({ ...fields, ...derivedFields });
  });

  test('the error for an unknown enum value lists the valid ones', async () => {
    const body = createExampleBody({ environmentalIssues: ['fuel'] });
    const response = await sendRequest(`PUT /assessments/${randomUUID()}`, body);
    expect(response.body.error.message).toContain('fuel_chemical_spill');
  });

  test('a listed photo is sent in the multipart part "file"', async () => {
    const jpeg = await createTestJpeg();
    const photo = {
      id: randomUUID(),
      sha256: computeSha256(jpeg),
      takenAt: '2024-07-11T16:00:00.000Z',
      widthPx: 64,
      heightPx: 48,
    };
    const { id } = await createRecord({ photos: [photo] });
    const upload = new FormData();
    upload.append('file', new Blob([jpeg]), 'photo.jpg');

    const { remoteKey } = await fetchJson(`POST /photos/${photo.id}`, upload);

    expect(await fetchJson(`GET /assessments/${id}`)).toMatchObject({
      photos: [{ ...photo, remoteKey }],
    });
  });
});

describe('reading', () => {
  test('GET /assessments lists by role, with isAddressUnmatched', async () => {
    await importRows(organization, createStreetRows(1));
    const own = await createRecord();
    const other = await createRecord({}, admin);
    const draft = await editRecord((await createRecord()).id, { status: 'draft' });
    async function listIds(query: string, member = assessor) {
      const { assessments } = await fetchJson(`GET /assessments${query}`, undefined, member);
      return [own.id, other.id, draft.id].filter(id => assessments.some(row => row.id === id));
    }

    expect(await listIds('')).toEqual([own.id, draft.id]);
    expect(await listIds('', reviewer)).toEqual([own.id, other.id]);
    expect(await listIds('?status=draft')).toEqual([draft.id]);
    expect(await listIds('?status=draft', admin)).toEqual([]);
    const expected = expect.objectContaining({ id: own.id, isAddressUnmatched: true });
    expect((await fetchJson('GET /assessments')).assessments).toContainEqual(expected);
    expect(await fetchJson(`GET /assessments/${own.id}`)).toEqual(expected);
  });

  test('an event announces a change, which GET /sync returns after the cursor', async () => {
    const { cursor } = await fetchJson('GET /sync');
    const socket = io(server.url, { auth: { token: assessor.token }, transports: ['websocket'] });
    onTestFinished(() => void socket.close());
    await once(socket, 'connect');

    const [, { id }] = await Promise.all([
      once(socket, 'changes'),
      createRecord({ street: '5 Sync Ln', lat: 44 }),
    ]);

    expect(await fetchJson(`GET /sync?since=${encodeURIComponent(cursor)}`)).toMatchObject({
      assessments: [{ id }],
      teamAssessments: [],
      deletedAssessmentIds: [],
      incidents: [],
      municipalities: [],
      hasMore: false,
    });
  });
});
