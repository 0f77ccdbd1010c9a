// Every event passes `redactEvent`. Sentry's native SDKs stay off, because their events bypass
// `beforeSend` and hold a device id, the locale and the exception's message.
import * as Sentry from '@sentry/react-native';
import { getBuildNumber, getBundleId, getVersion } from 'react-native-device-info';
import type { ErrorReporter } from '../DeviceServices';
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** `Error.stack` starts with the message, and the parser can take a line of it for a frame. */
function redactFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter(({ filename = '', colno }) => BUNDLE_FILE_PATTERN.test(filename) && colno !== undefined)
    .map(({ filename, lineno, colno, in_app, function: functionName = '' }) => ({
      filename,
      lineno,
      colno,
      in_app,
      function: message.includes(functionName) ? undefined : functionName,
    }));
}

function redactException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: redactFrames(stacktrace.frames, value) },
  };
}

/** Copies an allowlist of fields. It omits the error's message, which can quote any value. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, release, dist, environment, sdk } = event;
  return {
    type,
    event_id,
    timestamp,
    // Sentry applies a source map only to an event of this platform.
    platform: 'javascript',
    level,
    release,
    dist,
    environment,
    sdk,
    user: { id: event.user?.id },
    tags: { organizationId: event.tags?.organizationId, operation: event.tags?.operation },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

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
