import {
  createEmptyFields,
  getAddressFields,
  getPinPosition,
  groupPhotosBySite,
  LIMITS,
  matchPhotos,
  type AssessmentFields,
  type Position,
} from '@aftermark/domain';
import { listPhotoDestinations } from '../repositories/photoDestinationRepository';
import { findDefaultMunicipality } from '../repositories/referenceRepository';
import { findNearbyAddresses } from '../sync/addressLookup';
import type { BatchPhoto, PhotoBatch, PhotoDestination } from '../types/photos';
import { pickPhotos } from './pickPhotos';
import type { UserContext } from './UserContext';

async function proposeDraft(
  context: UserContext,
  incidentId: string,
  position: Position,
): Promise<PhotoDestination> {
  const addresses = await findNearbyAddresses(context, position);
  const { lastMunicipalityId } = context.getPreferences();
  const municipality = await findDefaultMunicipality(context.database, lastMunicipalityId);
  const fields: AssessmentFields = {
    ...createEmptyFields(incidentId),
    ...position,
    municipalityId: municipality?.id ?? null,
    addressStatus: addresses === null ? 'to_verify' : null,
    ...(addresses?.[0] && getAddressFields(addresses[0])),
  };
  return {
    ...fields,
    id: context.services.ids.createUuid(),
    status: 'draft',
    syncState: 'local',
    reviewerId: null,
    photoCount: 0,
    receivedPhotoCount: 0,
    coverPhoto: null,
    newDraftFields: fields,
  };
}

/** Opens the photo library and proposes a record, or a new draft, for each picked photo. */
export async function matchPhotoBatch(
  context: UserContext,
  incidentId: string,
): Promise<PhotoBatch> {
  const sources = await pickPhotos(context, LIMITS.photosPerSelection);
  sources.sort((left, right) => (left.takenAtMs ?? 0) - (right.takenAtMs ?? 0));
  const visits = (await listPhotoDestinations(context.database, incidentId)).map(destination => ({
    assessmentId: destination.id,
    position: getPinPosition(destination),
    startMs: Date.parse(destination.visitStartedAt),
    endMs: Date.parse(destination.visitEndedAt),
  }));
  const photos = matchPhotos(sources, visits).map((match, index): BatchPhoto => ({
    source: sources[index]!,
    match,
    destinationId: match.outcome === 'proposed' ? match.assessmentIds[0]! : null,
  }));

  const sites = groupPhotosBySite(
    photos.flatMap(photo => {
      const { position } = photo.source;
      return photo.match.outcome === 'none' && position ? [{ position, photo }] : [];
    }),
  );
  const newDrafts = await Promise.all(
    sites.map(async site => {
      const draft = await proposeDraft(context, incidentId, site.position);
      for (const { photo } of site.photos) photo.destinationId = draft.id;
      return draft;
    }),
  );
  return { photos, newDrafts };
}
