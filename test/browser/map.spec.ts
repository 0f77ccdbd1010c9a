import { getDistanceM, offsetPosition } from '@aftermark/domain';
import { createWrite, sendWrite, submitAssessment } from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getVisibleText, openNewAssessment } from './support/form';
import { dragPointer } from './support/gestures';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';

const CENTER = { lat: 44.26, lng: -72.57 };

test('the offline map shows lettered pins, adds the team, pans, and opens a record', async ({
  openPhone,
  organization,
}) => {
  await submitAssessment(organization, { street: '52 Canal St', designation: 'major', ...CENTER });
  await sendWrite(
    organization.admin,
    createWrite(organization, {
      street: '3 Ferry Ln',
      designation: 'destroyed',
      ...offsetPosition(CENTER, -60, 60),
    }),
  );
  const phone = await openPhone(organization.assessor, offsetPosition(CENTER, 40, -40));
  await openTab(phone, 'Map');

  const ownPin = getButton(phone, '52 Canal St, Major');
  const teamPin = getButton(phone, '3 Ferry Ln, Destroyed');
  const coordinates = getVisibleText(phone, 'No map tiles offline');
  await expect(ownPin).toHaveText('Ma');
  await expect(teamPin).toBeHidden();
  await phone.getByRole('switch', { name: 'Show the team’s assessments' }).click();
  await expect(teamPin).toHaveText('D');
  await setControls(phone, { network: 'offline' });
  await expect(coordinates).toContainText('44.2600, -72.5700');
  await expect(phone.getByRole('img', { name: 'Your position' })).toBeVisible();
  await expectNoSeriousViolations(phone);

  await dragPointer(ownPin, 0, 120);
  await expect(coordinates).toContainText(/44\.260[5-8], -72\.5700/);
  await getButton(phone, 'Show my position').click();
  await expect(coordinates).toContainText('44.2596, -72.5695');
  await ownPin.click();
  await expect(phone.getByRole('heading', { name: '52 Canal St' })).toBeVisible();
});

test('a cluster zooms in until it splits, and lists the units of one building', async ({
  openPhone,
  organization,
}) => {
  for (const unit of ['Apt 1', 'Apt 2'])
    await submitAssessment(organization, { street: '8 Tower Rd', unit, ...CENTER });
  await submitAssessment(organization, offsetPosition(CENTER, 0, 120));
  await submitAssessment(organization, offsetPosition(CENTER, 2_000, 0));
  const phone = await openPhone(organization.reviewer);
  await openTab(phone, 'Map');

  await getButton(phone, '3 assessments, 3 Minor').click();
  await getButton(phone, '2 assessments, 2 Minor').click();
  await phone.getByRole('dialog').getByRole('button', { name: '8 Tower Rd, Apt 2' }).click();
  await expect(phone.getByRole('heading', { name: '8 Tower Rd, Apt 2' })).toBeVisible();
});

test("the mini-map's pin can be dragged", async ({ openPhone, organization }) => {
  const phone = await openPhone(organization.assessor, CENTER);
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  const initialPin = phone.getByRole('img', { name: 'Pin at 44.26000, -72.57000' });
  await dragPointer(initialPin, -80, 0);
  await expect(initialPin).toBeHidden();

  const label = await phone.getByRole('img', { name: 'Pin at' }).getAttribute('aria-label');
  const [lat, lng] = label!.match(/-?[\d.]+/g)!.map(Number) as [number, number];
  expect(getDistanceM({ lat, lng }, offsetPosition(CENTER, -60, 0))).toBeLessThan(8);
});

test('a mini-map that was panned away from its pin offers to show it', async ({
  openPhone,
  organization,
}) => {
  const phone = await openPhone(organization.assessor, CENTER);
  await openNewAssessment(phone);
  const pin = phone.getByRole('img', { name: 'Pin at 44.26000, -72.57000' });
  await dragPointer(pin, 280, 0, { startOffsetX: -140 });
  await expect(pin).not.toBeInViewport();
  await getButton(phone, 'Show pin').click();
  await expect(pin).toBeInViewport();
});
