import { countUnsentItems } from '../repositories/assessmentCountRepository';
import {
  listRecoveredCorrections,
  listUnsentItems,
} from '../repositories/assessmentListRepository';
import { listLostReferences } from '../repositories/lostReferenceRepository';
import {
  findUploadOutage,
  listAbsentPhotos,
  listBlockedAssessmentIds,
} from '../repositories/photoUploadRepository';
import { getDatabaseSizeBytes } from '../repositories/stateRepository';
import type { ReferenceReplacement, SyncFailure } from '../types/sync';
import { detachCorrection } from '../usecases/detachCorrection';
import { getDiagnostics, type DiagnosticEntry } from '../usecases/getDiagnostics';
import { replaceLostReferences } from '../usecases/replaceLostReferences';
import { shareDiagnostics } from '../usecases/shareDiagnostics';
import { syncNow } from '../usecases/syncNow';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

export const syncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUnsentCounts: build.query({
      queryFn: createReadQueryFn(countUnsentItems),
      providesTags: ['Assessments', 'Photos', 'Outcomes', 'Incidents', 'Municipalities'],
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
    listRecoveredCorrections: build.query({
      queryFn: createReadQueryFn(listRecoveredCorrections),
      providesTags: ['Assessments'],
    }),
    listLostReferences: build.query({
      queryFn: createReadQueryFn(listLostReferences),
      providesTags: ['Assessments', 'Photos', 'Outcomes', 'Incidents', 'Municipalities'],
    }),
    replaceLostReferences: build.mutation<void, ReferenceReplacement[]>({
      queryFn: createQueryFn(replaceLostReferences),
    }),
    detachCorrection: build.mutation<void, string>({ queryFn: createQueryFn(detachCorrection) }),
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
  useListRecoveredCorrectionsQuery,
  useListLostReferencesQuery,
  useReplaceLostReferencesMutation,
  useDetachCorrectionMutation,
  useSyncNowMutation,
  useGetDatabaseSizeQuery,
  useListDiagnosticsQuery,
  useShareDiagnosticsMutation,
} = syncApi;
