import type {
  Incident,
  InsuranceAnswer,
  Report,
  ReportGroup,
  ReportListItem,
  User,
} from '@aftermark/domain';
import { toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import type { StreetRecord } from '../exports/pdf/writeStreetSheet';
import type { SpoolQuery } from '../exports/rowSpool';
import { buildGroupSelect, getInsuranceColumn } from './reportGroupSql';

export interface ReportRow extends StreetRecord {
  insurance: InsuranceAnswer;
}

const ROW_PARSERS: Record<keyof ReportRow, (text: string) => unknown> = {
  municipalityName: String,
  street: String,
  unit: String,
  postalCode: String,
  structureType: String,
  dwellingType: String,
  designation: String,
  waterDepthInches: Number,
  insurance: String,
  estimatedLoss: Number,
};

export async function listReportGroups(
  database: Queryable,
  incident: Incident,
): Promise<ReportGroup[]> {
  return (await database.query<ReportGroup>(buildGroupSelect(incident), [incident.id])).rows;
}

/** One statement copies the street sheet and reads the groups, so that both see the same records. */
export async function snapshotRecords(
  transaction: Queryable,
  incident: Incident,
  reportId: string,
): Promise<ReportGroup[]> {
  const { rows } = await transaction.query<ReportGroup>(
    `WITH street_sheet AS (
       INSERT INTO report_rows (report_id, row_index, municipality_id, municipality_name, street, unit,
         postal_code, structure_type, dwelling_type, designation, water_depth_inches, insurance,
         estimated_loss)
       SELECT $2, row_number() OVER (ORDER BY address_sort_key, arrival_order), municipality_id,
         municipalities.name, street, unit, postal_code, structure_type, dwelling_type, designation,
         water_depth_inches, ${getInsuranceColumn(incident)}, estimated_loss
       FROM assessments JOIN municipalities ON municipalities.id = assessments.municipality_id
       WHERE incident_id = $1 AND is_counted
     ) ${buildGroupSelect(incident)}`,
    [incident.id, reportId],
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
): Promise<void> {
  await transaction.query(
    `INSERT INTO reports (id, org_id, incident_id, number, issued_by, content)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [report.id, issuer.orgId, report.incident.id, report.number, issuer.id, report],
  );
}

export async function findReport(
  database: Queryable,
  organizationId: string,
  id: string,
): Promise<Report | null> {
  const { rows } = await database.query<{ content: Report }>(
    'SELECT content FROM reports WHERE org_id = $1 AND id = $2',
    [organizationId, id],
  );
  return rows[0]?.content ?? null;
}

export async function findLatestReport(
  database: Queryable,
  incidentId: string,
): Promise<Report | null> {
  const { rows } = await database.query<{ content: Report }>(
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
export function buildReportRowQuery(report: Report): SpoolQuery {
  return {
    fields: Object.entries(ROW_PARSERS).map(([name, parseText]) => ({
      name,
      expression: toColumnName(name),
      parseText,
    })),
    source: `FROM report_rows WHERE report_id = $1
      ORDER BY array_position($2::uuid[], municipality_id), row_index`,
    values: [report.id, report.municipalities.map(({ id }) => id)],
  };
}
