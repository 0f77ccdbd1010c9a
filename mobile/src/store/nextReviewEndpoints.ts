import { findNextReview, type NextReviewRequest } from '../usecases/findNextReview';
import { baseApi, createQueryFn } from './baseApi';

const nextReviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    nextReview: build.query<string | null, NextReviewRequest>({
      queryFn: createQueryFn(findNextReview),
    }),
  }),
});

export const { useLazyNextReviewQuery } = nextReviewApi;
