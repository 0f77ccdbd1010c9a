// Every decode of a photo goes through this module, which bounds its memory. A baseline JPEG is
// decoded in strips, but a progressive one needs all its coefficients at once (384 MiB in color at
// `LIMITS.photoEdgePx`), so a process decodes one such file at a time.
import { formatInteger, LIMITS, PHOTO_PART_NAME } from '@aftermark/domain';
import { imageSize } from 'image-size';
import pLimit from 'p-limit';
import type { Sharp, SharpOptions } from 'sharp';
import { createFieldError } from '../http/httpError';

const START_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);

/** Holds the frame header of a JPEG without EXIF, as the phone writes it. */
export const HEAD_BYTES = 8 * 1024;
export const TAIL_BYTES = END_OF_IMAGE_MARKER.length;

/** The first `HEAD_BYTES` and the last `TAIL_BYTES` of a file. */
export interface FileSample {
  head: Buffer;
  tail: Buffer;
}

interface Dimensions {
  width: number;
  height: number;
}

const limitProgressiveDecodes = pLimit(1);

/** sharp is imported on demand, because it adds about 17 MiB and a typical upload does not need it. */
async function openImage(pathOrBytes: string | Buffer, options: SharpOptions): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Each file is read once, so the operation cache would only hold memory and file descriptors.
  sharp.cache(false);
  return sharp(pathOrBytes, options);
}

async function renderImage(image: Sharp): Promise<Buffer> {
  // `isProgressive` is also true for a baseline file with several scans, which has the same cost.
  const { isProgressive } = await image.metadata();
  return isProgressive ? limitProgressiveDecodes(() => image.toBuffer()) : image.toBuffer();
}

function throwInvalidJpeg(): never {
  throw createFieldError(PHOTO_PART_NAME, 'The file is not a complete JPEG image.');
}

function findDimensions(head: Buffer): Dimensions | null {
  try {
    return imageSize(head);
  } catch {
    return null;
  }
}

/** Throws `validation_failed` unless the file is a whole JPEG within `LIMITS.photoEdgePx`. */
export async function assertValidJpeg(filePath: string, { head, tail }: FileSample): Promise<void> {
  // Checked first, so that uploaded bytes never reach the decoder of another format.
  if (head.indexOf(START_OF_IMAGE_MARKER) !== 0) throwInvalidJpeg();
  const openJpeg = (): Promise<Sharp> =>
    openImage(filePath, { limitInputPixels: false, failOn: 'truncated' });

  const { width, height } =
    findDimensions(head) ?? (await (await openJpeg()).metadata().catch(throwInvalidJpeg));
  if (Math.max(width, height) > LIMITS.photoEdgePx) {
    const message = `A photo can be up to ${formatInteger(LIMITS.photoEdgePx)} pixels on each side.`;
    throw createFieldError(PHOTO_PART_NAME, message);
  }
  // Some cameras append data after the end marker; only decoding tells that from truncation.
  if (!tail.equals(END_OF_IMAGE_MARKER)) {
    const image = await openJpeg();
    await renderImage(image.resize(1, 1, { fit: 'fill' }).raw()).catch(throwInvalidJpeg);
  }
}

/** `quality` is from 0 to 1. */
export async function resizeJpeg(
  pathOrBytes: string | Buffer,
  longEdgePx: number,
  quality: number,
): Promise<Buffer> {
  const image = await openImage(pathOrBytes, {
    autoOrient: true,
    failOn: 'none',
    limitInputPixels: LIMITS.photoEdgePx ** 2,
  });
  return renderImage(
    image
      .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: Math.round(quality * 100) }),
  );
}
