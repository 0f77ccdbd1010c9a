import type { RequestInput, ResponseBody } from '@aftermark/api-client';
import type { Member, Place } from '@aftermark/domain';
import {
  createIncident,
  createMunicipality,
  importPlaces,
  updateIncident,
  updateMunicipality,
} from '../usecases/manageReferenceData';
import { baseApi, createQueryFn } from './baseApi';

const adminApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createIncident: build.mutation<void, RequestInput<'createIncident'>>({
      queryFn: createQueryFn(createIncident),
    }),
    updateIncident: build.mutation<void, RequestInput<'updateIncident'>>({
      queryFn: createQueryFn(updateIncident),
    }),
    createMunicipality: build.mutation<void, RequestInput<'createMunicipality'>>({
      queryFn: createQueryFn(createMunicipality),
    }),
    updateMunicipality: build.mutation<void, RequestInput<'updateMunicipality'>>({
      queryFn: createQueryFn(updateMunicipality),
    }),
    importPlaces: build.mutation<number, Place[]>({ queryFn: createQueryFn(importPlaces) }),
    places: build.query<ResponseBody<'searchPlaces'>, string>({
      queryFn: createQueryFn(({ api }, q) => api.searchPlaces({ query: { q } })),
    }),
    members: build.query<Member[], void>({
      queryFn: createQueryFn(async ({ api }) => (await api.listUsers()).users),
      providesTags: ['Members'],
    }),
    inviteUser: build.mutation<Member, RequestInput<'inviteUser'>>({
      queryFn: createQueryFn(({ api }, input) => api.inviteUser(input)),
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
  useCreateIncidentMutation,
  useUpdateIncidentMutation,
  useCreateMunicipalityMutation,
  useUpdateMunicipalityMutation,
  useImportPlacesMutation,
  usePlacesQuery,
  useMembersQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useRevokeSessionsMutation,
} = adminApi;
