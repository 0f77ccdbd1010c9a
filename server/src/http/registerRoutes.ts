import { LIMITS, ROUTES, type RouteDefinition, type RouteName } from '@aftermark/domain';
import type { Express, RequestHandler } from 'express';
import { z } from 'zod';
import { authenticateRequest } from '../auth/authenticate';
import type { ServerContext } from '../serverContext';
import { compressResponses } from './compressResponses';
import { parseInput } from './httpError';
import { createJsonBodyReader } from './jsonBody';
import type { RouteHandlers, RouteRequest } from './routeHandlers';
import { sendJson } from './sendJson';

type UntypedHandler = (input: Record<keyof RouteRequest<RouteName>, unknown>) => Promise<unknown>;

const emptyQuerySchema = z.strictObject({});

function createRequestHandler(
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler,
): RequestHandler {
  const { access } = route;
  const readBody = createJsonBodyReader(
    access === 'public' ? LIMITS.anonymousBodyBytes : LIMITS.jsonBodyBytes,
  );
  return async (request, response) => {
    // Authentication comes first, so that an anonymous caller cannot make the server buffer a body.
    const session =
      access === 'public' ? undefined : await authenticateRequest(context, request, access);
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
  const compress = compressResponses();
  // Literal paths are registered first, so that `/items/:id` does not shadow `/items/count`.
  const names = (Object.keys(handlers) as RouteName[]).sort(
    (first, second) => countPathParameters(first) - countPathParameters(second),
  );
  for (const name of names) {
    const route: RouteDefinition = ROUTES[name];
    const middleware = route.method === 'get' && route.response ? [compress] : [];
    const handler = handlers[name] as UntypedHandler;
    app[route.method](route.path, ...middleware, createRequestHandler(context, route, handler));
  }
}
