import { listPhotosWithAttachments } from '../repositories/attachmentRepository';
import { getPhotoStorageUsage } from '../repositories/photoFileRepository';
import { listPhotos } from '../repositories/photoRepository';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import type { ImageSource } from '../services/DeviceServices';
import type { PhotoTarget } from '../types/photos';
import { addCapturedPhoto } from '../usecases/addCapturedPhoto';
import { deleteTemporaryFiles } from '../usecases/addPhotos';
import { addPickedPhotos } from '../usecases/addPickedPhotos';
import { attachPhotoGroup } from '../usecases/attachPhotoGroup';
import { changeTeamAttachment } from '../usecases/changeTeamAttachment';
import { freePhotoSpace } from '../usecases/freePhotoSpace';
import { listPhotoDestinations } from '../usecases/listPhotoDestinations';
import { matchPhotoBatch } from '../usecases/matchPhotoBatch';
import { movePhotos } from '../usecases/movePhotos';
import { pickBatchPhotos } from '../usecases/pickBatchPhotos';
import { removePhotos } from '../usecases/removePhotos';
import { retryPhotoUploads } from '../usecases/retryPhotoUploads';
import { sendPhotosNow } from '../usecases/sendPhotosNow';
import { setCoverPhoto } from '../usecases/setCoverPhoto';
import { setPhotoCaption } from '../usecases/setPhotoCaption';
import { baseApi, createQueryFn, createReadQueryFn } from './baseApi';

const photoApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listPhotos: build.query({
      queryFn: createReadQueryFn(listPhotos),
      providesTags: ['Photos'],
    }),
    listRecordPhotos: build.query({
      queryFn: createReadQueryFn(listPhotosWithAttachments),
      providesTags: ['Photos'],
    }),
    getRemotePhotoSource: build.query<ImageSource, { id: string; size?: 'thumbnail' }>({
      queryFn: createQueryFn(async ({ api }, { id, size }) => ({
        uri: api.getUrl('downloadPhoto', { params: { id }, query: { size } }),
        headers: api.getHeaders(),
      })),
    }),
    listPhotoDestinations: build.query({
      queryFn: createQueryFn(listPhotoDestinations),
      // Read once for each opening of a sheet, so that no row moves under the user's finger.
      keepUnusedDataFor: 0,
    }),
    getPhotoBacklog: build.query({
      queryFn: createReadQueryFn(listPhotoBacklog),
      providesTags: ['Assessments', 'Photos'],
    }),
    getPhotoStorage: build.query({
      queryFn: createReadQueryFn(getPhotoStorageUsage),
      providesTags: ['Photos'],
    }),
    addCapturedPhoto: build.mutation({ queryFn: createQueryFn(addCapturedPhoto) }),
    addPickedPhotos: build.mutation({
      queryFn: createQueryFn((context, { assessmentId, ...options }: PhotoTarget) =>
        addPickedPhotos(context, assessmentId, options),
      ),
    }),
    pickBatchPhotos: build.mutation({ queryFn: createQueryFn(pickBatchPhotos) }),
    matchPhotoBatch: build.mutation({ queryFn: createQueryFn(matchPhotoBatch) }),
    attachPhotoGroup: build.mutation({ queryFn: createQueryFn(attachPhotoGroup) }),
    discardPhotoSources: build.mutation({ queryFn: createQueryFn(deleteTemporaryFiles) }),
    setPhotoCaption: build.mutation({ queryFn: createQueryFn(setPhotoCaption) }),
    setCoverPhoto: build.mutation({ queryFn: createQueryFn(setCoverPhoto) }),
    movePhotos: build.mutation({ queryFn: createQueryFn(movePhotos) }),
    removePhotos: build.mutation({ queryFn: createQueryFn(removePhotos) }),
    changeTeamAttachment: build.mutation({ queryFn: createQueryFn(changeTeamAttachment) }),
    retryPhotoUploads: build.mutation({ queryFn: createQueryFn(retryPhotoUploads) }),
    sendPhotosNow: build.mutation<void, void>({ queryFn: createQueryFn(sendPhotosNow) }),
    freePhotoSpace: build.mutation<void, void>({ queryFn: createQueryFn(freePhotoSpace) }),
  }),
});

export const {
  useListPhotosQuery,
  useListRecordPhotosQuery,
  useGetRemotePhotoSourceQuery,
  useListPhotoDestinationsQuery,
  useGetPhotoBacklogQuery,
  useGetPhotoStorageQuery,
  useAddCapturedPhotoMutation,
  useAddPickedPhotosMutation,
  usePickBatchPhotosMutation,
  useMatchPhotoBatchMutation,
  useAttachPhotoGroupMutation,
  useDiscardPhotoSourcesMutation,
  useSetPhotoCaptionMutation,
  useSetCoverPhotoMutation,
  useMovePhotosMutation,
  useRemovePhotosMutation,
  useChangeTeamAttachmentMutation,
  useRetryPhotoUploadsMutation,
  useSendPhotosNowMutation,
  useFreePhotoSpaceMutation,
} = photoApi;
