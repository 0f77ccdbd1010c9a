import { countOwnAssessments } from '../repositories/assessmentCountRepository';
import { listOwnAssessments } from '../repositories/assessmentListRepository';
import { findAssessment, findTeamAssessment } from '../repositories/assessmentRepository';
import type { AssessmentPage, OwnAssessmentFilter, PageCursor } from '../types/assessments';
import { deleteDraft } from '../usecases/deleteDraft';
import type { EditInput } from '../usecases/editAssessment';
import {
  openAssessmentForm,
  type FormRequest,
  type InitialForm,
} from '../usecases/openAssessmentForm';
import { resolveConflict } from '../usecases/resolveConflict';
import { saveDraft } from '../usecases/saveDraft';
import { shareAssessmentList } from '../usecases/shareAssessmentList';
import { sharePropertySheet } from '../usecases/sharePropertySheet';
import { startCorrection } from '../usecases/startCorrection';
import { submitAssessment } from '../usecases/submitAssessment';
import { withdrawAssessment } from '../usecases/withdrawAssessment';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';
import { updatePreferences } from './preferencesSlice';

export const ASSESSMENT_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: AssessmentPage<unknown>): PageCursor | null => lastPage.nextCursor,
};

export const assessmentApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOwnAssessments: build.infiniteQuery<AssessmentPage, OwnAssessmentFilter, PageCursor | null>(
      {
        infiniteQueryOptions: ASSESSMENT_PAGING,
        queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
          listOwnAssessments(database, queryArg, pageParam),
        ),
        providesTags: ['Assessments', 'Photos', 'Municipalities'],
      },
    ),
    getOwnAssessmentCounts: build.query({
      queryFn: createReadQueryFn(countOwnAssessments),
      providesTags: ['Assessments'],
    }),
    getAssessment: build.query({
      queryFn: createReadQueryFn(findAssessment),
      providesTags: ['Assessments'],
    }),
    getTeamAssessment: build.query({
      queryFn: createReadQueryFn(findTeamAssessment),
      providesTags: ['Assessments'],
    }),
    saveDraft: build.mutation({ queryFn: createQueryFn(saveDraft) }),
    submitAssessment: build.mutation<void, EditInput>({
      queryFn: createQueryFn(submitAssessment),
      onQueryStarted({ fields: { municipalityId } }, { dispatch }) {
        if (municipalityId) dispatch(updatePreferences({ lastMunicipalityId: municipalityId }));
      },
    }),
    withdrawAssessment: build.mutation({ queryFn: createQueryFn(withdrawAssessment) }),
    startCorrection: build.mutation({ queryFn: createQueryFn(startCorrection) }),
    deleteDraft: build.mutation({ queryFn: createQueryFn(deleteDraft) }),
    resolveConflict: build.mutation({ queryFn: createQueryFn(resolveConflict) }),
    // No tags: the open form owns its values, and its autosave must not reload them.
    // `routeKey` keeps a second form of the same record from reading the first one's cache entry.
    getInitialForm: build.query<InitialForm, FormRequest & { routeKey: string }>({
      queryFn: createQueryFn(openAssessmentForm),
    }),
    shareAssessmentList: build.mutation({ queryFn: createQueryFn(shareAssessmentList) }),
    sharePropertySheet: build.mutation({ queryFn: createQueryFn(sharePropertySheet) }),
  }),
});

export const {
  useListOwnAssessmentsInfiniteQuery,
  useGetOwnAssessmentCountsQuery,
  useGetAssessmentQuery,
  useGetTeamAssessmentQuery,
  useSubmitAssessmentMutation,
  useWithdrawAssessmentMutation,
  useStartCorrectionMutation,
  useDeleteDraftMutation,
  useResolveConflictMutation,
  useGetInitialFormQuery,
  useShareAssessmentListMutation,
  useSharePropertySheetMutation,
} = assessmentApi;
