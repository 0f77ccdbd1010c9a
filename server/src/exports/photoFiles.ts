import type { Photo } from '@aftermark/domain';
import { readFile } from 'node:fs/promises';
import { createMediaStore } from '../photos/mediaStore';

type StoredPhoto = Pick<Photo, 'remoteKey'>;

/**
 * Returns `null` for a photo that has not arrived, or whose file a restored backup lacks. Other
 * errors fail the download.
 */
export async function readPhotoFile(
  mediaDirectory: string,
  { remoteKey }: StoredPhoto,
): Promise<Buffer | null> {
  if (remoteKey === null) return null;
  const filePath = createMediaStore(mediaDirectory).getPhotoPath(remoteKey);
  return readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

export function describeAbsentPhoto({ remoteKey }: StoredPhoto): string {
  return remoteKey === null ? 'Not received yet' : 'Missing on the server';
}
