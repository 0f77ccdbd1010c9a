import { connectLiveUpdates } from '@aftermark/api-client';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectionState, DeviceNetwork } from '../DeviceNetwork';

function toConnectionState({ type, isConnected, details }: NetInfoState): ConnectionState {
  return {
    // `null` means unknown, and then a request decides.
    isConnected: isConnected !== false,
    isWifi: type === 'wifi' || type === 'ethernet',
    isMetered: details?.isConnectionExpensive ?? false,
  };
}

export function createDeviceNetwork(): DeviceNetwork {
  // By default NetInfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns a cached state, which misses the changes while iOS suspends the app.
    getConnectionState: async () => toConnectionState(await NetInfo.refresh()),
    subscribeToConnection(listener) {
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') void NetInfo.refresh();
      });
      const unsubscribe = NetInfo.addEventListener(state => listener(toConnectionState(state)));
      return () => {
        appStateSubscription.remove();
        unsubscribe();
      };
    },
    httpAdapter: undefined,
    connectLiveUpdates,
  };
}
