import {
  correctCaptureTime,
  formatAddress,
  groupItems,
  LIMITS,
  type AddressPoint,
  type TeamAssessment,
} from '@aftermark/domain';
import type { CardPhoto, CardState, SkippedFile } from './cardTypes';

const UNASSIGNED_KEY = 'unassigned';

export interface PlannedPhoto {
  photo: CardPhoto;
  /** Corrected by its camera's clock offset. */
  takenAtMs: number | null;
  /** `ready` photos are those that confirming uploads. */
  status: 'unassigned' | 'ready' | 'attached' | 'blocked';
}

/** The photos of a record, of a county address without one, or of neither. */
export interface CardGroup {
  key: string;
  visit?: TeamAssessment;
  point?: AddressPoint;
  items: PlannedPhoto[];
}

export interface CardPlan {
  /** In the order of their first photos. */
  groups: CardGroup[];
  unassignedItems: PlannedPhoto[];
  counts: Record<PlannedPhoto['status'], number>;
  /** Includes the `blocked` photos. */
  skippedFiles: SkippedFile[];
}

function getGroupKey({ photo: { chosenId, match } }: PlannedPhoto): string {
  if (chosenId !== undefined) return chosenId ?? UNASSIGNED_KEY;
  return match?.outcome === 'proposed' ? match.targets[0]!.id : UNASSIGNED_KEY;
}

/** Sets the status of a record's photos, and returns those that it cannot take. */
function admitPhotos(items: PlannedPhoto[], visit: TeamAssessment): SkippedFile[] {
  let freeCount = LIMITS.attachmentsPerAssessment - visit.attachmentCount;
  const limitReason = `${formatAddress(visit)} is past its limit of ${LIMITS.attachmentsPerAssessment} added photos.`;
  return items.flatMap(item => {
    const { attachment, refusal, fileName } = item.photo;
    const isListed = attachment?.assessmentId === visit.id;
    const hasRoom = isListed || freeCount-- > 0;
    const reason = refusal ?? (hasRoom ? null : limitReason);
    item.status = reason ? 'blocked' : attachment?.remoteKey ? 'attached' : 'ready';
    return reason ? { fileName, reason } : [];
  });
}

export function planCard({
  photos,
  cameras,
  visitsById,
  pointsById,
  skippedFiles,
}: CardState): CardPlan {
  const offsetsMs = new Map(cameras.map(camera => [camera.cameraId, camera.offsetMs]));
  const items = photos
    .filter(photo => photo.match)
    .map((photo): PlannedPhoto => {
      const offsetMs = offsetsMs.get(photo.capture.cameraId ?? null) ?? null;
      return {
        photo,
        status: 'unassigned',
        takenAtMs: correctCaptureTime(photo.capture.takenAtMs, offsetMs),
      };
    })
    .sort((left, right) => (left.takenAtMs ?? Infinity) - (right.takenAtMs ?? Infinity) || 0);
  const itemsByKey = groupItems(items, item => {
    const key = getGroupKey(item);
    return visitsById.has(key) || pointsById.has(key) ? key : UNASSIGNED_KEY;
  });
  const unassignedItems = itemsByKey.get(UNASSIGNED_KEY) ?? [];
  itemsByKey.delete(UNASSIGNED_KEY);
  const groups = [...itemsByKey].map(([key, groupedItems]) => ({
    key,
    items: groupedItems,
    visit: visitsById.get(key),
    point: pointsById.get(key),
  }));
  const blockedFiles = groups.flatMap(group =>
    group.visit ? admitPhotos(group.items, group.visit) : [],
  );
  const counts = { unassigned: 0, ready: 0, attached: 0, blocked: 0 };
  for (const { status } of items) counts[status]++;
  return { groups, unassignedItems, counts, skippedFiles: [...blockedFiles, ...skippedFiles] };
}
