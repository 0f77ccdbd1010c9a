import type { RequestInput, ResponseBody } from '@aftermark/api-client';
import { createReturnedRecordsQuery, type Member } from '@aftermark/domain';
import { importPlaces } from '../usecases/importPlaces';
import { saveIncident } from '../usecases/saveIncident';
import { saveMunicipality } from '../usecases/saveMunicipality';
import { baseApi, createQueryFn } from './baseApi';

const adminApi = baseApi.injectEndpoints({
  endpoints: build => ({
    saveIncident: build.mutation({ queryFn: createQueryFn(saveIncident) }),
    saveMunicipality: build.mutation({ queryFn: createQueryFn(saveMunicipality) }),
    importPlaces: build.mutation({ queryFn: createQueryFn(importPlaces) }),
    searchPlaces: build.query<ResponseBody<'searchPlaces'>, string>({
      queryFn: createQueryFn(({ api }, q) => api.searchPlaces({ query: { q } })),
      providesTags: ['Municipalities'],
    }),
    listMembers: build.query<Member[], void>({
      queryFn: createQueryFn(async ({ api }) => (await api.listUsers()).users),
      providesTags: ['Members'],
    }),
    listReturnedRecords: build.query<ResponseBody<'listAssessments'>, string>({
      queryFn: createQueryFn(({ api }, id) =>
        api.listAssessments({ query: createReturnedRecordsQuery(id) }),
      ),
      providesTags: ['Assessments'],
    }),
    inviteUsers: build.mutation<ResponseBody<'inviteUsers'>, RequestInput<'inviteUsers'>>({
      queryFn: createQueryFn(({ api }, input) => api.inviteUsers(input)),
      invalidatesTags: ['Members'],
    }),
    updateUser: build.mutation<void, RequestInput<'updateUser'>>({
      queryFn: createQueryFn(async ({ api, sync }, input) => {
        await api.updateUser(input);
        // Admins can change their own membership, which the next cycle applies to this phone.
        sync.requestSync();
      }),
      invalidatesTags: ['Members'],
    }),
    resendInvitation: build.mutation<Member, string>({
      queryFn: createQueryFn(({ api }, id) => api.resendInvitation({ params: { id } })),
      invalidatesTags: ['Members'],
    }),
    revokeInvitation: build.mutation<unknown, string>({
      queryFn: createQueryFn(({ api }, id) => api.revokeInvitation({ params: { id } })),
      invalidatesTags: ['Members'],
    }),
    revokeSessions: build.mutation<unknown, string>({
      queryFn: createQueryFn(({ api }, id) => api.revokeSessions({ params: { id } })),
    }),
  }),
});

export const {
  useSaveIncidentMutation,
  useSaveMunicipalityMutation,
  useImportPlacesMutation,
  useSearchPlacesQuery,
  useListMembersQuery,
  useListReturnedRecordsQuery,
  useInviteUsersMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useRevokeSessionsMutation,
} = adminApi;
