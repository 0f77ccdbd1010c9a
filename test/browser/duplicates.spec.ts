import { expect } from '@playwright/test';
import { getStreetPosition } from '../support/addressFiles';
import { createWrite, sendWrite, submitAssessment } from '../support/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import {
  chooseAddress,
  chooseStructure,
  expectHome,
  getAssessmentCard,
  getTextField,
  getVisibleText,
  openNewAssessment,
  startAssessment,
  submitAssessmentForm,
  tapSubmit,
} from './support/form';
import { confirmAction, disconnectPhone, getHeading } from './support/home';
import { getButton } from './support/locators';
import { setControls } from './support/phone';
import { test } from './support/street';

const HOUSE_5_M_AWAY = { street: '52 Canal Street', ...getStreetPosition(-2) };

test('acceptance check 7: a record 5 m away warns when the address is known and again at submit, with a link', async ({
  server,
  organization,
  openPhoneOnStreet,
}) => {
  const teammate = await server.createMember(organization.id, 'assessor', {
    displayName: 'Luis Peña',
  });
  await sendWrite(
    teammate,
    createWrite(organization, { ...HOUSE_5_M_AWAY, contactName: 'June Haskell' }),
  );
  const phone = await openPhoneOnStreet();
  await disconnectPhone(phone);
  await openNewAssessment(phone);
  await expect(phone.getByRole('radio', { name: '52 Canal St' })).toContainText(
    'Assessed by Luis Peña',
  );
  await chooseAddress(phone, '52 Canal St');
  await expect(phone.getByText('Luis Peña submitted this address')).toBeInViewport();

  await chooseStructure(phone);
  await tapSubmit(phone);
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toContainText(/Luis Peña submitted this address .* 5\sm from your pin\./);
  await expectNoSeriousViolations(phone);
  await getButton(sheet, 'Open existing record').click();
  await expect(getHeading(phone, '52 Canal Street')).toBeVisible();
  await expect(phone.getByText('You see a summary')).toBeVisible();
  await expect(phone.getByText('June Haskell')).toHaveCount(0);
});

test('a neighbor has its own wording and costs one tap', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  await submitAssessment(organization, { street: '54 Canal St', ...getStreetPosition(12) });
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St' });
  await tapSubmit(phone);
  await expect(phone.getByRole('dialog')).toContainText('You submitted a neighbor 9 m away');
  await expect(phone.getByText('Already assessed')).toHaveCount(0);
  await getButton(phone, 'Submit as a separate property').click();
  await expectHome(phone);
  expect(await waitForRecords(2)).toMatchObject([
    { isCounted: true },
    { isCounted: true, duplicateReason: 'neighbor' },
  ]);
});

test('a separate unit at the same address needs a label that no record has', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const building = await submitAssessment(organization, HOUSE_5_M_AWAY);
  await submitAssessment(organization, { ...HOUSE_5_M_AWAY, unit: '#2' });
  const phone = await openPhoneOnStreet();
  const submitButton = getButton(phone, 'Submit as a separate unit');
  await startAssessment(phone, { street: '52 Canal St' });
  await confirmAction(phone, 'Submit', 'This is a separate unit');
  await submitButton.click();
  await expect(phone.getByText('Enter a label for this unit.')).toBeVisible();
  await getButton(phone, 'Apt 2').click();
  await submitButton.click();

  await expect(getAssessmentCard(phone.getByRole('dialog'), '52 Canal Street, #2')).toBeVisible();
  await getButton(phone, 'This is a separate unit').click();
  await getTextField(phone, 'Unit label').fill('Unit 2');
  await submitButton.click();
  await expect(phone.getByText('The existing record has this label.')).toBeVisible();
  await getTextField(phone, 'Unit label').fill('Garage');
  await submitButton.click();
  expect((await waitForRecords(3))[2]).toMatchObject({
    unit: 'Garage',
    isCounted: true,
    confirmedSeparateIds: expect.arrayContaining([building.id]),
  });
});

test('a second visit replaces the first in the totals', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  await submitAssessment(organization, HOUSE_5_M_AWAY);
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St' });
  await confirmAction(phone, 'Submit', 'Submit as a second visit');
  expect(await waitForRecords(2)).toMatchObject([
    { isCounted: false },
    { isCounted: true, duplicateLevel: 'likely', confirmedSeparateIds: [] },
  ]);
});

test('two offline phones at one house give a total of 1, and a reviewer’s "Separate" makes it 2', async ({
  server,
  organization,
  openPhone,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const { assessor, reviewer, incident } = organization;
  const fetchSummary = () => reviewer.client.getIncidentSummary({ params: { id: incident.id } });
  const visits = [
    { member: assessor, street: '52 Canal St', designation: 'Minor' },
    { member: await server.createMember(organization.id, 'assessor'), street: '52 canal street' },
  ];
  const phones = [];
  for (const { member, ...house } of visits) {
    const phone = await openPhoneOnStreet({ member });
    await disconnectPhone(phone);
    await startAssessment(phone, house);
    await submitAssessmentForm(phone);
    phones.push(phone);
  }
  await Promise.all(phones.map(phone => setControls(phone, { network: 'wifi' })));
  await waitForRecords(2);
  expect(await fetchSummary()).toMatchObject({ countedTotal: 1, likelyDuplicateCount: 1 });

  const phone = await openPhone(reviewer);
  await getAssessmentCard(phone, '52 Canal St').click();
  await confirmAction(phone, 'Approve', 'Compare the records');
  await expect(phone.getByRole('group', { name: 'Damage designation' })).toContainText('Differs');
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Separate').click();
  await expect.poll(fetchSummary).toMatchObject({ countedTotal: 2, likelyDuplicateCount: 0 });

  await phone.getByRole('button', { name: 'Separate properties' }).click();
  await getButton(phone, 'Undo decision').click();
  await getButton(phone, 'Same property').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'This record' }).click();
  await getButton(phone, 'Approve').click();
  await expect(getVisibleText(phone, 'Approved 52 Canal St')).toBeVisible();
  expect(await fetchSummary()).toMatchObject({
    countedTotal: 1,
    likelyDuplicateCount: 0,
    countByDesignation: { minor: 1 },
  });
});
