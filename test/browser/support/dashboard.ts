import type { Assessment } from '@aftermark/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { submitAssessment, type TestWrite } from '../../support/assessmentWrites';
import type { TestOrganization } from '../../support/testServer';
import { expectNoSeriousViolations } from './accessibility';

/** Runs axe in the light and the dark color scheme. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    await page.waitForFunction(() =>
      document.getAnimations().every(animation => !(animation instanceof CSSTransition)),
    );
    await expectNoSeriousViolations(page);
  }
}

export function getPageHeading(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

export function getBodyRows(page: Page, tableName: string): Locator {
  return page.getByRole('table', { name: tableName }).locator('tbody > tr');
}

export function getSidebarLink(page: Page, name: string): Locator {
  return page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
}

export async function selectMenuItem(
  page: Page,
  menuName: string,
  itemName: string,
): Promise<void> {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function waitForLiveConnection(page: Page): Promise<void> {
  await expect(page.getByRole('status', { name: 'Connection' })).toHaveText('Live');
}

/** Submits two visits to 52 Canal St: Minor, then Major. */
export async function submitLikelyPair(
  organization: TestOrganization,
): Promise<[Assessment, Assessment]> {
  const house: Partial<TestWrite> = { street: '52 Canal St', lat: 44.26, lng: -72.57 };
  return [
    await submitAssessment(organization, { ...house, designation: 'minor' }),
    await submitAssessment(organization, { ...house, designation: 'major' }),
  ];
}
