import type { AftermarkClient } from '@aftermark/api-client';
import { PHOTO_PART_NAME, type AttachmentEntry, type Position } from '@aftermark/domain';
import { randomBytes } from 'node:crypto';
import sharp, { type Exif } from 'sharp';
import {
  createPhotoEntry,
  fetchAssessment,
  submitAssessment,
  type TestWrite,
} from './assessmentWrites';

export interface TestJpegOptions {
  widthPx?: number;
  heightPx?: number;
  takenAtMs?: number;
  position?: Position;
  cameraModel?: string;
}

function toExifDegrees(degrees: number): string {
  return `${Math.round(Math.abs(degrees) * 1e7)}/10000000 0/1 0/1`;
}

function buildExif({ takenAtMs, position, cameraModel }: TestJpegOptions): Exif {
  const exif: Exif = cameraModel ? { IFD0: { Model: cameraModel } } : {};
  if (takenAtMs !== undefined) {
    const isoTime = new Date(takenAtMs).toISOString().slice(0, 19);
    exif.IFD2 = {
      DateTimeOriginal: isoTime.replaceAll('-', ':').replace('T', ' '),
      OffsetTimeOriginal: '+00:00',
    };
  }
  if (position) {
    exif.IFD3 = {
      GPSLatitudeRef: position.lat < 0 ? 'S' : 'N',
      GPSLatitude: toExifDegrees(position.lat),
      GPSLongitudeRef: position.lng < 0 ? 'W' : 'E',
      GPSLongitude: toExifDegrees(position.lng),
    };
  }
  return exif;
}

/** A JPEG of random pixels, so that no two have the same hash. */
export function createTestJpeg(options: TestJpegOptions = {}): Promise<Buffer> {
  const { widthPx: width = 64, heightPx: height = 48 } = options;
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .withExif(buildExif(options))
    .jpeg()
    .toBuffer();
}

export function uploadPhoto(
  { client }: { client: AftermarkClient },
  id: string,
  bytes: Uint8Array,
  partName = PHOTO_PART_NAME,
) {
  const body = new FormData();
  body.append(partName, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return client.uploadPhoto({ params: { id }, body });
}

/** Adds one attachment and uploads its file. */
export async function attachPhoto(
  user: { client: AftermarkClient },
  { id }: { id: string },
  overrides: Partial<AttachmentEntry> = {},
) {
  const bytes = await createTestJpeg();
  const entry = { ...createPhotoEntry(bytes), ...overrides };
  await user.client.addAttachments({ params: { id }, body: { photos: [entry] } });
  await uploadPhoto(user, entry.id, bytes);
  return { id: entry.id, entry, bytes };
}

/** The multipart encoding of an upload, for a caller that writes the request itself. */
export function encodeUpload(bytes: Uint8Array): { contentType: string; body: Buffer } {
  const boundary = 'aftermark-test-boundary-0123456789';
  const header = `--${boundary}\r\nContent-Disposition: form-data; name="${PHOTO_PART_NAME}"; filename="photo.jpg"\r\n\r\n`;
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: Buffer.concat([Buffer.from(header), bytes, Buffer.from(`\r\n--${boundary}--\r\n`)]),
  };
}

/** Submits a record with one uploaded photo for each of `captions`. */
export async function submitWithPhotos(
  organization: Parameters<typeof submitAssessment>[0],
  overrides: Partial<TestWrite>,
  captions: (string | null)[] = [null],
) {
  const files = await Promise.all(captions.map(() => createTestJpeg()));
  const photos = files.map((bytes, index) => ({
    ...createPhotoEntry(bytes),
    caption: captions[index],
  }));
  const assessment = await submitAssessment(organization, { ...overrides, photos });
  for (const [index, { id }] of photos.entries())
    await uploadPhoto(organization.assessor, id, files[index]!);
  return { assessment: await fetchAssessment(organization.assessor, assessment), files };
}
