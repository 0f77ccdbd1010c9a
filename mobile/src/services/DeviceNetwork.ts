import type { HttpAdapter, LiveUpdateOptions } from '@aftermark/api-client';
import type { Unsubscribe } from './common';

export interface ConnectionState {
  isConnected: boolean;
  isWifi: boolean;
  /** True on cellular data and on a hotspot. */
  isMetered: boolean;
}

export interface DeviceNetwork {
  getConnectionState(): Promise<ConnectionState>;
  subscribeToConnection(listener: (state: ConnectionState) => void): Unsubscribe;
  /** The axios adapter of every API request; `undefined` selects the platform's default. */
  httpAdapter: HttpAdapter | undefined;
  connectLiveUpdates(options: LiveUpdateOptions): Unsubscribe;
}
