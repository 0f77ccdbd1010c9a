import { createApiClient, type AftermarkClient } from '@aftermark/api-client';
import type { LicenseStatus, Role } from '@aftermark/domain';
import { afterAll, beforeAll, describe } from 'vitest';
import { updateLicense } from '../../server/src/organizations/organizationQueries';
import { createFakeApi, type FakeApi, type FakeMember } from '../fake-api/createFakeApi';
import { startTestServer, type TestServer } from '../support/testServer';

export type ContractOrganization = FakeApi['organization'] & {
  anonymousClient: AftermarkClient;
  createMember(role: Role): Promise<FakeMember>;
  setLicenseStatus(licenseStatus: LicenseStatus): Promise<unknown>;
};

async function createFakeOrganization(): Promise<ContractOrganization> {
  const api = createFakeApi({ changesPerPull: 3 });
  return {
    ...api.organization,
    anonymousClient: createApiClient({ baseUrl: api.url, httpAdapter: api.httpAdapter }),
    createMember: async role => api.createMember(role),
    setLicenseStatus: async licenseStatus => api.setLicense({ licenseStatus }),
  };
}

async function createServerOrganization(server: TestServer): Promise<ContractOrganization> {
  const organization = await server.createOrganization();
  return {
    ...organization,
    anonymousClient: createApiClient({ baseUrl: server.url }),
    createMember: role => server.createMember(organization.id, role),
    setLicenseStatus: licenseStatus =>
      updateLicense(server.pool, organization.id, { licenseStatus }),
  };
}

/** Defines the same tests for the fake API and for the real server. */
export function describeContract(
  defineTests: (createOrganization: () => Promise<ContractOrganization>) => void,
): void {
  describe('fake API', () => defineTests(createFakeOrganization));

  describe('real server', () => {
    let server: TestServer;
    beforeAll(async () => {
      server = await startTestServer();
    });
    afterAll(() => server.close());
    defineTests(() => createServerOrganization(server));
  });
}
