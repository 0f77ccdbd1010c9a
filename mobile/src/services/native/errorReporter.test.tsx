import { ApiError } from '@aftermark/api-client';
import { beforeAll, describe, expect, test } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { deviceModules } from '../../../../test/support/native/deviceModules';
import type { ErrorReporter } from '../ErrorReporter';
import { createErrorReporter } from './errorReporter';

const { addBreadcrumb, captureEnvelope, initNativeSdk } = deviceModules.RNSentry;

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
  let nativeOptions: object;

  /** Returns the envelope that the JavaScript SDK passes to the native transport. */
  async function reportError(error: unknown) {
    reporter.reportError(error, 'sync.push');
    await Sentry.flush();
    const text = Buffer.from(captureEnvelope.mock.lastCall![0], 'base64').toString();
    return { text, event: JSON.parse(text.split('\n')[2]!) };
  }

  beforeAll(async () => {
    reporter = createErrorReporter('https://key@sentry.invalid/1');
    await Sentry.flush();
    nativeOptions = initNativeSdk.mock.lastCall![0];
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
      expect(addBreadcrumb).not.toHaveBeenCalled();
    },
  );

  test('an event keeps the release, the error type and the Hermes stack', async () => {
    const error = new TypeError('Failed');
    error.stack =
      'TypeError: Failed\n    at pushAssessments (address at index.android.bundle:1:4711)';
    const { event } = await reportError(error);
    expect(event).toMatchObject({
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

  test('the native SDK reports crashes without breadcrumbs, screenshots or memory contents', () => {
    expect(nativeOptions).toMatchObject({
      enableNativeCrashHandling: true,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
      enableMemoryIntrospection: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
    });
  });
});
