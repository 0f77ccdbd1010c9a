import type { AssessmentFields } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import { createWrite, sendWrite } from '../../../test/support/api/assessmentWrites';
import {
  createFields,
  createTestPhone,
  type TestPhone,
} from '../../../test/support/phone/testPhone';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { ADDRESS_KEYS } from '../database/migrations/addressKeys';
import { checkDuplicates } from './checkDuplicates';
import { listNearbyAddresses } from './listNearbyAddresses';
import { findSiteFacts } from './findSiteFacts';

type Site = Partial<AssessmentFields> & { eastM?: number };

const DEFAULT_PIN = { locationSource: 'municipality_center', eastM: 3_000 } as const;

const server = await useTestServer();
let organization: TestOrganization;
let phone: TestPhone;

beforeEach(async () => {
  organization = await server.createOrganization();
  phone = await createTestPhone({ serverUrl: server.url, member: organization.assessor });
  onTestFinished(phone.close);
});

function createSiteFields({ eastM = 0, ...fields }: Site) {
  return createFields(organization, { ...getStreetPosition(eastM), unit: null, ...fields });
}

async function receiveTeamRecord(site: Site): Promise<void> {
  await sendWrite(organization.admin, createWrite(organization, createSiteFields(site)));
  expect(await phone.runSync()).toBeNull();
}

function findMatches(site: Site) {
  return checkDuplicates(phone.context, { id: randomUUID(), ...createSiteFields(site) });
}

it.each<[Site, Site]>([
  [{ street: '42 Prospect St' }, { ...DEFAULT_PIN, street: '42 Prospect' }],
  [{ ...DEFAULT_PIN, street: '42 Prospect St' }, { street: '42 Prospct St' }],
  [
    { ...DEFAULT_PIN, street: '42 Prospect St' },
    { ...DEFAULT_PIN, street: '42 Prospct St' },
  ],
  [{ street: 'RR 3 Box 9' }, { street: 'Rural Route 3 Box 9', eastM: 200 }],
  [{ street: '18-D Main St' }, { street: '18 Main St', unit: 'Apt D', eastM: 70 }],
  [{ street: 'Lot 2-B MN 108' }, { street: 'MN Hwy 108', unit: 'Lot 2B', eastM: 70 }],
])('warns that %o is assessed again as %o', async (storedSite, site) => {
  await receiveTeamRecord(storedSite);
  expect(await findMatches(site)).toMatchObject([{ level: 'likely', canBeSameProperty: true }]);
});

it("tells two addresses apart once it has the county's list", async () => {
  const site = { street: '12 N Main St', eastM: 10 };
  await receiveTeamRecord({ street: '12 Main St' });
  expect(await findMatches(site)).toMatchObject([{ level: 'likely', isOtherCountyAddress: false }]);

  await importRows(organization, [{ street: '12 Main St', eastM: 0 }, site]);
  await phone.runSync();

  expect(await findMatches(site)).toMatchObject([
    { level: 'possible', reason: 'neighbor', isOtherCountyAddress: true },
  ]);
  const nearby = {
    position: getStreetPosition(0),
    incidentId: organization.incident.id,
    assessmentId: randomUUID(),
  };
  expect(await listNearbyAddresses(phone.context, nearby)).toMatchObject([
    { street: '12 Main St', assessment: { isOwn: false } },
    { street: '12 N Main St', assessment: null },
  ]);
});

it('suggests the address that the list has elsewhere, or nearly has', async () => {
  await importRows(organization, [
    { street: '70 Orchard Ave', town: 'Barre city', eastM: 0 },
    { street: '9 Quarry Rd', town: 'Berlin', eastM: 6_000 },
  ]);
  await phone.runSync();
  const suggestStreet = async (site: Site) =>
    (await findSiteFacts(phone.context, { assessmentId: '', query: createSiteFields(site) }))
      .intendedPoint?.street;

  expect(await suggestStreet({ street: '70 Orchard St' })).toBe('70 Orchard Ave');
  expect(await suggestStreet({ street: '70 Rochard Ave' })).toBe('70 Orchard Ave');
  expect(await suggestStreet({ ...DEFAULT_PIN, street: '70 Orchrd' })).toBe('70 Orchard Ave');
  expect(await suggestStreet({ street: '9 Quarry Road' })).toBe('9 Quarry Rd');
  expect(await suggestStreet({ street: '70 orchard avenue' })).toBeUndefined();
});

it('recomputes the keys that release 1.0.0 stored for records and points', async () => {
  const site = { street: '731-3 N Hill St', eastM: 10 };
  await importRows(organization, [{ street: '731-3 Hill St', eastM: 0 }, site]);
  await receiveTeamRecord({ street: '731-3 Hill St' });

  await phone.context.database.runTransaction(async transaction => {
    await transaction.execute("UPDATE address_points SET house_number = '731-733'");
    await transaction.execute(
      "UPDATE assessments SET street_key = '731-733 HILL ST', municipal_number_key = NULL",
    );
    for (const step of ADDRESS_KEYS) if (typeof step === 'function') await step(transaction);
  });

  expect(await findMatches(site)).toMatchObject([{ isOtherCountyAddress: true }]);
  expect(await findMatches({ street: '731-3 Hill St', eastM: 900 })).toHaveLength(1);
  expect(await findMatches({ ...DEFAULT_PIN, street: '731-3 Hil St' })).toHaveLength(1);
});
