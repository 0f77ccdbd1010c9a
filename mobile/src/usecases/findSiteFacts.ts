import {
  createMatchProfile,
  createSiteFacts,
  getSearchKeys,
  type SiteFacts,
  type SiteQuery,
} from '@aftermark/domain';
import { getAddressAvailability } from '../repositories/addressDownloadRepository';
import {
  listNeighborPoints,
  listPointsAround,
  listPointsAtAddresses,
  listPointsWithNumber,
  resolveMunicipalities,
} from '../repositories/addressRepository';
import { listCandidates, toAddressVisit } from '../repositories/duplicateRepository';
import type { UserContext } from './UserContext';

/** What the county and the other records say about the address of a form. Needs no network. */
export async function findSiteFacts(
  { database }: UserContext,
  { assessmentId, query }: { assessmentId: string; query: SiteQuery },
): Promise<SiteFacts> {
  const site = createMatchProfile({
    ...query,
    id: assessmentId,
    structureType: null,
    dwellingType: null,
  });
  // A partial list may lack the typed address and have its neighbor.
  const canUseList =
    site.houseNumber !== null &&
    site.street.nameWords.length > 0 &&
    (await getAddressAvailability(database)).state === 'ready';
  const pointLists = canUseList
    ? await Promise.all([
        listPointsAtAddresses(database, [site]),
        listPointsWithNumber(database, site),
        site.position ? listNeighborPoints(database, site) : [],
        site.position ? listPointsAround(database, site.position) : [],
      ])
    : [];
  const records = (await listCandidates(database, query.incidentId, [getSearchKeys(site)]))
    .filter(({ id, supersededById }) => id !== assessmentId && !supersededById)
    .sort((left, right) =>
      toAddressVisit(left).assessedAt > toAddressVisit(right).assessedAt ? -1 : 1,
    );
  const points = await resolveMunicipalities(database, pointLists.flat());
  return createSiteFacts(query, points, records, canUseList);
}
