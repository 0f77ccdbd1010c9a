import {
  openAssessmentForm,
  type FormRequest,
  type InitialForm,
} from '../usecases/openAssessmentForm';
import { baseApi, createQueryFn } from './baseApi';

const formApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // No tags: the open form owns its values, and its autosave must not reload them.
    initialForm: build.query<InitialForm, FormRequest>({
      queryFn: createQueryFn(openAssessmentForm),
    }),
  }),
});

export const { useInitialFormQuery } = formApi;
