import { createApiClient, type AftermarkClient } from '@aftermark/api-client';
import type { RuntimeConfig } from '../config/RuntimeConfig';
import { createSerialQueue } from '../database/createSerialQueue';
import type { ChangeListener } from '../database/Database';
import { openUserDatabase } from '../database/openUserDatabase';
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
  type Credentials,
} from '../repositories/credentialRepository';
import type { Unsubscribe } from '../services/common';
import type { DeviceServices } from '../services/DeviceServices';
import { startSyncTriggers } from '../sync/startSyncTriggers';
import type { SyncContext } from '../sync/SyncContext';
import { createSyncCoordinator } from '../sync/SyncCoordinator';
import { createTokenRevoker } from '../sync/TokenRevoker';
import type { Preferences } from '../types/preferences';
import type { SessionState } from '../types/session';
import type { SyncStatus } from '../types/sync';
import { authenticateUser } from './authenticateUser';
import type { UserContext } from './UserContext';

/** Bounds the wait for a holder that never releases the session. */
const HOLD_TIMEOUT_MS = 5_000;

/** Opens and closes the context of the signed-in user. No method deletes a database or its key. */
export interface SessionManager {
  getContext(): UserContext | null;
  /** Opens the stored session, if there is one, without a network request. */
  restoreSession(): Promise<void>;
  /** Resolves after the first pull, or when the user closes the browser. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /**
   * Keeps the context open after the session has ended, until the returned function is called, so
   * that a screen which is being unmounted can store its last edits.
   */
  holdSession(): () => void;
  /** Ends the server's sessions of earlier offline sign-outs. */
  revokeEndedSessions(): Promise<void>;
  /** From now on an open session syncs by itself. The headless task does not call this. */
  enableSyncTriggers(): void;
  /** Stops sync and closes the database. The stored session stays. */
  closeSession(): Promise<void>;
}

interface SessionManagerOptions {
  services: DeviceServices;
  config: RuntimeConfig;
  getPreferences(): Preferences;
  loadPreferences(userId: string): Promise<void>;
  onSessionChange(state: SessionState): void;
  /** Called when the user's context is no longer available to new operations. */
  onSessionEnd(): void;
  onSyncStatusChange(status: SyncStatus): void;
  onDataChange: ChangeListener;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { services, config, getPreferences } = options;
  const { errorReporter, keychain, network } = services;
  const enqueueTransition = createSerialQueue();
  const revoker = createTokenRevoker(services, createClient);
  const holds = new Set<Promise<void>>();
  let context: UserContext | null = null;
  let phase: SessionState['phase'] = 'starting';
  let isSigningOut = false;
  let areTriggersEnabled = false;
  let stopTriggers: Unsubscribe | null = null;

  function createClient(token: string | null): AftermarkClient {
    return createApiClient({
      baseUrl: config.serverUrl,
      getToken: () => token,
      clientVersion: `phone/${services.deviceInfo.appVersion}`,
      httpAdapter: network.httpAdapter,
    });
  }

  function publishState(state: SessionState): void {
    phase = state.phase;
    options.onSessionChange(state);
  }

  function handleSyncStatus(status: SyncStatus): void {
    options.onSyncStatusChange(status);
    if (status.failure !== 'signed_out') return;
    const revokedContext = context;
    enqueueTransition(async () => {
      if (context === revokedContext) await endSession(true);
    }).catch((error: unknown) => errorReporter.reportError(error, 'session.end'));
  }

  async function openContext({ token, session }: Credentials): Promise<UserContext> {
    errorReporter.setIdentity({ userId: session.user.id, organizationId: session.organization.id });
    await options.loadPreferences(session.user.id);
    const database = await openUserDatabase(services, session.user.id, options.onDataChange);
    const api = createClient(token);
    const syncContext: SyncContext = {
      services,
      database,
      api,
      token,
      getPreferences,
      getSession: () => session,
      async refreshSession(requestOptions) {
        const newSession = await api.getSession(requestOptions);
        if (isSigningOut || context?.token !== token) return;
        await writeCredentials(keychain, { token, session: newSession });
        session = newSession;
        if (phase === 'signed_in') publishState({ phase, ...session });
      },
    };
    try {
      const sync = await createSyncCoordinator(syncContext, handleSyncStatus);
      return { ...syncContext, sync, enqueuePhotoImport: createSerialQueue() };
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  function startTriggers(): void {
    if (context && areTriggersEnabled) {
      stopTriggers ??= startSyncTriggers(context, context.sync, config.serverUrl);
    }
  }

  async function openStoredSession(shouldAwaitPull: boolean): Promise<void> {
    if (context) return;
    try {
      const credentials = await readCredentials(keychain);
      if (!credentials) return publishState({ phase: 'signed_out', wasRevoked: false });
      context = await openContext(credentials);
    } catch (error) {
      errorReporter.reportError(error, 'session.open');
      return publishState({ phase: 'storage_error' });
    }
    if (shouldAwaitPull) await context.sync.syncRecords('essentials');
    publishState({ phase: 'signed_in', ...context.getSession() });
    startTriggers();
  }

  async function closeContext(): Promise<void> {
    const closingContext = context;
    context = null;
    stopTriggers?.();
    stopTriggers = null;
    await closingContext?.sync.stop();
    await closingContext?.enqueuePhotoImport(closingContext.database.close);
    errorReporter.setIdentity(null);
  }

  function holdSession(): () => void {
    let releaseHold: () => void;
    const hold = new Promise<void>(resolve => (releaseHold = resolve));
    holds.add(hold);
    return () => {
      holds.delete(hold);
      releaseHold();
    };
  }

  function waitForHolds(): Promise<void> {
    return new Promise(resolve => {
      const cancelTimer = services.clock.startTimer(resolve, HOLD_TIMEOUT_MS);
      void Promise.all(holds).then(cancelTimer).then(resolve);
    });
  }

  async function endSession(wasRevoked: boolean): Promise<void> {
    if (context && !wasRevoked) await revoker.enqueueToken(context.token);
    // The flag stops a concurrent `refreshSession` from storing the credentials again.
    isSigningOut = true;
    try {
      await deleteCredentials(keychain);
    } finally {
      isSigningOut = false;
    }
    publishState({ phase: 'signed_out', wasRevoked });
    await waitForHolds();
    options.onSessionEnd();
    void revoker.revokeTokens();
    await closeContext();
  }

  async function signIn(): Promise<void> {
    const credentials = await authenticateUser(services, config.serverUrl, createClient, revoker);
    if (!credentials) return;
    await enqueueTransition(async () => {
      await closeContext();
      await writeCredentials(keychain, credentials);
      await openStoredSession(true);
    });
  }

  return {
    getContext: () => context,
    restoreSession: () =>
      enqueueTransition(async () => {
        if (phase !== 'signed_out') await openStoredSession(false);
        if (phase !== 'storage_error') void revoker.revokeTokens();
      }),
    signIn,
    signOut: () => enqueueTransition(() => endSession(false)),
    holdSession,
    revokeEndedSessions: revoker.revokeTokens,
    enableSyncTriggers() {
      areTriggersEnabled = true;
      startTriggers();
    },
    closeSession: () => enqueueTransition(closeContext).finally(revoker.cancelRetry),
  };
}
