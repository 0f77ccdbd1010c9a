import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { submitAssessment } from '../support/api/assessmentWrites';
import { describeContract, type ContractOrganization } from './contractTargets';

describeContract(createOrganization => {
  let organization: ContractOrganization;

  beforeEach(async () => {
    organization = await createOrganization();
  });

  it('returns 401 without a session, after sign-out and after deactivation', async () => {
    const { anonymousClient, assessor, reviewer, admin } = organization;
    await assessor.client.endSession();
    await admin.client.updateUser({ params: { id: reviewer.user.id }, body: { active: false } });

    for (const client of [anonymousClient, assessor.client, reviewer.client]) {
      await expect(client.getLicense()).rejects.toMatchObject({ code: 'unauthenticated' });
    }
  });

  it.each(['expired', 'suspended'] as const)(
    'returns 403 except for the session while the license is %s',
    async licenseStatus => {
      const { client } = organization.assessor;
      await organization.setLicenseStatus(licenseStatus);

      await expect(client.getLicense()).rejects.toMatchObject({ code: 'license_expired' });
      await expect(client.pullChanges()).rejects.toMatchObject({ code: 'license_expired' });
      await expect(submitAssessment(organization)).rejects.toMatchObject({
        code: 'license_expired',
      });
      expect(await client.getSession()).toMatchObject({ organization: { licenseStatus } });

      await organization.setLicenseStatus('active');
      expect(await client.getLicense()).toMatchObject({ licenseStatus: 'active' });
    },
  );

  it('lets only an admin add a municipality, once', async () => {
    const { admin, reviewer } = organization;
    const body = { name: 'Cabot town', county: 'Washington County', lat: 44.4, lng: -72.3 };
    await expect(reviewer.client.createMunicipality({ body })).rejects.toMatchObject({
      code: 'forbidden',
    });

    const created = await admin.client.createMunicipality({ body });

    expect((await reviewer.client.listMunicipalities()).municipalities).toContainEqual(created);
    await expect(admin.client.createMunicipality({ body })).rejects.toMatchObject({
      fieldErrors: { name: expect.any(String) },
    });
  });

  it('invites an e-mail address once, in any letter case', async () => {
    const { client } = organization.admin;

    const invited = await client.inviteUser({
      body: { email: 'dana@example.org', role: 'assessor' },
    });

    expect(invited.invitationExpiresAt).not.toBeNull();
    await expect(
      client.inviteUser({ body: { email: 'Dana@Example.org', role: 'admin' } }),
    ).rejects.toMatchObject({
      fieldErrors: { email: expect.any(String) },
    });
  });

  it("shows the admin a phone's last report", async () => {
    const { assessor, admin } = organization;
    const params = { id: randomUUID() };
    const body = {
      model: 'Pixel 8',
      appVersion: '1.0.0',
      draftCount: 1,
      unsentAssessmentCount: 2,
      unsentPhotoCount: 3,
    };
    await assessor.client.reportDevice({ params, body: { ...body, draftCount: 9 } });
    await assessor.client.reportDevice({ params, body });

    const { users } = await admin.client.listUsers();

    expect(users.find(({ id }) => id === assessor.user.id)?.devices).toMatchObject([body]);
  });

  it('accepts a record made offline for a closed incident and a deactivated municipality', async () => {
    const { admin, incident, municipality } = organization;
    await admin.client.updateIncident({ params: { id: incident.id }, body: { open: false } });
    await admin.client.updateMunicipality({
      params: { id: municipality.id },
      body: { active: false },
    });

    expect(await submitAssessment(organization)).toMatchObject({ status: 'submitted' });
  });

  it('finds no address or place before an import', async () => {
    const { client } = organization.admin;

    expect(await client.reverseGeocode({ query: { lat: 44.2, lng: -72.5 } })).toEqual({
      candidates: [],
    });
    expect(await client.searchPlaces({ query: { q: 'Barre' } })).toEqual({
      places: [],
      isImported: false,
    });
  });
});
