import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getTestDataPath } from '../../support/data/testData';
import { openSection } from './form';
import { getButton } from './locators';

/** Taps the button and gives the picker the files, which are keyed by name. */
export async function chooseFiles(
  phone: Page,
  files: Record<string, Buffer>,
  buttonName = 'Choose photos',
): Promise<void> {
  const fileChooser = phone.waitForEvent('filechooser');
  await getButton(phone, buttonName).click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
}

/** Adds two photos of the public data sets to the open form. */
export async function addFloodPhotos(phone: Page): Promise<void> {
  await openSection(phone, 'Photos');
  await chooseFiles(phone, {
    'house.jpg': await readFile(getTestDataPath('photos/damage/flood_house_fema_31130.jpg')),
    'interior.jpg': await readFile(getTestDataPath('photos/damage/flood_interior_fema_41326.jpg')),
  });
  await expect(phone.getByRole('button', { name: /^Photo \d/ })).toHaveCount(2);
}
