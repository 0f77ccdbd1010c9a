import type { RuntimeConfig } from './config/RuntimeConfig';
import type { DeviceServices } from './services/DeviceServices';
import type { AppRuntime } from './store/AppRuntime';
import { baseApi } from './store/baseApi';
import { createQueryInvalidator } from './store/createQueryInvalidator';
import { createStore, type AppStore } from './store/createStore';
import { persistPreferences } from './store/persistPreferences';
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
    onSessionChange(state) {
      store.dispatch(setSessionState(state));
      if (state.phase === 'signed_out') store.dispatch(baseApi.util.resetApiState());
    },
    onSyncStatusChange: status => store.dispatch(updateSyncStatus(status)),
    onDataChange: tags => invalidateQueries(tags),
  });
  const store: AppStore = createStore({ sessions, errorReporter });
  const invalidateQueries = createQueryInvalidator(store, clock);
  let preferencesLoad: Promise<void> | undefined;

  async function restoreState(): Promise<void> {
    preferencesLoad ??= persistPreferences(store, services, (preferences, previous) => {
      if (preferences.photoUpload !== previous.photoUpload)
        sessions.getContext()?.sync.requestSync();
    });
    await preferencesLoad;
    await sessions.restoreSession();
  }

  async function runBackgroundSync(): Promise<void> {
    await restoreState();
    const sync = sessions.getContext()?.sync;
    sync?.requestPull();
    await sync?.waitUntilIdle();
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
