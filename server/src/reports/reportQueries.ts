import {
  createKeyedRecord,
  type Incident,
  type InsuranceAnswer,
  type RecordGroup,
  type Report,
  type ReportListItem,
  type StoredReport,
  type User,
} from '@aftermark/domain';
import { toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import type { StreetRecord } from '../exports/pdf/writeStreetSheet';
import type { SpoolQuery } from '../exports/rowSpool';
import { selectQualifiedName } from '../municipalities/municipalityQueries';
import { buildGroupSelect, getInsuranceColumn } from '../overview/recordGroupQueries';
import { buildLegacyLayout } from './buildLegacyLayout';
import type { IssuedReport, ReportLayout } from './reportLayout';

export interface ReportRow extends StreetRecord {
  insurance: InsuranceAnswer;
}

const ROW_FIELD_NAMES: Exclude<keyof ReportRow, 'municipalityLabel'>[] = [
  'street',
  'unit',
  'postalCode',
  'structureType',
  'dwellingType',
  'designation',
  'waterDepthInches',
  'insurance',
  'estimatedLoss',
];

/** One statement copies the street sheet and reads the groups, so that both see the same records. */
export async function snapshotRecords(
  transaction: Queryable,
  incident: Incident,
  reportId: string,
): Promise<RecordGroup[]> {
  const { rows } = await transaction.query<RecordGroup>(
    `WITH street_sheet AS (
       INSERT INTO report_rows (report_id, row_index, municipality_id, municipality_name, street, unit,
         postal_code, structure_type, dwelling_type, designation, water_depth_inches, insurance,
         estimated_loss)
       SELECT $2, row_number() OVER (ORDER BY address_sort_key, arrival_order), municipality_id,
         ${selectQualifiedName('$3', 'municipality_id')}, street, unit, postal_code, structure_type,
         dwelling_type, designation, water_depth_inches, ${getInsuranceColumn(incident)}, estimated_loss
       FROM properties WHERE incident_id = $1 AND is_counted
     ) ${buildGroupSelect(incident)}`,
    [incident.id, reportId, incident.orgId],
  );
  return rows;
}

/** Serializes the numbering of an incident's reports until commit, without blocking submissions. */
export async function lockReportNumbers(transaction: Queryable, incidentId: string): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtextextended('reports ' || $1, 0))`, [
    incidentId,
  ]);
}

export async function insertReport(
  transaction: Queryable,
  issuer: User,
  report: Report,
  layout: ReportLayout,
  restoreId: string | undefined,
): Promise<void> {
  await transaction.query(
    `INSERT INTO reports (id, org_id, incident_id, number, issued_by, content, layout, restore_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      report.id,
      issuer.orgId,
      report.incident.id,
      report.number,
      issuer.id,
      report,
      layout,
      restoreId,
    ],
  );
}

export async function findReport(
  database: Queryable,
  organizationId: string,
  id: string,
): Promise<IssuedReport | null> {
  const { rows } = await database.query<{ content: StoredReport; layout: ReportLayout | null }>(
    'SELECT content, layout FROM reports WHERE org_id = $1 AND id = $2',
    [organizationId, id],
  );
  if (!rows[0]) return null;
  const { content, layout } = rows[0];
  return { ...content, layout: layout ?? buildLegacyLayout(content) };
}

export async function findLatestReport(
  database: Queryable,
  incidentId: string,
): Promise<StoredReport | null> {
  const { rows } = await database.query<{ content: StoredReport }>(
    'SELECT content FROM reports WHERE incident_id = $1 ORDER BY number DESC LIMIT 1',
    [incidentId],
  );
  return rows[0]?.content ?? null;
}

export async function listReports(
  database: Queryable,
  incidentId: string,
): Promise<ReportListItem[]> {
  const { rows } = await database.query<ReportListItem>(
    `SELECT id, number, content -> 'issuedAt' AS "issuedAt", content -> 'preparerName' AS "preparerName",
       content #> '{jurisdiction,totals}' AS totals, content #> '{jurisdiction,changes}' AS changes
     FROM reports WHERE incident_id = $1 ORDER BY number DESC`,
    [incidentId],
  );
  return rows;
}

/** Selects the street sheet in the order of the report's municipalities. */
export function buildReportRowQuery(report: StoredReport): SpoolQuery {
  return {
    expressions: {
      municipalityLabel: 'municipality_name',
      ...createKeyedRecord(ROW_FIELD_NAMES, toColumnName),
    },
    source: `FROM report_rows WHERE report_id = $1
      ORDER BY array_position($2::uuid[], municipality_id), row_index`,
    values: [report.id, report.municipalities.map(({ id }) => id)],
  };
}
