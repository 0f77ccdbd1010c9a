import type { PhotoCapture } from '@aftermark/domain';
import { startTransition } from 'react';
import type { CardActivity, CardPhoto, CardState } from './cardTypes';
import type { IncidentLookup } from './IncidentLookup';

const PUBLISH_INTERVAL_MS = 200;

/** The state of one card. It batches the changes of single photos before it calls `onChange`. */
export class CardStore {
  readonly lookup: IncidentLookup;
  readonly photosByKey = new Map<string, CardPhoto>();
  /** Photos that an earlier upload attached. They tell the matcher the clock and the walk. */
  readonly earlierCapturesByKey = new Map<string, PhotoCapture>();
  readonly fields: Omit<CardState, 'photos' | 'visitsById' | 'pointsById'> = {
    skippedFiles: [],
    cameras: [],
    assessorId: null,
    activity: null,
    failure: null,
  };
  readonly #onChange: (state: CardState) => void;
  #publishTimer: number | undefined;

  constructor(lookup: IncidentLookup, onChange: (state: CardState) => void) {
    this.lookup = lookup;
    this.#onChange = onChange;
  }

  /** Does nothing while another activity runs. */
  async runActivity(operation: () => Promise<void>): Promise<void> {
    if (this.fields.activity) return;
    this.fields.failure = null;
    try {
      await operation();
    } catch (error) {
      this.fields.failure = { error, retry: () => void this.runActivity(operation) };
    }
    this.fields.activity = null;
    this.#publishInBackground();
  }

  startActivity(kind: CardActivity['kind'], totalCount: number): CardActivity {
    const activity = (this.fields.activity = { kind, totalCount, doneCount: 0 });
    this.publishState();
    return activity;
  }

  skipFile(fileName: string, reason: string): void {
    this.fields.skippedFiles.push({ fileName, reason });
    this.schedulePublication();
  }

  updatePhoto(sourceKey: string, changes: Partial<CardPhoto>): void {
    const photo = this.photosByKey.get(sourceKey);
    if (photo) this.photosByKey.set(sourceKey, { ...photo, ...changes });
    this.schedulePublication();
  }

  getState(): CardState {
    const { visitsById, pointsById } = this.lookup;
    return { ...this.fields, photos: [...this.photosByKey.values()], visitsById, pointsById };
  }

  schedulePublication(): void {
    this.#publishTimer ??= window.setTimeout(
      () => this.#publishInBackground(),
      PUBLISH_INTERVAL_MS,
    );
  }

  publishState(): void {
    window.clearTimeout(this.#publishTimer);
    this.#publishTimer = undefined;
    this.#onChange(this.getState());
  }

  /** For a change that no user input caused. React renders a transition in short tasks. */
  #publishInBackground(): void {
    startTransition(() => this.publishState());
  }
}
