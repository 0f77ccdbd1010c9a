import {
  getMetersPerPixel,
  hasTownLabels,
  isNeighborhoodLevel,
  loadMapContent,
  type baseMapRoutes,
  type MapAddress,
  type MapStore,
} from '@aftermark/domain';
import { listAddressPositions } from '../addresses/addressQueries';
import { readUpload } from '../dataFiles/readUpload';
import { HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { deleteFiles, listFiles, listTiles, listTowns, readTilePage } from './baseMapQueries';
import { importBaseMapFiles } from './importBaseMap';

export function createBaseMapHandlers({
  pool,
  settings,
  notifyChanges,
}: ServerContext): HandlersFor<typeof baseMapRoutes> {
  return {
    async getBaseMap({ session: { user }, query: { zoom, ...bounds } }) {
      const store: MapStore<MapAddress> = {
        listTiles: async tileKeys =>
          zoom === undefined ? [] : listTiles(pool, user.orgId, tileKeys),
        listAddresses: cellsPerSide => listAddressPositions(pool, user.orgId, bounds, cellsPerSide),
      };
      const metersPerPixel = getMetersPerPixel(zoom ?? 0, (bounds.south + bounds.north) / 2);
      const { tiles, addresses } = await loadMapContent(store, bounds, metersPerPixel);
      const hasTowns = zoom !== undefined && hasTownLabels(metersPerPixel);
      return {
        tileUrl: settings.mapTileUrl ?? null,
        addressPoints: addresses.map(({ lat, lng }) => [lat, lng]),
        addressLines: isNeighborhoodLevel(metersPerPixel)
          ? addresses.map(({ street }) => street)
          : [],
        tiles,
        towns: hasTowns ? await listTowns(pool, user.orgId) : [],
      };
    },

    listBaseMapFiles: async ({ session }) => ({ files: await listFiles(pool, session.user.orgId) }),

    pullBaseMapTiles: async ({ session, params, query }) =>
      requireFound(await readTilePage(pool, session.user.orgId, params.id, query.afterKey ?? 0)),

    async importBaseMapFile({ session: { user }, request, query }) {
      const [report] = await readUpload(request, bytes =>
        importBaseMapFiles(pool, user.orgId, [{ name: query.fileName, bytes }], query.crs),
      );
      notifyChanges(user.orgId);
      return report!;
    },

    async deleteBaseMapFile({ session: { user }, params }) {
      if ((await deleteFiles(pool, user.orgId, [params.id])) === 0)
        throw new HttpError('not_found');
      notifyChanges(user.orgId);
      return { files: await listFiles(pool, user.orgId) };
    },
  };
}
