import { getPhotoDistanceM } from '@aftermark/domain';
import {
  findPhotoDestinations,
  listVisitRecords,
  searchDestinationIds,
  type DestinationSearch,
} from '../repositories/photoDestinationRepository';
import type { PhotoDestination } from '../types/photos';
import { proposeDrafts } from './proposeDrafts';
import type { UserContext } from './UserContext';

const RECORD_COUNT = 8;

export interface DestinationQuery extends DestinationSearch {
  /** Listed first, in this order. */
  suggestedIds?: readonly string[];
  includesNewDrafts?: boolean;
}

/** The choices for one photo: the suggested ones, then the nearest, then a draft at its position. */
export async function listPhotoDestinations(
  context: UserContext,
  query: DestinationQuery,
): Promise<PhotoDestination[]> {
  const { database } = context;
  const { incidentId, position, search } = query;
  const suggestedIds = search ? [] : (query.suggestedIds ?? []);
  const ids = [...suggestedIds, ...(await searchDestinationIds(database, query, RECORD_COUNT))];
  const destinations = await findPhotoDestinations(database, incidentId, ids);
  let siteDraft: PhotoDestination | null = null;
  if (query.includesNewDrafts && position && !search) {
    const records = await listVisitRecords(database, incidentId);
    const drafts = await proposeDrafts(context, incidentId, [position], records);
    destinations.push(...drafts.addressDrafts);
    siteDraft = drafts.proposeSiteDraft(position);
  }
  const getSortKey = (destination: PhotoDestination): number =>
    suggestedIds.includes(destination.id)
      ? suggestedIds.indexOf(destination.id) - suggestedIds.length
      : ((position && getPhotoDistanceM(position, destination)) ?? Number.MAX_VALUE);
  destinations.sort((left, right) => getSortKey(left) - getSortKey(right));
  // The batch may already have a draft whose id is this position.
  return siteDraft
    ? [...destinations, { ...siteDraft, id: `separate ${siteDraft.id}` }]
    : destinations;
}
