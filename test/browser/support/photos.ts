import type { Page } from '@playwright/test';
import { getButton } from './locators';

/** Taps "Choose photos" and gives the picker the files, which are keyed by name. */
export async function chooseFiles(phone: Page, files: Record<string, Buffer>): Promise<void> {
  const fileChooser = phone.waitForEvent('filechooser');
  await getButton(phone, 'Choose photos').click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
}
