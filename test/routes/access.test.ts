import { ApiError, createApiClient } from '@aftermark/api-client';
import {
  ROLES,
  ROUTES,
  type Role,
  type RouteDefinition,
  type RouteName,
  type WriteResult,
} from '@aftermark/domain';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { updateLicense } from '../../server/src/organizations/organizationQueries';
import { updateUser } from '../../server/src/users/userQueries';
import { submitAssessment } from '../support/api/assessmentWrites';
import type { TestMember } from '../support/server/testServer';
import { useTestServer } from '../support/server/useTestServer';
import { callRoute, createRouteInput, ROUTE_NAMES, ROUTE_TABLE } from './routeTable';

const ALLOWED = 'allowed';
/** Routes that take an id of the organization in their body, not in their path. */
const ROUTES_WITH_BODY_IDS: RouteName[] = [
  'lookUpSite',
  'saveAssessments',
  'resolveDuplicate',
  'mapMunicipalityName',
];
const PRIVATE_TEXT = 'Private';

const server = await useTestServer();
const organization = await server.createOrganization();
const otherOrganization = await server.createOrganization();
await submitAssessment(organization, { street: `1 ${PRIVATE_TEXT} Ln` });
await organization.admin.client.importAddresses({
  body: new Blob([
    `address,city,latitude,longitude\n2 ${PRIVATE_TEXT} Ln,${PRIVATE_TEXT},44.2,-72.5\n`,
  ]),
});

/** Prepares a request about the data of `member`; its sender resolves with `ALLOWED` or an error code. */
type RequestFactory = (
  member: TestMember,
) => Promise<(sender: TestMember | null) => Promise<string>>;

/** Sends a request as each kind of caller. The callers in a special state have the role `allowedRole`. */
async function getOutcomes(prepareRequest: RequestFactory, allowedRole: Role) {
  async function getOutcome(
    role: Role,
    getSender = async (member: TestMember): Promise<TestMember | null> => member,
  ) {
    const member = await server.createMember(organization.id, role);
    const sendRequest = await prepareRequest(member);
    return sendRequest(await getSender(member));
  }

  return {
    anonymous: await getOutcome(allowedRole, async () => null),
    assessor: await getOutcome('assessor'),
    reviewer: await getOutcome('reviewer'),
    admin: await getOutcome('admin'),
    deactivated: await getOutcome(allowedRole, async member => {
      await updateUser(server.pool, { ...member.user, active: false });
      return member;
    }),
    otherOrganization: await getOutcome(allowedRole, () =>
      server.createMember(otherOrganization.id, allowedRole),
    ),
    expiredLicense: await getOutcome(allowedRole, async member => {
      await updateLicense(server.pool, organization.id, { licenseStatus: 'expired' });
      return member;
    }).finally(() => updateLicense(server.pool, organization.id, { licenseStatus: 'active' })),
  };
}

function getExpectedOutcomes(
  allowed: (typeof ROUTE_TABLE)[RouteName]['allowed'],
  takesIds: boolean,
) {
  const roles = Array.isArray(allowed) ? allowed : ROLES;
  const withoutSession = allowed === 'anonymous' ? ALLOWED : 'unauthenticated';
  return {
    anonymous: withoutSession,
    ...Object.fromEntries(ROLES.map(role => [role, roles.includes(role) ? ALLOWED : 'forbidden'])),
    deactivated: withoutSession,
    otherOrganization: takesIds ? 'not_found' : ALLOWED,
    expiredLicense: Array.isArray(allowed) ? 'license_expired' : ALLOWED,
  };
}

async function sendRouteRequest(
  name: RouteName,
  input: object,
  sender: TestMember | null,
): Promise<string> {
  const client = createApiClient({ baseUrl: server.url, getToken: () => sender?.token ?? null });
  try {
    const body = await callRoute(client, name, input);
    if (sender?.user.orgId === otherOrganization.id) {
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`${organization.id}|${PRIVATE_TEXT}`));
    }
    return (body as { results?: WriteResult[] }).results?.[0]?.error?.code ?? ALLOWED;
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

test('the table has a row for every route', () => {
  expect([...ROUTE_NAMES].sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(ROUTE_NAMES)('access to %s', async name => {
  const { allowed } = ROUTE_TABLE[name];
  const route: RouteDefinition = ROUTES[name];
  // A device id is chosen by the phone and is scoped to its user.
  const takesIds =
    (Boolean(route.params) && name !== 'reportDevice') || ROUTES_WITH_BODY_IDS.includes(name);
  const prepareRequest: RequestFactory = async member => {
    const input = await createRouteInput(name, server, organization, member);
    return sender => sendRouteRequest(name, input, sender);
  };
  const outcomes = await getOutcomes(
    prepareRequest,
    Array.isArray(allowed) ? allowed.at(-1)! : 'admin',
  );
  expect(outcomes).toEqual(getExpectedOutcomes(allowed, takesIds));
});

test('access to the socket', async () => {
  function connectSocket(sender: TestMember | null): Promise<string> {
    const socket = io(server.url, {
      auth: { token: sender?.token },
      transports: ['websocket'],
      forceNew: true,
    });
    return new Promise<string>(resolve =>
      socket
        .on('connect', () => resolve(ALLOWED))
        .on('connect_error', error => resolve(error.message)),
    ).finally(() => socket.close());
  }
  expect(await getOutcomes(async () => connectSocket, 'admin')).toEqual(
    getExpectedOutcomes([...ROLES], false),
  );
});
