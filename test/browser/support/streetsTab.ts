import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './locators';

export function getStreetCard(phone: Page, name: string): Locator {
  return phone.getByRole('button', { name: new RegExp(`^${name} `) });
}

/** The row of a street's list, or the card of an address on the map or among the visit requests. */
export function getAddressRow(phone: Page, address: string): Locator {
  return phone.getByRole('group', { name: address, exact: true });
}

export async function markNoDamage(phone: Page, address: string): Promise<void> {
  await getButton(phone, `No damage at ${address}`).click();
  await expect(getAddressRow(phone, address)).toContainText(/You, .*No damage/);
}

export async function tapDesignation(phone: Page, label: string): Promise<void> {
  await phone.getByRole('radio', { name: new RegExp(`^${label}`) }).click();
}
