import type {
  Assessment,
  AssessmentFields,
  PhotoMatch,
  PinFields,
  SyncState,
  Photo,
  PhotoCounts,
  Position,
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

export type UploadFailureReason =
  'missing_file' | 'damaged_file' | 'interrupted' | 'refused' | 'server_error' | 'server_full';

export interface LocalPhoto extends Photo, Pick<PhotoReference, 'relativePath'> {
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
}

/** The photos of one record that exist only on this phone. */
export interface PhotoBacklogGroup extends Pick<AssessmentFields, 'street' | 'unit'> {
  assessmentId: string;
  counts: PhotoCounts;
  photos: LocalPhoto[];
}

/** A temporary file from the camera or the picker, with what is known about its capture. */
export interface PhotoSource {
  uri: string;
  fileName: string | null;
  takenAtMs: number | null;
  position: Position | null;
}

export type PhotoRejectionReason =
  'unreadable' | 'limit_reached' | 'storage_full' | 'already_attached';

export interface PhotoRejection {
  source: PhotoSource;
  reason: PhotoRejectionReason;
}

export interface PhotoStorageUsage {
  photoCount: number;
  totalBytes: number;
  /** The part of `totalBytes` that the server also has. */
  uploadedBytes: number;
}

/** An own record, or a proposed draft, to which photos can be assigned. */
export interface PhotoDestination
  extends
    Pick<Assessment, 'id' | 'street' | 'unit' | 'designation' | 'status' | 'reviewerId'>,
    PinFields,
    PhotoSummary {
  syncState: SyncState;
  /** Set for a draft that is created only when photos are attached to it. */
  newDraftFields?: AssessmentFields;
}

export interface BatchPhoto {
  source: PhotoSource;
  match: PhotoMatch;
  destinationId: string | null;
}

/** Picked photos with their proposed records. Nothing in it is stored. */
export interface PhotoBatch {
  photos: BatchPhoto[];
  newDrafts: PhotoDestination[];
}
