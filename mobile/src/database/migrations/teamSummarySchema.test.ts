import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../../../test/fixtures/releases/1.0.0/manifest.json';
import { createNodeSqlDriver } from '../../../../test/support/phone/nodeSqlDriver';
import { findQueueItem } from '../../repositories/assessmentListRepository';
import { findAssessment } from '../../repositories/assessmentRepository';
import { createDatabase } from '../Database';
import { migrateDatabase } from '../migrateDatabase';
import { SCHEMA_MIGRATIONS } from '.';

test("an admin's phone keeps its queue and its newest records through the upgrade from 1.0.0", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'aftermark-upgrade-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const connection = await createNodeSqlDriver(directory).openDatabase('phone.db', 'key');
  const database = createDatabase(connection, () => undefined);
  onTestFinished(database.close);
  await migrateDatabase(database, SCHEMA_MIGRATIONS.slice(0, 1));
  const records = manifest.serverContents.assessments;
  const withdrawnRecord = { ...records[0]!, id: 'withdrawn', status: 'draft', street: null };
  for (const [index, { photos, ...record }] of [...records, withdrawnRecord].entries()) {
    await connection.execute('INSERT INTO assessments (id, is_summary, record) VALUES (?, 0, ?)', [
      record.id,
      JSON.stringify({ ...record, isOwn: index === 0, syncState: 'synced' }),
    ]);
  }

  await migrateDatabase(database, SCHEMA_MIGRATIONS);

  for (const { id, street, status, receivedAt, version, contactName } of records) {
    expect(await findQueueItem(database, id)).toMatchObject({
      street,
      status,
      receivedAt,
      version,
    });
    expect(await findAssessment(database, id)).toMatchObject({ contactName });
  }
  expect(await findQueueItem(database, withdrawnRecord.id)).toBeNull();
});
