import type { User } from '@aftermark/domain';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, whose query may hold a token, position or address. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const user: User | undefined = response.locals.user;
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          statusCode: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
          userId: user?.id,
          organizationId: user?.orgId,
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
