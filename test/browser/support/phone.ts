import { expect, type Page } from '@playwright/test';
import type { PhoneControls, PhoneControlStore } from '../../../dev/phone/phoneControls';

declare const phoneControlStore: PhoneControlStore;

/** Changes the simulated network, GPS, permissions, clock, storage or text size. */
export async function setControls(phone: Page, changes: Partial<PhoneControls>): Promise<void> {
  await phone.evaluate(controls => phoneControlStore.updateControls(controls), changes);
}

/** Signs in through the hosted page. */
export async function signIn(phone: Page, email: string, password: string): Promise<void> {
  await phone.getByRole('button', { name: 'Sign in' }).click();
  const signInPage = phone.getByTitle('Sign-in page').contentFrame();
  await signInPage.getByLabel('E-mail').fill(email);
  await signInPage.getByLabel('Password', { exact: true }).fill(password);
  await signInPage.getByRole('button', { name: 'Sign in' }).click();
  await expect(signInPage.owner()).toBeHidden();
}

export async function openTab(phone: Page, name: string): Promise<void> {
  await phone.getByRole('tab', { name }).click();
}
