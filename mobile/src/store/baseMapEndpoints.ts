import { listTowns, readMapContent } from '../repositories/baseMapRepository';
import { baseApi, createReadQueryFn } from './baseApi';

const baseMapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMapContent: build.query({
      queryFn: createReadQueryFn(readMapContent),
      providesTags: ['BaseMap', 'Addresses'],
    }),
    listTowns: build.query({
      queryFn: createReadQueryFn(listTowns),
      providesTags: ['Addresses', 'Municipalities'],
    }),
  }),
});

export const { useGetMapContentQuery, useListTownsQuery } = baseMapApi;
