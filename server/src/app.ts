import express, { type Express } from 'express';
import { createAddressHandlers } from './addresses/addressHandlers';
import { keepMatchedNames } from './addresses/municipalityNameQueries';
import { createSessionHandlers } from './auth/sessionHandlers';
import { createAreaHandlers } from './coverage/areaHandlers';
import { createCoverageHandlers } from './coverage/coverageHandlers';
import { createOutcomeHandlers } from './coverage/outcomeHandlers';
import { createVisitRequestHandlers } from './coverage/visitRequestHandlers';
import { createBaseMapHandlers } from './baseMap/baseMapHandlers';
import { createDeskHandlers } from './desk/deskHandlers';
import { createAddressExportHandlers } from './exports/addressExportHandlers';
import { createDownloadSender } from './exports/downloadSender';
import { createExportHandlers } from './exports/exportHandlers';
import { createHostedPages } from './hostedPages/hostedPages';
import { handleErrors } from './http/handleErrors';
import { HttpError } from './http/httpError';
import { logRequests } from './http/logRequests';
import { serveDashboard } from './http/serveDashboard';
import { setResponseHeaders } from './http/setResponseHeaders';
import { createImportHandlers } from './imports/importHandlers';
import { createIncidentHandlers } from './incidents/incidentHandlers';
import {
  createMunicipalityHandlers,
  createPlaceHandlers,
} from './municipalities/municipalityHandlers';
import { createFollowUpHandlers } from './overview/followUpHandlers';
import { createOverviewHandlers } from './overview/overviewHandlers';
import { createPhotoHandlers } from './photos/photoHandlers';
import { createAssessmentHandlers } from './recordHandlers/assessmentHandlers';
import { createAttachmentHandlers } from './recordHandlers/attachmentHandlers';
import { createDuplicateHandlers } from './recordHandlers/duplicateHandlers';
import { createGroupHandlers } from './recordHandlers/groupHandlers';
import { registerRoutes } from './registerRoutes';
import { createReportHandlers } from './reports/reportHandlers';
import { createRestoreHandlers } from './restores/restoreHandlers';
import type { ServerContext } from './serverContext';
import { createSyncHandlers } from './sync/syncHandlers';
import { createUserHandlers } from './users/userHandlers';
import { relinkAssessments } from './writes/relinkAssessments';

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
  app.use(logRequests(context.logger), setResponseHeaders(context.settings, redirectUris));

  const sendDownload = createDownloadSender(context);
  const relinkRecords = (organizationId: string): Promise<void> =>
    relinkAssessments(context, organizationId);
  registerRoutes(app, context, {
    ...createSessionHandlers(context),
    ...createUserHandlers(context),
    ...createMunicipalityHandlers(context, relinkRecords, keepMatchedNames),
    ...createPlaceHandlers(context),
    ...createIncidentHandlers(context),
    ...createBaseMapHandlers(context),
    ...createAddressHandlers(context, relinkRecords),
    ...createDeskHandlers(context),
    ...createAssessmentHandlers(context),
    ...createDuplicateHandlers(context),
    ...createGroupHandlers(context),
    ...createSyncHandlers(context),
    ...createPhotoHandlers(context),
    ...createOutcomeHandlers(context),
    ...createAreaHandlers(context),
    ...createVisitRequestHandlers(context),
    ...createCoverageHandlers(context),
    ...createAddressExportHandlers(context, sendDownload),
    ...createAttachmentHandlers(context),
    ...createImportHandlers(context),
    ...createFollowUpHandlers(context),
    ...createOverviewHandlers(context),
    ...createExportHandlers(context, sendDownload),
    ...createReportHandlers(context, sendDownload),
    ...createRestoreHandlers(context),
  });
  app.use('/auth', createHostedPages(context, redirectUris));
  if (dashboardDirectory) app.use(serveDashboard(dashboardDirectory));

  app.use((_request, _response, next) => next(new HttpError('not_found', 'No such route.')));
  app.use(handleErrors(context.logger));
  return app;
}
