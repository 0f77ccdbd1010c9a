import type { Bounds, Position } from '@aftermark/domain';
import type { MapCluster, MapScope, MapViewport } from '../types/map';
import { loadMapClusters, loadMapExtent, loadMapFocus } from '../usecases/loadMap';
import { baseApi, createQueryFn } from './baseApi';

const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    mapExtent: build.query<Bounds | null, MapScope>({
      queryFn: createQueryFn(({ database }, scope) => loadMapExtent(database, scope)),
      providesTags: ['Assessments'],
    }),
    mapFocus: build.query<Position | null, string>({
      queryFn: createQueryFn(({ database }, incidentId) => loadMapFocus(database, incidentId)),
    }),
    mapClusters: build.query<MapCluster[], { scope: MapScope; viewport: MapViewport }>({
      queryFn: createQueryFn(({ database }, { scope, viewport }) =>
        loadMapClusters(database, scope, viewport),
      ),
      providesTags: ['Assessments'],
    }),
  }),
});

export const { useMapExtentQuery, useMapFocusQuery, useMapClustersQuery } = mapApi;
