import {
  createRevision,
  createWrite,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  fillSection,
  getAssessmentCard,
  getVisibleText,
  startAssessment,
  submitAssessmentForm,
} from './support/form';
import { getSyncBadge } from './support/home';
import { getButton } from './support/locators';

test('the work of an incident that a restore removed is moved to another in one step', async ({
  server: { pool },
  organization: { admin, assessor, incident, municipality },
  openPhone,
}) => {
  const streets = ['3 Ferry Ln', '7 Dam Rd', '52 Canal St'];
  await sendWrites(
    assessor,
    streets.map(street => createWrite({ incident, municipality }, { street })),
  );
  const phone = await openPhone(assessor);
  await startAssessment(phone, { street: '9 Mill St' });
  await getButton(phone, 'Save draft').click();
  await expect(getAssessmentCard(phone, '52 Canal St')).toBeAttached();

  // A change counter behind the phone's cursor restarts its pull, as a new epoch does.
  await pool.query('DELETE FROM assessments WHERE incident_id = $1', [incident.id]);
  await pool.query('DELETE FROM incidents WHERE id = $1', [incident.id]);
  await pool.query('UPDATE change_counters SET last_sequence = 0 WHERE org_id = $1', [
    incident.orgId,
  ]);
  const replacement = await admin.client.createIncident({
    body: { ...incident, name: 'Summer Flood' },
  });
  await expect(getSyncBadge(phone)).toContainText('4 need your attention');

  await getSyncBadge(phone).click();
  await getButton(phone, 'Move your work').click();
  const card = phone.getByRole('group', { name: incident.name });
  await expect(card).toContainText(/3 assessments.*1 draft/);
  await getButton(phone, 'Move all').click();
  await expect(card).toContainText('Choose where to move this work.');
  await expectNoSeriousViolations(phone);
  await card.getByRole('combobox').selectOption(replacement.name);
  await getButton(phone, 'Move all').click();
  await getButton(phone, 'Move').click();

  await expect(getVisibleText(phone, 'Nothing is waiting')).toBeVisible();
  expect(await admin.client.getIncidentSummary({ params: { id: replacement.id } })).toMatchObject({
    countedTotal: 3,
  });
  await getButton(phone, 'Back').click();
  await expect(getAssessmentCard(phone, '9 Mill St')).toBeAttached();
});

test("an open form does not overwrite another phone's revision that arrives before the first change", async ({
  organization,
  openPhone,
}) => {
  const { assessor, reviewer } = organization;
  const submitted = await submitAssessment(organization, { street: '3 Ferry Ln' });
  const returned = await sendReview(reviewer, submitted, 'return');
  const phone = await openPhone(assessor);
  await getAssessmentCard(phone, '3 Ferry Ln').click();
  await phone.getByRole('button', { name: /^Edit/ }).click();
  await expect(getButton(phone, 'Resubmit')).toBeVisible();

  const revision = createRevision(returned, { status: 'submitted', street: '5 Ferry Ln' });
  await sendReview(reviewer, await sendWrite(assessor, revision), 'return');
  await submitAssessment(organization, { street: '7 Dam Rd' });
  // Home, under the form, lists the later record once both changes have been pulled.
  await expect(phone.getByText('7 Dam Rd')).toBeAttached();
  await fillSection(phone, 'Damage', { 'Damage percent': '30' });
  await submitAssessmentForm(phone);

  await expect(getSyncBadge(phone)).toContainText('1 needs your attention');
});
