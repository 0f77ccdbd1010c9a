import { qualifyMunicipalityNames } from '@aftermark/domain';
import { listIncidents, listMunicipalities } from '../repositories/referenceRepository';
import { baseApi, createReadQueryFn } from './baseApi';

const referenceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listIncidents: build.query({
      queryFn: createReadQueryFn(listIncidents),
      providesTags: ['Incidents'],
    }),
    /** With the names to display. */
    listMunicipalities: build.query({
      queryFn: createReadQueryFn(async reader =>
        qualifyMunicipalityNames(await listMunicipalities(reader)),
      ),
      providesTags: ['Municipalities'],
    }),
    listStoredMunicipalities: build.query({
      queryFn: createReadQueryFn(listMunicipalities),
      providesTags: ['Municipalities'],
    }),
  }),
});

export const {
  useListIncidentsQuery,
  useListMunicipalitiesQuery,
  useListStoredMunicipalitiesQuery,
} = referenceApi;
