import type { AssessmentFields } from '@aftermark/domain';
import { expect, onTestFinished } from 'vitest';
import { deleteDraft } from '../../../mobile/src/usecases/deleteDraft';
import { withdrawAssessment } from '../../../mobile/src/usecases/withdrawAssessment';
import { createFakeApi, type FakeApi } from '../../fake-api/createFakeApi';
import { fetchAssessment, sendReview } from '../api/assessmentWrites';
import { startRestorableServer } from '../server/restorableServer';
import { reviewRecord, submitAndSync } from './phoneScenarios';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

type TestOrganization = FakeApi['organization'];

async function startTestPhone(options: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  onTestFinished(phone.close);
  return phone;
}

/** The real server, backed up with `pg_dump`, and a synced phone of its assessor. */
export async function startWithServer() {
  const deployment = await startRestorableServer();
  const { server, organization, createBackup } = deployment;
  const startPhone = (member = organization.assessor) =>
    startTestPhone({ serverUrl: server.url, member });
  return { deployment, organization, createBackup, startPhone, phone: await startPhone() };
}

export async function startWithFakeApi() {
  const api = createFakeApi({ changesPerPull: 2 });
  const { organization, url: serverUrl, httpAdapter } = api;
  const startPhone = (member = organization.assessor) =>
    startTestPhone({ serverUrl, httpAdapter, member });
  return { api, organization, startPhone, phone: await startPhone() };
}

export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of phones) expect(await phone.runSync()).toBeNull();
}

export async function withdrawAndDelete(phone: TestPhone, id: string) {
  await withdrawAssessment(phone.context, id);
  await deleteDraft(phone.context, id);
  await syncPhones(phone);
}

export async function submitAndApprove(
  phone: TestPhone,
  organization: TestOrganization,
  overrides?: Partial<AssessmentFields>,
) {
  const record = await submitAndSync(phone, organization, overrides);
  await reviewRecord(organization, record.id, 'approve');
  await syncPhones(phone);
  return record;
}

export async function reopenRecord(phone: TestPhone, { admin }: TestOrganization, id: string) {
  await sendReview(admin, await fetchAssessment(admin, { id }), 'reopen');
  await syncPhones(phone);
}
