import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './locators';

export interface HouseInput {
  street: string;
  structureType?: string;
  designation?: string;
}

export function getTextField(phone: Page, label: string): Locator {
  return phone.getByRole('textbox', { name: label, exact: true });
}

/** Screens under the top one stay in the DOM, so a text query has to exclude them. */
export function getVisibleText(phone: Page, text: string | RegExp): Locator {
  return phone.getByText(text).filter({ visible: true });
}

/** The card of a record on Home, in the review queue or in a duplicate warning. */
export function getAssessmentCard(scope: Page | Locator, address: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${address}\\b(?!,)`) });
}

export function getSection(phone: Page, title: string): Locator {
  return phone.getByRole('group', { name: `${title} section` });
}

export function getSectionHeader(phone: Page, title: string): Locator {
  return getSection(phone, title).getByRole('button').first();
}

export async function openSection(phone: Page, title: string): Promise<void> {
  const header = getSectionHeader(phone, title);
  // A list or warning that loads between press and release moves the header from under the pointer.
  await expect(async () => {
    if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
    expect(await header.getAttribute('aria-expanded')).toBe('true');
  }).toPass();
}

export async function openNewAssessment(phone: Page): Promise<void> {
  await getButton(phone, 'New assessment').click();
  await expect(getSection(phone, 'Location')).toBeVisible();
}

export async function chooseDesignation(phone: Page, designation = 'Major'): Promise<void> {
  await openSection(phone, 'Structure');
  await phone.getByRole('radio', { name: new RegExp(`^${designation}`) }).click();
}

export async function chooseStructure(
  phone: Page,
  { structureType = 'Residential', designation }: Partial<HouseInput> = {},
): Promise<void> {
  await openSection(phone, 'Structure');
  await phone.getByRole('radio', { name: structureType }).click();
  await chooseDesignation(phone, designation);
}

/** Opens a new form from Home and fills its required fields. The pin is at the phone's position. */
export async function startAssessment(phone: Page, house: HouseInput): Promise<void> {
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  await expect(getVisibleText(phone, /Nearest addresses|Type the address/)).toBeVisible();
  const streetField = getTextField(phone, 'Street address');
  // The nearest address must not arrive between the selection and the insertion that `fill` makes.
  if (await getVisibleText(phone, 'Nearest addresses').isVisible())
    await expect(streetField).not.toHaveValue('');
  await streetField.fill(house.street);
  await chooseStructure(phone, house);
}

export async function takePhotos(phone: Page, count: number): Promise<void> {
  await getButton(phone, 'Open camera').click();
  for (let index = 0; index < count; index++) await getButton(phone, 'Shutter').click();
  await getButton(phone, 'Done').click();
  await expect(getSectionHeader(phone, 'Photos')).toContainText(`${count} photo`);
}

export async function tapSubmit(phone: Page): Promise<void> {
  await phone.getByRole('button', { name: /^(Submit|Resubmit)$/ }).click();
}

export async function expectHome(phone: Page): Promise<void> {
  await expect(getButton(phone, 'New assessment')).toBeVisible();
}

/** Submits a form that matches no other record, and waits for Home. */
export async function submitAssessmentForm(phone: Page): Promise<void> {
  await tapSubmit(phone);
  await expectHome(phone);
}

/** Taps an entry of "Nearest addresses". */
export async function chooseAddress(phone: Page, address: string): Promise<void> {
  const list = phone.getByRole('radiogroup', { name: 'Nearest addresses' });
  await list.getByRole('radio', { name: address }).click();
}

export async function chooseAnswer(phone: Page, label: string, answer: string): Promise<void> {
  const group = phone.getByRole('radiogroup', { name: label, exact: true });
  await group.getByRole('radio', { name: answer, exact: true }).click();
}

/** Opens the section `title` and enters each text in the field with that label. */
export async function fillSection(
  phone: Page,
  title: string,
  textByLabel: Record<string, string>,
): Promise<void> {
  await openSection(phone, title);
  for (const [label, text] of Object.entries(textByLabel)) {
    await getTextField(phone, label).fill(text);
  }
}
