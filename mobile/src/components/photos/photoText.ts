import { formatDateTime, formatDistance, NO_TIME_LABEL } from '@aftermark/domain';
import type { AnnotatedPhoto } from '../../hooks/useAssessmentPhotos';
import type { UploadFailureReason } from '../../types/photos';

export const UPLOAD_FAILURE_MESSAGES: Record<UploadFailureReason, string> = {
  missing_file: 'The file is missing from this phone.',
  damaged_file: 'The file on this phone is damaged.',
  interrupted: 'The upload was interrupted.',
  refused: 'The server did not accept the file.',
  server_error: 'The server had a problem.',
  server_full: 'The server’s storage is full. Tell your administrator.',
  server_unavailable: 'The server can’t take photos right now.',
};

export const BLOCKED_PHOTO_HINT = 'Tap a photo to view or move it.';

export function formatCaptureTime(takenAt: string | null): string {
  return takenAt ? formatDateTime(takenAt) : NO_TIME_LABEL;
}

/** The time of capture and, when known, the distance from the pin. */
export function describeCapture({ takenAt, distanceM }: AnnotatedPhoto): string[] {
  const time = formatCaptureTime(takenAt);
  return distanceM === null ? [time] : [time, `${formatDistance(distanceM)} from the pin`];
}
