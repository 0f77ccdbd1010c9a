import { createApiClient, type AftermarkClient } from '@aftermark/api-client';
import { ROLE_LABELS, type Role, type User } from '@aftermark/domain';
import { randomBytes } from 'node:crypto';
import { updatePasswordHash } from '../../../server/src/auth/accountQueries';
import { hashPassword } from '../../../server/src/auth/passwords';
import { createSession } from '../../../server/src/auth/sessionQueries';
import { generateToken } from '../../../server/src/auth/tokens';
import type { Queryable } from '../../../server/src/database/pool';
import { insertUser, markUserJoined, type NewUser } from '../../../server/src/users/userQueries';

export interface TestMember {
  user: User;
  password: string;
  token: string;
  client: AftermarkClient;
}

export type MemberFactory = (
  organizationId: string,
  role: Role,
  overrides?: Partial<Pick<User, 'email' | 'displayName'>>,
) => Promise<TestMember>;

/** Adds a member who has already accepted the invitation. */
export async function insertMember(
  database: Queryable,
  {
    displayName,
    passwordHash,
    ...newUser
  }: NewUser & { displayName: string; passwordHash: string },
): Promise<User> {
  const user = await insertUser(database, newUser);
  if (!user) throw new Error(`${newUser.email} is already a member of ${newUser.orgId}`);
  await markUserJoined(database, user.id, displayName);
  await updatePasswordHash(database, user.authSubject, passwordHash);
  return { ...user, displayName };
}

/** The members of one factory share a random password, so that it is hashed only once. */
export async function createMemberFactory(
  database: Queryable,
  baseUrl: string,
): Promise<MemberFactory> {
  const password = generateToken();
  const passwordHash = await hashPassword(password);
  return async (orgId, role, overrides) => {
    const suffix = randomBytes(4).toString('hex');
    const user = await insertMember(database, {
      orgId,
      role,
      passwordHash,
      email: `${role}-${suffix}@example.org`,
      displayName: `${ROLE_LABELS[role]} ${suffix}`,
      ...overrides,
    });
    const token = await createSession(database, user.id, 'phone');
    return { user, password, token, client: createApiClient({ baseUrl, getToken: () => token }) };
  };
}
