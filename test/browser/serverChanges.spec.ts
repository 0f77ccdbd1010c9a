import {
  createRevision,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../support/api/assessmentWrites';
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

test('a draft whose incident a restore removed is found in Sync status and moved to another', async ({
  server: { pool },
  organization: { admin, assessor, incident },
  openPhone,
}) => {
  const phone = await openPhone(assessor);
  await startAssessment(phone, { street: '9 Mill St' });
  await getButton(phone, 'Save draft').click();

  // A change counter behind the phone's cursor restarts its pull, as a new epoch does.
  await pool.query('DELETE FROM incidents WHERE id = $1', [incident.id]);
  await pool.query('UPDATE change_counters SET last_sequence = 0 WHERE org_id = $1', [
    incident.orgId,
  ]);
  const replacement = await admin.client.createIncident({
    body: { ...incident, name: 'Summer Flood' },
  });
  await expect(getButton(phone, `Active incident: ${replacement.name}`)).toBeVisible();

  await getSyncBadge(phone).click();
  await getVisibleText(phone, 'its incident is no longer open').click();
  await getButton(phone, 'Edit draft').click();
  await phone.getByRole('combobox', { name: 'Incident' }).selectOption(replacement.name);
  await submitAssessmentForm(phone);

  await expect
    .poll(() => admin.client.listAssessments())
    .toMatchObject({ assessments: [{ street: '9 Mill St', incidentId: replacement.id }] });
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
