import { PHOTO_JPEG_QUALITY, THUMBNAIL_LONG_EDGE_PX } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { access, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createGroupCommitQueue } from '../database/groupCommit';
import { resizeJpeg } from './jpeg';

/** Longer than any request, so that cleanup never removes another instance's open upload. */
const ABANDONED_FILE_AGE_MS = 60 * 60_000;

/** The files under `MEDIA_DIRECTORY`. A file appears at its final path only when it is complete. */
export interface MediaStore {
  /** Creates the directories and deletes the temporary files that a killed process left. */
  initialize(): Promise<void>;
  getPhotoPath(remoteKey: string): string;
  /** Generates the thumbnail on the first call. */
  getThumbnailPath(remoteKey: string): Promise<string>;
  /**
   * Resolves when the photo is durable. `writeTemporaryFile` must flush the file; when it
   * rejects, nothing remains on disk.
   */
  storePhoto(remoteKey: string, writeTemporaryFile: TemporaryFileWriter): Promise<void>;
}

type TemporaryFileWriter = (temporaryPath: string) => Promise<void>;

/**
 * The file name is the content's hash, so a stored file never changes. One directory per day lets
 * concurrent uploads share a directory flush.
 */
export function buildRemoteKey(organizationId: string, sha256: string): string {
  return `${organizationId}/${new Date().toISOString().slice(0, 10)}/${sha256}.jpg`;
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

  return {
    getPhotoPath,

    async initialize() {
      await mkdir(temporaryDirectory, { recursive: true });
      for (const fileName of await readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, fileName);
        // Another instance may rename the file between readdir and stat.
        const stats = await stat(filePath).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > ABANDONED_FILE_AGE_MS)
          await rm(filePath, { force: true });
      }
    },

    async getThumbnailPath(remoteKey) {
      const thumbnailPath = path.join(mediaDirectory, 'thumbnails', remoteKey);
      await access(thumbnailPath).catch(async () => {
        const bytes = await resizeJpeg(
          getPhotoPath(remoteKey),
          THUMBNAIL_LONG_EDGE_PX,
          PHOTO_JPEG_QUALITY,
        );
        await writeAtomically(thumbnailPath, temporaryPath =>
          writeFile(temporaryPath, bytes, { flush: true }),
        );
      });
      return thumbnailPath;
    },

    async storePhoto(remoteKey, writeTemporaryFile) {
      const photoPath = getPhotoPath(remoteKey);
      await writeAtomically(photoPath, writeTemporaryFile);
      await flushRename(path.dirname(photoPath));
    },
  };
}
