import type { Page } from '@playwright/test';
import {
  createWrite,
  sendReview,
  sendWrites,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { openAdminList } from './support/admin';
import { expect, test } from './support/fixtures';
import { getVisibleText, submitAssessmentForm } from './support/form';
import { disconnectPhone } from './support/home';
import { getButton } from './support/locators';
import { setControls, signIn } from './support/phone';

/** Lets the first page of an incident's pull through. Returns the function that releases the rest. */
async function holdLaterPages(phone: Page) {
  let releasePages!: () => void;
  const release = new Promise<void>(resolve => (releasePages = resolve));
  let pageCount = 0;
  await phone.route(/scope=summaries/, async route => {
    if (pageCount++ > 0) await release;
    await route.continue();
  });
  return releasePages;
}

test("Home and the queue show how far the team's work has loaded", async ({
  organization,
  openPhone,
}) => {
  const { admin, assessor, reviewer } = organization;
  await submitAssessment(organization, { street: '5 Own Rd' });
  await sendWrites(
    admin,
    Array.from({ length: 624 }, () => createWrite(organization)),
  );

  for (const [member, consequence] of [
    [assessor, 'Duplicate warnings are incomplete'],
    [reviewer, 'The queue and its counts are incomplete'],
  ] as const) {
    const phone = await openPhone(null);
    const releasePages = await holdLaterPages(phone);
    await signIn(phone, member.user.email, member.password);

    await expect(phone.getByRole('progressbar', { name: 'Team’s work' })).toHaveAttribute(
      'aria-valuenow',
      '80',
    );
    await expect(getVisibleText(phone, consequence)).toBeVisible();
    if (member === assessor) await expect(phone.getByText('5 Own Rd')).toBeInViewport();
    await expectNoSeriousViolations(phone);
    releasePages();
    await expect(phone.getByText(consequence)).toHaveCount(0);
  }
});

test('the slow link of the panel reaches the server', async ({ organization, openPhone }) => {
  const phone = await openPhone(organization.assessor);
  const response = phone.waitForResponse(/slow-link\/license/);

  await setControls(phone, { network: 'slow' });

  expect((await response).status()).toBe(200);
});

test('a first sync that gets 503 or finds the storage full names that cause', async ({
  organization: { assessor, incident },
  openPhone,
}) => {
  const phone = await openPhone(null);
  const error = { code: 'unavailable', message: 'Try again.' };
  await phone.route(/\/sync\?/, route => route.fulfill({ status: 503, json: { error } }));
  await signIn(phone, assessor.user.email, assessor.password);
  await expect(phone.getByText('The server had a problem.')).toBeVisible();

  await setControls(phone, { isStorageFull: true });
  await phone.unrouteAll({ behavior: 'wait' });
  await setControls(phone, { network: 'cellular' });
  await expect(phone.getByText('Free up space')).toBeVisible();
  await expect(phone.getByText('No open incident')).toHaveCount(0);

  await setControls(phone, { isStorageFull: false, network: 'wifi' });
  await expect(getVisibleText(phone, incident.name)).toBeVisible();
});

test('a reviewer sees the summary of an older record offline, and the rest once online', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '7 Old Rd', contactName: 'Rosa Peña' });
  await sendWrites(
    organization.admin,
    Array.from({ length: 10 }, () => createWrite(organization)),
  );
  const phone = await openPhone(organization.reviewer);
  await getButton(phone, 'Search').click();
  await phone.keyboard.type('rosa');
  const card = phone.getByRole('button', { name: /7 Old Rd/ });
  await expect(card).toBeInViewport();
  await disconnectPhone(phone);

  await card.click();
  await expect(getVisibleText(phone, 'Summary only')).toBeVisible();
  await expectNoSeriousViolations(phone);

  await setControls(phone, { network: 'wifi' });
  await expect(getVisibleText(phone, 'Rosa Peña')).toBeVisible();
  await expect(getButton(phone, 'Approve')).toBeEnabled();
});

test('closing an incident counts its unfinished records, and both roles can finish them', async ({
  organization,
  openPhone,
}) => {
  const { admin, assessor, reviewer, incident } = organization;
  await submitAssessment(organization, { street: '1 Waiting Way' });
  await sendReview(
    reviewer,
    await submitAssessment(organization, { street: '2 Returned Rd' }),
    'return',
  );
  const adminPhone = await openPhone(admin);
  await openAdminList(adminPhone, 'Incidents');
  await adminPhone.getByRole('button', { name: incident.name }).click();
  await getButton(adminPhone, 'Close incident').click();
  const dialog = adminPhone.getByRole('dialog');
  await expect(dialog).toContainText(
    '1 assessment waits for review. 1 returned assessment waits for a fix.',
  );
  await getButton(dialog, 'Close incident').click();
  await expect(getButton(adminPhone, 'Reopen incident')).toBeVisible();

  const phone = await openPhone(assessor);
  await phone.getByRole('button', { name: /1 to finish/ }).click();
  await phone.getByRole('button', { name: /2 Returned Rd/ }).click();
  await phone.getByRole('button', { name: /^(Edit|Fix)/ }).click();
  await submitAssessmentForm(phone);
  const countSubmitted = async () =>
    (await reviewer.client.listUnfinishedIncidents()).incidents[0]!.submittedCount;
  await expect.poll(countSubmitted).toBe(2);

  const reviewerPhone = await openPhone(reviewer);
  await reviewerPhone.getByRole('button', { name: /2 to review/ }).click();
  await reviewerPhone.getByRole('button', { name: /1 Waiting Way/ }).click();
  await getButton(reviewerPhone, 'Approve').click();
  await expect.poll(countSubmitted).toBe(1);
});
