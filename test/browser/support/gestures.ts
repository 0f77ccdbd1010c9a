import { expect, type Locator } from '@playwright/test';
import { DURATIONS_MS } from '../../../mobile/src/theme/tokens';

/** `hover` also waits for this, but its retries scroll the clipped content of a map. */
async function waitUntilUncovered(target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const isUncovered = () =>
    target.evaluate(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  await expect.poll(isUncovered).toBe(true);
}

/** Drags by the given number of pixels, from `startOffsetX` right of the center of `target`. */
export async function dragPointer(
  target: Locator,
  offsetX: number,
  offsetY: number,
  { startOffsetX = 0 } = {},
): Promise<void> {
  const { mouse } = target.page();
  await waitUntilUncovered(target);
  const { x, y, width, height } = (await target.boundingBox())!;
  const start = { x: x + width / 2 + startOffsetX, y: y + height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + offsetX, start.y + offsetY, { steps: 20 });
  await mouse.up();
}

/**
 * Taps `target`, and its position again once `result` is visible. The guard's timer is suspended, so
 * the two are a double tap however slow the machine is.
 */
export async function doubleTap(target: Locator, result: Locator): Promise<void> {
  const phone = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const resumeTimers = await phone.evaluateHandle(doubleTapMs => {
    const startTimer = window.setTimeout;
    const callbacks: (() => void)[] = [];
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number, ...args: unknown[]) =>
        delayMs === doubleTapMs
          ? -callbacks.push(callback)
          : startTimer(callback, delayMs, ...args),
    });
    return () => {
      window.setTimeout = startTimer;
      callbacks.forEach(callback => callback());
    };
  }, DURATIONS_MS.doubleTap);
  await phone.mouse.click(x + width / 2, y + height / 2);
  await expect(result).toBeVisible();
  await phone.mouse.click(x + width / 2 + 8, y + height / 2 + 8);
  await resumeTimers.evaluate(resume => resume());
}
