import {
  correctCaptureTime,
  groupPhotosBySite,
  matchPhotosInSteps,
  toMatchVisit,
  type MatchInput,
  type MatchResult,
} from '@aftermark/domain';
import {
  findPhotoDestinations,
  listVisitRecords,
} from '../repositories/photoDestinationRepository';
import type { Clock } from '../services/Clock';
import type { BatchPhoto, BatchSource, PhotoBatch } from '../types/photos';
import { proposeDrafts } from './proposeDrafts';
import type { UserContext } from './UserContext';

const TIME_SLICE_MS = 50;

interface BatchInput {
  incidentId: string;
  /** Every photo picked so far, because each is evidence for its camera's clock. */
  sources: readonly BatchSource[];
}

/** The matcher shares the JavaScript thread with the screen, and takes seconds in a large incident. */
async function matchInTimeSlices(clock: Clock, input: MatchInput): Promise<MatchResult> {
  const steps = matchPhotosInSteps(input);
  let sliceStartMs = clock.getMonotonicTimeMs();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (clock.getMonotonicTimeMs() - sliceStartMs < TIME_SLICE_MS) continue;
    await new Promise<void>(resolve => clock.startTimer(resolve, 0));
    sliceStartMs = clock.getMonotonicTimeMs();
  }
}

/** Proposes any user's record, or a new draft, for each source. It stores nothing. */
export async function matchPhotoBatch(
  context: UserContext,
  { incidentId, sources }: BatchInput,
): Promise<PhotoBatch> {
  const { database } = context;
  const records = await listVisitRecords(database, incidentId);
  const positions = groupPhotosBySite(
    sources.flatMap(({ position }) => (position ? { position } : [])),
  ).map(site => site.position);
  const drafts = await proposeDrafts(context, incidentId, positions, records);
  const { matches, cameras } = await matchInTimeSlices(context.services.clock, {
    photos: sources,
    visits: records.map(toMatchVisit),
    addresses: drafts.addresses,
    libraryOwnerId: context.getSession().user.id,
  });

  const proposedIds = matches.flatMap(({ targets }) => targets[0]?.id ?? []);
  const destinations = [
    ...(await findPhotoDestinations(database, incidentId, proposedIds)),
    ...drafts.addressDrafts,
  ];
  const photos = matches.map((match, index): BatchPhoto => {
    const source = sources[index]!;
    const camera = cameras.find(({ cameraId }) => cameraId === source.cameraId);
    const takenAtMs = correctCaptureTime(source.takenAtMs, camera?.offsetMs ?? null);
    const proposedId = match.outcome === 'proposed' && match.targets[0]!.id;
    const destination = destinations.find(({ id }) => id === proposedId) ?? null;
    return { source: { ...source, takenAtMs }, match, destination };
  });
  const unmatchedPhotos = photos.flatMap(photo => {
    const { position } = photo.source;
    return photo.match.outcome === 'none' && position ? { position, photo } : [];
  });
  for (const site of groupPhotosBySite(unmatchedPhotos)) {
    // The first photo's position keeps the draft's id when the batch grows.
    const draft = drafts.proposeSiteDraft(site.photos[0]!.position);
    for (const { photo } of site.photos) photo.destination = draft;
  }

  const getSortKey = ({ source }: BatchPhoto): number =>
    source.takenAtMs ?? Number.MAX_SAFE_INTEGER;
  return {
    photos: photos.sort((left, right) => getSortKey(left) - getSortKey(right)),
    cameras: cameras.map(({ cameraId, offsetMs, questionPhotoIndex }) => ({
      cameraId,
      offsetMs,
      questionUri: questionPhotoIndex === null ? null : sources[questionPhotoIndex]!.uri,
    })),
  };
}
