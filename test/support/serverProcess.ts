import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort } from './findFreePort';

const START_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  url: string;
  /** The peak resident set size; `null` on a system without /proc. */
  getPeakMemoryMiB(): Promise<number | null>;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

/** Runs `scriptPath` on a free loopback port, and waits until its /health answers. */
export async function startServerProcess(
  scriptPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await kill();
      throw new Error(`${scriptPath} did not start`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    kill,
    async getPeakMemoryMiB() {
      const status = await readFile(`/proc/${child.pid}/status`, 'utf8').catch(() => '');
      const match = /VmHWM:\s*(\d+) kB/.exec(status);
      return match && Number(match[1]) / 1024;
    },
  };
}
