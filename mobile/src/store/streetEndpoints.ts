import { deleteRefusedOutcomes, listRefusedOutcomes } from '../repositories/outcomeRepository';
import { listAreas } from '../repositories/streetRepository';
import { listBuildingAddresses } from '../usecases/listBuildingAddresses';
import { listMapBuildings } from '../usecases/listMapBuildings';
import { listRequestedAddresses } from '../usecases/listRequestedAddresses';
import { listAreaStreets, listNearbyStreets } from '../usecases/listStreets';
import { openStreet } from '../usecases/openStreet';
import { reassignArea } from '../usecases/reassignArea';
import { recordOutcomes } from '../usecases/recordOutcomes';
import { retractOutcomes } from '../usecases/retractOutcomes';
import { searchStreets } from '../usecases/searchStreets';
import { submitSelection } from '../usecases/submitSelection';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

/** The inputs of an address's status. */
const providesTags = [
  'Addresses',
  'Municipalities',
  'Assessments',
  'Outcomes',
  'Areas',
  'VisitRequests',
] as const;

const streetApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAreaStreets: build.query({ queryFn: createQueryFn(listAreaStreets), providesTags }),
    listNearbyStreets: build.query({ queryFn: createQueryFn(listNearbyStreets), providesTags }),
    searchStreets: build.query({ queryFn: createQueryFn(searchStreets), providesTags }),
    getStreet: build.query({ queryFn: createQueryFn(openStreet), providesTags }),
    listMapBuildings: build.query({ queryFn: createQueryFn(listMapBuildings), providesTags }),
    listBuildingAddresses: build.query({
      queryFn: createQueryFn(listBuildingAddresses),
      providesTags,
    }),
    listRequestedAddresses: build.query({
      queryFn: createQueryFn(listRequestedAddresses),
      providesTags,
    }),
    recordOutcomes: build.mutation({ queryFn: createQueryFn(recordOutcomes) }),
    retractOutcomes: build.mutation({ queryFn: createQueryFn(retractOutcomes) }),
    submitSelection: build.mutation({ queryFn: createQueryFn(submitSelection) }),
    listRefusedOutcomes: build.query({
      queryFn: createReadQueryFn(listRefusedOutcomes),
      providesTags: ['Outcomes'],
    }),
    dismissRefusedOutcomes: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ database }, ids) =>
        database.runTransaction(transaction => deleteRefusedOutcomes(transaction, ids)),
      ),
    }),
    listAreas: build.query({ queryFn: createReadQueryFn(listAreas), providesTags: ['Areas'] }),
    reassignArea: build.mutation({ queryFn: createQueryFn(reassignArea) }),
  }),
});

export const {
  useListAreaStreetsQuery,
  useListNearbyStreetsQuery,
  useSearchStreetsQuery,
  useGetStreetQuery,
  useListMapBuildingsQuery,
  useListBuildingAddressesQuery,
  useListRequestedAddressesQuery,
  useRecordOutcomesMutation,
  useRetractOutcomesMutation,
  useSubmitSelectionMutation,
  useListRefusedOutcomesQuery,
  useDismissRefusedOutcomesMutation,
  useListAreasQuery,
  useReassignAreaMutation,
  usePrefetch: useStreetPrefetch,
} = streetApi;
