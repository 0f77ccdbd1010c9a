import assert from 'node:assert/strict';
import { HOUR_MS } from '@aftermark/domain';
import { ProcessDeathError } from '../support/phone/appProcess';
import { HANDLERS_BY_ACTION } from './actions';
import { checkAttachments } from './attachmentActions';
import { checkDelivery, checkFinalInvariants, checkStepInvariants } from './invariants';
import { HEALTHY_LINK } from './links';
import { checkOutcomes } from './outcomeActions';
import type { Step } from './schedule';
import {
  chooseIncident,
  createSimulationState,
  type Backend,
  type SimulatedPhone,
  type SimulationState,
} from './simulationState';

const LONGEST_BACKOFF_MS = HOUR_MS;

const WITHOUT_FAULTS = { targetIndex: 0, faults: [], fatalOperationIndex: null };
/** Both phones of the first assessor start with one submitted record. */
const SETUP_STEPS: Step[] = [
  { action: 'create', phoneIndex: 0, ...WITHOUT_FAULTS },
  { action: 'sync', phoneIndex: 1, ...WITHOUT_FAULTS },
];

async function waitForPhone({ app, injector }: SimulatedPhone): Promise<void> {
  await Promise.race([app.context.sync.waitUntilIdle(), injector.waitUntilStalled()]);
  if (app.process.isAlive()) return;
  await app.restartApp();
  injector.releaseResponse();
}

async function runStep(state: SimulationState, step: Step): Promise<void> {
  const phone = state.phones[step.phoneIndex]!;
  const { app, injector } = phone;
  const appProcess = app.process;
  let operationIndex = 0;
  injector.setFaults(step.faults);
  app.storageInterceptor = () => {
    if (operationIndex++ === step.fatalOperationIndex) appProcess.kill();
  };
  try {
    await HANDLERS_BY_ACTION[step.action]({
      state,
      phone,
      targetIndex: step.targetIndex,
      waitForPhone: () => waitForPhone(phone),
    });
  } catch (error) {
    if (!(error instanceof ProcessDeathError)) throw error;
  }
  await waitForPhone(phone);
  app.storageInterceptor = null;
  await checkStepInvariants(state);
}

async function syncAllPhones(state: SimulationState): Promise<void> {
  for (const phone of state.phones) {
    const { app, injector } = phone;
    injector.setFaults([]);
    injector.releaseResponse();
    await app.context.sync.waitUntilIdle();
    app.network.setConnection({ isConnected: true });
    app.clock.advanceTime(LONGEST_BACKOFF_MS);
    const failure = await app.runSync();
    if (phone.link === HEALTHY_LINK) assert.equal(failure, null);
    await checkDelivery(state, phone);
  }
  await state.reviewerPhone.runSync();
}

/** Runs `schedule`, lets the network recover, and throws if an invariant does not hold. */
export async function runSchedule(backend: Backend, schedule: readonly Step[]): Promise<void> {
  const state = await createSimulationState(backend);
  const apps = [state.reviewerPhone, ...state.phones.map(phone => phone.app)];
  try {
    for (const step of [...SETUP_STEPS, ...schedule]) await runStep(state, step);
    await syncAllPhones(state);
    for (const phone of state.phones) phone.link = HEALTHY_LINK;
    for (const deliverRequest of state.phones.flatMap(phone => phone.injector.delayedRequests)) {
      await deliverRequest();
    }
    // A phone can push in response to its pull, so the others need a further round to receive it.
    await syncAllPhones(state);
    for (const incidentId of state.incidentIds) {
      for (const app of apps) {
        chooseIncident(app, incidentId);
        await app.context.sync.waitUntilIdle();
      }
      await syncAllPhones(state);
      await checkStepInvariants(state);
      await checkFinalInvariants(state, incidentId);
      await checkAttachments(state, incidentId);
      if (incidentId === backend.organization.incident.id) await checkOutcomes(state);
    }
  } finally {
    await Promise.all(apps.map(app => app.close()));
  }
}
