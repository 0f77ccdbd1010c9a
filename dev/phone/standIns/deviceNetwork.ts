import { connectLiveUpdates, type HttpAdapter } from '@aftermark/api-client';
import axios, { AxiosError } from 'axios';
import type { Unsubscribe } from '../../../mobile/src/services/common';
import type { ConnectionState, DeviceNetwork } from '../../../mobile/src/services/DeviceNetwork';
import { SLOW_LINK_PATH } from '../../devPaths';
import type { PhoneControls, PhoneControlStore } from '../phoneControls';

const DROP_INTERVAL = 3;
const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><title>Shelter Wi-Fi</title><p>Accept the terms to continue.';

export function isServerReachable({ network }: PhoneControls): boolean {
  return network !== 'offline' && network !== 'captive_portal';
}

function getConnectionState({ network }: PhoneControls): ConnectionState {
  const isCellular = network === 'cellular' || network === 'slow';
  return {
    isConnected: network !== 'offline',
    isWifi: network !== 'offline' && !isCellular,
    isMetered: isCellular || network === 'hotspot',
  };
}

function createHttpAdapter({ getControls }: PhoneControlStore): HttpAdapter {
  const sendRequest = axios.getAdapter('xhr');
  let unreliableRequestCount = 0;

  return async config => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { network } = getControls();
    if (network === 'offline') throw networkError;
    if (network === 'captive_portal') {
      return {
        status: 200,
        statusText: 'OK',
        headers: { 'content-type': 'text/html' },
        data: CAPTIVE_PORTAL_PAGE,
        config,
      };
    }
    if (network === 'unreliable' && ++unreliableRequestCount % DROP_INTERVAL === 0) {
      // Alternates between a lost request and a lost response.
      if (unreliableRequestCount % (2 * DROP_INTERVAL) === 0) await sendRequest(config);
      throw networkError;
    }
    const baseURL = network === 'slow' ? config.baseURL + SLOW_LINK_PATH : config.baseURL;
    const response = await sendRequest({ ...config, baseURL });
    if (!isServerReachable(getControls())) throw networkError;
    return response;
  };
}

export function createDeviceNetwork(controlStore: PhoneControlStore): DeviceNetwork {
  const { getControls, subscribeToControls } = controlStore;

  function subscribeToNetworkMode(listener: () => void): Unsubscribe {
    let previousMode = getControls().network;
    return subscribeToControls(() => {
      if (getControls().network === previousMode) return;
      previousMode = getControls().network;
      listener();
    });
  }

  return {
    httpAdapter: createHttpAdapter(controlStore),
    getConnectionState: async () => getConnectionState(getControls()),
    subscribeToConnection: listener =>
      subscribeToNetworkMode(() => listener(getConnectionState(getControls()))),
    connectLiveUpdates: options => {
      const openSocket = (): Unsubscribe | null =>
        isServerReachable(getControls()) ? connectLiveUpdates(options) : null;
      let closeSocket = openSocket();
      const unsubscribe = subscribeToNetworkMode(() => {
        closeSocket?.();
        options.onConnectionChange?.(false);
        closeSocket = openSocket();
      });
      return () => {
        unsubscribe();
        closeSocket?.();
      };
    },
  };
}
