import { replacePlaces } from '../../server/src/places/placeQueries';
import { expectNoSeriousViolations } from './support/accessibility';
import { addIncident, addMunicipality, openAdminList } from './support/admin';
import { expect, test } from './support/fixtures';
import { getTextField, openNewAssessment } from './support/form';
import { dragPointer } from './support/gestures';
import { confirmAction, disconnectPhone, getHeading, syncFromSettings } from './support/home';
import { getButton } from './support/locators';
import { dropNextResponse } from './support/network';
import { openTab, setControls } from './support/phone';

test('acceptance check 10: an added municipality reaches the dropdown, and a deactivated one leaves it', async ({
  organization,
  openPhone,
}) => {
  const assessorPhone = await openPhone(organization.assessor);
  const adminPhone = await openPhone(organization.admin);

  async function expectMunicipalityOptions(names: string[]) {
    await syncFromSettings(assessorPhone);
    await openNewAssessment(assessorPhone);
    await expect(
      assessorPhone.getByRole('combobox', { name: 'Municipality' }).getByRole('option'),
    ).toHaveText(names);
    await getButton(assessorPhone, 'Back').click();
  }

  await openAdminList(adminPhone, 'Municipalities');
  await addMunicipality(adminPhone, 'Montpelier');
  await expect(adminPhone.getByRole('button', { name: 'Montpelier' })).toBeVisible();
  await expectNoSeriousViolations(adminPhone);
  await expectMunicipalityOptions(['Barre city', 'Montpelier']);

  await adminPhone.getByRole('button', { name: 'Barre city' }).click();
  await confirmAction(adminPhone, 'Deactivate');
  await expect(getButton(adminPhone, 'Reactivate')).toBeEnabled();
  await expectMunicipalityOptions(['Montpelier']);

  await getButton(adminPhone, 'Reactivate').click();
  await expect(getButton(adminPhone, 'Deactivate')).toBeVisible();
  await getTextField(adminPhone, 'Name').fill('Granite City');
  await getButton(adminPhone, 'Save changes').click();
  await expect(adminPhone.getByRole('button', { name: 'Granite City' })).toBeVisible();
  await expectMunicipalityOptions(['Granite City', 'Montpelier']);
});

test('the center of a new municipality comes from GPS and follows the pin', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.admin, { lat: 44.21, lng: -72.58 });
  await openAdminList(phone, 'Municipalities');
  await getButton(phone, 'Add').click();
  await getTextField(phone, 'Name').fill('Berlin');
  await getButton(phone, 'Use my location').click();
  await expect(getTextField(phone, 'Longitude')).toHaveValue('-72.58');
  await dragPointer(phone.getByRole('img', { name: 'Pin at' }), -60, 0);
  await expect(getTextField(phone, 'Longitude')).toHaveValue(/^-72\.580[4-6]/);
  await getButton(phone, 'Add municipality').click();
  await expect(phone.getByRole('button', { name: 'Berlin' })).toBeVisible();
});

test('a repeated name, an invalid coordinate and an outage each keep what was typed', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.admin);
  const submitButton = getButton(phone, 'Add municipality');
  await openAdminList(phone, 'Municipalities');
  await addMunicipality(phone, 'BARRE CITY');
  await expect(phone.getByRole('alert')).toHaveText(
    'Barre city is already in the list. Use another name.',
  );
  await expect(getTextField(phone, 'Name')).toHaveValue('BARRE CITY');
  await expectNoSeriousViolations(phone);

  await getTextField(phone, 'Name').fill('Berlin');
  await getTextField(phone, 'Latitude').fill('442');
  await submitButton.click();
  await expect(phone.getByRole('alert')).toHaveText('Enter a latitude from -90 to 90.');

  await getTextField(phone, 'Latitude').fill('44.2');
  await disconnectPhone(phone);
  await submitButton.click();
  await expect(phone.getByRole('alert')).toContainText('Can’t reach the server');
  await confirmAction(phone, 'Back', 'Keep editing');

  await setControls(phone, { network: 'wifi' });
  await submitButton.click();
  await expect(getHeading(phone, 'Municipalities')).toBeVisible();
  const { municipalities } = await organization.admin.client.listMunicipalities();
  expect(municipalities[1]).toMatchObject({ name: 'Berlin', lat: 44.2, lng: -72.5754 });
});

test('the import says when places are not loaded, and adds a county only once', async ({
  server,
  organization,
  openPhone,
}) => {
  await server.pool.query('DELETE FROM places');
  const phone = await openPhone(organization.admin);
  await openAdminList(phone, 'Municipalities');
  await getButton(phone, 'Import').click();
  await expect(getHeading(phone, 'The place list is not loaded')).toBeVisible();
  await getButton(phone, 'Add by hand').click();
  await getTextField(phone, 'Name').fill('Cal');
  await confirmAction(phone, 'Back', 'Discard');

  const county = {
    county: 'Washington County',
    countyId: '50023',
    state: 'VT',
    stateName: 'Vermont',
    population: null,
    lat: 44.3,
    lng: -72.6,
  };
  await replacePlaces(
    server.pool,
    ['Barre city', 'Cabot town', 'Calais town'].map((name, index) => ({
      ...county,
      name,
      externalPlaceId: `50023${index}`,
    })),
  );
  await getButton(phone, 'Import').click();
  await phone.getByRole('searchbox').fill('Washington County, VT');
  await getButton(phone, 'Find').click();
  await expect(phone.getByRole('checkbox', { name: 'Barre city' })).toBeDisabled();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Import 2 municipalities').click();
  await expect(phone.getByRole('button', { name: 'Calais town' })).toBeVisible();

  await getButton(phone, 'Import').click();
  await expect(phone.getByRole('checkbox', { name: 'Already listed' })).toHaveCount(3);
});

test('an admin opens, edits, closes and reopens an incident', async ({
  organization: { admin },
  openPhone,
}) => {
  const phone = await openPhone(admin);
  const card = phone.getByRole('button', { name: 'August Storm' });
  await openAdminList(phone, 'Incidents');
  await addIncident(phone, 'August Storm');
  await expect(card).toContainText('Wind · Began Aug 3, 2024');

  await card.click();
  await expectNoSeriousViolations(phone);
  await getTextField(phone, 'Population').fill('59,807');
  await getTextField(phone, 'Per-capita indicator').fill('$4.72');
  await confirmAction(phone, 'Close incident');
  await getButton(phone, 'Save changes').click();
  await expect(card).toContainText('Closed');

  await card.click();
  await getButton(phone, 'Reopen incident').click();
  await expect(getButton(phone, 'Close incident')).toBeVisible();
  const { incidents } = await admin.client.listIncidents();
  expect(incidents[0]).toMatchObject({
    name: 'August Storm',
    open: true,
    population: 59_807,
    perCapitaIndicator: 472,
  });
});

test('a retry after a lost response opens one incident, and a date in 2072 is questioned', async ({
  organization: { admin, incident },
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await openAdminList(phone, 'Incidents');
  await dropNextResponse(phone, '**/incidents');
  await addIncident(phone, 'August Storm');
  await expect(phone.getByRole('alert')).toContainText('May not be saved');

  await getTextField(phone, 'Start date').fill('8/4/2072');
  await getButton(phone, 'Open incident').click();
  await expect(phone.getByRole('dialog')).toContainText('Aug 4, 2072 is in the future.');
  await getButton(phone, 'Cancel').click();
  await getTextField(phone, 'Start date').fill('8/4/2024');
  await getButton(phone, 'Open incident').click();

  await expect(getHeading(phone, 'Incidents')).toBeVisible();
  const { incidents } = await admin.client.listIncidents();
  expect(incidents.filter(({ id }) => id !== incident.id)).toMatchObject([
    { startDate: '2024-08-04' },
  ]);
});

test("an edit keeps a colleague's change, and municipalities of one name show their county", async ({
  organization: { admin, municipality },
  openPhone,
}) => {
  const cabot = await admin.client.createMunicipality({
    body: { name: 'Cabot', county: 'Orange County', lat: 44.4, lng: -72.3 },
  });
  const phone = await openPhone(admin);
  await openAdminList(phone, 'Municipalities');
  await phone.getByRole('button', { name: 'Cabot' }).click();
  await getTextField(phone, 'Longitude').fill('72.31');
  await getButton(phone, 'Save changes').click();
  await expect(phone.getByRole('dialog')).toContainText('Did you mean the longitude -72.31?');
  await getButton(phone, 'Cancel').click();

  await admin.client.updateMunicipality({ params: cabot, body: { name: municipality.name } });
  await getTextField(phone, 'Longitude').fill('-72.31');
  await getButton(phone, 'Save changes').click();
  await expect(getHeading(phone, 'Municipalities')).toBeVisible();
  expect(await admin.client.getMunicipality({ params: cabot })).toMatchObject({
    name: 'Barre city',
    lng: -72.31,
  });

  await getButton(phone, 'Back').click();
  await openTab(phone, 'Home');
  await openNewAssessment(phone);
  await expect(phone.getByRole('combobox', { name: 'Municipality' })).toContainText(
    'Barre city (Orange County)',
  );
});
