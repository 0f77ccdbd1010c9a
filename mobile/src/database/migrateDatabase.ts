import type { Database, SqlReader } from './Database';

export async function getSchemaVersion(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ user_version: number }>('PRAGMA user_version');
  return row!.user_version;
}

/** Applies each outstanding migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let version = schemaVersion; version < migrations.length; version++) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[version]!) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
