import type { AftermarkClient, RequestOptions } from '@aftermark/api-client';
import type { Session } from '@aftermark/domain';
import type { Database } from '../database/Database';
import type { DeviceServices } from '../services/DeviceServices';
import type { Preferences } from '../types/preferences';

/** The dependencies of one signed-in user. */
export interface SyncContext {
  services: DeviceServices;
  database: Database;
  api: AftermarkClient;
  /** The bearer token, for the live-update socket. */
  token: string;
  getSession(): Session;
  /** Reads the user's role and the organization's license from the server, and stores them. */
  refreshSession(options?: RequestOptions): Promise<void>;
  getPreferences(): Preferences;
}
