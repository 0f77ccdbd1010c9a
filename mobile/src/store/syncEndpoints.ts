import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listUnsentItems } from '../repositories/assessmentListRepository';
import {
  findUploadOutage,
  listAbsentPhotos,
  listBlockedAssessmentIds,
} from '../repositories/photoUploadRepository';
import { getDatabaseSizeBytes } from '../repositories/stateRepository';
import type { SyncFailure } from '../types/sync';
import { getDiagnostics, type DiagnosticEntry } from '../usecases/getDiagnostics';
import { shareDiagnostics } from '../usecases/shareDiagnostics';
import { syncNow } from '../usecases/syncNow';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

export const syncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUnsentCounts: build.query({
      queryFn: createReadQueryFn(countUnsentItems),
      providesTags: ['Assessments', 'Photos', 'Outcomes'],
    }),
    listUnsentItems: build.query({
      queryFn: createReadQueryFn(listUnsentItems),
      providesTags: ['Assessments', 'Photos', 'Municipalities'],
    }),
    getUploadOutage: build.query({
      queryFn: createReadQueryFn(findUploadOutage),
      providesTags: ['Photos'],
    }),
    listBlockedAssessmentIds: build.query({
      queryFn: createReadQueryFn(listBlockedAssessmentIds),
      providesTags: ['Assessments', 'Photos'],
    }),
    listAbsentPhotos: build.query({
      queryFn: createReadQueryFn(listAbsentPhotos),
      providesTags: ['Assessments', 'Photos'],
    }),
    syncNow: build.mutation<SyncFailure | null, void>({
      queryFn: createQueryFn(syncNow),
    }),
    getDatabaseSize: build.query({
      queryFn: createReadQueryFn(getDatabaseSizeBytes),
      providesTags: ['Assessments', 'Addresses'],
    }),
    listDiagnostics: build.query<DiagnosticEntry[], void>({
      queryFn: createQueryFn(getDiagnostics),
      providesTags: ['Assessments', 'Photos', 'Outcomes'],
    }),
    shareDiagnostics: build.mutation<void, void>({ queryFn: createQueryFn(shareDiagnostics) }),
  }),
});

export const {
  useGetUnsentCountsQuery,
  useListUnsentItemsQuery,
  useGetUploadOutageQuery,
  useListBlockedAssessmentIdsQuery,
  useListAbsentPhotosQuery,
  useSyncNowMutation,
  useGetDatabaseSizeQuery,
  useListDiagnosticsQuery,
  useShareDiagnosticsMutation,
} = syncApi;
