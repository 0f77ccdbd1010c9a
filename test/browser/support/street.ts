import type { Assessment, Municipality } from '@aftermark/domain';
import { expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { PhoneControls } from '../../../dev/phone/phoneControls';
import { getStreetPosition, importRows, type AddressRow } from '../../support/api/addressFiles';
import type { TestMember, TestOrganization } from '../../support/server/testServer';
import { test as base } from './fixtures';

const STREET_ROWS = [
  { street: '52 Canal St', eastM: 0, town: 'Barre city', dollars: 210_000 },
  { street: '54 Canal St', eastM: 12, town: 'Barre city' },
  { street: '60 Canal St', eastM: 50, town: 'Barre city', unit: 'Apt 1', dollars: 400_000 },
  { street: '60 Canal St', eastM: 50, town: 'Barre city', unit: 'Apt 2', dollars: 400_000 },
  { street: '70 Canal St', eastM: 90 },
];

/** In front of 52 Canal St. */
export const DEVICE_POSITION = getStreetPosition(3);

export function createSecondMunicipality({ admin }: TestOrganization): Promise<Municipality> {
  return admin.client.createMunicipality({
    body: { name: 'Berlin', county: 'Washington County', lat: 44.21, lng: -72.58 },
  });
}

interface StreetFixtures {
  /** The county's list. */
  addressRows: AddressRow[];
  /** Opens a phone at `DEVICE_POSITION` that has downloaded the street's addresses. */
  openPhoneOnStreet(options?: {
    member?: TestMember;
    extraRows?: AddressRow[];
    controls?: Partial<PhoneControls>;
    context?: BrowserContextOptions;
  }): Promise<Page>;
  /** Waits until the server holds `count` records, and returns them in order of arrival. */
  waitForRecords(count: number): Promise<Assessment[]>;
}

export const test = base.extend<StreetFixtures>({
  addressRows: [STREET_ROWS, { option: true }],

  openPhoneOnStreet: async ({ organization, openPhone, addressRows }, use) => {
    await importRows(organization, addressRows);
    await use(async ({ member = organization.assessor, extraRows, controls, context } = {}) => {
      if (extraRows) await importRows(organization, [...addressRows, ...extraRows]);
      const phone = await openPhone(member, { ...DEVICE_POSITION, ...controls }, context);
      await expect(phone.getByText('Addresses ready offline')).toBeVisible();
      return phone;
    });
  },

  waitForRecords: ({ organization: { reviewer } }, use) =>
    use(async count => {
      const listRecords = async () =>
        (await reviewer.client.listAssessments({ query: { order: 'asc' } })).assessments;
      await expect.poll(listRecords).toHaveLength(count);
      return listRecords();
    }),
});
