import {
  createMatchProfile,
  getMatchKeys,
  getNameKey,
  normalizeAddress,
  type SiteFields,
} from '@aftermark/domain';
import type { Transaction } from '../Database';
import type { MigrationStep } from '../migrateDatabase';
import { updateRows } from './updateRows';

function updateRecordKeys(transaction: Transaction): Promise<void> {
  return updateRows<SiteFields>(
    transaction,
    'assessments',
    ['street_key', 'number_key', 'municipal_number_key'],
    `SELECT rowid AS rowId, municipality_id AS municipalityId, lat, lng, record ->> 'street' AS street,
      record ->> 'unit' AS unit, record ->> 'locationSource' AS locationSource
    FROM assessments WHERE street_key IS NOT NULL`,
    fields => {
      const { streetKey, numberKey, municipalNumberKey } = getMatchKeys(createMatchProfile(fields));
      return [streetKey, numberKey, municipalNumberKey];
    },
  );
}

/** Skips the usual point, whose street is digits, a space and a letter: its keys have not changed. */
function updatePointKeys(transaction: Transaction): Promise<void> {
  return updateRows<{ street: string }>(
    transaction,
    'address_points',
    ['house_number', 'name_key'],
    `SELECT rowid AS rowId, street FROM address_points
    WHERE ltrim(street, '0123456789') NOT GLOB ' [A-Z]*'`,
    ({ street }) => {
      const address = normalizeAddress(street);
      return [address.houseNumber, getNameKey(address)];
    },
  );
}

/** Release 1.0.0 read "731-3" as a range and "RR 3 Box 9" as a street without a number. */
export const ADDRESS_KEYS: readonly MigrationStep[] = [
  'ALTER TABLE assessments ADD COLUMN municipal_number_key TEXT',
  updateRecordKeys,
  updatePointKeys,
  `CREATE INDEX assessments_by_municipal_number_key ON assessments (municipal_number_key, incident_id)
    WHERE municipal_number_key IS NOT NULL`,
];
