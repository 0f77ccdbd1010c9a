import express, { type Express } from 'express';
import { createAssessmentHandlers } from './assessments/assessmentHandlers';
import { createSessionHandlers } from './auth/sessionHandlers';
import { createDuplicateHandlers } from './duplicates/duplicateHandlers';
import { handleErrors } from './http/handleErrors';
import { HttpError } from './http/httpError';
import { logRequests } from './http/logRequests';
import { registerRoutes } from './http/registerRoutes';
import { serveDashboard } from './http/serveDashboard';
import { setSecurityHeaders } from './http/setSecurityHeaders';
import { createIncidentHandlers } from './incidents/incidentHandlers';
import { createMunicipalityHandlers } from './municipalities/municipalityHandlers';
import { createPhotoHandlers } from './photos/photoHandlers';
import type { ServerContext } from './serverContext';
import { createSyncHandlers } from './sync/syncHandlers';

export interface AppOptions {
  /** The URIs to which the sign-in page may send an authorization code. */
  redirectUris: readonly string[];
  /** The dashboard's build, served at /dashboard/. */
  dashboardDirectory?: string;
}

export function createApp(
  context: ServerContext,
  { redirectUris, dashboardDirectory }: AppOptions,
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.trustProxy);
  app.use(logRequests(context.logger), setSecurityHeaders(context.settings, redirectUris));

  registerRoutes(app, context, {
    ...createSessionHandlers(context),
    ...createMunicipalityHandlers(context),
    ...createIncidentHandlers(context),
    ...createAssessmentHandlers(context),
    ...createDuplicateHandlers(context),
    ...createSyncHandlers(context),
    ...createPhotoHandlers(context),
  });
  if (dashboardDirectory) app.use(serveDashboard(dashboardDirectory));

  app.use((_request, _response, next) => next(new HttpError('not_found', 'No such route.')));
  app.use(handleErrors(context.logger));
  return app;
}
