import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getTestDataPath, hasTestData } from '../support/data/testData';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/form';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';
import { tapDesignation, getAddressRow, getStreetCard, markNoDamage } from './support/streetsTab';

test.skip(!hasTestData, 'TEST_DATA_DIRECTORY is not set');

async function assessHouse(phone: Page, houseNumber: number, designation: string): Promise<void> {
  await getButton(phone, `Assess ${houseNumber} Brook St`).click();
  await tapDesignation(phone, designation);
  await phone.getByRole('button', { name: /^Submit/ }).click();
  await expect(getAddressRow(phone, `${houseNumber} Brook St`)).toContainText(designation);
}

test('two offline phones sweep overlapping parts of Brook St in Barre City, VT', async ({
  server,
  organization,
  openPhone,
}) => {
  test.slow();
  const { admin, assessor, incident, municipality } = organization;
  const file = await readFile(
    getTestDataPath('address-points/vt_washington_county_e911.csv'),
    'utf8',
  );
  await admin.client.importAddresses({ query: {}, body: new Blob([file]) });
  const numberedRows = file
    .split('\n')
    .map(line => line.split(','))
    .map(cells => ({ street: cells[4], houseNumber: Number(cells[7]), town: cells[16] }))
    .filter(row => row.houseNumber > 0);
  const cityRows = numberedRows.filter(row => row.town === 'Barre City');
  const houseNumbers = cityRows.flatMap(row => (row.street === 'BROOK ST' ? row.houseNumber : []));

  const phones: Page[] = [];
  for (const member of [assessor, await server.createMember(organization.id, 'assessor')]) {
    const phone = await openPhone(member, { locationPermission: 'denied' });
    await expect(getVisibleText(phone, 'Addresses ready offline')).toBeVisible({ timeout: 60_000 });
    await setControls(phone, { network: 'offline' });
    await openTab(phone, 'Streets');
    await getButton(phone, 'Search').click();
    await phone.getByRole('searchbox').fill('brook street');
    await expect(getStreetCard(phone, 'Brook St Barre Town')).toBeVisible();
    await getStreetCard(phone, 'Brook St Barre city').click();
    phones.push(phone);
  }
  const [firstPhone, secondPhone] = phones as [Page, Page];

  await firstPhone.getByRole('radio', { name: 'Even' }).click();
  await assessHouse(firstPhone, 16, 'Major');
  await assessHouse(firstPhone, 28, 'Minor');
  await getButton(firstPhone, 'Mark the rest…').click();
  const evenNumbers = houseNumbers.filter(number => number % 2 === 0);
  await getButton(firstPhone, `Mark ${evenNumbers.length - 2} as no damage`).click();

  for (const number of [5, 10, 28]) await markNoDamage(secondPhone, `${number} Brook St`);
  await assessHouse(secondPhone, 16, 'Major');
  await assessHouse(secondPhone, 24, 'Destroyed');
  await getButton(secondPhone, 'Highest number first').click();
  await getButton(secondPhone, 'Assess 105 Brook St').click();
  await getButton(secondPhone, 'Can’t reach it').click();
  await getButton(secondPhone, 'Mark inaccessible').click();

  const damagedNumbers = [16, 24, 28];
  const undamagedNumbers = [5, ...evenNumbers].filter(number => !damagedNumbers.includes(number));
  const visitedCount = damagedNumbers.length + undamagedNumbers.length + 1;
  const getExpectedCounts = (addressCount: number) => ({
    addressCount,
    damagedCount: damagedNumbers.length,
    noDamageCount: undamagedNumbers.length,
    inaccessibleCount: 1,
    unvisitedCount: addressCount - visitedCount,
  });
  for (const phone of phones) await setControls(phone, { network: 'wifi' });
  for (const phone of phones) {
    const progress = `${houseNumbers.length - visitedCount} of ${houseNumbers.length} left`;
    await expect(getVisibleText(phone, `Barre city · ${progress}`)).toBeVisible();
  }
  await expect(getAddressRow(firstPhone, '24 Brook St')).toContainText('Destroyed');

  const params = { id: incident.id };
  const coverage = await admin.client.getCoverage({ params });
  expect(coverage).toMatchObject(getExpectedCounts(numberedRows.length));
  expect(coverage.municipalities.find(({ id }) => id === municipality.id)).toMatchObject(
    getExpectedCounts(cityRows.length),
  );
  expect(await admin.client.getIncidentSummary({ params })).toMatchObject({
    countedTotal: 3,
    countByDesignation: { affected: 0, minor: 1, major: 1, destroyed: 1 },
  });
});
