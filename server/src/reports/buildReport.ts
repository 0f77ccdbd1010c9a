import {
  buildReportAreas,
  createLastSentNumberSchema,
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
import { createFieldError, HttpError } from '../http/httpError';
import type { RouteRequest } from '../http/routeHandlers';
import { listRecordGroups } from '../overview/recordGroupQueries';
import { findIncidentRestore, recordHeartbeat } from '../restores/restoreQueries';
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

type IssueRequestBody = RouteRequest<'issueReport'>['body'];

interface ReportSources {
  number: number;
  groups: RecordGroup[];
  coverage: Coverage;
  phones: UnsyncedPhone[];
  previousReport: StoredReport | null;
}

/** Returns the number of the new report. `storedNumber` is that of the last one stored, or 0. */
function requireNextNumber(
  { number, lastSentNumber }: Pick<IssueRequestBody, 'number' | 'lastSentNumber'>,
  storedNumber: number,
  needsLastSentNumber: boolean,
): number {
  if (needsLastSentNumber && lastSentNumber === undefined) {
    throw new HttpError(
      'validation_failed',
      'The database was restored or moved, and may lack reports that were sent. Enter the last report number sent, under Reports on the dashboard.',
      { fieldErrors: { lastSentNumber: 'Enter the last report number sent, or 0 for none.' } },
    );
  }
  const lastNumber = lastSentNumber ?? storedNumber;
  const nextNumber = Math.max(lastNumber, storedNumber) + 1;
  // Once a report follows the restore, a lower answer is a repeated or outdated request.
  const isOutdated = !needsLastSentNumber && lastNumber < storedNumber;
  const { error } = createLastSentNumberSchema(storedNumber).safeParse(lastNumber);
  if (error && !isOutdated) throw createFieldError('lastSentNumber', error.issues[0]!.message);

  const expectedNumber = number ?? lastNumber + 1;
  if (expectedNumber !== nextNumber) {
    throw new HttpError(
      'version_conflict',
      `The next report is number ${nextNumber}, not ${expectedNumber}. Check the issued reports before you issue another.`,
    );
  }
  return nextNumber;
}

async function listPhones(database: Queryable, incident: Incident): Promise<UnsyncedPhone[]> {
  return listUnsyncedPhones(await listMembers(database, incident.orgId), incident, Date.now());
}

function buildContent(
  { session, incident: { orgId, open, ...incident } }: ReportRequest,
  { number, groups, coverage, phones, previousReport }: ReportSources,
): ReportContent {
  return {
    number,
    previousNumber: previousReport?.number ?? null,
    incident,
    ...buildReportAreas(session.organization.jurisdictionName, groups, previousReport),
    coverage,
    unsentWork: sumUnsentWork(phones),
  };
}

export async function previewReport(pool: Pool, request: ReportRequest): Promise<ReportPreview> {
  const { incident } = request;
  const previousReport = await findLatestReport(pool, incident.id);
  const number = (previousReport?.number ?? 0) + 1;
  const { needsLastSentNumber } = await findIncidentRestore(pool, incident);
  const phones = await listPhones(pool, incident);
  const [groups, checks, coverage] = await Promise.all([
    listRecordGroups(pool, incident),
    runReportChecks(pool, incident.id),
    getCoverage(pool, incident),
  ]);
  return {
    ...buildContent(request, { number, groups, coverage, phones, previousReport }),
    needsLastSentNumber,
    checks,
    unsyncedPhones: phones,
    callbackName: previousReport?.callbackName ?? null,
    callbackPhone: previousReport?.callbackPhone ?? null,
  };
}

export async function issueReport(
  pool: Pool,
  request: ReportRequest,
  { number: expectedNumber, lastSentNumber, ...input }: IssueRequestBody,
): Promise<Report> {
  const { session, incident } = request;
  // A failover since the last heartbeat may have lost a report too.
  await recordHeartbeat(pool);
  return runInTransaction(pool, async transaction => {
    await lockReportNumbers(transaction, incident.id);
    const previousReport = await findLatestReport(transaction, incident.id);
    const { restoreId, needsLastSentNumber } = await findIncidentRestore(transaction, incident);
    const number = requireNextNumber(
      { number: expectedNumber, lastSentNumber },
      previousReport?.number ?? 0,
      needsLastSentNumber,
    );

    const id = randomUUID();
    const issuedAt = new Date().toISOString();
    // Read before the records, so that work sent in between is in at least one of the two.
    const phones = await listPhones(transaction, incident);
    const groups = await snapshotRecords(transaction, incident, id);
    const coverage = await getCoverage(transaction, incident);
    const map = await loadReportMap(transaction, incident);
    const report: Report = {
      ...buildContent(request, { number, groups, coverage, phones, previousReport }),
      ...input,
      id,
      issuedAt,
      preparerName: session.user.displayName,
      organizationName: session.organization.name,
    };
    await insertReport(transaction, session.user, report, buildLayout(report, map), restoreId);
    return report;
  });
}
