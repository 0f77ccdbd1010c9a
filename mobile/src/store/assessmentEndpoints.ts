import type { TeamAssessment } from '@aftermark/domain';
import { countOwnAssessments } from '../repositories/assessmentCountRepository';
import { listOwnAssessments } from '../repositories/assessmentListRepository';
import { findAssessment, findTeamAssessment } from '../repositories/assessmentRepository';
import type {
  AssessmentCounts,
  AssessmentPage,
  LocalAssessment,
  OwnAssessmentFilter,
  PageCursor,
} from '../types/assessments';
import { deleteDraft } from '../usecases/deleteDraft';
import type { EditInput } from '../usecases/editAssessment';
import { resolveConflict, type ConflictResolution } from '../usecases/resolveConflict';
import { saveDraft, type DraftInput } from '../usecases/saveDraft';
import { submitAssessment } from '../usecases/submitAssessment';
import { withdrawAssessment } from '../usecases/withdrawAssessment';
import { baseApi, createQueryFn } from './baseApi';
import { updatePreferences } from './preferencesSlice';

export const ASSESSMENT_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: AssessmentPage): PageCursor | null => lastPage.nextCursor,
};

export const assessmentApi = baseApi.injectEndpoints({
  endpoints: build => ({
    ownAssessments: build.infiniteQuery<AssessmentPage, OwnAssessmentFilter, PageCursor | null>({
      infiniteQueryOptions: ASSESSMENT_PAGING,
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        listOwnAssessments(database, queryArg, pageParam),
      ),
      providesTags: ['Assessments', 'Photos', 'Municipalities'],
    }),
    ownAssessmentCounts: build.query<AssessmentCounts, string>({
      queryFn: createQueryFn(({ database }, incidentId) =>
        countOwnAssessments(database, incidentId),
      ),
      providesTags: ['Assessments'],
    }),
    assessment: build.query<LocalAssessment | null, string>({
      queryFn: createQueryFn(({ database }, id) => findAssessment(database, id)),
      providesTags: ['Assessments'],
    }),
    teamAssessment: build.query<TeamAssessment | null, string>({
      queryFn: createQueryFn(({ database }, id) => findTeamAssessment(database, id)),
      providesTags: ['Assessments'],
    }),
    saveDraft: build.mutation<void, DraftInput>({ queryFn: createQueryFn(saveDraft) }),
    submitAssessment: build.mutation<void, EditInput>({
      queryFn: createQueryFn(submitAssessment),
      onQueryStarted({ fields: { municipalityId } }, { dispatch }) {
        if (municipalityId) dispatch(updatePreferences({ lastMunicipalityId: municipalityId }));
      },
    }),
    withdrawAssessment: build.mutation<void, string>({
      queryFn: createQueryFn(withdrawAssessment),
    }),
    deleteDraft: build.mutation<void, string>({ queryFn: createQueryFn(deleteDraft) }),
    resolveConflict: build.mutation<void, ConflictResolution>({
      queryFn: createQueryFn(resolveConflict),
    }),
  }),
});

export const {
  useOwnAssessmentsInfiniteQuery,
  useOwnAssessmentCountsQuery,
  useAssessmentQuery,
  useTeamAssessmentQuery,
  useSubmitAssessmentMutation,
  useWithdrawAssessmentMutation,
  useDeleteDraftMutation,
  useResolveConflictMutation,
} = assessmentApi;
