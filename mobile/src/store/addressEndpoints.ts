import type { Bounds } from '@aftermark/domain';
import { getAddressAvailability } from '../repositories/addressDownloadRepository';
import { listAddressPositions } from '../repositories/addressRepository';
import { checkDuplicates } from '../usecases/checkDuplicates';
import { findCountyValue } from '../usecases/findCountyValue';
import { listNearbyAddresses } from '../usecases/listNearbyAddresses';
import { suggestAddresses } from '../usecases/suggestAddresses';
import { baseApi, createQueryFn } from './baseApi';

const addressApi = baseApi.injectEndpoints({
  endpoints: build => ({
    addressAvailability: build.query({
      queryFn: createQueryFn(({ database }, _argument: void) => getAddressAvailability(database)),
      providesTags: ['Addresses'],
    }),
    addressPositions: build.query({
      queryFn: createQueryFn(({ database }, bounds: Bounds) =>
        listAddressPositions(database, bounds),
      ),
      providesTags: ['Addresses'],
    }),
    nearbyAddresses: build.query({
      queryFn: createQueryFn(listNearbyAddresses),
      providesTags: ['Addresses', 'Municipalities', 'Assessments'],
    }),
    addressSuggestions: build.query({
      queryFn: createQueryFn(suggestAddresses),
      providesTags: ['Addresses', 'Municipalities'],
    }),
    countyValue: build.query({
      queryFn: createQueryFn(findCountyValue),
      providesTags: ['Addresses', 'Assessments'],
    }),
    duplicateMatches: build.query({
      queryFn: createQueryFn(checkDuplicates),
      providesTags: ['Assessments', 'Photos'],
    }),
  }),
});

export const {
  useAddressAvailabilityQuery,
  useAddressPositionsQuery,
  useAddressSuggestionsQuery,
  useCountyValueQuery,
  useDuplicateMatchesQuery,
  useLazyDuplicateMatchesQuery,
  useLazyNearbyAddressesQuery,
  useNearbyAddressesQuery,
} = addressApi;
