import { createApiClient, type AftermarkClient } from '@aftermark/api-client';
import type { RuntimeConfig } from '../config/RuntimeConfig';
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
import type { Preferences } from '../types/preferences';
import type { SessionState } from '../types/session';
import type { SyncStatus } from '../types/sync';
import { createSerialQueue } from '../utils/createSerialQueue';
import { authenticateUser } from './authenticateUser';
import type { UserContext } from './UserContext';

/** Opens and closes the context of the signed-in user. No method deletes a database or its key. */
export interface SessionManager {
  getContext(): UserContext | null;
  /** Opens the stored session, if there is one, without a network request. */
  restoreSession(): Promise<void>;
  /** Resolves after the first pull, or when the user closes the browser. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** From now on an open session syncs by itself. The headless task does not call this. */
  enableSyncTriggers(): void;
  /** Stops sync and closes the database. The stored session stays. */
  closeSession(): Promise<void>;
}

interface SessionManagerOptions {
  services: DeviceServices;
  config: RuntimeConfig;
  getPreferences(): Preferences;
  onSessionChange(state: SessionState): void;
  onSyncStatusChange(status: SyncStatus): void;
  onDataChange: ChangeListener;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { services, config, getPreferences } = options;
  const { errorReporter, keychain, network } = services;
  const enqueueTransition = createSerialQueue();
  let context: UserContext | null = null;
  let phase: SessionState['phase'] = 'starting';
  let isSigningOut = false;
  let areTriggersEnabled = false;
  let stopTriggers: Unsubscribe | null = null;

  function createClient(token: string | null): AftermarkClient {
    return createApiClient({
      baseUrl: config.serverUrl,
      getToken: () => token,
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
    if (shouldAwaitPull) await context.sync.syncRecords();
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

  async function endSession(wasRevoked: boolean): Promise<void> {
    // The flag stops a concurrent `refreshSession` from storing the credentials again.
    isSigningOut = true;
    try {
      await deleteCredentials(keychain);
    } finally {
      isSigningOut = false;
    }
    // Sign-out works offline; the server's session then expires unused.
    if (!wasRevoked) context?.api.endSession().catch(() => undefined);
    publishState({ phase: 'signed_out', wasRevoked });
    await closeContext();
  }

  async function signIn(): Promise<void> {
    const credentials = await authenticateUser(services, config.serverUrl, createClient);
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
      }),
    signIn,
    signOut: () => enqueueTransition(() => endSession(false)),
    enableSyncTriggers() {
      areTriggersEnabled = true;
      startTriggers();
    },
    closeSession: () => enqueueTransition(closeContext),
  };
}
