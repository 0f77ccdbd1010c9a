import {
  CLIENT_VERSION_HEADER,
  errorResponseSchema,
  ROUTES,
  SERVER_VERSION_HEADER,
  STATUS_CODE_BY_ERROR_CODE,
  type RouteDefinition,
  type RouteName,
} from '@aftermark/domain';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import {
  ApiError,
  NetworkError,
  UnreadableResponseError,
  type NetworkFailureReason,
} from './errors';
import type { AftermarkClient, RequestOptions } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpAdapter = AxiosAdapter;

export interface ApiClientOptions {
  baseUrl: string;
  /** Returns the bearer token. The dashboard omits it and relies on its session cookie. */
  getToken?: () => string | null;
  /** The client's name and version, such as `phone/1.1.0`. */
  clientVersion?: string;
  httpAdapter?: HttpAdapter;
}

interface UntypedInput extends RequestOptions {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function buildPath(route: RouteDefinition, params: UntypedInput['params'] = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

function getFailureReason(error: unknown): NetworkFailureReason {
  if (axios.isCancel(error)) return 'aborted';
  return axios.isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
}

function parseJson(body: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

/** Only a body that matches the route's schema or media type counts as the server's response. */
function readResponse(routeName: RouteName, { status, headers, data }: AxiosResponse): unknown {
  const route: RouteDefinition = ROUTES[routeName];
  if (status >= 300) {
    const result = errorResponseSchema.safeParse(parseJson(data));
    if (result.success && STATUS_CODE_BY_ERROR_CODE[result.data.error.code] === status) {
      throw new ApiError(status, result.data, headers[SERVER_VERSION_HEADER]);
    }
  } else if (route.response) {
    const result = route.response.safeParse(parseJson(data));
    if (result.success) return result.data;
  } else if (route.downloadTypes?.some(type => String(headers['content-type']).startsWith(type))) {
    return new Uint8Array(data);
  }
  const body = headers[SERVER_VERSION_HEADER] && parseJson(data);
  if (body) throw new UnreadableResponseError(status, body);
  throw new NetworkError('invalid_response', routeName);
}

export function createApiClient({
  baseUrl,
  getToken,
  clientVersion,
  httpAdapter,
}: ApiClientOptions): AftermarkClient {
  const http = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    validateStatus: null,
    transformResponse: [],
    transitional: { clarifyTimeoutError: true },
  });

  function getHeaders(): Record<string, string> {
    const token = getToken?.();
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(clientVersion && { [CLIENT_VERSION_HEADER]: clientVersion }),
    };
  }

  async function sendRequest(routeName: RouteName, input: UntypedInput = {}): Promise<unknown> {
    const route: RouteDefinition = ROUTES[routeName];
    const response = await http
      .request({
        method: route.method,
        url: buildPath(route, input.params),
        params: input.query,
        data: input.body,
        headers: { ...getHeaders(), ...(route.uploadType && { 'Content-Type': route.uploadType }) },
        responseType: route.response ? 'text' : 'arraybuffer',
        timeout: input.timeoutMs ?? REQUEST_TIMEOUT_MS,
        signal: input.signal,
        onUploadProgress: input.onUploadProgress,
      })
      .catch((error: unknown) => {
        throw new NetworkError(getFailureReason(error), routeName);
      });
    return readResponse(routeName, response);
  }

  function getUrl(routeName: RouteName, { params, query }: UntypedInput): string {
    return http.getUri({ url: buildPath(ROUTES[routeName], params), params: query });
  }

  const methods = (Object.keys(ROUTES) as RouteName[]).map(routeName => [
    routeName,
    (input?: UntypedInput) => sendRequest(routeName, input),
  ]);
  return { ...Object.fromEntries(methods), getUrl, getHeaders } as AftermarkClient;
}
