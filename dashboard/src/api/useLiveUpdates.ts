import { connectLiveUpdates } from '@aftermark/api-client';
import { useNetwork } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { refetchSession } from './createQueryClient';
import { createRefetchScheduler } from './createRefetchScheduler';

export type LiveUpdateState = 'connecting' | 'live' | 'offline';

export const ConnectionContext = createContext<LiveUpdateState>('connecting');

/** Refetches the visible data whenever the server reports changes. */
export function useLiveUpdates(): LiveUpdateState {
  const queryClient = useQueryClient();
  const { online: isOnline } = useNetwork();
  const [socketState, setSocketState] = useState<LiveUpdateState>('connecting');

  useEffect(() => {
    if (!isOnline) return undefined;
    return connectLiveUpdates({
      baseUrl: window.location.origin,
      onChanges: createRefetchScheduler(queryClient),
      onConnectionChange: isConnected => {
        setSocketState(isConnected ? 'live' : 'offline');
        // The server also closes the socket when it revokes the session.
        if (!isConnected) refetchSession(queryClient);
      },
    });
  }, [queryClient, isOnline]);

  return isOnline ? socketState : 'offline';
}
