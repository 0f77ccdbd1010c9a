import type { Bounds } from '@aftermark/domain';
import { toRegion } from '../geometry/mapProjection';
import { listBuildingMarks } from '../repositories/streetProgressRepository';
import type { BuildingMark } from '../types/streets';
import type { UserContext } from './UserContext';

/** Each mark is a native view. */
const MARK_LIMIT = 200;

export function listMapBuildings(
  { database, getSession }: UserContext,
  { incidentId, bounds }: { incidentId: string; bounds: Bounds },
): Promise<BuildingMark[]> {
  const query = { incidentId, userId: getSession().user.id, position: toRegion(bounds) };
  return listBuildingMarks(database, query, bounds, MARK_LIMIT);
}
