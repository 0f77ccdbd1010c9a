import {
  sumReportGroups,
  type Incident,
  type Report,
  type ReportContent,
  type ReportGroup,
  type ReportPreview,
  type Session,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { runInTransaction } from '../database/transaction';
import { HttpError } from '../http/httpError';
import type { RouteRequest } from '../http/routeHandlers';
import { runReportChecks } from './reportChecks';
import {
  findLatestReport,
  insertReport,
  listReportGroups,
  lockReportNumbers,
  snapshotRecords,
} from './reportQueries';

export interface ReportRequest {
  session: Session;
  incident: Incident;
}

function getNextNumber(previousReport: Report | null): number {
  return (previousReport?.number ?? 0) + 1;
}

function buildContent(
  { session, incident: { orgId, open, ...incident } }: ReportRequest,
  groups: ReportGroup[],
  previousReport: Report | null,
): ReportContent {
  return {
    number: getNextNumber(previousReport),
    incident,
    ...sumReportGroups(session.organization.jurisdictionName, groups, previousReport),
  };
}

export async function previewReport(pool: Pool, request: ReportRequest): Promise<ReportPreview> {
  const { incident } = request;
  const previousReport = await findLatestReport(pool, incident.id);
  const [groups, checks] = await Promise.all([
    listReportGroups(pool, incident),
    runReportChecks(pool, incident.id),
  ]);
  return { ...buildContent(request, groups, previousReport), checks };
}

export function issueReport(
  pool: Pool,
  request: ReportRequest,
  { number, timeZone }: RouteRequest<'issueReport'>['body'],
): Promise<Report> {
  const { session, incident } = request;
  return runInTransaction(pool, async transaction => {
    await lockReportNumbers(transaction, incident.id);
    const previousReport = await findLatestReport(transaction, incident.id);
    const nextNumber = getNextNumber(previousReport);
    if (number !== undefined && number !== nextNumber) {
      throw new HttpError(
        'version_conflict',
        `The next report is number ${nextNumber}, not ${number}. Check the issued reports before you issue another.`,
      );
    }

    const id = randomUUID();
    const issuedAt = new Date().toISOString();
    const groups = await snapshotRecords(transaction, incident, id);
    const report: Report = {
      ...buildContent(request, groups, previousReport),
      id,
      issuedAt,
      timeZone,
      preparerName: session.user.displayName,
      organizationName: session.organization.name,
    };
    await insertReport(transaction, session.user, report);
    return report;
  });
}
