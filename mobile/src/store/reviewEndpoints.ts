import type { DuplicatePair } from '@aftermark/domain';
import { countReviewQueue } from '../repositories/assessmentCountRepository';
import { listReviewQueue } from '../repositories/assessmentListRepository';
import type {
  AssessmentCounts,
  AssessmentPage,
  PageCursor,
  ReviewQueueFilter,
  ReviewQueueQuery,
} from '../types/assessments';
import {
  resolveDuplicate,
  reviewAssessment,
  setExclusion,
  type DuplicateDecisionInput,
  type ExclusionInput,
  type ReviewInput,
} from '../usecases/reviewAssessment';
import { ASSESSMENT_PAGING } from './assessmentEndpoints';
import { baseApi, createQueryFn } from './baseApi';

export const reviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    reviewQueue: build.infiniteQuery<AssessmentPage, ReviewQueueQuery, PageCursor | null>({
      infiniteQueryOptions: ASSESSMENT_PAGING,
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        listReviewQueue(database, queryArg, pageParam),
      ),
      providesTags: ['Assessments', 'Photos', 'Municipalities'],
    }),
    reviewQueueCounts: build.query<AssessmentCounts, ReviewQueueFilter>({
      queryFn: createQueryFn(({ database }, filter) => countReviewQueue(database, filter)),
      providesTags: ['Assessments'],
    }),
    assessmentMatches: build.query<DuplicatePair[], string>({
      queryFn: createQueryFn(
        async ({ api }, id) => (await api.listAssessmentMatches({ params: { id } })).pairs,
      ),
      providesTags: ['Assessments'],
    }),
    reviewAssessment: build.mutation<void, ReviewInput>({
      queryFn: createQueryFn(reviewAssessment),
    }),
    setExclusion: build.mutation<void, ExclusionInput>({ queryFn: createQueryFn(setExclusion) }),
    resolveDuplicate: build.mutation<void, DuplicateDecisionInput>({
      queryFn: createQueryFn(resolveDuplicate),
    }),
  }),
});

export const {
  useReviewQueueInfiniteQuery,
  useReviewQueueCountsQuery,
  useAssessmentMatchesQuery,
  useReviewAssessmentMutation,
  useSetExclusionMutation,
  useResolveDuplicateMutation,
} = reviewApi;
