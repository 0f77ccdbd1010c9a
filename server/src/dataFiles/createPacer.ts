// Imports and text exports run on the event loop, where each database round trip of another request
// would wait for them. They therefore work in short time slices, and pause while such a request runs.
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';

const TIME_SLICE_MS = 1;
const PAUSE_MS = 4;

/** Returns the function to await between steps of work that holds `heldCount` connections of `pool`. */
export function createPacer(
  pool: Pool,
  heldCount: number | (() => number) = 1,
): () => Promise<void> {
  const getHeldCount = typeof heldCount === 'number' ? () => heldCount : heldCount;
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await setImmediate();
    if (pool.totalCount - pool.idleCount > getHeldCount()) await setTimeout(PAUSE_MS);
    sliceStartMs = performance.now();
  };
}
