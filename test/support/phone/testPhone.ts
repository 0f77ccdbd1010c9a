import type { AftermarkClient, HttpAdapter } from '@aftermark/api-client';
import { assessmentFieldsSchema, type AssessmentFields } from '@aftermark/domain';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAppRuntime } from '../../../mobile/src/createAppRuntime';
import { findAssessment } from '../../../mobile/src/repositories/assessmentRepository';
import { writeCredentials } from '../../../mobile/src/repositories/credentialRepository';
import type { DeviceServices } from '../../../mobile/src/services/DeviceServices';
import type { AppRuntime } from '../../../mobile/src/store/AppRuntime';
import type { LocalAssessment } from '../../../mobile/src/types/assessments';
import type { SyncFailure } from '../../../mobile/src/types/sync';
import { saveDraft } from '../../../mobile/src/usecases/saveDraft';
import { submitAssessment } from '../../../mobile/src/usecases/submitAssessment';
import type { UserContext } from '../../../mobile/src/usecases/UserContext';
import { createWrite } from '../api/assessmentWrites';
import { startAppProcess, type AppProcess, type StorageInterceptor } from './appProcess';
import { createTestClock, type TestClock } from './testClock';
import { createDefaultServices, createTestLifecycle, type TestLifecycle } from './testDevice';
import { createTestNetwork, type TestNetwork } from './testNetwork';

export interface TestPhoneOptions {
  serverUrl: string;
  /** The phone starts with this member's session and a completed first sync. */
  member?: { token: string; client: AftermarkClient };
  /** Handles the requests in place of a server at `serverUrl`. */
  httpAdapter?: HttpAdapter;
  /** Returns the services that replace some of the defaults. */
  overrideServices?(defaults: DeviceServices): Partial<DeviceServices>;
}

/** The app below its screens. Until `runtime.start()`, only a user action starts a sync. */
export interface TestPhone {
  readonly runtime: AppRuntime;
  /** The first argument of every use case. Throws while no user is signed in. */
  readonly context: UserContext;
  readonly process: AppProcess;
  directory: string;
  /** The device, which outlives a restart. */
  services: DeviceServices;
  clock: TestClock;
  network: TestNetwork;
  lifecycle: TestLifecycle;
  reportedErrors: unknown[];
  /** Throw from it to fail an operation, or call `process.kill()`. A restart removes it. */
  storageInterceptor: StorageInterceptor | null;
  /** Kills the process, starts another and restores the session unless told otherwise. */
  restartApp(options?: { shouldRestoreSession: boolean }): Promise<void>;
  /** Runs "Sync now" and also waits for photos and addresses. */
  runSync(): Promise<SyncFailure | null>;
  /** Returns the id, which is new unless given. */
  saveDraft(fields: AssessmentFields, id?: string): Promise<string>;
  submitAssessment(fields: AssessmentFields, id?: string): Promise<string>;
  findAssessment(id: string): Promise<LocalAssessment | null>;
  close(): Promise<void>;
}

/** Fields that can be submitted. Unless overridden, address and position match no other record. */
export function createFields(
  organization: Parameters<typeof createWrite>[0],
  overrides?: Partial<AssessmentFields>,
): AssessmentFields {
  return { ...assessmentFieldsSchema.parse(createWrite(organization)), ...overrides };
}

export async function createTestPhone(options: TestPhoneOptions): Promise<TestPhone> {
  const { serverUrl, member } = options;
  const directory = mkdtempSync(path.join(tmpdir(), 'aftermark-phone-'));
  const reportedErrors: unknown[] = [];
  const controls = {
    clock: createTestClock(),
    network: createTestNetwork(options.httpAdapter),
    lifecycle: createTestLifecycle(),
  };
  const defaults: DeviceServices = {
    ...createDefaultServices(directory),
    ...controls,
    errorReporter: { setIdentity() {}, reportError: error => reportedErrors.push(error) },
  };
  const services = { ...defaults, ...options.overrideServices?.(defaults) };
  let appProcess: AppProcess;
  let runtime: AppRuntime;

  function launchApp(): void {
    appProcess = startAppProcess(services, operation => phone.storageInterceptor?.(operation));
    runtime = createAppRuntime(appProcess.services, { serverUrl });
  }

  async function killApp(): Promise<void> {
    phone.storageInterceptor = null;
    appProcess.kill();
    await runtime.stop();
  }

  const phone: TestPhone = {
    ...controls,
    directory,
    services,
    reportedErrors,
    storageInterceptor: null,
    get runtime() {
      return runtime;
    },
    get process() {
      return appProcess;
    },
    get context() {
      const context = runtime.sessions.getContext();
      if (context) return context;
      const { phase } = runtime.store.getState().session;
      throw new Error(`The session phase is ${phase}`, { cause: reportedErrors.at(-1) });
    },
    async restartApp({ shouldRestoreSession } = { shouldRestoreSession: true }) {
      await killApp();
      launchApp();
      if (shouldRestoreSession) await runtime.restoreState();
    },
    async runSync() {
      const { sync } = phone.context;
      const failure = await sync.syncRecords();
      await sync.waitUntilIdle();
      return failure ?? sync.getStatus().failure;
    },
    async saveDraft(fields, id = services.ids.createUuid()) {
      await saveDraft(phone.context, { id, fields, invalidInputs: {} });
      return id;
    },
    async submitAssessment(fields, id = services.ids.createUuid()) {
      await submitAssessment(phone.context, { id, fields });
      return id;
    },
    findAssessment: id => findAssessment(phone.context.database, id),
    async close() {
      await killApp();
      rmSync(directory, { recursive: true, force: true });
    },
  };

  if (member) {
    const session = await member.client.getSession();
    await writeCredentials(services.keychain, { token: member.token, session });
  }
  launchApp();
  await phone.runtime.restoreState();
  if (member) await phone.runSync();
  return phone;
}
