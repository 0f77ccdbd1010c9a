import { HOUR_MS, MINUTE_MS } from '../durations';
import { formatCount } from '../presentation/format';
import type { Photo } from './photoSchemas';

export const PHOTO_LONG_EDGE_PX = 1_600;
export const PHOTO_JPEG_QUALITY = 0.7;
export const THUMBNAIL_LONG_EDGE_PX = 320;

/** Scales an image down to `longEdgePx`, and never up. */
export function fitLongEdge(
  { width, height }: { width: number; height: number },
  longEdgePx: number,
): Pick<Photo, 'widthPx' | 'heightPx'> {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  const scaleEdge = (edgePx: number): number => Math.max(1, Math.round(edgePx * scale));
  return { widthPx: scaleEdge(width), heightPx: scaleEdge(height) };
}

/** The multipart part that holds the JPEG of an upload. */
export const PHOTO_PART_NAME = 'file';

/** After this many failures a photo waits for a manual retry. */
export const MAX_UPLOAD_ATTEMPTS = 10;

const INITIAL_RETRY_DELAYS_MS = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const FINAL_RETRY_DELAY_MS = HOUR_MS;

/** The backoff after failure number `failureCount`, which starts at 1. */
export function getUploadRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? FINAL_RETRY_DELAY_MS;
}

export interface PhotoCounts {
  photoCount: number;
  receivedPhotoCount: number;
}

export function countPhotos(photos: readonly Pick<Photo, 'remoteKey'>[]): PhotoCounts {
  return {
    photoCount: photos.length,
    receivedPhotoCount: photos.filter(photo => photo.remoteKey !== null).length,
  };
}

/** "No photos", "3 photos", or "2 of 3 photos received" while the server lacks some. */
export function formatPhotoDelivery({ photoCount, receivedPhotoCount }: PhotoCounts): string {
  if (photoCount === 0) return 'No photos';
  const total = formatCount(photoCount, 'photo');
  return receivedPhotoCount < photoCount ? `${receivedPhotoCount} of ${total} received` : total;
}

const VIDEO_EXTENSION = /\.(3gp|avi|lrv|m2ts|m4v|mkv|mov|mp4|mpe?g|mts|thm|webm|wmv)$/i;
const RAW_EXTENSION = /\.(3fr|arw|cr[23w]|dng|gpr|nef|nrw|orf|pef|raf|raw|rw2|rwl|sr[2fw]|x3f)$/i;

export const UNSUPPORTED_FORMAT_MESSAGES = {
  video: 'Videos can’t be attached.',
  raw: 'RAW files can’t be attached. Use the JPEG copy.',
};
export type UnsupportedFormat = keyof typeof UNSUPPORTED_FORMAT_MESSAGES;

export function findUnsupportedFormat(fileName: string): UnsupportedFormat | null {
  if (VIDEO_EXTENSION.test(fileName)) return 'video';
  return RAW_EXTENSION.test(fileName) ? 'raw' : null;
}
