import {
  isLicenseActive,
  ROUTES,
  type Member,
  type RouteDefinition,
  type RouteName,
} from '@aftermark/domain';
import type { InternalAxiosRequestConfig } from 'axios';
import { HttpError, parseInput } from '../../server/src/http/httpError';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';

export interface FakeResponse {
  status: number;
  headers: { 'content-type': string };
  data: string | Uint8Array;
}

const ROUTE_PATTERNS = Object.entries<RouteDefinition>(ROUTES).map(([name, route]) => ({
  name: name as RouteName,
  route,
  pattern: new RegExp(`^${route.method} ${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

function createJsonResponse(status: number, body: unknown): FakeResponse {
  return { status, headers: { 'content-type': 'application/json' }, data: JSON.stringify(body) };
}

function authorizeToken(
  state: FakeState,
  token: string,
  { access }: RouteDefinition,
): Member | undefined {
  if (access === 'public') return undefined;
  const user = state.members.get(state.userIdsByToken.get(token) ?? '');
  if (!user?.active) throw new HttpError('unauthenticated');
  if (access === 'session') return user;
  if (!isLicenseActive(state.organization, Date.now())) throw new HttpError('license_expired');
  if (!access.includes(user.role)) throw new HttpError('forbidden');
  return user;
}

/** Applies the route's access rule and schemas, as the server does, and calls its handler. */
export async function dispatchRequest(
  state: FakeState,
  handlers: FakeHandlers,
  config: InternalAxiosRequestConfig,
): Promise<FakeResponse> {
  try {
    const requestLine = `${config.method} ${config.url}`;
    const match = ROUTE_PATTERNS.find(
      ({ name, pattern }) => name in handlers && pattern.test(requestLine),
    );
    if (!match) throw new HttpError('not_found', `The fake API does not implement ${requestLine}.`);
    const { name, route, pattern } = match;
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const handler = handlers[name] as (request: object) => unknown;
    const result = await handler({
      token,
      user: authorizeToken(state, token, route),
      params: route.params && parseInput(route.params, { ...pattern.exec(requestLine)?.groups }),
      query: route.query && parseInput(route.query, config.params ?? {}),
      body: route.body && parseInput(route.body, JSON.parse(config.data)),
      upload: config.data,
    });
    return result instanceof Uint8Array
      ? { status: 200, headers: { 'content-type': route.downloadTypes![0]! }, data: result }
      : createJsonResponse(200, result);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return createJsonResponse(error.statusCode, error.toResponseBody());
  }
}
