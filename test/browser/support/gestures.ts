import { expect, type Locator } from '@playwright/test';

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
