import assert from 'node:assert/strict';
import { HOUR_MS } from '@aftermark/domain';
import { ProcessDeathError } from '../support/phone/appProcess';
import { HANDLERS_BY_ACTION } from './actions';
import { checkFinalInvariants, checkStepInvariants } from './invariants';
import type { Step } from './schedule';
import {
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

async function syncAllPhones({ phones, reviewerPhone }: SimulationState): Promise<void> {
  for (const { app, injector } of phones) {
    injector.setFaults([]);
    injector.releaseResponse();
    await app.context.sync.waitUntilIdle();
    app.network.setConnection({ isConnected: true });
    app.clock.advanceTime(LONGEST_BACKOFF_MS);
    assert.equal(await app.runSync(), null);
  }
  await reviewerPhone.runSync();
}

/** Runs `schedule`, lets the network recover, and throws if an invariant does not hold. */
export async function runSchedule(backend: Backend, schedule: readonly Step[]): Promise<void> {
  const state = await createSimulationState(backend);
  try {
    for (const step of [...SETUP_STEPS, ...schedule]) await runStep(state, step);
    await syncAllPhones(state);
    for (const deliverRequest of state.phones.flatMap(phone => phone.injector.delayedRequests)) {
      await deliverRequest();
    }
    // A phone can push in response to its pull, so the others need a further round to receive it.
    await syncAllPhones(state);
    await syncAllPhones(state);
    await checkStepInvariants(state);
    await checkFinalInvariants(state);
  } finally {
    await Promise.all(
      [state.reviewerPhone, ...state.phones.map(phone => phone.app)].map(app => app.close()),
    );
  }
}
