import type { placeRoutes } from '@aftermark/domain';
import type { HandlersFor } from '../http/routeHandlers';
import { hasPlaces, searchPlaces } from '../places/placeQueries';
import type { ServerContext } from '../serverContext';
import { selectUnlistedPlaces } from './listedPlaces';
import { listMunicipalities } from './municipalityQueries';

export function createPlaceHandlers({ pool }: ServerContext): HandlersFor<typeof placeRoutes> {
  return {
    async searchPlaces({ session, query }) {
      const places = await searchPlaces(pool, query.q);
      const stored = await listMunicipalities(pool, session.user.orgId);
      const unlistedPlaces = new Set(await selectUnlistedPlaces(pool, places, stored));
      return {
        places: places.map(place => ({ ...place, isListed: !unlistedPlaces.has(place) })),
        isImported: places.length > 0 || (await hasPlaces(pool)),
      };
    },
  };
}
