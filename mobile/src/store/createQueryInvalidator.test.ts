import { expect } from 'vitest';
import { test } from '../../../test/support/phoneFixtures';
import { holdNextRequest, LICENSE_ROUTE } from '../../../test/support/phoneScenarios';
import { createFields } from '../../../test/support/testPhone';
import { assessmentApi } from './assessmentEndpoints';
import { syncApi } from './syncEndpoints';

const POLL_OPTIONS = { timeout: 30_000 };

test('a list shows a submission while a network call is pending', async ({
  phone,
  organization,
}) => {
  const { store } = phone.runtime;
  const { ownAssessments } = assessmentApi.endpoints;
  const filter = { incidentId: organization.incident.id };
  await store.dispatch(ownAssessments.initiate(filter));
  const heldRequest = holdNextRequest(phone, LICENSE_ROUTE);
  void store.dispatch(syncApi.endpoints.syncNow.initiate());
  await heldRequest;

  const id = await phone.submitAssessment(createFields(organization));

  await expect
    .poll(() => ownAssessments.select(filter)(store.getState()).data?.pages, POLL_OPTIONS)
    .toMatchObject([{ items: [{ id, syncState: 'pending', municipalityName: 'Barre city' }] }]);
});

test('a query that was running during a commit is fetched again', async ({
  phone,
  organization,
}) => {
  const { store } = phone.runtime;
  const { unsentCounts } = syncApi.endpoints;
  phone.network.setConnection({ isConnected: false });
  phone.storageInterceptor = () => {
    phone.storageInterceptor = null;
    void phone.submitAssessment(createFields(organization));
  };

  const firstResult = await store.dispatch(unsentCounts.initiate()).unwrap();

  expect(firstResult.pendingCount).toBe(0);
  await expect
    .poll(() => unsentCounts.select()(store.getState()).data?.pendingCount, POLL_OPTIONS)
    .toBe(1);
});

test('autosaves refresh a list once, after typing pauses', async ({ phone, organization }) => {
  const { store } = phone.runtime;
  const { ownAssessmentCounts } = assessmentApi.endpoints;
  const fields = createFields(organization);
  await store.dispatch(ownAssessmentCounts.initiate(fields.incidentId));
  let queryCount = 0;
  phone.storageInterceptor = operation => {
    if (operation.includes('FROM assessment_counts')) queryCount++;
  };

  const id = await phone.saveDraft(fields);
  for (const street of ['1', '12', '12 M']) {
    phone.clock.advanceTime(100);
    await phone.saveDraft({ ...fields, street }, id);
  }
  phone.clock.advanceTime(1_000);

  const selectCounts = ownAssessmentCounts.select(fields.incidentId);
  await expect.poll(() => selectCounts(store.getState()).data?.totalCount, POLL_OPTIONS).toBe(1);
  expect(queryCount).toBe(1);
});
