import { createApiClient, type AftermarkClient, type HttpAdapter } from '@aftermark/api-client';
import type { LicenseStatus, Role } from '@aftermark/domain';
import { afterAll, beforeAll, describe } from 'vitest';
import { updateLicense } from '../../server/src/organizations/organizationQueries';
import { createFakeApi, type FakeApi, type FakeMember } from '../fake-api/createFakeApi';
import { createStreetRows, getStreetPosition, importRows } from '../support/api/addressFiles';
import { getPointIdsByAddress } from '../support/api/coverage';
import { startTestServer, type TestServer } from '../support/server/testServer';

export type ContractOrganization = FakeApi['organization'] & {
  connection: { serverUrl: string; httpAdapter?: HttpAdapter };
  anonymousClient: AftermarkClient;
  createMember(role: Role): Promise<FakeMember>;
  /** Gives the county `houseCount` address points, and returns their ids in ascending order. */
  importStreet(houseCount: number): Promise<string[]>;
  setLicenseStatus(licenseStatus: LicenseStatus): Promise<unknown>;
};

const EMPTY_POINT_DETAILS = {
  unit: null,
  postalCode: null,
  structureValue: null,
  siteType: null,
  unitCount: null,
  parcelId: null,
};

export async function createFakeOrganization(): Promise<ContractOrganization> {
  const api = createFakeApi({ changesPerPull: 3 });
  return {
    ...api.organization,
    connection: { serverUrl: api.url, httpAdapter: api.httpAdapter },
    anonymousClient: createApiClient({ baseUrl: api.url, httpAdapter: api.httpAdapter }),
    createMember: async role => api.createMember(role),
    async importStreet(houseCount) {
      api.state.addressPoints = createStreetRows(houseCount).map(({ street, eastM }, index) => ({
        ...EMPTY_POINT_DETAILS,
        ...getStreetPosition(eastM),
        addressPointId: String(1_000 + index),
        municipalityId: api.organization.municipality.id,
        street,
      }));
      return api.state.addressPoints.map(point => point.addressPointId);
    },
    setLicenseStatus: async licenseStatus => api.setLicense({ licenseStatus }),
  };
}

export async function createServerOrganization(server: TestServer): Promise<ContractOrganization> {
  const organization = await server.createOrganization();
  return {
    ...organization,
    connection: { serverUrl: server.url },
    anonymousClient: createApiClient({ baseUrl: server.url }),
    createMember: role => server.createMember(organization.id, role),
    async importStreet(houseCount) {
      await importRows(organization, createStreetRows(houseCount));
      return [...(await getPointIdsByAddress(organization.admin)).values()];
    },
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
