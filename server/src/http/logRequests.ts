import { CLIENT_VERSION_HEADER, type User } from '@aftermark/domain';
import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

const MAX_CLIENT_VERSION_LENGTH = 40;

export function getRoutePattern({ baseUrl, route }: Request): string | undefined {
  return route && baseUrl + route.path;
}

/** Logs the route pattern and never the URL, whose query may hold a token, position or address. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const user: User | undefined = response.locals.user;
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          statusCode: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
          clientVersion: request.get(CLIENT_VERSION_HEADER)?.slice(0, MAX_CLIENT_VERSION_LENGTH),
          userId: user?.id,
          organizationId: user?.orgId,
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
