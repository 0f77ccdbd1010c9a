import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sendReview, submitAssessment } from '../../../test/support/api/assessmentWrites';
import { signIn, submitForm } from '../../../test/support/api/signIn';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { findAccountByEmail } from '../auth/accountQueries';
import { generateToken } from '../auth/tokens';

const server = await useTestServer({ settings: { appDownloadUrl: 'https://example.gov/app' } });

async function inviteToNewOrganization(email = `${randomUUID()}@example.org`) {
  const { admin } = await server.createOrganization();
  const member = await admin.client.inviteUser({ body: { email, role: 'admin' } });
  const { link } = await server.inbox.waitForMessage(email);
  return { admin, email, member, link, params: { id: member.id } };
}

describe('invitations', () => {
  test('the mailed link sets name and password, once', async () => {
    const { admin, email, member, link } = await inviteToNewOrganization();
    expect(member.invitationExpiresAt).not.toBeNull();
    const page = await fetch(link);
    const fields = { name: ' Ana Peña ', password: generateToken() };
    for (const response of await Promise.all([
      submitForm(page, fields),
      submitForm(page, fields),
    ])) {
      expect(await response.text()).toMatch(/You have joined.*href="https:\/\/example.gov\/app"/s);
    }
    expect((await submitForm(page, { ...fields, name: 'Other' })).status).toBe(200);
    expect((await submitForm(page, { ...fields, password: generateToken() })).status).toBe(410);

    await expect(signIn(server.url, { email, ...fields })).resolves.toBeTypeOf('string');
    const { users } = await admin.client.listUsers();
    expect(users).toContainEqual({
      ...member,
      displayName: 'Ana Peña',
      invitationExpiresAt: null,
      isInvitationQueued: false,
    });
  });

  test('a refused form keeps the name and the link', async () => {
    const { link } = await inviteToNewOrganization();
    const refusal = await submitForm(await fetch(link), { name: 'Ana', password: '' });
    expect(refusal.status).toBe(422);
    expect(await refusal.text()).toContain('value="Ana"');
    expect((await fetch(link)).status).toBe(200);
  });

  test('an existing account joins another organization and keeps its password', async () => {
    const { user } = (await server.createOrganization()).reviewer;
    const account = await findAccountByEmail(server.pool, user.email);
    const { member, link } = await inviteToNewOrganization(user.email);
    expect(member).toMatchObject({ authSubject: user.authSubject, displayName: user.email });

    const page = await fetch(link);
    expect((await submitForm(page, { name: 'Ana', password: generateToken() })).status).toBe(200);
    expect((await submitForm(page, { name: 'Ana' })).status).toBe(200);
    expect(await page.text()).not.toContain('type="password"');
    expect(await findAccountByEmail(server.pool, user.email)).toEqual(account);
  });

  test('an address that is invalid, or already invited in any letter case, is refused', async () => {
    const { admin, email } = await inviteToNewOrganization();
    const inviteAddress = (address: string) =>
      admin.client.inviteUser({ body: { email: address, role: 'assessor' } });
    await expect(inviteAddress(email.toUpperCase())).rejects.toMatchObject({
      fieldErrors: { email: expect.stringContaining('already in the list') },
    });
    await expect(inviteAddress('a@example.org\r\nBcc: b@example.org')).rejects.toThrow(
      'Enter an e-mail address',
    );
  });

  test('a list gets a result for each address, and a retry sends nothing', async () => {
    const { admin, assessor, reviewer } = await server.createOrganization();
    await admin.client.updateUser({ params: reviewer.user, body: { active: false } });
    const email = `${randomUUID()}@example.org`;
    const emails = [email, email.toUpperCase(), assessor.user.email, reviewer.user.email];
    const inviteList = async () =>
      (await admin.client.inviteUsers({ body: { emails, role: 'assessor' } })).results.map(
        result => result.outcome,
      );

    expect(await inviteList()).toEqual(['invited', 'already_member', 'deactivated']);
    const { link } = await server.inbox.waitForMessage(email);
    expect(await inviteList()).toEqual(['already_invited', 'already_member', 'deactivated']);
    expect((await fetch(link)).status).toBe(200);
  });

  test('an expired link says what to do, and resending replaces it', async () => {
    const { admin, email, link, params } = await inviteToNewOrganization();
    await server.pool.query(
      "UPDATE one_time_tokens SET expires_at = expires_at - interval '7 days'",
    );
    expect(await (await fetch(link)).text()).toContain(
      'ask your administrator to send a new invitation',
    );

    const links = [];
    for (let index = 0; index < 2; index++) {
      await admin.client.resendInvitation({ params });
      links.push((await server.inbox.waitForMessage(email)).link);
    }
    const pages = await Promise.all(links.map(url => fetch(url)));
    expect(pages.map(page => page.status)).toEqual([410, 200]);
  });

  test('revoking removes the invitation, but never a member who has joined', async () => {
    const { admin, email, link, params } = await inviteToNewOrganization();
    await admin.client.revokeInvitation({ params });
    expect((await fetch(link)).status).toBe(410);
    expect((await admin.client.listUsers()).users.map(user => user.email)).not.toContain(email);
    await expect(admin.client.revokeInvitation({ params: admin.user })).rejects.toThrow(
      'already joined',
    );
  });
});

describe('members', () => {
  test('a role change takes effect on the next request', async () => {
    const { admin, assessor } = await server.createOrganization();
    await admin.client.updateUser({ params: assessor.user, body: { role: 'admin' } });
    await assessor.client.updateUser({ params: admin.user, body: { role: 'reviewer' } });
    await expect(admin.client.listUsers()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('an assessor who becomes a reviewer cannot review their own record', async () => {
    const organization = await server.createOrganization();
    const { admin, assessor } = organization;
    const record = await submitAssessment(organization);
    await admin.client.updateUser({ params: assessor.user, body: { role: 'reviewer' } });
    for (const action of ['approve', 'return'] as const)
      await expect(sendReview(assessor, record, action)).rejects.toThrow('Another reviewer must');
  });

  test('a stale role change names who acted first', async () => {
    const { admin, assessor } = await server.createOrganization();
    await admin.client.updateUser({ params: assessor.user, body: { role: 'reviewer' } });
    const body = { role: 'admin', seenValues: { role: 'assessor' } } as const;
    await expect(admin.client.updateUser({ params: assessor.user, body })).rejects.toThrow(
      `${admin.user.displayName} has just changed the role to Reviewer.`,
    );
  });

  test('deactivation ends the sessions, and reactivation allows a new sign-in', async () => {
    const { admin, assessor } = await server.createOrganization();
    const credentials = { email: assessor.user.email, password: assessor.password };
    await admin.client.updateUser({ params: assessor.user, body: { active: false } });
    await expect(signIn(server.url, credentials)).rejects.toThrow('403');
    await admin.client.updateUser({ params: assessor.user, body: { active: true } });
    await expect(assessor.client.getSession()).rejects.toMatchObject({ statusCode: 401 });
    await expect(signIn(server.url, credentials)).resolves.toBeTypeOf('string');
  });

  test('an admin can sign a member out everywhere', async () => {
    const { admin, assessor } = await server.createOrganization();
    await admin.client.revokeSessions({ params: assessor.user });
    await expect(assessor.client.getSession()).rejects.toMatchObject({ statusCode: 401 });
  });

  test.each([{ active: false }, { role: 'reviewer' as const }])(
    'the last admin cannot be changed to %o while another is only invited',
    async body => {
      const { admin } = await inviteToNewOrganization();
      await expect(admin.client.updateUser({ params: admin.user, body })).rejects.toThrow(
        'last administrator',
      );
      expect((await admin.client.getSession()).user).toEqual(admin.user);
    },
  );

  test('of two admins who deactivate each other at once, one remains', async () => {
    const { id, admin } = await server.createOrganization();
    const secondAdmin = await server.createMember(id, 'admin');
    const results = await Promise.allSettled([
      admin.client.updateUser({ params: secondAdmin.user, body: { active: false } }),
      secondAdmin.client.updateUser({ params: admin.user, body: { active: false } }),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test("the list has each phone's latest report, most recent first", async () => {
    const { admin, assessor } = await server.createOrganization();
    async function reportDevice(id: string, unsentAssessmentCount: number) {
      const body = {
        model: 'Pixel 8',
        appVersion: '1.0.0',
        draftCount: 1,
        unsentAssessmentCount,
        unsentPhotoCount: 2,
        unsentOutcomeCount: 4,
      };
      return { id, ...body, ...(await assessor.client.reportDevice({ params: { id }, body })) };
    }
    const { id } = await reportDevice(randomUUID(), 5);
    const tablet = await reportDevice(randomUUID(), 3);
    const phone = await reportDevice(id, 0);
    const { users } = await admin.client.listUsers();
    expect(users.find(user => user.id === assessor.user.id)?.devices).toEqual([phone, tablet]);
  });
});
