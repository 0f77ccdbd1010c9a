import { LIMITS, ROUTES, type RouteDefinition, type RouteName } from '@aftermark/domain';
import type { Express, RequestHandler } from 'express';
import { z } from 'zod';
import { createAuthenticator, type Authenticator } from './auth/authenticate';
import { compressResponses } from './http/compressResponses';
import { parseInput } from './http/httpError';
import { createJsonBodyReader } from './http/jsonBody';
import type { RouteHandlers, RouteRequest } from './http/routeHandlers';
import { sendJson } from './http/sendJson';
import { shareLiveReads } from './live/shareLiveReads';
import type { ServerContext } from './serverContext';

type UntypedHandler = (input: Record<keyof RouteRequest<RouteName>, unknown>) => Promise<unknown>;

const emptyQuerySchema = z.strictObject({});

function createRequestHandler(
  { authenticateRequest }: Authenticator,
  route: RouteDefinition,
  handler: UntypedHandler,
): RequestHandler {
  const { access } = route;
  const readBody = createJsonBodyReader(
    access === 'public' ? LIMITS.anonymousBodyBytes : LIMITS.jsonBodyBytes,
  );
  return async (request, response) => {
    // Authentication comes first, so that an anonymous caller cannot make the server buffer a body.
    const session = access === 'public' ? undefined : await authenticateRequest(request, access);
    response.locals.user = session?.user;
    const params = route.params && parseInput(route.params, request.params);
    const query = parseInput(route.query ?? emptyQuerySchema, request.query);
    const body = route.body && parseInput(route.body, await readBody(request, response));
    const result = await handler({ session, params, query, body, request, response });
    if (route.response) sendJson(response, 200, result);
  };
}

function countPathParameters(name: RouteName): number {
  return ROUTES[name].path.split(':').length - 1;
}

/** Registers each route of the catalog with its access rule, validation and handler. */
export function registerRoutes(
  app: Express,
  context: ServerContext,
  handlers: RouteHandlers,
): void {
  const authenticator = createAuthenticator(context);
  const compress = compressResponses();
  const sharingHandlers = shareLiveReads(context.pool, handlers);
  // Literal paths are registered first, so that `/items/:id` does not shadow `/items/count`.
  const names = (Object.keys(handlers) as RouteName[]).sort(
    (left, right) => countPathParameters(left) - countPathParameters(right),
  );
  for (const name of names) {
    const route: RouteDefinition = ROUTES[name];
    const middleware = route.method === 'get' && route.response ? [compress] : [];
    const handler = sharingHandlers[name] as UntypedHandler;
    app[route.method](
      route.path,
      ...middleware,
      createRequestHandler(authenticator, route, handler),
    );
  }
}
