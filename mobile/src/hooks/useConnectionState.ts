import { useEffect, useState } from 'react';
import type { ConnectionState } from '../services/DeviceNetwork';
import { useServices } from './useRuntime';

/** The connection as the system reports it, or `null` until it is known. It needs no session. */
export function useConnectionState(): ConnectionState | null {
  const { network } = useServices();
  const [connection, setConnection] = useState<ConnectionState | null>(null);
  useEffect(() => {
    // An event that arrives before the initial reading is the newer one.
    void network.getConnectionState().then(initial => setConnection(current => current ?? initial));
    return network.subscribeToConnection(setConnection);
  }, [network]);
  return connection;
}
