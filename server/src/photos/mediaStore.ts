import { HOUR_MS, LIMITS, PHOTO_JPEG_QUALITY, THUMBNAIL_LONG_EDGE_PX } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { createGroupCommitQueue } from '../database/groupCommit';
import { resizeJpeg } from './jpeg';

/** Longer than any request, so that cleanup never removes another instance's open upload. */
const ABANDONED_FILE_AGE_MS = HOUR_MS;

/** The files under `MEDIA_DIRECTORY`. A file appears at its final path only when it is complete. */
export interface MediaStore {
  /** Rejects when the media directory is not writable. */
  createDirectories(): Promise<void>;
  /** Rejects with the file system's error when a photo of `LIMITS.photoBytes` cannot be stored. */
  assertWritable(): Promise<void>;
  /** Deletes the temporary files that a killed process left. */
  deleteAbandonedFiles(): Promise<void>;
  getPhotoPath(remoteKey: string): string;
  hasPhoto(remoteKey: string): Promise<boolean>;
  /** The UTC dates, as YYYY-MM-DD, for which the organization has a directory. */
  listUploadDays(organizationId: string): Promise<string[]>;
  /**
   * Generates the thumbnail on the first call, and returns it even if caching it fails. Returns
   * `null` for a photo that cannot be decoded.
   */
  readThumbnail(remoteKey: string, onCacheError: ErrorListener): Promise<Buffer | null>;
  /**
   * Resolves when the photo is durable. `writeTemporaryFile` must flush the file; when it
   * rejects, nothing remains on disk.
   */
  storePhoto(remoteKey: string, writeTemporaryFile: TemporaryFileWriter): Promise<void>;
  /** Deletes the photo and its thumbnail, if they exist. */
  deletePhoto(remoteKey: string): Promise<void>;
}

type ErrorListener = (error: unknown) => void;
type TemporaryFileWriter = (temporaryPath: string) => Promise<void>;

/**
 * The file name has the content's hash, so a stored file never changes, and the author, whom a
 * restored database may not know. One directory per day lets concurrent uploads share a flush.
 */
export function buildRemoteKey(
  organizationId: string,
  { sha256, authorId }: { sha256: string; authorId: string },
  uploadDay = new Date().toISOString().slice(0, 10),
): string {
  return `${organizationId}/${uploadDay}/${sha256}.${authorId}.jpg`;
}

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createMediaStore(mediaDirectory: string): MediaStore {
  const temporaryDirectory = path.join(mediaDirectory, 'incoming');
  const getPhotoPath = (remoteKey: string): string => path.join(mediaDirectory, remoteKey);
  const getThumbnailPath = (remoteKey: string): string =>
    path.join(mediaDirectory, 'thumbnails', remoteKey);
  const flushRename = createGroupCommitQueue<void, void>({
    maximumGroupSize: Infinity,
    commitGroup: (directory, renames) => syncDirectory(directory).then(() => renames),
  });

  async function createDurableDirectory(directory: string): Promise<void> {
    await mkdir(directory, { recursive: true });
    for (let child = directory; child.length > mediaDirectory.length; child = path.dirname(child)) {
      await syncDirectory(path.dirname(child));
    }
  }

  async function writeAtomically(
    filePath: string,
    writeTemporaryFile: TemporaryFileWriter,
  ): Promise<void> {
    const temporaryPath = path.join(temporaryDirectory, randomUUID());
    try {
      await writeTemporaryFile(temporaryPath);
      await rename(temporaryPath, filePath).catch(async (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        await createDurableDirectory(path.dirname(filePath));
        await rename(temporaryPath, filePath);
      });
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  async function generateThumbnail(
    remoteKey: string,
    onCacheError: ErrorListener,
  ): Promise<Buffer | null> {
    const photo = await readFile(getPhotoPath(remoteKey));
    const thumbnail = await resizeJpeg(photo, THUMBNAIL_LONG_EDGE_PX, PHOTO_JPEG_QUALITY).catch(
      () => null,
    );
    if (!thumbnail) return null;
    await writeAtomically(getThumbnailPath(remoteKey), temporaryPath =>
      writeFile(temporaryPath, thumbnail, { flush: true }),
    ).catch(onCacheError);
    return thumbnail;
  }

  return {
    getPhotoPath,

    hasPhoto: async remoteKey =>
      (await stat(getPhotoPath(remoteKey)).catch(ignoreMissingPath)) !== null,

    listUploadDays: async organizationId =>
      (await readdir(path.join(mediaDirectory, organizationId)).catch(ignoreMissingPath)) ?? [],

    async createDirectories() {
      await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
      await access(mediaDirectory, constants.W_OK);
      await mkdir(temporaryDirectory, { recursive: true });
    },

    async assertWritable() {
      // Only a write shows a quota, a read-only volume or a missing permission.
      const probePath = path.join(temporaryDirectory, randomUUID());
      await writeFile(probePath, 'probe').finally(() => rm(probePath, { force: true }));
      const { blocks, bavail, bsize } = await statfs(temporaryDirectory);
      // A file system without a fixed size reports 0 blocks.
      if (blocks > 0 && bavail * bsize < LIMITS.photoBytes) {
        const message = `MEDIA_DIRECTORY has ${bavail * bsize} bytes free`;
        throw Object.assign(new Error(message), { code: 'ENOSPC' });
      }
    },

    async deleteAbandonedFiles() {
      for (const fileName of await readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, fileName);
        // Another instance may rename the file between readdir and stat.
        const stats = await stat(filePath).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > ABANDONED_FILE_AGE_MS)
          await rm(filePath, { force: true });
      }
    },

    readThumbnail: (remoteKey, onCacheError) =>
      readFile(getThumbnailPath(remoteKey)).catch(() => generateThumbnail(remoteKey, onCacheError)),

    async storePhoto(remoteKey, writeTemporaryFile) {
      const photoPath = getPhotoPath(remoteKey);
      await writeAtomically(photoPath, writeTemporaryFile);
      await flushRename(path.dirname(photoPath));
    },

    async deletePhoto(remoteKey) {
      await rm(getThumbnailPath(remoteKey), { force: true });
      await rm(getPhotoPath(remoteKey), { force: true });
    },
  };
}
