import { formatInteger, LIMITS, PHOTO_PART_NAME } from '@aftermark/domain';
import sharp from 'sharp';
import { createFieldError } from '../http/httpError';

const START_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);
export const JPEG_MARKER_BYTES = 2;

// Each file is read once, so the operation cache would only hold memory and file descriptors.
sharp.cache(false);

/** The first and last `JPEG_MARKER_BYTES` bytes of a file. */
export interface FileMarkers {
  startMarker: Buffer;
  endMarker: Buffer;
}

function throwInvalidJpeg(): never {
  throw createFieldError(PHOTO_PART_NAME, 'The file is not a complete JPEG image.');
}

/** Throws `validation_failed` unless the file is a whole JPEG within `LIMITS.photoEdgePx`. */
export async function assertValidJpeg(filePath: string, markers: FileMarkers): Promise<void> {
  // Checked first, so that uploaded bytes never reach the decoder of another format.
  if (!markers.startMarker.equals(START_OF_IMAGE_MARKER)) throwInvalidJpeg();
  const image = sharp(filePath, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = await image.metadata().catch(throwInvalidJpeg);
  if (Math.max(width, height) > LIMITS.photoEdgePx) {
    const message = `A photo can be up to ${formatInteger(LIMITS.photoEdgePx)} pixels on each side.`;
    throw createFieldError(PHOTO_PART_NAME, message);
  }
  // Some cameras append data after the end marker; only decoding tells that from truncation.
  if (!markers.endMarker.equals(END_OF_IMAGE_MARKER)) {
    await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(throwInvalidJpeg);
  }
}

/** `quality` is from 0 to 1. */
export function resizeJpeg(filePath: string, longEdgePx: number, quality: number): Promise<Buffer> {
  return sharp(filePath, { autoOrient: true, failOn: 'none' })
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer();
}
