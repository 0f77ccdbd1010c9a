// Cutting tiles needs the whole file in memory and seconds of computation, so it runs in a child
// process and the server keeps responding.
import { formatInteger, LIMITS, type BaseMapTile } from '@aftermark/domain';
import type { SourceFeature } from '@aftermark/domain/cutTiles';
import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { DataFileError } from '../dataFiles/DataFileError';
import { forkWorker } from '../dataFiles/forkWorker';

export class TilingProcess {
  private readonly child: ChildProcess;
  private readonly exitCode: Promise<number | null>;

  constructor() {
    this.child = forkWorker(import.meta.dirname, 'tilingWorker', [], 'pipe');
    this.exitCode = new Promise(resolve =>
      this.child.on('close', resolve).on('error', () => resolve(1)),
    );
    // `readTiles` reports the exit that breaks the pipe.
    this.child.stdin!.on('error', () => {});
  }

  /** Resolves when the child has room for more. */
  writeFeatures(features: SourceFeature[]): Promise<unknown> {
    const lines = features.map(feature => `${JSON.stringify(feature)}\n`);
    return new Promise(resolve => this.child.stdin!.write(lines.join(''), resolve));
  }

  async readTiles(): Promise<BaseMapTile[]> {
    const timer = setTimeout(() => this.close(), LIMITS.layerConversionSeconds * 1_000);
    void this.exitCode.then(() => clearTimeout(timer));
    this.child.stdin!.end();
    const tiles: BaseMapTile[] = [];
    const { stdout } = this.child;
    for await (const line of stdout!.readable ? createInterface(stdout!) : []) {
      if (tiles.push(JSON.parse(line)) > LIMITS.baseMapFileTiles)
        throw new DataFileError(
          `The file covers more than ${formatInteger(LIMITS.baseMapFileTiles)} map tiles, of about a square mile each. Import one county at a time.`,
        );
    }
    const exitCode = await this.exitCode;
    if (exitCode) throw new Error(`tilingWorker exited with code ${exitCode}`);
    // A signal ended it, at the time limit or for lack of memory.
    if (exitCode === null)
      throw new DataFileError(
        'The file is too large to turn into a map. Import one county at a time.',
      );
    return tiles;
  }

  close(): void {
    this.child.kill('SIGKILL');
  }
}
