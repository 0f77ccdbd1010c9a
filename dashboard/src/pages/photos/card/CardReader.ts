import { formatInteger, LIMITS } from '@aftermark/domain';
import pLimit from 'p-limit';
import type { CardStore } from './CardStore';
import type { InspectedFile, ResizedPhoto } from './cardTypes';
import { createWorkerPool, WorkerLoadError, type WorkerPool } from './workerPool';

/** A decoded photo occupies about 100 MB. */
const RESIZE_WORKER_COUNT = 2;
const MAX_CONCURRENT_READS = 32;
const UNREADABLE_REASON = 'The file can’t be read. Check that the card is still in.';

function describeDecodingFailure({ name }: File): string {
  return /\.hei[cf]$/i.test(name)
    ? 'This browser can’t open HEIC files. Convert them to JPEG.'
    : 'Damaged, or not a photo.';
}

/** Adds the photos among dropped files to the store, and resizes them in the background. */
export class CardReader {
  readonly #store: CardStore;
  readonly #inspectionPool: WorkerPool;
  readonly #resizePool = createWorkerPool(RESIZE_WORKER_COUNT);
  /** Keeps the pool's queue short, so that a photo on the screen is resized next. */
  readonly #limitBackgroundResizing = pLimit(RESIZE_WORKER_COUNT);

  constructor(store: CardStore, inspectionPool: WorkerPool) {
    this.#store = store;
    this.#inspectionPool = inspectionPool;
  }

  dispose(): void {
    this.#limitBackgroundResizing.clearQueue();
    this.#resizePool.terminate();
  }

  async readFiles(listing: File[] | Promise<File[]>): Promise<void> {
    this.#store.startActivity('reading', 0);
    const files = await Promise.resolve(listing).catch(() => {
      this.#store.skipFile('The dropped files', UNREADABLE_REASON);
      return [];
    });
    const activity = this.#store.startActivity('reading', files.length);
    let freeCount = LIMITS.photosPerCard - this.#store.photosByKey.size;
    const inspections: (InspectedFile | string)[] = [];
    while (inspections.length < files.length) {
      const batch = files.slice(inspections.length, inspections.length + MAX_CONCURRENT_READS);
      const results = await this.#inspectionPool.runTask(worker =>
        Promise.all(batch.map(file => worker.inspectFile(file).catch(() => UNREADABLE_REASON))),
      );
      activity.doneCount = inspections.push(...results);
      this.#store.schedulePublication();
    }
    const attachmentsByKey = await this.#store.lookup.findAttachments(
      inspections.flatMap(inspection =>
        typeof inspection === 'string' ? [] : inspection.sourceKey,
      ),
    );

    inspections.forEach((inspection, index) => {
      const file = files[index]!;
      if (typeof inspection === 'string') return this.#store.skipFile(file.name, inspection);
      const { sourceKey, capture } = inspection;
      const attachment = attachmentsByKey.get(sourceKey) ?? null;
      if (attachment?.remoteKey) {
        this.#store.earlierCapturesByKey.set(sourceKey, {
          ...capture,
          placedAssessmentId: attachment.assessmentId,
        });
        return this.#store.skipFile(file.name, 'Already attached.');
      }
      if (this.#store.photosByKey.has(sourceKey))
        return this.#store.skipFile(file.name, 'A repeat of another file.');
      if (freeCount-- <= 0) {
        const reason = `Past the limit of ${formatInteger(LIMITS.photosPerCard)} photos at a time. Drop the card again afterward.`;
        return this.#store.skipFile(file.name, reason);
      }
      let resizing: Promise<ResizedPhoto> | undefined;
      const resizeFile = (): Promise<ResizedPhoto> =>
        (resizing ??= this.#startResizing(file, sourceKey));
      // `#startResizing` reports a failure.
      this.#limitBackgroundResizing(resizeFile).catch(() => undefined);
      this.#store.photosByKey.set(sourceKey, {
        ...inspection,
        id: crypto.randomUUID(),
        fileName: file.name,
        resizeFile,
        resized: null,
        match: null,
        chosenId: attachment?.assessmentId,
        attachment,
        refusal: null,
      });
    });
  }

  #startResizing(file: File, sourceKey: string): Promise<ResizedPhoto> {
    const resizing = this.#resizePool.runTask(worker => worker.resizePhoto(file));
    resizing.then(
      resized => this.#store.updatePhoto(sourceKey, { resized }),
      error => {
        this.#store.photosByKey.delete(sourceKey);
        const isOffline = error instanceof WorkerLoadError;
        this.#store.skipFile(
          file.name,
          isOffline ? 'The connection dropped. Add the file again.' : describeDecodingFailure(file),
        );
      },
    );
    return resizing;
  }
}
