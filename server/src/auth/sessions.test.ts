import { expect, test } from 'vitest';
import type { TestMember } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { updateLicense } from '../organizations/organizationQueries';
import { deleteExpiredCredentials } from './deleteExpiredCredentials';
import { hashToken } from './tokens';

const server = await useTestServer();

async function addIdleDays({ user }: TestMember, dayCount: number) {
  await server.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [user.id, dayCount],
  );
}

test('a phone session lasts while it is used, and ends after 90 idle days', async () => {
  const { assessor } = await server.createOrganization();
  for (let index = 0; index < 2; index++) {
    await addIdleDays(assessor, 89);
    expect(await assessor.client.getLicense()).toMatchObject({ licenseStatus: 'active' });
  }
  await addIdleDays(assessor, 90);
  await expect(assessor.client.getLicense()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('concurrent requests each get their own session, and an expired one fails alone', async () => {
  const { assessor, reviewer, admin } = await server.createOrganization();
  const { admin: otherAdmin } = await server.createOrganization();
  await addIdleDays(reviewer, 91);
  const members = Array.from({ length: 10 }, () => [assessor, reviewer, admin, otherAdmin]).flat();
  const results = await Promise.all(
    members.map(({ client }) =>
      client.getSession().then(
        ({ user }) => user.id,
        error => error.code,
      ),
    ),
  );
  expect(results).toEqual(
    members.map(member => (member === reviewer ? 'unauthenticated' : member.user.id)),
  );
});

test('the cleanup deletes expired sessions and keeps the others, as hashes', async () => {
  const { assessor, reviewer } = await server.createOrganization();
  await addIdleDays(assessor, 91);
  await deleteExpiredCredentials(server.pool);
  const { rows } = await server.pool.query(
    'SELECT token_hash FROM sessions WHERE user_id = ANY($1)',
    [[assessor.user.id, reviewer.user.id]],
  );
  expect(rows).toEqual([{ token_hash: hashToken(reviewer.token) }]);
});

test.each([
  [{ licenseStatus: 'expired' }, 'expired'],
  [{ licenseStatus: 'suspended' }, 'suspended'],
  [{ licenseStatus: 'active', licenseExpiresAt: '2020-01-01T00:00:00Z' }, 'expired'],
] as const)(
  'the license %o is refused, and the session reports it as %s',
  async (license, licenseStatus) => {
    const { id, assessor } = await server.createOrganization();
    await updateLicense(server.pool, id, license);
    await expect(assessor.client.getLicense()).rejects.toMatchObject({ code: 'license_expired' });
    expect((await assessor.client.getSession()).organization).toMatchObject({ licenseStatus });
  },
);
