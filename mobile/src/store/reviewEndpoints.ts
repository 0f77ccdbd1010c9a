import type { RequestInput } from '@aftermark/api-client';
import type { DecisionResult, PropertyGroup } from '@aftermark/domain';
import type { BaseQueryFn, TypedMutationOnQueryStarted } from '@reduxjs/toolkit/query';
import { countReviewQueue } from '../repositories/assessmentCountRepository';
import { findQueueItem, listReviewQueue } from '../repositories/assessmentListRepository';
import type {
  AssessmentPage,
  LocalAssessment,
  PageCursor,
  QueueItem,
  ReviewQueueQuery,
} from '../types/assessments';
import { decideProperty } from '../usecases/decideProperty';
import { fetchAssessment } from '../usecases/fetchAssessment';
import { findNextReview } from '../usecases/findNextReview';
import { reviewAssessment } from '../usecases/reviewAssessment';
import { setExclusion } from '../usecases/setExclusion';
import { undoPropertyDecision } from '../usecases/undoPropertyDecision';
import { ASSESSMENT_PAGING } from './assessmentEndpoints';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

/** Caches the group of a decision's response. After a failure the group is fetched again. */
const updateCachedGroup: TypedMutationOnQueryStarted<
  DecisionResult,
  { params: { id: string } },
  BaseQueryFn,
  'api'
> = async ({ params }, { dispatch, queryFulfilled }) => {
  try {
    const { data } = await queryFulfilled;
    dispatch(reviewApi.util.updateQueryData('getProperty', params.id, () => data.group));
  } catch {
    dispatch(baseApi.util.invalidateTags(['Assessments']));
  }
};

export const reviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listReviewQueue: build.infiniteQuery<
      AssessmentPage<QueueItem>,
      ReviewQueueQuery,
      PageCursor | null
    >({
      infiniteQueryOptions: ASSESSMENT_PAGING,
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        listReviewQueue(database, queryArg, pageParam),
      ),
      providesTags: ['Assessments', 'Photos', 'Municipalities'],
    }),
    getReviewQueueCounts: build.query({
      queryFn: createReadQueryFn(countReviewQueue),
      providesTags: ['Assessments'],
    }),
    getQueueItem: build.query({
      queryFn: createReadQueryFn(findQueueItem),
      providesTags: ['Assessments'],
    }),
    /** `summary` and `isOnline` are only part of the cache key, so that a change repeats the request. */
    fetchAssessment: build.query<
      LocalAssessment | null,
      { id: string; summary: QueueItem | null | undefined; isOnline: boolean }
    >({ queryFn: createQueryFn((context, { id }) => fetchAssessment(context, id)) }),
    getProperty: build.query<PropertyGroup, string>({
      queryFn: createQueryFn(({ api }, id) => api.getProperty({ params: { id } })),
      providesTags: ['Assessments'],
    }),
    reviewAssessment: build.mutation({ queryFn: createQueryFn(reviewAssessment) }),
    setExclusion: build.mutation({ queryFn: createQueryFn(setExclusion) }),
    decideProperty: build.mutation<DecisionResult, RequestInput<'decideProperty'>>({
      queryFn: createQueryFn(decideProperty),
      onQueryStarted: updateCachedGroup,
    }),
    undoPropertyDecision: build.mutation<DecisionResult, RequestInput<'undoPropertyDecision'>>({
      queryFn: createQueryFn(undoPropertyDecision),
      onQueryStarted: updateCachedGroup,
    }),
    findNextReview: build.query({ queryFn: createQueryFn(findNextReview) }),
  }),
});

export const {
  useListReviewQueueInfiniteQuery,
  useGetReviewQueueCountsQuery,
  useGetQueueItemQuery,
  useFetchAssessmentQuery,
  useGetPropertyQuery,
  useReviewAssessmentMutation,
  useSetExclusionMutation,
  useDecidePropertyMutation,
  useUndoPropertyDecisionMutation,
  useLazyFindNextReviewQuery,
} = reviewApi;
