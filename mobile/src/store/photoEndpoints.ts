import type { AssessmentFields } from '@aftermark/domain';
import { listPhotoDestinations } from '../repositories/photoDestinationRepository';
import { getPhotoStorageUsage } from '../repositories/photoFileRepository';
import { listPhotos } from '../repositories/photoRepository';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import type { ImageSource } from '../services/ImageView';
import type {
  LocalPhoto,
  PhotoBacklogGroup,
  PhotoBatch,
  PhotoDestination,
  PhotoRejection,
  PhotoSource,
  PhotoStorageUsage,
} from '../types/photos';
import {
  addCapturedPhoto,
  addPhotos,
  addPickedPhotos,
  deleteTemporaryFiles,
} from '../usecases/addPhotos';
import {
  movePhotos,
  removePhotos,
  setCoverPhoto,
  setPhotoCaption,
  type CaptionChange,
  type PhotoMove,
} from '../usecases/changePhotos';
import { freePhotoSpace, retryPhotoUploads, sendPhotosNow } from '../usecases/managePhotoBacklog';
import { matchPhotoBatch } from '../usecases/matchPhotoBatch';
import { baseApi, createQueryFn } from './baseApi';

const photoApi = baseApi.injectEndpoints({
  endpoints: build => ({
    photos: build.query<LocalPhoto[], string>({
      queryFn: createQueryFn(({ database }, assessmentId) => listPhotos(database, assessmentId)),
      providesTags: ['Photos'],
    }),
    remotePhotoSource: build.query<ImageSource, { id: string; size?: 'thumbnail' }>({
      queryFn: createQueryFn(async ({ api, token }, { id, size }) => ({
        uri: api.getUrl('downloadPhoto', { params: { id }, query: { size } }),
        headers: { Authorization: `Bearer ${token}` },
      })),
    }),
    photoDestinations: build.query<PhotoDestination[], string>({
      queryFn: createQueryFn(({ database }, incidentId) =>
        listPhotoDestinations(database, incidentId),
      ),
      providesTags: ['Assessments', 'Photos'],
    }),
    photoBacklog: build.query<PhotoBacklogGroup[], void>({
      queryFn: createQueryFn(({ database }) => listPhotoBacklog(database)),
      providesTags: ['Assessments', 'Photos'],
    }),
    photoStorage: build.query<PhotoStorageUsage, void>({
      queryFn: createQueryFn(({ database }) => getPhotoStorageUsage(database)),
      providesTags: ['Photos'],
    }),
    addCapturedPhoto: build.mutation<
      PhotoRejection[],
      { assessmentId: string; source: PhotoSource }
    >({
      queryFn: createQueryFn(addCapturedPhoto),
    }),
    addPickedPhotos: build.mutation<PhotoRejection[], string>({
      queryFn: createQueryFn(addPickedPhotos),
    }),
    matchPhotoBatch: build.mutation<PhotoBatch, string>({
      queryFn: createQueryFn(matchPhotoBatch),
    }),
    addBatchPhotos: build.mutation<
      PhotoRejection[],
      { assessmentId: string; sources: PhotoSource[]; newDraftFields?: AssessmentFields }
    >({
      queryFn: createQueryFn((context, { assessmentId, sources, newDraftFields }) =>
        addPhotos(context, assessmentId, sources, newDraftFields),
      ),
    }),
    discardPhotoSources: build.mutation<void, PhotoSource[]>({
      queryFn: createQueryFn(deleteTemporaryFiles),
    }),
    setPhotoCaption: build.mutation<void, CaptionChange>({
      queryFn: createQueryFn(setPhotoCaption),
    }),
    setCoverPhoto: build.mutation<void, string>({ queryFn: createQueryFn(setCoverPhoto) }),
    movePhotos: build.mutation<void, PhotoMove>({ queryFn: createQueryFn(movePhotos) }),
    removePhotos: build.mutation<void, string[]>({ queryFn: createQueryFn(removePhotos) }),
    retryPhotoUploads: build.mutation<void, string>({ queryFn: createQueryFn(retryPhotoUploads) }),
    sendPhotosNow: build.mutation<void, void>({ queryFn: createQueryFn(sendPhotosNow) }),
    freePhotoSpace: build.mutation<void, void>({ queryFn: createQueryFn(freePhotoSpace) }),
  }),
});

export const {
  usePhotosQuery,
  useRemotePhotoSourceQuery,
  usePhotoDestinationsQuery,
  usePhotoBacklogQuery,
  usePhotoStorageQuery,
  useAddCapturedPhotoMutation,
  useAddPickedPhotosMutation,
  useMatchPhotoBatchMutation,
  useAddBatchPhotosMutation,
  useDiscardPhotoSourcesMutation,
  useSetPhotoCaptionMutation,
  useSetCoverPhotoMutation,
  useMovePhotosMutation,
  useRemovePhotosMutation,
  useRetryPhotoUploadsMutation,
  useSendPhotosNowMutation,
  useFreePhotoSpaceMutation,
} = photoApi;
