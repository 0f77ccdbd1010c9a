import type { LocalAssessment } from '../types/assessments';

/** The id of the primary visit of the record's property, or `null` unless that is another record. */
export function getOtherPrimaryId({
  id,
  status,
  propertyId,
}: Pick<LocalAssessment, 'id' | 'status' | 'propertyId'>): string | null {
  // A withdrawal keeps its `propertyId` until the server has acknowledged it.
  return status === 'draft' || propertyId === id ? null : propertyId;
}
