import path from 'node:path';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { PHONE_PAGE_PATH } from '../../../dev/devPaths';
import type { PhoneControls } from '../../../dev/phone/phoneControls';
import { startBrowserStack, type BrowserStack } from '../../support/browser/browserStack';
import type { TestMember, TestOrganization } from '../../support/server/testServer';
import { setControls, signIn } from './phone';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DASHBOARD_VIEWPORT = { width: 1440, height: 900 };

interface TestFixtures {
  /** A new organization for each test. */
  organization: TestOrganization;
  /** Opens a page in its own browser context. An uncaught error in it fails the test. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** Opens a freshly installed phone, signed in as `member` and synced, unless that is null. */
  openPhone(
    member: TestMember | null,
    controls?: Partial<PhoneControls>,
    options?: BrowserContextOptions,
  ): Promise<Page>;
  openDashboard(
    member: TestMember | null,
    pagePath?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: BrowserStack }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use, { project }) => {
      const server = await startBrowserStack(path.join(project.outputDir, 'build'));
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  organization: async ({ server }, use) => use(await server.createOrganization()),

  openPage: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async options => {
      const context = await browser.newContext({
        baseURL: server.url,
        reducedMotion: 'reduce',
        ...options,
      });
      const page = await context.newPage();
      pages.push(page.on('pageerror', error => uncaughtErrors.push(error)));
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },

  openPhone: ({ openPage, server }, use) =>
    use(async (member, controls = {}, options) => {
      await server.buildClient('phone');
      const phone = await openPage({ viewport: PHONE_VIEWPORT, ...options });
      await phone.goto(PHONE_PAGE_PATH);
      await setControls(phone, controls);
      if (member) {
        // The device report follows the pull of the member's records and of the incident's first page.
        const deviceReport = phone.waitForRequest(/\/devices\//);
        await signIn(phone, member.user.email, member.password);
        await expect(phone.getByRole('tab', { name: 'Settings' })).toBeVisible();
        await deviceReport;
      }
      return phone;
    }),

  openDashboard: ({ openPage, server }, use) =>
    use(async (member, pagePath = '', options) => {
      await server.buildClient('dashboard');
      const page = await openPage({ viewport: DASHBOARD_VIEWPORT, ...options });
      if (member)
        await page
          .context()
          .addCookies([{ name: 'aftermark_session', value: member.token, url: server.url }]);
      await page.goto(`/dashboard/${pagePath}`);
      return page;
    }),
});

export { expect };
