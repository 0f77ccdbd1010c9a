// Two phones of one assessor and a reviewer work between backups and restores. Either phone may be
// outdated at a restore, and they then sync in either order, through network faults.
import { isAwaitingReview, REVIEW_RULES, type ReviewAction } from '@aftermark/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listUnsentItems } from '../../mobile/src/repositories/assessmentListRepository';
import { findAssessments } from '../../mobile/src/repositories/assessmentRepository';
import { getAssessmentPermissions } from '../../mobile/src/rules/assessmentPermissions';
import { deleteDraft } from '../../mobile/src/usecases/deleteDraft';
import { resolveConflict } from '../../mobile/src/usecases/resolveConflict';
import { withdrawAssessment } from '../../mobile/src/usecases/withdrawAssessment';
import { createFakeApi, type FakeApi } from '../fake-api/createFakeApi';
import { sendReview } from '../support/api/assessmentWrites';
import { attachPhoto, reconnectPhone } from '../support/phone/phoneScenarios';
import { syncPhones } from '../support/phone/restoreScenarios';
import { createFields, type TestPhone } from '../support/phone/testPhone';
import { createFaultInjector } from './faultInjector';
import type { NetworkFault } from './schedule';
import { createPhoneWithoutFsync, getRevisionKey } from './simulationState';

const SCHEDULE_COUNT = Math.ceil(Number(process.env.SIMULATION_SCHEDULES ?? 200) / 10);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const stepArbitrary = fc.record(
  {
    action: fc.constantFrom(
      ...(['revise', 'revise', 'revise', 'withdraw', 'delete'] as const),
      ...(['approve', 'return', 'reopen', 'backUp', 'restore', 'restore'] as const),
    ),
    phoneIndex: fc.nat(1),
    faults: fc.array(fc.constantFrom<NetworkFault>('none', 'lost_response', 'dropped_request'), {
      maxLength: 5,
    }),
  },
  { noNullPrototype: true },
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listCurrentRecords({ state }: FakeApi) {
  return [...state.records.values()].flatMap(({ assessment, isDeleted }) =>
    isDeleted || assessment.supersededById ? [] : assessment,
  );
}

/** What counts once each correction is approved. */
function listCountedRevisions(api: FakeApi) {
  const records = listCurrentRecords(api).filter(record => record.status !== 'draft');
  return records
    .filter(
      ({ createdAt }) => !records.some(other => other.supersedesId && other.createdAt > createdAt),
    )
    .map(record => {
      const newestPhoto = record.photos.at(-1);
      return [getRevisionKey(record), newestPhoto?.remoteKey && newestPhoto.id];
    });
}

async function reviewRecords(api: FakeApi, action: ReviewAction) {
  const { role, fromStatus } = REVIEW_RULES[action];
  for (const record of listCurrentRecords(api)) {
    if (record.status === fromStatus) await sendReview(api.organization[role], record, action);
  }
}

/** Acts on the one current record, as far as its status allows. `revise` creates it if needed. */
async function changeRecord(api: FakeApi, phone: TestPhone, action: Step['action'], index: number) {
  const { context } = phone;
  await syncPhones(phone);
  const ids = listCurrentRecords(api).map(record => record.id);
  const [local] = await findAssessments(context.database, ids);
  const permissions = local && getAssessmentPermissions(local, context.getSession().user);
  if (permissions?.canWithdraw) await withdrawAssessment(context, local!.id);
  if (action === 'delete' && (permissions?.canWithdraw || permissions?.canDelete))
    await deleteDraft(context, local!.id);
  if (action === 'revise' && (!permissions || permissions.canWithdraw || permissions.canEdit)) {
    const fields = {
      ...(local ?? createFields(api.organization)),
      damageDescription: `step ${index}`,
    };
    await context.sync.waitUntilIdle();
    const id = local?.id ?? (await phone.saveDraft(fields));
    await attachPhoto(phone, id);
    await phone.submitAssessment(fields, id);
  }
  await syncPhones(phone);
}

/** A conflict may only concern an outdated copy, so the server's version is always chosen. */
async function recoverFromRestore(api: FakeApi, phones: TestPhone[], faults: NetworkFault[]) {
  for (const phone of phones) {
    const injector = createFaultInjector(async () => {});
    injector.setFaults(faults);
    phone.network.interceptor = injector.interceptRequest;
    await phone.runSync();
  }
  for (const phone of [...phones, ...phones]) expect(await reconnectPhone(phone)).toBeNull();
  for (const { context } of phones) {
    for (const { id } of await listUnsentItems(context.database))
      await resolveConflict(context, { id, choice: 'server' });
    await context.sync.waitUntilIdle();
    expect(await listUnsentItems(context.database)).toEqual([]);
  }
  for (const record of listCurrentRecords(api)) {
    if (record.supersedesId && isAwaitingReview(record))
      await sendReview(api.organization.reviewer, record, 'approve');
  }
}

async function runRestoreSchedule(steps: Step[]) {
  const api = createFakeApi({ changesPerPull: 2 });
  const backend = { serverUrl: api.url, httpAdapter: api.httpAdapter };
  const createPhone = () => createPhoneWithoutFsync(backend, api.organization.assessor);
  const phones = [await createPhone(), await createPhone()];
  let restoreBackup = api.createBackup();
  try {
    for (const [index, { action, phoneIndex, faults }] of steps.entries()) {
      for (const { clock } of phones) clock.advanceTime(60_000);
      if (action === 'backUp') {
        restoreBackup = api.createBackup();
      } else if (action === 'restore') {
        const expectedRevisions = listCountedRevisions(api);
        restoreBackup();
        await recoverFromRestore(api, [phones[phoneIndex]!, phones[1 - phoneIndex]!], faults);
        expect(listCountedRevisions(api)).toEqual(expectedRevisions);
      } else if (action in REVIEW_RULES) {
        await reviewRecords(api, action as ReviewAction);
      } else {
        await changeRecord(api, phones[phoneIndex]!, action, index);
      }
    }
  } finally {
    await Promise.all(phones.map(phone => phone.close()));
  }
}

test(
  `the same revisions count after each restore in ${SCHEDULE_COUNT} schedules`,
  { timeout: 600_000 + SCHEDULE_COUNT * 2_000 },
  () => {
    const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
    return fc.assert(fc.asyncProperty(scheduleArbitrary, runRestoreSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
);
