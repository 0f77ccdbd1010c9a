import { LIMITS } from '@aftermark/domain';
import type { BatchSource, PhotoRejection } from '../types/photos';
import { deleteTemporaryFiles } from './addPhotos';
import { pickPhotos } from './pickPhotos';
import type { UserContext } from './UserContext';

/** Opens the picker, and rejects each file that the batch already has. */
export async function pickBatchPhotos(
  context: UserContext,
  batchSources: readonly BatchSource[],
): Promise<{ sources: BatchSource[]; rejections: PhotoRejection[] }> {
  const { sources: pickedSources, rejections } = await pickPhotos(
    context,
    LIMITS.photosPerSelection,
  );
  const hashes = new Set(batchSources.map(source => source.sha256));
  const sources: BatchSource[] = [];
  for (const source of pickedSources) {
    const sha256 = await context.services.files.computeSha256(source.uri).catch(() => null);
    if (sha256 === null || hashes.has(sha256)) {
      rejections.push({ source, reason: sha256 === null ? 'unreadable' : 'already_chosen' });
      await deleteTemporaryFiles(context, [source]);
    } else {
      hashes.add(sha256);
      sources.push({ ...source, cameraId: source.cameraId ?? null, sha256 });
    }
  }
  return { sources, rejections };
}
