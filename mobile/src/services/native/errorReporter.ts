import * as Sentry from '@sentry/react-native';
import type { ErrorReporter } from '../ErrorReporter';
import { redactEvent } from './redactEvent';

/** Without `dsn`, neither the JavaScript SDK nor the native SDK starts. */
export function createErrorReporter(dsn: string | null): ErrorReporter {
  if (dsn === null) return { setIdentity: () => undefined, reportError: () => undefined };

  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.nativeReleaseIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    // A native crash does not pass through `beforeSend`. These options limit its content.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableMemoryIntrospection: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // A crash is sent from the cache at the next launch. Older unsent events are dropped.
    maxCacheItems: 1,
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
