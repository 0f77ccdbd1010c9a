// Everything that would block the page: reading, resizing and matching.
import '../../../configureZod';
import {
  findUnsupportedFormat,
  fitLongEdge,
  LIMITS,
  listUnassessedAddresses,
  matchPhotos,
  PHOTO_HEADER_BYTES,
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PX,
  readPhotoCapture,
  THUMBNAIL_LONG_EDGE_PX,
  toMatchVisit,
  UNSUPPORTED_FORMAT_MESSAGES,
  type AddressPoint,
  type MatchInput,
  type MatchResult,
  type TeamAssessment,
} from '@aftermark/domain';
import { expose } from 'comlink';
import type { InspectedFile, ResizedPhoto } from './cardTypes';

async function computeSha256(...parts: BlobPart[]): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await new Blob(parts).arrayBuffer());
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the reason for skipping a file that is not worth decoding. */
async function inspectFile(file: File): Promise<InspectedFile | string> {
  const format = findUnsupportedFormat(file.name);
  if (format) return UNSUPPORTED_FORMAT_MESSAGES[format];
  if (file.size > LIMITS.cardFileBytes) return `Larger than ${LIMITS.cardFileBytes / 2 ** 20} MB.`;
  const header = await file.slice(0, PHOTO_HEADER_BYTES).arrayBuffer();
  return {
    // Both ends and the size identify a file without reading the whole card.
    sourceKey: await computeSha256(header, file.slice(-PHOTO_HEADER_BYTES), String(file.size)),
    capture: await readPhotoCapture(new Uint8Array(header)),
  };
}

function drawScaled(source: ImageBitmap | OffscreenCanvas, longEdgePx: number): OffscreenCanvas {
  const { widthPx, heightPx } = fitLongEdge(source, longEdgePx);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, widthPx, heightPx);
  context.drawImage(source, 0, 0, widthPx, heightPx);
  return canvas;
}

/** The bitmap is upright, and a canvas writes no EXIF. */
async function resizePhoto(file: File): Promise<ResizedPhoto> {
  const bitmap = await createImageBitmap(file);
  const canvas = drawScaled(bitmap, PHOTO_LONG_EDGE_PX);
  bitmap.close();
  const encoding = { type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY };
  const jpeg = await canvas.convertToBlob(encoding);
  return {
    jpeg,
    thumbnail: await drawScaled(canvas, THUMBNAIL_LONG_EDGE_PX).convertToBlob(encoding),
    sha256: await computeSha256(jpeg),
    widthPx: canvas.width,
    heightPx: canvas.height,
  };
}

function matchCard(
  input: Pick<MatchInput, 'photos' | 'assessorId'>,
  records: TeamAssessment[],
  points: AddressPoint[],
): MatchResult {
  return matchPhotos({
    ...input,
    visits: records.map(record =>
      toMatchVisit({ ...record, visitedAt: record.visitedAt ?? record.submittedAt }),
    ),
    addresses: points.length > 0 ? listUnassessedAddresses(points, records) : null,
  });
}

const CARD_TASKS = { inspectFile, resizePhoto, matchCard };
export type CardTasks = typeof CARD_TASKS;

expose(CARD_TASKS);
