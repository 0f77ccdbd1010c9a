import { wrap, type Remote } from 'comlink';
import pLimit from 'p-limit';
import type { CardTasks } from './cardWorker';

export interface WorkerPool {
  runTask<Result>(task: (worker: Remote<CardTasks>) => Promise<Result>): Promise<Result>;
  /** Unfinished tasks never settle. */
  terminate(): void;
}

/** Thrown when a worker's script does not load, as opposed to a failure of its task. */
export class WorkerLoadError extends Error {}

/** Starts up to `size` workers, each when it is first needed. */
export function createWorkerPool(size: number): WorkerPool {
  const limit = pLimit(size);
  const workers: Worker[] = [];
  const idleSlots: ReturnType<typeof startWorker>[] = [];

  function startWorker(): { tasks: Remote<CardTasks>; loadFailure: Promise<never> } {
    const worker = new Worker(new URL('./cardWorker.ts', import.meta.url), { type: 'module' });
    workers.push(worker);
    const loadFailure = new Promise<never>((_resolve, reject) =>
      worker.addEventListener('error', () =>
        reject(new WorkerLoadError('cardWorker did not load')),
      ),
    );
    return { tasks: wrap<CardTasks>(worker), loadFailure };
  }

  return {
    runTask: task =>
      limit(async () => {
        const slot = idleSlots.pop() ?? startWorker();
        return Promise.race([
          task(slot.tasks).finally(() => idleSlots.push(slot)),
          slot.loadFailure,
        ]);
      }),
    terminate() {
      limit.clearQueue();
      idleSlots.length = 0;
      for (const worker of workers.splice(0)) worker.terminate();
    },
  };
}
