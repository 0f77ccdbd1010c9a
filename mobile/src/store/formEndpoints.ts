import {
  openAssessmentForm,
  type FormRequest,
  type InitialForm,
} from '../usecases/openAssessmentForm';
import { baseApi, createQueryFn } from './baseApi';

const formApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // No tags: the open form owns its values, and its autosave must not reload them.
    // `routeKey` keeps a second form of the same record from reading the first one's cache entry.
    initialForm: build.query<InitialForm, FormRequest & { routeKey: string }>({
      queryFn: createQueryFn(openAssessmentForm),
    }),
  }),
});

export const { useInitialFormQuery } = formApi;
