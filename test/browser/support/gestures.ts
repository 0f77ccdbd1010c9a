import type { Locator } from '@playwright/test';

/** Drags from the center of `target` by the given number of pixels. */
export async function dragPointer(
  target: Locator,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
  await mouse.up();
}
