import type { RuntimeConfig } from '../config/RuntimeConfig';
import type { DeviceServices } from '../services/DeviceServices';
import type { SessionManager } from '../usecases/SessionManager';
import type { AppStore } from './createStore';

/** Everything below the screens. A process has one, shared by the app and the headless task. */
export interface AppRuntime {
  store: AppStore;
  sessions: SessionManager;
  services: DeviceServices;
  config: RuntimeConfig;
  /** Loads the preferences and the session, without a network request. A repeat does nothing. */
  restoreState(): Promise<void>;
  /** Restores the state and starts the sync triggers. */
  start(): Promise<void>;
  /** Stops sync and closes the database. The user stays signed in. */
  stop(): Promise<void>;
  /** Runs a complete sync cycle, also in a process where `start` was never called. */
  runBackgroundSync(): Promise<void>;
}
