import { parseISO } from 'date-fns/parseISO';
import { getDistanceM, getPinPosition, type PinFields, type Position } from '../geography/position';
import { formatDate, formatDistance } from '../presentation/format';
import type { PhotoEntry } from './photoSchemas';
import { getCaptureTime } from './recordPhotos';

/** Allows for the GPS error of both positions and for a photo taken from across the street. */
const FAR_FROM_PIN_DISTANCE_M = 100;

type OptionalPosition = Pick<PhotoEntry, 'lat' | 'lng'>;

export interface PhotoNotice {
  kind: 'far_from_pin' | 'before_incident';
  message: string;
}

export function getPhotoPosition({ lat, lng }: OptionalPosition): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getPhotoDistanceM(photo: OptionalPosition, assessment: PinFields): number | null {
  const photoPosition = getPhotoPosition(photo);
  const pinPosition = getPinPosition(assessment);
  return photoPosition && pinPosition ? getDistanceM(photoPosition, pinPosition) : null;
}

/** Lists the signs that `photo` shows another property or an earlier event. */
export function getPhotoNotices(
  photo: Pick<PhotoEntry, 'lat' | 'lng' | 'takenAt'>,
  assessment: PinFields,
  incidentStartDate: string | null,
): PhotoNotice[] {
  const notices: PhotoNotice[] = [];
  const distanceM = getPhotoDistanceM(photo, assessment);
  if (distanceM !== null && distanceM > FAR_FROM_PIN_DISTANCE_M) {
    notices.push({
      kind: 'far_from_pin',
      message: `Taken ${formatDistance(distanceM)} from the pin.`,
    });
  }
  const takenAt = getCaptureTime(photo);
  if (incidentStartDate && takenAt && parseISO(takenAt) < parseISO(incidentStartDate)) {
    notices.push({
      kind: 'before_incident',
      message: `Taken on ${formatDate(takenAt)}, before the incident began.`,
    });
  }
  return notices;
}
