import type { Assessment } from '@aftermark/domain';
import type { Locator, Page } from '@playwright/test';
import { getStreetPosition } from '../support/api/addressFiles';
import { fetchAssessment, submitAssessment } from '../support/api/assessmentWrites';
import type { TestOrganization } from '../support/server/testServer';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getAssessmentCard } from './support/form';
import { getHeading } from './support/home';
import { getButton } from './support/locators';

const HOUSE = { street: '25 Second St', ...getStreetPosition(0) };

async function submitThreeVisits(organization: TestOrganization): Promise<Assessment[]> {
  const visits = [];
  for (const designation of ['minor', 'major', 'destroyed'] as const) {
    visits.push(await submitAssessment(organization, { ...HOUSE, designation }));
  }
  return visits;
}

async function fetchCounts({ reviewer, incident }: TestOrganization) {
  const summary = await reviewer.client.getIncidentSummary({ params: { id: incident.id } });
  return summary.countByDesignation;
}

async function openGroup(phone: Page): Promise<void> {
  await getAssessmentCard(phone, HOUSE.street).filter({ hasText: 'Minor' }).click();
  await getButton(phone, 'Compare and decide').click();
}

function getVisitCard(phone: Page, visitNumber: number): Locator {
  return phone.getByRole('group', { name: `Visit ${visitNumber}` });
}

test('one decision covers three visits, and can be undone', async ({ organization, openPhone }) => {
  await submitThreeVisits(organization);
  const phone = await openPhone(organization.reviewer);
  await openGroup(phone);
  await expect(phone.getByText('Counts as one property: Destroyed (visit 3).')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(getVisitCard(phone, 3), 'Separate').click();
  await getVisitCard(phone, 1).getByRole('radio', { name: 'Primary visit' }).click();
  await getButton(phone, 'Save as 2 properties').click();
  await getButton(phone, 'Compare or change').click();
  expect(await fetchCounts(organization)).toMatchObject({ minor: 1, major: 0, destroyed: 1 });

  await getButton(phone, 'Undo decision').click();
  await expect(phone.getByText('Counts as one property: Destroyed (visit 3).')).toBeVisible();
  expect(await fetchCounts(organization)).toMatchObject({ minor: 0, major: 0, destroyed: 1 });
});

test('a stale decision and a stale Undo overwrite nothing, and say who acted first', async ({
  server,
  organization,
  openPhone,
}) => {
  const { client } = await server.createMember(organization.id, 'reviewer', {
    displayName: 'Priya Raman',
  });
  const visitIds = (await submitThreeVisits(organization)).map(({ id }) => id);
  const phone = await openPhone(organization.reviewer);
  const primaryIds = visitIds.slice(0, 2);
  await phone.route(/\/decision(\/undo)?$/, async route => {
    const params = { id: primaryIds.shift()! };
    const { groupVersion } = await client.getProperty({ params });
    const properties = [{ primaryId: params.id, visitIds }];
    await client.decideProperty({ params, body: { groupVersion, properties } });
    await route.continue();
  });
  await openGroup(phone);

  for (const [label, designation] of [
    ['Save as one property', 'Minor'],
    ['Undo decision', 'Major'],
  ] as const) {
    await getButton(phone, label).click();
    await expect(phone.getByRole('alert')).toContainText(/Someone else acted first.*Priya Raman/);
    await getButton(phone, 'Show the latest').click();
    await expect(phone.getByText(`Counts as one property: ${designation}`)).toBeVisible();
  }
  expect(await fetchCounts(organization)).toMatchObject({ minor: 0, major: 1, destroyed: 0 });
});

test('a decision whose response is lost is shown as made', async ({ organization, openPhone }) => {
  await submitThreeVisits(organization);
  const phone = await openPhone(organization.reviewer);
  await phone.route('**/decision', async route => {
    await route.fetch();
    await route.abort();
  });
  await openGroup(phone);
  await phone.getByRole('radio', { name: 'All separate' }).click();
  await getButton(phone, 'Save as 3 properties').click();
  await getButton(phone, 'Show the latest').click();
  await expect(getButton(phone, 'Undo decision')).toBeVisible();
  expect(await fetchCounts(organization)).toMatchObject({ minor: 1, major: 1, destroyed: 1 });
});

test('a likely duplicate is not approved while the match request fails, even one that has just arrived', async ({
  organization,
  openPhone,
}) => {
  const visit = await submitAssessment(organization, HOUSE);
  const phone = await openPhone(organization.reviewer);
  await phone.route('**/properties/*', route => route.abort());
  await phone.route('**/review', async route => {
    await submitAssessment(organization, HOUSE);
    await route.continue();
  });
  await getAssessmentCard(phone, HOUSE.street).click();
  await expect(phone.getByText('The duplicate check could not be loaded.')).toBeVisible();
  // The server refuses the first attempt, and the phone the second.
  for (let attempt = 0; attempt < 2; attempt++) {
    await getButton(phone, 'Approve').click();
    await expect(getHeading(phone, 'Decide on the visits first')).toBeVisible();
    await getButton(phone, 'Close').click();
  }
  expect(await fetchAssessment(organization.reviewer, visit)).toMatchObject({
    status: 'submitted',
  });
});
