import { latitudeSchema, longitudeSchema, timestampSchema, type Position } from '@aftermark/domain';
import { parseISO } from 'date-fns/parseISO';
import { createReader } from 'exifreader/core';
import { heic, jpeg, png } from 'exifreader/formats';
import { gps } from 'exifreader/groups';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import type { FileService } from '../services/FileService';
import type { PickedPhoto } from '../services/PhotoPicker';
import type { PhotoSource } from '../types/photos';
import type { UserContext } from './UserContext';

/** An EXIF block has at most 64 KB, and cameras write it before the image data. */
const HEADER_BYTES = 128 * 1024;

const exifReader = createReader({
  formats: [jpeg, heic, png],
  groups: [gps],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/** A camera whose clock was never set writes zeros or blanks. Without an offset, time is local. */
function parseTimeMs(isoText: string): number | null {
  const time = parseISO(isoText);
  return timestampSchema.safeParse(time.toJSON()).success ? time.getTime() : null;
}

/** A camera without a fix, and Android's photo picker, write 0, 0. */
function parsePosition(latitude: unknown, longitude: unknown): Position | null {
  const lat = latitudeSchema.safeParse(latitude).data;
  const lng = longitudeSchema.safeParse(longitude).data;
  return lat === undefined || lng === undefined || (lat === 0 && lng === 0) ? null : { lat, lng };
}

async function readPhotoSource(
  files: FileService,
  { uri, fileName, takenAt }: PickedPhoto,
): Promise<PhotoSource> {
  // Whether the file is an image at all is decided by the resizer.
  const tags = await files
    .readBytes(uri, HEADER_BYTES)
    .then(bytes => exifReader.load(bytes))
    .catch(() => null);
  const localTime =
    tags?.exif?.DateTimeOriginal?.description.replace(/^(\d+):(\d+):/, '$1-$2-') ?? '';
  const offset = tags?.exif?.OffsetTimeOriginal?.description.match(/[+-]\d\d:\d\d/)?.[0] ?? '';
  return {
    uri,
    fileName,
    takenAtMs: parseTimeMs(localTime + offset) ?? parseTimeMs(takenAt ?? ''),
    position: parsePosition(tags?.gps?.Latitude, tags?.gps?.Longitude),
  };
}

/** Opens the photo library, and reads each photo's time and position before resizing drops them. */
export async function pickPhotos(
  { services }: UserContext,
  selectionLimit: number,
): Promise<PhotoSource[]> {
  const sources: PhotoSource[] = [];
  for (const pickedPhoto of await services.photoPicker.pickPhotos(selectionLimit)) {
    sources.push(await readPhotoSource(services.files, pickedPhoto));
  }
  return sources;
}
