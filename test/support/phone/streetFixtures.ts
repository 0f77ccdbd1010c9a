import { formatAddress, type CoverageStatus } from '@aftermark/domain';
import { listPointsAround } from '../../../mobile/src/repositories/addressRepository';
import { loadAddressStates } from '../../../mobile/src/repositories/addressStateRepository';
import { listPointsById } from '../../../mobile/src/repositories/streetRepository';
import { recordOutcomes, type OutcomeInput } from '../../../mobile/src/usecases/recordOutcomes';
import { getStreetPosition, importRows, type AddressRow } from '../api/addressFiles';
import { test as baseTest } from './phoneFixtures';
import type { TestPhone } from './testPhone';

export const STREET_ROWS: AddressRow[] = [
  { street: '1 Canal St', eastM: 0 },
  { street: '2 Canal St', eastM: 20 },
  { street: '3 Canal St', eastM: 40 },
  { street: '10 Canal St', eastM: 60 },
  { street: '9 Canal St', eastM: 80, unit: 'Apt 10' },
  { street: '9 Canal St', eastM: 80, unit: 'Apt 2' },
  { street: '0 Canal St', eastM: 100 },
  { street: '5 N Main St', eastM: 300 },
  { street: '5 S Main St', eastM: 400 },
  { street: '7 VT Route 14', eastM: 900 },
  { street: '4 Canal St', eastM: 3_000, town: 'Berlin' },
  { street: '1 Second St', eastM: 9_000 },
].map(row => ({ town: 'Barre city', ...row }));

/** An assessor's phone that has downloaded `STREET_ROWS`. Addresses are as `formatAddress` gives them. */
interface StreetScenario {
  phone: TestPhone;
  incidentId: string;
  getPointIds(...addresses: string[]): string[];
  markAddresses(addresses: string[], overrides?: Partial<OutcomeInput>): Promise<string[]>;
  readStatuses(addresses: string[], otherPhone?: TestPhone): Promise<CoverageStatus[]>;
}

export const test = baseTest.extend<{ streets: StreetScenario }>({
  streets: async ({ organization, createPhone }, provide) => {
    await importRows(organization, STREET_ROWS);
    const phone = await createPhone({ member: organization.assessor });
    const incidentId = organization.incident.id;
    const points = await listPointsAround(phone.context.database, getStreetPosition(0), 5_000);
    const getPointIds: StreetScenario['getPointIds'] = (...addresses) =>
      addresses.map(text => points.find(point => formatAddress(point) === text)!.addressPointId);
    await provide({
      phone,
      incidentId,
      getPointIds,
      markAddresses: (addresses, overrides) =>
        recordOutcomes(phone.context, {
          incidentId,
          addressPointIds: getPointIds(...addresses),
          outcome: 'no_damage',
          ...overrides,
        }),
      async readStatuses(addresses, { context: { database } } = phone) {
        const storedPoints = await listPointsById(database, getPointIds(...addresses));
        return (await loadAddressStates(database, incidentId, storedPoints)).map(
          ({ status }) => status,
        );
      },
    });
  },
});
