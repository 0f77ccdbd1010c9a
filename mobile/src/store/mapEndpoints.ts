import { findMapExtent, findMapFocus } from '../repositories/mapRepository';
import type { MapCluster, MapScope, MapViewport } from '../types/map';
import { loadMapClusters } from '../usecases/loadMapClusters';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMapExtent: build.query({
      queryFn: createReadQueryFn(findMapExtent),
      providesTags: ['Assessments'],
    }),
    getMapFocus: build.query({ queryFn: createReadQueryFn(findMapFocus) }),
    listMapClusters: build.query<MapCluster[], { scope: MapScope; viewport: MapViewport }>({
      queryFn: createQueryFn(({ database }, { scope, viewport }) =>
        loadMapClusters(database, scope, viewport),
      ),
      providesTags: ['Assessments'],
    }),
  }),
});

export const { useGetMapExtentQuery, useGetMapFocusQuery, useListMapClustersQuery } = mapApi;
