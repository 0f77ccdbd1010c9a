import type { Page } from '@playwright/test';
import { fetchAssessment, sendReview, submitAssessment } from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test as base } from './support/fixtures';
import {
  chooseStructure,
  getAssessmentCard,
  getVisibleText,
  submitAssessmentForm,
} from './support/form';
import { confirmAction, disconnectPhone, getHeading, getSyncBadge } from './support/home';
import { getButton } from './support/locators';
import { setControls } from './support/phone';

const STREET = '112 Orchard Ave';

async function resubmitWithDesignation(phone: Page, designation: string) {
  await getAssessmentCard(phone, STREET).click();
  await getButton(phone, 'Edit and resubmit').click();
  await chooseStructure(phone, { designation });
  await submitAssessmentForm(phone);
}

async function openConflict(phone: Page) {
  await setControls(phone, { network: 'wifi' });
  await expect(getSyncBadge(phone)).toContainText('1 needs your attention');
  await expect(getAssessmentCard(phone, STREET)).toContainText('Conflict');
  await getSyncBadge(phone).click();
  await getButton(phone, 'Compare versions').click();
}

/** Two phones of one assessor resubmit a returned record: the online one as Major, `phone` as Destroyed. */
const test = base.extend<{ staleEdit: { phone: Page; id: string } }>({
  staleEdit: async ({ organization, openPhone }, use) => {
    const { assessor, reviewer } = organization;
    const { id } = await sendReview(
      reviewer,
      await submitAssessment(organization, { street: STREET }),
      'return',
    );
    const phone = await openPhone(assessor);
    await disconnectPhone(phone);
    await resubmitWithDesignation(phone, 'Destroyed');
    await resubmitWithDesignation(await openPhone(assessor), 'Major');
    await expect
      .poll(() => fetchAssessment(reviewer, { id }))
      .toMatchObject({ designation: 'major' });
    await use({ phone, id });
  },
});

test('a conflict between two phones marks the differing fields, and the chosen version is sent', async ({
  organization,
  staleEdit: { phone, id },
}) => {
  await openConflict(phone);
  await expect(phone.getByRole('group').filter({ hasText: 'Differs' })).toHaveText([
    /Damage designation.*Destroyed.*Major/,
  ]);
  await expectNoSeriousViolations(phone);

  await phone.setViewportSize({ width: 320, height: 568 });
  await setControls(phone, { textScale: 2 });
  const serverValue = phone
    .getByRole('group', { name: 'Structure type' })
    .getByText('Residential')
    .last();
  await expect
    .poll(() => serverValue.evaluate(element => element.getBoundingClientRect().right))
    .toBeLessThan(304);

  await confirmAction(phone, 'Keep mine', 'Keep this version');
  await expect(getHeading(phone, 'Nothing is waiting')).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    status: 'submitted',
    designation: 'destroyed',
  });
});

test('a conflict cannot undo an approval', async ({
  organization: { reviewer },
  staleEdit: { phone, id },
}) => {
  await sendReview(reviewer, await fetchAssessment(reviewer, { id }), 'approve');
  await openConflict(phone);
  await expect(getVisibleText(phone, 'ask an administrator to reopen it')).toBeVisible();
  await expect(getButton(phone, 'Keep mine')).toBeDisabled();

  await confirmAction(phone, 'Keep server’s', 'Keep this version');
  await expect(getHeading(phone, 'Nothing is waiting')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getAssessmentCard(phone, STREET)).toContainText(/Major.*Approved/);
});
