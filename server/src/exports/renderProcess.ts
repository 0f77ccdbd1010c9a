// Laying out a PDF or a workbook takes seconds of computation, so it runs in a child process and
// submissions do not wait for it. The first such download starts the process, concurrent ones share
// it, and it ends when idle, which returns its memory.
import { MINUTE_MS } from '@aftermark/domain';
import type { ChildProcess } from 'node:child_process';
import { EventEmitter, on } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { forkWorker } from '../dataFiles/forkWorker';
import { ENTRY_DIRECTORY } from '../paths';
import type { RendererInput, RendererName } from '../renderWorker';
import type { Spool } from './rowSpool';

const IDLE_TIMEOUT_MS = MINUTE_MS;

export type SpoolSummary = Pick<Spool, 'rowCount' | 'chunkCount' | 'fieldNames'>;

export type ServerMessage = { jobId: number } & (
  | { type: 'start'; name: RendererName; input: unknown; spool: SpoolSummary }
  | { type: 'response'; requestId: number; chunk?: Buffer }
  | { type: 'cancel' }
);

/** The server responds to a `write` when its client has taken the chunk, which gives backpressure. */
export type WorkerRequest =
  { type: 'read'; chunkIndex: number } | { type: 'write'; chunk: Buffer | string };

export type WorkerMessage = { jobId: number } & (
  (WorkerRequest & { requestId: number }) | { type: 'end'; error?: Error }
);

export type FileRenderer = <Name extends RendererName>(
  name: Name,
  input: RendererInput<Name>,
  spool?: Spool,
) => AsyncGenerator<Buffer | string>;

class RenderProcess {
  private readonly child: ChildProcess = forkWorker(ENTRY_DIRECTORY, 'renderWorker', [], 'ignore');
  /** Emits each message under its job's id. */
  private readonly jobEvents = new EventEmitter().setMaxListeners(0);
  private lastJobId = 0;
  private openJobCount = 0;

  constructor() {
    this.child
      .on('message', (message: WorkerMessage) => this.jobEvents.emit(`${message.jobId}`, message))
      .on('error', error => this.failJobs(error))
      .on('exit', (code, signal) =>
        this.failJobs(new Error(`renderWorker exited with ${signal ?? `code ${code}`}`)),
      );
    // The child does not delay the server's exit, and ends when its channel closes.
    this.child.unref();
    this.child.channel?.unref();
  }

  get isConnected(): boolean {
    return this.child.connected;
  }

  async *renderFile(name: RendererName, input: unknown, spool?: Spool): ReturnType<FileRenderer> {
    const jobId = ++this.lastJobId;
    const { rowCount = 0, chunkCount = 0, fieldNames = [] } = spool ?? {};
    this.openJobCount++;
    try {
      this.sendMessage({
        jobId,
        type: 'start',
        name,
        input,
        spool: { rowCount, chunkCount, fieldNames },
      });
      for await (const [message] of on(this.jobEvents, `${jobId}`) as AsyncIterable<
        [WorkerMessage]
      >) {
        if (message.type === 'end') {
          if (message.error) throw message.error;
          return;
        }
        if (message.type === 'write') yield message.chunk;
        const chunk =
          message.type === 'read' ? await spool!.readChunk(message.chunkIndex) : undefined;
        this.sendMessage({ jobId, type: 'response', requestId: message.requestId, chunk });
      }
    } finally {
      this.sendMessage({ jobId, type: 'cancel' });
      if (--this.openJobCount === 0) void this.closeAfterIdleTimeout();
    }
  }

  private sendMessage(message: ServerMessage): void {
    if (this.isConnected) this.child.send(message);
  }

  private async closeAfterIdleTimeout(): Promise<void> {
    const { lastJobId } = this;
    await setTimeout(IDLE_TIMEOUT_MS, undefined, { ref: false });
    if (this.lastJobId === lastJobId) this.closeChannel();
  }

  private closeChannel(): void {
    if (this.isConnected) this.child.disconnect();
  }

  private failJobs(error: Error): void {
    this.closeChannel();
    if (this.jobEvents.listenerCount('error') > 0) this.jobEvents.emit('error', error);
  }
}

/** A crash of the process fails its open downloads, and the next download starts another. */
export function createFileRenderer(): FileRenderer {
  let renderProcess: RenderProcess | undefined;
  return async function* renderFile(name, input, spool) {
    if (!renderProcess?.isConnected) renderProcess = new RenderProcess();
    yield* renderProcess.renderFile(name, input, spool);
  };
}
