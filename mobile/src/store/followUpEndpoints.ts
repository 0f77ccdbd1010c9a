import type { RequestInput } from '@aftermark/api-client';
import type { FollowUpEntry } from '@aftermark/domain';
import { findUrgentList } from '../repositories/followUpRepository';
import { refreshUrgentList } from '../usecases/refreshUrgentList';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

const followUpApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUrgentList: build.query({
      queryFn: createReadQueryFn(findUrgentList),
      providesTags: ['UrgentLists'],
    }),
    refreshUrgentList: build.query({
      queryFn: createQueryFn(refreshUrgentList),
      providesTags: ['FollowUp'],
    }),
    getFollowUpEntry: build.query<FollowUpEntry, RequestInput<'getFollowUpEntry'>>({
      queryFn: createQueryFn(({ api }, input) => api.getFollowUpEntry(input)),
    }),
    updateFollowUp: build.mutation<unknown, RequestInput<'updateFollowUp'>>({
      queryFn: createQueryFn(({ api }, input) => api.updateFollowUp(input)),
      invalidatesTags: ['FollowUp'],
    }),
  }),
});

export const {
  useGetUrgentListQuery,
  useRefreshUrgentListQuery,
  useLazyGetFollowUpEntryQuery,
  useUpdateFollowUpMutation,
} = followUpApi;
