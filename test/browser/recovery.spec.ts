import { STATUS_CODE_BY_ERROR_CODE, type ErrorCode } from '@aftermark/domain';
import type { Page } from '@playwright/test';
import { fetchAssessment, sendReview, submitAssessment } from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test as base } from './support/fixtures';
import {
  getAssessmentCard,
  getTextField,
  getVisibleText,
  openSection,
  startAssessment,
  submitAssessmentForm,
  takePhotos,
} from './support/form';
import { confirmAction, disconnectPhone, getHeading, getSyncBadge } from './support/home';
import { getButton } from './support/locators';
import { setControls, signIn } from './support/phone';

const STREET = '112 Orchard Ave';
const UPLOAD_URL = /\/photos\/[\w-]{36}$/;

function failUploads(phone: Page, code: ErrorCode) {
  const json = { error: { code, message: 'Failed.' } };
  return phone.route(UPLOAD_URL, route =>
    route.fulfill({ status: STATUS_CODE_BY_ERROR_CODE[code], json }),
  );
}

async function resubmitWithPhotos(phone: Page) {
  await getAssessmentCard(phone, STREET).click();
  await getButton(phone, 'Edit and resubmit').click();
  await takePhotos(phone, 2);
  await submitAssessmentForm(phone);
}

/** Two phones each add two photos to a returned record. `phone` was second, and shows the conflict. */
const test = base.extend<{ conflict: { phone: Page; id: string } }>({
  conflict: async ({ organization, openPhone }, use) => {
    const { assessor, reviewer } = organization;
    await submitAssessment(organization, { street: '3 Ferry Ln' });
    const record = await submitAssessment(organization, { street: STREET });
    await sendReview(reviewer, record, 'return');
    const [phone, firstPhone] = [await openPhone(assessor), await openPhone(assessor)];
    await expect(getAssessmentCard(phone, '3 Ferry Ln')).toBeVisible();
    await disconnectPhone(phone);
    await Promise.all([phone, firstPhone].map(resubmitWithPhotos));
    await expect
      .poll(async () => (await fetchAssessment(reviewer, record)).photos)
      .toMatchObject(Array(2).fill({ remoteKey: expect.any(String) }));
    await setControls(phone, { network: 'wifi' });
    await getSyncBadge(phone).click();
    await getButton(phone, 'Compare versions').click();
    await use({ phone, id: record.id });
  },
});

test('photos wait through an outage, need attention after their attempts, and "Retry all" sends them', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.assessor);
  await failUploads(phone, 'storage_full');
  for (const [index, street] of ['48 Canal St', '9 Depot Sq'].entries()) {
    await setControls(phone, { lat: 44.2 + index / 100 });
    await startAssessment(phone, { street });
    await takePhotos(phone, 2);
    await submitAssessmentForm(phone);
  }
  await expect(getSyncBadge(phone)).toContainText('2 waiting to sync');
  await getSyncBadge(phone).click();
  await expect(getVisibleText(phone, /storage is full.*Next try/)).toBeVisible();

  await failUploads(phone, 'internal_error');
  await expect(async () => {
    await getButton(phone, 'Sync now').click();
    expect(await getVisibleText(phone, '2 photos failed').count()).toBe(2);
  }).toPass({ intervals: [100] });
  await expect(getVisibleText(phone, '2 need your attention')).toBeVisible();
  await expectNoSeriousViolations(phone);

  await phone.unroute(UPLOAD_URL);
  await getButton(phone, 'Retry all').click();
  await expect(getHeading(phone, 'Nothing is waiting')).toBeVisible();
});

test('"Keep mine" shows the other phone’s photos, and keeps all four', async ({
  organization,
  conflict: { phone, id },
}) => {
  await getButton(phone, 'Keep mine').click();
  await expect(phone.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await phone.getByRole('checkbox').last().click();
  await expect(getVisibleText(phone, 'will have 3 photos')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await phone.getByRole('checkbox').last().click();
  await getButton(phone, 'Keep this version').click();

  await expect
    .poll(async () => (await fetchAssessment(organization.reviewer, { id })).photos)
    .toMatchObject(Array(4).fill({ remoteKey: expect.any(String) }));
});

test('a photo that cannot join its approved record needs attention, and can be viewed and moved', async ({
  organization: { reviewer },
  conflict: { phone, id },
}) => {
  await sendReview(reviewer, await fetchAssessment(reviewer, { id }), 'approve');
  await expect(getButton(phone, 'Keep mine')).toBeDisabled();
  await confirmAction(phone, 'Keep server’s', 'Keep this version');
  await getButton(phone, 'View unsent photo 2').waitFor();
  await getButton(phone, 'View unsent photo 2').click();
  await expect(phone.getByRole('img', { name: 'The unsent photo' })).toBeVisible();
  await getButton(phone, 'Move to another address').click();
  await phone.getByRole('dialog').getByText('3 Ferry Ln').click();

  await expect
    .poll(() => reviewer.client.listAssessments({ query: { search: '3 Ferry Ln' } }))
    .toMatchObject({ assessments: [{ attachments: [{ remoteKey: expect.any(String) }] }] });
  await getButton(phone, 'Back').click();
  await expect(getSyncBadge(phone)).toContainText('1 needs your attention');
  await expect(getAssessmentCard(phone, STREET)).toContainText('Photo not sent');
});

test('sign-in succeeds on a link that drops every third request, and a 401 loses no keystroke', async ({
  organization: { admin, assessor },
  openPhone,
}) => {
  const phone = await openPhone(null, { network: 'unreliable' });
  await signIn(phone, assessor.user.email, assessor.password);
  await expect(phone.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await setControls(phone, { network: 'wifi' });
  await startAssessment(phone, { street: '1 Canal St' });
  await openSection(phone, 'Location');
  // Types without a pause, so that an autosave is running and another is queued at the 401.
  const typing = getTextField(phone, 'Street address').evaluate(async (input: HTMLInputElement) => {
    let houseNumber = 1;
    input.focus();
    while (input.isConnected) {
      input.select();
      document.execCommand('insertText', false, `${++houseNumber} Canal St`);
      await new Promise(resolve => setTimeout(resolve));
    }
    return `${houseNumber} Canal St`;
  });
  await expect(getTextField(phone, 'Street address')).not.toHaveValue('1 Canal St');
  const params = { id: assessor.user.id };
  await admin.client.updateUser({ params, body: { active: false } });
  const lastStreet = await typing;

  await admin.client.updateUser({ params, body: { active: true } });
  await signIn(phone, assessor.user.email, assessor.password);
  await expect(getAssessmentCard(phone, lastStreet)).toContainText('Draft');
});
