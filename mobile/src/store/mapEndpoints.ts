import type { MapCluster, MapExtent, MapScope, MapViewport } from '../types/map';
import { loadMapClusters, loadMapExtent } from '../usecases/loadMap';
import { baseApi, createQueryFn } from './baseApi';

export const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    mapExtent: build.query<MapExtent, MapScope>({
      queryFn: createQueryFn(async ({ database }, scope) => ({
        incidentId: scope.incidentId,
        bounds: await loadMapExtent(database, scope),
      })),
      providesTags: ['Assessments'],
    }),
    mapClusters: build.query<MapCluster[], { scope: MapScope; viewport: MapViewport }>({
      queryFn: createQueryFn(({ database }, { scope, viewport }) =>
        loadMapClusters(database, scope, viewport),
      ),
      providesTags: ['Assessments'],
    }),
  }),
});

export const { useMapExtentQuery, useMapClustersQuery } = mapApi;
