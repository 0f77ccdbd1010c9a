import type {
  Attachment,
  CameraMatch,
  PhotoCapture,
  PhotoMatch,
  AddressPoint,
  TeamAssessment,
} from '@aftermark/domain';

export interface InspectedFile {
  sourceKey: string;
  capture: PhotoCapture;
}

export interface ResizedPhoto {
  jpeg: Blob;
  thumbnail: Blob;
  sha256: string;
  widthPx: number;
  heightPx: number;
}

export interface CardPhoto extends InspectedFile {
  id: string;
  fileName: string;
  /** Decodes the file once, and rejects when it cannot. A call goes ahead of the background work. */
  resizeFile: () => Promise<ResizedPhoto>;
  /** Set once `resizeFile` has resolved. */
  resized: ResizedPhoto | null;
  /** `null` until the matcher has seen the photo. */
  match: PhotoMatch | null;
  /** The record that overrides `match`; `null` leaves the photo out. */
  chosenId?: string | null;
  /** The server's entry. It has no `remoteKey` after an interrupted upload. */
  attachment: Attachment | null;
  /** Why the server refused the photo on its present record. */
  refusal: string | null;
}

export interface SkippedFile {
  fileName: string;
  reason: string;
}

export interface CardActivity {
  kind: 'reading' | 'matching' | 'uploading';
  doneCount: number;
  totalCount: number;
}

export interface CardState {
  photos: CardPhoto[];
  skippedFiles: SkippedFile[];
  /** `questionTimeMs` outlives the photo at `questionPhotoIndex`, which may prove undecodable. */
  cameras: (CameraMatch & { questionTimeMs: number | null })[];
  visitsById: ReadonlyMap<string, TeamAssessment>;
  pointsById: ReadonlyMap<string, AddressPoint>;
  assessorId: string | null;
  activity: CardActivity | null;
  /** The failure that ended the last activity, with the function that repeats it. */
  failure: { error: unknown; retry: () => void } | null;
}
