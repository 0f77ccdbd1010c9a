import type { SqlReader } from '../database/Database';
import type { PhotoDestination, PhotoSummary } from '../types/photos';
import { selectPhotoSummary, toPhotoSummary, type PhotoSummaryRow } from './photoRepository';

export interface VisitedDestination extends PhotoDestination {
  visitStartedAt: string;
  /** The first submission, or a draft's last edit. */
  visitEndedAt: string;
}

/** The user's records in an incident, last changed first. */
export async function listPhotoDestinations(
  reader: SqlReader,
  incidentId: string,
): Promise<VisitedDestination[]> {
  const rows = await reader.queryRows<
    Omit<VisitedDestination, keyof PhotoSummary> & PhotoSummaryRow
  >(
    `SELECT id, status, designation, lat, lng, sync_state AS syncState,
       record ->> 'street' AS street, record ->> 'unit' AS unit,
       record ->> 'locationSource' AS locationSource, record ->> 'reviewerId' AS reviewerId,
       created_at AS visitStartedAt,
       coalesce(record ->> '$.statusEvents[0].at', updated_at) AS visitEndedAt,
       ${selectPhotoSummary('assessments.id')}
     FROM assessments WHERE incident_id = ? AND is_own ORDER BY updated_at DESC`,
    [incidentId],
  );
  return rows.map(row => ({ ...row, ...toPhotoSummary(row) }));
}
