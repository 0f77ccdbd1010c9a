import { importAddressFile } from '../../server/src/addresses/import/importAddresses';
import { importBaseMapFiles } from '../../server/src/baseMap/importBaseMap';
import { createStreetRows, getStreetPosition, importRows } from '../support/api/addressFiles';
import { listVermontMapSources } from '../support/api/baseMapFiles';
import { getTestDataPath, hasTestData } from '../support/data/testData';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextField, getVisibleText, openNewAssessment } from './support/form';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';

const ONWARD_ST_31 = { lat: 44.20084, lng: -72.49227 };

function getMapLabels(phone, text: string) {
  return phone
    .locator('svg text:not([fill="none"])')
    .getByText(text, { exact: true })
    .filter({ visible: true });
}

async function tapCenter(locator): Promise<void> {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().mouse.click(x + width / 2, y + height / 2);
}

test('offline in Barre, VT, the map opens at the phone and shows Onward St with number 31', async ({
  server,
  organization,
  openPhone,
}) => {
  test.skip(!hasTestData, 'TEST_DATA_DIRECTORY is not set');
  test.slow();
  const addressPath = getTestDataPath('address-points/vt_washington_county_e911.csv');
  await importAddressFile(server.pool, organization.id, addressPath);
  await importBaseMapFiles(server.pool, organization.id, listVermontMapSources());
  const phone = await openPhone(organization.assessor, ONWARD_ST_31);
  await openTab(phone, 'Map');
  // The address points call this road "Winter Mdw".
  await getButton(phone, 'Zoom out').dblclick();
  await expect(getMapLabels(phone, 'Winter Meadow')).toBeVisible({ timeout: 90_000 });

  await setControls(phone, { network: 'offline' });
  await phone.reload();
  await openTab(phone, 'Map');
  await expect(getVisibleText(phone, '44.2008, -72.4923')).toBeVisible();
  await expect(getMapLabels(phone, 'Onward St')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('img', { name: 'Scale: 200 ft' })).toBeVisible();
  const ownBox = await phone.getByRole('img', { name: 'Your position' }).boundingBox();
  const numberBoxes = await Promise.all(
    (await getMapLabels(phone, '31').all()).map(label => label.boundingBox()),
  );
  expect(
    Math.min(...numberBoxes.map(({ x, y }) => Math.hypot(x - ownBox.x, y - ownBox.y))),
  ).toBeLessThan(50);
  await expectNoSeriousViolations(phone);
});

test('without a road file the mini-map names the street, and a tap on a number picks that address', async ({
  organization,
  openPhone,
}) => {
  const rows = createStreetRows(12);
  await importRows(organization, rows);
  const phone = await openPhone(organization.assessor, getStreetPosition(100));
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  const streetField = getTextField(phone, 'Street address');
  await expect(streetField).toHaveValue('6 Canal St');
  await expect(getMapLabels(phone, 'Canal St')).toBeVisible();

  await tapCenter(getMapLabels(phone, '4'));
  await expect(streetField).toHaveValue('4 Canal St');
  await tapCenter(getMapLabels(phone, '7'));
  await expect(streetField).toHaveValue('7 Canal St');
});
