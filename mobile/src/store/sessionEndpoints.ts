import { baseApi, createSessionQueryFn } from './baseApi';

const sessionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<void, void>({
      queryFn: createSessionQueryFn(sessions => sessions.signIn()),
    }),
    signOut: build.mutation<void, void>({
      queryFn: createSessionQueryFn(sessions => sessions.signOut()),
    }),
    retryStorage: build.mutation<void, void>({
      queryFn: createSessionQueryFn(sessions => sessions.restoreSession()),
    }),
  }),
});

export const { useSignInMutation, useSignOutMutation, useRetryStorageMutation } = sessionApi;
