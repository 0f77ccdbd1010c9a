import { buildStreetPattern, LIMITS, splitSearchWords, type Place } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import type { CountyPlace } from './joinCensusRows';
import { moveTypeToEnd, toPlaceKey } from './placeKeys';

/** "District of Columbia" has the most words. */
const STATE_WORD_COUNTS = [1, 2, 3];

/** Replaces the stored places of every state that occurs in `places`. */
export async function replacePlaces(transaction: Queryable, places: CountyPlace[]): Promise<void> {
  const states = [...new Set(places.map(place => place.state))];
  const rows = places.map(({ externalPlaceId, countyId, stateName, ...place }) => ({
    ...place,
    external_place_id: externalPlaceId,
    county_id: countyId,
    name_key: toPlaceKey(place.name),
    county_key: toPlaceKey(place.county),
    state_name_key: toPlaceKey(stateName),
  }));
  await transaction.query('DELETE FROM places WHERE state = ANY($1)', [states]);
  await transaction.query(
    'INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, $1)',
    [JSON.stringify(rows)],
  );
  await transaction.query('ANALYZE places');
}

export async function hasPlaces(database: Queryable): Promise<boolean> {
  return (await database.query('SELECT FROM places LIMIT 1')).rowCount === 1;
}

interface Interpretation {
  name: string;
  state?: string;
}

export async function listPlacesByNameKeys(database: Queryable, keys: string[]): Promise<Place[]> {
  const { rows } = await database.query<Place>(
    `SELECT external_place_id AS "externalPlaceId", name, county, state, lat, lng FROM places
     WHERE name_key = ANY ($1)`,
    [keys],
  );
  return rows;
}

/** Lists each way to read `text` as a name and an optional state, since the comma is optional. */
function listInterpretations(text: string): Interpretation[] {
  const words = toPlaceKey(splitSearchWords(text).join(' ')).split(' ');
  const withState = STATE_WORD_COUNTS.map(count => ({
    name: words.slice(0, -count).join(' ').replace(/ co$/, ' county'),
    state: words.slice(-count).join(' '),
  }));
  return [{ name: words.join(' ') }, ...withState]
    .filter(({ name }) => name)
    .map(search => ({
      ...search,
      name: moveTypeToEnd(search.name),
    }));
}

/**
 * Cuts each stored key that matches `typed` after the match: "de ka" for "deka". With `isAnyWord`,
 * which no index serves, the match may start at a later word: "east montp" for "montp".
 */
async function listSpellings(
  database: Queryable,
  typed: Interpretation,
  isAnyWord: boolean,
): Promise<Interpretation[]> {
  const pattern = buildStreetPattern(typed.name);
  if (pattern === null) return [];
  const selections = ['name_key', 'county_key'].map(column => {
    const letters = `replace(${column}, ' ', '')`;
    const condition = isAnyWord
      ? `strpos(${letters}, $1) > 0`
      : `${letters} ~>=~ $1 AND ${letters} ~<~ ($1 || '~')`;
    return `SELECT ${column} AS key FROM places
      WHERE ($2::text IS NULL OR $2 IN (lower(state), state_name_key)) AND ${condition}`;
  });
  const { rows } = await database.query<{ key: string }>(selections.join(' UNION '), [
    typed.name.replaceAll(' ', ''),
    typed.state,
  ]);
  const prefixPattern = new RegExp(`^.*?${pattern}`, 'i');
  const names = new Set(rows.flatMap(({ key }) => prefixPattern.exec(key)?.[0] ?? []));
  return [...names].map(name => ({ ...typed, name }));
}

/**
 * Finds the places whose name starts with `text`, else those with a later word that does, and every
 * place of a county named `text`. A county also matches without the word "County", unless a place
 * has that name.
 */
export async function searchPlaces(database: Queryable, text: string): Promise<Place[]> {
  const interpretations: Interpretation[] = [];
  for (const isAnyWord of [false, true]) {
    for (const typed of listInterpretations(text))
      interpretations.push(...(await listSpellings(database, typed, isAnyWord)));
    if (interpretations.length > 0) break;
  }
  // The ranges are prefix matches that can use the text_pattern_ops indexes in a join.
  const { rows } = await database.query<Place>(
    `WITH matches AS (
       SELECT DISTINCT ON (external_place_id) places.*,
         county_key = search.name OR starts_with(name_key || ' ', search.name || ' ') AS is_exact,
         starts_with(county_key || ' ', search.name || ' ') AS is_in_county
       FROM json_to_recordset($1) AS search (name text, state text)
       JOIN places ON (name_key ~>=~ search.name AND name_key ~<~ (search.name || '~'))
         OR (county_key ~>=~ search.name AND county_key ~<~ (search.name || ' ~'))
       WHERE search.state IS NULL OR search.state IN (lower(places.state), state_name_key)
       ORDER BY external_place_id, is_in_county DESC, population DESC
     )
     SELECT external_place_id AS "externalPlaceId", name, county, state, lat, lng FROM matches
     WHERE is_exact OR NOT is_in_county OR NOT EXISTS (SELECT FROM matches WHERE is_exact)
     ORDER BY is_exact DESC, state, county, external_place_id = county_id, name
     LIMIT $2`,
    [JSON.stringify(interpretations), LIMITS.idsPerList],
  );
  return rows;
}
