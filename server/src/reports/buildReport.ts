import {
  buildReportAreas,
  listUnsyncedPhones,
  sumUnsentWork,
  type Coverage,
  type Incident,
  type RecordGroup,
  type Report,
  type ReportContent,
  type ReportPreview,
  type Session,
  type StoredReport,
  type UnsyncedPhone,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { getCoverage } from '../coverage/coverageQueries';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { HttpError } from '../http/httpError';
import type { RouteRequest } from '../http/routeHandlers';
import { listRecordGroups } from '../overview/recordGroupQueries';
import { listMembers } from '../users/userQueries';
import { buildLayout } from './buildLayout';
import { loadReportMap } from './loadReportMap';
import { runReportChecks } from './reportChecks';
import {
  findLatestReport,
  insertReport,
  lockReportNumbers,
  snapshotRecords,
} from './reportQueries';

export interface ReportRequest {
  session: Session;
  incident: Incident;
}

interface ReportSources {
  groups: RecordGroup[];
  coverage: Coverage;
  phones: UnsyncedPhone[];
  previousReport: StoredReport | null;
}

function getNextNumber(previousReport: StoredReport | null): number {
  return (previousReport?.number ?? 0) + 1;
}

async function listPhones(database: Queryable, incident: Incident): Promise<UnsyncedPhone[]> {
  return listUnsyncedPhones(await listMembers(database, incident.orgId), incident, Date.now());
}

function buildContent(
  { session, incident: { orgId, open, ...incident } }: ReportRequest,
  { groups, coverage, phones, previousReport }: ReportSources,
): ReportContent {
  return {
    number: getNextNumber(previousReport),
    incident,
    ...buildReportAreas(session.organization.jurisdictionName, groups, previousReport),
    coverage,
    unsentWork: sumUnsentWork(phones),
  };
}

export async function previewReport(pool: Pool, request: ReportRequest): Promise<ReportPreview> {
  const { incident } = request;
  const previousReport = await findLatestReport(pool, incident.id);
  const phones = await listPhones(pool, incident);
  const [groups, checks, coverage] = await Promise.all([
    listRecordGroups(pool, incident),
    runReportChecks(pool, incident.id),
    getCoverage(pool, incident),
  ]);
  return {
    ...buildContent(request, { groups, coverage, phones, previousReport }),
    checks,
    unsyncedPhones: phones,
    callbackName: previousReport?.callbackName ?? null,
    callbackPhone: previousReport?.callbackPhone ?? null,
  };
}

export function issueReport(
  pool: Pool,
  request: ReportRequest,
  { number, ...input }: RouteRequest<'issueReport'>['body'],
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
    // Read before the records, so that work sent in between is in at least one of the two.
    const phones = await listPhones(transaction, incident);
    const groups = await snapshotRecords(transaction, incident, id);
    const coverage = await getCoverage(transaction, incident);
    const map = await loadReportMap(transaction, incident);
    const report: Report = {
      ...buildContent(request, { groups, coverage, phones, previousReport }),
      ...input,
      id,
      issuedAt,
      preparerName: session.user.displayName,
      organizationName: session.organization.name,
    };
    await insertReport(transaction, session.user, report, buildLayout(report, map));
    return report;
  });
}
