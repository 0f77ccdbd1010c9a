import { connectLiveUpdates, type HttpAdapter } from '@aftermark/api-client';
import { STATUS_CODE_BY_ERROR_CODE, type ErrorCode } from '@aftermark/domain';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ConnectionState, DeviceNetwork } from '../../../mobile/src/services/DeviceNetwork';

export interface InterceptedRequest {
  /** Method and path without the query, such as "POST /assessments/batch". */
  route: string;
  config: InternalAxiosRequestConfig;
  /** Delivers the request to the server. It can be called several times, or not at all. */
  forwardRequest(): Promise<AxiosResponse>;
}

export type RequestInterceptor = (request: InterceptedRequest) => Promise<AxiosResponse>;

export interface TestNetwork extends DeviceNetwork {
  /** The route of each request that left the phone. */
  sentRoutes: string[];
  /** Handles each request while the phone is connected. */
  interceptor: RequestInterceptor | null;
  setConnection(changes: Partial<ConnectionState>): void;
}

export function dropConnection(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

export function createResponse(
  { config }: InterceptedRequest,
  status: number,
  body: string | object,
): AxiosResponse {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, statusText: '', headers: {}, config, data };
}

export function createErrorResponse(request: InterceptedRequest, code: ErrorCode): AxiosResponse {
  const error = { code, message: `The test injected ${code}.` };
  return createResponse(request, STATUS_CODE_BY_ERROR_CODE[code], { error });
}

export function createTestNetwork(
  serverAdapter: HttpAdapter = axios.getAdapter('http'),
): TestNetwork {
  const listeners = new Set<(state: ConnectionState) => void>();
  let state: ConnectionState = { isConnected: true, isWifi: true, isMetered: false };

  const network: TestNetwork = {
    sentRoutes: [],
    interceptor: null,
    setConnection(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state));
    },
    getConnectionState: async () => state,
    subscribeToConnection(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    httpAdapter(config) {
      if (!state.isConnected) return dropConnection();
      const route = `${config.method!.toUpperCase()} ${config.url}`;
      const forwardRequest = (): Promise<AxiosResponse> => serverAdapter(config);
      network.sentRoutes.push(route);
      return network.interceptor?.({ route, config, forwardRequest }) ?? forwardRequest();
    },
    connectLiveUpdates,
  };
  return network;
}
