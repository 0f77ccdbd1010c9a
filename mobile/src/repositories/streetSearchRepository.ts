import type { AddressSearch } from '@aftermark/domain';
import type { Database } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import { LOCALITY_SQL } from './addressStateRepository';
import { readState } from './stateRepository';
import type { StreetGroup } from './streetRepository';

const NAME_LIMIT = 10;
/** Enough for a name that every town of a large county has. */
const GROUP_LIMIT = 40;

interface NameEntry {
  nameKey: string;
  /** The county's own, in upper case: the name key of "Second St" does not contain "Sec". */
  spelling: string;
}

/** Each keystroke searches these. They are valid while the address download has `cursor`. */
const namesByDatabase = new WeakMap<Database, { cursor?: string; names: NameEntry[] }>();

async function listStreetNames(database: Database): Promise<NameEntry[]> {
  const cursor = (await readState(database, 'addressDownload'))?.cursor;
  const cached = namesByDatabase.get(database);
  if (cached && cached.cursor === cursor) return cached.names;
  // A skip scan, which reads one point of each name.
  const names = await database.queryRows<NameEntry>(
    `WITH RECURSIVE names (name_key, street) AS (
      SELECT '', ''
      UNION ALL
      SELECT point.name_key, point.street FROM names CROSS JOIN address_points AS point ON point.id = (
        SELECT id FROM address_points WHERE name_key > names.name_key ORDER BY name_key LIMIT 1
      )
    )
    SELECT name_key AS nameKey, upper(ltrim(ltrim(street, '0123456789'))) AS spelling FROM names`,
  );
  namesByDatabase.set(database, { cursor, names });
  return names;
}

/** The name keys that `namePattern` finds and `namePrefixes` do not. */
export async function searchNameKeys(
  database: Database,
  { namePattern, namePrefixes }: AddressSearch,
): Promise<string[]> {
  if (!namePattern) return [];
  return (await listStreetNames(database))
    .filter(({ spelling }) => namePattern.test(spelling))
    .map(({ nameKey }) => nameKey)
    .filter(nameKey => !namePrefixes.some(prefix => nameKey.startsWith(prefix)));
}

/** The groups whose name contains `search`: those that start with it first, then the shortest. */
export async function searchStreetGroups(
  database: Database,
  { namePrefixes, namePattern, street }: AddressSearch,
): Promise<StreetGroup[]> {
  const typedName = street.typedWords.join(' ');
  const isMatch = ({ nameKey, spelling }: NameEntry, method: 'includes' | 'startsWith'): boolean =>
    spelling[method](typedName) || namePrefixes.some(prefix => nameKey[method](prefix));
  const nameKeys = (await listStreetNames(database))
    .filter(name => isMatch(name, 'includes') || namePattern?.test(name.spelling))
    .map(name => ({ nameKey: name.nameKey, rank: isMatch(name, 'startsWith') ? 0 : 1 }))
    .sort((left, right) => left.rank - right.rank || left.nameKey.length - right.nameKey.length)
    .slice(0, NAME_LIMIT)
    .map(({ nameKey }) => nameKey);
  return queryRecords(
    database,
    `SELECT json_array(name_key, locality) AS record FROM (
      SELECT DISTINCT name_key, ${LOCALITY_SQL} AS locality
      FROM json_each(?) CROSS JOIN address_points ON name_key = value LIMIT ${GROUP_LIMIT}
    )`,
    [JSON.stringify(nameKeys)],
  );
}
