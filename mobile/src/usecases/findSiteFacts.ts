import {
  createMatchProfile,
  createSiteFacts,
  GEOCODE_RADIUS_M,
  getSearchKeys,
  type SiteFacts,
  type SiteProfile,
  type SiteQuery,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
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

/** The lookups overlap, so each omits the points found so far: a building can have hundreds. */
async function listSitePoints(reader: SqlReader, site: SiteProfile): Promise<StoredAddressPoint[]> {
  let points = await listPointsAtAddresses(reader, [site]);
  const listFoundIds = (): string[] => points.map(point => point.addressPointId);
  points = points.concat(await listPointsWithNumber(reader, site, listFoundIds()));
  if (!site.position) return points;
  return points.concat(
    await listNeighborPoints(reader, site),
    await listPointsAround(reader, site.position, GEOCODE_RADIUS_M, listFoundIds()),
  );
}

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
  const storedPoints = canUseList ? await listSitePoints(database, site) : [];
  const records = (await listCandidates(database, query.incidentId, [getSearchKeys(site)]))
    .filter(({ id, supersededById }) => id !== assessmentId && !supersededById)
    .sort((left, right) =>
      toAddressVisit(left).assessedAt > toAddressVisit(right).assessedAt ? -1 : 1,
    );
  const points = await resolveMunicipalities(database, storedPoints);
  return createSiteFacts(query, points, records, canUseList);
}
