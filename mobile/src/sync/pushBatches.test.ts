import type { AssessmentFields } from '@aftermark/domain';
import { expect } from 'vitest';
import { test as baseTest } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  countRequests,
  interceptRoute,
  PUSH_ROUTE,
  reconnectPhone,
} from '../../../test/support/phone/phoneScenarios';
import {
  createResponse,
  dropConnection,
  type RequestInterceptor,
} from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listPendingIds } from '../repositories/assessmentRepository';
import { TRANSFER_TIMEOUT_MS } from './CycleContext';

const test = baseTest.extend<{
  /** Submits records offline, and reconnects without starting a cycle. */
  queueRecords(length: number, overrides?: Partial<AssessmentFields>): Promise<string[]>;
}>({
  queueRecords: ({ phone, organization }, provide) =>
    provide(async (length, overrides) => {
      phone.network.setConnection({ isConnected: false });
      const ids = await Promise.all(
        Array.from({ length }, () => phone.submitAssessment(createFields(organization, overrides))),
      );
      await phone.context.sync.waitUntilIdle();
      phone.network.setConnection({ isConnected: true });
      return ids;
    }),
});

function createProxyError(statusCode: number): RequestInterceptor {
  return async request => createResponse(request, statusCode, '<h1>Proxy error</h1>');
}

function failLargeBatches(phone: TestPhone, maxBytes: number, failRequest: RequestInterceptor) {
  interceptRoute(phone, PUSH_ROUTE, request =>
    Buffer.byteLength(request.config.data) > maxBytes
      ? failRequest(request)
      : request.forwardRequest(),
  );
}

test('queued records are sent in batches of 100', async ({ phone, queueRecords }) => {
  await queueRecords(201);

  await phone.runSync();

  expect(countRequests(phone, PUSH_ROUTE)).toBe(3);
  expect(await listPendingIds(phone.context.database)).toEqual([]);
});

test('a batch of long records is split below a proxy limit of 1 MB', async ({
  phone,
  queueRecords,
}) => {
  const longText = '水'.repeat(10_000);
  await queueRecords(20, { damageDescription: longText, environmentalNote: longText });
  failLargeBatches(phone, 1e6, createProxyError(413));

  expect(await phone.runSync()).toBeNull();
  expect(countRequests(phone, PUSH_ROUTE)).toBe(2);
});

const LARGE_BATCH_FAILURES: Record<string, (phone: TestPhone) => RequestInterceptor> = {
  "gets a proxy's 413": () => createProxyError(413),
  "is committed and gets a proxy's 504": () => request =>
    request.forwardRequest().then(() => createProxyError(504)(request)),
  'loses its connection': () => dropConnection,
  'times out on a slow link': phone => () =>
    new Promise(() => phone.clock.advanceTime(TRANSFER_TIMEOUT_MS)),
};

test.for(Object.keys(LARGE_BATCH_FAILURES))(
  'each record arrives once when every large batch %s',
  async (failure, { phone, organization, queueRecords }) => {
    await queueRecords(12);
    failLargeBatches(phone, 5_000, LARGE_BATCH_FAILURES[failure]!(phone));

    expect(await phone.runSync()).toBeNull();

    const { assessments } = await organization.reviewer.client.listAssessments();
    expect(assessments).toMatchObject(
      Array(12).fill({ version: 1, statusEvents: [{ toStatus: 'submitted' }] }),
    );
  },
);

test('a record that a proxy rejects blocks no other record and no photo', async ({
  phone,
  queueRecords,
}) => {
  const damageDescription = 'Wall leans 2" <see photo>';
  const rejectedIds = await queueRecords(1, { damageDescription });
  const [acceptedId] = await queueRecords(4);
  interceptRoute(phone, PUSH_ROUTE, request =>
    request.config.data.includes('<see')
      ? createProxyError(403)(request)
      : request.forwardRequest(),
  );
  await attachPhoto(phone, acceptedId!);

  expect(await phone.runSync()).toBe('server_error');

  const { database } = phone.context;
  expect(await listPendingIds(database)).toEqual(rejectedIds);
  expect(await countUnsentItems(database)).toMatchObject({ unsentPhotoCount: 0 });
  await reconnectPhone(phone);
  expect(await listPendingIds(database)).toEqual([]);
});

test('a batch is not split while the server is unreachable', async ({ phone, queueRecords }) => {
  await queueRecords(4);
  phone.network.interceptor = createProxyError(502);

  expect(await phone.runSync()).toBe('offline');
  expect(countRequests(phone, PUSH_ROUTE)).toBe(1);
});
