import { spawn, spawnSync } from 'node:child_process';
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
  /** The sum of the peaks of its running child processes. */
  getChildPeakMemoryMiB(): Promise<number | null>;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

async function readPeakMemoryMiB(pid: number | string): Promise<number | null> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '');
  const match = /VmHWM:\s*(\d+) kB/.exec(status);
  return match && Number(match[1]) / 1024;
}

/** Runs `scriptPath` on a free loopback port, and waits until its /health responds. */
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
  async function killProcess(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await killProcess();
      throw new Error(`${scriptPath} did not start`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    kill: killProcess,
    getPeakMemoryMiB: () => readPeakMemoryMiB(child.pid!),
    async getChildPeakMemoryMiB() {
      const { stdout } = spawnSync('pgrep', ['-P', String(child.pid)], { encoding: 'utf8' });
      const peaksMiB = await Promise.all((stdout?.match(/\d+/g) ?? []).map(readPeakMemoryMiB));
      return peaksMiB.reduce<number>((sum, peakMiB) => sum + (peakMiB ?? 0), 0) || null;
    },
  };
}
