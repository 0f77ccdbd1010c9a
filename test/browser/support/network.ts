import type { Page } from '@playwright/test';

/** Lets the next POST to `urlPattern` reach the server, and discards its response. */
export async function dropNextResponse(page: Page, urlPattern: string): Promise<void> {
  let isDropped = false;
  await page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== 'POST') return route.continue();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}
