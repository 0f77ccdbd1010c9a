import { expect, test as baseTest } from 'vitest';
import { startTestServer, type TestOrganization, type TestServer } from '../server/testServer';
import { ProcessDeathError } from './appProcess';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

interface PhoneFixtures {
  server: TestServer;
  organization: TestOrganization;
  /** The test fails if the phone reports an error that stays in its `reportedErrors`. */
  createPhone(options?: Partial<TestPhoneOptions>): Promise<TestPhone>;
  /** A synced phone of the organization's assessor. */
  phone: TestPhone;
  /** Another phone of the same assessor. */
  secondPhone: TestPhone;
}

/** Vitest's `test`, with one real server for each file and a new organization for each test. */
export const test = baseTest.extend<PhoneFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  organization: async ({ server }, provide) => provide(await server.createOrganization()),
  createPhone: async ({ server }, provide) => {
    const phones: TestPhone[] = [];
    await provide(async options => {
      const phone = await createTestPhone({ serverUrl: server.url, ...options });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    const errors = phones.flatMap(phone => phone.reportedErrors);
    expect(errors.filter(error => !(error instanceof ProcessDeathError))).toEqual([]);
  },
  phone: async ({ createPhone, organization }, provide) =>
    provide(await createPhone({ member: organization.assessor })),
  secondPhone: async ({ createPhone, organization }, provide) =>
    provide(await createPhone({ member: organization.assessor })),
});
