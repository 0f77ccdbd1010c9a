// Every event passes `redactEvent`. Sentry's native SDKs stay off, because their events bypass
// `beforeSend` and hold a device id, the locale and the exception's message.
import * as Sentry from '@sentry/react-native';
import { getBuildNumber, getBundleId, getVersion } from 'react-native-device-info';
import type { ErrorReporter } from '../ErrorReporter';
import { redactEvent } from './redactEvent';

/** Without `dsn`, Sentry does not start. An event that cannot be sent is dropped. */
export function createErrorReporter(dsn: string | null): ErrorReporter {
  if (dsn === null) return { setIdentity: () => undefined, reportError: () => undefined };

  Sentry.init({
    dsn,
    release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
    dist: getBuildNumber(),
    enableNative: false,
    beforeSend: redactEvent,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    sendDefaultPii: false,
    sendClientReports: false,
  });

  return {
    setIdentity(identity) {
      Sentry.setUser(identity && { id: identity.userId });
      Sentry.setTag('organizationId', identity?.organizationId);
    },
    reportError(error, operation) {
      Sentry.captureException(error, { tags: { operation } });
    },
  };
}
