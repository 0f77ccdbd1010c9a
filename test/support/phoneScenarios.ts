import type { Assessment, AssessmentFields, ReviewAction } from '@aftermark/domain';
import { listPhotos } from '../../mobile/src/repositories/photoRepository';
import type { LocalPhoto } from '../../mobile/src/types/photos';
import { addPhotos } from '../../mobile/src/usecases/addPhotos';
import type { FakeApi } from '../fake-api/createFakeApi';
import { fetchAssessment, sendReview } from './assessmentWrites';
import type { RequestInterceptor } from './phone/testNetwork';
import { submitForm } from './signIn';
import { createFields, type TestPhone } from './testPhone';
import { createTestJpeg } from './testPhotos';
import type { TestMember } from './testServer';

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
): Promise<LocalPhoto> {
  const { files } = context.services;
  const uri = files.getCacheUri('camera.jpg');
  await files.writeBytes(uri, await createTestJpeg({ widthPx: 8, heightPx: 8 }));
  const source = { uri, fileName: null, takenAtMs: null, position: null };
  const [rejection] = await addPhotos(context, assessmentId, [source]);
  if (rejection) throw new Error(`The photo was rejected: ${rejection.reason}`);
  return (await listPhotos(context.database, assessmentId)).at(-1)!;
}
