import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './locators';
import { openTab, setControls } from './phone';

export function getSyncBadge(phone: Page): Locator {
  return phone.getByRole('button', { name: /Last synced|Not synced yet|Sending now/ });
}

export function getHeading(phone: Page, name: string): Locator {
  return phone.getByRole('heading', { name, exact: true });
}

/** Waits until the app has noticed, so that no later change on the server reaches it. */
export async function disconnectPhone(phone: Page): Promise<void> {
  await setControls(phone, { network: 'offline' });
  await expect(phone.getByText(/^Offline\./).last()).toBeVisible();
}

/** Runs "Sync now" in Settings, and returns to Home. */
export async function syncFromSettings(phone: Page): Promise<void> {
  await openTab(phone, 'Settings');
  await getButton(phone, 'Sync now').click();
  await expect(getButton(phone, 'Sync now')).toBeEnabled();
  await openTab(phone, 'Home');
}

/** Presses a button, and then the confirming button of the dialog that it opens. */
export async function confirmAction(
  phone: Page,
  label: string,
  confirmLabel = label,
): Promise<void> {
  await getButton(phone, label).click();
  await getButton(phone.getByRole('dialog'), confirmLabel).click();
}
