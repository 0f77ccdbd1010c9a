import type { placeRoutes } from '@aftermark/domain';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { hasPlaces, searchPlaces } from './placeQueries';

export function createPlaceHandlers({ pool }: ServerContext): HandlersFor<typeof placeRoutes> {
  return {
    async searchPlaces({ query }) {
      const places = await searchPlaces(pool, query.q);
      return { places, isImported: places.length > 0 || (await hasPlaces(pool)) };
    },
  };
}
