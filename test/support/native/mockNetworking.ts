import { jest } from '@jest/globals';
import type { InternalAxiosRequestConfig } from 'axios';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { FakeApi } from '../../fake-api/createFakeApi';

export interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: { fieldName: string; uri: string }[] };
}

/** Serves React Native's XMLHttpRequest from `api`, and returns the growing list of requests. */
export function mockNetworking(api: FakeApi): NativeRequest[] {
  const requests: NativeRequest[] = [];

  async function handleRequest(requestId: number, request: NativeRequest): Promise<void> {
    requests.push(request);
    const { pathname, searchParams } = new URL(request.url);
    const parts = request.data.formData?.map(
      ({ fieldName, uri }) => [fieldName, new Blob([readFileSync(fileURLToPath(uri))])] as const,
    );
    const { status, headers, data } = await api.httpAdapter({
      method: request.method.toLowerCase(),
      url: pathname,
      params: Object.fromEntries(searchParams),
      headers: { Authorization: request.headers.authorization },
      data: request.data.string ?? new Map(parts),
    } as InternalAxiosRequestConfig);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, request.url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, data]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
  }

  function sendIosRequest(request: NativeRequest, onRequestId: (id: number) => void): void {
    const requestId = requests.length + 1;
    onRequestId(requestId);
    void handleRequest(requestId, request);
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headers: [string, string][],
    data: NativeRequest['data'],
  ): void {
    void handleRequest(requestId, { method, url, headers: Object.fromEntries(headers), data });
  }

  jest
    .mocked(NativeModules.Networking.sendRequest)
    .mockImplementation(Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest);
  return requests;
}
