import type { Device } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

export async function upsertDevice(
  database: Queryable,
  userId: string,
  device: Omit<Device, 'lastSyncAt'>,
): Promise<Pick<Device, 'lastSyncAt'>> {
  const { id, model, appVersion, draftCount, unsentAssessmentCount, unsentPhotoCount } = device;
  const { rows } = await database.query<Pick<Device, 'lastSyncAt'>>(
    `INSERT INTO devices (user_id, id, model, app_version, draft_count, unsent_assessment_count,
       unsent_photo_count, unsent_outcome_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id, id) DO UPDATE SET model = $3, app_version = $4, draft_count = $5,
       unsent_assessment_count = $6, unsent_photo_count = $7, unsent_outcome_count = $8, last_sync_at = now()
     RETURNING last_sync_at AS "lastSyncAt"`,
    [
      userId,
      id,
      model,
      appVersion,
      draftCount,
      unsentAssessmentCount,
      unsentPhotoCount,
      device.unsentOutcomeCount,
    ],
  );
  return rows[0]!;
}
