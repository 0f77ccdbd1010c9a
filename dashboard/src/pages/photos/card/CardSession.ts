// One memory card, from its drop to its upload. Nothing is stored before `uploadPhotos`, and the
// server remembers each source file, so a card dropped again adds only what is missing.
import type { AftermarkClient } from '@aftermark/api-client';
import { formatInteger, LIMITS, type PhotoCapture, type TeamAssessment } from '@aftermark/domain';
import pLimit from 'p-limit';
import { startTransition } from 'react';
import { getErrorMessage, hasErrorCode } from '../../../api/feedback';
import type { CardActivity, CardPhoto, CardState, InspectedFile, ResizedPhoto } from './cardTypes';
import { IncidentLookup } from './IncidentLookup';
import { planCard, type PlannedPhoto } from './planCard';
import { uploadCardPhoto } from './uploadCardPhoto';
import { createWorkerPool, WorkerLoadError } from './workerPool';

/** A decoded photo occupies about 100 MB. */
const RESIZE_WORKER_COUNT = 2;
const MAX_CONCURRENT_READS = 32;
const MAX_CONCURRENT_UPLOADS = 4;
const PUBLISH_INTERVAL_MS = 200;
const UNREADABLE_REASON = 'The file can’t be read. Check that the card is still in.';

function describeDecodingFailure({ name }: File): string {
  return /\.hei[cf]$/i.test(name)
    ? 'This browser can’t open HEIC files. Convert them to JPEG.'
    : 'Damaged, or not a photo.';
}

export class CardSession {
  readonly #client: AftermarkClient;
  readonly #userId: string;
  readonly #lookup: IncidentLookup;
  readonly #onChange: (state: CardState) => void;
  /** Apart from resizing, which takes minutes for a full card. */
  readonly #matchPool = createWorkerPool(1);
  readonly #resizePool = createWorkerPool(RESIZE_WORKER_COUNT);
  /** Keeps the pool's queue short, so that a photo on the screen is resized next. */
  readonly #limitBackgroundResizing = pLimit(RESIZE_WORKER_COUNT);
  readonly #photosByKey = new Map<string, CardPhoto>();
  /** Photos that an earlier upload attached. They tell the matcher the clock and the walk. */
  readonly #earlierCapturesByKey = new Map<string, PhotoCapture>();
  readonly #state: Omit<CardState, 'photos' | 'visitsById' | 'pointsById'> = {
    skippedFiles: [],
    cameras: [],
    assessorId: null,
    activity: null,
    failure: null,
  };
  #abortController = new AbortController();
  #publishTimer: number | undefined;

  constructor(
    client: AftermarkClient,
    ids: { userId: string; incidentId: string },
    onChange: (state: CardState) => void,
  ) {
    this.#client = client;
    this.#userId = ids.userId;
    this.#lookup = new IncidentLookup(client, ids.incidentId);
    this.#onChange = onChange;
  }

  /** A promise stands for directories that are still being listed. */
  addFiles(files: File[] | Promise<File[]>): void {
    let unreadFiles = files;
    void this.#runActivity(async () => {
      this.#startActivity('reading', 0);
      const listedFiles = await Promise.resolve(unreadFiles).catch(() => {
        this.#skipFile('The dropped files', UNREADABLE_REASON);
        return [];
      });
      await this.#readFiles(listedFiles);
      unreadFiles = [];
      await this.#matchPhotos();
    });
  }

  selectAssessor(assessorId: string | null): void {
    this.#state.assessorId = assessorId;
    void this.#runActivity(() => this.#matchPhotos());
  }

  /** A `null` visit leaves the photos out. With `isPlacement`, the others are matched from them. */
  movePhotos(photos: CardPhoto[], visit: TeamAssessment | null, isPlacement: boolean): void {
    const { visitsById } = this.#lookup;
    if (visit && !visitsById.has(visit.id)) visitsById.set(visit.id, visit);
    const chosenId = visit?.id ?? null;
    for (const { sourceKey, capture } of photos) {
      const placedAssessmentId = isPlacement || capture.placedAssessmentId ? chosenId : null;
      this.#updatePhoto(sourceKey, {
        chosenId,
        refusal: null,
        capture: { ...capture, placedAssessmentId },
      });
    }
    if (isPlacement || photos.some(photo => photo.capture.placedAssessmentId))
      void this.#runActivity(() => this.#matchPhotos());
    else this.#publishState();
  }

  uploadPhotos(): void {
    void this.#runActivity(async () => {
      const uploads = planCard(this.#getState()).groups.flatMap(({ key, items }) =>
        items.filter(item => item.status === 'ready').map(item => ({ item, assessmentId: key })),
      );
      const activity = this.#startActivity('uploading', uploads.length);
      const abortController = (this.#abortController = new AbortController());
      const limit = pLimit(MAX_CONCURRENT_UPLOADS);
      const errors: unknown[] = [];
      const runUpload = async ({ item, assessmentId }: (typeof uploads)[number]): Promise<void> => {
        if (abortController.signal.aborted) return;
        try {
          await this.#uploadPhoto(item, assessmentId);
          activity.doneCount++;
        } catch (error) {
          if (!abortController.signal.aborted) errors.push(error);
          abortController.abort();
        }
      };
      await Promise.all(uploads.map(upload => limit(runUpload, upload)));
      if (errors.length > 0) throw errors[0];
    });
  }

  stopUpload(): void {
    this.#abortController.abort();
  }

  dispose(): void {
    this.stopUpload();
    this.#limitBackgroundResizing.clearQueue();
    this.#matchPool.terminate();
    this.#resizePool.terminate();
  }

  async #readFiles(files: File[]): Promise<void> {
    const activity = this.#startActivity('reading', files.length);
    let freeCount = LIMITS.photosPerCard - this.#photosByKey.size;
    const inspections: (InspectedFile | string)[] = [];
    while (inspections.length < files.length) {
      const batch = files.slice(inspections.length, inspections.length + MAX_CONCURRENT_READS);
      const results = await this.#matchPool.runTask(worker =>
        Promise.all(batch.map(file => worker.inspectFile(file).catch(() => UNREADABLE_REASON))),
      );
      activity.doneCount = inspections.push(...results);
      this.#schedulePublication();
    }
    const attachmentsByKey = await this.#lookup.findAttachments(
      inspections.flatMap(inspection =>
        typeof inspection === 'string' ? [] : inspection.sourceKey,
      ),
    );

    inspections.forEach((inspection, index) => {
      const file = files[index]!;
      if (typeof inspection === 'string') return this.#skipFile(file.name, inspection);
      const { sourceKey, capture } = inspection;
      const attachment = attachmentsByKey.get(sourceKey) ?? null;
      if (attachment?.remoteKey) {
        this.#earlierCapturesByKey.set(sourceKey, {
          ...capture,
          placedAssessmentId: attachment.assessmentId,
        });
        return this.#skipFile(file.name, 'Already attached.');
      }
      if (this.#photosByKey.has(sourceKey))
        return this.#skipFile(file.name, 'A repeat of another file.');
      if (freeCount-- <= 0) {
        const reason = `Past the limit of ${formatInteger(LIMITS.photosPerCard)} photos at a time. Drop the card again afterward.`;
        return this.#skipFile(file.name, reason);
      }
      let resizing: Promise<ResizedPhoto> | undefined;
      const resizeFile = (): Promise<ResizedPhoto> =>
        (resizing ??= this.#startResizing(file, sourceKey));
      // `#startResizing` reports a failure.
      this.#limitBackgroundResizing(resizeFile).catch(() => undefined);
      this.#photosByKey.set(sourceKey, {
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
      resized => this.#updatePhoto(sourceKey, { resized }),
      error => {
        this.#photosByKey.delete(sourceKey);
        const isOffline = error instanceof WorkerLoadError;
        this.#skipFile(
          file.name,
          isOffline ? 'The connection dropped. Add the file again.' : describeDecodingFailure(file),
        );
      },
    );
    return resizing;
  }

  async #matchPhotos(): Promise<void> {
    this.#startActivity('matching', 0);
    const photos = [...this.#photosByKey.values()];
    const earlierCaptures = [...this.#earlierCapturesByKey].flatMap(([key, capture]) =>
      this.#photosByKey.has(key) ? [] : capture,
    );
    const { visitsById, pointsById } = this.#lookup;
    await Promise.all([
      this.#lookup.loadVisits(),
      this.#lookup.loadAddresses(photos.flatMap(photo => photo.capture.position ?? [])),
    ]);
    const input = {
      photos: [...photos.map(photo => photo.capture), ...earlierCaptures],
      assessorId: this.#state.assessorId,
    };
    const { matches, cameras } = await this.#matchPool.runTask(worker =>
      worker.matchCard(input, [...visitsById.values()], [...pointsById.values()]),
    );
    this.#state.cameras = cameras.map(camera => ({
      ...camera,
      questionTimeMs: photos[camera.questionPhotoIndex ?? -1]?.capture.takenAtMs ?? null,
    }));
    photos.forEach((photo, index) => this.#updatePhoto(photo.sourceKey, { match: matches[index] }));
  }

  /** A refusal concerns only its photo. Any other failure is thrown, and ends the upload. */
  async #uploadPhoto(item: PlannedPhoto, assessmentId: string): Promise<void> {
    const { sourceKey, fileName } = item.photo;
    this.#updatePhoto(sourceKey, { chosenId: assessmentId });
    try {
      const skipReason = await uploadCardPhoto(item, assessmentId, {
        client: this.#client,
        userId: this.#userId,
        signal: this.#abortController.signal,
        onAttachmentChange: attachment => {
          this.#lookup.countAttachment(this.#photosByKey.get(sourceKey)!.attachment, -1);
          this.#lookup.countAttachment(attachment, 1);
          this.#updatePhoto(sourceKey, { attachment });
        },
      });
      if (skipReason === null) return;
      this.#photosByKey.delete(sourceKey);
      this.#skipFile(fileName, skipReason);
    } catch (error) {
      const isRefusal =
        hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed');
      if (isRefusal) this.#updatePhoto(sourceKey, { refusal: getErrorMessage(error) });
      // A photo that failed to decode has already been listed as skipped.
      else if (this.#photosByKey.has(sourceKey)) throw error;
    }
  }

  async #runActivity(operation: () => Promise<void>): Promise<void> {
    if (this.#state.activity) return;
    this.#state.failure = null;
    try {
      await operation();
    } catch (error) {
      this.#state.failure = { error, retry: () => void this.#runActivity(operation) };
    }
    this.#state.activity = null;
    this.#publishInBackground();
  }

  #startActivity(kind: CardActivity['kind'], totalCount: number): CardActivity {
    const activity = (this.#state.activity = { kind, totalCount, doneCount: 0 });
    this.#publishState();
    return activity;
  }

  #skipFile(fileName: string, reason: string): void {
    this.#state.skippedFiles.push({ fileName, reason });
    this.#schedulePublication();
  }

  #updatePhoto(sourceKey: string, changes: Partial<CardPhoto>): void {
    const photo = this.#photosByKey.get(sourceKey);
    if (photo) this.#photosByKey.set(sourceKey, { ...photo, ...changes });
    this.#schedulePublication();
  }

  #getState(): CardState {
    const { visitsById, pointsById } = this.#lookup;
    return { ...this.#state, photos: [...this.#photosByKey.values()], visitsById, pointsById };
  }

  #schedulePublication(): void {
    this.#publishTimer ??= window.setTimeout(
      () => this.#publishInBackground(),
      PUBLISH_INTERVAL_MS,
    );
  }

  /** For a change that no user input caused. React renders a transition in short tasks. */
  #publishInBackground(): void {
    startTransition(() => this.#publishState());
  }

  #publishState(): void {
    window.clearTimeout(this.#publishTimer);
    this.#publishTimer = undefined;
    this.#onChange(this.#getState());
  }
}
