// A damaged or hostile file can make GDAL loop, crash or write without end. It therefore runs in a
// child process that has a time limit, an output limit and none of the server's environment.
import { LIMITS } from '@aftermark/domain';
import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { DataFileError } from './DataFileError';
import { forkWorker } from './forkWorker';
import type { GdalCommands, GdalReply } from './gdalWorker';

const OUTPUT_CHECK_INTERVAL_MS = 500;
const limitServerCommands = pLimit(3);

type CommandResult<Name extends keyof GdalCommands> = Awaited<ReturnType<GdalCommands[Name]>>;

/** One file's child process and temporary directory. Each is created on first use. */
export class GdalProcess {
  private directory?: Promise<string>;
  private child?: ChildProcess;
  private stopReason = 'The file is damaged, or too large to read.';
  private readonly limitOwnCommands = pLimit(1);

  getDirectory(): Promise<string> {
    return (this.directory ??= mkdtemp(path.join(tmpdir(), 'aftermark-import-')));
  }

  /** Rejects with `DataFileError` when GDAL reports an error or exceeds a limit. */
  runCommand<Name extends keyof GdalCommands>(
    name: Name,
    ...parameters: Parameters<GdalCommands[Name]>
  ): Promise<CommandResult<Name>> {
    const timeoutSeconds =
      name === 'convertLayer' ? LIMITS.layerConversionSeconds : LIMITS.fileOpeningSeconds;
    const sendCommand = async (): Promise<CommandResult<Name>> => {
      const child = this.child ?? (await this.startChild());
      if (!child.connected) throw new DataFileError(this.stopReason);
      const timer = setTimeout(
        () => this.stopChild(`Reading the file took more than ${timeoutSeconds} seconds.`),
        timeoutSeconds * 1_000,
      );
      child.send([name, ...parameters]);
      const reply = await this.receiveReply(child).finally(() => clearTimeout(timer));
      if (!reply) throw new DataFileError(this.stopReason);
      if ('result' in reply) return reply.result as CommandResult<Name>;
      const detail = reply.errorMessage
        .replace(/`?\/output\/\S*/g, 'it')
        .slice(0, LIMITS.nameLength);
      throw new DataFileError(`The file is damaged or incomplete (${detail.replace(/\.$/, '')}).`);
    };
    return this.limitOwnCommands(() => limitServerCommands(sendCommand));
  }

  /** Runs ogr2ogr with `options`, and returns the absolute path of its GeoJSON output. */
  async convertLayer(datasetIndex: number, options: string[]): Promise<string> {
    const [directory, outputName] = [await this.getDirectory(), randomUUID()];
    const timer = setInterval(async () => {
      const stats = await stat(path.join(directory, `${outputName}.geojsonl`)).catch(() => null);
      if (stats && stats.size > LIMITS.addressFileBytes)
        this.stopChild(
          `The layer holds more than ${LIMITS.addressFileBytes / 1024 ** 3} GB of text.`,
        );
    }, OUTPUT_CHECK_INTERVAL_MS);
    try {
      return path.join(
        directory,
        await this.runCommand('convertLayer', datasetIndex, options, outputName),
      );
    } finally {
      clearInterval(timer);
    }
  }

  async close(): Promise<void> {
    this.child?.kill('SIGKILL');
    if (this.directory)
      await rm(await this.directory, { recursive: true, force: true, maxRetries: 3 });
  }

  private async startChild(): Promise<ChildProcess> {
    const child = forkWorker(
      import.meta.dirname,
      'gdalWorker',
      [await this.getDirectory()],
      'ignore',
    );
    this.child = child;
    if (!(await this.receiveReply(child))) throw new Error('gdalWorker exited during startup');
    return child;
  }

  private stopChild(reason: string): void {
    this.stopReason = reason;
    this.child?.kill('SIGKILL');
  }

  /** Resolves with `null` when the child exits first. */
  private receiveReply(child: ChildProcess): Promise<GdalReply | null> {
    return new Promise((resolve, reject) => {
      child.removeAllListeners('exit').removeAllListeners('error');
      child.once('message', reply => resolve(reply as GdalReply));
      child.once('exit', () => resolve(null)).on('error', reject);
    });
  }
}
