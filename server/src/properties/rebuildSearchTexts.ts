import { buildNameSearchText, buildSearchText, type SearchableFields } from '@aftermark/domain';
import { updateAssessmentColumns } from '../assessments/assessmentQueries';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';

const ROWS_PER_STATEMENT = 2_000;

const SEARCHED_COLUMNS = selectProperties('assessments', [
  ...['id', 'searchText', 'street', 'unit', 'postalCode'],
  ...['contactName', 'contactPhone', 'secondContactName', 'secondContactPhone'],
]);

export async function rebuildRecordSearchTexts(
  transaction: Queryable,
  incidentId: string,
): Promise<void> {
  const { rows } = await transaction.query<SearchableFields & { id: string; searchText: string }>(
    `SELECT ${SEARCHED_COLUMNS} FROM assessments WHERE incident_id = $1`,
    [incidentId],
  );
  const changes = rows
    .map(row => ({ id: row.id, searchText: buildSearchText(row) }))
    .filter((change, index) => change.searchText !== rows[index]!.searchText);
  while (changes.length > 0)
    await updateAssessmentColumns(transaction, changes.splice(0, ROWS_PER_STATEMENT), [
      'searchText',
    ]);
}

export async function rebuildMunicipalitySearchTexts(transaction: Queryable): Promise<void> {
  const { rows } = await transaction.query<{ id: string; name: string }>(
    'SELECT id, name FROM municipalities',
  );
  await transaction.query(
    `UPDATE municipalities SET search_text = texts.search_text
     FROM unnest($1::uuid[], $2::text[]) AS texts (id, search_text) WHERE municipalities.id = texts.id`,
    [rows.map(row => row.id), rows.map(row => buildNameSearchText(row.name))],
  );
}
