// Phones and servers are upgraded weeks apart. A server drops a property that it does not know, so
// a batch names the newer fields that it uses, and a server that lacks one refuses the batch.
import { EMPTY_FIELDS } from '../assessments/assessmentFields';
import type { AssessmentWrite } from '../assessments/assessmentSchemas';
import { listFieldNames } from '../assessments/fieldTable';

/** On each request, such as `phone/1.1.0`. */
export const CLIENT_VERSION_HEADER = 'aftermark-client';
/** On each response since 1.1.0. It distinguishes the server from a captive portal or a proxy. */
export const SERVER_VERSION_HEADER = 'aftermark-server';

const EMPTY_VALUES = { ...EMPTY_FIELDS, supersedesId: null };
// Without `visitedAt`, which an upgraded server derives from the first submission.
const NEWER_NAMES = [...listFieldNames(({ since }) => Boolean(since)), 'supersedesId'] as const;

/** The fields newer than release 1.0.0 that have a value in one of `writes`, comma-separated. */
export function getRequiredFields(writes: readonly AssessmentWrite[]): string | undefined {
  const usedNames: string[] = NEWER_NAMES.filter(name =>
    writes.some(
      write => name in write && JSON.stringify(write[name]) !== JSON.stringify(EMPTY_VALUES[name]),
    ),
  );
  // Release 1.0.0 requires a time for each photo.
  if (writes.some(write => write.photos.some(photo => photo.takenAt === null)))
    usedNames.push('photos');
  return usedNames.join() || undefined;
}
