import { expect, type Page } from '@playwright/test';
import { DURATIONS_MS } from '../../mobile/src/theme/tokens';
import { fetchAssessment, submitAssessment } from '../support/assessmentWrites';
import {
  fillSection,
  getAssessmentCard,
  getSectionHeader,
  openNewAssessment,
  startAssessment,
  tapSubmit,
} from './support/form';
import { dragPointer } from './support/gestures';
import { getHeading } from './support/home';
import { getButton } from './support/locators';
import { test } from './support/street';

/** Every later tap counts as the second of a double tap, however slow the machine is. */
async function suspendDoubleTapTimers(phone: Page): Promise<void> {
  await phone.evaluate(doubleTapMs => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number, ...args: unknown[]) =>
        delayMs === doubleTapMs ? 0 : startTimer(callback, delayMs, ...args),
    });
  }, DURATIONS_MS.doubleTap);
}

test('a double-tapped Submit does not answer the duplicate warning', async ({
  organization,
  openPhoneOnStreet,
}) => {
  await submitAssessment(organization, { street: '52 Canal St' });
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St' });
  await suspendDoubleTapTimers(phone);
  await tapSubmit(phone);
  await getButton(phone, 'Submit as a second visit').click({ force: true });
  await expect(getHeading(phone, 'Already assessed?')).toBeVisible();
});

test('a double-tapped Approve does not approve the next record', async ({
  organization,
  openPhone,
}) => {
  const nextRecord = await submitAssessment(organization, { street: '2 Elm St' });
  await submitAssessment(organization, { street: '1 Elm St' });
  const phone = await openPhone(organization.reviewer);
  const approveButton = getButton(phone, 'Approve');
  await getAssessmentCard(phone, '1 Elm St').click();
  await approveButton.click({ trial: true });
  await suspendDoubleTapTimers(phone);
  await approveButton.click();
  await expect(getHeading(phone, '2 Elm St')).toBeVisible();
  await expect(approveButton).toBeEnabled();
  await approveButton.click({ force: true });

  await expect(approveButton).toBeEnabled();
  expect(await fetchAssessment(organization.reviewer, nextRecord)).toMatchObject({
    status: 'submitted',
  });
});

test('a click on a button works while the focused field is invalid', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await fillSection(phone, 'Contact', { Phone: '802' });
  await getButton(phone, 'Next: Special needs').click({ position: { x: 20, y: 4 }, delay: 200 });
  await expect(getSectionHeader(phone, 'Special needs')).toHaveAttribute('aria-expanded', 'true');
  await expect(getSectionHeader(phone, 'Contact')).toHaveAccessibleName(/needs attention/);
});

test('a mouse drag scrolls the filter chips and presses none', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization);
  const phone = await openPhone(organization.assessor);
  await dragPointer(phone.getByRole('radio', { name: 'Returned' }), -200, 0);
  await expect(phone.getByRole('radio', { name: 'Approved' })).toBeInViewport();
  await expect(phone.getByRole('radio', { name: 'All' })).toBeChecked();
});
