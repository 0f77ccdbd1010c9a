import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { resolvePackageFile } from '../paths';

const MODULE_EXTENSION = path.extname(import.meta.filename);

/**
 * Starts the module `name` without the server's environment. `directory` is the caller's: a worker
 * is beside its caller in the source, and beside the bundle in a build (see build.js).
 */
export function forkWorker(
  directory: string,
  name: string,
  commandArguments: string[],
  streamMode: 'ignore' | 'pipe',
): ChildProcess {
  return fork(path.join(directory, name + MODULE_EXTENSION), commandArguments, {
    execArgv:
      MODULE_EXTENSION === '.ts' ? ['--import', pathToFileURL(resolvePackageFile('tsx')).href] : [],
    env: {} as NodeJS.ProcessEnv,
    serialization: 'advanced',
    stdio: [streamMode, streamMode, 'inherit', 'ipc'],
  });
}
