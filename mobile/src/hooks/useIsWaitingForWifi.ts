import { useEffect, useState } from 'react';
import type { ConnectionState } from '../services/NetworkService';
import { usePreferences } from '../store/hooks';
import { isUploadAllowed } from '../sync/photoUploader';
import { useServices } from './useRuntime';

/** Whether the phone has a connection that the "Wi-Fi only" setting excludes. */
export function useIsWaitingForWifi(): boolean {
  const { network } = useServices();
  const { photoUpload } = usePreferences();
  const [connection, setConnection] = useState<ConnectionState | null>(null);
  useEffect(() => {
    void network.getConnectionState().then(setConnection);
    return network.subscribeToConnection(setConnection);
  }, [network]);
  return connection !== null && connection.isConnected && !isUploadAllowed(photoUpload, connection);
}
