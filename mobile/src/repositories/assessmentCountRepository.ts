import {
  ASSESSMENT_STATUSES,
  DESIGNATIONS,
  STRUCTURE_TYPES,
  sumNumbers,
  type AssessmentStatus,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { INTERNED_KEY } from '../database/teamSummaryRows';
import type { ListCounts, ReviewQueueFilter } from '../types/assessments';
import type { UnsentCounts } from '../types/sync';
import { ORPHANED_ASSESSMENT_IDS } from './lostReferenceRepository';
import { countUnsentOutcomes } from './outcomeRepository';
import {
  ASSESSMENT_IDS_WITH_BLOCKED_PHOTOS,
  ASSESSMENT_IDS_WITH_UNSENT_PHOTOS,
  ASSESSMENT_IDS_WITH_UNSETTLED_ATTACHMENTS,
} from './photoRepository';

interface CountRow {
  status: AssessmentStatus | null;
  designation: string | null;
  structure_type: string | null;
  row_count: number;
}

function sumCounts(rows: readonly CountRow[]): number {
  return sumNumbers(rows.map(row => row.row_count));
}

function toListCounts(rows: readonly CountRow[]): ListCounts {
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

/** An excluded or superseded record needs no fix, so it is not counted as returned. */
export async function countOwnAssessments(
  reader: SqlReader,
  incidentId: string,
): Promise<ListCounts> {
  const rows = await reader.queryRows<CountRow>(
    `SELECT iif(status = 'returned' AND is_excluded, NULL, status) AS status,
      designation, structure_type, count(*) AS row_count
    FROM assessments WHERE incident_id = ? AND is_own
    GROUP BY assessments.status, is_excluded, designation, structure_type`,
    [incidentId],
  );
  return toListCounts(rows);
}

/** An excluded or superseded record needs no review, so it is not counted as submitted. */
export async function countReviewQueue(
  reader: SqlReader,
  { incidentId, status = 'submitted', municipalityId, designation }: ReviewQueueFilter,
): Promise<ListCounts> {
  const rows = await reader.queryRows<CountRow>(
    `SELECT status, designation, structure_type, count(*) AS row_count
    FROM team_summaries INDEXED BY team_summaries_counts
    WHERE version IS NOT NULL AND incident_key = ${INTERNED_KEY} AND status = ?
      ${status === 'submitted' ? 'AND is_excluded = 0' : ''}
      ${municipalityId ? `AND municipality_key = ${INTERNED_KEY}` : ''}
    GROUP BY is_excluded, designation, structure_type`,
    [incidentId, status, ...(municipalityId ? [municipalityId] : [])],
  );
  return toListCounts(rows.filter(row => !designation || row.designation === designation));
}

export async function countUnsentItems(reader: SqlReader): Promise<UnsentCounts> {
  const [counts] = await reader.queryRows<UnsentCounts>(
    `WITH attention_ids AS (
      SELECT id FROM assessments WHERE unsent_reason IN ('conflict', 'refusal')
      UNION ${ORPHANED_ASSESSMENT_IDS}
      UNION ${ASSESSMENT_IDS_WITH_BLOCKED_PHOTOS}
    )
    SELECT
      (SELECT count(*) FROM attention_ids) AS attentionCount,
      count(*) FILTER (WHERE sync_state = 'pending') AS pendingCount,
      count(*) FILTER (WHERE sync_state = 'pending' AND id NOT IN attention_ids) + (
        SELECT count(*) FROM (
          ${ASSESSMENT_IDS_WITH_UNSENT_PHOTOS} AND (assessment_id IS NULL
            OR (SELECT sync_state FROM assessments WHERE id = assessment_id) = 'synced')
          UNION ${ASSESSMENT_IDS_WITH_UNSETTLED_ATTACHMENTS}
        )
        WHERE record_id NOT IN attention_ids
          AND (SELECT sync_state FROM assessments WHERE id = record_id) IS NOT 'pending'
      ) AS waitingCount,
      count(*) FILTER (WHERE unsent_reason = 'conflict') AS conflictCount,
      count(*) FILTER (WHERE unsent_reason = 'refusal') AS refusalCount,
      count(*) FILTER (WHERE unsent_reason = 'draft') AS draftCount,
      count(*) FILTER (WHERE unsent_reason = 'draft' AND id IN attention_ids) AS attentionDraftCount,
      (SELECT count(*) FROM (${ASSESSMENT_IDS_WITH_UNSENT_PHOTOS})) AS unsentPhotoCount
    FROM assessments WHERE unsent_reason IS NOT NULL`,
  );
  const outcomes = await countUnsentOutcomes(reader);
  return {
    ...counts!,
    waitingCount: counts!.waitingCount + outcomes.pendingCount,
    attentionCount: counts!.attentionCount + outcomes.refusalCount,
    unsentOutcomeCount: outcomes.pendingCount + outcomes.refusalCount,
  };
}
