import { expect } from 'vitest';
import { test } from '../../../test/support/phone/phoneFixtures';
import { holdNextRequest, LICENSE_ROUTE } from '../../../test/support/phone/phoneScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import { assessmentApi } from './assessmentEndpoints';
import { syncApi } from './syncEndpoints';

const POLL_OPTIONS = { timeout: 30_000 };

test('a list shows a submission while a network call is pending', async ({
  phone,
  organization,
}) => {
  const { store } = phone.runtime;
  const { listOwnAssessments } = assessmentApi.endpoints;
  const filter = { incidentId: organization.incident.id };
  await store.dispatch(listOwnAssessments.initiate(filter));
  const heldRequest = holdNextRequest(phone, LICENSE_ROUTE);
  void store.dispatch(syncApi.endpoints.syncNow.initiate());
  await heldRequest;

  const id = await phone.submitAssessment(createFields(organization));

  await expect
    .poll(() => listOwnAssessments.select(filter)(store.getState()).data?.pages, POLL_OPTIONS)
    .toMatchObject([{ items: [{ id, syncState: 'pending', municipalityName: 'Barre city' }] }]);
});

test('a query that was running during a commit is fetched again', async ({
  phone,
  organization,
}) => {
  const { store } = phone.runtime;
  const { getUnsentCounts } = syncApi.endpoints;
  phone.network.setConnection({ isConnected: false });
  phone.storageInterceptor = () => {
    phone.storageInterceptor = null;
    void phone.submitAssessment(createFields(organization));
  };

  const firstResult = await store.dispatch(getUnsentCounts.initiate()).unwrap();

  expect(firstResult.pendingCount).toBe(0);
  await expect
    .poll(() => getUnsentCounts.select()(store.getState()).data?.pendingCount, POLL_OPTIONS)
    .toBe(1);
});

test('autosaves refresh a list once, after typing pauses', async ({ phone, organization }) => {
  const { store } = phone.runtime;
  const { getOwnAssessmentCounts } = assessmentApi.endpoints;
  const fields = createFields(organization);
  await store.dispatch(getOwnAssessmentCounts.initiate(fields.incidentId));
  let queryCount = 0;
  phone.storageInterceptor = operation => {
    if (operation.startsWith("SELECT iif(status = 'returned'")) queryCount++;
  };

  const id = await phone.saveDraft(fields);
  for (const street of ['1', '12', '12 M']) {
    phone.clock.advanceTime(100);
    await phone.saveDraft({ ...fields, street }, id);
  }
  phone.clock.advanceTime(1_000);

  const selectCounts = getOwnAssessmentCounts.select(fields.incidentId);
  await expect.poll(() => selectCounts(store.getState()).data?.totalCount, POLL_OPTIONS).toBe(1);
  expect(queryCount).toBe(1);
});
