import type { Incident, Municipality } from '@aftermark/domain';
import { listIncidents, listMunicipalities } from '../repositories/referenceRepository';
import { baseApi, createQueryFn } from './baseApi';

const referenceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    incidents: build.query<Incident[], void>({
      queryFn: createQueryFn(({ database }) => listIncidents(database)),
      providesTags: ['Incidents'],
    }),
    municipalities: build.query<Municipality[], void>({
      queryFn: createQueryFn(({ database }) => listMunicipalities(database)),
      providesTags: ['Municipalities'],
    }),
  }),
});

export const { useIncidentsQuery, useMunicipalitiesQuery } = referenceApi;
