import express, { type Express } from 'express';
import { createAddressHandlers } from './addresses/addressHandlers';
import { createAssessmentHandlers } from './assessments/assessmentHandlers';
import { createHostedPages } from './auth/pages/hostedPages';
import { createSessionHandlers } from './auth/sessionHandlers';
import { createDuplicateHandlers } from './duplicates/duplicateHandlers';
import { createDownloadSender } from './exports/downloadSender';
import { createExportHandlers } from './exports/exportHandlers';
import { handleErrors } from './http/handleErrors';
import { HttpError } from './http/httpError';
import { logRequests } from './http/logRequests';
import { registerRoutes } from './http/registerRoutes';
import { serveDashboard } from './http/serveDashboard';
import { setSecurityHeaders } from './http/setSecurityHeaders';
import { createIncidentHandlers } from './incidents/incidentHandlers';
import { createMunicipalityHandlers } from './municipalities/municipalityHandlers';
import { createOverviewHandlers } from './overview/overviewHandlers';
import { createPhotoHandlers } from './photos/photoHandlers';
import { createPlaceHandlers } from './places/placeHandlers';
import { createReportHandlers } from './reports/reportHandlers';
import type { ServerContext } from './serverContext';
import { createSyncHandlers } from './sync/syncHandlers';
import { createUserHandlers } from './users/userHandlers';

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

  const sendDownload = createDownloadSender(context);
  registerRoutes(app, context, {
    ...createSessionHandlers(context),
    ...createUserHandlers(context),
    ...createMunicipalityHandlers(context),
    ...createPlaceHandlers(context),
    ...createIncidentHandlers(context),
    ...createAddressHandlers(context),
    ...createAssessmentHandlers(context),
    ...createDuplicateHandlers(context),
    ...createSyncHandlers(context),
    ...createPhotoHandlers(context),
    ...createOverviewHandlers(context),
    ...createExportHandlers(context, sendDownload),
    ...createReportHandlers(context, sendDownload),
  });
  app.use('/auth', createHostedPages(context, redirectUris));
  if (dashboardDirectory) app.use(serveDashboard(dashboardDirectory));

  app.use((_request, _response, next) => next(new HttpError('not_found', 'No such route.')));
  app.use(handleErrors(context.logger));
  return app;
}
