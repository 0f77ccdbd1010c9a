import { MINUTE_MS, offsetPosition, type Assessment } from '@aftermark/domain';
import type { TestOrganization } from '../server/testServer';
import { getStreetPosition } from './addressFiles';
import { createTransitions, submitAssessment } from './assessmentWrites';
import { createTestJpeg } from './testPhotos';

const WALK_START_MS = Date.parse('2024-07-11T14:00:00Z');

export function getWalkTimeMs(minute: number): number {
  return WALK_START_MS + minute * MINUTE_MS;
}

/** Submits a record whose form was open for six minutes. */
export function submitWalkVisit(
  organization: TestOrganization,
  street: string,
  eastM: number,
  startMinute: number,
): Promise<Assessment> {
  const at = new Date(getWalkTimeMs(startMinute + 6)).toISOString();
  return submitAssessment(organization, {
    street,
    ...getStreetPosition(eastM),
    createdAt: new Date(getWalkTimeMs(startMinute)).toISOString(),
    statusEvents: createTransitions('draft', 'submitted').map(event => ({ ...event, at })),
  });
}

/** A JPEG taken 5 m in front of the houses. */
export function createWalkPhoto(eastM: number | null, minute: number | null): Promise<Buffer> {
  return createTestJpeg({
    position: eastM === null ? undefined : offsetPosition(getStreetPosition(eastM), 0, 5),
    takenAtMs: minute === null ? undefined : getWalkTimeMs(minute),
  });
}
