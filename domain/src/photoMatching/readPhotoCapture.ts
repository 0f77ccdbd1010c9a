import { parseISO } from 'date-fns/parseISO';
import { createReader } from 'exifreader/core';
import { heic, jpeg, png } from 'exifreader/formats';
import { gps } from 'exifreader/groups';
import {
  BodySerialNumber,
  DateTimeOriginal,
  Model,
  OffsetTimeOriginal,
} from 'exifreader/tags/exif';
import type { Position } from '../geography/position';
import { latitudeSchema, longitudeSchema, sanitizeText, timestampSchema } from '../primitives';
import type { PhotoCapture } from './matchInputs';

/** An EXIF block has at most 64 KB, and cameras write it before the image data. */
export const PHOTO_HEADER_BYTES = 128 * 1024;

const exifReader = createReader({
  formats: [jpeg, heic, png],
  groups: [gps],
  tags: [BodySerialNumber, DateTimeOriginal, Model, OffsetTimeOriginal],
});

/** A camera whose clock was never set writes zeros or blanks. Without an offset, time is local. */
export function parseCaptureTimeMs(isoText: string): number | null {
  const time = parseISO(isoText);
  return timestampSchema.safeParse(time.toJSON()).success ? time.getTime() : null;
}

/** A camera without a fix, and Android's photo picker, write 0, 0. */
function parsePosition(latitude: unknown, longitude: unknown): Position | null {
  const lat = latitudeSchema.safeParse(latitude).data;
  const lng = longitudeSchema.safeParse(longitude).data;
  return lat === undefined || lng === undefined || (lat === 0 && lng === 0) ? null : { lat, lng };
}

/**
 * Reads the first `PHOTO_HEADER_BYTES` of a file. An unreadable `header` gives only nulls: whether
 * the file is an image at all is decided by the resizer. `cameraId` is fit for display.
 */
export async function readPhotoCapture(
  header: Uint8Array | Promise<Uint8Array>,
): Promise<Required<Omit<PhotoCapture, 'placedAssessmentId'>>> {
  const tags = await Promise.resolve(header)
    .then(bytes => exifReader.load(bytes))
    .catch(() => null);
  const exif = tags?.exif;
  const localTime = exif?.DateTimeOriginal?.description.replace(/^(\d+):(\d+):/, '$1-$2-') ?? '';
  const offset = exif?.OffsetTimeOriginal?.description.match(/[+-]\d\d:\d\d/)?.[0] ?? '';
  const cameraNames = [exif?.Model, exif?.BodySerialNumber].map(tag =>
    sanitizeText(String(tag?.description ?? '')),
  );
  return {
    takenAtMs: parseCaptureTimeMs(localTime + offset),
    position: parsePosition(tags?.gps?.Latitude, tags?.gps?.Longitude),
    cameraId: cameraNames.filter(Boolean).join(' #') || null,
  };
}
