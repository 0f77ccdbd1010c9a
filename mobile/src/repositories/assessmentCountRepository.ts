import {
  ASSESSMENT_STATUSES,
  DESIGNATIONS,
  STRUCTURE_TYPES,
  sumNumbers,
  type AssessmentStatus,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import type { AssessmentCounts, ReviewQueueFilter } from '../types/assessments';
import type { UnsentCounts } from '../types/sync';
import { ASSESSMENT_IDS_WITH_UNSENT_PHOTOS } from './photoRepository';

interface CountRow {
  status: AssessmentStatus;
  designation: string;
  structure_type: string;
  row_count: number;
}

function sumCounts(rows: readonly CountRow[]): number {
  return sumNumbers(rows.map(row => row.row_count));
}

function toAssessmentCounts(rows: readonly CountRow[]): AssessmentCounts {
  const countByValue = <Value extends string>(
    column: keyof CountRow,
    values: readonly Value[],
  ): Record<Value, number> =>
    Object.fromEntries(
      values.map(value => [value, sumCounts(rows.filter(row => row[column] === value))]),
    ) as Record<Value, number>;
  return {
    totalCount: sumCounts(rows),
    countByStatus: countByValue('status', ASSESSMENT_STATUSES),
    countByDesignation: countByValue('designation', DESIGNATIONS),
    countByStructureType: countByValue('structure_type', STRUCTURE_TYPES),
  };
}

function listCountRows(
  reader: SqlReader,
  incidentId: string,
  listKey: string,
): Promise<CountRow[]> {
  return reader.queryRows(
    `SELECT status, designation, structure_type, row_count FROM assessment_counts
    WHERE incident_id = ? AND list_key = ?`,
    [incidentId, listKey],
  );
}

export async function countOwnAssessments(
  reader: SqlReader,
  incidentId: string,
): Promise<AssessmentCounts> {
  return toAssessmentCounts(await listCountRows(reader, incidentId, 'own'));
}

export async function countReviewQueue(
  reader: SqlReader,
  { incidentId, status = 'submitted', municipalityId, designation }: ReviewQueueFilter,
): Promise<AssessmentCounts> {
  const rows = await listCountRows(reader, incidentId, municipalityId ?? 'all');
  return toAssessmentCounts(
    rows.filter(row => row.status === status && (!designation || row.designation === designation)),
  );
}

export async function countUnsentItems(reader: SqlReader): Promise<UnsentCounts> {
  const [counts] = await reader.queryRows<UnsentCounts>(
    `SELECT
      count(*) FILTER (WHERE sync_state = 'pending') AS pendingCount,
      count(*) FILTER (WHERE sync_state = 'pending') + (
        SELECT count(*) FROM assessments
        WHERE id IN (${ASSESSMENT_IDS_WITH_UNSENT_PHOTOS}) AND sync_state = 'synced'
      ) AS waitingCount,
      count(*) FILTER (WHERE unsent_reason = 'conflict') AS conflictCount,
      count(*) FILTER (WHERE unsent_reason = 'refusal') AS refusalCount,
      count(*) FILTER (WHERE unsent_reason = 'draft') AS draftCount,
      (SELECT count(*) FROM (${ASSESSMENT_IDS_WITH_UNSENT_PHOTOS})) AS unsentPhotoCount
    FROM assessments WHERE unsent_reason IS NOT NULL`,
  );
  return counts!;
}
