import type { UnfinishedCounts } from '@aftermark/domain';
import { countOwnUnfinished } from '../repositories/assessmentRepository';
import { getTeamPercent } from '../sync/pullChanges';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

const incidentApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTeamPercent: build.query({
      queryFn: createReadQueryFn(getTeamPercent),
      providesTags: ['IncidentPulls'],
    }),
    countOwnUnfinished: build.query({
      queryFn: createReadQueryFn(countOwnUnfinished),
      providesTags: ['Assessments'],
    }),
    listUnfinishedIncidents: build.query<UnfinishedCounts[], void>({
      queryFn: createQueryFn(async ({ api }) => (await api.listUnfinishedIncidents()).incidents),
      providesTags: ['Incidents'],
    }),
  }),
});

export const {
  useGetTeamPercentQuery,
  useCountOwnUnfinishedQuery,
  useListUnfinishedIncidentsQuery,
} = incidentApi;
