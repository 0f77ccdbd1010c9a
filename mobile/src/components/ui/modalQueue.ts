export interface ModalQueue {
  /** Calls `present` once every earlier entry has left, and returns the function that leaves. */
  enqueue(present: () => void): () => void;
}

/**
 * iOS does not present a modal while another is visible or being dismissed. `deferCall` postpones
 * the next presentation until the dismissal has reached the native side.
 */
export function createModalQueue(deferCall: (callback: () => void) => void): ModalQueue {
  const entries: Array<() => void> = [];
  return {
    enqueue(present) {
      if (entries.push(present) === 1) present();
      return () =>
        deferCall(() => {
          const index = entries.indexOf(present);
          entries.splice(index, 1);
          if (index === 0) entries[0]?.();
        });
    },
  };
}
