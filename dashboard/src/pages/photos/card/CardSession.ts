// One memory card, from its drop to its upload. Nothing is stored before `uploadPhotos`, and the
// server remembers each source file, so a card dropped again adds only what is missing.
import type { AftermarkClient } from '@aftermark/api-client';
import type { TeamAssessment } from '@aftermark/domain';
import { CardReader } from './CardReader';
import { CardStore } from './CardStore';
import type { CardPhoto, CardState } from './cardTypes';
import { IncidentLookup } from './IncidentLookup';
import { uploadCard } from './uploadCard';
import { createWorkerPool } from './workerPool';

export class CardSession {
  readonly #client: AftermarkClient;
  readonly #userId: string;
  readonly #store: CardStore;
  readonly #reader: CardReader;
  /** Inspects and matches, apart from resizing, which takes minutes for a full card. */
  readonly #matchPool = createWorkerPool(1);
  #abortController = new AbortController();

  constructor(
    client: AftermarkClient,
    ids: { userId: string; incidentId: string },
    onChange: (state: CardState) => void,
  ) {
    this.#client = client;
    this.#userId = ids.userId;
    this.#store = new CardStore(new IncidentLookup(client, ids.incidentId), onChange);
    this.#reader = new CardReader(this.#store, this.#matchPool);
  }

  /** A promise stands for directories that are still being listed. */
  addFiles(files: File[] | Promise<File[]>): void {
    let unreadFiles = files;
    void this.#store.runActivity(async () => {
      await this.#reader.readFiles(unreadFiles);
      unreadFiles = [];
      await this.#matchPhotos();
    });
  }

  selectAssessor(assessorId: string | null): void {
    this.#store.fields.assessorId = assessorId;
    void this.#store.runActivity(() => this.#matchPhotos());
  }

  /** A `null` visit leaves the photos out. With `isPlacement`, the others are matched from them. */
  movePhotos(photos: CardPhoto[], visit: TeamAssessment | null, isPlacement: boolean): void {
    const { visitsById } = this.#store.lookup;
    if (visit && !visitsById.has(visit.id)) visitsById.set(visit.id, visit);
    const chosenId = visit?.id ?? null;
    for (const { sourceKey, capture } of photos) {
      const placedAssessmentId = isPlacement || capture.placedAssessmentId ? chosenId : null;
      this.#store.updatePhoto(sourceKey, {
        chosenId,
        refusal: null,
        capture: { ...capture, placedAssessmentId },
      });
    }
    if (isPlacement || photos.some(photo => photo.capture.placedAssessmentId))
      void this.#store.runActivity(() => this.#matchPhotos());
    else this.#store.publishState();
  }

  uploadPhotos(): void {
    void this.#store.runActivity(() => {
      const abortController = (this.#abortController = new AbortController());
      return uploadCard({
        client: this.#client,
        userId: this.#userId,
        store: this.#store,
        abortController,
      });
    });
  }

  stopUpload(): void {
    this.#abortController.abort();
  }

  dispose(): void {
    this.stopUpload();
    this.#reader.dispose();
    this.#matchPool.terminate();
  }

  async #matchPhotos(): Promise<void> {
    this.#store.startActivity('matching', 0);
    const photos = [...this.#store.photosByKey.values()];
    const earlierCaptures = [...this.#store.earlierCapturesByKey].flatMap(([key, capture]) =>
      this.#store.photosByKey.has(key) ? [] : capture,
    );
    const { visitsById, pointsById } = this.#store.lookup;
    await Promise.all([
      this.#store.lookup.loadVisits(),
      this.#store.lookup.loadAddresses(photos.flatMap(photo => photo.capture.position ?? [])),
    ]);
    const input = {
      photos: [...photos.map(photo => photo.capture), ...earlierCaptures],
      assessorId: this.#store.fields.assessorId,
    };
    const { matches, cameras } = await this.#matchPool.runTask(worker =>
      worker.matchCard(input, [...visitsById.values()], [...pointsById.values()]),
    );
    this.#store.fields.cameras = cameras.map(camera => ({
      ...camera,
      questionTimeMs: photos[camera.questionPhotoIndex ?? -1]?.capture.takenAtMs ?? null,
    }));
    photos.forEach((photo, index) =>
      this.#store.updatePhoto(photo.sourceKey, { match: matches[index] }),
    );
  }
}
