export interface PickedPhoto {
  /** A temporary copy, which the caller deletes; `null` for a file that was not copied. */
  uri: string | null;
  fileName: string | null;
  /** The photo library's ISO 8601 capture time, for a file without EXIF. */
  takenAt: string | null;
}

export interface PhotoPicker {
  /** Returns an empty list when the user cancels. Some pickers ignore `selectionLimit`. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
}
