import { findPhotoDestinations } from '../repositories/photoDestinationRepository';
import type {
  PhotoDestination,
  PhotoRejection,
  PhotoRejectionReason,
  PhotoSource,
} from '../types/photos';
import { addPhotos, deleteTemporaryFiles } from './addPhotos';
import type { UserContext } from './UserContext';

/** Another record, or more free space, can still take such a photo. */
const RETRYABLE_REASONS: PhotoRejectionReason[] = [
  'limit_reached',
  'attachment_limit_reached',
  'storage_full',
];

interface PhotoGroup {
  incidentId: string;
  destination: PhotoDestination;
  sources: readonly PhotoSource[];
}

interface GroupResult {
  rejections: PhotoRejection[];
  /** The sources that were added or can never be. Their files are deleted. */
  finishedUris: string[];
  /** The destination as it is now. For a proposed draft, that is the created record. */
  destination: PhotoDestination;
}

export async function attachPhotoGroup(
  context: UserContext,
  { incidentId, destination, sources }: PhotoGroup,
): Promise<GroupResult> {
  const { newDraftFields } = destination;
  const id = newDraftFields ? context.services.ids.createUuid() : destination.id;
  const rejections = await addPhotos(context, id, sources, { newDraftFields, isOutsideForm: true });
  const retryableUris = rejections
    .filter(({ reason }) => RETRYABLE_REASONS.includes(reason))
    .map(({ source }) => source.uri);
  const finishedSources = sources.filter(({ uri }) => !retryableUris.includes(uri));
  await deleteTemporaryFiles(context, finishedSources);
  const [record = destination] = await findPhotoDestinations(context.database, incidentId, [id]);
  return { rejections, finishedUris: finishedSources.map(({ uri }) => uri), destination: record };
}
