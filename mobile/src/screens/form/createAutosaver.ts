export type AutosaveState =
  { status: 'untouched' | 'saved' } | { status: 'failed'; error: unknown };

export interface Autosaver {
  getState(): AutosaveState;
  subscribe(listener: () => void): () => void;
  /** Resolves once the current values are stored, and rejects when the write fails. */
  saveDraft(): Promise<void>;
  /** Like `saveDraft`, for a caller that does not wait. A failure appears in the state. */
  requestSave(): void;
  /** Resolves when every requested save has succeeded or failed. */
  waitUntilIdle(): Promise<void>;
  /** Whether the record is stored or a save was requested. */
  hasDraft(): boolean;
  /** Whether the last write failed, unless the form has since been submitted or deleted. */
  hasUnsavedChanges(): boolean;
  /** Ignores later saves, which would otherwise recreate a deleted draft. */
  stop(): void;
  /** Undoes `stop`, and saves what it skipped. */
  resume(): void;
}

/**
 * `writeDraft` stores the values that the form holds when it is called. One write runs at a time,
 * and all changes made during it share the next write.
 */
export function createAutosaver(writeDraft: () => Promise<unknown>, isStored: boolean): Autosaver {
  const listeners = new Set<() => void>();
  let state: AutosaveState = { status: isStored ? 'saved' : 'untouched' };
  let hasDraft = isStored;
  let isStopped = false;
  let lastWrite = Promise.resolve();
  let queuedWrite: Promise<void> | null = null;

  function setState(nextState: AutosaveState): void {
    if (nextState.status === state.status) return;
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function setStopped(nextIsStopped: boolean): void {
    isStopped = nextIsStopped;
    listeners.forEach(listener => listener());
  }

  async function runWrite(): Promise<void> {
    queuedWrite = null;
    if (isStopped) return;
    await writeDraft();
    setState({ status: 'saved' });
  }

  function saveDraft(): Promise<void> {
    hasDraft = true;
    if (!queuedWrite) {
      queuedWrite = lastWrite.then(runWrite);
      lastWrite = queuedWrite.catch(error => setState({ status: 'failed', error }));
    }
    return queuedWrite;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    saveDraft,
    requestSave: () => void saveDraft(),
    waitUntilIdle: () => lastWrite,
    hasDraft: () => hasDraft,
    hasUnsavedChanges: () => state.status === 'failed' && !isStopped,
    stop: () => setStopped(true),
    resume() {
      setStopped(false);
      void saveDraft();
    },
  };
}
