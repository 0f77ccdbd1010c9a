import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listUnsentItems } from '../repositories/assessmentListRepository';
import { getDatabaseSizeBytes } from '../repositories/stateRepository';
import type { SyncFailure, UnsentCounts, UnsentItem } from '../types/sync';
import { getDiagnostics, shareDiagnostics, type DiagnosticEntry } from '../usecases/diagnostics';
import { baseApi, createQueryFn } from './baseApi';

export const syncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    unsentCounts: build.query<UnsentCounts, void>({
      queryFn: createQueryFn(({ database }) => countUnsentItems(database)),
      providesTags: ['Assessments', 'Photos'],
    }),
    unsentItems: build.query<UnsentItem[], void>({
      queryFn: createQueryFn(({ database }) => listUnsentItems(database)),
      providesTags: ['Assessments', 'Photos', 'Municipalities'],
    }),
    syncNow: build.mutation<SyncFailure | null, void>({
      queryFn: createQueryFn(({ sync }) => sync.syncRecords()),
    }),
    databaseSize: build.query<number, void>({
      queryFn: createQueryFn(({ database }) => getDatabaseSizeBytes(database)),
      providesTags: ['Assessments', 'Addresses'],
    }),
    diagnostics: build.query<DiagnosticEntry[], void>({
      queryFn: createQueryFn(getDiagnostics),
      providesTags: ['Assessments', 'Photos'],
    }),
    shareDiagnostics: build.mutation<void, void>({ queryFn: createQueryFn(shareDiagnostics) }),
  }),
});

export const {
  useUnsentCountsQuery,
  useUnsentItemsQuery,
  useSyncNowMutation,
  useDatabaseSizeQuery,
  useDiagnosticsQuery,
  useShareDiagnosticsMutation,
} = syncApi;
