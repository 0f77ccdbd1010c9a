import type { Assessment, AssessmentFields, ReviewAction } from '@aftermark/domain';
import { queryPhotos } from '../../../mobile/src/repositories/photoRepository';
import type { LocalPhoto, PhotoTargetOptions } from '../../../mobile/src/types/photos';
import { addPhotos } from '../../../mobile/src/usecases/addPhotos';
import type { FakeApi } from '../../fake-api/createFakeApi';
import { fetchAssessment, sendReview } from '../api/assessmentWrites';
import { submitForm } from '../api/signIn';
import { createTestJpeg } from '../api/testPhotos';
import type { TestMember } from '../server/testServer';
import type { RequestInterceptor } from './testNetwork';
import { createFields, type TestPhone } from './testPhone';

type TestOrganization = FakeApi['organization'];

export const PUSH_ROUTE = 'POST /assessments/batch';
export const PULL_ROUTE = 'GET /sync';
export const LICENSE_ROUTE = 'GET /license';

export interface SyncedRecord {
  id: string;
  fields: AssessmentFields;
}

/** Signs in through the real server's hosted page. */
export function signIn(phone: TestPhone, { user, password }: TestMember): Promise<void> {
  phone.services.signInBrowser.openSignInPage = async url => {
    const redirect = await submitForm(await fetch(url), { email: user.email, password });
    return redirect.headers.get('location');
  };
  return phone.runtime.sessions.signIn();
}

/** Applies `interceptor` to the requests whose route starts with `routePrefix`. */
export function interceptRoute(
  phone: TestPhone,
  routePrefix: string,
  interceptor: RequestInterceptor,
): void {
  phone.network.interceptor = request =>
    request.route.startsWith(routePrefix) ? interceptor(request) : request.forwardRequest();
}

export function interceptIncidentPull(phone: TestPhone, interceptor: RequestInterceptor): void {
  interceptRoute(phone, PULL_ROUTE, request =>
    request.config.params.incidentId ? interceptor(request) : request.forwardRequest(),
  );
}

/** Delays the next request to `routePrefix`, and resolves with the function that sends it. */
export function holdNextRequest(phone: TestPhone, routePrefix: string): Promise<() => void> {
  return new Promise(resolveHold =>
    interceptRoute(phone, routePrefix, ({ forwardRequest }) => {
      phone.network.interceptor = null;
      return new Promise(resolve => resolveHold(() => resolve(forwardRequest())));
    }),
  );
}

export function countRequests(phone: TestPhone, route: string): number {
  return phone.network.sentRoutes.filter(sentRoute => sentRoute === route).length;
}

export async function reconnectPhone(phone: TestPhone): ReturnType<TestPhone['runSync']> {
  await phone.context.sync.waitUntilIdle();
  phone.network.interceptor = null;
  phone.network.setConnection({ isConnected: true });
  return phone.runSync();
}

export async function submitAndSync(
  phone: TestPhone,
  organization: TestOrganization,
  overrides?: Partial<AssessmentFields>,
): Promise<SyncedRecord> {
  const fields = createFields(organization, overrides);
  const id = await phone.submitAssessment(fields);
  await phone.runSync();
  return { id, fields };
}

export async function reviewRecord(
  { reviewer }: TestOrganization,
  id: string,
  action: ReviewAction,
): Promise<Assessment> {
  return sendReview(reviewer, await fetchAssessment(reviewer, { id }), action);
}

export function listStatuses(record: Pick<Assessment, 'statusEvents'> | null): string[] {
  return record!.statusEvents.map(event => event.toStatus);
}

/** Adds a small photo of random pixels to a stored record. */
export async function attachPhoto(
  { context }: TestPhone,
  assessmentId: string,
  options?: PhotoTargetOptions,
): Promise<LocalPhoto> {
  const { files, clock } = context.services;
  const uri = files.getCacheUri('camera.jpg');
  await files.writeBytes(uri, await createTestJpeg({ widthPx: 8, heightPx: 8 }));
  const source = { uri, fileName: null, takenAtMs: clock.getTimeMs(), position: null };
  const [rejection] = await addPhotos(context, assessmentId, [source], options);
  if (rejection) throw new Error(`The photo was rejected: ${rejection.reason}`);
  return (await queryPhotos(context.database, 'WHERE relative_path IS NOT NULL ORDER BY rowid')).at(
    -1,
  )!;
}

export async function submitWithPhotos(
  phone: TestPhone,
  organization: TestOrganization,
  photoCount: number,
  overrides?: Partial<AssessmentFields>,
): Promise<SyncedRecord> {
  const fields = createFields(organization, overrides);
  const id = await phone.saveDraft(fields);
  for (let index = 0; index < photoCount; index++) await attachPhoto(phone, id);
  await phone.submitAssessment(fields, id);
  await phone.runSync();
  return { id, fields };
}
