// `visitedAt` decides which visit of a property is primary, so only the first submission sets it:
// a resubmission, an added photo or a phone clock that runs ahead cannot change the totals.
import { clampValue } from '../arithmetic';
import type { Assessment, AssessmentWrite } from '../assessments/assessmentSchemas';
import { listRecordPhotos } from '../photos/recordPhotos';
import type { Transition } from './storedAssessment';

const EARLIEST_TIME_MS = Date.UTC(1000, 0);
const LATEST_TIME_MS = Date.UTC(3000, 0) - 1;

/** Converts to UTC. The bounds keep a time whose offset crosses them valid for `timestampSchema`. */
export function normalizeTimestamp(timestamp: string, latestTimeMs = LATEST_TIME_MS): string {
  return new Date(clampValue(Date.parse(timestamp), EARLIEST_TIME_MS, latestTimeMs)).toISOString();
}

/**
 * A write copied from a property may list the record's attachments, and a correction the photos of
 * its `original`. They stay where they are, and the property has them.
 */
export function omitOthersPhotos(
  write: AssessmentWrite,
  current: Assessment | undefined,
  original: Assessment | undefined,
): AssessmentWrite {
  const others = [...(current?.attachments ?? []), ...(original ? listRecordPhotos(original) : [])];
  if (others.length === 0) return write;
  const photos = write.photos.filter(({ id }) => !others.some(photo => photo.id === id));
  return { ...write, photos };
}

interface VisitInputs {
  current: Assessment | undefined;
  /** The record that `write.supersedesId` names. */
  original: Assessment | undefined;
  transitions: readonly Transition[];
  now: string;
}

/** The first submission fixes `supersedesId` too, so corrections cannot form a cycle. */
export function resolveVisit(
  write: AssessmentWrite,
  { current, original, transitions, now }: VisitInputs,
): Pick<Assessment, 'visitedAt' | 'supersedesId' | 'source' | 'exclusionReason'> {
  if (current && (current.submittedAt !== null || (current.supersedesId !== null && !original))) {
    return current;
  }
  if (original) {
    // Only a later visit brings a no-damage property back into the totals.
    const exclusionReason = original.exclusionReason === 'no_damage' ? 'no_damage' : null;
    const { visitedAt, source } = original;
    return { visitedAt, supersedesId: original.id, source, exclusionReason };
  }
  const visitedAt =
    write.visitedAt ?? transitions.find(({ toStatus }) => toStatus === 'submitted')?.at;
  return {
    visitedAt: visitedAt ? normalizeTimestamp(visitedAt, Date.parse(now)) : null,
    supersedesId: null,
    source: write.source ?? current?.source,
    exclusionReason: current?.exclusionReason ?? null,
  };
}
