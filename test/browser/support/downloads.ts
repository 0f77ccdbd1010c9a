import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Clicks `trigger` and returns the file that it downloads or, on the phone, shares. */
export async function downloadFile(trigger: Locator): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
