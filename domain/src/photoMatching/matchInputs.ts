import type { AddressPoint } from '../addresses/addressRoutes';
import { normalizeAddress } from '../addresses/normalizeAddress';
import type { Assessment } from '../assessments/assessmentSchemas';
import { getDistanceM, getPinPosition, type PinFields, type Position } from '../geography/position';
import { groupItems } from '../groupItems';

/** Farther apart, the same street line is another town's address. */
const SAME_ADDRESS_DISTANCE_M = 500;
const BUILDING_RADIUS_M = 25;

export interface PhotoCapture {
  /** By the camera's clock. */
  takenAtMs: number | null;
  position: Position | null;
  /** Photos with the same value share a clock. */
  cameraId?: string | null;
  /** The user says that the photo was taken during a visit to this record's property. */
  placedAssessmentId?: string | null;
}

export interface MatchVisit {
  assessmentId: string;
  /** Equal in the visits to one property; the id of its primary visit. */
  propertyId: string;
  assessorId: string;
  position: Position | null;
  /** When the form was opened; `null` for a record that was not filled in on site. */
  startMs: number | null;
  endMs: number;
}

export type MatchAddress = Pick<AddressPoint, 'addressPointId' | 'lat' | 'lng'>;

export interface MatchInput {
  photos: readonly PhotoCapture[];
  visits: readonly MatchVisit[];
  /** The county's addresses near the photos that have no record; `null` without a county list. */
  addresses?: readonly MatchAddress[] | null;
  /** The assessor whom the photographer accompanied, when the user has named one. */
  assessorId?: string | null;
  /** The user whose phone holds the photos. Their own walk and a right clock become probable. */
  libraryOwnerId?: string | null;
}

export interface MatchableRecord
  extends PinFields, Pick<Assessment, 'id' | 'propertyId' | 'assessorId'> {
  createdAt: string | null;
  /** The record's `visitedAt`; in a draft, its last edit. */
  visitedAt: string;
}

export function toMatchVisit(record: MatchableRecord): MatchVisit {
  const endMs = Date.parse(record.visitedAt);
  const createdAtMs = record.createdAt === null ? endMs : Date.parse(record.createdAt);
  return {
    assessmentId: record.id,
    propertyId: record.propertyId ?? record.id,
    assessorId: record.assessorId,
    position: getPinPosition(record),
    startMs: createdAtMs < endMs ? createdAtMs : null,
    endMs,
  };
}

/** Those of `points` at which none of `records` is. A record without a unit covers its building. */
export function listUnassessedAddresses<
  Point extends MatchAddress & Pick<AddressPoint, 'street' | 'unit'>,
>(
  points: readonly Point[],
  records: readonly (PinFields & Pick<Assessment, 'street' | 'unit' | 'addressPointId'>)[],
): Point[] {
  const getFirstWord = ({ street }: { street: string | null }): string | undefined =>
    street?.toLowerCase().match(/\d+|[a-z]+/)?.[0];
  const linkedIds = new Set(records.map(record => record.addressPointId));
  // Only nearby streets that start alike are normalized, which is too slow for a whole incident.
  const recordsByWord = groupItems(records, getFirstWord);
  const isAssessed = (point: Point): boolean | undefined =>
    recordsByWord.get(getFirstWord(point))?.some(record => {
      const distanceM = getDistanceM(getPinPosition(record) ?? point, point);
      if (distanceM > SAME_ADDRESS_DISTANCE_M) return false;
      const recordAddress = normalizeAddress(record.street, record.unit);
      const { streetKey, unitKey } = normalizeAddress(point.street, point.unit);
      const isSameBuilding = !(recordAddress.unitKey && unitKey) && distanceM <= BUILDING_RADIUS_M;
      return (
        recordAddress.streetKey === streetKey &&
        (recordAddress.unitKey === unitKey || isSameBuilding)
      );
    });
  return points.filter(point => !linkedIds.has(point.addressPointId) && !isAssessed(point));
}
