import { buildSearchText, type SearchableFields } from '@aftermark/domain';
import type { MigrationStep } from '../migrateDatabase';
import { updateRows } from './updateRows';

export const SEARCH_TEXTS: readonly MigrationStep[] = [
  transaction =>
    updateRows<{ record: string }>(
      transaction,
      'assessments',
      ['search_text'],
      'SELECT rowid AS rowId, record FROM assessments WHERE is_own',
      ({ record }) => [buildSearchText(JSON.parse(record) as SearchableFields)],
    ),
  // A search then reads only the index, and not each record's JSON.
  'DROP INDEX assessments_own',
  `CREATE INDEX assessments_own
    ON assessments (incident_id, updated_at, id, is_own, municipality_id, search_text) WHERE is_own`,
];
