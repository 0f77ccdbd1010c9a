import type { Locator, Page } from '@playwright/test';

const REACHABLE_SELECTOR = '[aria-modal=true] *, body:not(:has([aria-modal=true])) *';

/** Excludes the buttons behind an open dialog, which stay in the DOM and can share a name. */
export function getButton(scope: Page | Locator, name: string): Locator {
  const page = 'page' in scope ? scope.page() : scope;
  return scope.getByRole('button', { name, exact: true }).and(page.locator(REACHABLE_SELECTOR));
}
