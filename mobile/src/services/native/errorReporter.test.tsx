import { ApiError } from '@aftermark/api-client';
import { beforeAll, describe, expect, test } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { deviceModules } from '../../../../test/support/native/deviceModules';
import type { ErrorReporter } from '../DeviceServices';
import { createErrorReporter } from './errorReporter';

const { initNativeSdk } = deviceModules.RNSentry;
const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response());

const PRIVATE_VALUES = {
  token: 'secret-session-token',
  street: '31 Onward St',
  lat: 44.20084,
  lng: -72.49227,
  contactName: 'Maria Alvarez',
  contactPhone: '8025550142',
  contactEmail: 'alvarez@example.org',
  carrier: 'Green Mountain Mutual',
  policyNumber: 'HO-448812',
  specialNeedsNote: 'Oxygen concentrator',
};
const PRIVATE_JSON = JSON.stringify(PRIVATE_VALUES);
const GEOCODE_URL = `https://server.invalid/geocode/reverse?lat=${PRIVATE_VALUES.lat}&lng=${PRIVATE_VALUES.lng}`;

const ERRORS_BY_DESCRIPTION = {
  'a message that quotes a record': new SyntaxError(`Unexpected token in ${PRIVATE_JSON}`),
  'a message whose lines resemble stack frames': new Error(
    Object.values(PRIVATE_VALUES)
      .map(value => `\n    at ${value} (${value}:1:2)\n    at ${value} (main.jsbundle:1:2)`)
      .join(''),
  ),
  'a cause and properties': Object.assign(
    new Error('Failed', { cause: new Error(PRIVATE_JSON) }),
    PRIVATE_VALUES,
  ),
  'an HTTP error': new AxiosError(`GET ${GEOCODE_URL} failed`, 'ERR_BAD_RESPONSE', {
    url: GEOCODE_URL,
    data: PRIVATE_JSON,
    headers: { Authorization: `Bearer ${PRIVATE_VALUES.token}` },
  } as InternalAxiosRequestConfig),
  'a refusal by the server': new ApiError(422, {
    error: {
      code: 'validation_failed',
      message: PRIVATE_JSON,
      fieldErrors: { street: PRIVATE_VALUES.street },
    },
  }),
  'a thrown record': PRIVATE_VALUES,
  'a thrown string': PRIVATE_JSON,
};

test('without a DSN, Sentry does not start', () => {
  createErrorReporter(null).reportError(new Error('Failed'), 'sync');
  expect(Sentry.getClient()).toBeUndefined();
  expect(initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let reporter: ErrorReporter;
  let nativeStartCount: number;
  const handleFatalError = jest.fn();

  async function readEnvelope() {
    await Sentry.flush();
    const text = String(fetch.mock.lastCall![1]!.body);
    return { text, event: JSON.parse(text.split('\n')[2]!) };
  }

  function reportError(error: unknown) {
    reporter.reportError(error, 'sync.push');
    return readEnvelope();
  }

  beforeAll(async () => {
    ErrorUtils.setGlobalHandler(handleFatalError);
    reporter = createErrorReporter('https://key@sentry.invalid/1');
    await Sentry.flush();
    nativeStartCount = initNativeSdk.mock.calls.length;
  });

  test.each(Object.entries(ERRORS_BY_DESCRIPTION))(
    'no token, body, address, position or contact reaches Sentry from %s',
    async (_description, error) => {
      reporter.setIdentity({ userId: 'user-1', organizationId: 'organization-1' });
      Sentry.addBreadcrumb({ type: 'http', message: PRIVATE_JSON, data: { url: GEOCODE_URL } });
      Sentry.setContext('record', PRIVATE_VALUES);
      Sentry.setExtra('record', PRIVATE_VALUES);

      const { text, event } = await reportError(error);
      for (const value of Object.values(PRIVATE_VALUES)) expect(text).not.toContain(String(value));
      expect(event.user).toEqual({ id: 'user-1' });
      expect(event.tags).toEqual({ organizationId: 'organization-1', operation: 'sync.push' });
    },
  );

  test('an event keeps the release, the error type and the Hermes stack', async () => {
    const error = new TypeError('Failed');
    error.stack =
      'TypeError: Failed\n    at pushAssessments (address at index.android.bundle:1:4711)';
    const { event } = await reportError(error);
    expect(event).toMatchObject({
      platform: 'javascript',
      release: 'org.aftermark.app@1.0.0+1',
      sdk: { settings: { infer_ip: 'never' } },
      exception: {
        values: [
          {
            type: 'TypeError',
            stacktrace: { frames: [{ function: 'pushAssessments', lineno: 1 }] },
          },
        ],
      },
    });
  });

  test('an event after sign-out has no identity', async () => {
    reporter.setIdentity(null);
    const { event } = await reportError(new Error('Failed'));
    expect([event.user, event.tags]).toEqual([{}, { operation: 'sync.push' }]);
  });

  test('an event has no field beyond the allowlist', async () => {
    const { event } = await reportError(new Error('Failed'));
    expect(Object.keys(event).sort().join(' ')).toBe(
      'dist environment event_id exception level platform release sdk tags timestamp user',
    );
  });

  test('a JavaScript crash is reported without its message', async () => {
    await ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_JSON), true);
    const { text, event } = await readEnvelope();
    expect(event).toMatchObject({ level: 'fatal', exception: { values: [{ type: 'TypeError' }] } });
    expect(text).not.toContain(PRIVATE_VALUES.street);
    expect(handleFatalError).toHaveBeenCalled();
  });

  test('an event is dropped when Sentry is unreachable', async () => {
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await reportError(new RangeError('Failed'));
    expect((await reportError(new Error('Failed'))).text).not.toContain('RangeError');
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test('the native SDK, whose events bypass the allowlist, does not start', () => {
    expect(nativeStartCount).toBe(0);
  });
});
