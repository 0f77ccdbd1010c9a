import type { Assessment, IncidentSummary } from '@aftermark/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import {
  createPhotoEntry,
  submitAssessment,
  type TestWrite,
} from '../../support/api/assessmentWrites';
import type { TestMember, TestOrganization } from '../../support/server/testServer';
import { expectNoSeriousViolations } from './accessibility';

const HOUSE: Partial<TestWrite> = { street: '52 Canal St', lat: 44.26, lng: -72.57 };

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

export function getVisitCard(scope: Page | Locator, visitNumber: number): Locator {
  return scope.getByRole('article', { name: `Visit ${visitNumber}` });
}

export function fetchSummary({ reviewer, incident }: TestOrganization): Promise<IncidentSummary> {
  return reviewer.client.getIncidentSummary({ params: { id: incident.id } });
}

export async function selectMenuItem(
  page: Page,
  menuName: string,
  itemName: string,
): Promise<void> {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function signInAgain(page: Page, { user, password }: TestMember): Promise<void> {
  await expect(getPageHeading(page)).toHaveText('Your session has ended');
  await page.getByRole('link', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function waitForLiveConnection(page: Page): Promise<void> {
  await expect(page.getByRole('status', { name: 'Connection' })).toHaveText('Live');
}

/** Submits two visits to 52 Canal St: Minor, then Major. */
export async function submitLikelyPair(
  organization: TestOrganization,
): Promise<[Assessment, Assessment]> {
  return [
    await submitAssessment(organization, { ...HOUSE, designation: 'minor' }),
    await submitAssessment(organization, { ...HOUSE, designation: 'major' }),
  ];
}

/** Submits three visits to 52 Canal St, each with facts that the others lack: Minor, Major, Major. */
export async function submitThreeVisits(
  organization: TestOrganization,
): Promise<[Assessment, Assessment, Assessment]> {
  return [
    await submitAssessment(organization, {
      ...HOUSE,
      designation: 'minor',
      contactName: 'Ray Lund',
      contactPhone: '8025550177',
      specialNeedsCategories: ['oxygen'],
    }),
    await submitAssessment(organization, {
      ...HOUSE,
      designation: 'major',
      damagePercent: 60,
      structureValue: 21_000_000,
      contentsValue: 4_000_000,
      utilities: ['water'],
      contactName: 'Maria Holt',
      contactPhone: '8025550142',
      photos: [{ ...createPhotoEntry(), caption: 'Water line' }],
    }),
    await submitAssessment(organization, {
      ...HOUSE,
      designation: 'major',
      utilities: ['electric'],
      photos: [{ ...createPhotoEntry(), caption: 'Front' }],
    }),
  ];
}
