import { PHOTO_PART_NAME } from '@aftermark/domain';
import { readFile } from 'node:fs/promises';
import { createGroupCommitQueue } from '../database/groupCommit';
import { runInTransaction } from '../database/transaction';
import { createFieldError, HttpError, requireFound, toHttpError } from '../http/httpError';
import type { RouteHandlers } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { discardPhotoFiles } from './discardedFiles';
import { assertValidJpeg } from './jpeg';
import { buildRemoteKey, createMediaStore } from './mediaStore';
import { assertCanDownload, assertCanUpload } from './photoAccess';
import { findListedPhoto, saveReceipts, type PhotoReceipt } from './photoQueries';
import { receiveUpload } from './receiveUpload';

const MAX_RECEIPTS_PER_COMMIT = 100;

export function createPhotoHandlers(
  context: ServerContext,
): Pick<RouteHandlers, 'getMediaHealth' | 'uploadPhoto' | 'downloadPhoto'> {
  const { pool, settings, logger } = context;
  const mediaStore = createMediaStore(settings.mediaDirectory);
  const commitReceipt = createGroupCommitQueue<PhotoReceipt, string | undefined>({
    maximumGroupSize: MAX_RECEIPTS_PER_COMMIT,
    async commitGroup(organizationId, receipts) {
      const results = await runInTransaction(pool, client =>
        saveReceipts(client, organizationId, receipts),
      );
      context.notifyChanges(organizationId);
      return results;
    },
  });
  const logWriteFailure = (error: unknown): void =>
    logger.error({ err: error }, 'Media write failed');

  return {
    async getMediaHealth() {
      await mediaStore.assertWritable().catch((error: unknown) => {
        logWriteFailure(error);
        const httpError = toHttpError(error);
        throw httpError.code === 'storage_full'
          ? httpError
          : new HttpError('unavailable', 'The media directory is not writable.');
      });
      return { status: 'ok' };
    },

    async uploadPhoto({ session: { user }, params, request }) {
      const photo = requireFound(await findListedPhoto(pool, user.orgId, params.id));
      assertCanUpload(photo, user);

      // A repeated upload is stored again, which also restores a file that a backup lacked.
      const remoteKey = photo.remoteKey ?? buildRemoteKey(user.orgId, photo);
      await mediaStore.storePhoto(remoteKey, async temporaryPath => {
        const file = await receiveUpload(request, temporaryPath);
        if (file.sha256 !== photo.sha256) {
          throw createFieldError(
            PHOTO_PART_NAME,
            "The file's SHA-256 differs from the one in the assessment.",
          );
        }
        await assertValidJpeg(temporaryPath, file);
      });

      if (photo.remoteKey !== null) return { remoteKey };

      const receipt = { photoId: params.id, sha256: photo.sha256, remoteKey };
      const listedKey = await commitReceipt(user.orgId, receipt);
      if (listedKey !== remoteKey) await discardPhotoFiles(pool, [receipt]);
      if (!listedKey)
        throw new HttpError('not_found', 'The assessment no longer lists this photo.');
      return { remoteKey: listedKey };
    },

    async downloadPhoto({ session: { user }, params, query, response }) {
      const photo = requireFound(await findListedPhoto(pool, user.orgId, params.id));
      const isThumbnail = query.size === 'thumbnail';
      assertCanDownload(photo, user, isThumbnail);
      if (photo.remoteKey === null)
        throw new HttpError('not_found', 'This photo has not been received yet.');

      const bytes = await (isThumbnail
        ? mediaStore.readThumbnail(photo.remoteKey, logWriteFailure)
        : readFile(mediaStore.getPhotoPath(photo.remoteKey)));
      if (!bytes) throw new HttpError('not_found', 'This photo is damaged and has no thumbnail.');
      // `no-cache` makes a browser revalidate, so a cached photo still needs a valid session.
      response.set('Cache-Control', 'private, no-cache');
      // A teammate's summary does not include the hash, so a thumbnail has Express's own ETag.
      if (!isThumbnail) response.set('ETag', `"${photo.sha256}"`);
      response.type('image/jpeg').send(bytes);
    },
  };
}
