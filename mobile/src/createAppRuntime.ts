import type { RuntimeConfig } from './config/RuntimeConfig';
import type { DeviceServices } from './services/DeviceServices';
import type { AppRuntime } from './store/AppRuntime';
import { baseApi } from './store/baseApi';
import { createPreferenceLoader } from './store/createPreferenceLoader';
import { createQueryInvalidator } from './store/createQueryInvalidator';
import { createStore, type AppStore } from './store/createStore';
import { setSessionState } from './store/sessionSlice';
import { updateSyncStatus } from './store/syncSlice';
import { SYNC_INTERVAL_MINUTES } from './sync/startSyncTriggers';
import { createSessionManager } from './usecases/SessionManager';

/** The composition root. It imports nothing from React Native, so it also runs under Node. */
export function createAppRuntime(services: DeviceServices, config: RuntimeConfig): AppRuntime {
  const { clock, errorReporter, lifecycle } = services;
  const sessions = createSessionManager({
    services,
    config,
    getPreferences: () => store.getState().preferences,
    loadPreferences: (userId): Promise<void> => preferenceLoader.loadUserPreferences(userId),
    onSessionChange: state => store.dispatch(setSessionState(state)),
    onSessionEnd: () => store.dispatch(baseApi.util.resetApiState()),
    onSyncStatusChange: status => store.dispatch(updateSyncStatus(status)),
    onDataChange: tags => invalidateQueries(tags),
  });
  const store: AppStore = createStore({ sessions, errorReporter });
  const invalidateQueries = createQueryInvalidator(store, clock);
  const preferenceLoader = createPreferenceLoader(store, services, (preferences, previous) => {
    if (
      preferences.photoUpload !== previous.photoUpload ||
      preferences.activeIncidentId !== previous.activeIncidentId
    )
      sessions.getContext()?.sync.requestSync();
  });

  async function restoreState(): Promise<void> {
    await preferenceLoader.loadDevicePreferences();
    await sessions.restoreSession();
  }

  async function runBackgroundSync(): Promise<void> {
    await restoreState();
    const sync = sessions.getContext()?.sync;
    sync?.requestPull();
    await Promise.all([sync?.waitUntilIdle(), sessions.revokeEndedSessions()]);
  }

  return {
    store,
    sessions,
    services,
    config,
    restoreState,
    runBackgroundSync,
    async start() {
      sessions.enableSyncTriggers();
      await restoreState();
      await lifecycle
        .scheduleBackgroundTask(SYNC_INTERVAL_MINUTES, runBackgroundSync)
        .catch((error: unknown) => errorReporter.reportError(error, 'sync.schedule'));
    },
    async stop() {
      await sessions.closeSession();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
