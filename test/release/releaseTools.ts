import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

/** A relative `filePath` starts at the repository's root. */
export function readText(filePath: string): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'aftermark-release-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs `command` in mobile/ and returns its output. `npm run` puts the packages' tools on PATH. */
export async function runTool(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: MOBILE_DIRECTORY,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
  });
  return stdout;
}
