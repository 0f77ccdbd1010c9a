import { getAddressAvailability } from '../repositories/addressDownloadRepository';
import { findDuplicateWarning } from '../usecases/findDuplicateWarning';
import { findSiteFacts } from '../usecases/findSiteFacts';
import { listNearbyAddresses } from '../usecases/listNearbyAddresses';
import { suggestAddresses } from '../usecases/suggestAddresses';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

export const addressApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAddressAvailability: build.query({
      queryFn: createReadQueryFn(getAddressAvailability),
      providesTags: ['Addresses'],
    }),
    listNearbyAddresses: build.query({
      queryFn: createQueryFn(listNearbyAddresses),
      providesTags: ['Addresses', 'Municipalities', 'Assessments'],
    }),
    listAddressSuggestions: build.query({
      queryFn: createQueryFn(suggestAddresses),
      providesTags: ['Addresses', 'Municipalities'],
    }),
    // Not cached, because the result becomes part of a form's state.
    findSiteFacts: build.mutation({ queryFn: createQueryFn(findSiteFacts) }),
    findDuplicateWarning: build.query({
      queryFn: createQueryFn(findDuplicateWarning),
      providesTags: ['Addresses', 'Assessments', 'Photos'],
    }),
  }),
});

export const {
  useGetAddressAvailabilityQuery,
  useListAddressSuggestionsQuery,
  useFindDuplicateWarningQuery,
  useLazyFindDuplicateWarningQuery,
  useLazyListNearbyAddressesQuery,
  useListNearbyAddressesQuery,
} = addressApi;
