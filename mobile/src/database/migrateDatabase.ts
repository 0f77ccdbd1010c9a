import type { Database, SqlReader, Transaction } from './Database';

/** A statement, or a function for values that only domain code can derive. */
export type MigrationStep = string | ((transaction: Transaction) => Promise<void>);

export async function getSchemaVersion(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ user_version: number }>('PRAGMA user_version');
  return row!.user_version;
}

/** Applies each outstanding migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly (readonly MigrationStep[])[],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let version = schemaVersion; version < migrations.length; version++) {
    await database.runTransaction(async transaction => {
      for (const step of migrations[version]!)
        await (typeof step === 'string' ? transaction.execute(step) : step(transaction));
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
