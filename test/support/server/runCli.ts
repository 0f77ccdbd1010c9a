import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const CLI_SCRIPT_PATH = path.join(import.meta.dirname, '../../../server/src/cli/main.ts');

/** Runs the operator CLI in a child process. No argument in `commandLine` may contain a space. */
export function runCli(
  commandLine: string,
  settings: Record<string, string>,
): Promise<{ stdout: string; stderr: string }> {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', CLI_SCRIPT_PATH, ...commandLine.split(' ')],
    { env: { ...process.env, ...settings } },
  );
}
