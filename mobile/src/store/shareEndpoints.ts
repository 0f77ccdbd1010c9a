import {
  shareAssessmentList,
  sharePropertySheet,
  type ListShareRequest,
} from '../usecases/shareAssessments';
import { baseApi, createQueryFn } from './baseApi';

const shareApi = baseApi.injectEndpoints({
  endpoints: build => ({
    shareAssessmentList: build.mutation<void, ListShareRequest>({
      queryFn: createQueryFn(shareAssessmentList),
    }),
    sharePropertySheet: build.mutation<void, string>({
      queryFn: createQueryFn(sharePropertySheet),
    }),
  }),
});

export const { useShareAssessmentListMutation, useSharePropertySheetMutation } = shareApi;
