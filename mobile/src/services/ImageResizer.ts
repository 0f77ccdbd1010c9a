export interface ResizedImage {
  /** A temporary file, which the caller moves or deletes. */
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without EXIF, never enlarged. `quality` is from 0 to 1.
   * Rejects when `sourceUri` is not a decodable image.
   */
  resizeImage(
    sourceUri: string,
    options: { longEdgePx: number; quality: number },
  ): Promise<ResizedImage>;
}
