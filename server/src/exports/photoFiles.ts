import type { Photo } from '@aftermark/domain';
import { readFile } from 'node:fs/promises';
import type { MediaStore } from '../photos/mediaStore';

type StoredPhoto = Pick<Photo, 'remoteKey'>;

/**
 * Returns `null` for a photo that has not arrived, or whose file a restored backup lacks. Other
 * errors fail the download.
 */
export async function readPhotoFile(
  mediaStore: MediaStore,
  { remoteKey }: StoredPhoto,
): Promise<Buffer | null> {
  if (remoteKey === null) return null;
  return readFile(mediaStore.getPhotoPath(remoteKey)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

export function describeAbsentPhoto({ remoteKey }: StoredPhoto): string {
  return remoteKey === null ? 'Not received yet' : 'Missing on the server';
}
