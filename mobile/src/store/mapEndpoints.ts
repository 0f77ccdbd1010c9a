import { listTowns, readMapContent } from '../repositories/baseMapRepository';
import { findMapExtent, findMapFocus } from '../repositories/mapRepository';
import type { MapCluster, MapScope, MapViewport } from '../types/map';
import { loadMapClusters } from '../usecases/loadMapClusters';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMapContent: build.query({
      queryFn: createReadQueryFn(readMapContent),
      providesTags: ['BaseMap', 'Addresses'],
    }),
    listTowns: build.query({
      queryFn: createReadQueryFn(listTowns),
      providesTags: ['Addresses', 'Municipalities'],
    }),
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

export const {
  useGetMapContentQuery,
  useListTownsQuery,
  useGetMapExtentQuery,
  useGetMapFocusQuery,
  useListMapClustersQuery,
} = mapApi;
