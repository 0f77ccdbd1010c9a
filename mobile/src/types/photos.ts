import type {
  Assessment,
  AssessmentFields,
  Attachment,
  CameraMatch,
  PhotoCapture,
  PhotoMatch,
  PinFields,
  PhotoCounts,
  RecordPhoto,
  UnsupportedFormat,
  UploadState,
} from '@aftermark/domain';

/** Enough to display a photo: from `relativePath` when it is set, otherwise from the server. */
export interface PhotoReference {
  id: string;
  /** Relative to the documents directory. */
  relativePath: string | null;
  /** `null` while the server lacks the file. A teammate's cover photo has no known key. */
  remoteKey?: string | null;
}

export interface PhotoSummary extends PhotoCounts {
  coverPhoto: PhotoReference | null;
}

/** The server can store no photo. */
export type OutageReason = 'server_full' | 'server_unavailable';

export type UploadFailureReason =
  'missing_file' | 'damaged_file' | 'interrupted' | 'refused' | 'server_error' | OutageReason;

/** Suspends the whole upload queue until `retryAtMs`. */
export interface UploadOutage {
  reason: OutageReason;
  failureCount: number;
  failedAtMs: number;
  retryAtMs: number;
}

export type PhotoAddition = Pick<
  Attachment,
  'addedById' | 'addedByName' | 'addedAt' | 'isAddedAfterApproval'
>;

/** `withdrawn` also covers a deleted record, and one that a restored server lacks. */
export type AttachmentRefusal = 'withdrawn' | 'rejected';

export interface LocalPhoto extends RecordPhoto, Pick<PhotoReference, 'relativePath'> {
  assessmentId: string;
  uploadState: UploadState;
  /** Failed uploads since the last manual retry. */
  attempts: number;
  retryAtMs: number | null;
  failureReason: UploadFailureReason | null;
  /** The server's version of the record replaced the one that listed this unsent photo. */
  isDetached: boolean;
  /** "Send now" exempted the photo from the Wi-Fi only setting. */
  isForced: boolean;
  /** An attachment's incident, which stays known when its record is gone. */
  incidentId?: string | null;
  /** What the server has yet to learn about an attachment. */
  pendingChange: 'add' | 'move' | 'caption' | 'move_and_caption' | 'remove' | null;
  /** Why an attachment waits for its record to change, or for the user to move it. */
  refusal: AttachmentRefusal | null;
  /** An attachment that has no row on this phone, so that only the server can change it. */
  isRemote?: boolean;
}

/** The photos of one record that exist only on this phone, or wait as attachments. */
export interface PhotoBacklogGroup extends Pick<AssessmentFields, 'street' | 'unit'> {
  assessmentId: string;
  counts: PhotoCounts;
  photos: LocalPhoto[];
}

/** A record with photos of the user whose files are neither on the server nor on this phone. */
export interface AbsentPhotoGroup extends Pick<Assessment, 'id' | 'street' | 'unit'> {
  absentCount: number;
}

/** A temporary file from the camera or the picker, with what is known about its capture. */
export interface PhotoSource extends PhotoCapture {
  uri: string;
  fileName: string | null;
}

export interface PhotoTargetOptions {
  /** Creates the record with its first photo, if it is not stored yet. */
  newDraftFields?: AssessmentFields;
  /** No form will resubmit the record, so a Returned one takes the photos as attachments. */
  isOutsideForm?: boolean;
}

export interface PhotoTarget extends PhotoTargetOptions {
  assessmentId: string;
}

export type PhotoRejectionReason =
  | UnsupportedFormat
  | 'unreadable'
  | 'limit_reached'
  | 'attachment_limit_reached'
  | 'selection_limit_reached'
  | 'storage_full'
  | 'already_attached'
  | 'already_chosen';

export interface PhotoRejection {
  source: { uri: string | null; fileName: string | null };
  reason: PhotoRejectionReason;
}

export interface PhotoStorageUsage {
  photoCount: number;
  totalBytes: number;
  /** The part of `totalBytes` that the server also has. */
  uploadedBytes: number;
}

/** Any user's record, or a proposed draft, to which photos can be assigned. */
export interface PhotoDestination
  extends
    Pick<Assessment, 'id' | 'street' | 'unit' | 'designation' | 'status' | 'assessorName'>,
    PinFields,
    Pick<PhotoSummary, 'photoCount' | 'coverPhoto'> {
  isOwn: boolean;
  /** Those that the server has. */
  attachmentCount: number;
  /** Set for a draft that is created only when photos are attached. `id` then names its site. */
  newDraftFields?: AssessmentFields;
}

export interface BatchSource extends PhotoSource {
  cameraId: string | null;
  /** Of the picked file, before it is resized. */
  sha256: string;
}

export interface BatchPhoto {
  /** Its `takenAtMs` is corrected by the offset of its camera's clock. */
  source: BatchSource;
  match: PhotoMatch;
  destination: PhotoDestination | null;
}

export interface BatchCamera extends Pick<CameraMatch, 'cameraId' | 'offsetMs'> {
  /** The source whose placement by the user would let others be proposed. */
  questionUri: string | null;
}

/** Picked photos with their proposed records, by capture time. Nothing in it is stored. */
export interface PhotoBatch {
  photos: BatchPhoto[];
  cameras: BatchCamera[];
}
