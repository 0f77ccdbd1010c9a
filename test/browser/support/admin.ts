import { expect, type Page } from '@playwright/test';
import { getTextField } from './form';
import { getHeading } from './home';
import { getButton } from './locators';
import { openTab } from './phone';

export async function openAdminList(phone: Page, title: string): Promise<void> {
  await openTab(phone, 'Admin');
  await phone.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await expect(getHeading(phone, title)).toBeVisible();
}

/** Starts from the Municipalities list. */
export async function addMunicipality(phone: Page, name: string): Promise<void> {
  await getButton(phone, 'Add').click();
  const values = {
    Name: name,
    County: 'Washington County',
    Latitude: '44.2601',
    Longitude: '72.5754° W',
  };
  for (const [label, value] of Object.entries(values)) await getTextField(phone, label).fill(value);
  await getButton(phone, 'Add municipality').click();
}

/** Starts from the Incidents list, or from Home while no incident is open. */
export async function addIncident(phone: Page, name: string): Promise<void> {
  await getButton(phone, 'New incident').click();
  await getTextField(phone, 'Name').fill(name);
  await phone.getByRole('combobox', { name: 'Hazard' }).selectOption({ label: 'Wind' });
  await getTextField(phone, 'Start date').fill('8/3/2024');
  await getButton(phone, 'Open incident').click();
}

/** Starts from the Users list. */
export async function inviteUser(phone: Page, email: string, roleLabel: string): Promise<void> {
  await getButton(phone, 'Invite by e-mail').click();
  await getTextField(phone, 'E-mail addresses').fill(email);
  await phone.getByRole('radio', { name: roleLabel }).click();
  await getButton(phone, 'Send invitations').click();
}
