import {
  NO_DISCLOSURE,
  type ReportPreview,
  type reportRoutes,
  type Session,
} from '@aftermark/domain';
import { createGroupCommitQueue } from '../database/groupCommit';
import type { DownloadSender } from '../exports/downloadSender';
import { toFileName } from '../exports/fileNames';
import { requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { issueReport, previewReport, type ReportRequest } from './buildReport';
import { buildReportRowQuery, findReport, listReports } from './reportQueries';

const RENDERER_NAMES = { pdf: 'reportPdf', xlsx: 'reportWorkbook' } as const;

export function createReportHandlers(
  { pool, notifyChanges }: ServerContext,
  sendDownload: DownloadSender,
): HandlersFor<typeof reportRoutes> {
  // Each open Reports page requests the preview after each change; concurrent requests share one.
  const enqueuePreviewRequest = createGroupCommitQueue<ReportRequest, ReportPreview>({
    maximumGroupSize: Infinity,
    async commitGroup(_incidentId, requests) {
      const preview = await previewReport(pool, requests.at(-1)!);
      return requests.map(() => preview);
    },
  });

  async function getReportRequest(session: Session, incidentId: string): Promise<ReportRequest> {
    return {
      session,
      incident: await requireIncident(pool, session.user.orgId, incidentId),
    };
  }

  return {
    async previewReport({ session, params }) {
      return enqueuePreviewRequest(params.id, await getReportRequest(session, params.id));
    },

    async issueReport({ session, params, body }) {
      const report = await issueReport(pool, await getReportRequest(session, params.id), body);
      notifyChanges(session.user.orgId);
      return report;
    },

    async listReports({ session, params }) {
      const { incident } = await getReportRequest(session, params.id);
      return { reports: await listReports(pool, incident.id) };
    },

    downloadReport: ({ session, params, query: { format }, response }) =>
      sendDownload({ session, response }, async (spoolRows, renderFile) => {
        const report = requireFound(await findReport(pool, session.user.orgId, params.id));
        const spool = await spoolRows(buildReportRowQuery(report));
        return {
          ...NO_DISCLOSURE,
          incidentId: report.incident.id,
          fileName: `${toFileName(report.incident.name)} Initial Damage Assessment ${report.number}.${format}`,
          format,
          filters: null,
          recordCount: spool.rowCount,
          content: renderFile(RENDERER_NAMES[format], report, spool),
        };
      }),
  };
}
