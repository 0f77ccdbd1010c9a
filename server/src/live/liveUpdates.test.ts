import { CHANGES_EVENT } from '@aftermark/domain';
import { io, type ManagerOptions, type SocketOptions } from 'socket.io-client';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { queryDatabaseServer } from '../../../test/support/server/testDatabase';
import { startTestServer, type TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { createLogger } from '../createLogger';
import { insertOrganization } from '../organizations/organizationQueries';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = await useTestServer({ logger: createLogger('silent') });
const secondInstance = await useTestServer({ database: server.database });
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

/** Resolves with the listener of the changes event, or rejects with the handshake's error. */
async function connectSocket(url: string, options: Partial<ManagerOptions & SocketOptions>) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const onChanges = vi.fn();
  socket.on(CHANGES_EVENT, onChanges);
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return onChanges;
}

it("notifies the organization's clients on every instance, without a payload", async () => {
  const otherOrganization = await insertOrganization(server.pool, {
    name: 'Other',
    jurisdictionName: 'Other County',
    licenseExpiresAt: '2999-01-01T00:00:00Z',
  });
  const listeners = await Promise.all([
    connectSocket(server.url, { auth: { token: organization.assessor.token } }),
    connectSocket(secondInstance.url, { auth: { token: organization.reviewer.token } }),
  ]);
  const nonMember = await server.createMember(otherOrganization.id, 'reviewer');
  const onNonMemberChanges = await connectSocket(secondInstance.url, {
    auth: { token: nonMember.token },
  });

  await submitAssessment(organization);

  for (const listener of listeners)
    await vi.waitFor(() => expect(listener).toHaveBeenCalledWith(), WAIT_OPTIONS);
  expect(onNonMemberChanges).not.toHaveBeenCalled();
});

it('accepts the session cookie only from its own origin', async () => {
  const cookie = `aftermark_session=${organization.reviewer.token}`;
  const connectFrom = (origin: string) =>
    connectSocket(server.url, { extraHeaders: { cookie, origin } });

  await expect(connectFrom(server.url)).resolves.toBeDefined();
  await expect(connectFrom('https://other.example')).rejects.toThrow('forbidden');
  await expect(connectSocket(server.url, { auth: { token: 'unknown' } })).rejects.toThrow(
    'unauthenticated',
  );
});

it('notifies across instances again after their database connections drop', async () => {
  const onChanges = await connectSocket(secondInstance.url, {
    auth: { token: organization.reviewer.token },
  });

  // As many drops as the adapter's pool has connections.
  for (let dropCount = 0; dropCount < 2; dropCount++) {
    await queryDatabaseServer(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [server.database.name],
    );
    onChanges.mockClear();
    await vi.waitFor(async () => {
      await submitAssessment(organization);
      expect(onChanges).toHaveBeenCalled();
    }, WAIT_OPTIONS);
  }
});

it('shuts down while a client is connected', async () => {
  const instance = await startTestServer({ database: server.database });
  await connectSocket(instance.url, { auth: { token: organization.assessor.token } });

  await instance.close();

  await expect(fetch(`${instance.url}/health`)).rejects.toThrow();
});
