import { buildNameSearchText, matchesSearchTerm, parseSearchTerms } from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { SqlValue } from '../services/SqlDriver';

export type Condition = readonly [sql: string, ...parameters: SqlValue[]];

/** Each takes a JSON array of municipality ids. */
const MUNICIPALITY_CONDITIONS = {
  municipality_id: `a.municipality_id IN ${JSON_VALUES}`,
  municipality_key: `a.municipality_key IN (SELECT key FROM interned_values WHERE value IN ${JSON_VALUES})`,
};

/** The conditions under which a row with the alias `a` matches `search`. */
export async function listSearchConditions(
  reader: SqlReader,
  search: string | undefined,
  municipalityColumn: keyof typeof MUNICIPALITY_CONDITIONS,
): Promise<Condition[]> {
  const terms = parseSearchTerms(search ?? '');
  if (terms.length === 0) return [];
  const rows = await reader.queryRows<{ id: string; name: string }>(
    'SELECT id, name FROM municipalities',
  );
  const municipalities = rows.map(({ id, name }) => ({ id, text: buildNameSearchText(name) }));
  return terms.map(term => {
    const municipalityIds = municipalities
      .filter(({ text }) => term.matchesMunicipality && matchesSearchTerm(term, text))
      .map(({ id }) => id);
    const alternatives = term.substrings.map(() => 'instr(a.search_text, ?)');
    return [
      `(${[...alternatives, MUNICIPALITY_CONDITIONS[municipalityColumn]].join(' OR ')})`,
      ...term.substrings,
      JSON.stringify(municipalityIds),
    ];
  });
}
