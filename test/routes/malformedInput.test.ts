import {
  errorResponseSchema,
  ROUTES,
  type RouteDefinition,
  type RouteName,
} from '@aftermark/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLogger } from '../../server/src/createLogger';
import { submitAssessment } from '../support/api/assessmentWrites';
import { useTestServer } from '../support/server/useTestServer';
import { createRouteInput, ROUTE_NAMES } from './routeTable';

const FUZZ_OPTIONS = { seed: 20_240_710, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100) };
/** An accepted base map file starts a child process, which compiles its TypeScript source. */
const REQUEST_TIMEOUT_MS = 6_000;

// A batch reports a failed item with status 200, so the log is checked as well as the status.
const loggedErrors: string[] = [];
const server = await useTestServer({
  logger: createLogger('error', { write: line => loggedErrors.push(line) }),
});
const organization = await server.createOrganization();
const { admin } = organization;
await submitAssessment(organization, { street: '1 Main St' });
await submitAssessment(organization, { street: '1 Main St' });

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const EDGE_NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324];
const EDGE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'",
  '"',
  '1e999',
  'NaN',
  '9'.repeat(30),
  'x'.repeat(3_000),
  '__proto__',
  UNKNOWN_ID,
];
const EDGE_DATES = [
  '0000-01-01',
  '2024-02-30',
  '0000-01-01T00:00:00Z',
  '2024-07-10T12:00:00+23:59',
  `2024-07-10T12:00:00.${'1'.repeat(200)}Z`,
];

const scalar = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom<unknown>(null, true, ...EDGE_NUMBERS, ...EDGE_TEXTS, ...EDGE_DATES),
  },
  fc.string({ unit: 'binary' }),
);
const jsonValue = fc.oneof(
  { weight: 4, arbitrary: scalar },
  fc.array(scalar, { maxLength: 2 }),
  fc.jsonValue(),
);
const cursor = fc.oneof(
  fc
    .array(scalar, { maxLength: 4 })
    .map(values => Buffer.from(JSON.stringify([...values, UNKNOWN_ID])).toString('base64url')),
  fc.array(scalar, { maxLength: 3 }).map(values => values.join('.')),
);

interface RawRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  contentType?: string;
}

interface Mutation {
  path: string[];
  value: unknown;
  contentType?: string;
}

function listPaths(value: unknown, prefix: string[]): string[][] {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [prefix, ...entries.flatMap(([key, child]) => listPaths(child, [...prefix, key]))];
}

function replaceValue(target: unknown, [key, ...path]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(Array.isArray(target) ? [] : {}, target) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaceValue(copy[key], path, value) });
}

/** Changes to one parameter, one body field or the body's bytes of a request like `valid`. */
function generateMutations(route: RouteDefinition, valid: RawRequest): fc.Arbitrary<Mutation> {
  const declaredPaths = (['params', 'query', 'body'] as const).flatMap(part => {
    const schema = route[part];
    return schema && 'shape' in schema ? Object.keys(schema.shape).map(key => [part, key]) : [];
  });
  const paths = [...declaredPaths, ...(route.body ? listPaths(valid.body, ['body']) : [])];
  const withInvalidValue = fc
    .constantFrom(...paths)
    .chain(path =>
      (/^(cursor|since)$/.test(path.at(-1)!) ? cursor : jsonValue).map(value => ({ path, value })),
    );
  if (!valid.body) return withInvalidValue;
  const withInvalidBytes = fc.record({
    path: fc.constant<string[]>(['body']),
    value: fc.uint8Array().map(bytes => new Blob([bytes])),
    contentType: fc.constantFrom(
      'application/json',
      'application/json; charset=utf-16',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      'text',
    ),
  });
  return fc.oneof({ weight: 9, arbitrary: withInvalidValue }, withInvalidBytes);
}

function sendRequest(
  route: RouteDefinition,
  { params = {}, query = {}, body, contentType }: RawRequest,
) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(toText(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value].flat().map(item => [name, toText(item)] as [string, string]),
    ),
  );
  const isForm = body instanceof FormData;
  return fetch(`${server.url}${path}?${search}`, {
    method: route.method.toUpperCase(),
    headers: {
      authorization: `Bearer ${admin.token}`,
      ...(!isForm && { 'content-type': contentType ?? 'application/json' }),
    },
    body: isForm || body instanceof Blob ? body : JSON.stringify(body),
  });
}

/** The round trip through UTF-8 replaces unpaired surrogates, which a URL cannot carry. */
function toText(value: unknown): string {
  return Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();
}

function takesInput(name: RouteName): boolean {
  return ['params', 'query', 'body'].some(part => part in ROUTES[name]);
}

test.each(ROUTE_NAMES.filter(takesInput))(
  '%s handles malformed input without a server error',
  { timeout: FUZZ_OPTIONS.numRuns * REQUEST_TIMEOUT_MS },
  async name => {
    const createValidRequest = () => createRouteInput(name, server, organization, admin);
    let validRequest = await createValidRequest();
    const mutations = generateMutations(ROUTES[name], validRequest);
    const property = fc.asyncProperty(mutations, async ({ path, value, contentType }) => {
      const request = replaceValue(validRequest, path, value) as RawRequest;
      const response = await sendRequest(ROUTES[name], { ...request, contentType });
      // The server would treat a repeat of an accepted write as a replay, without storing it.
      if (response.ok && request.body) validRequest = await createValidRequest();
      const text = await response.text();
      expect(loggedErrors.splice(0)).toEqual([]);
      expect(response.status).toBeLessThan(500);
      if (!response.ok)
        expect(errorResponseSchema.safeParse(JSON.parse(text)).error).toBeUndefined();
    });
    await fc.assert(property, FUZZ_OPTIONS);
  },
);

test.each(ROUTE_NAMES)('%s refuses an unknown query parameter', async name => {
  const request = replaceValue(
    await createRouteInput(name, server, organization, admin),
    ['query', 'color'],
    'red',
  );
  const response = await sendRequest(ROUTES[name], request as RawRequest);
  expect(await response.json()).toMatchObject({
    error: { fieldErrors: { color: expect.any(String) } },
  });
});

test.each(['sign-in', 'organization', 'invitation', 'forgot-password', 'reset-password'])(
  'the hosted page %s handles malformed input without a server error',
  async page => {
    const fieldName = fc.constantFrom(
      'email',
      'password',
      'name',
      'token',
      'organization_id',
      'return_to',
      'state',
    );
    const fields = fc.array(fc.tuple(fieldName, scalar.map(toText)), { maxLength: 4 });
    const property = fc.asyncProperty(fields, async entries => {
      const url = `${server.url}/auth/${page}`;
      const body = new URLSearchParams(entries);
      for (const response of [
        await fetch(`${url}?${body}`),
        await fetch(url, { method: 'POST', body }),
      ]) {
        expect(response.status, await response.text()).toBeLessThan(500);
      }
    });
    await fc.assert(property, FUZZ_OPTIONS);
  },
);
