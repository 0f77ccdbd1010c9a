import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { toHttpError, type HttpError } from './httpError';
import { getRoutePattern } from './logRequests';
import { sendJson } from './sendJson';

function sendJsonError(response: Response, error: HttpError): void {
  if (error.code === 'unauthenticated') response.setHeader('WWW-Authenticate', 'Bearer');
  sendJson(response, error.statusCode, error.toResponseBody());
}

function isClientDisconnect({ code, message }: NodeJS.ErrnoException): boolean {
  return code === 'ERR_STREAM_PREMATURE_CLOSE' || code === 'ECONNABORTED' || message === 'aborted';
}

export function handleErrors(logger: Logger, sendError = sendJsonError): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const httpError = toHttpError(error);
    if (httpError.statusCode >= 500 && !isClientDisconnect(error)) {
      logger.error(
        { err: error, method: request.method, route: getRoutePattern(request) },
        'Request failed',
      );
    }
    if (response.headersSent) {
      // Ending the response normally would make a truncated download look complete.
      response.destroy();
      return;
    }
    // A download handler may have set these before it failed.
    response.removeHeader('Content-Disposition');
    response.setHeader('Cache-Control', 'no-store');
    sendError(response, httpError);
  };
}
