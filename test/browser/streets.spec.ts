import { expect, type Locator, type Page } from '@playwright/test';
import { getStreetPosition, importRows, type AddressRow } from '../support/api/addressFiles';
import { submitAssessment } from '../support/api/assessmentWrites';
import {
  createArea,
  getPointIdsByAddress,
  pullOutcomes,
  requestVisit,
} from '../support/api/coverage';
import { expectNoSeriousViolations } from './support/accessibility';
import { getSection, getTextField, getVisibleText, tapSubmit } from './support/form';
import { doubleTap } from './support/gestures';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';
import { test as streetTest } from './support/street';
import { tapDesignation, getAddressRow, getStreetCard, markNoDamage } from './support/streetsTab';

const HOUSE = 'Single Family Dwelling';
const ADDRESS_ROWS: AddressRow[] = [
  { street: '44 Canal St', eastM: -80, siteType: HOUSE },
  { street: '45 Canal St', eastM: -60, siteType: HOUSE },
  { street: '46 Canal St', eastM: -40, siteType: HOUSE },
  { street: '48 Canal St', eastM: -20, siteType: 'Commercial' },
  { street: '52 Canal St', eastM: 0, siteType: 'Mobile Home' },
  { street: '54 Canal St', eastM: 20, siteType: HOUSE },
  { street: '56 Canal St', eastM: 40, siteType: 'Apartment', unit: 'Apt 1' },
  { street: '56 Canal St', eastM: 40, siteType: 'Apartment', unit: 'Apt 2' },
  { street: '58 Canal St', eastM: 60, siteType: 'Apartment' },
  { street: '60 Canal St', eastM: 80 },
  { street: '1 Second St', eastM: 200, siteType: HOUSE },
].map(row => ({ ...row, town: 'Barre city' }));

const test = streetTest.extend<{ openCanalStreet(): Promise<Page> }>({
  openCanalStreet: ({ openPhoneOnStreet }, use) =>
    use(async () => {
      const phone = await openPhoneOnStreet();
      await setControls(phone, { network: 'offline' });
      await openTab(phone, 'Streets');
      await getStreetCard(phone, 'Canal St').click();
      await expect(getAddressRow(phone, '52 Canal St')).toContainText('Nearest, 10 ft');
      return phone;
    }),
});
test.use({ addressRows: [ADDRESS_ROWS, { scope: 'test' }] });

/** The number of taps that the page receives during `runSteps`. */
async function countTaps(phone: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await phone.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate(state => state.tapCount);
}

function getChip(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole('radio', { name, exact: true });
}

test('offline, a house takes 1 tap without damage, 3 with damage and 5 with a photo', async ({
  organization: { admin, incident },
  openCanalStreet,
  waitForRecords,
}) => {
  const phone = await openCanalStreet();
  await expectNoSeriousViolations(phone);
  const tapCounts = [
    await countTaps(phone, () => markNoDamage(phone, '44 Canal St')),
    await countTaps(phone, async () => {
      await getButton(phone, 'Assess 46 Canal St').click();
      await tapDesignation(phone, 'Minor');
      await expectNoSeriousViolations(phone);
      await tapSubmit(phone);
      await expect(getAddressRow(phone, '46 Canal St')).toContainText(/You, .*Minor/);
    }),
    await countTaps(phone, async () => {
      await getButton(phone, 'Assess 52 Canal St').click();
      await getButton(phone, 'Take photo').click();
      await getButton(phone, 'Shutter').click();
      await tapDesignation(phone, 'Major');
      await expect(getButton(phone, 'View 1 photo')).toBeVisible();
      await tapSubmit(phone);
      await expect(getAddressRow(phone, '52 Canal St')).toContainText('Major');
    }),
  ];
  expect(tapCounts).toEqual([1, 3, 5]);

  await phone.reload();
  await expect(getVisibleText(phone, '3 waiting to sync')).toBeVisible();
  await setControls(phone, { network: 'wifi' });
  expect(await waitForRecords(2)).toMatchObject([
    { street: '46 Canal St', status: 'submitted', dwellingType: 'single_family', photos: [] },
    { street: '52 Canal St', designation: 'major', dwellingType: 'manufactured', photos: [{}] },
  ]);
  await expect.poll(async () => (await pullOutcomes(admin, incident)).outcomes).toHaveLength(1);
});

test('a double tap, Undo and a change of mind leave nothing behind', async ({
  openCanalStreet,
}) => {
  const phone = await openCanalStreet();
  const row = getAddressRow(phone, '44 Canal St');
  await doubleTap(getButton(phone, 'No damage at 44 Canal St'), row.getByText(/^You, /));
  await expect(phone.getByRole('dialog')).toBeHidden();
  await getButton(phone, 'Undo').click();
  await doubleTap(getButton(phone, 'Assess 44 Canal St'), getButton(phone, 'Open the full form'));
  await getButton(phone, 'Close').click();
  await expect(row).toContainText('Not visited');

  await getButton(phone, 'Assess 44 Canal St').click();
  await tapDesignation(phone, 'Major');
  await getButton(phone, 'Can’t reach it').click();
  await getChip(phone, 'Locked gate').click();
  await getButton(phone, 'Mark inaccessible').click();
  await expect(row).toContainText(/Locked gate.*Inaccessible/);
  await row.getByRole('button').click();
  await getButton(phone.getByRole('dialog'), 'Undo').click();
  await expect(row).toContainText('Not visited');

  await setControls(phone, { isStorageFull: true });
  await getButton(phone, 'No damage at 44 Canal St').click();
  await expect(getVisibleText(phone, /out of storage/)).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getStreetCard(phone, 'Canal St')).toContainText('10 left');
  await openTab(phone, 'Home');
  await expect(getVisibleText(phone, /No assessments yet/)).toBeVisible();
});

test('the quick sheet validates, keeps a draft, and hands it to the full form', async ({
  openCanalStreet,
}) => {
  const phone = await openCanalStreet();
  const row = getAddressRow(phone, '60 Canal St');
  await getButton(phone, 'Assess 60 Canal St').click();
  await tapDesignation(phone, 'Destroyed');
  await tapSubmit(phone);
  await expect(phone.getByRole('alert')).toContainText('structure type');
  await getButton(phone, 'Close').click();
  await expect(row).toContainText('Draft');

  await row.getByRole('button').click();
  await expect(phone.getByRole('radio', { name: /^Destroyed/ })).toBeChecked();
  await getButton(phone, 'Other').click();
  await getChip(phone, 'Farm').click();
  await getButton(phone, 'Open the full form').click();
  await expect(getSection(phone, 'Structure')).toContainText('Agricultural');
  await tapSubmit(phone);
  await expect(row).toContainText('Destroyed');

  await row.getByRole('button').click();
  await getButton(phone, 'Add a visit or other units').click();
  await tapDesignation(phone, 'Destroyed');
  await tapSubmit(phone);
  await getButton(phone, 'Same property').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(row).not.toContainText(/Draft|2 records/);
});

test('selected rows and typed units each get their own record', async ({
  organization,
  openCanalStreet,
  waitForRecords,
}) => {
  await submitAssessment(
    { ...organization, assessor: organization.admin },
    { street: '58 Canal St', unit: 'Apt 3', ...getStreetPosition(60), designation: 'affected' },
  );
  const phone = await openCanalStreet();
  await getButton(phone, 'Select').click();
  for (const name of ['48 Canal St', '56 Canal St'])
    await phone.getByRole('checkbox', { name, exact: true }).click();
  await getButton(phone, 'Assess 3').click();
  await tapDesignation(phone, 'Minor');
  await getButton(phone, 'Submit 3 records').click();
  await expect(getAddressRow(phone, '56 Canal St')).toContainText('2 of 2 units visited');

  await getAddressRow(phone, '58 Canal St').getByRole('button').click();
  await getButton(phone, 'Add a visit or other units').click();
  await getTextField(phone, 'Units').fill('24-1');
  await expect(phone.getByRole('alert')).toContainText('Put the lower unit first');
  await getTextField(phone, 'Units').fill('1-24');
  await tapDesignation(phone, 'Major');
  await getButton(phone, 'Submit 24 records').click();
  await expect(phone.getByRole('dialog')).toContainText('58 Canal St, Unit 3');
  await getButton(phone, 'Submit 23 separate properties').click();
  await expect(getAddressRow(phone, '58 Canal St')).toContainText(/24 records.*Major/);

  await setControls(phone, { network: 'wifi' });
  await waitForRecords(27);
  const params = { id: organization.incident.id };
  expect(await organization.admin.client.getIncidentSummary({ params })).toMatchObject({
    countByDesignation: { affected: 1, minor: 3, major: 23 },
    countByStructureType: { residential: 26, business: 1 },
    undecidedPropertyCount: 0,
  });
});

test('an admin hands an area over, and its visit request leads the new assignee’s list', async ({
  organization,
  openPhoneOnStreet,
}) => {
  const { admin, assessor } = organization;
  const pointIds = await getPointIdsByAddress(admin);
  const areaIds = ['52 Canal St', '54 Canal St', '1 Second St'].map(street =>
    pointIds.get(street)!,
  );
  await createArea(organization, 'North End', areaIds, [admin.user.id]);
  await requestVisit(organization, areaIds[2]!, 'Knock at the back door');
  const adminPhone = await openPhoneOnStreet({ member: admin });
  const phone = await openPhoneOnStreet();
  await openTab(phone, 'Streets');

  await openTab(adminPhone, 'Admin');
  await adminPhone.getByRole('button', { name: /^Areas/ }).click();
  await adminPhone.getByRole('button', { name: /^North End/ }).click();
  await adminPhone.getByRole('checkbox', { name: assessor.user.displayName }).click();
  await getButton(adminPhone, 'Save assignment').click();

  await expect(phone.getByRole('group', { name: 'Your area' })).toContainText('0 of 3 visited');
  await expect(getStreetCard(phone, 'Second St')).toContainText('1 resident called');
  const getCardTop = async (name: string) => (await getStreetCard(phone, name).boundingBox())!.y;
  expect(await getCardTop('Second St')).toBeLessThan(await getCardTop('Canal St'));
  await getChip(phone, 'Needs a visit (1)').click();
  await expect(getAddressRow(phone, '1 Second St')).toContainText('Knock at the back door');
  await getButton(phone, 'No damage').click();
  await expect(getVisibleText(phone, 'Nobody is waiting for a visit')).toBeVisible();

  await getChip(phone, 'My area').click();
  await getStreetCard(phone, 'Canal St').click();
  await getButton(phone, 'Mark the rest…').click();
  await getButton(phone, 'Mark 2 as no damage').click();
  await getButton(phone, 'Show 8 more outside your area').click();
  await expect(getVisibleText(phone, 'Barre city · 8 of 10 left')).toBeVisible();
});

test('a removed address is reported, and a closed incident takes no more outcomes', async ({
  organization,
  openCanalStreet,
}) => {
  const phone = await openCanalStreet();
  await markNoDamage(phone, '44 Canal St');
  await importRows(organization, ADDRESS_ROWS.slice(1), { mode: 'replace' });
  const params = { id: organization.incident.id };
  await organization.admin.client.updateIncident({ params, body: { open: false } });
  await setControls(phone, { network: 'wifi' });
  await expect(getVisibleText(phone, /This incident is closed/)).toBeVisible();
  await expect(getAddressRow(phone, '44 Canal St')).toBeHidden();
  await expect(getButton(phone, 'No damage at 46 Canal St')).toBeHidden();
  await organization.admin.client.updateIncident({ params, body: { open: true } });

  await getButton(phone, 'Back').click();
  await openTab(phone, 'Home');
  await getVisibleText(phone, '1 needs your attention').click();
  await expect(getVisibleText(phone, '44 Canal St: no damage')).toBeVisible();
  await getButton(phone, 'Dismiss').click();
  await expect(getVisibleText(phone, 'Nothing is waiting')).toBeVisible();
});

test('the map shows each address’s status, and offers No damage and Assess', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await setControls(phone, { network: 'offline' });
  await openTab(phone, 'Map');
  await getButton(phone, '46 Canal St, Not visited').click();
  await expect(getAddressRow(phone, '46 Canal St')).toContainText(
    'House · Not visited · 141 ft away',
  );
  await getButton(phone, 'No damage').click();
  await expect(getButton(phone, '46 Canal St, No damage')).toBeVisible();

  await getButton(phone, '44 Canal St, Not visited').click();
  await getButton(phone, 'Assess').click();
  await tapDesignation(phone, 'Major');
  await tapSubmit(phone);
  await expect(getButton(phone, '44 Canal St, Major')).toBeVisible();
});

test('without a county list, Streets says what to import', async ({ organization, openPhone }) => {
  const phone = await openPhone(organization.assessor);
  await openTab(phone, 'Streets');
  await expect(getVisibleText(phone, /Ask your administrator to import/)).toBeVisible();
});
